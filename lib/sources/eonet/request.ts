import type { Turn } from '../adapter';
import type { RequestOptions } from '../http/client';
import { parseSighting, parseSightings, type SightingList } from './parse';
import type { Sighting } from './sighting';

const EVENTS_URL = 'https://eonet.gsfc.nasa.gov/api/v3/events';

async function requestList(turn: Turn<unknown>, params: RequestOptions['params']): Promise<SightingList> {
  const { status, body } = await turn.http.text(EVENTS_URL, { signal: turn.signal, params });
  return status === 204 ? { sightings: [], complete: true } : turn.parse(body, parseSightings);
}

export const requestRecent = (turn: Turn<unknown>) =>
  requestList(turn, { status: 'all', days: turn.dayRange, category: 'wildfires,severeStorms,seaLakeIce' });

/** Without `days`, because an eruption is dated by its start. */
export const requestEruptions = (turn: Turn<unknown>) => requestList(turn, { status: 'open', category: 'volcanoes' });

/** Capped by count, because asking for floods by `days` takes longer than a turn. */
export const requestFloods = (turn: Turn<unknown>) =>
  requestList(turn, { status: 'all', category: 'floods', limit: 200 });

/** Undefined when EONET no longer has the event. */
export async function requestSighting({ http, signal }: Turn<unknown>, id: string): Promise<Sighting | undefined> {
  const { status, body } = await http.text(`${EVENTS_URL}/${encodeURIComponent(id)}`, { signal, accept: [404] });
  return status === 404 ? undefined : parseSighting(body);
}
