import { countryAt } from '@lib/geo/countries';
import { wrapLongitude, type LatLon } from '@lib/geo/distance';
import type { Ring } from './sighting';

const MOST_CORNERS = 48;

const isOnEarth = (ring: Ring) => ring.every(([lon, lat]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
const toThousandth = (degrees: number) => Math.round(degrees * 1000) / 1000;
const middleOf = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;

/** Longitudes are measured from the first corner, so that a ring across the 180th meridian stays in one piece. */
export function centreOf(ring: Ring): LatLon {
  const origin = ring[0]![0];
  return {
    lat: middleOf(ring.map(([, lat]) => lat)),
    lon: wrapLongitude(origin + middleOf(ring.map(([lon]) => wrapLongitude(lon - origin)))),
  };
}

/**
 * A light copy of a polygon's ring, or undefined if it is not on Earth. Floods copied from GDACS arrive as `[lat, lon]`;
 * the event's country overrules that, should NASA mend it.
 */
export function readOutline(corners: Ring, likelySwapped: boolean, country?: string): Ring | undefined {
  const step = Math.ceil(corners.length / MOST_CORNERS);
  const given: Ring = corners
    .filter((_, index) => index % step === 0)
    .map(([x, y]) => [toThousandth(x), toThousandth(y)]);
  const swapped: Ring = given.map(([lat, lon]) => [lon, lat]);
  const readings = (likelySwapped ? [swapped, given] : [given]).filter(isOnEarth);
  return readings.find((ring) => country && countryAt(centreOf(ring))?.name === country) ?? readings[0];
}
