import { commaJoined } from '@lib/util/text';
import { distanceLabel, type Units } from '@lib/util/units';
import { coordinatesLabel } from './coordinates';
import { countryAt } from './countries';
import { directionFrom, distanceKm, type LatLon } from './distance';
import { smallTownsOf } from './gazetteer';
import { IN_TOWN_KM, isAtPlace, whereabouts, type NamedPoint } from './place';
import { closestTown, describePoint, townsAround } from './towns';

/** Like `describePoint`, with the small towns too. */
function surroundingsOf(point: LatLon) {
  const countryCode = countryAt(point)?.code;
  const { region } = describePoint(point);
  const smallTowns = countryCode ? smallTownsOf(countryCode, region) : [];
  return { countryCode, region, town: closestTown([...townsAround(point), ...smallTowns], point, region) };
}

/** A spot that the user chose, called after its town, or by its coordinates where there is none. */
export function nameSpot({ lat, lon }: LatLon): NamedPoint {
  const point = { lat, lon };
  const { town, ...area } = surroundingsOf(point);
  const name = town && distanceKm(point, town) <= IN_TOWN_KM ? town.name : coordinatesLabel(point);
  return { name, ...point, ...area };
}

/** "12 km NE of Lahaina, Hawaii, United States" */
export function describeSpot(place: NamedPoint, units: Units): string {
  const { town } = surroundingsOf(place);
  const bearing =
    town &&
    !isAtPlace(place, town) &&
    `${distanceLabel(distanceKm(place, town), units)} ${directionFrom(town, place)} of ${town.name}`;
  return commaJoined(bearing || (town?.name !== place.name && town?.name), whereabouts(place)) || 'Far from any town';
}
