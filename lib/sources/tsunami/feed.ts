import { SECOND } from '@lib/format/duration';
import { newestOf } from '@lib/tsunami/bulletin';
import type { Center } from '@lib/tsunami/products';
import { reportsOfThreads } from '@lib/tsunami/reports';
import type { Feed, Turn } from '../adapter';
import { SourceFailure } from '../failure';
import { watchedSourceIds } from '../watchedLookups';
import { download, pauseAmong, type Download, type Lead } from './download';
import { threadIdOf, withDownloads, type Memory } from './memory';
import { planDownloads } from './plan';
import { createSharedList, type BulletinList } from './sharedList';
import type { Connection } from './site';
import { alertProductsOf, survey } from './survey';
import { aged, compacted, isSilent } from './upkeep';

const AT_A_TIME = 4;
/** From the start of a turn, well inside its limit. What is left over waits for the next turn. */
const BACKLOG_MS = 8 * SECOND;
/** An alert shows only when the turn ends. */
const BACKLOG_BEHIND_ALERT_MS = 2 * SECOND;

async function downloadBacklog(connection: Connection, leads: readonly Lead[]): Promise<Download[]> {
  const waiting = [...leads];
  const downloads: Download[] = [];
  async function work() {
    while (waiting.length > 0 && !connection.signal.aborted && !pauseAmong(downloads)) {
      downloads.push(await download(connection, waiting.shift()!));
    }
  }
  await Promise.all(Array.from({ length: AT_A_TIME }, work));
  return downloads;
}

const ranOutOfTime = ({ readings, failures }: Download) =>
  Object.keys(readings).length === 0 && Object.values(failures).some(({ kind }) => kind === 'timeout');

/** While an alert product's newest bulletin is unread, the levels that are held may be out of date. */
function unreadAlert({ threads }: Memory, downloads: readonly Download[], now: number): SourceFailure | undefined {
  const unread = threads.find(
    (thread) =>
      newestOf(thread).kind === 'unread' &&
      alertProductsOf(thread.center).includes(thread.product) &&
      !isSilent(thread, now),
  );
  if (!unread) return undefined;
  const [failure] = Object.values(downloads.find(({ listing }) => threadIdOf(listing) === unread.id)?.failures ?? {});
  return failure ?? new SourceFailure('unreadable', { message: 'The newest tsunami bulletin could not be read.' });
}

async function pull(turn: Turn<Memory>, center: Center, list: Promise<BulletinList>): Promise<void> {
  const budget = new AbortController();
  const endBacklogIn = (ms: number) => setTimeout(() => budget.abort(), ms);
  const timers = [endBacklogIn(BACKLOG_MS)];
  try {
    const { leads, siteNow, failure: incomplete } = await survey(turn, center, list);
    const plan = planDownloads(turn.memory, leads, turn.now, siteNow);
    const keep = (downloads: readonly Download[]) => {
      const memory =
        downloads.length > 0 ? compacted(withDownloads(turn.memory, downloads, turn.now), siteNow) : turn.memory;
      turn.keep(memory);
      return memory;
    };

    const downloads = await Promise.all(plan.alerts.map((lead) => download(turn, lead)));
    keep(downloads);

    if (downloads.length > 0) timers.push(endBacklogIn(BACKLOG_BEHIND_ALERT_MS));
    const spareTime = { http: turn.http, signal: AbortSignal.any([turn.signal, budget.signal]) };
    if (!pauseAmong(downloads)) downloads.push(...(await downloadBacklog(spareTime, plan.statements)));
    if (!pauseAmong(downloads) && turn.trigger !== 'background') {
      const past = await downloadBacklog(spareTime, [...plan.history, ...plan.oldStatements]);
      downloads.push(...past.filter((attempt) => !ranOutOfTime(attempt)));
    }
    const memory = keep(downloads);

    const failure = pauseAmong(downloads) ?? incomplete ?? unreadAlert(memory, downloads, siteNow);
    if (failure) throw failure;
    if (turn.signal.aborted) throw new SourceFailure('timeout');
    turn.keep(aged(memory, siteNow, watchedSourceIds(turn, center)));
  } finally {
    timers.forEach((timer) => clearTimeout(timer));
  }
}

/** The two centers publish on one site, and share its list of bulletins. */
export function createTsunamiFeeds(): [ptwc: Feed<Memory>, ntwc: Feed<Memory>] {
  const listFor = createSharedList();
  const feedOf = (center: Center): Feed<Memory> => ({
    id: center,
    background: { urgent: true, types: ['tsunami'] },
    version: 1,
    empty: { threads: [], unfinished: [], tests: [] },
    pull: (turn) => pull(turn, center, listFor(center, turn)),
    events: ({ threads }) => reportsOfThreads(threads),
    threads: ({ threads }) => threads,
    withdrew: () => false,
  });
  return [feedOf('ptwc'), feedOf('ntwc')];
}
