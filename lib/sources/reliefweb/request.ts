import { SECOND } from '@lib/format/duration';
import type { Turn } from '../adapter';
import { HISTORY_MS } from '../history';
import type { ReliefWebMemory } from './model';

export type ListName = keyof ReliefWebMemory;

/** Leaves half of the turn for RSS when the API does not answer. */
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

export async function requestRss(list: ListName, { http, signal }: Turn<ReliefWebMemory>): Promise<string> {
  return (await http.text(RSS_URLS[list], { signal })).body;
}

export async function requestApi(list: ListName, appName: string, turn: Turn<ReliefWebMemory>): Promise<string> {
  const reply = await turn.http.text(`https://api.reliefweb.int/v2/${list}`, {
    params: { appname: appName, ...apiSelection(list, turn.now), 'fields[include][]': API_FIELDS[list] },
    signal: AbortSignal.any([turn.signal, AbortSignal.timeout(API_LIMIT_MS)]),
  });
  return reply.body;
}
