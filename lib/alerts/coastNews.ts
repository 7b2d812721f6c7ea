import { distanceKm } from '@lib/geo/distance';
import { dangerOf } from '@lib/tsunami/coastStatus';
import { rankOf, scoreOf } from '@lib/tsunami/levels';
import type { MyCoast } from '@lib/tsunami/myCoasts';
import type { CoastTold } from './log';

export type CoastNews = CoastTold['news'];

/** A level can also drop because a center was switched off or fell silent. Only a newer bulletin is good news. */
function isIssuersWord({ event, status }: MyCoast, last: CoastTold): boolean {
  const toldBy = event.dossier?.threads.find(({ id }) => id === last.threadId);
  return (last.threadId === undefined || toldBy?.lapsed === false) && (status.bulletin?.issuedMs ?? 0) >= last.issuedMs;
}

/** What there is to tell a place about a tsunami, given what it has been told, oldest first. */
export function coastNews(
  coast: MyCoast,
  told: readonly CoastTold[],
  limits: { score: number; radiusKm: number },
): CoastNews | undefined {
  const { event, place, status } = coast;
  const danger = dangerOf(status);
  const last = told.at(-1);

  if (danger && rankOf(danger) > rankOf(last?.danger))
    return scoreOf(danger) >= limits.score || last?.danger ? 'raised' : undefined;
  if (last?.danger) {
    if (!isIssuersWord(coast, last)) return undefined;
    if (danger) return rankOf(danger) < rankOf(last.danger) ? 'lowered' : undefined;
    return status.level === 'none' && status.why === 'ended' ? 'ended' : undefined;
  }
  if (status.level === 'unknown') return told.some(({ news }) => news === 'unknown') ? undefined : 'unknown';
  if (status.level !== 'none' || status.why === 'lapsed') return undefined;
  if (last?.news === 'unknown') return isIssuersWord(coast, last) ? status.why : undefined;
  const isNear = event.status === 'open' && distanceKm(event, place) <= limits.radiusKm;
  return !last && isNear && status.why === 'unnamed' ? 'unnamed' : undefined;
}
