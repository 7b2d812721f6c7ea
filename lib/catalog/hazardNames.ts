import { weatherKindOf, type WeatherKind } from '@lib/events/weatherKind';
import type { HazardEvent, HazardType } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import { lazy } from '@lib/util/memoize';

export type EventTest = (event: HazardEvent) => boolean;

const ofType = (type: HazardType) => (event: HazardEvent) => event.type === type;
const ofWeather = (kind: WeatherKind) => (event: HazardEvent) => weatherKindOf(event) === kind;
const byTitleAlone = () => false;

const EVERYDAY_NAMES: [EventTest, string][] = [
  [ofType('earthquake'), 'earthquake|quake|tremor|temblor|seismic'],
  [ofType('tsunami'), 'tsunami|tidal wave'],
  [ofType('wildfire'), 'wildfire|fire|bushfire|forest fire|brush fire|blaze'],
  [isHotspot, 'hotspot'],
  [ofType('storm'), 'storm'],
  [ofType('flood'), 'flood|flooding'],
  [ofType('volcano'), 'volcano|volcanic|eruption'],
  [ofType('ice'), 'ice|iceberg|sea ice'],
  [ofType('drought'), 'drought'],
  [ofWeather('cyclone'), 'cyclone|hurricane|typhoon|tropical storm|tropical cyclone'],
  [ofWeather('tornado'), 'tornado|twister'],
  [ofWeather('winter'), 'winter storm|blizzard|snow|snowstorm'],
  [ofWeather('thunderstorm'), 'thunderstorm|hail|lightning'],
  [ofWeather('wind'), 'wind|windstorm|gale'],
  [ofWeather('heat'), 'heat|heat wave'],
  [byTitleAlone, 'landslide|mudslide'],
  [byTitleAlone, 'avalanche'],
];

/** A title can name a second hazard before its place: "Floods and landslides in Peru". A quake's or fire's never does. */
function orInTitle(isOfKind: EventTest, names: string): EventTest {
  const beforePlace = new RegExp(`^(?:(?! · | in |, ).)*\\b(?:${names})(?:e?s)?\\b`, 'i');
  return (event) =>
    isOfKind(event) || (event.type !== 'earthquake' && event.type !== 'wildfire' && beforePlace.test(event.title));
}

const byName = lazy(
  () =>
    new Map(
      EVERYDAY_NAMES.flatMap(([isOfKind, names]) => {
        const test = orInTitle(isOfKind, names);
        const singulars = names.replace(/ /g, '').split('|');
        return singulars.flatMap((name) =>
          [name, `${name}s`, name.replace(/o$/, 'oes')].map((form) => [form, test] as const),
        );
      }),
    ),
);

/** The hazard that these folded words name, in the singular or plural and however they are spaced. */
export const hazardNamed = (words: readonly string[]) => byName().get(words.join(''));

/** Fewer letters would begin too many names. */
const FEWEST_LETTERS = 4;

/** The hazards whose name is still being typed. */
export const hazardsBeginning = (word: string) =>
  word.length < FEWEST_LETTERS
    ? []
    : [...new Set([...byName()].flatMap(([name, test]) => (name.startsWith(word) ? [test] : [])))];
