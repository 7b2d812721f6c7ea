import { forEachSliced } from '@lib/async/slices';
import { findEvent, type Catalog } from './catalog';
import { isSameEvent } from './identity';
import { HAZARD_TYPES, type HazardEvent } from './model';

const KEPT = 500;

export interface ScoreChange {
  ids: readonly string[];
  from: number;
  to: number;
  seenMs: number;
}

/** Puts the changes from one catalog to the next ahead of those known. */
export async function withScoreChanges(known: readonly ScoreChange[], before: Catalog, after: Catalog, now: number) {
  const seen: ScoreChange[] = [];
  for (const type of HAZARD_TYPES) {
    if (after.shelves[type] === before.shelves[type]) continue;
    await forEachSliced(after.shelves[type]?.ranked ?? [], (event) => {
      // Faint heat wavers with every pass, and would push out everything else.
      if (event.source === 'firms' && event.severity === 'minor') return;
      const earlier = findEvent(before, event);
      if (!earlier || earlier.severityScore === event.severityScore || !isSameEvent(earlier, event)) return;
      seen.push({ ids: event.ids, from: earlier.severityScore, to: event.severityScore, seenMs: now });
    });
  }
  return seen.length > 0 ? [...seen, ...known].slice(0, KEPT) : known;
}

export const scoreChangesOf = (changes: readonly ScoreChange[], event: HazardEvent) =>
  changes.filter((change) => isSameEvent(change, event));
