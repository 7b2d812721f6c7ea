import { distanceKm, type LatLon } from '@lib/geo/distance';
import type { AlertedCoast, Bulletin, Stretch } from '@lib/model/bulletin';
import { highest } from '@lib/model/tsunamiLevels';
import { isInternational, type RegionId } from '@lib/model/tsunamiProducts';
import { memoizeWeak } from '@lib/util/memoize';
import { boxHolds, countryOfArea } from './areas';
import { breakPointKm } from './coastLine';
import { islandsOf } from './islands';
import { areasNamed } from './placeNames';
import type { Shore } from './shores';
import { decidingSite } from './sites';
import { stretchCover, type Cover } from './stretches';
import { isMainland, mayName } from './territories';

/** A place as one product sees it: by those of its shores that the product speaks for. */
export interface ServedPlace {
  region: RegionId;
  place: LatLon;
  shores: readonly Shore[];
}

/** A first message lists only the coasts within about three hours of the wave's travel. */
const FIRST_MESSAGE_KM = 3000;

const listOf = memoizeWeak(({ places = [] }: AlertedCoast) => {
  const named = places.map(areasNamed);
  return { areas: new Set(named.flat()), isUnderstood: named.every((areas) => areas.length > 0) };
});

const areasBelowThreat = memoizeWeak(({ belowThreat = [] }: Bulletin) => new Set(belowThreat.flatMap(areasNamed)));

/** An outlying part goes with its country unless the bulletin gives it a forecast of its own. */
function listedAs(bulletin: Bulletin, { area }: Shore): string {
  const isNamedItself =
    areasBelowThreat(bulletin).has(area) || bulletin.coasts.some((coast) => listOf(coast).areas.has(area));
  return isNamedItself ? area : countryOfArea(area);
}

function listCover(coast: AlertedCoast, bulletin: Bulletin, region: RegionId, shore: Shore): Cover {
  const { areas, isUnderstood } = listOf(coast);
  if (areas.has(listedAs(bulletin, shore))) return 'yes';
  if (!mayName(region, shore)) return 'no';
  if (!isUnderstood) return 'maybe';
  const isOutOfReach = bulletin.number === 1 && !coast.band && distanceKm(bulletin.origin, shore) > FIRST_MESSAGE_KM;
  return (coast.partial || areas.size === 0) && !isOutOfReach ? 'maybe' : 'no';
}

function regionalCover(stretch: Stretch | undefined, { region, place }: ServedPlace, shore: Shore): Cover {
  if (isMainland(region)) return stretch ? stretchCover(stretch, shore, place) : 'maybe';
  const islands = stretch && islandsOf(region, stretch);
  return !islands || islands.some(({ box }) => boxHolds(box, shore)) ? 'yes' : 'no';
}

/** The bulletin forecasts waves under 0.3 m for the place. */
export const isBelowThreat = (bulletin: Bulletin, { shores }: ServedPlace) =>
  shores.some((shore) => areasBelowThreat(bulletin).has(listedAs(bulletin, shore)));

/** Whether one of a bulletin's coasts takes in a place, going by its wording rather than its forecast sites. */
export function coverOf(coast: AlertedCoast, bulletin: Bulletin, served: ServedPlace): Cover {
  const { region, place, shores } = served;
  const { withinKm, stretch } = coast;
  if (withinKm !== undefined && distanceKm(bulletin.origin, place) > withinKm) return 'no';
  const covers = shores.map((shore): Cover => {
    if (isInternational(region)) return listCover(coast, bulletin, region, shore);
    const cover = regionalCover(stretch, served, shore);
    return cover === 'no' && coast.partial ? 'maybe' : cover;
  });
  return covers.includes('yes') ? 'yes' : covers.includes('maybe') ? 'maybe' : 'no';
}

/** The highest level that a bulletin surely sets for a place, and the highest that it may. */
export function levelsFor(bulletin: Bulletin, served: ServedPlace): { sure?: AlertedCoast; possible?: AlertedCoast } {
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
export function cancels({ kind, cancelled }: Bulletin, served: ServedPlace): boolean {
  const { region, shores } = served;
  if (isInternational(region)) return false;
  if (cancelled.length === 0) return kind === 'ended' && !isMainland(region);
  return cancelled.some((stretch) => shores.some((shore) => regionalCover(stretch, served, shore) === 'yes'));
}
