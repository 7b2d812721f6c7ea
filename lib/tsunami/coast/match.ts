import { coastsInForce, currentOf, type Thread, type TsunamiMessages } from '@lib/model/bulletin';
import { isInternational, regionOf } from '@lib/model/tsunamiProducts';
import { memoizeWeak } from '@lib/util/memoize';
import { MINUTE } from '@lib/util/time';
import { alertsInForce, isNextMessage, regionalBulletins, currentRelays } from '../inForce';
import { oceanAt } from './areas';
import type { ServedPlace } from './coverage';
import { endsRelayedLevel, relayForecast, relaysAt, statusOfRelay } from './relays';
import { shoresOf, type Place } from './shores';
import { nearestForecast } from './sites';
import { dangerOf, isRegional, weightOf, type CoastStatus } from './status';
import { homeRegionOf, speaksFor } from './territories';
import { threadStatus } from './threadStatus';

const UNNAMED: CoastStatus = { level: 'none', why: 'unnamed' };

const isLocal = ({ thread }: CoastStatus) => Number(thread !== undefined && isRegional(thread));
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

/** Where relays have left nothing of a product in force, that holds beyond their counties too: in Tortola, say. */
function unlessAllOver(status: CoastStatus, messages: TsunamiMessages): CoastStatus {
  const region = status.thread && regionOf(status.thread.product);
  const relay = currentRelays(messages).find((each) => each.region === region);
  const isOver = relay && dangerOf(status) && !alertsInForce(messages).some((alert) => alert.region === region);
  return isOver ? { ...statusOfRelay(relay), newerUnread: status.newerUnread } : status;
}

/** What a thread means for a place, given the relays of its product. */
function statusFrom(thread: Thread, served: ServedPlace, messages: TsunamiMessages): CoastStatus {
  const status = threadStatus(thread, served);
  if (status.level !== 'none' || status.why !== 'unnamed') return unlessAllOver(status, messages);
  return endsRelayedLevel(status.bulletin!, messages, served) ? { ...status, why: 'ended' } : status;
}

/** The status that holds, of those that the centers' threads and the current relays give a place. */
function decide(
  fromCenters: readonly CoastStatus[],
  { sure: relays, possible }: ReturnType<typeof relaysAt>,
): CoastStatus {
  const relayed = [
    ...relays.map(statusOfRelay),
    ...possible.map((relay): CoastStatus => ({ level: 'unknown', relay })),
  ];
  const current = fromCenters.filter(
    ({ thread, bulletin }) =>
      !relays.some((relay) => thread && bulletin && (!isRegional(thread) || isNextMessage(relay, bulletin))),
  );
  // A relay, whose time is given to the minute, says what an unread bulletin of its own time or before would have.
  const newerUnread = fromCenters
    .flatMap((status) => status.newerUnread ?? [])
    .sort((a, b) => Number(isRegional(b.thread)) - Number(isRegional(a.thread)))
    .find(({ thread, bulletin }) =>
      relays.every((relay) => isRegional(thread) && relay.issuedMs < bulletin.issuedMs - MINUTE),
    );
  const isAnswered = (status: CoastStatus) => status.level === 'unknown' && status.newerUnread && !newerUnread;
  const [status = UNNAMED] = [...current.filter((each) => !isAnswered(each)), ...relayed].sort(weightiestFirst);
  return newerUnread && status.level === 'none'
    ? { level: 'unknown', ...newerUnread, newerUnread }
    : { ...status, newerUnread };
}

function workOutStatus(messages: TsunamiMessages, place: Place): CoastStatus {
  if (shoresOf(place).length === 0) return UNNAMED;
  const concerning = messages.threads.flatMap((thread) => {
    const region = regionOf(thread.product);
    const shores = shoresOf(place).filter((shore) => speaksFor(region, shore));
    return region && shores.length > 0 ? [{ thread, served: { region, place, shores } }] : [];
  });
  const fromCenters = concerning.flatMap(({ thread, served }) => {
    const shores = served.shores.filter(
      (shore) => !isInternational(served.region) || regionalBulletins(messages, homeRegionOf(shore)).length === 0,
    );
    return shores.length > 0 ? [statusFrom(thread, { ...served, shores }, messages)] : [];
  });
  const doubts = messages.threads.flatMap((thread) => doubtFromUnknownProduct(thread, place));
  const status = decide([...fromCenters, ...doubts], relaysAt(messages, place));

  const bulletins = concerning.flatMap(({ thread }) => thread.bulletins);
  const forecast = nearestForecast(bulletins, place);
  const isTimedBySite = forecast?.km !== undefined && forecast.arrivalMs !== undefined;
  const relayed = status.relay && !isTimedBySite ? relayForecast(status.relay, place) : undefined;
  return { ...status, nearestSite: relayed ?? forecast };
}

const statusesOf = memoizeWeak((messages: TsunamiMessages) =>
  memoizeWeak((place: Place) => workOutStatus(messages, place)),
);

/** What one tsunami means for one place, going by its coast and not by its distance from the origin. */
export const coastStatus = (messages: TsunamiMessages, place: Place): CoastStatus => statusesOf(messages)(place);
