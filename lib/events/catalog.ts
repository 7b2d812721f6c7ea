import { rememberPer } from '@lib/async/remember';
import { sameItems } from '@lib/async/sameItems';
import { breathe } from '@lib/async/slices';
import { DAY } from '@lib/format/duration';
import { mergeTsunamis } from '@lib/tsunami/merge';
import { linkQuakes } from '@lib/tsunami/quakes';
import { mergeReports } from './merge/merge';
import { HAZARD_TYPES, type DayRange, type HazardEvent, type HazardType } from './model';
import { joinRanked, rank } from './rank';

type Events = readonly HazardEvent[];

/** One hazard type's merged events, and the reports that they came from. */
interface Shelf {
  reports: readonly Events[];
  ranked: Events;
}

/** Everything that the enabled sources hold, merged and ranked, before the day range and type switches apply. */
export interface Catalog {
  shelves: Partial<Record<HazardType, Shelf>>;
}

export const EMPTY_CATALOG: Catalog = { shelves: {} };

const splitByType = rememberPer((reports: Events) => {
  const byType: Partial<Record<HazardType, HazardEvent[]>> = {};
  for (const report of reports) (byType[report.type] ??= []).push(report);
  return byType;
});

/** Tsunamis come first, since they give quakes their badge. */
const BUILD_ORDER = new Set<HazardType>(['tsunami', ...HAZARD_TYPES]);

/** Takes one list of reports per source, and redoes only the types whose reports have changed since `previous`. */
export async function buildCatalog(sources: readonly Events[], previous = EMPTY_CATALOG): Promise<Catalog> {
  const shelves = { ...previous.shelves };
  for (const type of BUILD_ORDER) {
    const reports = sources.map((all) => splitByType(all)[type]).filter((ofType) => ofType !== undefined);
    const linksChanged = type === 'earthquake' && shelves.tsunami !== previous.shelves.tsunami;
    if (!linksChanged && sameItems<Events>(reports, shelves[type]?.reports ?? [], sameItems)) continue;
    const merged = type === 'tsunami' ? mergeTsunamis(reports.flat()) : await mergeReports(reports);
    shelves[type] = {
      reports,
      ranked: await rank(type === 'earthquake' ? linkQuakes(merged, shelves.tsunami?.ranked ?? []) : merged),
    };
  }
  await breathe();
  return HAZARD_TYPES.every((type) => shelves[type] === previous.shelves[type]) ? previous : { shelves };
}

const idIndexOf = rememberPer(({ ranked }: Shelf) => {
  const index = new Map<string, HazardEvent>();
  for (const event of ranked) for (const id of event.ids) index.set(id, event);
  return index;
});

/** The event known by any of these ids. Giving its type spares indexing the others. */
export function findEvent({ shelves }: Catalog, { ids, type }: { ids: readonly string[]; type?: HazardType }) {
  for (const shelf of type ? [shelves[type]] : Object.values(shelves)) {
    for (const id of ids) {
      const event = shelf && idIndexOf(shelf).get(id);
      if (event) return event;
    }
  }
  return undefined;
}

/** The part of a shelf that was last found to be in range, and the starts of the range for which it still is. */
const lastInRange = rememberPer(({ ranked }: Shelf) => ({ events: ranked, after: Infinity, until: -Infinity }));

/** An event is in range by its last activity, not its start: a typhoon can be weeks old and still raging. */
function activeSince(shelf: Shelf, sinceMs: number): Events {
  const last = lastInRange(shelf);
  if (sinceMs > last.after && sinceMs <= last.until) return last.events;
  let [after, until] = [-Infinity, Infinity];
  const events = shelf.ranked.filter((event) => {
    const { activeMs } = event;
    if (activeMs >= sinceMs) until = activeMs < until ? activeMs : until;
    else after = activeMs > after ? activeMs : after;
    return activeMs >= sinceMs || event.ongoing;
  });
  return Object.assign(last, { events, after, until }).events;
}

export function visibleEvents(
  { shelves }: Catalog,
  view: { dayRange: DayRange; enabledTypes: readonly HazardType[] },
  now: number,
): Events {
  const shown = HAZARD_TYPES.flatMap((type) => (view.enabledTypes.includes(type) && shelves[type]) || []);
  return joinRanked(shown.map((shelf) => activeSince(shelf, now - view.dayRange * DAY)));
}
