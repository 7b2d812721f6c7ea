import { reachOf, type Reach } from '@lib/catalog/reach';
import type { NamedPoint } from '@lib/geo/place';
import type { HazardEvent, Segment } from '@lib/model/event';

// An alert by forecast zones does not say which zone holds a place, so any zone added for its county may be the one.

export const zoneCodes = (segments: readonly Segment[] = []) => [
  ...new Set(segments.flatMap(({ zones = [] }) => zones.map(({ code }) => code))),
];

const reachOfSegment = (event: HazardEvent, segment: Segment, place: NamedPoint, now: number) =>
  reachOf({ ...event, segments: [segment] }, place, now);

/** The zones of messages that do not list the place's county. They stay no news when a later message joins them to it. */
export const zonesElsewhere = (event: HazardEvent, place: NamedPoint, now: number) =>
  zoneCodes(
    event.segments?.filter(
      (segment) => (segment.endsMs ?? Infinity) > now && !reachOfSegment(event, segment, place, now),
    ),
  );

/**
 * What the zones that are not among `known` mean at a place, as one reach. Where several messages list its county, it
 * names the zones of all, from the first onset to the last end: naming one would pass for an all-clear in the others.
 */
export function reachOfNewZones(
  event: HazardEvent,
  place: NamedPoint,
  known: readonly string[],
  now: number,
): Reach | undefined {
  const reaches = (event.segments ?? []).flatMap((segment) => {
    const zones = segment.zones?.filter(({ code }) => !known.includes(code));
    const reach = zones?.length ? reachOfSegment(event, { ...segment, zones }, place, now) : undefined;
    return reach?.kind === 'partly' ? reach : [];
  });
  const segments = reaches.map(({ segment }) => segment);
  const onsetMs = Math.min(...segments.map((segment) => segment.onsetMs ?? now));
  const endsMs = Math.max(...segments.map((segment) => segment.endsMs ?? Infinity));
  return (
    reaches[0] && {
      ...reaches[0],
      segment: {
        zones: segments.flatMap(({ zones = [] }) => zones),
        counties: [...new Set(segments.flatMap(({ counties = [] }) => counties))],
        onsetMs,
        endsMs: endsMs < Infinity ? endsMs : undefined,
      },
    }
  );
}
