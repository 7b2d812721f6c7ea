import type { HazardEvent, Segment } from '@lib/model/event';
import { isAreaWarning, isHotspot } from '@lib/model/sources';
import { memoizeWeak } from '@lib/util/memoize';
import { DAY, HOUR } from '@lib/util/time';
import { copyOf } from './snapshot';

export const EVENT_STATES = ['open', 'closed', 'unreported'] as const;
export type EventState = (typeof EVENT_STATES)[number];

/** Any longer, and a lapsed Tornado Watch would top the list all week. */
export const ENDED_LISTED_MS = 6 * HOUR;
/** Satellites pass several times a day, and heat that lasts is seen again as a new hotspot. */
const DETECTION_CURRENT_MS = 2 * DAY;

/** A tsunami alert is ended only by its issuer. */
export const endsByClock = (event: HazardEvent) => isAreaWarning(event) && event.type !== 'tsunami';

const closed = (event: HazardEvent, more?: Partial<HazardEvent>): HazardEvent => ({
  ...copyOf(event),
  status: 'closed',
  ongoing: false,
  ...more,
});

function narrowedTo(event: HazardEvent, segments: readonly Segment[]): HazardEvent {
  const onsets = segments.flatMap(({ onsetMs }) => onsetMs ?? []);
  return {
    ...copyOf(event),
    segments,
    onsetMs: onsets.length === segments.length ? Math.min(...onsets) : undefined,
    footprint: {
      polygons: segments.flatMap(({ polygons = [] }) => polygons),
      holes: segments.flatMap(({ holes = [] }) => holes),
      counties: [...new Set(segments.flatMap(({ counties = [] }) => counties))],
    },
  };
}

const ended = memoizeWeak((event: HazardEvent) => closed(event));
/** By the number of segments left. */
const narrowings = memoizeWeak<HazardEvent, HazardEvent[]>(() => []);

/**
 * A live event or a snapshot as it stands at a time, with no reply needed: a warning loses each area at that area's
 * stated end, and closes with the last. The same object comes back for as long as the answer is the same.
 */
export function asOf(event: HazardEvent, now: number): HazardEvent {
  if (event.status === 'closed' || !endsByClock(event)) return event;
  const lasts = ({ endsMs = Infinity }: { endsMs?: number }) => endsMs > now;
  const left = event.segments?.filter(lasts) ?? [];
  if (lasts(event) && left.length === (event.segments?.length ?? 0)) return event;
  if (!lasts(event) || left.length === 0) return ended(event);
  return (narrowings(event)[left.length] ??= narrowedTo(event, left));
}

/** One source's reports. Only warnings end by the clock, so no other list is walked. */
export const allAsOf = (reports: readonly HazardEvent[], now: number) =>
  reports[0] && isAreaWarning(reports[0]) ? reports.map((report) => asOf(report, now)) : reports;

export const endedLongAgo = (event: HazardEvent, now: number) =>
  event.endsMs !== undefined && now - event.endsMs >= ENDED_LISTED_MS && endsByClock(event);

/** An event once its source has dropped it. Warnings are listed while they are active, so one that is dropped is over. */
export const asDropped = memoizeWeak((event: HazardEvent) => {
  if (event.status === 'closed' || isHotspot(event)) return event;
  // A withdrawn quake's size is no longer a sign of a tsunami, but a bulletin still is.
  const tsunamiRisk = event.tsunamiRisk && event.tsunamiLink !== undefined;
  return endsByClock(event) ? ended(event) : closed(event, { unreported: true, tsunamiRisk });
});

/** What the sources have said. A tsunami whose bulletins merely stopped was never ended by its issuer. */
export const reportedState = (event: HazardEvent): EventState =>
  event.unreported || event.tsunami?.otherwise === 'lapsed' ? 'unreported' : event.status;

/** The one answer to "is it still in force?". */
export const stateOf = (event: HazardEvent, now: number): EventState =>
  isHotspot(event) && now - event.activeMs > DETECTION_CURRENT_MS ? 'unreported' : reportedState(asOf(event, now));
