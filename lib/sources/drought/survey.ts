import type { HazardEvent } from '@lib/events/model';
import { DAY } from '@lib/format/duration';
import { HISTORY_MS } from '../history';
import type { Turn } from '../adapter';
import type { SourceId } from '../profiles';

/** How long a drought is held after the last word about it. */
export const HELD_MS = { open: 120 * DAY, closed: HISTORY_MS };

export interface Drought {
  /** The state's or country's code, which is also the event's source id. */
  area: string;
  status: HazardEvent['status'];
  startedMs: number;
  /** The date of the latest assessment, or of the one that ended the drought. */
  observedMs: number;
}

/** What a monitor says about the areas that it assesses. */
export interface Survey<Entry extends Drought> {
  droughts: readonly Entry[];
  /** Areas that the latest assessment found free of drought. One that is missing or unreadable is not among them. */
  clearAreas: readonly string[];
  assessedMs: number;
}

export const EMPTY_SURVEY: Survey<never> = { droughts: [], clearAreas: [], assessedMs: 0 };

/** Adds to a new assessment what the device already holds. Only a finding that its area is clear closes a drought. */
export function carryOver<Entry extends Drought>(
  latest: Survey<Entry>,
  source: SourceId,
  { memory, now, watchedIds }: Pick<Turn<Survey<Entry>>, 'memory' | 'now' | 'watchedIds'>,
): Survey<Entry> {
  const { clearAreas, assessedMs } = latest;
  const hasEnded = ({ area, status, observedMs }: Entry) =>
    status === 'open' && observedMs <= assessedMs && clearAreas.includes(area);
  const byArea = new Map<string, Entry>(
    memory.droughts.map((held) => [
      held.area,
      hasEnded(held) ? { ...held, status: 'closed', observedMs: assessedMs } : held,
    ]),
  );
  for (const drought of latest.droughts) {
    if (drought.observedMs >= (byArea.get(drought.area)?.observedMs ?? 0)) byArea.set(drought.area, drought);
  }
  const droughts = [...byArea.values()]
    .filter(
      ({ area, status, observedMs }) => now - observedMs <= HELD_MS[status] || watchedIds.has(`${source}:${area}`),
    )
    .sort((a, b) => (a.area < b.area ? -1 : 1));
  const stillClear = clearAreas.filter((area) => byArea.get(area)?.status !== 'open');
  return { droughts, clearAreas: stillClear.sort(), assessedMs };
}

export const isFoundClear = (survey: Survey<Drought>, source: SourceId, event: HazardEvent) =>
  survey.clearAreas.some((area) => event.ids.includes(`${source}:${area}`));

export const droughtFacts = ({ area, status, startedMs, observedMs }: Drought) =>
  ({ type: 'drought', sourceId: area, status, startedMs, activeMs: observedMs, ongoing: status === 'open' }) as const;
