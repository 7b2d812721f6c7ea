import type { Feed } from '../adapter';
import { carryOver, EMPTY_LEDGER, HELD_MS, isFoundClear } from '../drought/ledger';
import { SourceFailure } from '../failure';
import { keepIfChanged } from '../keepIfChanged';
import { toEvent } from './events';
import { readHotspots, type AsapMemory } from './parse';
import { requestArchive } from './request';
import { unzipTable } from './unzip';

export const asapFeed: Feed<AsapMemory> = {
  id: 'asap',
  version: 1,
  empty: EMPTY_LEDGER,
  async pull(turn) {
    const archive = await requestArchive(turn.memory.edition, turn);
    const latest = archive ? await readHotspots(await unzipTable(archive.zip), turn) : turn.memory;
    keepIfChanged(turn, { ...carryOver(latest, 'asap', turn), edition: (archive ?? turn.memory).edition });
    // By now its hotspots have been dropped, which must not look like good news.
    if (turn.now - latest.assessedMs > HELD_MS.open) throw new SourceFailure('stale');
  },
  events: ({ droughts }) => droughts.map(toEvent),
  withdrew: (memory, event) => isFoundClear(memory, 'asap', event),
};
