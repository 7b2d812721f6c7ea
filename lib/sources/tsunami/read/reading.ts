import type { Bulletin } from '@lib/tsunami/bulletin';
import { SourceFailure } from '../../failure';
import type { Listing } from './listing';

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
