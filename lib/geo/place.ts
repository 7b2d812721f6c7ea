import * as v from 'valibot';
import { Latitude, lenient, Longitude } from '@lib/util/fields';
import { memoizeWeak } from '@lib/util/memoize';
import { commaJoined } from '@lib/util/text';
import { countryAt, countryByCode } from './countries';
import { distanceKm, type LatLon } from './distance';
import { describePoint } from './towns';

export const SAVED_PLACE_LIMIT = 5;
export const HERE = 'here';
/** Short enough for a chip and a notification's first line. */
const LONGEST_NAME = 40;

/** Farther from any town than this, a position is not called by its name. */
export const IN_TOWN_KM = 25;
/** Within this of a saved place, the user is at it. */
const AT_PLACE_KM = 3;

export const NamedPoint = v.object({
  name: v.string(),
  lat: Latitude,
  lon: Longitude,
  region: lenient(v.string()),
  countryCode: lenient(v.string()),
});
export type NamedPoint = v.InferOutput<typeof NamedPoint>;

/** A name that the user gives to a place. */
export const PlaceName = v.pipe(
  v.string(),
  v.transform((name) => name.replace(/\s+/g, ' ').trim().normalize('NFC')),
  v.regex(/[^\s\u00ad\u200b-\u200f\u2060]/, 'Type a name, such as Home.'),
  v.check((name) => [...name].length <= LONGEST_NAME, `Use ${LONGEST_NAME} characters or fewer.`),
);

/** Somewhere the user wants to hear about. "Where I am" keeps one id however they move. */
export interface Place extends NamedPoint {
  id: string;
  /** Every id that it stands for, `id` first: two for a saved place that is also "Where I am". */
  ids: readonly string[];
  /** That saved place's own point, where it differs. A warning's edge can run between the two, so both count. */
  savedPoint?: NamedPoint;
}

interface PlaceSettings {
  manualLocation?: NamedPoint;
  lastPosition?: NamedPoint;
  savedPlaces: readonly NamedPoint[];
}

/** By position, so that a place removed and saved again is not told everything anew. */
export const savedPlaceId = ({ lat, lon }: LatLon) => `${lat},${lon}`;

export const isAtPlace = (point: LatLon, place: LatLon) => distanceKm(point, place) <= AT_PLACE_KM;

const withId = (point: NamedPoint, id: string): Place => ({ ...point, id, ids: [id] });
const asHere = memoizeWeak((point: NamedPoint) => withId(point, HERE));
const asSaved = memoizeWeak((point: NamedPoint) => withId(point, savedPlaceId(point)));
const asBoth = memoizeWeak((here: NamedPoint) =>
  memoizeWeak((saved: NamedPoint): Place => ({
    ...asHere(here),
    name: saved.name,
    ids: [HERE, savedPlaceId(saved)],
    savedPoint: savedPlaceId(saved) === savedPlaceId(here) ? undefined : saved,
  })),
);

/** The typed place if there is one, else the last position seen. At a saved place, it goes by that place's name. */
export function hereOf({ manualLocation, lastPosition, savedPlaces }: PlaceSettings): Place | undefined {
  const point = manualLocation ?? lastPosition;
  if (!point) return undefined;
  const [saved] = savedPlaces
    .filter((place) => isAtPlace(point, place))
    .sort((a, b) => distanceKm(a, point) - distanceKm(b, point));
  return saved ? asBoth(point)(saved) : asHere(point);
}

/** "Where I am" and the saved places, each once. */
export const placesOf = memoizeWeak((settings: PlaceSettings): readonly Place[] => {
  const here = hereOf(settings);
  const others = settings.savedPlaces.map(asSaved).filter(({ id }) => !here?.ids.includes(id));
  return here ? [here, ...others] : others;
});

export function namePosition({ lat, lon }: LatLon): NamedPoint {
  const { town, townKm = Infinity, region } = describePoint({ lat, lon });
  return {
    name: town && townKm <= IN_TOWN_KM ? town : 'your position',
    lat,
    lon,
    region,
    countryCode: countryAt({ lat, lon })?.code,
  };
}

/** "California, United States" */
export const whereabouts = ({ region, countryCode = '' }: NamedPoint) =>
  commaJoined(region, countryByCode(countryCode)?.name);
