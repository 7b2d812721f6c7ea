import { UNGRADED_SCORE } from '@lib/events/severity';
import type { Feed } from '../adapter';
import { carryOver, EMPTY_SURVEY, isFoundClear } from '../drought/survey';
import { keepIfChanged } from '../keepIfChanged';
import { toEvent } from './events';
import { readStateTable, type UsdmMemory } from './parse';
import { requestStateTable } from './request';

export const usdmFeed: Feed<UsdmMemory> = {
  id: 'usdm',
  background: { types: ['drought'], topScore: UNGRADED_SCORE },
  version: 1,
  empty: EMPTY_SURVEY,
  async pull(turn) {
    const latest = await readStateTable(await requestStateTable(turn), turn);
    keepIfChanged(turn, carryOver(latest, 'usdm', turn));
  },
  events: ({ droughts }) => droughts.map(toEvent),
  withdrew: (memory, event) => isFoundClear(memory, 'usdm', event),
};
