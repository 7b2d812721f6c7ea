import type { Attribution, HazardEvent, TsunamiState } from '@lib/events/model';
import { createReport } from '@lib/events/report';
import { MINUTE } from '@lib/format/duration';
import { nameList } from '@lib/format/words';
import { SOURCE_IDS, type SourceId } from '@lib/sources/profiles';
import { coastsInForce, currentOf, newestOf, type Dossier, type Relay, type Thread } from './bulletin';
import { highest, scoreOf, type Danger } from './levels';
import { isInformationProduct, isInternational, regionOf } from './products';
import { levelName } from './wording';

/** A thread that has set a level, or by its product would have. */
export const isAlertThread = ({ product, bulletins }: Thread) =>
  bulletins.some(
    ({ kind }) =>
      kind === 'alert' || (kind !== 'information' && regionOf(product) !== undefined && !isInformationProduct(product)),
  );

/** The weather service sends its copy a little after the bulletin itself. */
const RELAY_LAG_MS = 5 * MINUTE;

/** The relays that say something newer than the centers' own regional bulletins. */
export const relaysStandingIn = ({ threads, relays }: Dossier): Relay[] =>
  relays.filter(
    (relay) =>
      relay.listed &&
      !threads.some(
        (thread) =>
          thread.center === (relay.center ?? thread.center) &&
          isAlertThread(thread) &&
          !isInternational(regionOf(thread.product)) &&
          (currentOf(thread)?.issuedMs ?? 0) >= relay.issuedMs - RELAY_LAG_MS,
      ),
  );

function stateOf(dossier: Dossier): TsunamiState {
  const threads = dossier.threads.filter(isAlertThread);
  const worst = highest<Danger>([...threads.flatMap(coastsInForce), ...relaysStandingIn(dossier)]);
  if (worst) return { inForce: { level: worst.level, band: worst.band } };
  if (threads.some((thread) => !thread.lapsed && newestOf(thread).kind === 'unread')) return { otherwise: 'unread' };
  const allEnded =
    threads.length > 0 && threads.every((thread) => ['ended', 'information'].includes(newestOf(thread).kind));
  return { otherwise: allEnded ? 'ended' : 'lapsed' };
}

function peakOf({ threads, relays }: Dossier) {
  const reached = threads.flatMap(({ center, bulletins }) =>
    bulletins.flatMap(({ coasts }) => coasts.map(({ level, band }) => ({ level, band, source: center }))),
  );
  return highest<Danger & { source: SourceId }>([
    ...reached,
    ...relays.map(({ level }) => ({ level, source: 'nws' as const })),
  ]);
}

function workingOf(peak: Danger): string {
  const withWaves =
    peak.level === 'threat' && scoreOf(peak) === scoreOf({ level: 'warning' }) ? ' with high waves forecast' : '';
  return `The highest level reached is a ${levelName(peak.level)}${withWaves}, which scores ${scoreOf(peak)}`;
}

const byRightToLead = (a: Thread, b: Thread) =>
  SOURCE_IDS.indexOf(a.center) - SOURCE_IDS.indexOf(b.center) ||
  a.eventId.localeCompare(b.eventId) ||
  newestOf(b).issuedMs - newestOf(a).issuedMs;

/** One event for a tsunami, from the centers' threads and the weather service's reports that relay them. */
export function tsunamiEvent(threads: readonly Thread[], relayReports: readonly HazardEvent[] = []): HazardEvent {
  const dossier = { threads, relays: relayReports.flatMap((report) => report.dossier?.relays ?? []) };
  const alerting = threads.filter(isAlertThread).sort(byRightToLead);
  const origin = alerting[0] && newestOf(alerting[0]).origin;
  const credits: Attribution[] = [
    ...alerting.map((thread) => ({ source: thread.center, sourceId: thread.eventId, sourceUrl: newestOf(thread).url })),
    ...relayReports.map(({ source, sourceId, sourceUrl }) => ({ source, sourceId, sourceUrl })),
  ];
  const [lead, ...others] = credits.filter(
    ({ source }, index) => credits.findIndex((first) => first.source === source) === index,
  );
  const { lat, lon } = origin ?? relayReports[0]!;
  const tsunami = stateOf(dossier);
  const isOpen = tsunami.inForce !== undefined || tsunami.otherwise === 'unread';
  const peak = peakOf(dossier);

  const event = createReport({
    ...lead!,
    type: 'tsunami',
    title: origin
      ? `Tsunami from ${origin.place}`
      : `Tsunami alert for ${nameList([...new Set(dossier.relays.flatMap(({ name }) => name.split(', ')))])}`,
    status: isOpen ? 'open' : 'closed',
    ongoing: isOpen,
    startedMs: origin?.timeMs ?? Math.min(...dossier.relays.map(({ startedMs }) => startedMs)),
    activeMs: Math.max(...[...alerting.map(newestOf), ...dossier.relays].map(({ issuedMs }) => issuedMs)),
    grade: peak && { score: scoreOf(peak), working: workingOf(peak) },
    magnitude: origin?.magnitude,
    depthKm: origin?.depthKm,
    lat,
    lon,
    placement: origin ? 'point' : 'area',
    tsunami,
    dossier,
  });
  return {
    ...event,
    ids: [...new Set(credits.map(({ source, sourceId }) => `${source}:${sourceId}`))],
    alsoReportedBy: others,
    scoreBasis: { ...event.scoreBasis, source: peak?.source ?? event.source },
  };
}
