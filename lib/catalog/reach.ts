import { areaHolds, countyOf, distanceTo } from '@lib/events/distance';
import type { NamedPoint, Place } from '@lib/geo/place';
import { timeZoneAt } from '@lib/geo/timeZone';
import { countyName } from '@lib/geo/usAreas';
import type { Shaking, Wind } from '@lib/model/details';
import type { HazardEvent, Segment } from '@lib/model/event';
import { BANDS, type Severity } from '@lib/model/severity';
import { severityOfDanger } from '@lib/model/tsunamiLevels';
import { coastStatus } from '@lib/tsunami/coast/match';
import { dangerOf, weightOf, type CoastStatus } from '@lib/tsunami/coast/status';
import { memoizeWeak } from '@lib/util/memoize';
import { ESTIMATED_FROM_MAGNITUDE, shakingAt, wholeIntensity } from './shaking';
import { windAt } from './wind';

type AnyPlace = NamedPoint & Pick<Place, 'savedPoint'>;

/**
 * What an event means at a place that it reaches. `severity` is the band there, which need not be the event's.
 * Its times are told in `timeZone`, the place's own.
 */
export type Reach = { severity: Severity } & (
  | { kind: 'inside'; segment?: Segment; timeZone?: string }
  /** The place's county is listed, for zones within it whose outlines are not known. */
  | { kind: 'partly'; segment: Segment; county: string; timeZone?: string }
  /** A tsunami level is, or may be, in force for the place's coast. */
  | { kind: 'coast'; status: CoastStatus; segment?: undefined }
  | ({ kind: 'shaking'; segment?: undefined } & Shaking)
  | ({ kind: 'wind'; timeZone: string; segment?: undefined } & Wind)
);

/** The whole intensity, and the forecast wind, from which a place is in each band. No wind stands for the cone alone. */
export const REACH_BANDS = [
  { severity: 'extreme', intensity: 8, windKmh: 120 },
  { severity: 'severe', intensity: 5, windKmh: 60 },
  { severity: 'moderate', intensity: 3, windKmh: 0 },
] as const;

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

function reachOfShaking(shaking: Shaking): Reach | undefined {
  const band = REACH_BANDS.find(({ intensity }) => wholeIntensity(shaking.intensity) >= intensity);
  return band && { kind: 'shaking', severity: band.severity, ...shaking };
}

function reachOfWind(wind: Wind, place: NamedPoint): Reach | undefined {
  if (wind.windKmh === 0 && !wind.inCone) return undefined;
  const { severity } = REACH_BANDS.find(({ windKmh }) => wind.windKmh >= windKmh)!;
  return { kind: 'wind', severity, timeZone: timeZoneAt(place), ...wind };
}

/** Whether an event could reach any place at all. Nearly all of a busy day's are bare points, which cannot. */
export const mayReach = (event: HazardEvent) =>
  ((event.footprint ?? event.details ?? event.messages) !== undefined ||
    (event.magnitude ?? 0) >= ESTIMATED_FROM_MAGNITUDE) &&
  event.status === 'open';

/** The score at which a reach's band starts. No reach is below every band. */
export const bandFrom = (reach: Pick<Reach, 'severity'> | undefined) => (reach ? BANDS[reach.severity].from : -1);

/** The one answer to "does this reach that place?", for alerts and screens alike. Only an open event does. */
export function reachOf(event: HazardEvent, place: AnyPlace, now: number): Reach | undefined {
  if (!mayReach(event)) return undefined;
  const coast = coastAt(event, place);
  if (coast) return reachOfCoast(coast);
  const own = reachAt(event, place, now);
  const saved = place.savedPoint && reachAt(event, place.savedPoint, now);
  return saved && bandFrom(saved) > bandFrom(own) ? saved : own;
}

function reachAt(event: HazardEvent, place: NamedPoint, now: number): Reach | undefined {
  const shaking = shakingAt(event, place);
  if (shaking) return reachOfShaking(shaking);
  const wind = windAt(event, place, now);
  return wind ? reachOfWind(wind, place) : reachOfArea(event, place, now);
}

function reachOfArea(event: HazardEvent, place: NamedPoint, now: number): Reach | undefined {
  const { severity, segments, footprint, endsMs = Infinity } = event;
  if (!footprint || endsMs <= now) return undefined;
  if (!segments) return distanceTo(event, place, 0)?.inside ? { kind: 'inside', severity } : undefined;

  const holding = segmentsAt(event, place, now);
  const segment = holding.find(({ zones }) => !zones) ?? holding[0];
  if (!segment) return undefined;
  const here = { severity: segment.severity ?? severity, segment, timeZone: timeZoneAt(place) };
  return segment.zones
    ? { ...here, kind: 'partly', county: countyName(countyOf(place)!)! }
    : { ...here, kind: 'inside' };
}

const thoseThatMayReach = memoizeWeak((events: readonly HazardEvent[]) => events.filter(mayReach));

/** All that reaches a place, at any distance: the worst band there first, then in the order given. */
export const eventsReaching = (events: readonly HazardEvent[], place: AnyPlace, now: number) =>
  thoseThatMayReach(events)
    .flatMap((event) => {
      const reach = reachOf(event, place, now);
      return reach ? { event, reach } : [];
    })
    .sort((a, b) => bandFrom(b.reach) - bandFrom(a.reach));
