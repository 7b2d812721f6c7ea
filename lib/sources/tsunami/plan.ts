import { DAY, HOUR, MINUTE } from '@lib/format/duration';
import { newestOf } from '@lib/tsunami/bulletin';
import { isInformationProduct } from '@lib/tsunami/products';
import { HISTORY_MS } from '../history';
import { ALL_FORMS, type Form, type Lead } from './download';
import {
  bulletinOf,
  isSameBulletin,
  isSameIssue,
  oldestFirst,
  threadIdOf,
  threadOf,
  type Memory,
  type Unfinished,
} from './memory';
import { isSettled } from './read/assemble';
import type { Listing } from './read/listing';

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

function isSuperseded(memory: Memory, listing: Listing): boolean {
  const thread = threadOf(memory, listing);
  return thread !== undefined && !isSameIssue(newestOf(thread), listing) && oldestFirst(listing, newestOf(thread)) < 0;
}

/** The forms of an unfinished bulletin that are still worth asking for. */
export function formsOwed(
  memory: Memory,
  { listing, readings, failed, tries }: Unfinished,
  now: number,
): readonly Form[] {
  const ageMs = isSuperseded(memory, listing) ? Infinity : now - listing.issuedMs;
  const mayRecover = failed.length > 0 && (ageMs <= DAY || tries < TRIES_FOR_HISTORY);
  if (isSettled(listing.product, readings)) return mayRecover ? failed : [];
  const isUnreadAlert = !isInformationProduct(listing.product) && bulletinOf(memory, listing)?.kind === 'unread';
  return mayRecover || ageMs <= (isUnreadAlert ? DAY : PUBLISHING_MS)
    ? ALL_FORMS.filter((form) => !readings[form])
    : [];
}

function retriesDue(memory: Memory, now: number, siteNow: number): Lead[] {
  return memory.unfinished.flatMap((entry) => {
    const owed = formsOwed(memory, entry, siteNow);
    if (owed.length === 0 || Math.abs(now - entry.askedMs) < MINUTE) return [];
    return {
      listing: entry.listing,
      readings: entry.readings,
      givenUp: ALL_FORMS.filter((form) => !owed.includes(form)),
    };
  });
}

function merged(leads: readonly Lead[]): Lead[] {
  const distinct: Lead[] = [];
  for (const lead of leads) {
    const same = distinct.find(({ listing }) => isSameBulletin(listing, lead.listing));
    if (same) same.readings = { ...lead.readings, ...same.readings };
    else distinct.push({ ...lead });
  }
  return distinct;
}

/** What to download, by urgency, and newest first within each kind. */
export function planDownloads(memory: Memory, leads: readonly Lead[], now: number, siteNow: number) {
  const retries = retriesDue(memory, now, siteNow);
  const isRetry = (listing: Listing) => retries.some((retry) => retry.listing === listing);
  const known = merged([...retries, ...leads])
    .filter(({ listing }) => !TWINS.has(listing.product) && siteNow - listing.issuedMs <= HISTORY_MS)
    .filter(({ listing }) => !memory.tests.some((test) => isSameBulletin(test, listing)))
    .sort((a, b) => oldestFirst(b.listing, a.listing));

  const plan = { alerts: [] as Lead[], statements: [] as Lead[], history: [] as Lead[], oldStatements: [] as Lead[] };
  known.forEach((lead, index) => {
    const { listing } = lead;
    if (bulletinOf(memory, listing) && !isRetry(listing)) return;
    const newer = known.slice(0, index).filter((other) => threadIdOf(other.listing) === threadIdOf(listing));
    // A correction overwrites the files of the bulletin whose number it takes.
    if (newer.some((other) => other.listing.number === listing.number)) return;
    if (isInformationProduct(listing.product))
      plan[siteNow - listing.issuedMs <= DAY ? 'statements' : 'oldStatements'].push(lead);
    else plan[newer.length > 0 || isSuperseded(memory, listing) ? 'history' : 'alerts'].push(lead);
  });
  return plan;
}
