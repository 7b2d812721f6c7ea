import * as v from 'valibot';
import { distanceKm, LatLon, wrapLongitude } from '@lib/geo/distance';
import { countyCentre } from '@lib/geo/usAreas';
import type { Message } from './parse';
import { isMarineZone } from './products';

export const AlertArea = v.object({
  ...LatLon.entries,
  polygons: v.array(v.array(v.tuple([v.number(), v.number()]))),
  /** FIPS codes, from the messages that have no polygon. */
  counties: v.array(v.string()),
  /** The names of the counties or forecast zones, by postal code of their state. */
  names: v.record(v.string(), v.array(v.string())),
});
export type AlertArea = v.InferOutput<typeof AlertArea>;

const toHundredMetres = (degrees: number) => Math.round(degrees * 1000) / 1000;

/** Longitudes are taken from the first point's, because the Aleutians cross 180°. */
function middleOf(points: LatLon[]): LatLon {
  const origin = points[0]!.lon;
  const mean = (of: (point: LatLon) => number) => points.reduce((sum, point) => sum + of(point), 0) / points.length;
  return { lat: mean(({ lat }) => lat), lon: wrapLongitude(origin + mean(({ lon }) => wrapLongitude(lon - origin))) };
}

function namesByState(messages: readonly Message[]): AlertArea['names'] {
  const names: Record<string, Set<string>> = {};
  for (const { zones, zoneNames } of messages) {
    zones.forEach((zone, index) => {
      if (isMarineZone(zone)) return;
      const inState = (names[zone.slice(0, 2)] ??= new Set());
      const name = zoneNames[index]
        ?.replace(/\s+/g, ' ')
        .trim()
        .replace(/, [A-Z]{2}$/, '');
      if (name) inState.add(name);
    });
  }
  return Object.fromEntries(Object.entries(names).map(([state, inState]) => [state, [...inState]]));
}

/** Unites the messages' areas. The marker goes on the part nearest the middle, which itself may be open sea. */
export function uniteAreas(messages: readonly Message[]): AlertArea {
  const polygons = [
    ...new Map(messages.flatMap(({ polygon }) => (polygon ? [[polygon.join(), polygon]] : []))).values(),
  ];
  const counties = [...new Set(messages.flatMap((message) => (message.polygon ? [] : message.counties)))].sort();
  const parts = [
    ...polygons.map((ring) => middleOf(ring.slice(1).map(([lon, lat]) => ({ lat, lon })))),
    ...counties.flatMap((fips) => countyCentre(fips) ?? []),
  ];
  const middle = middleOf(parts);
  const marker = parts.reduce((best, part) => (distanceKm(part, middle) < distanceKm(best, middle) ? part : best));
  return {
    lat: toHundredMetres(marker.lat),
    lon: toHundredMetres(marker.lon),
    polygons,
    counties,
    names: namesByState(messages),
  };
}
