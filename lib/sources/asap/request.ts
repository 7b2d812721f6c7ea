import type { Turn } from '../adapter';
import type { Reply } from '../http/client';
import { UNCACHED } from '../uncached';

export const ASAP_SITE = 'https://agricultural-production-hotspots.ec.europa.eu/';
const ARCHIVE_URL = `${ASAP_SITE}files/hotspots_ts.zip`;
const HEAD_NOT_SERVED = [403, 405, 501];

const editionOf = (reply: Reply<unknown>) => reply.header('etag') ?? reply.header('last-modified');

/** Gives nothing while the archive is still the edition that the device has read. */
export async function requestArchive(
  heldEdition: string | undefined,
  { http, signal }: Pick<Turn<unknown>, 'http' | 'signal'>,
): Promise<{ zip: Uint8Array; edition?: string } | undefined> {
  if (heldEdition) {
    const head = await http.head(ARCHIVE_URL, { signal, headers: UNCACHED, accept: HEAD_NOT_SERVED });
    if (editionOf(head) === heldEdition) return undefined;
  }
  const reply = await http.bytes(ARCHIVE_URL, { signal, headers: UNCACHED });
  return { zip: reply.body, edition: editionOf(reply) };
}
