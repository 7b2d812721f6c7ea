import type { Feed, Turn } from '../adapter';
import { carryOver, EMPTY_SURVEY, HELD_MS, isFoundClear } from '../drought/survey';
import { SourceFailure } from '../failure';
import { keepIfChanged } from '../keepIfChanged';
import { toEvent } from './events';
import { readHotspots, type AsapMemory } from './parse';
import { requestArchive } from './request';
import { unzipTable } from './unzip';

async function pull(turn: Turn<AsapMemory>): Promise<void> {
  const { memory } = turn;
  const isOutdated = ({ assessedMs }: AsapMemory) => turn.now - assessedMs > HELD_MS.open;
  // Hotspots that were dropped while the device's clock ran ahead have to be read again.
  const heldEdition = memory.outdated && !isOutdated(memory) ? undefined : memory.edition;

  const archive = await requestArchive(heldEdition, turn);
  const latest = archive ? await readHotspots(await unzipTable(archive.zip), turn) : memory;
  const outdated = isOutdated(latest);
  keepIfChanged(turn, { ...carryOver(latest, 'asap', turn), edition: (archive ?? memory).edition, outdated });
  // Dropping old hotspots must not look like good news.
  if (outdated) throw new SourceFailure('stale');
}

export const asapFeed: Feed<AsapMemory> = {
  id: 'asap',
  version: 1,
  empty: EMPTY_SURVEY,
  pull,
  events: ({ droughts }) => droughts.map(toEvent),
  withdrew: (memory, event) => isFoundClear(memory, 'asap', event),
};
