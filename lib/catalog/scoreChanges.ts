import { isSameEvent } from '@lib/events/identity';
import { HAZARD_TYPES, type HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isHotspot, SOURCES } from '@lib/model/sources';
import { forEachSliced } from '@lib/util/async';
import { moment } from '@lib/util/time';
import type { Catalog } from './catalog';

const KEPT = 500;

export interface ScoreChange {
  ids: readonly string[];
  from: number;
  to: number;
  seenMs: number;
}

async function changesInGroup(before: readonly HazardEvent[], after: readonly HazardEvent[], seenMs: number) {
  const departed = new Set(before);
  const arrived = new Map<string, HazardEvent>();
  await forEachSliced(after, (event) => {
    // Faint heat wavers with every pass, and would push out everything else.
    if (departed.delete(event) || (isHotspot(event) && event.severity === 'minor')) return;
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
    const [was, is] = [before.groups[type], after.groups[type]];
    if (was && is && was !== is) seen.push(await changesInGroup(was.ranked, is.ranked, now));
  }
  return seen.flat().length > 0 ? [...seen.flat(), ...known].slice(0, KEPT) : known;
}

const scoreChangesOf = (changes: readonly ScoreChange[], event: HazardEvent) =>
  changes.filter((change) => isSameEvent(change, event));

const CHANGES_SHOWN = 3;

/** Sentences that answer "Why 88?". */
export function explainScore(event: HazardEvent, changes: readonly ScoreChange[], now: number): string[] {
  const { source, working, agencyWord, lowerScores = [] } = event.scoreBasis;
  const { label, from } = BANDS[event.severity];
  const band = from === 0 ? `${label} is anything under ${BANDS.moderate.from}` : `${label} starts at ${from}`;
  const others = lowerScores.map(
    (other) =>
      `${SOURCES[other.source].shortName} comes to ${other.score}${other.agencyWord ? ` (${other.agencyWord})` : ''}`,
  );
  const history = scoreChangesOf(changes, event)
    .slice(0, CHANGES_SHOWN)
    .map(
      (change) =>
        `${change.to > change.from ? 'Raised' : 'Lowered'} from ${change.from} to ${change.to}, seen ${moment(change.seenMs, now)}`,
    );
  const whose = `The score is from the ${SOURCES[source].shortName} report${others.length > 0 ? ', as the highest counts' : ''}`;
  return [`${working}. ${band}`, agencyWord, [whose, ...others].join('. '), ...history].flatMap((line) =>
    line ? `${line}.` : [],
  );
}
