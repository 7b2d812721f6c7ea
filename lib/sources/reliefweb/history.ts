import type { NewsItem } from '@lib/news/model';
import type { Turn } from '../adapter';
import { HISTORY_MS } from '../history';
import type { Disaster, ReliefWebMemory } from './model';

const MOST_REPORTS = 60;

/** A date far in the future is a slip, which must not be kept for ever. */
const isRecent = (ms: number, now: number) => Math.abs(now - ms) <= HISTORY_MS;
const inTextOrder = (a: string, b: string) => Number(a > b) - Number(a < b);

/** The feed lists only its last few hours of reports, so the device keeps the newest that it has seen. */
export function withReports(listed: readonly NewsItem[], { memory, now }: Turn<ReliefWebMemory>): NewsItem[] {
  const held = memory.reports.filter((report) => isRecent(Date.parse(report.publishedAt), now));
  const byId = new Map([...held, ...listed].map((report) => [report.id, report]));
  return [...byId.values()]
    .sort((a, b) => inTextOrder(b.publishedAt, a.publishedAt) || inTextOrder(a.id, b.id))
    .slice(0, MOST_REPORTS);
}

/** The list is capped, so a disaster that has left it stays as it was last seen. */
export function withDisasters(listed: readonly (Disaster | null)[], turn: Turn<ReliefWebMemory>): Disaster[] {
  const held = new Map(turn.memory.disasters.map((disaster) => [disaster.glide, disaster]));
  const worthKeeping = ({ glide, startedMs, updatedMs = startedMs }: Disaster) =>
    turn.now - updatedMs <= HISTORY_MS || turn.watchedIds.has(`reliefweb:${glide}`);
  const kept = new Map([...held].filter(([, disaster]) => worthKeeping(disaster)));

  for (const disaster of listed) {
    if (!disaster) continue;
    // RSS says less than the API, and must not reopen or move what the API has told.
    const before = held.get(disaster.glide);
    const { status = before?.status, updatedMs = before?.updatedMs, position = before?.position, ...facts } = disaster;
    kept.set(disaster.glide, { ...facts, status, updatedMs, position });
  }
  return [...kept.values()].sort((a, b) => inTextOrder(a.glide, b.glide));
}
