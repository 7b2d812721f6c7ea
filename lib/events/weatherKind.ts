import type { HazardEvent, HazardType } from '@lib/model/event';

export type WeatherKind = 'cyclone' | 'tornado' | 'winter' | 'thunderstorm' | 'wind' | 'heat';

const TYPES_WITH_WEATHER: readonly HazardType[] = ['storm', 'ice', 'other'];

/** The first match counts, so a wind chill is winter and not wind. */
const KINDS: [WeatherKind, RegExp][] = [
  // An Extreme Wind Warning is issued for a major hurricane's eyewall.
  ['cyclone', /\b(hurricane|typhoon|cyclone|tropical|extreme wind warning)/i],
  ['tornado', /\btornado/i],
  ['winter', /\b(winter|blizzard|snow|ice storm|wind chill|cold|dzud)/i],
  ['thunderstorm', /\b(thunderstorm|hail|lightning)/i],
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
