import { isInternational, type RegionId } from '@lib/model/tsunamiProducts';
import type { Ocean } from './areas';
import type { Shore } from './shores';

type Coast = Pick<Shore, 'ocean' | 'area'>;

const ISLAND_PRODUCTS: Record<string, RegionId> = {
  'US-HI': 'hawaii',
  GU: 'marianas',
  MP: 'marianas',
  AS: 'american-samoa',
  PR: 'puerto-rico',
  VI: 'puerto-rico',
  VG: 'puerto-rico',
};
const INTERNATIONAL_PRODUCTS: Record<Ocean, RegionId> = { pacific: 'pacific', atlantic: 'caribbean' };
/** Saint Pierre and Miquelon lies within a stretch of Newfoundland. */
const MAINLAND = /^(US-[A-Z]{2}|CA|PM)/;

/** The regional product that is written for a shore, if there is one. */
export const homeRegionOf = ({ area, ocean }: Coast): RegionId | undefined =>
  ISLAND_PRODUCTS[area] ?? (MAINLAND.test(area) ? `us-${ocean}` : undefined);

/** These products divide their coast at break points. The other regional ones alert a whole territory. */
export const isMainland = (region: RegionId | undefined) => region === 'us-pacific' || region === 'us-atlantic';

export const speaksFor = (region: RegionId | undefined, shore: Coast) =>
  region !== undefined && (region === INTERNATIONAL_PRODUCTS[shore.ocean] || region === homeRegionOf(shore));

/** What an unreadable bulletin could have said. International lists leave the mainland to its own center. */
export const mayName = (region: RegionId, shore: Coast) =>
  !(isInternational(region) && isMainland(homeRegionOf(shore)));
