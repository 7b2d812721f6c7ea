import type { Origin } from '@lib/tsunami/bulletin';
import type { Center } from '@lib/tsunami/products';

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
