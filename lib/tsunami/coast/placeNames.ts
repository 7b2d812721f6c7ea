import { countryByCode, countryByName, countryInSentence } from '@lib/geo/countries';
import { stateByCode } from '@lib/geo/usAreas';
import { lazy } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';
import { countryOfArea } from './areas';

/** What international bulletins call an area, where that is not a country's usual name. */
const NAMES: Record<string, readonly string[]> = {
  AG: ['Antigua', 'Barbuda'],
  BL: ['Saint Barts'],
  'BQ-bonaire': ['Bonaire'],
  'BQ-eustatius': ['Saint Eustatius'],
  'BQ-saba': ['Saba'],
  'CA-BC': ['British Columbia'],
  'CL-easter': ['Easter Island'],
  CN: ['China'],
  'CO-andres': ['San Andres', 'Providencia', 'San Andres Providencia'],
  'EC-galapagos': ['Galapagos Islands'],
  'FM-chuuk': ['Chuuk'],
  'FM-kosrae': ['Kosrae'],
  'FM-pohnpei': ['Pohnpei'],
  'FM-yap': ['Yap'],
  GF: ['French Guyana'],
  HK: ['China'],
  'JP-minamitorishima': ['Minamitorishima', 'Marcus Island'],
  KN: ['Saint Kitts', 'Nevis'],
  KP: ['DPR of Korea'],
  MO: ['China'],
  MP: ['Northern Marianas', 'CNMI'],
  'NZ-chatham': ['Chatham Islands'],
  'NZ-kermadec': ['Kermadec Islands'],
  TC: ['Turks', 'Caicos Islands', 'Turks and Caicos Islands'],
  TT: ['Trinidad', 'Tobago'],
  'UM-howland': ['Howland', 'Baker', 'Howland and Baker'],
  'UM-jarvis': ['Jarvis Island'],
  'UM-johnston': ['Johnston Atoll'],
  'UM-midway': ['Midway Island'],
  'UM-palmyra': ['Palmyra Island'],
  'UM-wake': ['Wake Island'],
  'US-AK': ['Alaska'],
  'US-HI': ['Hawaii'],
  'US-leeward': ['Northwestern Hawaiian Islands', 'Northwest Hawaiian Islands', 'NW Hawaiian Islands'],
  VC: ['Saint Vincent', 'Grenadines'],
  VG: ['Virgin Islands', 'British Virgin Islands', 'Br Virgin Islands'],
  VI: ['Virgin Islands', 'US Virgin Islands'],
  WF: ['Wallis', 'Futuna', 'Wallis and Futuna'],
};

const FILLER = /\b(the|and|n|of|is|isl|islands?|atoll)\b| /g;
/** Tables cut names short. A beginning of this many letters fits only one of them. */
const UNIQUE_PREFIX_LETTERS = 10;

const keyOf = (name: string) =>
  foldText(name)
    .replace(/\b(st|sint)\b/g, 'saint')
    .replace(FILLER, '');

const keyedAreas = lazy(() =>
  Object.entries(NAMES).flatMap(([area, names]) => names.map((name) => ({ area, key: keyOf(name) }))),
);

function lookUp(name: string): readonly string[] {
  const wanted = keyOf(name);
  const listed = keyedAreas().filter(({ key }) =>
    wanted.length < UNIQUE_PREFIX_LETTERS ? key === wanted : key.startsWith(wanted),
  );
  if (listed.length > 0) return listed.map(({ area }) => area);
  const country = countryByName(name) ?? countryByName(`${name} Islands`);
  if (country) return [country.code];
  const halves = name.split(/ and /i);
  const joined = halves.length > 1 ? halves.map(areasNamed) : [];
  return joined.every((areas) => areas.length > 0) ? joined.flat() : [];
}

const lookedUp = new Map<string, readonly string[]>();

/** The areas that a name in an international bulletin stands for. None when it is not recognised. */
export function areasNamed(name: string): readonly string[] {
  if (!lookedUp.has(name)) lookedUp.set(name, lookUp(name));
  return lookedUp.get(name)!;
}

/** Fit to follow "for": "the Philippines", "Oregon", "Yap". */
export function nameOfArea(area: string): string {
  const country = countryOfArea(area);
  const part = area === country ? undefined : (NAMES[area]?.[0] ?? stateByCode(area.slice(3))?.name);
  return part ?? countryInSentence(countryByCode(country)!.name);
}

/** The folded items of a list such as "Guam, Rota and Tinian". */
export const phrasesOf = (list: string) =>
  list
    .split(/[,;]|\.{3}|\b(?:and|including)\b/i)
    .map(foldText)
    .filter(Boolean);
