import { distanceKm, KM_PER_DEGREE, type LatLon } from '@lib/geo/distance';
import type { Bulletin, Site } from '@lib/model/bulletin';
import { memoizeWeak } from '@lib/util/memoize';
import { countryOfArea } from './areas';
import { shoresOf, type Place } from './shores';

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
/** Beyond this a site's arrival time says little about the place. */
const FORECAST_SITE_KM = 400;
/** Most places have a site this near, which spares measuring the rest. */
const CLOSE_KM = 25;

function sitesWithin(sites: readonly Site[], place: LatLon, withinKm: number) {
  const south = place.lat - withinKm / KM_PER_DEGREE;
  const north = place.lat + withinKm / KM_PER_DEGREE;
  const found: { site: Site; km: number }[] = [];
  for (let index = 0; index < sites.length; index++) {
    const site = sites[index]!;
    if (site.lat < south || site.lat > north) continue;
    const km = distanceKm(place, site);
    if (km <= withinKm && !/^dart ?\d/i.test(site.name)) found.push({ site, km });
  }
  return found;
}

/** Among equally near sites, the one from the first bulletin given. */
function nearestFitting(bulletins: readonly Bulletin[], place: LatLon, limitKm: number, fits = (_: Site) => true) {
  const search = (withinKm: number) =>
    bulletins
      .flatMap(({ sites }) => sitesWithin(sites, place, withinKm))
      .sort((a, b) => a.km - b.km)
      .find(({ site }) => fits(site));
  return search(CLOSE_KM) ?? search(limitKm);
}

/** A full table has sites for every alerted stretch, and for the coast outside them too. */
const hasFullTable = memoizeWeak(({ sites, coasts }: Bulletin) => {
  const listed = new Set(sites.map(({ coast }) => coast));
  return sites.length >= FULL_TABLE_SITES && listed.has(undefined) && coasts.every((_, index) => listed.has(index));
});

/** The site whose level is the place's own. */
export function decidingSite(bulletin: Bulletin, place: LatLon): Site | undefined {
  return hasFullTable(bulletin) ? nearestFitting([bulletin], place, DECIDING_KM)?.site : undefined;
}

/** The nearest forecast on the place's own coast, as last given: a site drops out once its time has passed. */
export function nearestForecast(bulletins: readonly Bulletin[], place: Place): Forecast | undefined {
  const sharesCoast = (site: Site) =>
    shoresOf(site).some(({ ocean, area }) =>
      shoresOf(place).some((own) => own.ocean === ocean && countryOfArea(own.area) === countryOfArea(area)),
    );
  const tells = (site: Site) => (site.arrivalMs ?? site.forecastM) !== undefined && sharesCoast(site);
  const newestFirst = [...bulletins].sort((a, b) => b.issuedMs - a.issuedMs);
  const nearest = nearestFitting(newestFirst, place, FORECAST_SITE_KM, tells);
  return nearest && { ...nearest.site, km: nearest.km };
}
