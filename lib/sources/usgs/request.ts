import type { Turn } from '../adapter';
import { SourceFailure } from '../failure';
import type { RequestOptions } from '../http/client';
import { parseJson } from '../parse/json';
import { MIN_MAGNITUDE, parseQuakeList, readQuake, type QuakeList } from './parse';
import type { QuakeRow } from './quakeRow';

const QUERY_URL = 'https://earthquake.usgs.gov/fdsnws/event/1/query';
const PAST_DAY_URL = 'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/2.5_day.geojson';
const UNKNOWN_OR_DELETED = [404, 409];

async function requestList(turn: Turn<unknown>, url: string, params?: RequestOptions['params']): Promise<QuakeList> {
  const { status, body } = await turn.http.text(url, { signal: turn.signal, params });
  return status === 204 ? { rows: [], unreadIds: [], generatedMs: turn.now } : parseQuakeList(body, turn);
}

/** Sent without `limit`, which would turn a refusal into a list that is silently cut short. */
export const requestSince = (turn: Turn<unknown>, startMs: number) =>
  requestList(turn, QUERY_URL, {
    format: 'geojson',
    eventtype: 'earthquake',
    minmagnitude: MIN_MAGNITUDE,
    starttime: new Date(startMs).toISOString(),
  });

export const requestPastDay = (turn: Turn<unknown>) => requestList(turn, PAST_DAY_URL);

/** One quake of any magnitude, by any id that it has had. Undefined when USGS has taken it back. */
export async function requestQuake({ http, signal }: Turn<unknown>, id: string): Promise<QuakeRow | undefined> {
  const params = { format: 'geojson', eventid: id };
  const { status, body } = await http.text(QUERY_URL, { signal, params, accept: UNKNOWN_OR_DELETED });
  const row = status === 200 ? readQuake(parseJson(body), -Infinity) : 'unwanted';
  if (row === 'unreadable') throw new SourceFailure('unreadable');
  return row === 'unwanted' ? undefined : row;
}
