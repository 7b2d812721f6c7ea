import * as v from 'valibot';
import { Latitude, lenient, Longitude } from '@lib/util/fields';
import { memoizeWeak } from '@lib/util/memoize';
import { commaJoined } from '@lib/util/text';
import { countryAt, countryByCode } from './countries';
import type { LatLon } from './distance';
import { describePoint } from './towns';

export const SAVED_PLACE_LIMIT = 5;
const HERE = 'here';

/** Farther from any town than this, a position is not called by its name. */
const IN_TOWN_KM = 25;

export const NamedPoint = v.object({
  name: v.string(),
  lat: Latitude,
  lon: Longitude,
  region: lenient(v.string()),
  countryCode: lenient(v.string()),
});
export type NamedPoint = v.InferOutput<typeof NamedPoint>;

/** Somewhere the user wants to hear about. "Where I am" keeps one id however they move. */
export interface Place extends NamedPoint {
  id: string;
}

interface PlaceSettings {
  manualLocation?: NamedPoint;
  lastPosition?: NamedPoint;
  savedPlaces: readonly NamedPoint[];
}

/** By position, so that a place removed and saved again is not told everything anew. */
export const savedPlaceId = ({ lat, lon }: LatLon) => `${lat},${lon}`;

const asHere = memoizeWeak((point: NamedPoint): Place => ({ ...point, id: HERE }));
const asSaved = memoizeWeak((point: NamedPoint): Place => ({ ...point, id: savedPlaceId(point) }));

/** The typed place if there is one, else the last position seen. */
export function hereOf({ manualLocation, lastPosition }: PlaceSettings): Place | undefined {
  const point = manualLocation ?? lastPosition;
  return point && asHere(point);
}

export const placesOf = memoizeWeak((settings: PlaceSettings): readonly Place[] =>
  [hereOf(settings), ...settings.savedPlaces.map(asSaved)].filter((place) => place !== undefined),
);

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
