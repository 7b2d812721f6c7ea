import { isMarineZone } from '@lib/geo/usAreas';
import {
  coastsInForce,
  currentOf,
  newestOf,
  type AlertedCoast,
  type Bulletin,
  type Relay,
  type Thread,
  type TsunamiMessages,
} from '@lib/model/bulletin';
import { rankOf } from '@lib/model/tsunamiLevels';
import { isInternational, regionOf, type RegionId } from '@lib/model/tsunamiProducts';
import { memoizeWeak } from '@lib/util/memoize';
import { MINUTE } from '@lib/util/time';
import { areasNamed } from './coast/placeNames';
import { homeRegionOf } from './coast/territories';

/** The weather service sends its copy a little after the bulletin itself, in one message for each level. */
const RELAY_LAG_MS = 5 * MINUTE;

/** Whether a relay is the issuer's next message, and not a copy or another part of the same one. */
export const isNextMessage = (relay: Relay, { issuedMs }: Bulletin | Relay) => relay.issuedMs > issuedMs + RELAY_LAG_MS;

/** The bulletins that have set or ended a level in a regional product. */
export const regionalBulletins = ({ threads }: TsunamiMessages, region: RegionId | undefined) =>
  threads
    .filter(({ product }) => region && regionOf(product) === region)
    .flatMap(({ bulletins }) => bulletins)
    .filter(({ kind }) => kind === 'alert' || kind === 'ended');

/** From a regional product's first alert or cancellation on, the international forecast does not apply to its coast. */
export const hasRegionalMessage = (messages: TsunamiMessages, region: RegionId | undefined) =>
  messages.relays.some((relay) => relay.region === region) || regionalBulletins(messages, region).length > 0;

const zonesOf = ({ stretch }: AlertedCoast) => stretch?.zones ?? [];

/** Waters are left out, since a relay for waters alone is never read. */
function areAllAmong(zones: readonly string[], others: readonly string[]): boolean {
  const ashore = zones.filter((zone) => !isMarineZone(zone));
  return ashore.length > 0 && ashore.every((zone) => others.includes(zone));
}

function restates(bulletin: Bulletin, relay: Relay): boolean {
  if (isNextMessage(relay, bulletin) || bulletin.coasts.some(({ partial }) => partial)) return false;
  if (relay.issuedMs <= bulletin.issuedMs || relay.state === 'ended') return true;
  // The first bulletins come minutes apart, so what closely follows one is its copy only if it says the same.
  const alike = bulletin.coasts.filter(({ level }) => level === relay.level).map(zonesOf);
  return alike.some((zones) => zones.length === 0) || areAllAmong(relay.zones, alike.flat());
}

/** Whether a later bulletin is known to have dropped every one of a relay's zones. */
export function leavesOut({ kind, issuedMs, coasts }: Bulletin, relay: Relay): boolean {
  const isElsewhere = (zones: readonly string[]) =>
    zones.length > 0 && !zones.some((zone) => !isMarineZone(zone) && relay.zones.includes(zone));
  return (kind === 'alert' || kind === 'ended') && issuedMs > relay.issuedMs && coasts.map(zonesOf).every(isElsewhere);
}

const zonesOfAll = (relays: readonly Relay[]) => relays.flatMap(({ zones }) => zones);

const replaces = (next: Relay, relay: Relay) =>
  isNextMessage(next, relay) ||
  (next.issuedMs > relay.issuedMs && next.state !== 'ended' && rankOf(next) > rankOf(relay));

/** The relays that are the issuer's last message somewhere: neither a bulletin nor later relays have taken their place. */
export const currentRelays = memoizeWeak((messages: TsunamiMessages) =>
  messages.relays.filter(
    (relay) =>
      !regionalBulletins(messages, relay.region).some((bulletin) => restates(bulletin, relay)) &&
      !areAllAmong(relay.zones, zonesOfAll(messages.relays.filter((next) => replaces(next, relay)))),
  ),
);

/** Whether a place that an international thread names goes by its own regional product. */
export function isOverridden(messages: TsunamiMessages, { product }: Thread, name: string): boolean {
  const region = regionOf(product);
  const ocean = region === 'pacific' ? 'pacific' : 'atlantic';
  const areas = isInternational(region) ? areasNamed(name) : [];
  return areas.length > 0 && areas.every((area) => hasRegionalMessage(messages, homeRegionOf({ area, ocean })));
}

/** A thread's coasts, without those that a regional product or a later relay speaks for. */
function currentCoasts(messages: TsunamiMessages, thread: Thread): AlertedCoast[] {
  return coastsInForce(thread).flatMap((coast) => {
    if (coast.places?.length) {
      const places = coast.places.filter((name) => !isOverridden(messages, thread, name));
      return places.length > 0 || coast.partial ? { ...coast, places } : [];
    }
    const later = currentRelays(messages).filter((relay) => isNextMessage(relay, currentOf(thread)!));
    return areAllAmong(zonesOf(coast), zonesOfAll(later)) ? [] : coast;
  });
}

interface AlertInForce {
  coast: AlertedCoast;
  region?: RegionId;
  /** Left out where a relay stands in. */
  thread?: Thread;
  /** The page with its issuer's newest message. */
  url: string;
}

/** Everything in force, highest first. */
export const alertsInForce = memoizeWeak((messages: TsunamiMessages): AlertInForce[] => {
  const fromCenters = messages.threads.flatMap((thread) => {
    const grounds = { thread, region: regionOf(thread.product), url: newestOf(thread).url };
    return currentCoasts(messages, thread).map((coast) => ({ ...grounds, coast }));
  });
  const relayed = currentRelays(messages)
    .filter(({ state }) => state === 'inForce')
    .map(({ level, name, zones, region, url }) => ({ coast: { level, stretch: { name, zones } }, region, url }));
  return [...fromCenters, ...relayed].sort((a, b) => rankOf(b.coast) - rankOf(a.coast));
});
