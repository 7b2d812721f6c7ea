import { lazy, rememberPer } from '@lib/async/remember';
import type { LatLon } from '@lib/geo/distance';
import { US_STATES } from '@lib/geo/usAreas';
import { type AlertedCoast, type Bulletin, coastsInForce, currentOf, type Dossier, type Relay } from '../bulletin';
import { type Danger, rankOf } from '../levels';
import { isInternational, type RegionId, regionOf } from '../products';
import { areaAt } from './areas';
import { coverOf } from './coverage';
import type { Ocean } from './oceans';
import { relayStatuses } from './relays';
import { type Shore, shoresOf } from './shores';
import { homeRegionOf, lastRegionalWordMs, speaksFor } from './territories';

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
function groupsOfCoast(dossier: Dossier, region: RegionId, bulletin: Bulletin, coast: AlertedCoast): LatLon[][] {
  const sites = bulletin.sites.filter((site) => bulletin.coasts[site.coast ?? -1] === coast);
  const isCovered = (shore: Shore) => coverOf(coast, bulletin, { region, place: shore, shores: [shore] }) === 'yes';
  const served = outlines().filter((outline) => speaksFor(region, outline));
  if (!isInternational(region)) {
    const ashore = sites.filter((site) => shoresOf(site).length > 0);
    return [ashore.length > 0 ? ashore : served.flatMap(({ shores }) => shores().filter(isCovered))];
  }
  const siteAreas = sites.map(areaAt);
  return served
    .filter((outline) => lastRegionalWordMs(dossier, [outline]) === -Infinity)
    .map(({ area, shores }) => {
      const own = sites.filter((_, index) => siteAreas[index] === area);
      if (own.length > 0) return own;
      if (coast.withinKm !== undefined) return shores().filter(isCovered);
      return isCovered(shores()[0]!) ? shores() : [];
    });
}

function shoresOfRelay(dossier: Dossier, relay: Relay): Shore[] {
  const states = US_STATES.filter(({ fips }) => relay.counties.some((county) => county.startsWith(fips)));
  return outlines()
    .filter((outline) => homeRegionOf(outline) && states.some(({ code }) => outline.area.endsWith(code)))
    .filter((outline) => relay.issuedMs > lastRegionalWordMs(dossier, [outline]))
    .flatMap(({ shores }) => shores().filter((shore) => relayStatuses([relay], shore).length > 0));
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
export const alertedPoints = rememberPer((dossier: Dossier): AlertedPoint[] => {
  const fromCenters = dossier.threads.flatMap((thread) => {
    const region = regionOf(thread.product);
    if (!region) return [];
    return coastsInForce(thread).flatMap((coast) =>
      groupsOfCoast(dossier, region, currentOf(thread)!, coast).map((group) => marked(group, coast)),
    );
  });
  const listed = dossier.relays.filter((relay) => relay.listed);
  const fromRelays = listed.map((relay) => marked(shoresOfRelay(dossier, relay), relay));
  return thin([...fromCenters, ...fromRelays]).sort((a, b) => rankOf(a) - rankOf(b));
});
