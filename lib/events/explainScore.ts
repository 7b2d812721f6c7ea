import { moment } from '@lib/format/time';
import { SOURCES } from '@lib/sources/profiles';
import type { HazardEvent } from './model';
import { scoreChangesOf, type ScoreChange } from './scoreChanges';
import { BANDS } from './severity';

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
