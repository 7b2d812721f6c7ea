import { useEffect, useMemo, useState } from 'react';
import { searchEvents, type SearchResult } from '@lib/catalog/search';
import { nearestFirst, newestFirst, type SortOrder } from '@lib/catalog/sorting';
import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { sameItems } from '@lib/util/memoize';
import { currentTime } from '@stores/clock';

/** The rows on show, and how they came about. */
export interface Listing extends SearchResult {
  searched: boolean;
  order: SortOrder;
  /** Where distances are from, when the nearest come first. */
  origin?: Place;
}

const isSame = (a: Listing, b: Listing) =>
  a.searched === b.searched &&
  a.order === b.order &&
  a.origin === b.origin &&
  a.place?.summary === b.place?.summary &&
  sameItems(a.events, b.events);

/** Searches and sorts in slices. The listing stays the same object until there is a different one to show. */
export function useListing(ranked: readonly HazardEvent[], query: string, order: SortOrder, origin?: Place): Listing {
  const plain = useMemo((): Listing => ({ events: ranked, searched: false, order: 'severity' }), [ranked]);
  const [workedOut, setWorkedOut] = useState<Listing>();
  const isPlain = !query && order === 'severity';
  if (isPlain && workedOut) setWorkedOut(undefined);

  useEffect(() => {
    if (isPlain) return undefined;
    const work = new AbortController();
    async function workOut() {
      const found = query ? await searchEvents(ranked, query, currentTime(), work.signal) : { events: ranked };
      if (work.signal.aborted) return;
      const next: Listing = { ...found, searched: query !== '', order, origin };
      if (origin) next.events = await nearestFirst(found.events, origin);
      else if (order === 'newest') next.events = await newestFirst(found.events);
      if (!work.signal.aborted) setWorkedOut((shown) => (shown && isSame(shown, next) ? shown : next));
    }
    // The typed letter is drawn first.
    const timer = setTimeout(workOut, 0);
    return () => {
      clearTimeout(timer);
      work.abort();
    };
  }, [isPlain, ranked, query, order, origin]);

  return workedOut ?? plain;
}
