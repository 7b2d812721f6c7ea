import { forEachSliced } from '@lib/util/async';
import { ID, idsOf, OTHER_IDS, UPDATED, type QuakeRow } from './parse';

type RowIndex = Map<string, QuakeRow>;

function findTwin(index: RowIndex, row: QuakeRow): QuakeRow | undefined {
  const twin = index.get(row[ID]);
  return twin || row[OTHER_IDS].length === 0 ? twin : row[OTHER_IDS].map((id) => index.get(id)).find(Boolean);
}

/** Whether `row` says all that `other` does. */
function restates(row: QuakeRow, other: QuakeRow): boolean {
  for (let field = 0; field < row.length; field++) {
    if (field !== OTHER_IDS && row[field] !== other[field]) return false;
  }
  return other[OTHER_IDS].every((id) => row[OTHER_IDS].includes(id));
}

/** Puts `row` in the place of `twin`, with the ids of `former` added unless they now belong to another quake. */
function enter(index: RowIndex, row: QuakeRow, former?: QuakeRow, twin?: QuakeRow): void {
  let entry = row;
  const inherited = former && idsOf(former).filter((id) => (index.get(id) ?? twin) === twin);
  if (inherited) {
    const [id, timeMs, updatedMs, otherIds, ...facts] = row;
    entry = [
      id,
      timeMs,
      updatedMs,
      [...new Set([...otherIds, ...inherited])].filter((other) => other !== id),
      ...facts,
    ];
  }
  index.set(entry[ID], entry);
  for (const id of entry[OTHER_IDS]) index.set(id, entry);
}

/**
 * Lays a reply's rows over the cached ones. Rows that share any id are one quake, an unchanged row keeps its identity,
 * and `cached` itself comes back when nothing differs. `stays` decides for a cached row that the reply lacks.
 */
export async function reconcile(
  cached: readonly QuakeRow[],
  reply: { rows: readonly QuakeRow[]; generatedMs: number },
  stays: (row: QuakeRow) => boolean,
): Promise<readonly QuakeRow[]> {
  const index: RowIndex = new Map();
  await forEachSliced(reply.rows, (row) => {
    const twin = findTwin(index, row);
    if (twin && twin[UPDATED] > row[UPDATED]) enter(index, twin, row, twin);
    else enter(index, row, twin, twin);
  });

  const rows: QuakeRow[] = [];
  const alreadyCached = new Map<QuakeRow, QuakeRow>();
  await forEachSliced(cached, (row) => {
    const twin = findTwin(index, row);
    if (!twin) return void (stays(row) && rows.push(row));
    // A summary can be a minute older than the query before it.
    const isNewer = row[UPDATED] > reply.generatedMs && row[UPDATED] > twin[UPDATED];
    if (isNewer || restates(row, twin)) alreadyCached.set(twin, row);
    else enter(index, twin, row, twin);
  });

  let anyFresh = false;
  index.forEach((row, id) => {
    if (id !== row[ID]) return;
    const same = alreadyCached.get(row);
    anyFresh ||= !same;
    rows.push(same ?? row);
  });
  return anyFresh || rows.length !== cached.length ? rows : cached;
}
