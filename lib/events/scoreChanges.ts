import { forEachSliced } from '@lib/async/slices';
import type { Catalog } from './catalog';
import { isSameEvent } from './identity';
import { HAZARD_TYPES, type HazardEvent } from './model';

const KEPT = 500;

export interface ScoreChange {
  ids: readonly string[];
  from: number;
  to: number;
  seenMs: number;
}

async function changesOnShelf(before: readonly HazardEvent[], after: readonly HazardEvent[], seenMs: number) {
  const departed = new Set(before);
  const arrived = new Map<string, HazardEvent>();
  await forEachSliced(after, (event) => {
    // Faint heat wavers with every pass, and would push out everything else.
    if (departed.delete(event) || (event.source === 'firms' && event.severity === 'minor')) return;
    for (const id of event.ids) arrived.set(id, event);
  });

  // The worst comes first, so two events that have merged are compared by the higher of their scores.
  const formerScores = new Map<HazardEvent, number>();
  await forEachSliced(arrived.size > 0 ? [...departed] : [], (former) => {
    for (const id of former.ids) {
      const event = arrived.get(id);
      if (event && !formerScores.has(event) && isSameEvent(former, event))
        formerScores.set(event, former.severityScore);
    }
  });
  return [...formerScores].flatMap(([{ ids, severityScore: to }, from]) =>
    from === to ? [] : { ids, from, to, seenMs },
  );
}

/** Puts the changes from one catalog to the next ahead of those known. */
export async function withScoreChanges(known: readonly ScoreChange[], before: Catalog, after: Catalog, now: number) {
  const seen: ScoreChange[][] = [];
  for (const type of HAZARD_TYPES) {
    const [was, is] = [before.shelves[type], after.shelves[type]];
    if (was && is && was !== is) seen.push(await changesOnShelf(was.ranked, is.ranked, now));
  }
  return seen.flat().length > 0 ? [...seen.flat(), ...known].slice(0, KEPT) : known;
}

export const scoreChangesOf = (changes: readonly ScoreChange[], event: HazardEvent) =>
  changes.filter((change) => isSameEvent(change, event));
