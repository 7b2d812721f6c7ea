import type { LatLon } from '@lib/geo/distance';
import { US_STATES } from '@lib/geo/usAreas';
import {
  coastsInForce,
  currentOf,
  type AlertedCoast,
  type Bulletin,
  type TsunamiMessages,
  type Relay,
} from '@lib/model/bulletin';
import { rankOf, type Danger } from '@lib/model/tsunamiLevels';
import { isInternational, regionOf, type RegionId } from '@lib/model/tsunamiProducts';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { hasRegionalMessage, isNextMessage, currentRelays } from '../inForce';
import { areaAt, type Ocean } from './areas';
import { coverOf } from './coverage';
import { relaysAt } from './relays';
import { shoresOf, type Shore } from './shores';
import { homeRegionOf, speaksFor } from './territories';

type AlertedPoint = LatLon & Danger;
export type OutlineRow = [ocean: Ocean, area: string, points: [lat: number, lon: number][]];

const MOST_POINTS = 120;

const outlines = lazy(() => {
  const rows: OutlineRow[] = require('@assets/geo/shore-outlines.json');
  return rows.map(([ocean, area, points]) => ({
    ocean,
    area,
    shores: lazy(() => points.map((point): Shore => ({ ocean, area, lat: point[0], lon: point[1] }))),
  }));
});

const marked = (points: readonly LatLon[], { level, band }: Danger): AlertedPoint[] =>
  points.map(({ lat, lon }) => ({ lat, lon, level, band }));

/** One group for a regional bulletin's stretch, and one for each area on an international list. */
function groupsOfCoast(
  messages: TsunamiMessages,
  region: RegionId,
  bulletin: Bulletin,
  coast: AlertedCoast,
): LatLon[][] {
  const sites = bulletin.sites.filter((site) => bulletin.coasts[site.coast ?? -1] === coast);
  const isCovered = (shore: Shore) => coverOf(coast, bulletin, { region, place: shore, shores: [shore] }) === 'yes';
  const served = outlines().filter((outline) => speaksFor(region, outline));
  if (!isInternational(region)) {
    const ashore = sites.filter((site) => shoresOf(site).length > 0);
    return [ashore.length > 0 ? ashore : served.flatMap(({ shores }) => shores().filter(isCovered))];
  }
  const siteAreas = sites.map(areaAt);
  return served
    .filter((outline) => !hasRegionalMessage(messages, homeRegionOf(outline)))
    .map(({ area, shores }) => {
      const own = sites.filter((_, index) => siteAreas[index] === area);
      if (own.length > 0) return own;
      if (coast.withinKm !== undefined) return shores().filter(isCovered);
      return isCovered(shores()[0]!) ? shores() : [];
    });
}

function shoresOfRelay(messages: TsunamiMessages, relay: Relay): Shore[] {
  const states = US_STATES.filter(({ fips }) => relay.counties.some((county) => county.startsWith(fips)));
  return outlines()
    .filter((outline) => homeRegionOf(outline) && states.some(({ code }) => outline.area.endsWith(code)))
    .flatMap(({ shores }) => shores().filter((shore) => relaysAt(messages, shore, [shore]).sure.includes(relay)));
}

/** Small groups stay whole and large ones share what is left, so that no coast vanishes. */
function thin(groups: readonly AlertedPoint[][]): AlertedPoint[] {
  const smallestFirst = groups.filter((group) => group.length > 0).sort((a, b) => a.length - b.length);
  let left = MOST_POINTS;
  return smallestFirst.flatMap((group, index) => {
    const count = Math.min(group.length, Math.max(1, Math.floor(left / (smallestFirst.length - index))));
    left -= count;
    const inOrder = [...group].sort((a, b) => a.lat - b.lat);
    return Array.from({ length: count }, (_, step) => inOrder[Math.floor(((step + 0.5) * group.length) / count)]!);
  });
}

/** Points for the map that show what is in force now, the highest levels last so that they are drawn on top. */
export const alertedPoints = memoizeWeak((messages: TsunamiMessages): AlertedPoint[] => {
  const relays = currentRelays(messages);
  const fromCenters = messages.threads.flatMap((thread) => {
    const region = regionOf(thread.product);
    if (!region) return [];
    const bulletin = currentOf(thread)!;
    const isLater = (relay: Relay) => isNextMessage(relay, bulletin);
    const isCurrent = (point: LatLon) => !relays.some(isLater) || !relaysAt(messages, point).sure.some(isLater);
    return coastsInForce(thread).flatMap((coast) =>
      groupsOfCoast(messages, region, bulletin, coast).map((group) =>
        marked(isInternational(region) ? group : group.filter(isCurrent), coast),
      ),
    );
  });
  const fromRelays = relays
    .filter(({ state }) => state === 'inForce')
    .map((relay) => marked(shoresOfRelay(messages, relay), relay));
  return thin([...fromCenters, ...fromRelays]).sort((a, b) => rankOf(a) - rankOf(b));
});
