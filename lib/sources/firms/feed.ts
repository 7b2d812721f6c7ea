import * as v from 'valibot';
import { DAY, HOUR } from '@lib/util/time';
import type { Feed, Poll } from '../adapter';
import { asFailure, SourceFailure, type FailureCause } from '../failure';
import { UNCACHED } from '../http';
import { addFile, thinOut, withoutMinor } from './history';
import { hotspotsOf } from './hotspot';
import { FireDay, fireScore, readFireFile, TOP_POWER_MW } from './parse';

const ROOT = 'https://firms.modaps.eosdis.nasa.gov/data/active_fire';

// Global files only, since a regional one would tell where the user is.
const VIIRS = [
  { name: 'NOAA-21', url: `${ROOT}/noaa-21-viirs-c2/csv/J2_VIIRS_C2_Global_24h.csv` },
  { name: 'NOAA-20', url: `${ROOT}/noaa-20-viirs-c2/csv/J1_VIIRS_C2_Global_24h.csv` },
];
/** It sees less than VIIRS, and its file is a fraction of the size. */
const MODIS = { name: 'MODIS', url: `${ROOT}/modis-c6.1/csv/MODIS_C6_1_Global_24h.csv` };

/** How long the smaller file is preferred after a download has run out of time. */
const SLOW_LINK_MS = 12 * HOUR;

/** A working satellite sees heat somewhere on every orbit. */
const STALE_AFTER_MS = DAY;

/** Trouble with one file. Any other kind would meet the next satellite's file too. */
const WORTH_ANOTHER_SATELLITE: FailureCause[] = ['stale', 'unreadable', 'refused'];

const FirmsCache = v.object({
  /** The last file read from each satellite, stale ones included, so that none is downloaded twice. */
  files: v.record(v.string(), v.object({ etag: v.optional(v.string()), newestMs: v.number(), used: v.boolean() })),
  days: v.array(FireDay),
  timedOutMs: v.optional(v.number()),
});
type FirmsCache = v.InferOutput<typeof FirmsCache>;

async function refresh(poll: Poll<FirmsCache>): Promise<void> {
  const { http, signal } = poll;
  let { cache } = poll;
  const keep = (change: Partial<FirmsCache>) => poll.keep((cache = { ...cache, ...change }));
  const isFresh = (newestMs = 0) => poll.now - newestMs <= STALE_AFTER_MS;

  async function download(url: string) {
    try {
      return (await http.text(url, { signal, headers: UNCACHED })).body;
    } catch (error) {
      if (asFailure(error).kind === 'timeout') keep({ timedOutMs: poll.now });
      throw error;
    }
  }

  async function readSatellite(name: string, url: string) {
    const known = cache.files[name];
    // A clock that ran ahead can make a good file look stale.
    const misjudged = known?.used === false && isFresh(known.newestMs);
    // FIRMS never answers 304, and a compressed GET may carry another ETag, so only those of HEAD are compared.
    const etag = (await http.head(url, { signal, headers: UNCACHED })).header('etag');
    if (!etag || etag !== known?.etag || misjudged) {
      const file = await readFireFile(await download(url), poll);
      const used = isFresh(file.newestMs);
      keep({
        files: { ...cache.files, [name]: { etag, newestMs: file.newestMs, used } },
        days: used ? await addFile(cache.days, file) : cache.days,
      });
    }
    if (!isFresh(cache.files[name]?.newestMs)) throw new SourceFailure('stale');

    const days = await thinOut(cache.days, poll.now, poll.watchedIds);
    if (days !== cache.days) keep({ days });
  }

  const isLinkSlow = Math.abs(poll.now - (cache.timedOutMs ?? Infinity)) < SLOW_LINK_MS;
  let firstFailure: SourceFailure | undefined;
  for (const { name, url } of poll.saveData || isLinkSlow ? [MODIS, ...VIIRS] : [...VIIRS, MODIS]) {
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
  role: { largeFiles: true, types: ['wildfire'], topScore: fireScore(TOP_POWER_MW) },
  version: 1,
  schema: FirmsCache,
  empty: { files: {}, days: [] },
  refresh,
  events: ({ days }) => hotspotsOf(days),
  worstEvents: ({ days }) => hotspotsOf(days.map(withoutMinor)),
  // A detection is never taken back.
  withdrew: () => false,
};
