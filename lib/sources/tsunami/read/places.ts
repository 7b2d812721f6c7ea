import { oneLine, placeName } from './names';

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
