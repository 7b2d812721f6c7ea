import * as v from 'valibot';
import type { HazardEvent } from '@lib/model/event';
import type { SourceId } from '@lib/model/sources';
import { readonlyArray } from '@lib/util/fields';

const WITHDRAWALS_REMEMBERED = 200;

interface Identified {
  id: string;
}

/** A provider's records by id, and the ids that it has taken back. An edit that changes nothing returns its input. */
export interface RowCache<Row extends Identified> {
  rows: readonly Row[];
  withdrawn: readonly string[];
}

export const rowCacheOf = <Row extends v.GenericSchema>(row: Row) =>
  v.object({ rows: readonlyArray(row), withdrawn: readonlyArray(v.string()) });

/** Adds or replaces rows. An unchanged row keeps its identity, and with it the event made from it. */
export function upsertRows<Cache extends RowCache<Identified>>(cache: Cache, fresh: Cache['rows']): Cache {
  const byId = new Map(cache.rows.map((row) => [row.id, row]));
  const changed = fresh.filter((row) => JSON.stringify(row) !== JSON.stringify(byId.get(row.id)));
  if (changed.length === 0) return cache;
  for (const row of changed) byId.set(row.id, row);
  return { ...cache, rows: [...byId.values()], withdrawn: cache.withdrawn.filter((id) => !byId.has(id)) };
}

export function dropRows<Cache extends RowCache<Identified>>(
  cache: Cache,
  unwanted: (row: Cache['rows'][number]) => boolean,
): Cache {
  const rows = cache.rows.filter((row) => !unwanted(row));
  return rows.length === cache.rows.length ? cache : { ...cache, rows };
}

export function withdrawRows<Cache extends RowCache<Identified>>(cache: Cache, ids: readonly string[]): Cache {
  const gone = new Set(ids.filter((id) => !cache.withdrawn.includes(id)));
  if (gone.size === 0) return cache;
  const withdrawn = [...cache.withdrawn, ...gone].slice(-WITHDRAWALS_REMEMBERED);
  return { ...dropRows(cache, (row) => gone.has(row.id)), withdrawn };
}

export const wasWithdrawn = ({ withdrawn }: RowCache<Identified>, source: SourceId, event: HazardEvent) =>
  withdrawn.some((id) => event.ids.includes(`${source}:${id}`));
