import { capitalised, commaJoined } from '@lib/util/text';
import { properName } from '../../parse/names';

const MAX_NAME_LENGTH = 400;
const SPELLED_OUT: readonly (readonly [RegExp, string])[] = [
  [/\bCal(?:if)?\./g, 'California'],
  [/\bOre\./g, 'Oregon'],
  [/\bWash\./g, 'Washington'],
  [/\bBC\b/g, 'British Columbia'],
  [/\b(?:the )?Cnmi\b/g, 'the Northern Marianas'],
  [/ (?:I\.|Isl?\b\.?)/g, ' Island'],
  [/\bP[Tt]\b\.?/g, 'Point'],
  [/\bEnt\./g, 'Entrance'],
  [/^Dart ?(?=\d)/, 'DART '],
];
const BEARING = /^(?:about )?\d+ ?(?:miles?|mi|km|kilometers) [a-z-]+ of /i;
const VICINITY = /^(?:(?:in|near|off) )?(?:the )?(?:(?:[a-z.]+ )?coast of |vicinity of )?(?:the )?/i;
const SIDE = /^(?:north|south)?(?:east|west)? of (?:the )?/i;
const BEFORE_BREAK_POINTS = /^.*?\b(?:between and including|from) (?=.+ to )/i;
const BEFORE_TERRITORY = /^(?:all counties in )?(?:the state of |(?:all |the )?coast(?:s|al areas)? of )?/i;

export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

const shortLine = (text: string) => oneLine(text).slice(0, MAX_NAME_LENGTH);

/** "HOWLAND AND BAKER" becomes "Howland and Baker", and "Bering I." becomes "Bering Island". */
export function placeName(raw: string): string {
  const cased = properName(shortLine(raw)).replace(/ (?:And|Of|The|To|Del?)(?= )/g, (word) => word.toLowerCase());
  return SPELLED_OUT.reduce((name, [short, long]) => name.replace(short, long), cased);
}

/** "OFF THE EAST COAST OF KAMCHATKA  RUSSIA" becomes "Kamchatka, Russia": two spaces stand for a comma. */
export function originPlace(raw: string): string {
  const place = shortLine(raw.trim().replace(/,? {2,}/g, ', '))
    .replace(BEARING, '')
    .replace(VICINITY, '')
    .replace(SIDE, '')
    .replace(/,? region$/i, '');
  return capitalised(placeName(place));
}

/** Parts "A to B including C" and "A to B, the C coast and the D coast" after the B. */
function splitStretch(raw: string): [extent: string, parts: string] {
  const [head = '', ...included] = shortLine(raw)
    .replace(/ ?\([^()]*\)/g, '')
    .replace(BEFORE_BREAK_POINTS, '')
    .replace(BEFORE_TERRITORY, '')
    .split(/,? including /i);
  const [, extent = head, listed] = /^(.+? to .+?), (?=[^,]* coast\b)(.+)/i.exec(head) ?? [];
  return [extent, commaJoined(listed, ...included).replace(/\.+$/, '')];
}

/** "A to B" where the words give break points, else the territory that they name. */
export const stretchName = (raw: string) =>
  placeName(splitStretch(raw)[0])
    .replace(/\.+$/, '')
    .replace(/^The\b|\bBorder\b/g, (word) => word.toLowerCase());

/** Whatever the words add to a stretch by name. */
export const partsIn = (raw = '') => splitStretch(raw)[1] || undefined;

/** The coast in a sentence such as "The tsunami Watch is canceled for the coastal areas of Oregon." */
export const stretchInSentence = (sentence = '') =>
  stretchName(/\b(?:for|includes?) (.+?)(?: (?:is|has been) .*)?$/i.exec(shortLine(sentence))?.[1] ?? '');

/** An AND that parts two places, as opposed to one inside a name. */
const BETWEEN_PLACES =
  / AND (?!FUTUNA|BAKER|TOBAGO|(?:THE )?GRENADINES|CAICOS|BARBUDA|NEVIS|MIQUELON|PROVIDENCIA|PRINCIPE|(?:THE )?SOUTH SANDWICH)/;
const FILLER = /^(?:AND|N|OF|THE|IS|ISL|ISLANDS?|ATOLL)$/;
const REGION_WIDTH = 16;
/** Arrival tables set these apart from the place that the forecast counts them under. */
const COUNTED_UNDER = new Map([['MINAMITORISHIMA', 'JAPAN']]);

/** "CHILE... WALLIS AND FUTUNA... AND YAP." or "RUSSIA AND JAPAN" */
export const splitPlaces = (list: string): string[] =>
  oneLine(list)
    .toUpperCase()
    .split(/\.{2,}|[,;]|\.$/)
    .flatMap((item) => ` ${item.trim()}`.split(BETWEEN_PLACES))
    .map(placeName)
    .filter(Boolean);

const keyWords = (name: string) => name.split(/[^A-Z]+/).filter((word) => word && !FILLER.test(word));

/** Whether an arrival table's region, which is clipped ("DOMINICAN REP") or cut to its column, is this place. */
export function isRegionOf(region: string, place: string): boolean {
  const [short, full] = [COUNTED_UNDER.get(region) ?? region, place.toUpperCase()];
  if (short.length >= REGION_WIDTH - 1 && full.startsWith(short)) return true;
  const clipped = keyWords(short);
  return [full, ...full.split(' AND ')]
    .map(keyWords)
    .some((words) => words.length === clipped.length && words.every((word, at) => word.startsWith(clipped[at]!)));
}
