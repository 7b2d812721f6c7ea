import { DAY, SECOND } from '@lib/format/duration';
import type { Turn } from '../adapter';
import { allFinished } from '../parallelRequests';
import { GRADES, KINDS, LAPSE_MS, LEVELS, type Alert, type Kind } from './alert';
import { PAGE_SIZE, requestPage, type Search } from './request';

const PAGE_BUDGET = 5;
/** No further page is asked for after this much of the turn, which leaves the rest for replies on their way. */
const PAGING_MS = 8 * SECOND;

/** Green quakes and fires run to many pages, and would crowd the other kinds out of a shared list. */
const GREEN_GROUPS: readonly (readonly Kind[])[] = [['TC', 'VO', 'DR'], ['FL'], ['EQ'], ['WF']];

/** Takes a page's alerts, and says whether any of them was news. */
export type Receive = (alerts: Alert[]) => boolean;

/** Resolves to whether the list is complete. Pages overlap and skip, so only a list of one page can be. */
async function readPages(turn: Turn<unknown>, search: Search, receive: Receive, until: number): Promise<boolean> {
  for (let pageNumber = 1; pageNumber <= PAGE_BUDGET; pageNumber++) {
    const { alerts, size } = await requestPage(turn, search, pageNumber);
    const worthReadingOn = receive(alerts) || turn.trigger === 'manual';
    if (size < PAGE_SIZE) return pageNumber === 1 && alerts.length === size;
    if (!worthReadingOn || performance.now() > until) break;
  }
  return false;
}

/** Asks for orange and red first, then green. Resolves to the searches whose kinds were listed in full at every level. */
export async function searchAlerts(turn: Turn<unknown>, receive: Receive): Promise<Search[]> {
  const until = performance.now() + PAGING_MS;
  const searchFor = (kinds: Search['kinds'], levels: Search['levels']): Search => ({
    kinds,
    levels,
    // A current drought may have been observed before the day range begins.
    sinceMs: turn.now - Math.max(turn.dayRange * DAY, kinds.includes('DR') ? LAPSE_MS : 0),
  });

  const wanted = LEVELS.filter((level) => GRADES[level].score >= turn.lowestScore);
  const serious = wanted.filter((level) => level !== 'green');
  if (serious.length === 0) return [];
  const allSerious = await readPages(turn, searchFor(KINDS, serious), receive, until);
  if (!wanted.includes('green')) return [];

  const searches = GREEN_GROUPS.map((kinds) => searchFor(kinds, ['green']));
  const complete = await allFinished(searches.map((search) => readPages(turn, search, receive, until)));
  return searches.filter((_, index) => allSerious && complete[index]);
}
