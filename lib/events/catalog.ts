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
  ranked: Events;
}

export const EMPTY_CATALOG: Catalog = { shelves: {}, ranked: [] };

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
  if (HAZARD_TYPES.every((type) => shelves[type] === previous.shelves[type])) return previous;
  await breathe();
  return { shelves, ranked: joinRanked(Object.values(shelves).map((shelf) => shelf.ranked)) };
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

/** An event is in range by its last activity, not its start: a typhoon can be weeks old and still raging. */
export function visibleEvents(
  catalog: Catalog,
  view: { dayRange: DayRange; enabledTypes: readonly HazardType[] },
  now: number,
): Events {
  const since = now - view.dayRange * DAY;
  const types = new Set(view.enabledTypes);
  return catalog.ranked.filter((event) => (event.activeMs >= since || event.ongoing) && types.has(event.type));
}
