import { lazy } from '@lib/util/memoize';
import { DAY, SECOND } from '@lib/util/time';
import type { Poll } from '../adapter';
import { FALLBACK_LIMIT, startDeadline } from '../deadline';
import { UNCACHED, withListener } from '../http';
import { allFinished, endsPoll } from '../requests';
import { FORECAST_MS, GRADES, KINDS, LAPSE_MS, LEVELS, queryFor, type Alert, type Kind, type Level } from './alert';
import { parseAlert, parsePage, parseRss, type AlertPage } from './parse';

export const ORIGIN = 'https://www.gdacs.org';
const API = `${ORIGIN}/gdacsapi/api`;
export const RSS_URL = `${ORIGIN}/xml/rss.xml`;

export const eventDataUrl = (id: string) => `${API}/events/geteventdata?${queryFor(id)}`;

export const geometryUrl = ({ id, episode }: Alert) =>
  `${API}/polygons/getgeometry?${queryFor(id)}${episode ? `&episodeid=${episode}` : ''}`;

export const PAGE_SIZE = 100;

export interface Search {
  kinds: readonly Kind[];
  levels: readonly Level[];
  sinceMs: number;
}

const dayOf = (timeMs: number) => new Date(timeMs).toISOString().slice(0, 10);

async function requestPage(poll: Poll<unknown>, search: Search, pageNumber: number): Promise<AlertPage> {
  const params = {
    eventlist: search.kinds.join(';'),
    alertlevel: search.levels.join(';'),
    fromDate: dayOf(search.sinceMs),
    // A day ahead, so that a clock a little slow at midnight hides nothing.
    toDate: dayOf(poll.now + DAY),
    pageSize: PAGE_SIZE,
    pageNumber,
  };
  const { status, body } = await poll.http.text(`${API}/events/geteventlist/SEARCH`, { signal: poll.signal, params });
  return status === 204 ? { alerts: [], size: 0 } : poll.parse(body, parsePage);
}

/** Undefined when GDACS no longer has the event. */
export async function requestAlert({ http, signal }: Poll<unknown>, id: string): Promise<Alert | undefined> {
  const { status, body } = await http.text(eventDataUrl(id), { signal });
  return status === 204 ? undefined : parseAlert(body);
}

export async function requestRss(poll: Poll<unknown>): Promise<Alert[]> {
  const { body } = await poll.http.text(RSS_URL, { signal: poll.signal, headers: UNCACHED });
  return parseRss(body, poll);
}

const PAGE_BUDGET = 5;
/** No further page is asked for after this much of the poll, which leaves the rest for replies on their way. */
const PAGING_MS = 8 * SECOND;

/** Green quakes and fires run to many pages, and would crowd the other kinds out of a shared list. */
const GREEN_GROUPS: readonly (readonly Kind[])[] = [['TC', 'VO', 'DR'], ['FL'], ['EQ'], ['WF']];

/** Takes a page's alerts, and says whether any of them was news. */
type Receive = (alerts: Alert[]) => boolean;

/** Resolves to whether the list is complete. Pages overlap and skip, so only a list of one page can be. */
async function readPages(poll: Poll<unknown>, search: Search, receive: Receive, until: number): Promise<boolean> {
  for (let pageNumber = 1; pageNumber <= PAGE_BUDGET; pageNumber++) {
    const { alerts, size } = await requestPage(poll, search, pageNumber);
    const worthReadingOn = receive(alerts) || poll.trigger === 'manual';
    if (size < PAGE_SIZE) return pageNumber === 1 && alerts.length === size;
    if (!worthReadingOn || performance.now() > until) break;
  }
  return false;
}

/** A level rates the harm to a country. A Green cyclone can bring hurricane winds to a place, and a Green quake be M7. */
function searchesBelow(levels: Search['levels'], { now, missingSources }: Poll<unknown>): Search[] {
  const cyclones: Search = { kinds: ['TC'], levels, sinceMs: now - FORECAST_MS };
  return missingSources.has('usgs') ? [cyclones, { kinds: ['EQ'], levels, sinceMs: now - DAY }] : [cyclones];
}

/** Asks for orange and red first, then green. Resolves to the searches whose kinds were listed in full at every level. */
async function searchAlerts(poll: Poll<unknown>, receive: Receive): Promise<Search[]> {
  const until = performance.now() + PAGING_MS;
  const searchFor = (kinds: Search['kinds'], levels: Search['levels']): Search => ({
    kinds,
    levels,
    // A current drought may have been observed before the day range begins.
    sinceMs: poll.now - Math.max(poll.dayRange * DAY, kinds.includes('DR') ? LAPSE_MS : 0),
  });

  const wanted = LEVELS.filter((level) => GRADES[level].score >= poll.lowestScore);
  const serious = wanted.filter((level) => level !== 'green');
  if (serious.length === 0) return [];
  const allSerious = await readPages(poll, searchFor(KINDS, serious), receive, until);
  const readAll = (searches: Search[]) =>
    allFinished(searches.map((search) => readPages(poll, search, receive, until)));
  const lower = LEVELS.filter((level) => !wanted.includes(level));
  if (lower.length > 0) {
    await readAll(searchesBelow(lower, poll));
    return [];
  }

  const searches = GREEN_GROUPS.map((kinds) => searchFor(kinds, ['green']));
  const complete = await readAll(searches);
  return searches.filter((_, index) => allSerious && complete[index]);
}

/** Searches the API, and reads RSS when that fails or stays silent. Resolves to the searches that were complete. */
export async function listAlerts(poll: Poll<unknown>, receive: Receive): ReturnType<typeof searchAlerts> {
  const rss = lazy(() => requestRss(poll));
  let answered = false;
  // The search goes on meanwhile: on a slow connection it still ends before the much larger RSS file.
  const { onBytes, cancel } = startDeadline(FALLBACK_LIMIT, async () => {
    const alerts = answered ? [] : await rss().catch(() => []);
    if (!answered) receive(alerts);
  });

  try {
    return await searchAlerts({ ...poll, http: withListener(poll.http, { onBytes }) }, (alerts) => {
      answered = true;
      return receive(alerts);
    });
  } catch (error) {
    if (endsPoll(error)) throw error;
    receive(await rss().catch((rssError: unknown) => Promise.reject(endsPoll(rssError) ? rssError : error)));
    return [];
  } finally {
    cancel();
  }
}
