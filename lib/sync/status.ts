import { SOURCE_IDS, SOURCES, type SourceId } from '@lib/model/sources';
import { causeInBrief } from '@lib/sources/failure';
import { HOUR, MINUTE, moment, zonedMoment } from '@lib/util/time';
import type { SourceState } from './poller';

export interface SyncSummary {
  /** The phone says so, or no provider can be reached. */
  offline: boolean;
  /** Some source is being asked, or is yet to be. */
  loading: boolean;
  lastSyncMs?: number;
  /** With no newer answer by then, the data is old. Only sources that are not failing count. */
  freshUntilMs: number;
  /** Empty while offline, when one banner speaks for all. */
  failed: readonly SourceState[];
  enabledCount: number;
  /** Leaves out those whose types are all hidden. */
  askedCount: number;
}

/** Allows for a slow answer, and for a clock that ticks by the minute. */
const GRACE_MS = 2 * MINUTE;

const successTimes = (sources: readonly SourceState[]) =>
  sources.flatMap(({ lastSuccessAt }) => (lastSuccessAt ? Date.parse(lastSuccessAt) : []));

export function summariseSources(
  sources: readonly SourceState[],
  online: boolean,
  among: readonly SourceId[] = SOURCE_IDS,
): SyncSummary {
  const everyAsked = sources.filter((state) => state.enabled && !state.paused);
  const offline =
    !online || (everyAsked.length > 1 && everyAsked.every((state) => state.failureCause === 'unreachable'));
  const enabled = sources.filter((state) => state.enabled && among.includes(state.source));
  const asked = enabled.filter(({ paused }) => !paused);
  const syncTimes = successTimes(asked);
  const shortestIntervalMs = Math.min(...asked.map(({ intervalMs }) => intervalMs));
  // A source that is asked every few hours goes on looking well long after the network has gone.
  const frequent = asked.filter(({ intervalMs }) => intervalMs <= Math.max(shortestIntervalMs, HOUR));
  const heardMs = Math.max(0, ...successTimes(frequent.filter((state) => !state.lastError)));
  return {
    offline,
    loading: asked.some(({ status }) => status === 'loading' || status === 'idle'),
    lastSyncMs: syncTimes.length > 0 ? Math.max(...syncTimes) : undefined,
    freshUntilMs: heardMs + shortestIntervalMs + GRACE_MS,
    failed: offline ? [] : asked.filter((state) => state.lastError),
    enabledCount: enabled.length,
    askedCount: asked.length,
  };
}

export const offlineLabel = (lastSyncMs: number | undefined, now: number) =>
  lastSyncMs === undefined ? 'Offline — no data yet' : `Offline — data from ${moment(lastSyncMs, now)}`;

/** The status in a few words. It reads "Updated" only while sources are answering. */
export function syncHeadline(
  { offline, loading, lastSyncMs, freshUntilMs, failed, enabledCount, askedCount }: SyncSummary,
  now: number,
): { text: string; tone?: 'good' | 'caution' | 'bad' } {
  if (enabledCount === 0) return { text: 'All sources are off' };
  if (askedCount === 0) return { text: 'Paused — hazard types are hidden' };
  if (offline) return { text: offlineLabel(lastSyncMs, now), tone: 'caution' };
  if (lastSyncMs === undefined) return loading ? { text: 'Updating…' } : { text: 'Not updated', tone: 'bad' };
  const time = moment(lastSyncMs, now);
  if (now <= freshUntilMs) return { text: `Updated ${time}`, tone: 'good' };
  if (loading && failed.length === 0) return { text: `Updating — data from ${time}` };
  return { text: `Not updating — data from ${time}`, tone: 'caution' };
}

/** "ReliefWeb unavailable" */
export const failureLabel = ({ source, failureCause = 'down' }: SourceState) =>
  `${SOURCES[source].shortName} ${causeInBrief(failureCause)}`;

/** Threat messages state no expiry. The centers' other alerts are given three hours. */
const USUAL_LIFE_MS = 3 * HOUR;
const UNCHECKED_MS = 15 * MINUTE;

/** "Not updated since 2:43 PM HST", for a bulletin past its time or whose source is not being heard. It never means "over". */
export function staleNote(
  issued: { issuedMs: number; expiresMs?: number },
  source: SourceId,
  sources: readonly SourceState[],
  now: number,
  timeZone?: string,
) {
  const { issuedMs, expiresMs = issuedMs + USUAL_LIFE_MS } = issued;
  const state = sources.find((candidate) => candidate.source === source);
  const isHeard =
    state?.lastSuccessAt &&
    !state.lastError &&
    !state.paused &&
    now - Date.parse(state.lastSuccessAt) <= Math.max(UNCHECKED_MS, state.intervalMs + GRACE_MS);
  return isHeard && now <= expiresMs ? undefined : `Not updated since ${zonedMoment(issuedMs, now, timeZone)}`;
}
