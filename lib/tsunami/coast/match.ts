import { countyAt, outlineCodeOf, stateAt } from '@lib/geo/usAreas';
import { coastsInForce, currentOf, type TsunamiMessages, type Relay, type Thread } from '@lib/model/bulletin';
import { rankOf } from '@lib/model/tsunamiLevels';
import { isInternational, regionOf } from '@lib/model/tsunamiProducts';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { oceanAt } from './areas';
import { shoresOf, type Place } from './shores';
import { nearestForecast } from './sites';
import { dangerOf, type CoastStatus } from './status';
import { homeRegionOf, lastRegionalWordMs, speaksFor } from './territories';
import { threadStatus } from './threadStatus';

/** What each relay that takes in a coastal place means for it. */
export function relayStatuses(relays: readonly Relay[], place: Place): CoastStatus[] {
  const county = lazy(() => countyAt(place) ?? '');
  const state = lazy(() => stateAt(place)?.code ?? '');
  return relays.flatMap((relay): CoastStatus[] => {
    const { level, band, counties, zones, listed } = relay;
    if (counties.some((fips) => outlineCodeOf(fips) === county())) {
      return [listed ? { level, band, relay } : { level: 'none', why: 'lapsed', relay }];
    }
    const mayInclude = listed && counties.length === 0 && zones.some((zone) => zone.slice(0, 2) === state());
    return mayInclude ? [{ level: 'unknown', relay }] : [];
  });
}

const UNNAMED: CoastStatus = { level: 'none', why: 'unnamed' };
/** Below every level. One thread's ending is no all-clear while another is in doubt or has fallen silent. */
const WEIGHTS = { unknown: 0, lapsed: -1, ended: -2, below: -3, unnamed: -4 };

function weightOf(status: CoastStatus): number {
  if (status.level === 'none') return WEIGHTS[status.why];
  return status.level === 'unknown' ? WEIGHTS.unknown : rankOf(dangerOf(status));
}

const isLocal = ({ thread }: CoastStatus) => Number(thread !== undefined && !isInternational(regionOf(thread.product)));
const issuedMsOf = ({ bulletin }: CoastStatus) => bulletin?.issuedMs ?? 0;
const weightiestFirst = (a: CoastStatus, b: CoastStatus) =>
  weightOf(b) - weightOf(a) || isLocal(b) - isLocal(a) || issuedMsOf(b) - issuedMsOf(a);

/** An alert under a product code that is not known could be for any coast of its ocean. */
function doubtFromUnknownProduct(thread: Thread, place: Place): CoastStatus[] {
  if (regionOf(thread.product) || coastsInForce(thread).length === 0) return [];
  const bulletin = currentOf(thread)!;
  const ocean = oceanAt(bulletin.origin);
  return shoresOf(place).some((shore) => !ocean || shore.ocean === ocean)
    ? [{ level: 'unknown', thread, bulletin }]
    : [];
}

function workOutStatus(messages: TsunamiMessages, place: Place): CoastStatus {
  if (shoresOf(place).length === 0) return UNNAMED;
  const concerning = messages.threads.flatMap((thread) => {
    const region = regionOf(thread.product);
    const shores = shoresOf(place).filter((shore) => speaksFor(region, shore));
    return region && shores.length > 0 ? [{ thread, served: { region, place, shores } }] : [];
  });
  const regionalMs = lastRegionalWordMs(messages, shoresOf(place));
  const fromCenters = concerning.flatMap(({ thread, served }) => {
    const isOverridden = isInternational(served.region) && regionalMs > -Infinity;
    const shores = served.shores.filter((shore) => !isOverridden || !homeRegionOf(shore));
    return shores.length > 0 ? [threadStatus(thread, { ...served, shores })] : [];
  });
  const newerRelays = messages.relays.filter(({ issuedMs }) => issuedMs > regionalMs);
  const doubts = messages.threads.flatMap((thread) => doubtFromUnknownProduct(thread, place));
  const status = [...fromCenters, ...doubts, ...relayStatuses(newerRelays, place)].sort(weightiestFirst)[0] ?? UNNAMED;
  const bulletins = concerning.flatMap(({ thread }) => thread.bulletins);
  const newerUnread = fromCenters.find((each) => each.newerUnread)?.newerUnread;
  return { ...status, newerUnread, nearestSite: nearestForecast(bulletins, place) };
}

const statusesOf = memoizeWeak((messages: TsunamiMessages) =>
  memoizeWeak((place: Place) => workOutStatus(messages, place)),
);

/** What one tsunami means for one place, going by its coast and not by its distance from the origin. */
export const coastStatus = (messages: TsunamiMessages, place: Place): CoastStatus => statusesOf(messages)(place);
