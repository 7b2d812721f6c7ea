import type { MyCoast } from '@lib/catalog/myCoasts';
import { distanceKm } from '@lib/geo/distance';
import { currentOf, type Thread } from '@lib/model/bulletin';
import { rankOf, scoreOf } from '@lib/model/tsunamiLevels';
import { dangerOf, isRegional, issuerOf } from '@lib/tsunami/coast/status';
import { isAlertThread } from '@lib/tsunami/event';
import type { CoastTold } from './notice';

type News = CoastTold['news'];

interface Limits {
  score: number;
  radiusKm: number;
}

const lastReadMs = (thread: Thread) => currentOf(thread)?.issuedMs ?? 0;

/** A level can also drop because a source was switched off or its cache lost. Good news comes only from the issuer. */
function isFromIssuer({ event, status }: MyCoast, last: CoastTold, sinceMs = last.issuedMs): boolean {
  const { thread, relay } = status;
  const regionalMs =
    relay?.issuedMs ?? (thread && isRegional(thread) && isAlertThread(thread) ? lastReadMs(thread) : 0);
  const toldBy = event.messages?.threads.find(({ id }) => id === last.threadId);
  if (!toldBy || isRegional(toldBy)) return regionalMs >= sinceMs;
  return regionalMs > 0 || ((thread === toldBy || !toldBy.lapsed) && lastReadMs(toldBy) >= sinceMs);
}

/** Whether the place was left under a level or in doubt, and so is owed the outcome. */
export const awaitsEnd = (last: CoastTold | undefined) => Boolean(last?.danger ?? last?.news === 'unknown');

/** How what the place was last told has eased, if it has. */
function easingOf(coast: MyCoast, last: CoastTold): News | undefined {
  const { status } = coast;
  if (status.level === 'unknown') return undefined;
  if (status.level !== 'none')
    return rankOf(dangerOf(status)) < rankOf(last.danger) && isFromIssuer(coast, last) ? 'lowered' : undefined;
  if (status.why === 'lapsed') return 'lapsed';
  // Going unnamed undoes a level only in a bulletin that is later than it.
  const sinceMs = last.issuedMs + (status.why === 'unnamed' && last.danger ? 1 : 0);
  return isFromIssuer(coast, last, sinceMs) ? status.why : undefined;
}

/** However many bulletins in a row cannot be read, that is said once. */
function hasHeardOfUnread({ event, status }: MyCoast, told: readonly CoastTold[]): boolean {
  const readMs = status.thread ? lastReadMs(status.thread) : issuerOf(status, event).issuedMs;
  const url = status.newerUnread?.bulletin.url;
  return told.some(({ unread }) => unread && (unread.issuedMs > readMs || unread.url === url));
}

function newsOf(coast: MyCoast, told: readonly CoastTold[], limits: Limits): News | undefined {
  const { event, place, status } = coast;
  const danger = dangerOf(status);
  const last = told.at(-1);
  if (danger && rankOf(danger) > rankOf(last?.danger) && (scoreOf(danger) >= limits.score || last?.danger))
    return 'raised';
  const easing = last && awaitsEnd(last) && easingOf(coast, last);
  if (easing) return easing;
  if (last?.danger) return status.newerUnread && !hasHeardOfUnread(coast, told) ? 'unread' : undefined;

  // Under a level that is below the threshold, a bulletin that cannot be read may be the one that passes it.
  if (status.level === 'unknown' || status.newerUnread)
    return told.filter(awaitsEnd).at(-1)?.news === 'unknown' ? undefined : 'unknown';
  if (last || status.level !== 'none' || status.why === 'ended' || status.why === 'lapsed') return undefined;
  return event.tsunami?.inForce && distanceKm(event, place) <= limits.radiusKm ? status.why : undefined;
}

/** What there is to tell a place about a tsunami, given what its coast has been told, oldest first. */
export function coastNews(coast: MyCoast, told: readonly CoastTold[], limits: Limits): CoastTold | undefined {
  const news = newsOf(coast, told, limits);
  if (!news) return undefined;
  const { event, status } = coast;
  const { source, issuedMs } = issuerOf(status, event);
  const bulletin = status.newerUnread?.bulletin;
  const unread = bulletin && { url: bulletin.url, issuedMs: bulletin.issuedMs };
  const last = told.at(-1);
  if (last && news === 'unread') return { ...last, news, before: last.danger, unread };
  const danger = news === 'unknown' ? undefined : dangerOf(status);
  return { news, danger, before: last?.danger, source, threadId: status.thread?.id, issuedMs, unread };
}
