import { DAY } from '@lib/format/duration';
import type { Turn } from '../adapter';
import { UNCACHED } from '../uncached';
import { identityOf, type Alert, type Kind, type Level } from './alert';
import { parseAlert, parsePage, type AlertPage } from './parse';
import { parseRss } from './parseRss';

const API = 'https://www.gdacs.org/gdacsapi/api/events';
const RSS_URL = 'https://www.gdacs.org/xml/rss.xml';

export const PAGE_SIZE = 100;

export interface Search {
  kinds: readonly Kind[];
  levels: readonly Level[];
  sinceMs: number;
}

const dayOf = (timeMs: number) => new Date(timeMs).toISOString().slice(0, 10);

export async function requestPage(turn: Turn<unknown>, search: Search, pageNumber: number): Promise<AlertPage> {
  const params = {
    eventlist: search.kinds.join(';'),
    alertlevel: search.levels.join(';'),
    fromDate: dayOf(search.sinceMs),
    // A day ahead, so that a slow device clock cannot hide the newest events.
    toDate: dayOf(turn.now + DAY),
    pageSize: PAGE_SIZE,
    pageNumber,
  };
  const { status, body } = await turn.http.text(`${API}/geteventlist/SEARCH`, { signal: turn.signal, params });
  return status === 204 ? { alerts: [], size: 0 } : turn.parse(body, parsePage);
}

/** Undefined when GDACS no longer has the event. */
export async function requestAlert({ http, signal }: Turn<unknown>, id: string): Promise<Alert | undefined> {
  const { status, body } = await http.text(`${API}/geteventdata`, { signal, params: identityOf(id) });
  return status === 204 ? undefined : parseAlert(body);
}

export async function requestRss(turn: Turn<unknown>): Promise<Alert[]> {
  const { body } = await turn.http.text(RSS_URL, { signal: turn.signal, headers: UNCACHED });
  return parseRss(body, turn);
}
