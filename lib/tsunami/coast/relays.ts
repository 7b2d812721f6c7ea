import { describePoint } from '@lib/geo/towns';
import { countyAt, outlineCodeOf, stateAt } from '@lib/geo/usAreas';
import type { Bulletin, Relay, TsunamiMessages } from '@lib/model/bulletin';
import { foldText } from '@lib/util/text';
import { currentRelays, isNextMessage, leavesOut } from '../inForce';
import type { ServedPlace } from './coverage';
import { watersAt } from './namedWaters';
import { shoresOf, type Place, type Shore } from './shores';
import { SAME_PLACE_KM, type Forecast } from './sites';
import type { CoastStatus } from './status';
import { stretchCover, type Cover } from './stretches';
import { homeRegionOf } from './territories';

/** A relay lists every county that its zones touch. Its break points say which of their shores it means. */
function relayCover({ region, stretch, counties, zones }: Relay, place: Place, shores: readonly Shore[]): Cover {
  const served = shores.filter((shore) => homeRegionOf(shore) === region);
  const isMeant = (shore: Shore) => !stretch || stretchCover(stretch, shore, place) !== 'no';
  if (counties.length === 0)
    return served.some(isMeant) && zones.some((zone) => zone.slice(0, 2) === stateAt(place)?.code) ? 'maybe' : 'no';

  const listed = counties.map(outlineCodeOf);
  const inCounties = served.filter((shore) => [place, shore].some((point) => listed.includes(countyAt(point) ?? '')));
  if (inCounties.some(isMeant)) return 'yes';
  // A headline need not name the inner waters that its zones take in.
  return inCounties.some((shore) => watersAt(place, shore)?.inner) ? 'maybe' : 'no';
}

export const statusOfRelay = (relay: Relay): CoastStatus =>
  relay.state === 'inForce' ? { level: relay.level, relay } : { level: 'none', why: relay.state, relay };

/** The current relays that take in a place, and those that may. A later one for any of the same zones prevails. */
export function relaysAt(messages: TsunamiMessages, place: Place, shores = shoresOf(place)) {
  const relays = currentRelays(messages);
  const covers = relays.map((relay) => relayCover(relay, place, shores));
  const sure = relays.filter((_, index) => covers[index] === 'yes');
  const possible = relays.filter(({ state }, index) => covers[index] === 'maybe' && state === 'inForce');
  const isReplaced = (relay: Relay) =>
    sure.some((next) => isNextMessage(next, relay) && next.zones.some((zone) => relay.zones.includes(zone)));
  return { sure: sure.filter((relay) => !isReplaced(relay)), possible };
}

/** Whether a bulletin ends a level that the place had from a relay, though no bulletin at hand ever set it. */
export const endsRelayedLevel = (
  bulletin: Bulletin,
  { relays }: TsunamiMessages,
  { region, place, shores }: ServedPlace,
) =>
  relays.some(
    (relay) => relay.region === region && leavesOut(bulletin, relay) && relayCover(relay, place, shores) === 'yes',
  );

/** A relay's sites have only names, so a place outside their towns is given the earliest time that it states. */
export function relayForecast({ name, arrivals, earliestArrivalMs }: Relay, place: Place): Forecast | undefined {
  const { town = '', townKm: km = Infinity } = describePoint(place);
  const own = km <= SAME_PLACE_KM && arrivals.find((site) => foldText(site.name) === foldText(town));
  if (own) return { ...own, km };
  return earliestArrivalMs === undefined ? undefined : { name, arrivalMs: earliestArrivalMs };
}
