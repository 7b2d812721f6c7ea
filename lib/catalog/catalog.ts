import { mergeReports } from '@lib/events/merge';
import { joinRanked, rank } from '@lib/events/rank';
import { endedLongAgo } from '@lib/events/status';
import { HAZARD_TYPES, type DayRange, type HazardEvent, type HazardType } from '@lib/model/event';
import { mergeTsunamis } from '@lib/tsunami/merge';
import { linkQuakes } from '@lib/tsunami/quakes';
import { yieldToUi } from '@lib/util/async';
import { memoizeLatest, memoizeWeak, sameItems } from '@lib/util/memoize';
import { DAY } from '@lib/util/time';

type Events = readonly HazardEvent[];

/** One hazard type's merged events, and the reports that they came from. */
interface TypeGroup {
  reports: readonly Events[];
  ranked: Events;
}

/** Everything that the enabled sources hold, merged and ranked, before the day range and type switches apply. */
export interface Catalog {
  groups: Partial<Record<HazardType, TypeGroup>>;
}

export const EMPTY_CATALOG: Catalog = { groups: {} };

const splitByType = memoizeWeak((reports: Events) => {
  const byType: Partial<Record<HazardType, HazardEvent[]>> = {};
  for (const report of reports) (byType[report.type] ??= []).push(report);
  return byType;
});

/** Tsunamis come first, since they give quakes their badge. */
const BUILD_ORDER = new Set<HazardType>(['tsunami', ...HAZARD_TYPES]);

/** Takes one list of reports per source, and redoes only the types whose reports have changed since `previous`. */
export async function buildCatalog(sources: readonly Events[], previous = EMPTY_CATALOG): Promise<Catalog> {
  const groups = { ...previous.groups };
  for (const type of BUILD_ORDER) {
    const reports = sources.map((all) => splitByType(all)[type]).filter((ofType) => ofType !== undefined);
    const linksChanged = type === 'earthquake' && groups.tsunami !== previous.groups.tsunami;
    if (!linksChanged && sameItems<Events>(reports, groups[type]?.reports ?? [], sameItems)) continue;
    const merged = type === 'tsunami' ? mergeTsunamis(reports.flat()) : await mergeReports(reports);
    groups[type] = {
      reports,
      ranked: await rank(type === 'earthquake' ? linkQuakes(merged, groups.tsunami?.ranked ?? []) : merged),
    };
  }
  await yieldToUi();
  return HAZARD_TYPES.every((type) => groups[type] === previous.groups[type]) ? previous : { groups };
}

const idIndexOf = memoizeWeak(({ ranked }: TypeGroup) => {
  const index = new Map<string, HazardEvent>();
  for (const event of ranked) for (const id of event.ids) index.set(id, event);
  return index;
});

/** The event known by any of these ids. Giving its type spares indexing the others. */
export function findEvent({ groups }: Catalog, { ids, type }: { ids: readonly string[]; type?: HazardType }) {
  for (const group of type ? [groups[type]] : Object.values(groups)) {
    for (const id of ids) {
      const event = group && idIndexOf(group).get(id);
      if (event) return event;
    }
  }
  return undefined;
}

/** An event is in range by its last activity, not its start: a typhoon can be weeks old and still raging. */
function listAt({ ranked }: TypeGroup, dayRange: DayRange, now: number) {
  const sinceMs = now - dayRange * DAY;
  const closed: HazardEvent[] = [];
  let oldestMs = Infinity;
  const events = ranked.filter((event) => {
    if (event.status === 'closed') {
      if (endedLongAgo(event, now)) return false;
      closed.push(event);
    }
    const { activeMs } = event;
    if (activeMs < sinceMs) return event.ongoing;
    if (activeMs < oldestMs) oldestMs = activeMs;
    return true;
  });
  const standsAt = (later: number) =>
    later >= now && later - now <= oldestMs - sinceMs && !closed.some((event) => endedLongAgo(event, later));
  return { events, dayRange, standsAt };
}

const listings = new WeakMap<TypeGroup, ReturnType<typeof listAt>>();

/** Every reply asks again, so a group is walked only once an event of it has run out of time. */
function eventsInRange(group: TypeGroup, dayRange: DayRange, now: number): Events {
  let listing = listings.get(group);
  if (listing?.dayRange !== dayRange || !listing.standsAt(now))
    listings.set(group, (listing = listAt(group, dayRange, now)));
  return listing.events;
}

const joinerFor = memoizeWeak((_: Catalog) => memoizeLatest(joinRanked));

export function visibleEvents(
  catalog: Catalog,
  view: { dayRange: DayRange; enabledTypes: readonly HazardType[] },
  now: number,
): Events {
  const shown = HAZARD_TYPES.flatMap((type) => (view.enabledTypes.includes(type) && catalog.groups[type]) || []);
  return joinerFor(catalog)(shown.map((group) => eventsInRange(group, view.dayRange, now)));
}
