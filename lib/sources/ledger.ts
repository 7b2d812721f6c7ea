import type { HazardEvent } from '@lib/events/model';
import type { SourceId } from './profiles';

const WITHDRAWALS_REMEMBERED = 200;

interface Identified {
  id: string;
}

/** A provider's records by id, and the ids that it has taken back. An edit that changes nothing returns its input. */
export interface Ledger<Row extends Identified> {
  rows: readonly Row[];
  withdrawn: readonly string[];
}

/** Adds or replaces rows. An unchanged row keeps its identity, and with it the event made from it. */
export function enterRows<Book extends Ledger<Identified>>(ledger: Book, fresh: Book['rows']): Book {
  const byId = new Map(ledger.rows.map((row) => [row.id, row]));
  const changed = fresh.filter((row) => JSON.stringify(row) !== JSON.stringify(byId.get(row.id)));
  if (changed.length === 0) return ledger;
  for (const row of changed) byId.set(row.id, row);
  return { ...ledger, rows: [...byId.values()], withdrawn: ledger.withdrawn.filter((id) => !byId.has(id)) };
}

export function dropRows<Book extends Ledger<Identified>>(
  ledger: Book,
  unwanted: (row: Book['rows'][number]) => boolean,
): Book {
  const rows = ledger.rows.filter((row) => !unwanted(row));
  return rows.length === ledger.rows.length ? ledger : { ...ledger, rows };
}

export function withdrawRows<Book extends Ledger<Identified>>(ledger: Book, ids: readonly string[]): Book {
  const gone = new Set(ids.filter((id) => !ledger.withdrawn.includes(id)));
  if (gone.size === 0) return ledger;
  const withdrawn = [...ledger.withdrawn, ...gone].slice(-WITHDRAWALS_REMEMBERED);
  return { ...dropRows(ledger, (row) => gone.has(row.id)), withdrawn };
}

export const wasWithdrawn = ({ withdrawn }: Ledger<Identified>, source: SourceId, event: HazardEvent) =>
  withdrawn.some((id) => event.ids.includes(`${source}:${id}`));
