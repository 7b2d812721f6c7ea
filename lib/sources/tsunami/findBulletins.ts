import { coastsInForce, newestOf, type Thread } from '@lib/model/bulletin';
import { REGIONS, type Center } from '@lib/model/tsunamiProducts';
import { SECOND } from '@lib/util/time';
import type { Poll } from '../adapter';
import { FALLBACK_LIMIT, startDeadline } from '../deadline';
import { asFailure, SourceFailure } from '../failure';
import { UNCACHED, type Reply } from '../http';
import { threadIdOf, type CenterCache } from './cache';
import { asksForPause, OFFICES, requestFile, SITE, type Connection, type PendingBulletin } from './download';
import { readCap } from './read/cap';
import { readJson } from './read/json';
import { readAtom, readBulletinList } from './read/list';
import type { Listing } from './read/reading';

const SAME_REFRESH_MS = 10 * SECOND;

export interface BulletinList {
  listings: readonly Listing[];
  skipped: number;
}

interface ListRequest {
  reply: Promise<Reply<string>>;
  /** The other center's poll, once it waits for the same reply. */
  sharedWith?: Poll<unknown>;
}

function requestList({ http }: Poll<unknown>): ListRequest {
  // Not the poll's signal, as the other center may still be waiting when this poll ends.
  const limit = new AbortController();
  const deadline = startDeadline(FALLBACK_LIMIT, () => limit.abort());
  const onBytes = (count: number) => [deadline, request.sharedWith].forEach((each) => each?.onBytes(count));
  const request: ListRequest = {
    reply: http
      .text(`${SITE}/events/js/previous.js`, { signal: limit.signal, headers: UNCACHED, onBytes })
      .finally(deadline.cancel),
  };
  return request;
}

/** One reply serves each center once, so a refresh of both is one request and the next refresh is another. */
export function createSharedList() {
  let last: (Pick<Poll<unknown>, 'now' | 'trigger'> & { center: Center; request: ListRequest }) | undefined;

  return async (center: Center, poll: Poll<unknown>): Promise<BulletinList> => {
    const { signal, now, trigger } = poll;
    const offer =
      last && last.center !== center && last.trigger === trigger && Math.abs(now - last.now) <= SAME_REFRESH_MS
        ? last.request
        : undefined;
    if (offer) offer.sharedWith = poll;
    const request = offer ?? requestList(poll);
    last = offer ? undefined : { center, now, trigger, request };
    const reply = await new Promise<Reply<string>>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new SourceFailure('timeout')));
      request.reply.then(resolve, reject);
    });
    if (offer) poll.onReply(reply);
    return readBulletinList(reply.body);
  };
}

const FULL_LIST_ROWS = 40;

/** The bulletins that a center is known to have issued. */
interface FoundBulletins {
  pending: readonly PendingBulletin[];
  /** Why an alert may be missing from them. */
  failure?: SourceFailure;
}

/** A file's bulletin, why it could not be had, or nothing where there is no such file. */
type Finding = PendingBulletin | SourceFailure | undefined;

const isFailure = (finding: Finding) => finding instanceof SourceFailure;
const isPending = (finding: Finding): finding is PendingBulletin => finding !== undefined && !isFailure(finding);

export const alertProductsOf = (center: Center): string[] =>
  Object.values(REGIONS).flatMap((region) => (region.center === center ? region.alert : []));

const mayBeOpen = (thread: Thread) =>
  coastsInForce(thread).length > 0 || (!thread.lapsed && newestOf(thread).kind === 'unread');

function pendingOf(readings: PendingBulletin['readings']): PendingBulletin {
  const listing = Object.values(readings)[0]?.listing;
  if (!listing) throw new SourceFailure('unreadable');
  return { listing, readings };
}

const look = (
  connection: Connection,
  path: string,
  read: (body: string) => PendingBulletin | undefined,
): Promise<Finding> =>
  requestFile(connection, SITE + path)
    .then((body) => (body === undefined ? undefined : read(body)))
    .catch(asFailure);

const newestOfProducts = (connection: Connection, center: Center, products: readonly string[]) =>
  Promise.all(
    products.map((product) =>
      look(connection, `/events/json/${OFFICES[center]}${product}.json`, (body) => pendingOf({ json: readJson(body) })),
    ),
  );

const newestOfCenter = (connection: Connection, center: Center) =>
  Promise.all([
    look(connection, `/events/xml/${OFFICES[center]}CAP.xml`, (body) => pendingOf({ cap: readCap(body) })),
    look(connection, `/events/xml/${OFFICES[center]}Atom.xml`, (body) => {
      const listing = readAtom(body);
      return listing && { listing, readings: {} };
    }),
  ]);

/** Without a whole list, the failure stands unless each alert product's own file accounts for it. */
async function fallBack(
  poll: Poll<CenterCache>,
  center: Center,
  partial: Required<FoundBulletins>,
): Promise<FoundBulletins> {
  const products = alertProductsOf(center);
  const findings = await newestOfProducts(poll, center, products);
  const pending = [...partial.pending, ...findings.filter(isPending)];
  const issued = [...poll.cache.threads, ...partial.pending.map(({ listing }) => listing)].map(
    ({ product }) => product,
  );
  // A missing file means "never issued" only for a product not known to have been, on a site that has such files.
  const isNeverIssued = (product: string) => !issued.includes(product) && findings.some(isPending);
  if (products.every((product, at) => (findings[at] ? isPending(findings[at]) : isNeverIssued(product)))) {
    return { pending };
  }
  const pause = () => findings.filter(isFailure).find(asksForPause);
  if (!pause()) findings.push(...(await newestOfCenter(poll, center)));
  return {
    ...partial,
    pending: [...partial.pending, ...findings.filter(isPending)],
    failure: pause() ?? partial.failure,
  };
}

export async function findBulletins(
  poll: Poll<CenterCache>,
  center: Center,
  reply: Promise<BulletinList>,
): Promise<FoundBulletins> {
  const list = await reply.catch(asFailure);
  if (list instanceof SourceFailure) {
    if (poll.signal.aborted || asksForPause(list)) throw list;
    return fallBack(poll, center, { pending: [], failure: list });
  }

  const pending = list.listings
    .filter((listing) => listing.center === center)
    .map((listing) => ({ listing, readings: {} }));
  poll.skipped(list.skipped);
  if (list.skipped > 0) return fallBack(poll, center, { pending, failure: new SourceFailure('unreadable') });
  if (list.listings.length < FULL_LIST_ROWS) return { pending };

  const listed = new Set(list.listings.map(threadIdOf));
  const crowdedOut = alertProductsOf(center).filter((product) =>
    poll.cache.threads.some((thread) => thread.product === product && mayBeOpen(thread) && !listed.has(thread.id)),
  );
  const findings = await newestOfProducts(poll, center, crowdedOut);
  return { pending: [...pending, ...findings.filter(isPending)], failure: findings.find(isFailure) };
}
