import { rememberPer } from '@lib/async/remember';
import { countryByCode, countryGrid } from './countries';
import { distanceKm, type LatLon, RADIANS, wrapLongitude } from './distance';
import { type Patch, patchAt } from './patches';
import { type Town, townsByNumber } from './towns';
import { stateHolding } from './usAreas';

interface PointDescription {
  country?: string;
  region?: string;
  town?: string;
  townKm?: number;
}

const townsOf = rememberPer((patch: Patch) => townsByNumber(patch.townNumbers));

/** Compares on a flat map, which is close enough to choose a name and several times quicker. */
function closestTown(towns: readonly Town[], { lat, lon }: LatLon, region: string | undefined): Town | undefined {
  const squeeze = Math.cos(lat * RADIANS);
  let closest: Town | undefined;
  let least = Infinity;
  for (let index = 0; index < towns.length; index++) {
    const town = towns[index]!;
    const east = wrapLongitude(town.lon - lon) * squeeze;
    const north = town.lat - lat;
    const squared = east * east + north * north;
    if (squared < least && (!region || town.region === region)) {
      least = squared;
      closest = town;
    }
  }
  return closest;
}

/** The point's own country, with the nearest town in that country (in the US, in that state) and its region. */
export function describePoint(point: LatLon): PointDescription {
  const patch = patchAt(countryGrid, point);
  if (!patch) return {};
  const state = patch.areaId === 'US' ? stateHolding(point)?.name : undefined;
  const town = closestTown(townsOf(patch), point, state);
  if (!town) return { country: countryByCode(patch.areaId)?.name, region: state };
  return { country: town.country, region: town.region, town: town.name, townKm: distanceKm(point, town) };
}
