import { allCountries, countryAt, countryByCode, countryByName, countryGrid } from '@lib/geo/countries';
import { cellsAround, nearestOf } from '@lib/geo/degreeGrid';
import { distanceKm, type LatLon } from '@lib/geo/distance';
import { keyOf } from '@lib/geo/spelling';
import { townsByNumber, type Town } from '@lib/geo/towns';
import { stateHolding, US_STATES, type UsState } from '@lib/geo/usAreas';
import type { TsunamiMessages } from '@lib/model/bulletin';
import type { HazardEvent } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import { countryOfArea } from '@lib/tsunami/coast/areas';
import { areasNamed } from '@lib/tsunami/coast/placeNames';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { mayReach, reachOf } from './reach';
import { coastsAlerted, titleAndRegion, wholeWords } from './searchText';

/** A country, or one of the United States. */
export interface Area {
  name: string;
  countryCode: string;
  state?: UsState;
}

/** Puerto Rico, Guam and the like are searched for as countries. */
const isTerritory = ({ fips }: UsState) => fips >= '60';

const statesByName = lazy(
  () => new Map(US_STATES.filter((state) => !isTerritory(state)).map((state) => [keyOf(state.name), state])),
);

const SHARED_NAMES = new Map(Object.entries({ congo: ['CD', 'CG'], korea: ['KR', 'KP'], virginislands: ['VI', 'VG'] }));

/** Each country and state that these folded words name: Georgia is both. */
export function areasCalled(words: readonly string[]): Area[] {
  const countries = SHARED_NAMES.get(words.join(''))?.map(countryByCode) ?? [countryByName(words.join(' '))];
  const state = statesByName().get(words.join(''));
  return [
    ...countries.flatMap((country) => (country ? { name: country.name, countryCode: country.code } : [])),
    ...(state ? [{ name: state.name, countryCode: 'US', state }] : []),
  ];
}

export const holdsTown = ({ countryCode, state }: Area, town: Town) =>
  town.countryCode === countryCode && (!state || town.region === state.name);

const REGIONS_NAMED_AFTER_OTHERS = [
  'Baja California',
  'New Guinea',
  'New Ireland',
  'Northern Ireland',
  'South Georgia',
];

const placeNames = lazy(() =>
  [...[...allCountries(), ...US_STATES].map(({ name }) => name), ...REGIONS_NAMED_AFTER_OTHERS].map(wholeWords),
);

/** Tests `wholeWords` for a name that is not part of a longer one: New Mexico does not name Mexico. */
export function mentions(name: string) {
  const wanted = wholeWords(name);
  const longer = placeNames().filter((other) => other !== wanted && other.includes(wanted));
  const others = new RegExp(longer.map((other) => `${other.trimEnd()}(?= )`).join('|'), 'g');
  return (text: string) => text.includes(wanted) && text.replace(others, '').includes(wanted);
}

const codeOfState = (state: UsState) => (isTerritory(state) ? state.code : `US-${state.code}`);

/** `JP`, `US` and `US-HI`. Bulletins name whole countries and states, so no town has to be tried. */
const areasAlerted = memoizeWeak((messages: TsunamiMessages) => {
  const coasts = coastsAlerted(messages);
  const names = [...new Set(coasts.flatMap(({ name }) => name.split(/, | to /)))];
  const zoneStates = new Set(coasts.flatMap(({ zones }) => zones.map((zone) => zone.slice(0, 2))));
  const states = US_STATES.filter(
    ({ code, name }) => zoneStates.has(code) || names.some((each) => each.includes(name)),
  );
  return new Set(
    [...names.flatMap(areasNamed), ...states.map(codeOfState)].flatMap((area) => [area, countryOfArea(area)]),
  );
});

const FARTHEST_REACH_KM = 300;

const landAround = memoizeWeak((point: LatLon) =>
  cellsAround(countryGrid, point, FARTHEST_REACH_KM).flatMap(({ cell }) => cell),
);

/** Shaking and wind are tried at the area's town nearest to the epicentre, or to each forecast position. */
function reaches(event: HazardEvent, area: Area, now: number): boolean {
  if (event.messages) return areasAlerted(event.messages).has(area.state ? codeOfState(area.state) : area.countryCode);
  if (!mayReach(event)) return false;
  const { track = [], advisoryMs = 0 } = event.details?.forecast ?? {};
  const centres = event.type === 'earthquake' ? [event] : track.filter(({ timeMs }) => timeMs >= advisoryMs);
  return centres.some((centre) => {
    const towns = landAround(centre)
      .filter(({ areaId }) => areaId === area.countryCode)
      .flatMap(({ townNumbers }) => townsByNumber(townNumbers));
    const nearest = nearestOf(towns, (town) =>
      holdsTown(area, town) ? { town, km: distanceKm(centre, town) } : undefined,
    );
    return nearest && reachOf(event, nearest.town, now);
  });
}

/** Tests for events that lie in an area, name it or reach it. */
export function concernsArea(area: Area, now: number) {
  const { name, countryCode, state } = area;
  const country = countryByCode(countryCode)!;
  const isMentionedIn = mentions(name);
  const isOwnPart = ({ areaId }: { areaId: string }) => areaId === countryCode;
  const holds = (point: LatLon) =>
    countryGrid(point.lat, point.lon)?.some(isOwnPart) === true &&
    (state ? stateHolding(point) === state : countryAt(point) === country);
  const isNamedBy = (event: HazardEvent) =>
    state
      ? (event.country ?? country.name) === country.name && isMentionedIn(titleAndRegion(event))
      : event.country === name ||
        event.footprint?.countries?.includes(countryCode) ||
        isMentionedIn(titleAndRegion(event));

  // The middle of an alert along a river can lie across the border, so an area goes by the names that it is given.
  return (event: HazardEvent): boolean =>
    (event.placement === 'point' && holds(event)) ||
    (!isHotspot(event) && (isNamedBy(event) || reaches(event, area, now)));
}
