import { areaHolds } from '@lib/events/distance';
import { distanceKm, wrapLongitude, type LatLon } from '@lib/geo/distance';
import type { CycloneForecast, Wind } from '@lib/model/details';
import type { HazardEvent, TrackPoint } from '@lib/model/event';
import { memoizeWeak } from '@lib/util/memoize';
import { MINUTE } from '@lib/util/time';

/** Bisects for the minute at which the centre stops coming nearer. Positions are up to a day apart. */
function closestOnLeg(from: TrackPoint, to: TrackPoint, place: LatLon) {
  const spanMs = to.timeMs - from.timeMs;
  const steps = Math.max(1, Math.round(spanMs / MINUTE));
  const [north, east] = [(to.lat - from.lat) / steps, wrapLongitude(to.lon - from.lon) / steps];
  const kmAt = (step: number) => distanceKm({ lat: from.lat + step * north, lon: from.lon + step * east }, place);
  let [low, high] = [0, steps];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (kmAt(middle + 1) < kmAt(middle)) low = middle + 1;
    else high = middle;
  }
  return { closestKm: kmAt(low), closestMs: from.timeMs + Math.round((spanMs * low) / steps) };
}

/** All that a forecast says of a place, whatever the time. */
const readForecast = memoizeWeak(({ advisoryMs, track, cone, buffers, rings }: CycloneForecast) =>
  memoizeWeak((place: LatLon) => ({
    closest: track
      .filter(({ timeMs }) => timeMs >= advisoryMs)
      .map((from, index, ahead) => closestOnLeg(from, ahead[index + 1] ?? from, place))
      .sort((a, b) => a.closestKm - b.closestKm || a.closestMs - b.closestMs)[0],
    inCone: areaHolds({ polygons: cone }, place),
    buffers: buffers.filter((buffer) => areaHolds(buffer, place)),
    rings: rings.filter((ring) => areaHolds(ring, place)),
  })),
);

export const forecastEndMs = ({ track }: CycloneForecast) => track.at(-1)?.timeMs ?? -Infinity;

/** What a cyclone's forecast means at any place, however far off. Nothing without one, or once it has run out. */
export function windAt(event: HazardEvent, place: LatLon, now: number): Wind | undefined {
  const forecast = event.details?.forecast;
  if (!forecast || now > forecastEndMs(forecast)) return undefined;
  const { closest, ...holding } = readForecast(forecast)(place);
  if (!closest) return undefined;

  const { advisoryMs, track } = forecast;
  // A ring counts until the next position is due.
  const sinceMs = track.reduce((latest, { timeMs }) => (timeMs <= now ? timeMs : latest), -Infinity);
  const rings = holding.rings.filter(({ timeMs }) => timeMs >= sinceMs);
  // The buffers also cover where the storm has been, so they count only while it is still coming.
  const isComing = closest.closestMs > Math.max(now, advisoryMs);
  const areas = isComing ? [...holding.buffers, ...rings] : rings;
  const windKmh = areas.reduce<Wind['windKmh']>((top, area) => (area.windKmh > top ? area.windKmh : top), 0);
  const wind = { windKmh, inCone: holding.inCone && (isComing || windKmh > 0), ...closest, advisoryMs };
  return windKmh > 0 ? { ...wind, dueMs: Math.min(closest.closestMs, ...rings.map(({ timeMs }) => timeMs)) } : wind;
}
