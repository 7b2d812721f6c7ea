import { distanceKm, KM_PER_DEGREE, wrapLongitude, type LatLon } from '@lib/geo/distance';
import { isOffshore } from '@lib/geo/land';
import type { Bulletin, Site } from '@lib/model/bulletin';
import { REGIONS } from '@lib/model/tsunamiProducts';
import { memoizeWeak } from '@lib/util/memoize';
import { countryOfArea, oceanAt } from './areas';
import { watersAt } from './namedWaters';
import { areasNamed, nameOfArea } from './placeNames';
import { shoresOf, type Place, type Shore } from './shores';
import { homeRegionOf, isMainland } from './territories';

/** The first wave that a place is told of. */
export interface Forecast extends Pick<Site, 'arrivalMs' | 'forecastM'> {
  /** A forecast site, or without `km` the country or territory whose earliest arrival this is. */
  name: string;
  /** From the place to the site. */
  km?: number;
}

/** A table of selected sites has a few dozen rows at most, and a full table has hundreds. */
const FULL_TABLE_SITES = 50;
const DECIDING_KM = 100;
const INNER_WATERS_KM = 40;
/** Tables give positions to a tenth of a degree, and often off the harbour. */
export const SAME_PLACE_KM = 15;
/** Beyond the last of these, a site's arrival time says little about the place. */
const NEIGHBOURS_KM = [50, 400];
const SAMPLE_KM = 15;

/** Nearest first. */
function sitesWithin<Kind extends Site>(sites: readonly Kind[], point: LatLon, withinKm: number): Kind[] {
  return sites
    .filter(({ lat }) => Math.abs(lat - point.lat) * KM_PER_DEGREE <= withinKm)
    .map((site) => ({ site, km: distanceKm(point, site) }))
    .filter(({ km }) => km <= withinKm)
    .sort((a, b) => a.km - b.km)
    .map(({ site }) => site);
}

const coastalSites = memoizeWeak(({ sites }: Bulletin) => sites.filter(({ name }) => !/^dart ?\d/i.test(name)));

function innerWatersOf(place: Place) {
  const [shore] = shoresOf(place);
  const waters = shore && watersAt(place, shore);
  return waters?.inner && waters;
}

/** A full table has sites for every alerted stretch, and for the coast outside them too. */
const hasFullTable = memoizeWeak(({ sites, coasts }: Bulletin) => {
  const listed = new Set(sites.map(({ coast }) => coast));
  return sites.length >= FULL_TABLE_SITES && listed.has(undefined) && coasts.every((_, index) => listed.has(index));
});

/** The site whose level is the place's own. A short table can only add inner waters to an alert. */
export function decidingSite(bulletin: Bulletin, place: LatLon): Site | undefined {
  const [inner, isFull] = [innerWatersOf(place), hasFullTable(bulletin)];
  if (!inner && !isFull) return undefined;
  return sitesWithin(coastalSites(bulletin), place, inner ? INNER_WATERS_KM : DECIDING_KM).find(
    (site) => innerWatersOf(site) === inner && (isFull || site.coast !== undefined),
  );
}

type TimedSite = Site & { arrivalMs: number };

const isTimed = (site: Site): site is TimedSite => site.arrivalMs !== undefined;
const soonestFirst = (a: Forecast, b: Forecast) => a.arrivalMs! - b.arrivalMs!;

export const siteKey = memoizeWeak(({ name, lat, lon }: Site) => `${name} ${lat} ${lon}`);

/** The area of a site that is in the same country and on the same ocean as a shore. */
function areaBeside(shore: Shore, site: Site): string | undefined {
  const isOwn = (area: string) => countryOfArea(area) === countryOfArea(shore.area);
  // A rounded position can fall over a border or far out at sea, so the country that the table states comes first.
  const stated = site.region ? areasNamed(site.region) : [];
  if (stated.length > 0 && !stated.some(isOwn)) return undefined;
  const located = shoresOf(site).find(({ ocean, area }) => ocean === shore.ocean && isOwn(area));
  return located?.area ?? (oceanAt(site) === shore.ocean ? stated.find(isOwn) : undefined);
}

/** The straight line between them runs over the sea or along its edge, and never across country. */
function isOnSameSea(from: LatLon, to: LatLon): boolean {
  const steps = Math.ceil(distanceKm(from, to) / SAMPLE_KM);
  for (let step = 1; step < steps; step++) {
    const lat = from.lat + ((to.lat - from.lat) * step) / steps;
    const lon = wrapLongitude(from.lon + (wrapLongitude(to.lon - from.lon) * step) / steps);
    if (!isOffshore({ lat, lon })) return false;
  }
  return true;
}

/** A site stands for the place if it is there, or if the wave reaches it first on its way along the same coast. */
function siteFor(sites: readonly TimedSite[], place: Place, shore: Shore, isOnTheWay: (site: Site) => boolean) {
  const inner = innerWatersOf(place);
  const near = (point: LatLon, km: number) =>
    sitesWithin(sites, point, km).filter((site) => areaBeside(shore, site) && innerWatersOf(site) === inner);
  const own = near(place, SAME_PLACE_KM)[0] ?? near(shore, SAME_PLACE_KM)[0];
  if (own) return own;
  for (const km of NEIGHBOURS_KM) {
    // The nearest may lie deep in a bay, where the wave comes hours later.
    const neighbours = near(shore, km).sort(soonestFirst);
    const passed = neighbours.find(isOnTheWay);
    if (passed && [passed, neighbours[0]!].every((site) => isOnSameSea(shore, site))) return neighbours[0];
  }
  return undefined;
}

function forecastOn(shore: Shore, place: Place, sites: readonly TimedSite[], newestFirst: readonly Bulletin[]) {
  const { origin } = newestFirst[0]!;
  const isOnTheWay = (site: Site) => distanceKm(origin, site) <= distanceKm(origin, shore) + SAME_PLACE_KM;
  const standIn = siteFor(sites, place, shore, isOnTheWay);
  if (standIn) return [{ ...standIn, km: distanceKm(place, standIn) }];

  const region = homeRegionOf(shore);
  const inOrder = [...sites].sort(soonestFirst);
  const inArea = inOrder.find((site) => areaBeside(shore, site) === shore.area);
  const statedMs = newestFirst.find(({ earliestArrivalMs }) => earliestArrivalMs)?.earliestArrivalMs;
  const earliest: Forecast[] = inArea ? [{ name: nameOfArea(shore.area), arrivalMs: inArea.arrivalMs }] : [];
  // A mainland product's earliest arrival can be a continent away.
  if (region && statedMs && !(inArea && isMainland(region)))
    earliest.push({ name: REGIONS[region].name, arrivalMs: statedMs });
  if (earliest.length > 0) return earliest;

  const inCountry = inOrder.find((site) => {
    const area = areaBeside(shore, site);
    return area && homeRegionOf({ ...shore, area }) === region;
  });
  // An outlying island may be reached long before the rest of its country.
  return inCountry && isOnTheWay(inCountry)
    ? [{ name: nameOfArea(countryOfArea(shore.area)), arrivalMs: inCountry.arrivalMs }]
    : [];
}

/** The place's first wave, erring early. Each site's time is as last given, as a site drops out once it has passed. */
export function nearestForecast(bulletins: readonly Bulletin[], place: Place): Forecast | undefined {
  if (bulletins.length === 0) return undefined;
  const newestFirst = [...bulletins].sort((a, b) => b.issuedMs - a.issuedMs);
  const listed = newestFirst.flatMap(coastalSites);
  const lastGiven = new Map<string, TimedSite>();
  for (const site of listed) if (isTimed(site) && !lastGiven.has(siteKey(site))) lastGiven.set(siteKey(site), site);

  const [first] = shoresOf(place)
    .flatMap((shore): Forecast[] => forecastOn(shore, place, [...lastGiven.values()], newestFirst))
    .sort(soonestFirst);
  if (first) return first;
  const untimed = sitesWithin(listed, place, SAME_PLACE_KM).find(({ forecastM }) => forecastM !== undefined);
  return untimed && { ...untimed, km: distanceKm(place, untimed) };
}
