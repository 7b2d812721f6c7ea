import { capitalised } from '@lib/format/words';
import { HAZARD_LABELS } from '@lib/events/model';
import { magnitudeLabel } from '@lib/events/quake';
import { countryAt, countryByCode } from '@lib/geo/countries';
import { properName } from '../parse/properName';
import { countriesPhrase, regionPhrase } from '../placePhrase';
import { HAZARD_OF_KIND, magnitudeOf, type Alert } from './alert';

const HURRICANE_KMH = 119;

export const countryNamesOf = ({ countries }: Alert) => countries.flatMap((code) => countryByCode(code)?.name ?? []);

/** The affected country that holds the event's point, or else the first one listed. */
export function mainCountryOf(alert: Alert): string | undefined {
  const here = alert.countries.length > 1 ? countryAt(alert) : undefined;
  return here && alert.countries.includes(here.code) ? here.name : countryNamesOf(alert)[0];
}

/** "FUNG-WONG-25" is Fung-wong, and "ONE-E-26" is One-E. */
export function stormNameOf({ kind, name }: Alert): string | undefined {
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
