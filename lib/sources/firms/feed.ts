import { DAY } from '@lib/format/duration';
import type { Feed, Turn } from '../adapter';
import { asFailure, SourceFailure, type FailureCause } from '../failure';
import { fireScore, TOP_POWER_MW, type FireDay } from './cellRow';
import { cellsOfDay, type FireCell } from './fireCell';
import { addFile, thinOut } from './history';
import { readFireFile } from './parse';
import { downloadIfChanged, SATELLITES } from './request';

/** A working satellite sees heat somewhere on every orbit. */
const STALE_AFTER_MS = DAY;

/** Trouble with one file. Any other kind would meet the next satellite's file too. */
const WORTH_ANOTHER_SATELLITE: FailureCause[] = ['stale', 'unreadable', 'refused'];

interface FirmsMemory {
  /** The last file read from each satellite, stale ones included, so that none is downloaded twice. */
  files: Record<string, { etag?: string; newestMs: number; used: boolean }>;
  days: FireDay[];
}

async function pull(turn: Turn<FirmsMemory>): Promise<void> {
  let { files, days } = turn.memory;
  const isFresh = (newestMs = 0) => turn.now - newestMs <= STALE_AFTER_MS;

  async function readSatellite(name: string, url: string) {
    const known = files[name];
    // A clock that ran ahead can make a good file look stale.
    const misjudged = known?.used === false && isFresh(known.newestMs);
    const download = await downloadIfChanged(url, misjudged ? undefined : known?.etag, turn);
    if (download) {
      const file = await readFireFile(download.text, turn);
      const used = isFresh(file.newestMs);
      files = { ...files, [name]: { etag: download.etag, newestMs: file.newestMs, used } };
      if (used) days = await addFile(days, file);
      turn.keep({ files, days });
    }
    if (!isFresh(files[name]?.newestMs)) throw new SourceFailure('stale');

    const kept = await thinOut(days, turn.now, turn.watchedIds);
    if (kept !== days) turn.keep({ files, days: kept });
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

export const firmsFeed: Feed<FirmsMemory> = {
  id: 'firms',
  background: { wifiOnly: true, types: ['wildfire'], topScore: fireScore(TOP_POWER_MW) },
  version: 1,
  empty: { files: {}, days: [] },
  pull,
  async events({ days }) {
    const cells: FireCell[][] = [];
    for (const day of days) cells.unshift(await cellsOfDay(day));
    return ([] as FireCell[]).concat(...cells);
  },
  // A detection is never taken back.
  withdrew: () => false,
};
