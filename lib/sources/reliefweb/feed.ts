import { UNGRADED_SCORE } from '@lib/events/severity';
import type { Feed, Turn } from '../adapter';
import { keepIfChanged } from '../keepIfChanged';
import { allFinished } from '../parallelRequests';
import type { Parser } from '../parse/memo';
import { readApiDisasters, readApiReports } from './api';
import { toEvent } from './events';
import { withDisasters, withReports } from './history';
import type { ReliefWebMemory } from './model';
import { requestApi, requestRss, type ListName } from './request';
import { readRssDisasters, readRssReports } from './rss';

async function pull(turn: Turn<ReliefWebMemory>, appName: string | undefined): Promise<void> {
  function list<Item>(name: ListName, readApi: Parser<Item[]>, readRss: Parser<Item[]>): Promise<Item[]> {
    const fromRss = async () => turn.parse(await requestRss(name, turn), readRss);
    // Every install shares the API's daily quota, which background checks would use up.
    if (!appName || turn.trigger === 'background') return fromRss();
    return requestApi(name, appName, turn)
      .then((body) => turn.parse(body, readApi))
      .catch(fromRss);
  }

  let memory = turn.memory;
  const keep = (arrived: Partial<ReliefWebMemory>) => keepIfChanged(turn, (memory = { ...memory, ...arrived }));
  await allFinished([
    list('disasters', readApiDisasters, readRssDisasters).then((items) =>
      keep({ disasters: withDisasters(items, turn) }),
    ),
    list('reports', readApiReports, readRssReports).then((items) => keep({ reports: withReports(items, turn) })),
  ]);
}

/** Reads RSS, or the API when `appName` is one that ReliefWeb has approved for this app. */
export function createReliefWebFeed(appName?: string): Feed<ReliefWebMemory> {
  return {
    id: 'reliefweb',
    background: { topScore: UNGRADED_SCORE },
    version: 1,
    empty: { reports: [], disasters: [] },
    pull: (turn) => pull(turn, appName?.trim()),
    events: ({ disasters }) => disasters.map(toEvent),
    news: ({ reports }) => reports,
    // The list is capped, so absence from it proves nothing.
    withdrew: () => false,
  };
}
