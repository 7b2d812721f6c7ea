import * as v from 'valibot';
import { Bulletin, Origin } from '@lib/model/bulletin';
import { CENTERS } from '@lib/model/tsunamiProducts';
import { readonlyArray } from '@lib/util/fields';
import { SourceFailure } from '../../failure';

const FOLDER = /\/events\/(PHEB|PAAQ)\/\d{4}\/\d\d\/\d\d\/(\w{1,20})\/(\d{1,4})\/([A-Z]{4}\d\d)(?=\/|$)/;

/** Which bulletin this is, and where its forms are kept. */
export const Listing = v.object({
  center: v.picklist(CENTERS),
  eventId: v.string(),
  product: v.string(),
  number: v.number(),
  issuedMs: v.number(),
  /** Ends in the product and a slash. */
  folder: v.string(),
  origin: Origin,
});
export type Listing = v.InferOutput<typeof Listing>;

/** Only the path is taken from a link, because feeds have named other hosts and plain http. */
export function readAddress(link = ''): Omit<Listing, 'issuedMs' | 'origin'> | undefined {
  const [path, office, eventId = '', number, product = ''] = FOLDER.exec(link) ?? [];
  if (!path) return undefined;
  const center = office === 'PHEB' ? 'ptwc' : 'ntwc';
  return { center, eventId, product, number: Number(number), folder: `https://www.tsunami.gov${path}/` };
}

export function listingAt(link?: string, issuedMs?: number, origin?: Origin): Listing | undefined {
  const address = readAddress(link);
  return address && issuedMs && origin ? { ...address, issuedMs, origin } : undefined;
}

/** Seven times the longest bulletin on record. */
const MAX_LENGTH = 1_000_000;

const Content = v.required(v.partial(Bulletin), ['kind']);
export type Content = v.InferOutput<typeof Content>;

/** What one form of a bulletin says. */
export const Reading = v.object({
  /** What the document says about itself, when it says enough. */
  listing: v.optional(Listing),
  /** As much of that as it gives, when it does not. */
  about: v.optional(v.partial(Listing)),
  test: v.boolean(),
  content: v.optional(Content),
  /** Part of it was not understood, so it may raise a level but not lower one. */
  doubtful: v.optional(v.boolean()),
  /** A CAP that is whole and has no blocks, as when no threat remains. */
  blank: v.optional(v.boolean()),
  /** From tables that give no positions. */
  arrivals: v.optional(readonlyArray(v.object({ name: v.string(), arrivalMs: v.number() }))),
});
export type Reading = v.InferOutput<typeof Reading>;

export const Readings = v.partial(v.object({ cap: Reading, json: Reading, text: Reading }));
export type Readings = v.InferOutput<typeof Readings>;

export function ofSaneLength(text: string): string {
  if (text.length <= MAX_LENGTH) return text;
  throw new SourceFailure('unreadable', { message: 'The reply is far too long to be a bulletin.' });
}
