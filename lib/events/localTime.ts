import type { LatLon } from '@lib/geo/distance';
import { timeZoneAt } from '@lib/geo/timeZone';
import { memoizeWeak } from '@lib/util/memoize';

const DEGREES_OUT = [0, 0.5, 1, 2];
const BEARINGS = [0, 1, 2, 3, 4, 5, 6, 7].map((eighth) => (eighth * Math.PI) / 4);

/** The sea has nautical zones, which can be hours off the clocks of the coast beside them. */
function civilZoneNear({ lat, lon }: LatLon): string | undefined {
  for (const degrees of DEGREES_OUT) {
    for (const bearing of BEARINGS) {
      const north = Math.max(-90, Math.min(90, lat + degrees * Math.cos(bearing)));
      const zone = timeZoneAt({ lat: north, lon: lon + degrees * Math.sin(bearing) });
      if (!zone.startsWith('Etc/')) return zone;
    }
  }
  return undefined;
}

const clockAt = memoizeWeak((point: LatLon) => {
  const timeZone = civilZoneNear(point);
  if (!timeZone) return undefined;
  const format = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(undefined, { ...options, timeZone });
  try {
    return { day: format({ month: 'short', day: 'numeric' }), time: format({ hour: 'numeric', minute: '2-digit' }) };
  } catch {
    // A phone throws on a zone that is newer than its system.
    return undefined;
  }
});

/** "7:34 AM there", after its date unless that is today there. Nothing in the open ocean. */
export function timeThere(point: LatLon, ms: number, now: number): string | undefined {
  const clock = clockAt(point);
  if (!clock) return undefined;
  const day = clock.day.format(ms);
  return `${day === clock.day.format(now) ? '' : `${day}, `}${clock.time.format(ms)} there`;
}
