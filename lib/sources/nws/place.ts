import { areaHolds, countyOf } from '@lib/events/distance';
import { countryAt, countryGrid } from '@lib/geo/countries';
import { cellsAround } from '@lib/geo/degreeGrid';
import { distanceKm, type LatLon } from '@lib/geo/distance';
import { townsByNumber, type Town } from '@lib/geo/towns';
import { countyCentre, countyName, stateAt } from '@lib/geo/usAreas';
import { nameList } from '@lib/util/text';
import { footprintOf, isByForecastZones } from './area';
import type { AreaMessage } from './parse';

const LONGEST_PLACE = 34;
const FEW_AREAS = 4;
const COUNTY_REACH_KM = 50;
const TOWNS_TRIED = 60;

/** An alert's areas in one state. The Pacific island nations that NWS serves have no `state`. */
export interface Share {
  state?: string;
  names: string[];
}

/** The largest towns in and around an alert's counties, largest first. */
function townsNear(messages: readonly AreaMessage[], marker: LatLon): Town[] {
  const centres = messages.flatMap(({ counties }) => counties.flatMap((fips) => countyCentre(fips) ?? []));
  const km = COUNTY_REACH_KM + Math.max(0, ...centres.map((centre) => distanceKm(marker, centre)));
  const country = countryAt(marker)?.code;
  const numbers = cellsAround(countryGrid, marker, km).flatMap(
    ({ cell }) => cell.find(({ areaId }) => areaId === country)?.townNumbers ?? [],
  );
  return townsByNumber([...new Set(numbers)].sort((a, b) => a - b).slice(0, TOWNS_TRIED));
}

/** A forecast zone may be only a county's mountains, so it holds a town for sure only if it is the whole county. */
function sureGroundOf(messages: readonly AreaMessage[]) {
  const isWhole = (fips: string, { zones }: AreaMessage) => {
    const county = countyName(fips)?.replace(/ (County|Parish)$/, '');
    return zones.some(({ name }) => name === county || name === `${county} County`);
  };
  return footprintOf(
    messages.map((message) =>
      isByForecastZones(message)
        ? { ...message, counties: message.counties.filter((fips) => isWhole(fips, message)) }
        : message,
    ),
  );
}

const inState = ({ name, state }: { name: string; state?: string }) =>
  state && !name.endsWith(` ${state}`) ? `${name}, ${state}` : name;

/**
 * "Shelby, Tennessee" for a small alert. A wider one goes by its main town, or else by its best-known zone:
 * "Around Memphis, Tennessee", "Las Vegas Valley, Nevada and 6 more areas".
 */
export function placeOf(messages: readonly AreaMessage[], shares: Share[], marker: LatLon): string | undefined {
  const areas = shares.flatMap(({ state, names }) => names.map((name) => ({ name, state })));
  const [{ state, names } = { names: [] }] = shares;
  const all = nameList(names);
  if (all && names.length === areas.length && names.length <= 2 && all.length <= LONGEST_PLACE)
    return inState({ name: all, state });

  const counties = new Set(messages.flatMap((message) => message.counties));
  const towns = townsNear(messages, marker).filter((town) => counties.has(countyOf(town) ?? ''));
  const ground = sureGroundOf(messages);
  const town = towns.find((each) => areaHolds(ground, each));
  const shortestFirst = [...areas].sort((a, b) => a.name.length - b.name.length);
  const brief = areas.filter(({ name }) => name.length <= LONGEST_PLACE);
  const namedForTowns = towns.flatMap((each) => brief.filter(({ name }) => name.includes(each.name)));
  const lead = town
    ? { name: town.name, state: stateAt(town)?.name }
    : (namedForTowns[0] ?? brief[0] ?? shortestFirst[0]);

  if (!lead) return state;
  if (areas.length > FEW_AREAS) return `${inState(lead)} and ${areas.length - 1} more areas`;
  return town || areas.length > 1 ? `Around ${inState(lead)}` : inState(lead);
}
