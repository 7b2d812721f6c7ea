import { HAZARD_TYPES, type HazardEvent, type HazardType } from '@lib/model/event';

const LOCAL_WEATHER = ['tornado', 'winter', 'thunderstorm', 'wind', 'heat'] as const;
export type WeatherKind = 'cyclone' | (typeof LOCAL_WEATHER)[number];

/** Everything that has a glyph and a picture of its own. The storm's are a cyclone's. */
export const GLYPH_KINDS = [...HAZARD_TYPES, ...LOCAL_WEATHER] as const;
export type GlyphKind = (typeof GLYPH_KINDS)[number];

const TYPES_WITH_WEATHER: readonly HazardType[] = ['storm', 'ice', 'other'];

/** The first match counts, so a wind chill is winter and not wind. */
const KINDS: [WeatherKind, RegExp][] = [
  // An Extreme Wind Warning is issued for a major hurricane's eyewall.
  ['cyclone', /\b(hurricane|typhoon|cyclone|tropical|extreme wind warning)/i],
  ['tornado', /\btornado/i],
  ['winter', /\b(winter|blizzard|snow|ice storm|wind chill|cold|dzud)/i],
  ['thunderstorm', /\b(thunderstorm|hail|lightning|local storm|severe weather)/i],
  ['wind', /\b(wind|dust|sand)(s|storms?)?\b/i],
  ['heat', /\bheat(waves?)?\b/i],
];

/** Which kind of weather an event is, where its type leaves that open. Nothing for what is not weather. */
export function weatherKindOf(event: HazardEvent): WeatherKind | undefined {
  if (!TYPES_WITH_WEATHER.includes(event.type)) return undefined;
  // What follows is a place, and there is a Hurricane in Utah and a Wind River in Wyoming.
  const [subject = ''] = event.title.split(/ · | in |, /);
  return KINDS.find(([, words]) => words.test(subject))?.[0] ?? (event.stormName ? 'cyclone' : undefined);
}

/** The storm itself, at its centre, as opposed to a warning or a relief report about one. */
export const isTrackedCyclone = (event: HazardEvent) =>
  event.placement === 'point' && weatherKindOf(event) === 'cyclone';

export function glyphKindOf(event: HazardEvent): GlyphKind {
  const kind = weatherKindOf(event) ?? event.type;
  return kind === 'cyclone' ? 'storm' : kind;
}
