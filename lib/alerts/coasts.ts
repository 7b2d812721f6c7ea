import { coastsOf, type MyCoast } from '@lib/catalog/myCoasts';
import { distanceKm } from '@lib/geo/distance';
import { placesOf, type Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { rankOf, scoreOf } from '@lib/model/tsunamiLevels';
import { dangerOf, issuerOf } from '@lib/tsunami/coast/status';
import type { AlertContext, Candidate } from './candidate';
import { entriesAbout, lastingId, logEntryFor, wasToldTo } from './log';
import { placeTold, type CoastTold } from './notice';
import { alertScores } from './thresholds';

type CoastNews = CoastTold['news'];

/** A level can also drop because a center was switched off or fell silent. Only a newer bulletin is good news. */
function isIssuersWord({ event, status }: MyCoast, last: CoastTold): boolean {
  const toldBy = event.messages?.threads.find(({ id }) => id === last.threadId);
  return (last.threadId === undefined || toldBy?.lapsed === false) && (status.bulletin?.issuedMs ?? 0) >= last.issuedMs;
}

/** What there is to tell a place about a tsunami, given what it has been told, oldest first. */
function coastNews(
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
  if (status.level !== 'none' || status.why === 'lapsed' || status.why === 'below') return undefined;
  if (last?.news === 'unknown') return isIssuersWord(coast, last) ? status.why : undefined;
  const isNear = event.status === 'open' && distanceKm(event, place) <= limits.radiusKm;
  return !last && isNear && status.why === 'unnamed' ? 'unnamed' : undefined;
}

interface CoastUpdate extends MyCoast {
  news: CoastNews;
  /** What the place has been told so far, oldest first. */
  told: readonly CoastTold[];
}

function candidateFor(updates: readonly CoastUpdate[], now: number): Candidate {
  const notices = updates.map(({ event, place, status, news, told }) => {
    const { source, issuedMs } = issuerOf(status, event);
    const before = told.at(-1)?.danger;
    const coast = { news, danger: dangerOf(status), before, source, threadId: status.thread?.id, issuedMs };
    return { event, places: [placeTold(place, distanceKm(event, place))], coast };
  });
  const { event, coast } = notices[0]!;
  // A level can come back, so each place's news is numbered.
  const turns = updates.map(({ place, told }) => `${lastingId(place)} ${told.length}`).sort();
  return {
    notice: { event, coast, places: notices.flatMap(({ places }) => places) },
    key: [coast.news, rankOf(coast.danger), ...turns].join(),
    neverFolded: true,
    urgency: coast.news === 'raised' ? rankOf(coast.danger) : 0,
    entries: notices.map((notice) => logEntryFor(notice, now)),
  };
}

function candidatesFor(event: HazardEvent, context: AlertContext): Candidate[] {
  const { settings, log } = context;
  const limits = { score: alertScores(settings).tsunami, radiusKm: settings.nearbyRadiusKm };
  const entries = entriesAbout(log, event);
  const toldTo = (place: Place) =>
    entries.flatMap((entry) => (entry.coast && entry.places.some((told) => wasToldTo(place, told)) ? entry.coast : []));
  const awaitsEnd = (place: Place) => ['raised', 'lowered', 'unknown'].includes(toldTo(place).at(-1)?.news ?? '');
  const places = placesOf(settings).filter(
    (place) => limits.score < Infinity && (event.status === 'open' || awaitsEnd(place)),
  );

  // Places with the same news share one notification.
  const alike = new Map<string, CoastUpdate[]>();
  for (const coast of coastsOf([event], places)) {
    const told = toldTo(coast.place);
    const news = coastNews(coast, told, limits);
    const before = told.at(-1)?.danger;
    const key = `${news} ${rankOf(dangerOf(coast.status) ?? before)}`;
    if (news) alike.set(key, [...(alike.get(key) ?? []), { ...coast, news, told }]);
  }
  return [...alike.values()].map((updates) => candidateFor(updates, context.now));
}

/** Tsunamis reach a place by its coast, however far away they began. */
export const coastCandidates = (context: AlertContext): Candidate[] =>
  context.catalog.groups.tsunami?.ranked.flatMap((event) => candidatesFor(event, context)) ?? [];
