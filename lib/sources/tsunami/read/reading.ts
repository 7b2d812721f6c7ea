import type { Bulletin, Origin } from '@lib/model/bulletin';
import type { Center } from '@lib/model/tsunamiProducts';
import { SourceFailure } from '../../failure';

const FOLDER = /\/events\/(PHEB|PAAQ)\/\d{4}\/\d\d\/\d\d\/(\w{1,20})\/(\d{1,4})\/([A-Z]{4}\d\d)(?=\/|$)/;

/** Which bulletin this is, and where its forms are kept. */
export interface Listing {
  center: Center;
  eventId: string;
  product: string;
  number: number;
  issuedMs: number;
  /** Ends in the product and a slash. */
  folder: string;
  origin: Origin;
}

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

export type Content = Partial<Bulletin> & Pick<Bulletin, 'kind'>;

/** What one form of a bulletin says. */
export interface Reading {
  /** What the document says about itself, when it says enough. */
  listing?: Listing;
  /** As much of that as it gives, when it does not. */
  about?: Partial<Listing>;
  test: boolean;
  content?: Content;
  /** Part of it was not understood, so it may raise a level but not lower one. */
  doubtful?: boolean;
  /** It is whole, and neither sets a level nor says that one has ended. */
  blank?: boolean;
  /** From tables that give no positions. */
  arrivals?: readonly { name: string; arrivalMs: number }[];
}

export type Readings = Partial<Record<'cap' | 'json' | 'text', Reading>>;

export function ofSaneLength(text: string): string {
  if (text.length <= MAX_LENGTH) return text;
  throw new SourceFailure('unreadable', { message: 'The reply is far too long to be a bulletin.' });
}
