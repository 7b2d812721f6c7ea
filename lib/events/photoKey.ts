import type { LatLon } from '@lib/geo/distance';

/** Names the cut of the bundled Earth picture that is centred on a point. */
export const photoKeyOf = ({ lat, lon }: LatLon) => `earth/${Math.round(lat * 10) / 10},${Math.round(lon * 10) / 10}`;
