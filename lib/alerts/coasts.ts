import { coastsOf, type MyCoast } from '@lib/catalog/myCoasts';
import { distanceKm } from '@lib/geo/distance';
import { placesOf } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { SOURCES } from '@lib/model/sources';
import { rankOf, scoreOf, severityOfDanger, type Danger } from '@lib/model/tsunamiLevels';
import { coastHeadline, ENDED, levelName, MAY_BE_INCLUDED, NO_ALL_CLEAR, whatToDo } from '@lib/model/tsunamiWording';
import { dangerOf, issuerOf } from '@lib/tsunami/coast/status';
import { dotted, nameList } from '@lib/util/text';
import { relativeTime } from '@lib/util/time';
import type { Units } from '@lib/util/units';
import type { Candidate, AlertContext } from './candidate';
import { entriesAbout, logEntryFor, type CoastTold } from './log';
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
  if (status.level !== 'none' || status.why === 'lapsed') return undefined;
  if (last?.news === 'unknown') return isIssuersWord(coast, last) ? status.why : undefined;
  const isNear = event.status === 'open' && distanceKm(event, place) <= limits.radiusKm;
  return !last && isNear && status.why === 'unnamed' ? 'unnamed' : undefined;
}

/** Beyond this there is time to read the bulletin, so a doubt need not wake anyone. */
const LOUD_DOUBT_KM = 1000;

interface CoastUpdate extends MyCoast {
  news: CoastNews;
  before?: Danger;
}

function wordsFor({ news, status, before }: CoastUpdate, places: string, units: Units) {
  const danger = dangerOf(status);
  if (danger) {
    const lowered = danger.level === before?.level ? 'Lower forecast: ' : 'Lowered to ';
    return {
      title: `${news === 'lowered' ? lowered : ''}${coastHeadline(danger, places)}`,
      advice: whatToDo(danger, units),
      reason:
        news === 'lowered'
          ? 'The level that you were told of was lowered.'
          : 'A bulletin set this level for your coast.',
    };
  }
  if (news === 'ended') {
    return {
      title: `${before ? levelName(before.level) : 'Tsunami alert'} ended for ${places}`,
      advice: ENDED,
      reason: 'The issuer ended the alert that you were told of.',
    };
  }
  return news === 'unknown'
    ? {
        title: coastHeadline(undefined, places),
        advice: MAY_BE_INCLUDED,
        reason: 'A bulletin for your ocean could not be fully read.',
      }
    : {
        title: `Tsunami bulletins do not name ${places}`,
        advice: NO_ALL_CLEAR,
        reason: 'A tsunami could have concerned you, and the bulletins do not name your coast.',
      };
}

function candidateFor(updates: readonly CoastUpdate[], { settings, now }: AlertContext): Candidate {
  const [first] = updates as [CoastUpdate];
  const { event, status, news } = first;
  const places = updates.map(({ place }) => place.name);
  const km = Math.min(...updates.map(({ place }) => distanceKm(event, place)));
  const danger = dangerOf(status);
  return {
    event,
    places,
    km,
    neverFolded: true,
    urgency: news === 'raised' ? rankOf(danger) : 0,
    entries: updates.map((update) => {
      const coast = {
        news,
        danger,
        threadId: update.status.thread?.id,
        issuedMs: issuerOf(update.status, event).issuedMs,
      };
      return logEntryFor(event, now, { placeIds: [update.place.id], coast });
    }),
    word() {
      const { title, advice, reason } = wordsFor(first, nameList(places, Infinity), settings.units);
      const { source, issuedMs } = issuerOf(status, event);
      return {
        title,
        body: `${advice} ${dotted(event.title, relativeTime(issuedMs, now), SOURCES[source].shortName)}`,
        reason,
        quiet: news !== 'raised' && !(news === 'unknown' && km <= LOUD_DOUBT_KM),
        severity: danger ? severityOfDanger(danger) : 'moderate',
      };
    },
  };
}

function candidatesFor(event: HazardEvent, context: AlertContext): Candidate[] {
  const { settings, log } = context;
  const limits = { score: alertScores(settings).tsunami, radiusKm: settings.nearbyRadiusKm };
  const entries = entriesAbout(log, event);
  const toldTo = ({ id }: { id: string }) =>
    entries.flatMap(({ placeIds, coast }) => (coast && placeIds.includes(id) ? coast : []));
  const awaitsEnd = (place: { id: string }) =>
    ['raised', 'lowered', 'unknown'].includes(toldTo(place).at(-1)?.news ?? '');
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
    if (news) alike.set(key, [...(alike.get(key) ?? []), { ...coast, news, before }]);
  }
  return [...alike.values()].map((updates) => candidateFor(updates, context));
}

/** Tsunamis reach a place by its coast, however far away they began. */
export const coastCandidates = (context: AlertContext): Candidate[] =>
  context.catalog.groups.tsunami?.ranked.flatMap((event) => candidatesFor(event, context)) ?? [];
