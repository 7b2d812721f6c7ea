import { spokenSummary } from '@lib/events/describe';
import { byRank } from '@lib/events/rank';
import type { HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isHotspot } from '@lib/model/sources';
import { counted } from '@lib/util/text';
import { pointOf, type Point } from './viewport';

export interface MapMarker extends Point {
  key: string;
  /** `hotspot` is a cluster of nothing but satellite hotspots, which is drawn quietly. */
  kind: 'event' | 'cluster' | 'hotspot';
  /** The event itself, or a cluster's worst member. */
  lead: HazardEvent;
  /** In no particular order. */
  members: readonly HazardEvent[];
  /** Where a marker that was moved aside belongs. A line is drawn to it. */
  spot?: Point;
}

export function markerAt({ x, y }: Point, lead: HazardEvent, members = [lead], allHotspots = false): MapMarker {
  const kind = members.length === 1 ? 'event' : allHotspots ? 'hotspot' : 'cluster';
  return { key: `${kind}:${lead.id}`, kind, x, y, lead, members };
}

export const worstOf = (events: readonly HazardEvent[]) =>
  events.reduce((worst, event) => (byRank(event, worst) < 0 ? event : worst));

/** Takes an event out of its cluster, so that the shapes drawn around it are seen to be its own. */
export const withOwnMarker = (event: HazardEvent | undefined, markers: readonly MapMarker[]) =>
  markers.flatMap((marker) => {
    if (!event || marker.kind === 'event' || !marker.members.includes(event)) return marker;
    const others = marker.members.filter((member) => member !== event);
    const lead = worstOf(others);
    const rest = markerAt(pointOf(lead), lead, others, marker.kind === 'hotspot');
    return [rest, markerAt(pointOf(event), event)];
  });

export const isDimmed = ({ members }: MapMarker) => members.every(({ status }) => status === 'closed');

/** Events lie over clusters, and the worse over the milder. */
export const stackOrder = ({ kind, lead }: MapMarker) => lead.severityScore + (kind === 'event' ? 102 : 1);

export const markerTestId = ({ kind }: MapMarker) => (kind === 'event' ? 'map-marker' : 'map-cluster');

export function spokenMarker({ kind, lead, members }: MapMarker): string {
  if (kind === 'event') return spokenSummary(lead);
  const count = counted(members.length, kind === 'hotspot' ? 'hotspot' : 'event');
  return `${count}, the worst ${BANDS[lead.severity].label.toLowerCase()}: ${lead.title}`;
}

/** The counts that have a marker image. Any other is shown as the one below it: "25+". */
export const COUNT_BUCKETS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 25, 50, 100, 1000] as const;

export const bucketOf = (count: number) => COUNT_BUCKETS.reduce((best, bucket) => (bucket <= count ? bucket : best));

/** At most three characters: "86", "25k". */
export const shortCount = (count: number) => (count < 1000 ? `${count}` : `${Math.floor(count / 1000)}k`);

/** The picked events as they now stand in `events`, in rank order, even if they have since merged or changed id. */
export function liveVersions(picked: readonly HazardEvent[], events: readonly HazardEvent[]): readonly HazardEvent[] {
  if (picked.length <= 1 && picked.every((event) => events.includes(event))) return picked;
  const ids = new Set(picked.flatMap((event) => event.ids));
  // A hotspot has one id, and listing it would cost an array for each of thousands.
  return events.filter((event) => (isHotspot(event) ? ids.has(event.id) : event.ids.some((id) => ids.has(id))));
}
