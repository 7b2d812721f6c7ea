import { distanceKm, type LatLon } from '@lib/geo/distance';
import type { AlertedCoast, Bulletin } from '@lib/model/bulletin';
import { highest } from '@lib/model/tsunamiLevels';
import { isInternational, type RegionId } from '@lib/model/tsunamiProducts';
import { memoizeWeak } from '@lib/util/memoize';
import { countryOfArea } from './areas';
import { breakPointKm } from './coastLine';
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
export function cancels({ kind, cancelled }: Bulletin, { region, shores }: ServedPlace): boolean {
  if (!isMainland(region)) return kind === 'ended' && !isInternational(region);
  return cancelled.some((stretch) => shores.some((shore) => stretchCover(stretch, shore) === 'yes'));
}
