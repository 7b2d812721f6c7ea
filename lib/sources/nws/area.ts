import { distanceKm, wrapLongitude, type LatLon } from '@lib/geo/distance';
import { countyCentre, isMarineZone } from '@lib/geo/usAreas';
import type { Footprint } from '@lib/model/event';
import type { AreaMessage, Message } from './parse';

export const landZonesOf = ({ zones }: AreaMessage) => zones.filter(({ code }) => !isMarineZone(code));

/** `HIZ028` is a forecast or fire zone, and `HIC001` a whole county. */
export const isByForecastZones = (message: AreaMessage) => landZonesOf(message).some(({ code }) => code[2] === 'Z');

/** Without a VTEC code, two messages for one zone can be two fires or storms, so only a reference joins them. */
const follows = (later: Message, { id, sentMs }: AreaMessage) =>
  later.id !== id &&
  (later.earlierIds.includes(id) || (later.sentMs > sentMs && (later.hasEnded || later.vtec !== undefined)));

/** What a message still speaks for, once the later messages of its alert have taken their areas. */
export function remainderOf(message: AreaMessage, alertMessages: readonly Message[]): AreaMessage | undefined {
  const later = alertMessages.filter((other) => follows(other, message));
  if (later.some(({ hasEnded, zones }) => hasEnded && zones.length === 0)) return undefined;

  const ownCodes = new Set(message.zones.map(({ code }) => code));
  const overlapping = later.filter(({ zones }) => zones.some(({ code }) => ownCodes.has(code)));
  if (overlapping.length === 0) return message;
  // A warning's shape is redrawn whole. A cancellation carries the shape that remains, so only its zones count.
  if (message.shape && overlapping.some(({ shape, hasEnded }) => shape && !hasEnded)) return undefined;

  const taken = new Set(overlapping.flatMap(({ zones, counties }) => [...zones.map(({ code }) => code), ...counties]));
  // A zone that remains may lie in the same county as one that has gone.
  const mayShareCounties = isByForecastZones(message) && landZonesOf(message).length !== message.counties.length;
  const counties = message.counties.filter((fips) => !taken.has(fips));
  const remainder = {
    ...message,
    zones: message.zones.filter(({ code }) => !taken.has(code)),
    counties: mayShareCounties || counties.length === 0 ? message.counties : counties,
  };
  return landZonesOf(remainder).length > 0 ? remainder : undefined;
}

/** The ground under these messages. One with a shape covers only that, and not the counties that it lists. */
export function footprintOf(messages: readonly AreaMessage[]): Footprint {
  const shapes = [
    ...new Map(messages.flatMap(({ shape }) => (shape ? [[JSON.stringify(shape), shape]] : []))).values(),
  ];
  const polygons = shapes.flatMap((shape) => shape.polygons);
  const holes = shapes.flatMap((shape) => shape.holes);
  const counties = [...new Set(messages.flatMap((message) => (message.shape ? [] : message.counties)))].sort();
  return {
    ...(polygons.length > 0 && { polygons }),
    ...(holes.length > 0 && { holes }),
    ...(counties.length > 0 && { counties }),
  };
}

const toHundredMetres = (degrees: number) => Math.round(degrees * 1000) / 1000;

/** Longitudes are taken from the first point's, because the Aleutians cross 180°. */
function middleOf(points: LatLon[]): LatLon {
  const origin = points[0]!.lon;
  const mean = (of: (point: LatLon) => number) => points.reduce((sum, point) => sum + of(point), 0) / points.length;
  return { lat: mean(({ lat }) => lat), lon: wrapLongitude(origin + mean(({ lon }) => wrapLongitude(lon - origin))) };
}

/** The marker goes on the part nearest the middle, which itself may be open sea. */
export function markerOf({ polygons = [], counties = [] }: Footprint): LatLon {
  const parts = [
    ...polygons.map((ring) => middleOf(ring.slice(1).map(([lon, lat]) => ({ lat, lon })))),
    ...counties.flatMap((fips) => countyCentre(fips) ?? []),
  ];
  const middle = middleOf(parts);
  const marker = parts.reduce((best, part) => (distanceKm(part, middle) < distanceKm(best, middle) ? part : best));
  return { lat: toHundredMetres(marker.lat), lon: toHundredMetres(marker.lon) };
}

/** The weather service's page for a point, which lists the alerts there. */
export const pageAt = ({ lat, lon }: LatLon) => `https://forecast.weather.gov/MapClick.php?lat=${lat}&lon=${lon}`;

/** The names of the counties or forecast zones, by postal code of their state. */
export function namesByState(messages: readonly AreaMessage[]): [state: string, names: string[]][] {
  const names: Record<string, Set<string>> = {};
  for (const { code, name } of messages.flatMap(landZonesOf)) (names[code.slice(0, 2)] ??= new Set()).add(name);
  return Object.entries(names).map(([state, inState]) => [state, [...inState].filter(Boolean)]);
}
