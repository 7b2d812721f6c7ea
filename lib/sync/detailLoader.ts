import type { EventDetails } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';
import type { Settings } from '@lib/settings/settings';
import type { SourceAdapter } from '@lib/sources/adapter';
import type { Detail, Get } from '@lib/sources/details';
import { allFinished, asksForPause } from '@lib/sources/requests';
import { coalesce } from '@lib/util/async';
import { memoizeWeak } from '@lib/util/memoize';
import type { DetailCache } from './detailCache';

interface Parts {
  adapters: readonly SourceAdapter[];
  cache: DetailCache;
  settings: () => Settings;
  isOnWifi: () => Promise<boolean>;
  now: () => number;
  /** Resolves once no urgent list needs the link. */
  afterLists: () => Promise<unknown>;
  /** Shows a worldwide detail that has arrived, and decides alerts again. */
  onArrived: () => Promise<void>;
}

/** Downloads each detail once per revision. A failure touches neither its source nor its event. */
export function createDetailLoader({ adapters, cache, settings, isOnWifi, now, afterLists, onArrived }: Parts) {
  const underWay = new Map<string, Promise<EventDetails>>();
  const lastRuns = new Map<SourceAdapter, Promise<void>>();

  async function contentOf(detail: Detail, get: Get): Promise<EventDetails> {
    const key = `${detail.report.id} ${detail.part} ${detail.revision}`;
    const known = cache.find(detail)?.content ?? underWay.get(key);
    if (known) return known;
    const download = detail.download(get).then((content) => (content ? { [detail.part]: content } : {}));
    underWay.set(key, download);
    return download.finally(() => underWay.delete(key));
  }

  function isDue(detail: Detail, onWifi: boolean): boolean {
    const { report, revision, wifiOnly, mobileIntervalMs = 0 } = detail;
    const last = cache.revisionsOf(detail).find(({ worldwide }) => worldwide);
    if (last?.revision === revision || !settings().enabledTypes.includes(report.type)) return false;
    const isRecent = last?.content[last.part] && last.fetchedMs <= now() && now() < last.fetchedMs + mobileIntervalMs;
    return onWifi || !(wifiOnly || isRecent);
  }

  /** One at a time, so that on a slow link the most urgent has all of it. Once one stalls, the rest do not wait. */
  async function loadInTurn(adapter: SourceAdapter, details: readonly Detail[]) {
    let onStalled!: () => void;
    const stalled = new Promise<void>((resolve) => (onStalled = resolve));
    let mustPause = false;

    async function load(detail: Detail): Promise<boolean> {
      const { get, end } = adapter.startDownloads(onStalled);
      try {
        const content = await contentOf(detail, get).finally(end);
        await cache.keep(detail, content, { worldwide: true });
        return detail.part in content;
      } catch (error) {
        mustPause ||= asksForPause(error);
        return false;
      }
    }

    const decisions: Promise<unknown>[] = [];
    for (const detail of details) {
      if (mustPause) break;
      const loading = load(detail);
      decisions.push(loading.then((hasArrived) => (hasArrived ? onArrived() : undefined)));
      await Promise.race([loading, stalled]);
    }
    await Promise.all(decisions);
  }

  const runFor = memoizeWeak((adapter: SourceAdapter) =>
    coalesce(async () => {
      await cache.prune(adapter.id, adapter.data().events);
      const due = (onWifi: boolean) => adapter.worldwideDetails().filter((detail) => isDue(detail, onWifi));
      if (due(true).length === 0) return;
      await afterLists();
      await loadInTurn(adapter, due(await isOnWifi()));
    }),
  );

  const offersOn = (event: HazardEvent) =>
    adapters
      .filter(({ id }) => settings().enabledSources.includes(id))
      .map((adapter) => ({ adapter, details: adapter.detailsAbout(event) }))
      .filter(({ details }) => details.length > 0);

  return {
    /** After a good list: starts on what alerts need and the device lacks, whatever failed last time included. */
    startWorldwide: (adapter: SourceAdapter) => void lastRuns.set(adapter, runFor(adapter)()),

    /** Resolves once all that has been started has failed, or has arrived and been decided on. */
    settled: () => Promise.all(lastRuns.values()),

    /** Names the revision of an event's details while the device lacks any of it. */
    missingRevision(event: HazardEvent): string | undefined {
      const offered = offersOn(event).flatMap(({ details }) => details);
      return offered.every(cache.find) ? undefined : offered.map(({ revision }) => revision).join();
    },

    /** For an event that the user has opened. Rejects if any part fails, and keeps the others. */
    async loadAbout(event: HazardEvent): Promise<void> {
      const onWifi = await isOnWifi();
      const loads = offersOn(event).map(({ adapter, details }) => {
        const { get, end } = adapter.startDownloads();
        async function load(detail: Detail) {
          const content = await contentOf(detail, get);
          if (!cache.find(detail)) await cache.keep(detail, content, { worldwide: false });
        }
        return allFinished(details.filter(({ wifiOnly }) => onWifi || !wifiOnly).map(load)).finally(end);
      });
      await allFinished(loads);
    },
  };
}
