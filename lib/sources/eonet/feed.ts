import { UNGRADED_SCORE } from '@lib/events/severity';
import { rememberPer } from '@lib/async/remember';
import { mapSliced } from '@lib/async/slices';
import type { HazardType } from '@lib/events/model';
import { DAY } from '@lib/format/duration';
import type { Feed, Turn } from '../adapter';
import { HISTORY_MS } from '../history';
import { dropRows, enterRows, wasWithdrawn, withdrawRows, type Ledger } from '../ledger';
import { allFinished } from '../parallelRequests';
import { lookUpEach, watchedSourceIds } from '../watchedLookups';
import { sightingEvent } from './event';
import type { SightingList } from './parse';
import { requestEruptions, requestFloods, requestRecent, requestSighting } from './request';
import { isErupting, type Sighting } from './sighting';

const LISTED_BY_DAY: readonly HazardType[] = ['wildfire', 'storm', 'ice'];

interface Sightings extends Ledger<Sighting> {
  eruptionsAskedMs?: number;
}

async function pull(turn: Turn<Sightings>): Promise<void> {
  const { now, memory } = turn;
  let ledger = memory;
  const keep = (next: Sightings) => turn.keep((ledger = next));
  const watched = watchedSourceIds(turn, 'eonet');
  const listed = new Set<string>();
  const isExpired = (row: Sighting) => row.lastMs < now - HISTORY_MS && !isErupting(row) && !watched.includes(row.id);

  /** Keeps a list's events, and returns the held ones that it is known not to have. */
  function receive({ sightings, complete }: SightingList): Sighting[] {
    const wanted = sightings.filter((row) => !isExpired(row));
    for (const { id } of sightings) listed.add(id);
    keep(enterRows(ledger, wanted));
    return complete ? ledger.rows.filter(({ id }) => !listed.has(id)) : [];
  }

  async function readRecent() {
    // A day's margin, since EONET may count days from midnight.
    const sinceMs = now - (turn.dayRange - 1) * DAY;
    const missed = receive(await requestRecent(turn))
      .filter(({ id, type, lastMs }) => LISTED_BY_DAY.includes(type) && lastMs >= sinceMs && !watched.includes(id))
      .map(({ id }) => id);
    keep(withdrawRows(ledger, missed));
  }

  async function readEruptions() {
    const ended = receive(await requestEruptions(turn))
      .filter(isErupting)
      .map((row) => ({ ...row, closed: true }));
    keep({ ...enterRows(ledger, ended), eruptionsAskedMs: now });
  }

  const eruptionsDue = turn.trigger === 'manual' || Math.abs(now - (memory.eruptionsAskedMs ?? 0)) >= DAY;
  await allFinished<unknown>([
    readRecent(),
    eruptionsDue && readEruptions(),
    turn.missingSources.has('gdacs') && requestFloods(turn).then(receive),
  ]);
  keep(dropRows(ledger, isExpired));

  const erupting = ledger.rows.filter(isErupting).map(({ id }) => id);
  const unaccounted = watched.filter((id) => !listed.has(id) && !erupting.includes(id));
  await lookUpEach(unaccounted, async (id) => {
    const sighting = await requestSighting(turn, id);
    if (sighting) keep(enterRows(ledger, [sighting]));
    else if (!ledger.rows.some((row) => row.id === id && row.closed)) keep(withdrawRows(ledger, [id]));
  });
}

const eventsOf = rememberPer((rows: readonly Sighting[]) => mapSliced(rows, sightingEvent));

export const eonetFeed: Feed<Sightings> = {
  id: 'eonet',
  background: { topScore: UNGRADED_SCORE },
  version: 1,
  empty: { rows: [], withdrawn: [] },
  pull,
  events: ({ rows }) => eventsOf(rows),
  withdrew: (ledger, event) => wasWithdrawn(ledger, 'eonet', event),
};
