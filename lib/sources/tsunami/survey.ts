import { coastsInForce, newestOf, type Thread } from '@lib/tsunami/bulletin';
import { REGIONS, type Center } from '@lib/tsunami/products';
import type { Turn } from '../adapter';
import { asFailure, SourceFailure } from '../failure';
import { asksForPause, type Lead } from './download';
import { threadIdOf, type Memory } from './memory';
import { readAtom } from './read/atom';
import { readCap } from './read/cap';
import { readJson } from './read/json';
import type { BulletinList } from './sharedList';
import { OFFICES, requestFile, SITE, type Connection } from './site';

const FULL_LIST_ROWS = 40;

/** The bulletins that a center is known to have issued. */
interface Survey {
  leads: readonly Lead[];
  /** The earlier of the device's clock and the site's, so that a clock set ahead ages nothing. */
  siteNow: number;
  /** Why an alert may be missing from the leads. */
  failure?: SourceFailure;
}

/** A file's bulletin, why it could not be had, or nothing where there is no such file. */
type Finding = Lead | SourceFailure | undefined;

const isFailure = (finding: Finding) => finding instanceof SourceFailure;
const isLead = (finding: Finding): finding is Lead => finding !== undefined && !isFailure(finding);

export const alertProductsOf = (center: Center): string[] =>
  Object.values(REGIONS).flatMap((region) => (region.center === center ? region.alert : []));

const mayBeOpen = (thread: Thread) =>
  coastsInForce(thread).length > 0 || (!thread.lapsed && newestOf(thread).kind === 'unread');

function leadOf(readings: Lead['readings']): Lead {
  const listing = Object.values(readings)[0]?.listing;
  if (!listing) throw new SourceFailure('unreadable');
  return { listing, readings };
}

const look = (connection: Connection, path: string, read: (body: string) => Lead | undefined): Promise<Finding> =>
  requestFile(connection, SITE + path)
    .then((body) => (body === undefined ? undefined : read(body)))
    .catch(asFailure);

const newestOfProducts = (connection: Connection, center: Center, products: readonly string[]) =>
  Promise.all(
    products.map((product) =>
      look(connection, `/events/json/${OFFICES[center]}${product}.json`, (body) => leadOf({ json: readJson(body) })),
    ),
  );

const newestOfCenter = (connection: Connection, center: Center) =>
  Promise.all([
    look(connection, `/events/xml/${OFFICES[center]}CAP.xml`, (body) => leadOf({ cap: readCap(body) })),
    look(connection, `/events/xml/${OFFICES[center]}Atom.xml`, (body) => {
      const listing = readAtom(body);
      return listing && { listing, readings: {} };
    }),
  ]);

/** Without a whole list, the failure stands unless each alert product's own file accounts for it. */
async function fallBack(turn: Turn<Memory>, center: Center, partial: Required<Survey>): Promise<Survey> {
  const products = alertProductsOf(center);
  const findings = await newestOfProducts(turn, center, products);
  const leads = [...partial.leads, ...findings.filter(isLead)];
  const issued = [...turn.memory.threads, ...partial.leads.map(({ listing }) => listing)].map(({ product }) => product);
  // A missing file means "never issued" only for a product not known to have been, on a site that has such files.
  const isNeverIssued = (product: string) => !issued.includes(product) && findings.some(isLead);
  if (products.every((product, at) => (findings[at] ? isLead(findings[at]) : isNeverIssued(product)))) {
    return { leads, siteNow: partial.siteNow };
  }
  const pause = () => findings.filter(isFailure).find(asksForPause);
  if (!pause()) findings.push(...(await newestOfCenter(turn, center)));
  return { ...partial, leads: [...partial.leads, ...findings.filter(isLead)], failure: pause() ?? partial.failure };
}

export async function survey(turn: Turn<Memory>, center: Center, reply: Promise<BulletinList>): Promise<Survey> {
  const list = await reply.catch(asFailure);
  if (list instanceof SourceFailure) {
    if (turn.signal.aborted || asksForPause(list)) throw list;
    return fallBack(turn, center, { leads: [], siteNow: turn.now, failure: list });
  }

  const siteNow = Math.min(turn.now, list.servedMs);
  const leads = list.listings
    .filter((listing) => listing.center === center)
    .map((listing) => ({ listing, readings: {} }));
  turn.skipped(list.skipped);
  if (list.skipped > 0) return fallBack(turn, center, { leads, siteNow, failure: new SourceFailure('unreadable') });
  if (list.listings.length < FULL_LIST_ROWS) return { leads, siteNow };

  const listed = new Set(list.listings.map(threadIdOf));
  const crowdedOut = alertProductsOf(center).filter((product) =>
    turn.memory.threads.some((thread) => thread.product === product && mayBeOpen(thread) && !listed.has(thread.id)),
  );
  const findings = await newestOfProducts(turn, center, crowdedOut);
  return { leads: [...leads, ...findings.filter(isLead)], siteNow, failure: findings.find(isFailure) };
}
