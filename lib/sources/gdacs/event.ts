import { createReport, magnitudeLabel } from '@lib/events/report';
import { countryAt, countryByCode } from '@lib/geo/countries';
import { HAZARD_LABELS, type Measures } from '@lib/model/event';
import { memoizeWeak } from '@lib/util/memoize';
import { capitalised } from '@lib/util/text';
import { countriesPhrase, properName, regionPhrase } from '../parse/names';
import { easedLevelOf, GRADES, hasEnded, HAZARD_OF_KIND, magnitudeOf, queryFor, type Alert } from './alert';

const HURRICANE_KMH = 119;

const countryNamesOf = ({ countries }: Alert) => countries.flatMap((code) => countryByCode(code)?.name ?? []);

/** The affected country that holds the event's point, or else the first one listed. */
export function mainCountryOf(alert: Alert): string | undefined {
  const here = alert.countries.length > 1 ? countryAt(alert) : undefined;
  return here && alert.countries.includes(here.code) ? here.name : countryNamesOf(alert)[0];
}

/** "FUNG-WONG-25" is Fung-wong, and "ONE-E-26" is One-E. */
function stormNameOf({ kind, name }: Alert): string | undefined {
  const bare = kind === 'TC' ? name?.replace(/-\d+$/, '').toLowerCase() : undefined;
  return bare ? capitalised(bare).replace(/-[a-z]$/, (basin) => basin.toUpperCase()) : undefined;
}

/** A live storm goes by its latest class, and one that has ended by its peak. */
function stormClassOf({ sizeText = '', size = 0, current, lat, lon }: Alert): string {
  if (/^(Hurricane|Typhoon)/.test(sizeText) || (!current && size >= HURRICANE_KMH)) {
    if (lat > 0 && lon < 0) return 'Hurricane';
    return lat > 0 && lon >= 100 ? 'Typhoon' : 'Cyclone';
  }
  return /^Tropical (?:Storm|Depression)/.exec(sizeText)?.[0] ?? 'Tropical Cyclone';
}

export function titleOf(alert: Alert): string {
  const { kind, name } = alert;
  if (kind === 'TC') return `${stormClassOf(alert)} ${stormNameOf(alert) ?? ''}`.trim();

  const country = mainCountryOf(alert);
  const area = alert.area?.replace(/ (Of|The|Region)\b/g, (word) => word.toLowerCase());
  const magnitude = magnitudeOf(alert);
  if (magnitude)
    return `${magnitudeLabel(magnitude)} · ${area ?? regionPhrase(alert, country) ?? country ?? 'Earthquake'}`;
  if (kind === 'VO' && name) return `${properName(name)} Volcano${country ? `, ${country}` : ''}`;

  const hazard = kind === 'VO' ? 'Eruption' : HAZARD_LABELS[HAZARD_OF_KIND[kind]];
  const countries = country && countriesPhrase([...new Set([country, ...countryNamesOf(alert)])]);
  const where = (kind === 'WF' ? regionPhrase(alert, country) : undefined) ?? countries ?? area;
  return where ? `${hazard} in ${where}` : hazard;
}

const HECTARES_PER_KM2 = 100;

function measuresOf({ kind, size }: Alert): Measures | undefined {
  if (!size) return undefined;
  // The peak over the whole track, forecast included.
  if (kind === 'TC') return { peakWindKmh: Math.round(size) };
  if (kind === 'WF') return { areaKm2: size / HECTARES_PER_KM2 };
  return kind === 'DR' ? { areaKm2: size } : undefined;
}

function depthOf({ sizeText }: Alert): number | undefined {
  const depth = sizeText?.match(/Depth: ?(-?\d{1,3}(?:\.\d+)?) ?km/)?.[1];
  return depth === undefined ? undefined : Number(depth);
}

export const alertEvent = memoizeWeak((alert: Alert) => {
  const { kind, countries } = alert;
  const { name, score } = GRADES[alert.level];
  const eased = easedLevelOf(alert);
  return createReport({
    source: 'gdacs',
    sourceId: alert.id,
    sourceUrl: `https://www.gdacs.org/report.aspx?${queryFor(alert.id)}`,
    type: HAZARD_OF_KIND[kind],
    title: titleOf(alert),
    description:
      countries.length > 1 ? `The alert covers ${countriesPhrase(countryNamesOf(alert), Infinity)}.` : undefined,
    status: hasEnded(alert) ? 'closed' : 'open',
    ongoing: alert.current && (kind === 'DR' || kind === 'VO'),
    lat: alert.lat,
    lon: alert.lon,
    placement: kind === 'FL' || kind === 'DR' ? 'area' : 'point',
    footprint: countries.length > 0 ? { countries } : undefined,
    country: mainCountryOf(alert),
    startedMs: alert.fromMs,
    activeMs: kind === 'EQ' ? alert.fromMs : alert.toMs,
    grade: { score, working: `${name} alerts score ${score}` },
    agencyWord: `GDACS ${name} alert${eased ? `, now ${GRADES[eased].name}` : ''}`,
    magnitude: magnitudeOf(alert),
    depthKm: depthOf(alert),
    measures: measuresOf(alert),
    cites: alert.usgsId ? [`usgs:${alert.usgsId}`] : undefined,
    glide: alert.glide,
    stormName: stormNameOf(alert),
  });
});
