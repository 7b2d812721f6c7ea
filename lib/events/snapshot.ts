import * as v from 'valibot';
import { thinOutline } from '@lib/geo/thin';
import type { EventDetails } from '@lib/model/details';
import { HAZARD_TYPES, type HazardEvent, type Segment } from '@lib/model/event';
import { SEVERITIES } from '@lib/model/severity';
import { SOURCE_IDS } from '@lib/model/sources';
import { EpochMs, Latitude, Longitude } from '@lib/util/fields';
import { memoizeWeak } from '@lib/util/memoize';

// Typed as a record so that a field added to the model cannot be left out here.
const FIELDS = Object.keys({
  id: 0,
  ids: 0,
  source: 0,
  sourceId: 0,
  sourceUrl: 0,
  alsoReportedBy: 0,
  type: 0,
  title: 0,
  description: 0,
  instruction: 0,
  status: 0,
  unreported: 0,
  startedAt: 0,
  updatedAt: 0,
  startedMs: 0,
  activeMs: 0,
  onsetMs: 0,
  endsMs: 0,
  ongoing: 0,
  severity: 0,
  severityScore: 0,
  scoreBasis: 0,
  magnitude: 0,
  depthKm: 0,
  impactRadiusKm: 0,
  tsunamiRisk: 0,
  tsunamiLink: 0,
  tsunami: 0,
  impact: 0,
  measures: 0,
  track: 0,
  lat: 0,
  lon: 0,
  placement: 0,
  footprint: 0,
  segments: 0,
  offset: 0,
  country: 0,
  region: 0,
  photoKey: 0,
  cites: 0,
  glide: 0,
  stormName: 0,
  stackName: 0,
  details: 0,
} satisfies Record<Exclude<keyof HazardEvent, 'messages'>, 0>) as (keyof HazardEvent)[];

/** A hurricane warning has a long message for each of dozens of zones, and a stored record must stay small. */
const SEGMENT_TEXT_KEPT = 8000;

/** Every segment keeps its area and times, and those that fit keep their words. */
function trimSegments(segments: readonly Segment[]): Segment[] {
  let room = SEGMENT_TEXT_KEPT;
  function ifRoom(text: string | undefined) {
    if (!text || text.length > room) return undefined;
    room -= text.length;
    return text;
  }
  return segments
    .map((segment) => ({ ...segment, instruction: ifRoom(segment.instruction) }))
    .map((segment) => ({ ...segment, description: ifRoom(segment.description) }));
}

/** A drought's outline can have thousands of corners. */
const roughOutline = memoizeWeak((outline: NonNullable<EventDetails['outline']>) =>
  thinOutline(outline, { tolerance: 0.01, mostCorners: 200 }),
);

function copyWith(event: HazardEvent, replaced: Partial<HazardEvent>): HazardEvent {
  const copy: Partial<Record<keyof HazardEvent, unknown>> = {};
  for (const field of FIELDS) {
    const value = field in replaced ? replaced[field] : event[field];
    if (value !== undefined) copy[field] = value;
  }
  return copy as HazardEvent;
}

/** A plain copy with every field worked out, fit to be spread. */
export const copyOf = (event: HazardEvent) => copyWith(event, {});

/** A plain copy that is small enough to be stored. */
export function snapshotOf(event: HazardEvent): HazardEvent {
  const { segments, footprint, details } = event;
  return copyWith(event, {
    details: undefined,
    segments: segments && trimSegments(segments),
    footprint:
      details?.outline && details.outline.polygons === footprint?.polygons
        ? { ...footprint, ...roughOutline(details.outline) }
        : footprint,
  });
}

const Credit = v.object({ source: v.picklist(SOURCE_IDS) });

const Essentials = v.object({
  ...Credit.entries,
  id: v.string(),
  ids: v.array(v.string()),
  alsoReportedBy: v.array(Credit),
  type: v.picklist(HAZARD_TYPES),
  title: v.string(),
  lat: Latitude,
  lon: Longitude,
  startedMs: EpochMs,
  activeMs: EpochMs,
  severity: v.picklist(SEVERITIES),
  severityScore: v.number(),
  scoreBasis: Credit,
});

/** A stored snapshot is taken whole if it has what the screens rely on. */
export const StoredSnapshot = v.custom<HazardEvent>((value) => v.is(Essentials, value));
