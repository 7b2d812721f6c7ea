import * as v from 'valibot';
import { DAY } from '@lib/util/time';
import type { Feed, Poll } from '../adapter';
import { asFailure, SourceFailure, type FailureCause } from '../failure';
import { UNCACHED } from '../http';
import { addFile, thinOut } from './history';
import { cellsOfDay, type Hotspot } from './hotspot';
import { FireDay, fireScore, readFireFile, TOP_POWER_MW } from './parse';

const ROOT = 'https://firms.modaps.eosdis.nasa.gov/data/active_fire';

/** In order of preference. Global files only, since a regional one would tell where the user is. */
const SATELLITES = [
  { name: 'NOAA-21', url: `${ROOT}/noaa-21-viirs-c2/csv/J2_VIIRS_C2_Global_24h.csv` },
  { name: 'NOAA-20', url: `${ROOT}/noaa-20-viirs-c2/csv/J1_VIIRS_C2_Global_24h.csv` },
  { name: 'MODIS', url: `${ROOT}/modis-c6.1/csv/MODIS_C6_1_Global_24h.csv` },
];

/** Gives nothing while the file still has `knownEtag`. FIRMS never answers 304, so the ETag is compared by HEAD. */
async function downloadIfChanged(
  url: string,
  knownEtag: string | undefined,
  { http, signal, stillReceiving }: Pick<Poll<unknown>, 'http' | 'signal' | 'stillReceiving'>,
): Promise<{ text: string; etag?: string } | undefined> {
  const etag = (await http.head(url, { signal, headers: UNCACHED })).header('etag');
  if (etag && etag === knownEtag) return undefined;
  const reply = await http.text(url, { signal, headers: UNCACHED, onBytes: stillReceiving });
  // A compressed GET may carry another ETag than the HEAD that it will be compared with.
  return { text: reply.body, etag };
}

/** A working satellite sees heat somewhere on every orbit. */
const STALE_AFTER_MS = DAY;

/** Trouble with one file. Any other kind would meet the next satellite's file too. */
const WORTH_ANOTHER_SATELLITE: FailureCause[] = ['stale', 'unreadable', 'refused'];

const FirmsCache = v.object({
  /** The last file read from each satellite, stale ones included, so that none is downloaded twice. */
  files: v.record(v.string(), v.object({ etag: v.optional(v.string()), newestMs: v.number(), used: v.boolean() })),
  days: v.array(FireDay),
});
type FirmsCache = v.InferOutput<typeof FirmsCache>;

async function refresh(poll: Poll<FirmsCache>): Promise<void> {
  let { files, days } = poll.cache;
  const isFresh = (newestMs = 0) => poll.now - newestMs <= STALE_AFTER_MS;

  async function readSatellite(name: string, url: string) {
    const known = files[name];
    // A clock that ran ahead can make a good file look stale.
    const misjudged = known?.used === false && isFresh(known.newestMs);
    const download = await downloadIfChanged(url, misjudged ? undefined : known?.etag, poll);
    if (download) {
      const file = await readFireFile(download.text, poll);
      const used = isFresh(file.newestMs);
      files = { ...files, [name]: { etag: download.etag, newestMs: file.newestMs, used } };
      if (used) days = await addFile(days, file);
      poll.keep({ files, days });
    }
    if (!isFresh(files[name]?.newestMs)) throw new SourceFailure('stale');

    const kept = await thinOut(days, poll.now, poll.watchedIds);
    if (kept !== days) poll.keep({ files, days: kept });
  }

  let firstFailure: SourceFailure | undefined;
  for (const { name, url } of SATELLITES) {
    try {
      return await readSatellite(name, url);
    } catch (error) {
      const failure = asFailure(error);
      if (!WORTH_ANOTHER_SATELLITE.includes(failure.kind)) throw failure;
      firstFailure ??= failure;
    }
  }
  throw firstFailure;
}

export const firmsFeed: Feed<FirmsCache> = {
  id: 'firms',
  background: { wifiOnly: true, types: ['wildfire'], topScore: fireScore(TOP_POWER_MW) },
  version: 1,
  schema: FirmsCache,
  empty: { files: {}, days: [] },
  refresh,
  async events({ days }) {
    const cells: Hotspot[][] = [];
    for (const day of days) cells.unshift(await cellsOfDay(day));
    return ([] as Hotspot[]).concat(...cells);
  },
  // A detection is never taken back.
  withdrew: () => false,
};
