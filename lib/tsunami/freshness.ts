import { HOUR, MINUTE } from '@lib/format/duration';
import { moment } from '@lib/format/time';
import type { SourceId } from '@lib/sources/profiles';
import type { SourceState } from '@lib/sync/sourceRunner';

/** Threat messages state no expiry. The centers' other alerts are given three hours. */
const USUAL_LIFE_MS = 3 * HOUR;
const UNCHECKED_MS = 15 * MINUTE;

/** "Not updated since 2:43 PM", for a bulletin past its time or whose source is not being heard. It never means "over". */
export function staleNote(
  issued: { issuedMs: number; expiresMs?: number },
  source: SourceId,
  sources: readonly SourceState[],
  now: number,
) {
  const { issuedMs, expiresMs = issuedMs + USUAL_LIFE_MS } = issued;
  const state = sources.find((candidate) => candidate.source === source);
  const isHeard = state?.lastSuccessAt && !state.lastError && now - Date.parse(state.lastSuccessAt) <= UNCHECKED_MS;
  return isHeard && now <= expiresMs ? undefined : `Not updated since ${moment(issuedMs, now)}`;
}
