import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import { distanceTo } from '@lib/events/distance';
import { sourcesOf } from '@lib/events/identity';
import { placesOf, type Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { placeInId, placesTouching } from '@lib/model/hotspotGrid';
import { BANDS, SEVERITIES, severityOf } from '@lib/model/severity';
import { isAreaWarning, isHotspot, SOURCES, type SourceId } from '@lib/model/sources';
import { rankOf } from '@lib/model/tsunamiLevels';
import type { Settings } from '@lib/settings/settings';
import type { RecordFormat } from '@lib/storage/userRecord';
import { forEachSliced } from '@lib/util/async';
import { DAY, MINUTE } from '@lib/util/time';
import { reachOf } from './reach';
import type { ScoreChange } from './scoreChanges';

/** Away from the list for longer than this, the user has finished looking. */
const LOOK_ENDS_MS = 10 * MINUTE;
/** How long after the fact a source may first list an event. */
const LISTED_LATE_MS = 2 * DAY;
/** Any radius holds hundreds of faint hotspots in a burning season. */
const FAINT_HOTSPOT_KM = 25;
const MOST_MARKS = 500;

/** How bad an event was: its band, its tsunami level, what it meant at the user's places, and whether it had details. */
const Levels = v.tuple([v.number(), v.number(), v.number(), v.number()]);
type Levels = v.InferOutput<typeof Levels>;

const LastLook = v.object({
  /** When the list was last in front of the user, and when the look before that one ended. Zero until the first. */
  atMs: v.number(),
  sinceMs: v.number(),
  /** What the list covered. Nothing is new for having been out of its sight. Each source has the time of its data. */
  sources: v.record(v.string(), v.number()),
  types: v.array(v.string()),
  places: v.array(v.string()),
  /** By event id, or for a hotspot by grid place, since its id changes daily. */
  levels: v.record(v.string(), Levels),
  /** By event id. */
  marks: v.record(v.string(), v.picklist(['new', 'worse'])),
});
export type LastLook = v.InferOutput<typeof LastLook>;
export type Mark = LastLook['marks'][string];

const NEVER: LastLook = { atMs: 0, sinceMs: 0, sources: {}, types: [], places: [], levels: {}, marks: {} };

/** The parts make sense only together, so a damaged record starts afresh, which marks nothing. */
export const lastLookFormat: RecordFormat<LastLook> = {
  name: 'last-look',
  version: 1,
  read: (data) => (v.is(LastLook, data) ? data : NEVER),
};

export const allSeen = (look: LastLook): LastLook => ({ ...look, sinceMs: look.atMs, marks: NEVER.marks });

/** A look that has ended takes its marks with it. */
export const lookAsOf = (look: LastLook, now: number) =>
  Math.abs(now - look.atMs) > LOOK_ENDS_MS ? allSeen(look) : look;

/** Finds an event's mark under any of its ids. */
export function markFinder(marks: LastLook['marks']): (event: HazardEvent) => Mark | undefined {
  const byId = new Map(Object.entries(marks));
  if (byId.size === 0) return () => undefined;
  const isMarked = (id: string) => byId.has(id);
  return (event) => byId.get(isHotspot(event) ? event.id : (event.ids.find(isMarked) ?? event.id));
}

interface InView {
  /** Ranked. */
  events: readonly HazardEvent[];
  scoreChanges: readonly ScoreChange[];
  sources: readonly { source: SourceId; enabled: boolean; status: string; lastSuccessAt?: string }[];
  settings: Settings;
}

/** A source is covered from when it is first seen up to date, until it is switched off. */
function coveredSources(last: LastLook, { sources }: InView, now: number): LastLook['sources'] {
  const covered = sources.flatMap(({ source, enabled, status, lastSuccessAt }) => {
    if (!enabled || !lastSuccessAt) return [];
    const syncedMs = Date.parse(lastSuccessAt);
    const isUpToDate = status === 'ok' && now - syncedMs <= SOURCES[source].intervalMs + LOOK_ENDS_MS;
    return isUpToDate || source in last.sources ? [[source, syncedMs] as const] : [];
  });
  return Object.fromEntries(covered);
}

/** 0 for an event that is far from the place, 1 for one that is near, and from 2 by the band at which it reaches it. */
function levelAt(event: HazardEvent, place: Place, radiusKm: number, now: number): number {
  if (isHotspot(event)) return distanceTo(event, place, FAINT_HOTSPOT_KM) ? 1 : 0;
  const reach = reachOf(event, place, now);
  if (reach) return 2 + SEVERITIES.indexOf(reach.severity);
  return distanceTo(event, place, radiusKm) ? 1 : 0;
}

/** Details that arrive later say more of an event's reach without it having changed. */
const isWorse = ([band, tsunami, local, detailed]: Levels, before: Levels) =>
  band > before[0] || tsunami > before[1] || (local > before[2] && detailed === before[3]);

const keysOf = (event: HazardEvent) => (isHotspot(event) ? [placeInId(event.id)] : event.ids);
const kinOf = (event: HazardEvent) => (isHotspot(event) ? placesTouching(placeInId(event.id)) : event.ids);

/** The last activity of these never moves, so once it is old they cannot be taken for new and need not be remembered. */
const isOver = (event: HazardEvent) => event.type === 'earthquake' || event.status === 'closed' || isHotspot(event);

/** Compares what is severe or near a place with the last look, marks what is new or worse, and remembers it for the next. */
export async function takeLook(stored: LastLook, view: InView, now: number): Promise<LastLook> {
  const last = lookAsOf(stored, now);
  const { nearbyRadiusKm, enabledTypes } = view.settings;
  const places = placesOf(view.settings).map((place) => {
    const key = `${place.lat.toFixed(1)},${place.lon.toFixed(1)},${nearbyRadiusKm}`;
    return { place, key, wasCovered: last.places.includes(key) };
  });
  const sinceMs = Math.min(last.sinceMs || now, now);
  const sources = coveredSources(last, view, now);
  const raisedIds = new Set(
    view.scoreChanges.flatMap(({ ids, from, to, seenMs }) =>
      seenMs >= sinceMs && from < BANDS[severityOf(to)].from ? ids : [],
    ),
  );
  const earlierMarkOf = markFinder(last.marks);
  const levels: LastLook['levels'] = {};
  const marked: [string, Mark][] = [];

  function markOf(event: HazardEvent, current: Levels): Mark | undefined {
    const wasInSight =
      last.types.includes(event.type) &&
      sourcesOf(event).every((source) => source in last.sources) &&
      (event.severityScore >= BANDS.severe.from || current[2] > 0);
    // This look's own entries count too, so that a fire of many cells is marked once.
    const known = kinOf(event)
      .flatMap((key) => [last.levels[key], levels[key]])
      .filter((before) => before !== undefined);
    if (known.length > 0) return wasInSight && known.every((before) => isWorse(current, before)) ? 'worse' : undefined;

    if (event.startedMs > sinceMs && event.startedMs <= now && !isHotspot(event)) return 'new';
    if (!wasInSight) return undefined;
    if (event.ids.some((id) => raisedIds.has(id))) return 'worse';
    return sourcesOf(event).every((source) => event.activeMs >= last.sources[source]! - LISTED_LATE_MS)
      ? 'new'
      : undefined;
  }

  await forEachSliced(view.events, (event) => {
    const earlierMark = earlierMarkOf(event);
    if (earlierMark) marked.push([event.id, earlierMark]);

    let atAnyPlace = 0;
    let atCoveredPlace = 0;
    for (let index = 0; index < places.length; index++) {
      const level = levelAt(event, places[index]!.place, nearbyRadiusKm, now);
      if (level > atAnyPlace) atAnyPlace = level;
      if (level > atCoveredPlace && places[index]!.wasCovered) atCoveredPlace = level;
    }
    const matters = event.severityScore >= BANDS.severe.from || atAnyPlace > 0;
    // Every cyclone is remembered, so that one which comes near is worse and not new.
    if ((!matters && !event.stormName) || (event.status === 'closed' && isAreaWarning(event))) return;

    const [band, tsunami] = [SEVERITIES.indexOf(event.severity), rankOf(event.tsunami?.inForce)];
    const detailed = event.details ? 1 : 0;
    const mark = matters && !earlierMark && markOf(event, [band, tsunami, atCoveredPlace, detailed]);
    if (mark) marked.push([event.id, mark]);
    if (isOver(event) && event.activeMs < (sources[event.source] ?? now) - LISTED_LATE_MS) return;
    for (const key of keysOf(event)) levels[key] ??= [band, tsunami, atAnyPlace, detailed];
  });

  const kept = Object.fromEntries(marked.slice(0, MOST_MARKS));
  const marks = shallow(kept, last.marks) ? last.marks : kept;
  return { atMs: now, sinceMs, sources, types: [...enabledTypes], places: places.map(({ key }) => key), levels, marks };
}
