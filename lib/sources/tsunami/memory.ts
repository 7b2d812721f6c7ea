import { MINUTE } from '@lib/format/duration';
import type { Bulletin, Thread } from '@lib/tsunami/bulletin';
import type { Download, Form, Lead } from './download';
import { assembleBulletin, isSettled } from './read/assemble';
import type { Listing } from './read/listing';

/** A held bulletin that lacks a form. What was read is kept, so that only the rest is asked for. */
export interface Unfinished extends Lead {
  failed: readonly Form[];
  tries: number;
  askedMs: number;
}

export interface Memory {
  threads: readonly Thread[];
  unfinished: readonly Unfinished[];
  /** Tests and exercises, remembered only so that they are not downloaded again. */
  tests: readonly Listing[];
}

type Issue = Pick<Bulletin, 'number' | 'issuedMs'>;

export const threadIdOf = ({ center, eventId, product }: Listing) => `${center}/${eventId}/${product}`;

export const oldestFirst = (a: Issue, b: Issue) => a.issuedMs - b.issuedMs || a.number - b.number;

/** A correction can reuse a number, and the site's files can differ by seconds over one bulletin's time. */
export const isSameIssue = (a: Issue, b: Issue) => a.number === b.number && Math.abs(a.issuedMs - b.issuedMs) < MINUTE;

export const isSameBulletin = (a: Listing, b: Listing) => isSameIssue(a, b) && threadIdOf(a) === threadIdOf(b);

export const threadOf = ({ threads }: Memory, listing: Listing) => threads.find(({ id }) => id === threadIdOf(listing));

export const bulletinOf = (memory: Memory, listing: Listing) =>
  threadOf(memory, listing)?.bulletins.find((held) => isSameIssue(held, listing));

function withDownload(memory: Memory, { listing, readings, failures }: Download, now: number): Memory {
  const { center, eventId, product } = listing;
  const thread = threadOf(memory, listing);
  const others = thread?.bulletins.filter((held) => !isSameIssue(held, listing)) ?? [];
  const previous = others.filter((held) => held.kind !== 'unread' && oldestFirst(held, listing) < 0).at(-1);
  const bulletin = assembleBulletin(listing, readings, previous);

  const bulletins = bulletin === 'test' ? others : [...others, bulletin].sort(oldestFirst);
  const lapsed = Boolean(thread?.lapsed) && bulletins.at(-1) !== bulletin;
  const updated =
    bulletins.length > 0 ? [{ id: threadIdOf(listing), center, eventId, product, bulletins, lapsed }] : [];

  const before = memory.unfinished.find((entry) => isSameBulletin(entry.listing, listing));
  const failed = Object.keys(failures) as Form[];
  const isFinished = bulletin === 'test' || (failed.length === 0 && isSettled(product, readings));
  const after = isFinished ? [] : [{ listing, readings, failed, tries: (before?.tries ?? 0) + 1, askedMs: now }];

  return {
    threads: thread
      ? memory.threads.flatMap((held) => (held === thread ? updated : held))
      : [...memory.threads, ...updated],
    unfinished: [...memory.unfinished.filter((entry) => entry !== before), ...after],
    tests: bulletin === 'test' ? [...memory.tests, listing] : memory.tests,
  };
}

/** Files them oldest first, since a bulletin may lean on the one before it. */
export const withDownloads = (memory: Memory, downloads: readonly Download[], now: number) =>
  [...downloads]
    .sort((a, b) => oldestFirst(a.listing, b.listing))
    .reduce((held, next) => withDownload(held, next, now), memory);
