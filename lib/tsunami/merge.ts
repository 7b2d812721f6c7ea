import { distanceKm } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { REGIONS } from '@lib/model/tsunamiProducts';
import { compareText } from '@lib/util/text';
import { DAY, MINUTE } from '@lib/util/time';
import { oceanAt } from './coast/areas';
import { tsunamiEvent } from './event';

const SAME_ORIGIN = { km: 300, ms: 30 * MINUTE };

const threadsOf = (reports: readonly HazardEvent[]) => reports.flatMap(({ messages }) => messages?.threads ?? []);
const firstIssueOf = (...reports: HazardEvent[]) =>
  Math.min(...threadsOf(reports).map(({ bulletins }) => bulletins[0]!.issuedMs));

/** The centers share no id, and an origin time can be wrong by a day, so the first issue time counts as well. */
const sameOrigin = (a: HazardEvent, b: HazardEvent) =>
  distanceKm(a, b) <= SAME_ORIGIN.km &&
  Math.min(Math.abs(a.startedMs - b.startedMs), Math.abs(firstIssueOf(a) - firstIssueOf(b))) <= SAME_ORIGIN.ms;

interface Tsunami {
  reports: HazardEvent[];
  relays: HazardEvent[];
}

/** How closely a relay follows a tsunami's bulletins of the product that it copies. Nothing if it cannot be of that tsunami. */
function gapMsOf(relay: HazardEvent, { reports, relays }: Tsunami): number | undefined {
  const { region } = relay.messages!.relays[0]!;
  const gaps = threadsOf(reports)
    .filter(({ product }) => product === REGIONS[region].alert)
    .flatMap(({ bulletins }) => bulletins)
    .flatMap(({ issuedMs }) => [relay.startedMs, relay.activeMs].map((sentMs) => Math.abs(sentMs - issuedMs)));
  const [first] = reports;
  const otherOcean = region === 'us-atlantic' || region === 'puerto-rico' ? 'pacific' : 'atlantic';
  if (first && gaps.length === 0 && oceanAt(first) === otherOcean) return undefined;
  if (first && relay.activeMs < Math.min(first.startedMs, firstIssueOf(...reports) - SAME_ORIGIN.ms)) return undefined;
  const wasUnderWay = [...reports, ...relays].some(
    ({ status, activeMs }) => relay.startedMs <= activeMs + (status === 'open' ? DAY : SAME_ORIGIN.ms),
  );
  return wasUnderWay ? Math.min(DAY, ...gaps) : undefined;
}

/** One event per tsunami, across both centers, all their products and the weather service's relays. */
export function mergeTsunamis(reports: readonly HazardEvent[]): HazardEvent[] {
  const inOrder = [...reports].sort((a, b) => a.startedMs - b.startedMs || compareText(a.id, b.id));
  const newestFirst: Tsunami[] = [];
  for (const report of inOrder.filter(({ messages }) => messages?.threads.length)) {
    const tsunami = newestFirst.find((other) => other.reports.some((member) => sameOrigin(member, report)));
    if (tsunami) tsunami.reports.push(report);
    else newestFirst.unshift({ reports: [report], relays: [] });
  }

  // A relay names no origin, so it goes with the likeliest tsunami that was under way, or stands in for one.
  for (const relay of inOrder.filter(({ messages }) => messages?.threads.length === 0)) {
    const [likeliest] = newestFirst
      .flatMap((tsunami) => {
        const gapMs = gapMsOf(relay, tsunami);
        return gapMs === undefined ? [] : { tsunami, gapMs };
      })
      .sort((a, b) => a.gapMs - b.gapMs);
    if (likeliest) likeliest.tsunami.relays.push(relay);
    else newestFirst.push({ reports: [], relays: [relay] });
  }

  return [
    ...newestFirst.map((tsunami) => tsunamiEvent(threadsOf(tsunami.reports), tsunami.relays)),
    ...reports.filter(({ messages }) => !messages),
  ];
}
