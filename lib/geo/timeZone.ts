import { lazy } from '@lib/util/memoize';
import { wrapLongitude, type LatLon } from './distance';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Its table is loaded on first use, not at launch.
const lookup = lazy((): ((lat: number, lon: number) => string) => require('@photostructure/tz-lookup'));

/** "Pacific/Honolulu". Near a border it can be the neighbour's, so a time shown in it must name its zone. */
export const timeZoneAt = ({ lat, lon }: LatLon) => lookup()(lat, wrapLongitude(lon));
