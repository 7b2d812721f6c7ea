import { newestOf } from '@lib/model/bulletin';
import type { Center } from '@lib/model/tsunamiProducts';
import { reportsOfThreads } from '@lib/tsunami/event';
import { SECOND } from '@lib/util/time';
import type { Feed, Poll } from '../adapter';
import { SourceFailure } from '../failure';
import { watchedSourceIds } from '../requests';
import { CenterCache, threadIdOf, withDownloads } from './cache';
import { download, pauseAmong, type Connection, type Download, type PendingBulletin } from './download';
import { alertProductsOf, createSharedList, findBulletins, type BulletinList } from './findBulletins';
import { planDownloads } from './plan';
import { aged, compacted, isSilent } from './prune';

const AT_A_TIME = 4;
/** From the start of a poll, well inside its limit. What is left over waits for the next poll. */
const BACKLOG_MS = 8 * SECOND;
/** How long a new alert waits for the bulletins before it, which can say what coasts it is for. */
const BACKLOG_BEHIND_ALERT_MS = 2 * SECOND;

async function downloadBacklog(connection: Connection, pending: readonly PendingBulletin[]): Promise<Download[]> {
  const waiting = [...pending];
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

/** While an alert product's newest bulletin is unread, the levels that are cached may be out of date. */
function unreadAlert({ threads }: CenterCache, downloads: readonly Download[], now: number): SourceFailure | undefined {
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

async function refresh(poll: Poll<CenterCache>, center: Center, list: Promise<BulletinList>): Promise<void> {
  const budget = new AbortController();
  const endBacklogIn = (ms: number) => setTimeout(() => budget.abort(), ms);
  const timers = [endBacklogIn(BACKLOG_MS)];
  try {
    const { pending, failure: incomplete } = await findBulletins(poll, center, list);
    const plan = planDownloads(poll.cache, pending, poll.now);
    const keep = (downloads: readonly Download[]) => {
      const cache =
        downloads.length > 0 ? compacted(withDownloads(poll.cache, downloads, poll.now), poll.now) : poll.cache;
      poll.keep(cache);
      return cache;
    };

    const downloads = await Promise.all(plan.alerts.map((entry) => download(poll, entry)));
    keep(downloads);

    const older = poll.trigger === 'background' ? [] : [...plan.history, ...plan.oldStatements];
    const hasBacklog = plan.statements.length + older.length > 0;
    if (downloads.length > 0) timers.push(endBacklogIn(BACKLOG_BEHIND_ALERT_MS));
    else if (hasBacklog && !incomplete && !(await poll.publish())) return;

    const spareTime = { http: poll.http, signal: AbortSignal.any([poll.signal, budget.signal]) };
    if (!pauseAmong(downloads)) downloads.push(...(await downloadBacklog(spareTime, plan.statements)));
    if (!pauseAmong(downloads)) {
      const past = await downloadBacklog(spareTime, older);
      downloads.push(...past.filter((attempt) => !ranOutOfTime(attempt)));
    }
    const cache = keep(downloads);

    const failure = pauseAmong(downloads) ?? incomplete ?? unreadAlert(cache, downloads, poll.now);
    if (failure) throw failure;
    if (poll.signal.aborted) throw new SourceFailure('timeout');
    poll.keep(aged(cache, poll.now, watchedSourceIds(poll, center)));
  } finally {
    timers.forEach((timer) => clearTimeout(timer));
  }
}

/** The two centers publish on one site, and share its list of bulletins. */
export function createTsunamiFeeds(): [ptwc: Feed<CenterCache>, ntwc: Feed<CenterCache>] {
  const listFor = createSharedList();
  const feedOf = (center: Center): Feed<CenterCache> => ({
    id: center,
    goesFirst: true,
    role: { urgent: true, types: ['tsunami'] },
    version: 1,
    schema: CenterCache,
    empty: { threads: [], unfinished: [], tests: [] },
    refresh: (poll) => refresh(poll, center, listFor(center, poll)),
    events: ({ threads }) => reportsOfThreads(threads),
    threads: ({ threads }) => threads,
    withdrew: () => false,
  });
  return [feedOf('ptwc'), feedOf('ntwc')];
}
