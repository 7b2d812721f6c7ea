import { distanceKm, type LatLon } from '@lib/geo/distance';
import { currentOf, newestOf, type AlertedCoast, type Bulletin, type Thread } from '@lib/model/bulletin';
import { highest, rankOf, type Danger } from '@lib/model/tsunamiLevels';
import { isInformationProduct, isInternational, type RegionId } from '@lib/model/tsunamiProducts';
import { memoizeWeak } from '@lib/util/memoize';
import { countryOfArea } from './areas';
import { breakPointKm } from './coastLine';
import { areasNamed } from './placeNames';
import type { Shore } from './shores';
import { decidingSite } from './sites';
import type { CoastStatus } from './status';
import { stretchCover, type Cover } from './stretches';
import { isMainland, mayName } from './territories';

/** A place as one product sees it: by those of its shores that the product speaks for. */
interface ServedPlace {
  region: RegionId;
  place: LatLon;
  shores: readonly Shore[];
}

const listOf = memoizeWeak(({ places = [], partial }: AlertedCoast) => {
  const named = places.map(areasNamed);
  return { areas: new Set(named.flat()), whole: !partial && named.length > 0 && named.every((areas) => areas[0]) };
});

function listCover(coast: AlertedCoast, { coasts }: Bulletin, region: RegionId, shore: Shore): Cover {
  const { areas, whole } = listOf(coast);
  // An outlying part goes with its country unless the bulletin gives it a forecast of its own.
  const isNamedItself = coasts.some((other) => listOf(other).areas.has(shore.area));
  if (areas.has(isNamedItself ? shore.area : countryOfArea(shore.area))) return 'yes';
  return whole || !mayName(region, shore) ? 'no' : 'maybe';
}

/** The bulletin forecasts waves under 0.3 m for the place. */
export function isBelowThreat({ belowThreat = [] }: Bulletin, { shores }: ServedPlace): boolean {
  const areas = belowThreat.flatMap(areasNamed);
  return shores.some(({ area }) => areas.includes(area) || areas.includes(countryOfArea(area)));
}

/** Whether one of a bulletin's coasts takes in a place, going by its wording rather than its forecast sites. */
export function coverOf(coast: AlertedCoast, bulletin: Bulletin, { region, place, shores }: ServedPlace): Cover {
  const { withinKm, stretch } = coast;
  if (withinKm !== undefined && distanceKm(bulletin.origin, place) > withinKm) return 'no';
  const covers = shores.map((shore): Cover => {
    if (isInternational(region)) return listCover(coast, bulletin, region, shore);
    if (!isMainland(region)) return 'yes';
    const cover = stretch ? stretchCover(stretch, shore) : 'maybe';
    return cover === 'no' && coast.partial ? 'maybe' : cover;
  });
  return covers.includes('yes') ? 'yes' : covers.includes('maybe') ? 'maybe' : 'no';
}

/** The highest level that a bulletin surely sets for a place, and the highest that it may. */
function levelsFor(bulletin: Bulletin, served: ServedPlace): { sure?: AlertedCoast; possible?: AlertedCoast } {
  const { region, place, shores } = served;
  const site = isMainland(region) ? decidingSite(bulletin, place) : undefined;
  const atSite = bulletin.coasts[site?.coast ?? -1];
  // A site at a break point is filed under one side only, so it cannot rule out the other.
  if (site && breakPointKm(shores[0]!.ocean, site.name) === undefined) return { sure: atSite };
  const covers = bulletin.coasts.map((coast) => (coast === atSite ? 'yes' : coverOf(coast, bulletin, served)));
  const highestWith = (cover: Cover) => highest(bulletin.coasts.filter((_, index) => covers[index] === cover));
  return { sure: highestWith('yes'), possible: highestWith('maybe') };
}

/** The bulletin itself says that the place's alert is over, whether or not that alert was ever seen. */
export function cancels({ kind, cancelled }: Bulletin, { region, shores }: ServedPlace): boolean {
  if (!isMainland(region)) return kind === 'ended' && !isInternational(region);
  return cancelled.some((stretch) => shores.some((shore) => stretchCover(stretch, shore) === 'yes'));
}

interface History {
  /** The last level that surely covered the place, until a bulletin surely does not. */
  held?: Danger;
  inDoubt?: boolean;
  endedBy?: Bulletin;
  change?: CoastStatus['change'];
}

function advance(history: History, bulletin: Bulletin, served: ServedPlace): History {
  if (bulletin.kind === 'unread') return history;
  const { held } = history;
  const { sure, possible } = levelsFor(bulletin, served);
  // A list that was only partly understood never lowers a level that it may still hold.
  if (rankOf(sure) < rankOf(held) && rankOf(possible) >= rankOf(held)) return history;
  if (!sure && possible) return { ...history, inDoubt: true };
  const hasChanged = held && (held.level !== sure?.level || held.band !== sure.band);
  const change = hasChanged ? { from: held, bulletin } : history.change;
  if (sure) return { held: { level: sure.level, band: sure.band }, change };
  if (held) return { endedBy: bulletin, change };
  return { endedBy: history.endedBy ?? (cancels(bulletin, served) ? bulletin : undefined), change };
}

/** What one thread alone means for a place on its coast. */
export function threadStatus(thread: Thread, served: ServedPlace): CoastStatus {
  const { held, inDoubt, endedBy, change } = thread.bulletins.reduce<History>(
    (history, bulletin) => advance(history, bulletin, served),
    {},
  );
  const newest = newestOf(thread);
  const bulletin = currentOf(thread) ?? newest;
  const { region, shores } = served;
  const mayAlert = !isInformationProduct(thread.product) && shores.some((shore) => mayName(region, shore));
  if (thread.lapsed) {
    if (held) return { level: 'none', why: 'lapsed', thread, bulletin };
  } else if (held && !inDoubt) {
    return { ...held, thread, bulletin, change };
  } else if (inDoubt || (newest.kind === 'unread' && mayAlert)) {
    return { level: 'unknown', thread, bulletin: newest };
  }
  return endedBy
    ? { level: 'none', why: 'ended', thread, bulletin: endedBy, change }
    : { level: 'none', why: 'unnamed', thread, bulletin };
}
