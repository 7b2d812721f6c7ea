import { wrapLongitude, type LatLon } from '@lib/geo/distance';
import { nearestShore } from '@lib/geo/land';
import type { TrackPoint } from '@lib/model/event';
import { DAY } from '@lib/util/time';
import type { Label } from './labels';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const LOOK_AHEAD_DEGREES = 3.5;
const SHORE_SEARCH_KM = 600;

const along = (from: LatLon, to: LatLon, share: number): LatLon => ({
  lat: from.lat + share * (to.lat - from.lat),
  lon: wrapLongitude(from.lon + share * wrapLongitude(to.lon - from.lon)),
});

/** Where a storm is at each noon. The clock is the sun's at the start, so that the date line skips no day. */
export function dayLabels(track: readonly TrackPoint[]): Label[] {
  const firstNoonMs = DAY / 2 - ((track[0]?.lon ?? 0) / 360) * DAY;
  const labels: Label[] = [];
  track.slice(1).forEach((to, index) => {
    const from = track[index]!;
    for (let day = Math.floor((from.timeMs - firstNoonMs) / DAY) + 1; firstNoonMs + day * DAY <= to.timeMs; day++) {
      const share = (firstNoonMs + day * DAY - from.timeMs) / (to.timeMs - from.timeMs);
      labels.push({ kind: 'day', text: WEEKDAYS[new Date(day * DAY).getUTCDay()]!, place: along(from, to, share) });
    }
  });
  return labels;
}

/** The coast that a storm is making for when its track ends, if one is near. */
export function landAhead(track: readonly LatLon[]): LatLon | undefined {
  const [from, to] = track.slice(-2);
  if (!from || !to) return undefined;
  const degrees = Math.hypot(to.lat - from.lat, wrapLongitude(to.lon - from.lon));
  return nearestShore(degrees > 0 ? along(from, to, 1 + LOOK_AHEAD_DEGREES / degrees) : to, SHORE_SEARCH_KM)?.point;
}
