import { createReport } from '@lib/events/report';
import { newestOf, type Thread, type TsunamiMessages } from '@lib/model/bulletin';
import type { Attribution, HazardEvent, TsunamiState } from '@lib/model/event';
import { SOURCE_IDS, type SourceId } from '@lib/model/sources';
import { highest, scoreOf, type Danger } from '@lib/model/tsunamiLevels';
import { isInformationProduct, regionOf } from '@lib/model/tsunamiProducts';
import { levelName } from '@lib/model/tsunamiWording';
import { compareText, nameList } from '@lib/util/text';
import { alertsInForce, currentRelays } from './inForce';

/** A thread that has set a level, or by its product would have. */
export const isAlertThread = ({ product, bulletins }: Thread) =>
  bulletins.some(
    ({ kind }) =>
      kind === 'alert' || (kind !== 'information' && regionOf(product) !== undefined && !isInformationProduct(product)),
  );

const isUnread = (thread: Thread) => !thread.lapsed && newestOf(thread).kind === 'unread';

function stateOf(messages: TsunamiMessages): TsunamiState {
  const worst = alertsInForce(messages)[0]?.coast;
  if (worst) return { inForce: { level: worst.level, band: worst.band } };
  const threads = messages.threads.filter(isAlertThread);
  if (threads.some(isUnread)) return { otherwise: 'unread' };
  const fellSilent =
    threads.some(({ lapsed }) => lapsed) || currentRelays(messages).some(({ state }) => state === 'lapsed');
  return { otherwise: fellSilent ? 'lapsed' : 'ended' };
}

function peakOf({ threads, relays }: TsunamiMessages) {
  const reached = threads.flatMap(({ center, bulletins }) =>
    bulletins.flatMap(({ coasts }) => coasts.map(({ level, band }) => ({ level, band, source: center }))),
  );
  return highest<Danger & { source: SourceId }>([...reached, ...relays]);
}

function workingOf(peak: Danger): string {
  const withWaves =
    peak.level === 'threat' && scoreOf(peak) === scoreOf({ level: 'warning' }) ? ' with high waves forecast' : '';
  return `The highest level reached is a ${levelName(peak.level)}${withWaves}, which scores ${scoreOf(peak)}`;
}

const byRightToLead = (a: Thread, b: Thread) =>
  SOURCE_IDS.indexOf(a.center) - SOURCE_IDS.indexOf(b.center) ||
  compareText(a.eventId, b.eventId) ||
  newestOf(b).issuedMs - newestOf(a).issuedMs;

/** The page of the most pressing of these threads, so that one coast's cancellation never speaks for another coast. */
function pageOf(threads: readonly Thread[], messages: TsunamiMessages): string {
  const inForce = alertsInForce(messages).find(({ thread }) => thread && threads.includes(thread))?.thread;
  return newestOf(inForce ?? threads.find(isUnread) ?? threads.find(({ lapsed }) => lapsed) ?? threads[0]!).url;
}

/** The leading source's own page. A tsunami's `sourceUrl` is that of its highest level, whoever issued it. */
export function leadingPageOf({ source, sourceUrl, messages }: HazardEvent): string {
  const own = messages?.threads.filter((thread) => thread.center === source && isAlertThread(thread)) ?? [];
  return messages && own.length > 0 ? pageOf(own.sort(byRightToLead), messages) : sourceUrl;
}

/** One event for a tsunami, from the centers' threads and the weather service's reports that relay them. */
export function tsunamiEvent(threads: readonly Thread[], relayReports: readonly HazardEvent[] = []): HazardEvent {
  const messages = { threads, relays: relayReports.flatMap((report) => report.messages?.relays ?? []) };
  const alerting = threads.filter(isAlertThread).sort(byRightToLead);
  const origin = alerting[0] && newestOf(alerting[0]).origin;
  const credits: Attribution[] = [
    ...alerting.map(({ center, eventId }) => {
      const own = alerting.filter((thread) => thread.center === center);
      return { source: center, sourceId: eventId, sourceUrl: pageOf(own, messages) };
    }),
    ...relayReports.map(({ source, sourceId, sourceUrl }) => ({ source, sourceId, sourceUrl })),
  ];
  const [lead, ...others] = credits.filter(
    ({ source }, index) => credits.findIndex((first) => first.source === source) === index,
  );
  const { lat, lon } = origin ?? relayReports[0]!;
  const tsunami = stateOf(messages);
  const isOpen = tsunami.inForce !== undefined || tsunami.otherwise === 'unread';
  const peak = peakOf(messages);
  const states = new Set(relayReports.flatMap(({ region = 'the Pacific islands' }) => region.split(', ')));

  const event = createReport({
    ...lead!,
    sourceUrl: alertsInForce(messages)[0]?.url ?? (origin ? pageOf(alerting, messages) : lead!.sourceUrl),
    type: 'tsunami',
    title: origin ? `Tsunami from ${origin.place}` : `Tsunami alert in ${nameList([...states])}`,
    status: isOpen ? 'open' : 'closed',
    ongoing: isOpen,
    startedMs: origin?.timeMs ?? Math.min(...relayReports.map(({ startedMs }) => startedMs)),
    activeMs: Math.max(...[...alerting.map(newestOf), ...messages.relays].map(({ issuedMs }) => issuedMs)),
    grade: peak && { score: scoreOf(peak), working: workingOf(peak) },
    magnitude: origin?.magnitude,
    depthKm: origin?.depthKm,
    lat,
    lon,
    placement: origin ? 'point' : 'area',
    tsunami,
    messages,
  });
  return {
    ...event,
    ids: [...new Set(credits.map(({ source, sourceId }) => `${source}:${sourceId}`))],
    alsoReportedBy: others,
    scoreBasis: { ...event.scoreBasis, source: peak?.source ?? event.source },
  };
}

/** One center's reports: one for each of its events that has an alert. Information alone makes no event. */
export function reportsOfThreads(threads: readonly Thread[]): HazardEvent[] {
  const eventIds = new Set(threads.filter(isAlertThread).map(({ eventId }) => eventId));
  return [...eventIds].map((id) => tsunamiEvent(threads.filter(({ eventId }) => eventId === id)));
}
