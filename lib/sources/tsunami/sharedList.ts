import { SECOND } from '@lib/format/duration';
import type { Center } from '@lib/tsunami/products';
import type { Turn } from '../adapter';
import { SourceFailure } from '../failure';
import type { HttpClient } from '../http/client';
import { UNCACHED } from '../uncached';
import { readBulletinList } from './read/list';
import type { Listing } from './read/listing';
import { SITE } from './site';

/** About half a turn, which leaves time for the fallbacks. */
const LIST_LIMIT_MS = 7 * SECOND;
const SAME_REFRESH_MS = 10 * SECOND;

export interface BulletinList {
  listings: readonly Listing[];
  skipped: number;
  /** The site's clock, or Infinity where the reply does not give it. */
  servedMs: number;
}

type Asker = Pick<Turn<unknown>, 'http' | 'signal' | 'now' | 'trigger'>;

async function requestList(http: HttpClient): Promise<BulletinList> {
  // Not a turn's signal, as the other center may still be waiting when that turn ends.
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), LIST_LIMIT_MS);
  const { body, header } = await http
    .text(`${SITE}/events/js/previous.js`, { signal: limit.signal, headers: UNCACHED })
    .finally(() => clearTimeout(timer));
  return { ...readBulletinList(body), servedMs: Date.parse(header('date') ?? '') || Infinity };
}

/** One reply serves each center once, so a refresh of both is one request and the next refresh is another. */
export function createSharedList() {
  let last: (Pick<Asker, 'now' | 'trigger'> & { center: Center; reply: Promise<BulletinList> }) | undefined;

  return (center: Center, { http, signal, now, trigger }: Asker): Promise<BulletinList> => {
    const offer =
      last && last.center !== center && last.trigger === trigger && Math.abs(now - last.now) <= SAME_REFRESH_MS
        ? last.reply
        : undefined;
    const reply = offer ?? requestList(http);
    last = offer ? undefined : { center, now, trigger, reply };
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new SourceFailure('timeout')));
      reply.then(resolve, reject);
    });
  };
}
