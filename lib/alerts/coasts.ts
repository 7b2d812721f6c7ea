import type { HazardEvent } from '@lib/events/model';
import { relativeTime } from '@lib/format/time';
import type { Units } from '@lib/format/units';
import { dotted, nameList } from '@lib/format/words';
import { distanceKm } from '@lib/geo/distance';
import { placesOf } from '@lib/places/place';
import { SOURCES } from '@lib/sources/profiles';
import { dangerOf, issuerOf } from '@lib/tsunami/coastStatus';
import { rankOf, severityOfDanger, type Danger } from '@lib/tsunami/levels';
import { coastsOf, type MyCoast } from '@lib/tsunami/myCoasts';
import { coastHeadline, ENDED, levelName, MAY_BE_INCLUDED, NO_ALL_CLEAR, whatToDo } from '@lib/tsunami/wording';
import type { Candidate, Circumstances } from './circumstances';
import { coastNews, type CoastNews } from './coastNews';
import { entriesAbout, logEntryFor } from './log';
import { alertScores } from './thresholds';

/** Beyond this there is time to read the bulletin, so a doubt need not wake anyone. */
const LOUD_DOUBT_KM = 1000;

interface Telling extends MyCoast {
  news: CoastNews;
  before?: Danger;
}

function wordsFor({ news, status, before }: Telling, places: string, units: Units) {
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

function candidateFor(tellings: readonly Telling[], { settings, now }: Circumstances): Candidate {
  const [first] = tellings as [Telling];
  const { event, status, news } = first;
  const places = tellings.map(({ place }) => place.name);
  const km = Math.min(...tellings.map(({ place }) => distanceKm(event, place)));
  const danger = dangerOf(status);
  return {
    event,
    places,
    km,
    neverFolded: true,
    urgency: news === 'raised' ? rankOf(danger) : 0,
    entries: tellings.map((telling) => {
      const coast = {
        news,
        danger,
        threadId: telling.status.thread?.id,
        issuedMs: issuerOf(telling.status, event).issuedMs,
      };
      return logEntryFor(event, now, { placeIds: [telling.place.id], coast });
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

function candidatesFor(event: HazardEvent, circumstances: Circumstances): Candidate[] {
  const { settings, log } = circumstances;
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
  const alike = new Map<string, Telling[]>();
  for (const coast of coastsOf([event], places)) {
    const told = toldTo(coast.place);
    const news = coastNews(coast, told, limits);
    const before = told.at(-1)?.danger;
    const key = `${news} ${rankOf(dangerOf(coast.status) ?? before)}`;
    if (news) alike.set(key, [...(alike.get(key) ?? []), { ...coast, news, before }]);
  }
  return [...alike.values()].map((tellings) => candidateFor(tellings, circumstances));
}

/** Tsunamis reach a place by its coast, however far away they began. */
export const coastCandidates = (circumstances: Circumstances): Candidate[] =>
  circumstances.catalog.shelves.tsunami?.ranked.flatMap((event) => candidatesFor(event, circumstances)) ?? [];
