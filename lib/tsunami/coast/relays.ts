import { lazy } from '@lib/async/remember';
import { countyAt, outlineCodeOf, stateAt } from '@lib/geo/usAreas';
import type { Relay } from '../bulletin';
import type { CoastStatus } from '../coastStatus';
import type { Place } from './shores';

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
