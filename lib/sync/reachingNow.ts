import { whyTooLate } from '@lib/alerts/nearby';
import { eventsReaching, reachOf, type Reach } from '@lib/catalog/reach';
import { windAt } from '@lib/catalog/wind';
import { distanceTo } from '@lib/events/distance';
import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { memoizeWeak } from '@lib/util/memoize';
import { DAY } from '@lib/util/time';
import type { CachedDetail } from './detailCache';
import { withDetails } from './withDetails';

type Events = readonly HazardEvent[];

/** As recent as an alert must be, or still going on: a drought's last assessment can be a month old. */
const isCurrent = (event: HazardEvent, now: number) => event.ongoing || !whyTooLate(event, now);

const isAhead = ({ segment }: Reach, now: number) => Number((segment?.onsetMs ?? 0) > now);

/** The worst band at the place first. Within a band, a warning for later goes last. */
const reaching = (events: Events, place: Place, now: number) =>
  eventsReaching(events, place, now)
    .filter(({ event }) => isCurrent(event, now))
    .sort(
      ({ reach: a }, { reach: b }) =>
        BANDS[b.severity].from - BANDS[a.severity].from || isAhead(a, now) - isAhead(b, now),
    );

/** About as far as a cyclone travels in the five days of a forecast. */
const FORECAST_RANGE_KM = 3000;
/** Lists keep a storm open for days after it has blown out. */
const STORM_SILENT_MS = 2 * DAY;
/** Roughly how far away a quake can be felt. */
const FELT_RANGES = [
  { fromMagnitude: 7, km: 1000 },
  { fromMagnitude: 6, km: 500 },
  { fromMagnitude: 5, km: 200 },
  { fromMagnitude: 4, km: 50 },
];

function rangeKm(event: HazardEvent): number | undefined {
  if (event.type === 'earthquake')
    return FELT_RANGES.find(({ fromMagnitude }) => (event.magnitude ?? 0) >= fromMagnitude)?.km;
  return event.type === 'storm' && (event.stormName ?? event.measures?.peakWindKmh) ? FORECAST_RANGE_KM : undefined;
}

const withinRange = memoizeWeak((events: Events) =>
  memoizeWeak((place: Place) =>
    events.filter((event) => {
      const km = rangeKm(event);
      return km !== undefined && distanceTo(event, place, km);
    }),
  ),
);

/** Cyclones and quakes near enough to reach a place, whose forecast or ShakeMap is not at hand to tell. */
const ofUnknownReach = (events: Events, place: Place, now: number) =>
  withinRange(events)(place).filter((event) => {
    if (!isCurrent(event, now) || reachOf(event, place, now)) return false;
    if (event.type === 'earthquake') return !event.details?.shakeGrid;
    return now - event.activeMs <= STORM_SILENT_MS && !windAt(event, place, now);
  });

/** What reaches a place now at any distance, and what may. Details that came with an opened sheet count, so both agree. */
export function reachingNow(events: Events, details: readonly CachedDetail[], place: Place, now: number) {
  const shortlist = [...reaching(events, place, now).map(({ event }) => event), ...ofUnknownReach(events, place, now)];
  const detailed = shortlist.map((event) => withDetails(event, details));
  return { reaching: reaching(detailed, place, now), unknown: ofUnknownReach(detailed, place, now) };
}
