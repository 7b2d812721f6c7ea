import { newestOf, type Bulletin, type Site, type Thread } from '@lib/model/bulletin';
import { HISTORY_MS } from '@lib/model/sources';
import { isInformationProduct } from '@lib/model/tsunamiProducts';
import { siteKey } from '@lib/tsunami/coast/sites';
import { sameItems } from '@lib/util/memoize';
import { DAY } from '@lib/util/time';
import { oldestFirst, type CenterCache } from './cache';
import { formsOwed } from './plan';

const MAX_TEXT_LENGTH = 600_000;

const withBulletins = (thread: Thread, bulletins: readonly Bulletin[]) =>
  sameItems(thread.bulletins, bulletins) ? thread : { ...thread, bulletins };

/** What is left of a table must not pass for a full table, whose nearest site decides a place's level. */
const withoutLevel = (site: Site) => (site.coast === undefined ? site : { ...site, coast: undefined });

/** A place drops out of the tables once its time has passed, so its last arrival stays on the bulletin that gave it. */
function withoutRestatedTables(thread: Thread): Thread {
  const timed = new Set<string>();
  let [sitesRestated, wavesRestated] = [false, false];
  const newestFirst = [...thread.bulletins].reverse().map((bulletin) => {
    const lastArrivals = bulletin.sites.filter((site) => site.arrivalMs !== undefined && !timed.has(siteKey(site)));
    const sites = sitesRestated ? lastArrivals.map(withoutLevel) : bulletin.sites;
    const waves = wavesRestated ? [] : bulletin.waves;
    lastArrivals.forEach((site) => timed.add(siteKey(site)));
    sitesRestated ||= sites.length > 0;
    wavesRestated ||= waves.length > 0;
    return sameItems(sites, bulletin.sites) && sameItems(waves, bulletin.waves)
      ? bulletin
      : { ...bulletin, sites, waves };
  });
  return withBulletins(thread, newestFirst.reverse());
}

function withBoundedText(threads: readonly Thread[]): readonly Thread[] {
  const superseded = threads.flatMap(({ bulletins }) => bulletins.slice(0, -1));
  const leastNeededFirst = [...superseded.sort(oldestFirst), ...threads.map(newestOf).sort(oldestFirst)];
  let length = leastNeededFirst.reduce((sum, { text = '' }) => sum + text.length, 0);
  const shed = new Set<Bulletin>();
  for (const bulletin of leastNeededFirst) {
    if (length <= MAX_TEXT_LENGTH || !bulletin.text) continue;
    length -= bulletin.text.length;
    shed.add(bulletin);
  }
  const bounded = (bulletin: Bulletin) => (shed.has(bulletin) ? { ...bulletin, text: undefined } : bulletin);
  return threads.map((thread) => withBulletins(thread, thread.bulletins.map(bounded)));
}

/** One large tsunami has over a hundred bulletins, most of each being a table that the next repeats. */
export const compacted = (cache: CenterCache, now: number): CenterCache => ({
  ...cache,
  threads: withBoundedText(cache.threads.map(withoutRestatedTables)),
  unfinished: cache.unfinished.filter((entry) => formsOwed(cache, entry, now).length > 0),
  tests: cache.tests.filter(({ issuedMs }) => now - issuedMs <= HISTORY_MS),
});

export const isSilent = (thread: Thread, now: number) => now - newestOf(thread).issuedMs > DAY;

function awaitsEnding(thread: Thread): boolean {
  const { kind } = newestOf(thread);
  return kind === 'alert' || (kind === 'unread' && !isInformationProduct(thread.product));
}

/** Lapses and forgets threads by their age, which only a complete answer from the center allows. */
export function aged(cache: CenterCache, now: number, watchedEventIds: readonly string[]): CenterCache {
  const threads = cache.threads
    .filter((thread) => now - newestOf(thread).issuedMs <= HISTORY_MS || watchedEventIds.includes(thread.eventId))
    .map((thread) => {
      const lapsed = awaitsEnding(thread) && isSilent(thread, now);
      return lapsed === thread.lapsed ? thread : { ...thread, lapsed };
    });
  return sameItems(threads, cache.threads) ? cache : { ...cache, threads };
}
