import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { shareAnId, sourceOfId } from '@lib/events/identity';
import { EventDetails, ShakeGrid } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';
import type { SourceId } from '@lib/model/sources';
import type { Detail } from '@lib/sources/details';
import { SourceFailure } from '@lib/sources/failure';
import { createEntryCache } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { lazy } from '@lib/util/memoize';

/** Of each part. Worldwide ones are counted apart, so that opening events never pushes out what alerts need. */
const MOST_KEPT = 30;

// A grid is stored as one character for each tenth of an intensity, a quarter of its size as numbers.
const UNKNOWN_CODE = 32;
const ZERO_CODE = 33;

const packGrid = ({ values, ...bounds }: ShakeGrid) => ({
  ...bounds,
  values: values
    .map((value) => String.fromCharCode(value === null ? UNKNOWN_CODE : ZERO_CODE + Math.round(value * 10)))
    .join(''),
});

const unpackValue = (code: number) => (code === UNKNOWN_CODE ? null : (code - ZERO_CODE) / 10);

const PackedGrid = v.pipe(
  v.object({ ...ShakeGrid.entries, values: v.string() }),
  v.check(({ values, columns, rows }) => values.length === columns * rows),
  v.transform(({ values, ...bounds }): ShakeGrid => {
    // Most grids hold none of the user's places, and are never read.
    const unpack = lazy(() => values.split('').map((character) => unpackValue(character.charCodeAt(0))));
    return Object.defineProperty(bounds as ShakeGrid, 'values', { enumerable: true, get: unpack });
  }),
);

/** One revision of one part of a report's details. */
const CachedDetail = v.object({
  ids: v.pipe(v.array(v.string()), v.nonEmpty(), v.readonly()),
  part: v.keyof(EventDetails),
  revision: v.string(),
  fetchedMs: v.number(),
  /** Downloaded by the rule that is the same for everyone, and not because the event was opened. */
  worldwide: v.boolean(),
  /** Empty where the provider has none. */
  content: v.object({ ...EventDetails.entries, shakeGrid: v.optional(PackedGrid) }),
});
export type CachedDetail = v.InferOutput<typeof CachedDetail>;

const groupOf = ({ worldwide, part }: CachedDetail) => `${worldwide ? 'worldwide' : 'opened'}.${part}`;
const keyOf = (entry: CachedDetail) => `${groupOf(entry)}.${entry.ids[0]!.replace(':', '-')}`;

/** The details that the device holds. Where a part has both, the worldwide entry is the older and comes first. */
export function createDetailCache(store: KeyValueStore, now: () => number) {
  const storage = createEntryCache(store, 'details', { version: 1, schema: CachedDetail });
  const entries = createStore<readonly CachedDetail[]>(() => []);

  const revisionsOf = ({ report, part }: Detail) =>
    entries.getState().filter((entry) => entry.part === part && shareAnId(entry.ids, report.ids));

  async function replaceAll(next: readonly CachedDetail[]) {
    const keys = new Set(next.map(keyOf));
    const gone = entries
      .getState()
      .map(keyOf)
      .filter((key) => !keys.has(key));
    entries.setState(next, true);
    await Promise.all(gone.map(storage.remove));
  }

  return {
    entries,
    revisionsOf,
    find: (detail: Detail) => revisionsOf(detail).find(({ revision }) => revision === detail.revision),

    async restore(): Promise<void> {
      const stored = await storage.readAll();
      stored.sort((a, b) => Number(b.worldwide) - Number(a.worldwide) || a.fetchedMs - b.fetchedMs);
      if (stored.length > 0) entries.setState(stored, true);
    },

    /** A revision that has no content leaves the one before it standing, since its silence is no all-clear. */
    async keep(detail: Detail, fresh: EventDetails, { worldwide }: { worldwide: boolean }): Promise<void> {
      const { report, part, revision } = detail;
      const replaced = revisionsOf(detail).filter((earlier) => worldwide || !earlier.worldwide);
      const content = { ...replaced.find((earlier) => earlier.worldwide === worldwide)?.content, ...fresh };
      const entry = { ids: report.ids, part, revision, fetchedMs: now(), worldwide, content };
      const packed = { ...entry, content: { ...content, shakeGrid: content.shakeGrid && packGrid(content.shakeGrid) } };
      if (!storage.fits(packed)) throw new SourceFailure('oversized');

      const all = [...entries.getState().filter((other) => !replaced.includes(other)), entry];
      const surplus = all.filter((other) => groupOf(other) === groupOf(entry)).slice(0, -MOST_KEPT);
      await Promise.all([
        storage.write(keyOf(entry), packed),
        replaceAll(all.filter((other) => !surplus.includes(other))),
      ]);
    },

    /** These tell which events the user has opened. */
    forgetOpened: () => replaceAll(entries.getState().filter(({ worldwide }) => worldwide)),

    /** Forgets the details of events that their source no longer has. */
    async prune(source: SourceId, reports: readonly HazardEvent[]): Promise<void> {
      const own = entries.getState().filter(({ ids }) => sourceOfId(ids[0]!) === source);
      if (own.length === 0) return;
      const unlisted = new Set(own.map(({ ids }) => ids[0]!));
      const tick = (id: string) => unlisted.delete(id);
      reports.forEach(({ ids }) => ids.forEach(tick));
      if (unlisted.size > 0) await replaceAll(entries.getState().filter(({ ids }) => !unlisted.has(ids[0]!)));
    },
  };
}

export type DetailCache = ReturnType<typeof createDetailCache>;
