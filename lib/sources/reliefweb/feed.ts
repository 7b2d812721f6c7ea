import { UNGRADED_SCORE } from '@lib/model/severity';
import { HISTORY_MS } from '@lib/model/sources';
import { compareText } from '@lib/util/text';
import { SECOND } from '@lib/util/time';
import { keepIfChanged, type Feed, type Poll } from '../adapter';
import type { Parser } from '../parse/records';
import { allFinished } from '../requests';
import { readApiDisasters, readApiReports } from './api';
import { toEvent } from './event';
import { ReliefWebCache, type Disaster, type ReliefReport } from './items';
import { readRssDisasters, readRssReports } from './rss';

type ListName = keyof ReliefWebCache;

/** Leaves half of the poll for RSS when the API does not answer. */
const API_LIMIT_MS = 7 * SECOND;

const RSS_URLS: Record<ListName, string> = {
  reports: 'https://reliefweb.int/updates/rss.xml?view=reports',
  disasters: 'https://reliefweb.int/disasters/rss.xml',
};

const API_FIELDS: Record<ListName, string[]> = {
  reports: [
    'title',
    'body-html',
    'url_alias',
    'date.created',
    'source.name',
    'primary_country.name',
    'disaster_type.name',
    'disaster.glide',
  ],
  disasters: ['name', 'status', 'glide', 'date', 'primary_country', 'country.name', 'url_alias', 'description-html'],
};

function apiSelection(list: ListName, now: number): Record<string, string | number> {
  if (list === 'reports') return { preset: 'latest', limit: 30 };
  return {
    limit: 100,
    'sort[]': 'date.event:desc',
    'filter[field]': 'date.event',
    // A disaster that began before the day range can have been updated within it.
    'filter[value][from]': `${new Date(now - HISTORY_MS).toISOString().slice(0, 10)}T00:00:00+00:00`,
  };
}

export async function requestRss(list: ListName, { http, signal }: Poll<ReliefWebCache>): Promise<string> {
  return (await http.text(RSS_URLS[list], { signal })).body;
}

async function requestApi(list: ListName, appName: string, poll: Poll<ReliefWebCache>): Promise<string> {
  const reply = await poll.http.text(`https://api.reliefweb.int/v2/${list}`, {
    params: { appname: appName, ...apiSelection(list, poll.now), 'fields[include][]': API_FIELDS[list] },
    signal: AbortSignal.any([poll.signal, AbortSignal.timeout(API_LIMIT_MS)]),
  });
  return reply.body;
}

const MOST_REPORTS = 60;

/** A date far in the future is a slip, which must not be kept for ever. */
const isRecent = (ms: number, now: number) => Math.abs(now - ms) <= HISTORY_MS;

/** The feed lists only its last few hours of reports, so the device keeps the newest that it has seen. */
function withReports(listed: readonly ReliefReport[], { cache, now }: Poll<ReliefWebCache>): ReliefReport[] {
  const cached = cache.reports.filter((report) => isRecent(Date.parse(report.publishedAt), now));
  const byId = new Map([...cached, ...listed].map((report) => [report.id, report]));
  return [...byId.values()]
    .sort((a, b) => compareText(b.publishedAt, a.publishedAt) || compareText(a.id, b.id))
    .slice(0, MOST_REPORTS);
}

/** The list is capped, so a disaster that has left it stays as it was last seen. */
function withDisasters(listed: readonly (Disaster | null)[], poll: Poll<ReliefWebCache>): Disaster[] {
  const cached = new Map(poll.cache.disasters.map((disaster) => [disaster.glide, disaster]));
  const worthKeeping = ({ glide, startedMs, updatedMs = startedMs }: Disaster) =>
    poll.now - updatedMs <= HISTORY_MS || poll.watchedIds.has(`reliefweb:${glide}`);
  const kept = new Map([...cached].filter(([, disaster]) => worthKeeping(disaster)));

  for (const disaster of listed) {
    if (!disaster) continue;
    // RSS says less than the API, and must not reopen or move what the API has told.
    const before = cached.get(disaster.glide);
    const { status = before?.status, updatedMs = before?.updatedMs, position = before?.position, ...facts } = disaster;
    kept.set(disaster.glide, { ...facts, status, updatedMs, position });
  }
  return [...kept.values()].sort((a, b) => compareText(a.glide, b.glide));
}

async function refresh(poll: Poll<ReliefWebCache>, appName: string | undefined): Promise<void> {
  function list<Item>(name: ListName, readApi: Parser<Item[]>, readRss: Parser<Item[]>): Promise<Item[]> {
    const fromRss = async () => poll.parse(await requestRss(name, poll), readRss);
    // Every install shares the API's daily quota, which background checks would use up.
    if (!appName || poll.trigger === 'background') return fromRss();
    return requestApi(name, appName, poll)
      .then((body) => poll.parse(body, readApi))
      .catch(fromRss);
  }

  let cache = poll.cache;
  const keep = (arrived: Partial<ReliefWebCache>) => keepIfChanged(poll, (cache = { ...cache, ...arrived }));
  await allFinished([
    list('disasters', readApiDisasters, readRssDisasters).then((items) =>
      keep({ disasters: withDisasters(items, poll) }),
    ),
    list('reports', readApiReports, readRssReports).then((items) => keep({ reports: withReports(items, poll) })),
  ]);
}

/** Reads RSS, or the API when `appName` is one that ReliefWeb has approved for this app. */
export function createReliefWebFeed(appName?: string): Feed<ReliefWebCache> {
  return {
    id: 'reliefweb',
    role: { topScore: UNGRADED_SCORE },
    version: 1,
    schema: ReliefWebCache,
    empty: { reports: [], disasters: [] },
    refresh: (poll) => refresh(poll, appName?.trim()),
    events: ({ disasters }) => disasters.map(toEvent),
    news: ({ reports }) => reports,
    // The list is capped, so absence from it proves nothing.
    withdrew: () => false,
  };
}
