import { areaHolds, countyOf, distanceTo } from '@lib/events/distance';
import type { NamedPoint, Place } from '@lib/geo/place';
import { countyName } from '@lib/geo/usAreas';
import type { HazardEvent, Segment } from '@lib/model/event';
import type { Severity } from '@lib/model/severity';
import { severityOfDanger } from '@lib/model/tsunamiLevels';
import { coastStatus } from '@lib/tsunami/coast/match';
import { dangerOf, weightOf, type CoastStatus } from '@lib/tsunami/coast/status';

type AnyPlace = NamedPoint & Pick<Place, 'savedPoint'>;

/** What an event means at a place that it reaches. `severity` is the band there, which need not be the event's. */
export type Reach = { severity: Severity } & (
  | { kind: 'inside'; segment?: Segment }
  /** The place's county is listed, for zones within it whose outlines are not known. */
  | { kind: 'partly'; segment: Segment; county: string }
  /** A tsunami level is, or may be, in force for the place's coast. */
  | { kind: 'coast'; status: CoastStatus; segment?: undefined }
);

/** The messages for a place that have not run out. Several can be for different zones of its county. */
export const segmentsAt = ({ segments = [] }: HazardEvent, place: NamedPoint, now: number) =>
  segments.filter((segment) => (segment.endsMs ?? Infinity) > now && areaHolds(segment, place));

/** What a tsunami means for a place's coast, or why it means nothing. Any other event has no answer. */
export function coastAt({ messages }: HazardEvent, place: AnyPlace): CoastStatus | undefined {
  if (!messages) return undefined;
  const own = coastStatus(messages, place);
  const saved = place.savedPoint && coastStatus(messages, place.savedPoint);
  return saved && weightOf(saved) > weightOf(own) ? saved : own;
}

/** A doubt has the band of the lowest level. */
const reachOfCoast = (status: CoastStatus): Reach | undefined =>
  status.level === 'none'
    ? undefined
    : { kind: 'coast', status, severity: severityOfDanger(dangerOf(status) ?? { level: 'watch' }) };

/** The one answer to "does this reach that place?", for alerts and screens alike. Only an open event does. */
export function reachOf(event: HazardEvent, place: AnyPlace, now: number): Reach | undefined {
  const coast = event.status === 'open' && coastAt(event, place);
  if (coast) return reachOfCoast(coast);
  return reachAt(event, place, now) ?? (place.savedPoint && reachAt(event, place.savedPoint, now));
}

function reachAt(event: HazardEvent, place: NamedPoint, now: number): Reach | undefined {
  const { severity, segments, footprint, status, endsMs = Infinity } = event;
  if (!footprint || status === 'closed' || endsMs <= now) return undefined;
  if (!segments) return distanceTo(event, place, 0)?.inside ? { kind: 'inside', severity } : undefined;

  const holding = segmentsAt(event, place, now);
  const segment = holding.find(({ zones }) => !zones) ?? holding[0];
  if (!segment) return undefined;
  const here = { severity: segment.severity ?? severity, segment };
  return segment.zones
    ? { ...here, kind: 'partly', county: countyName(countyOf(place)!)! }
    : { ...here, kind: 'inside' };
}

/** Events within a radius, nearest first. Those that reach the place are set apart, in rank order. */
export function eventsNear(events: readonly HazardEvent[], place: NamedPoint, radiusKm: number, now: number) {
  const reaching: HazardEvent[] = [];
  const around: { event: HazardEvent; km: number }[] = [];
  for (const event of events) {
    if (reachOf(event, place, now)) reaching.push(event);
    else {
      const distance = distanceTo(event, place, radiusKm);
      if (distance) around.push({ event, km: distance.km });
    }
  }
  return { reaching, around: around.sort((a, b) => a.km - b.km).map(({ event }) => event) };
}
