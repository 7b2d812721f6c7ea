import * as v from 'valibot';
import { Thread, type Bulletin } from '@lib/model/bulletin';
import { readonlyArray } from '@lib/util/fields';
import { MINUTE } from '@lib/util/time';
import { ALL_FORMS, missingForms, type Download, type Form } from './download';
import { assembleBulletin } from './read/assemble';
import { Listing, Readings } from './read/reading';

/** A cached bulletin that lacks a form. What was read is kept, so that only the rest is asked for. */
export const Unfinished = v.object({
  listing: Listing,
  readings: Readings,
  failed: readonlyArray(v.picklist(ALL_FORMS)),
  tries: v.number(),
  askedMs: v.number(),
});
export type Unfinished = v.InferOutput<typeof Unfinished>;

/** Raised when the readers get more out of a bulletin. The cache is kept, as the site lists little of its history. */
export const READER_VERSION = 2;

export const CenterCache = v.object({
  readerVersion: v.optional(v.number()),
  threads: readonlyArray(Thread),
  unfinished: readonlyArray(Unfinished),
  /** Tests and exercises, remembered only so that they are not downloaded again. */
  tests: readonlyArray(Listing),
});
export type CenterCache = v.InferOutput<typeof CenterCache>;

type Issue = Pick<Bulletin, 'number' | 'issuedMs'>;

export const threadIdOf = ({ center, eventId, product }: Listing) => `${center}/${eventId}/${product}`;

export const oldestFirst = (a: Issue, b: Issue) => a.issuedMs - b.issuedMs || a.number - b.number;

/** A correction can reuse a number, and the site's files can differ by seconds over one bulletin's time. */
export const isSameIssue = (a: Issue, b: Issue) => a.number === b.number && Math.abs(a.issuedMs - b.issuedMs) < MINUTE;

export const isSameBulletin = (a: Listing, b: Listing) => isSameIssue(a, b) && threadIdOf(a) === threadIdOf(b);

export const threadOf = ({ threads }: CenterCache, listing: Listing) =>
  threads.find(({ id }) => id === threadIdOf(listing));

export const bulletinOf = (cache: CenterCache, listing: Listing) =>
  threadOf(cache, listing)?.bulletins.find((cached) => isSameIssue(cached, listing));

/** Reading a bulletin again must not lose what an earlier version of the app had of it. */
const saysLess = (read: Bulletin, held: Bulletin) =>
  read.text === undefined && held.kind !== 'unread' && (read.kind === 'unread' || held.text !== undefined);

function withDownload(cache: CenterCache, { listing, readings, failures }: Download, now: number): CenterCache {
  const { center, eventId, product } = listing;
  const thread = threadOf(cache, listing);
  const others = thread?.bulletins.filter((cached) => !isSameIssue(cached, listing)) ?? [];
  const previous = others.filter((cached) => cached.kind !== 'unread' && oldestFirst(cached, listing) < 0).at(-1);
  const [held, read] = [bulletinOf(cache, listing), assembleBulletin(listing, readings, previous)];
  const bulletin = held && read !== 'test' && saysLess(read, held) ? held : read;

  const bulletins = bulletin === 'test' ? others : [...others, bulletin].sort(oldestFirst);
  const lapsed = Boolean(thread?.lapsed) && bulletins.at(-1) !== bulletin;
  const updated =
    bulletins.length > 0 ? [{ id: threadIdOf(listing), center, eventId, product, bulletins, lapsed }] : [];

  const before = cache.unfinished.find((entry) => isSameBulletin(entry.listing, listing));
  const failed = Object.keys(failures) as Form[];
  const isFinished = bulletin === 'test' || missingForms({ listing, readings }).length === 0;
  const after = isFinished ? [] : [{ listing, readings, failed, tries: (before?.tries ?? 0) + 1, askedMs: now }];

  return {
    readerVersion: READER_VERSION,
    threads: thread
      ? cache.threads.flatMap((cached) => (cached === thread ? updated : cached))
      : [...cache.threads, ...updated],
    unfinished: [...cache.unfinished.filter((entry) => entry !== before), ...after],
    tests: bulletin === 'test' ? [...cache.tests, listing] : cache.tests,
  };
}

/** Files them oldest first, since a bulletin may lean on the one before it. */
export const withDownloads = (cache: CenterCache, downloads: readonly Download[], now: number) =>
  [...downloads]
    .sort((a, b) => oldestFirst(a.listing, b.listing))
    .reduce((cached, next) => withDownload(cached, next, now), cache);
