import { newestOf } from '@lib/model/bulletin';
import { HISTORY_MS } from '@lib/model/sources';
import { isInformationProduct } from '@lib/model/tsunamiProducts';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import {
  bulletinOf,
  isSameBulletin,
  isSameIssue,
  oldestFirst,
  READER_VERSION,
  threadIdOf,
  threadOf,
  type CenterCache,
  type Unfinished,
} from './cache';
import { ALL_FORMS, missingForms, type Form, type PendingBulletin } from './download';
import { isComplete } from './read/assemble';
import type { Listing } from './read/reading';

/** The Spanish and segmented products, which repeat an English one. */
const TWINS = new Set([
  'WEPA41',
  'WEAK61',
  'WEAK63',
  'WEXX20',
  'WEXX40',
  'WEXX42',
  'WECA60',
  'WECA50',
  'WECA52',
  'WECA32',
]);

/** A form that is still absent this long after its bulletin is not coming. */
const PUBLISHING_MS = HOUR;
const TRIES_FOR_HISTORY = 3;

function isSuperseded(cache: CenterCache, listing: Listing): boolean {
  const thread = threadOf(cache, listing);
  return thread !== undefined && !isSameIssue(newestOf(thread), listing) && oldestFirst(listing, newestOf(thread)) < 0;
}

/** A superseded bulletin counts as old, however recent. */
const ageOf = (cache: CenterCache, listing: Listing, now: number) =>
  isSuperseded(cache, listing) ? Infinity : now - listing.issuedMs;

/** The forms of an unfinished bulletin that are still worth asking for. */
export function formsOwed(cache: CenterCache, entry: Unfinished, now: number): readonly Form[] {
  const { listing, readings, failed, tries } = entry;
  const ageMs = ageOf(cache, listing, now);
  const isUnreadAlert = !isInformationProduct(listing.product) && bulletinOf(cache, listing)?.kind === 'unread';
  if (ageMs <= (isUnreadAlert ? DAY : PUBLISHING_MS)) return missingForms(entry);
  const mayRecover = failed.length > 0 && (ageMs <= DAY || tries < TRIES_FOR_HISTORY);
  if (!mayRecover) return [];
  return isComplete(listing.product, readings) ? failed : missingForms(entry);
}

/** An alert that may still hold, as an earlier version of the app read it. */
const needsRereading = (cache: CenterCache, listing: Listing, now: number) =>
  cache.readerVersion !== READER_VERSION && !isInformationProduct(listing.product) && ageOf(cache, listing, now) <= DAY;

function retriesDue(cache: CenterCache, now: number): PendingBulletin[] {
  return cache.unfinished.flatMap((entry) => {
    const owed = formsOwed(cache, entry, now);
    const isDue = ageOf(cache, entry.listing, now) <= PUBLISHING_MS || Math.abs(now - entry.askedMs) >= MINUTE;
    if (owed.length === 0 || !isDue) return [];
    return {
      listing: entry.listing,
      readings: entry.readings,
      givenUp: ALL_FORMS.filter((form) => !owed.includes(form)),
    };
  });
}

function merged(pending: readonly PendingBulletin[]): PendingBulletin[] {
  const distinct: PendingBulletin[] = [];
  for (const entry of pending) {
    const same = distinct.find(({ listing }) => isSameBulletin(listing, entry.listing));
    if (same) same.readings = { ...entry.readings, ...same.readings };
    else distinct.push({ ...entry });
  }
  return distinct;
}

/** What to download, by urgency, and newest first within each kind. */
export function planDownloads(cache: CenterCache, pending: readonly PendingBulletin[], now: number) {
  const retries = retriesDue(cache, now);
  const isRetry = (listing: Listing) => retries.some((retry) => retry.listing === listing);
  const known = merged([...retries, ...pending])
    .filter(({ listing }) => !TWINS.has(listing.product) && now - listing.issuedMs <= HISTORY_MS)
    .filter(({ listing }) => !cache.tests.some((test) => isSameBulletin(test, listing)))
    .sort((a, b) => oldestFirst(b.listing, a.listing));

  const plan = {
    alerts: [] as PendingBulletin[],
    statements: [] as PendingBulletin[],
    history: [] as PendingBulletin[],
    oldStatements: [] as PendingBulletin[],
  };
  known.forEach((entry, index) => {
    const { listing } = entry;
    if (bulletinOf(cache, listing) && !isRetry(listing) && !needsRereading(cache, listing, now)) return;
    const newer = known.slice(0, index).filter((other) => threadIdOf(other.listing) === threadIdOf(listing));
    // A correction overwrites the files of the bulletin whose number it takes.
    if (newer.some((other) => other.listing.number === listing.number)) return;
    if (isInformationProduct(listing.product))
      plan[now - listing.issuedMs <= DAY ? 'statements' : 'oldStatements'].push(entry);
    else plan[newer.length > 0 || isSuperseded(cache, listing) ? 'history' : 'alerts'].push(entry);
  });
  return plan;
}
