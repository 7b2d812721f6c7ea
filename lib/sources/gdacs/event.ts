import { rememberPer } from '@lib/async/remember';
import type { Measures } from '@lib/events/model';
import { createReport } from '@lib/events/report';
import { countriesPhrase } from '../placePhrase';
import { easedLevelOf, GRADES, hasEnded, HAZARD_OF_KIND, identityOf, magnitudeOf, type Alert } from './alert';
import { countryNamesOf, mainCountryOf, stormNameOf, titleOf } from './title';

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

export const alertEvent = rememberPer((alert: Alert) => {
  const { kind, countries } = alert;
  const { name, score } = GRADES[alert.level];
  const { eventtype, eventid } = identityOf(alert.id);
  const eased = easedLevelOf(alert);
  return createReport({
    source: 'gdacs',
    sourceId: alert.id,
    sourceUrl: `https://www.gdacs.org/report.aspx?eventtype=${eventtype}&eventid=${eventid}`,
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
