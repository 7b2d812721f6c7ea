import { distanceKm } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { compareText } from '@lib/util/text';
import { DAY, MINUTE } from '@lib/util/time';
import { tsunamiEvent } from './event';

const SAME_ORIGIN = { km: 300, ms: 30 * MINUTE };

const threadsOf = (reports: readonly HazardEvent[]) => reports.flatMap(({ messages }) => messages?.threads ?? []);
const firstIssueOf = (...reports: HazardEvent[]) =>
  Math.min(...threadsOf(reports).map(({ bulletins }) => bulletins[0]!.issuedMs));

/** The centers share no id, and an origin time can be wrong by a day, so the first issue time counts as well. */
const sameOrigin = (a: HazardEvent, b: HazardEvent) =>
  distanceKm(a, b) <= SAME_ORIGIN.km &&
  Math.min(Math.abs(a.startedMs - b.startedMs), Math.abs(firstIssueOf(a) - firstIssueOf(b))) <= SAME_ORIGIN.ms;

/** A relay names no origin, so it goes with a tsunami that was under way when it was sent. */
const couldRelay = (relay: HazardEvent, reports: HazardEvent[]) =>
  relay.activeMs >= firstIssueOf(...reports) - SAME_ORIGIN.ms &&
  reports.some(({ status, activeMs }) => relay.startedMs <= activeMs + (status === 'open' ? DAY : 0));

/** One event per tsunami, across both centers, all their products and the weather service's relays. */
export function mergeTsunamis(reports: readonly HazardEvent[]): HazardEvent[] {
  const inOrder = [...reports].sort((a, b) => a.startedMs - b.startedMs || compareText(a.id, b.id));
  const newestFirst: { reports: HazardEvent[]; relays: HazardEvent[] }[] = [];
  for (const report of inOrder.filter(({ messages }) => messages?.threads.length)) {
    const group = newestFirst.find((other) => other.reports.some((member) => sameOrigin(member, report)));
    if (group) group.reports.push(report);
    else newestFirst.unshift({ reports: [report], relays: [] });
  }

  const standIns: HazardEvent[] = [];
  for (const relay of inOrder.filter(({ messages }) => messages?.threads.length === 0)) {
    const underWay = newestFirst.filter((group) => couldRelay(relay, group.reports));
    const center = relay.messages?.relays[0]?.center;
    const group = underWay.find((other) => other.reports.some(({ source }) => source === center)) ?? underWay[0];
    (group?.relays ?? standIns).push(relay);
  }

  return [
    ...newestFirst.map((group) => tsunamiEvent(threadsOf(group.reports), group.relays)),
    ...(standIns.length > 0 ? [tsunamiEvent([], standIns)] : []),
    ...reports.filter(({ messages }) => !messages),
  ];
}
