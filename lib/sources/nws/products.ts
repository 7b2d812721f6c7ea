import type { HazardType } from '@lib/model/event';
import { LEVELS } from '@lib/model/tsunamiLevels';

const NOT_HAZARDS = new Set([
  '911 Telephone Outage',
  'Administrative Message',
  'Air Quality Alert',
  'Air Stagnation Advisory',
  'Blue Alert',
  'Child Abduction Emergency',
  'Civil Danger Warning',
  'Civil Emergency Message',
  'Evacuation Immediate',
  'Hazardous Materials Warning',
  'Hazardous Weather Outlook',
  'Hydrologic Outlook',
  'Law Enforcement Warning',
  'Local Area Emergency',
  'Nuclear Power Plant Warning',
  'Radiological Hazard Warning',
  'Shelter In Place Warning',
  'Short Term Forecast',
  'Test',
  'Test Message',
]);

const MARINE_PRODUCT =
  /^(Small Craft|Brisk Wind|(Heavy )?Freezing Spray|Low Water|Gale|Storm|Hurricane Force Wind|Hazardous Seas|Special Marine|Marine Weather) \w+$/;

/** Red Flag and other fire weather products are left as "other": nothing is burning. */
const TYPES: [HazardType, RegExp][] = [
  ['tsunami', /^Tsunami /],
  ['flood', /Flood|^Storm Surge /],
  ['ice', /^Ice Storm /],
  ['wildfire', /^Fire Warning$/],
  ['volcano', /^(Volcano|Ashfall) /],
  ['earthquake', /^Earthquake /],
  ['storm', /Tornado|Thunderstorm|Hurricane|Typhoon|Tropical|Wind (?!Chill)|Winter|Blizzard|Snow|Dust|^Severe Weather/],
];

export const isLandHazard = (product: string) => !NOT_HAZARDS.has(product) && !MARINE_PRODUCT.test(product);

/** The level of a tsunami alert, which relays a warning center's bulletin. Nothing for any other product. */
export const relayedLevelOf = (product = '') => LEVELS.find((level) => product.toLowerCase() === `tsunami ${level}`);

export const hazardTypeOf = (product: string) => TYPES.find(([, names]) => names.test(product))?.[0] ?? 'other';

export function pluralOf(product: string): string {
  if (/(Advisory|Emergency)$/.test(product)) return `${product.slice(0, -1)}ies`;
  if (product.endsWith('Watch')) return `${product}es`;
  return /(Warning|Statement|Alert)$/.test(product) ? `${product}s` : `${product} alerts`;
}
