import type { Turn } from '../adapter';
import { UNCACHED } from '../uncached';

const ROOT = 'https://firms.modaps.eosdis.nasa.gov/data/active_fire';

/** In order of preference. Global files only, since a regional one would tell where the user is. */
export const SATELLITES = [
  { name: 'NOAA-21', url: `${ROOT}/noaa-21-viirs-c2/csv/J2_VIIRS_C2_Global_24h.csv` },
  { name: 'NOAA-20', url: `${ROOT}/noaa-20-viirs-c2/csv/J1_VIIRS_C2_Global_24h.csv` },
  { name: 'MODIS', url: `${ROOT}/modis-c6.1/csv/MODIS_C6_1_Global_24h.csv` },
];

/** Gives nothing while the file still has `knownEtag`. FIRMS never answers 304, so the ETag is compared by HEAD. */
export async function downloadIfChanged(
  url: string,
  knownEtag: string | undefined,
  { http, signal, stillReceiving }: Pick<Turn<unknown>, 'http' | 'signal' | 'stillReceiving'>,
): Promise<{ text: string; etag?: string } | undefined> {
  const etag = (await http.head(url, { signal, headers: UNCACHED })).header('etag');
  if (etag && etag === knownEtag) return undefined;
  const reply = await http.text(url, { signal, headers: UNCACHED, onBytes: stillReceiving });
  // A compressed GET may carry another ETag than the HEAD that it will be compared with.
  return { text: reply.body, etag };
}
