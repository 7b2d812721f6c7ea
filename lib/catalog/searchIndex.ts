import { distanceTo } from '@lib/events/distance';
import { countryGrid } from '@lib/geo/countries';
import { KM_PER_DEGREE } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import { forEachSliced } from '@lib/util/async';
import { memoizeWeak } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';
import { hazardsBeginning } from './hazardNames';
import { mayReach } from './reach';
import type { Area } from './searchAreas';
import type { Query } from './searchQuery';
import { possibleWords } from './searchText';

export const AROUND_TOWN_KM = 100;
const ACROSS_CELL_KM = Math.SQRT2 * KM_PER_DEGREE;

/** The hotspots of a one-degree cell, its small quakes, or any other event alone. */
interface Group {
  first: HazardEvent;
  /** No member has an area or reaches beyond its own point. */
  onlyPoints: boolean;
  words: string;
  positions: number[];
}

type GroupTest = (group: Group) => boolean;

const isSmallQuake = (event: HazardEvent) =>
  event.type === 'earthquake' && event.placement === 'point' && event.status === 'open' && !mayReach(event);

/** Made once for a list, in slices, and without naming a hotspot on land. */
export const groupsOf = memoizeWeak(async (events: readonly HazardEvent[]) => {
  const groups = new Map<number | HazardEvent, Group>();
  let position = 0;
  await forEachSliced(events, (event) => {
    const hotspot = isHotspot(event);
    const onlyPoints = hotspot || isSmallQuake(event);
    const key = onlyPoints ? 2 * (Math.floor(event.lat) * 361 + Math.floor(event.lon)) + (hotspot ? 1 : 0) : event;
    let group = groups.get(key);
    if (!group) groups.set(key, (group = { first: event, onlyPoints, words: possibleWords(event), positions: [] }));
    else if (!hotspot) group.words += possibleWords(event);
    group.positions.push(position++);
  });
  return [...groups.values()];
});

function mayHold({ text, town }: Query['phrases'][number]): GroupTest {
  const start = ` ${text}`;
  const hazards = hazardsBeginning(text);
  return ({ first, onlyPoints, words }) =>
    words.includes(start) ||
    (hazards.length > 0 && hazards.some((isOfHazard) => isOfHazard(first))) ||
    (town !== undefined && (!onlyPoints || distanceTo(first, town, AROUND_TOWN_KM + ACROSS_CELL_KM) !== undefined));
}

function mayConcern({ name, countryCode }: Area): GroupTest {
  const start = ` ${foldText(name)}`;
  const isOwnPart = ({ areaId }: { areaId: string }) => areaId === countryCode;
  return ({ first, onlyPoints, words }) =>
    !onlyPoints || words.includes(start) || countryGrid(first.lat, first.lon)?.some(isOwnPart) === true;
}

/** Every event that a query could find, in the order given. Whole groups are ruled out, so a key reads few events. */
export async function candidatesFor(
  { hazards, areas, phrases }: Query,
  events: readonly HazardEvent[],
  takesHotspots: boolean,
) {
  let groups = await groupsOf(events);
  if (!takesHotspots) groups = groups.filter(({ first }) => !isHotspot(first));
  for (const phrase of phrases) groups = groups.filter(mayHold(phrase));
  if (hazards.length > 0) groups = groups.filter(({ first }) => hazards.some((isOfHazard) => isOfHazard(first)));
  // What lies around a town is found on both sides of a border.
  if (areas.length > 0 && !phrases.some(({ town }) => town))
    groups = groups.filter(areas.map(mayConcern).reduce((a, b) => (group) => a(group) || b(group)));
  const positions = new Uint32Array(groups.flatMap((group) => group.positions)).sort();
  return Array.from(positions, (position) => events[position]!);
}
