import { distanceKm } from '@lib/geo/distance';
import { createAdapter } from '@lib/sources/adapter';
import { createClock } from '@lib/sources/clock';
import { createHttpClient } from '@lib/sources/http';
import { createTsunamiFeeds } from '@lib/sources/tsunami/feed';
import { alertedPoints } from '@lib/tsunami/coast/outline';
import { areasNamed } from '@lib/tsunami/coast/placeNames';
import { createMemoryStore } from '../../../standins/memoryStore';
import { describeRecorded, serveScenes } from '../../../support/recordings';
import { at, messages, told } from './messages';

describeRecorded('coasts in recorded bulletins', () => {
  const originOf = serveScenes();

  async function messagesIn(scene: string) {
    const now = () => Date.parse(scene.split('@')[1]!);
    const store = createMemoryStore();
    const wiring = { http: createHttpClient({ now, origin: originOf(scene) }), store, clock: createClock(now, store) };
    const adapters = createTsunamiFeeds().map((feed) => createAdapter(feed, wiring));
    await Promise.all(adapters.map((adapter) => adapter.fetch(7, new AbortController().signal)));
    return messages(...adapters.flatMap((adapter) => adapter.data().threads));
  }

  it.each([
    ['kamchatka@2025-07-29T23:40Z', 'Honolulu', 'watch'],
    ['kamchatka@2025-07-30T00:50Z', 'Honolulu', 'warning'],
    [
      'kamchatka@2025-07-30T01:15Z',
      'Petropavlovsk Kushiro Valparaiso Acapulco Hagatna',
      'over-3 1-3 1-3 0.3-1 advisory',
    ],
    [
      'kamchatka@2025-07-30T01:15Z',
      'Veracruz Quito Sydney StPetersburg Denver',
      'unnamed unnamed below unnamed unnamed',
    ],
    ['kamchatka@2025-07-30T01:30Z', 'Adak Unalaska SanFrancisco Kodiak Sitka', 'warning advisory advisory ended ended'],
    ['kamchatka@2025-07-30T08:45Z', 'Honolulu', 'advisory'],
    [
      'kamchatka@2025-07-30T10:25Z',
      'CrescentCity SanFrancisco Vancouver Kodiak Redding',
      'warning advisory unnamed ended unnamed',
    ],
    ['kamchatka@2025-07-30T19:05Z', 'Honolulu', 'ended'],
    ['kamchatka@2025-07-31T14:20Z', 'CrescentCity', 'ended'],
    ['vanuatu@2026-10-24T02:45Z', 'PortVila Honolulu', 'threat unnamed'],
    ['vanuatu@2026-10-24T03:35Z', 'PortVila', 'ended'],
  ])('%s: %s', async (scene, places, levels) => {
    expect(told(await messagesIn(scene), places)).toBe(levels);
  });

  it('knows every place in an ocean-wide forecast, and outlines even the smallest', async () => {
    const kamchatka = await messagesIn('kamchatka@2025-07-30T01:30Z');
    const { coasts, sites } = kamchatka.threads.find(({ product }) => product === 'WEPA40')!.bulletins.at(-1)!;
    const names = [...coasts.flatMap(({ places }) => places!), ...sites.map(({ region }) => region!)];
    expect(names.length).toBeGreaterThan(200);
    expect(names.filter((name) => areasNamed(name).length === 0)).toEqual([]);

    const points = alertedPoints(kamchatka);
    const isOutlined = (name: string) => points.some((point) => distanceKm(point, at(name)) < 400);
    expect(points.length).toBeLessThanOrEqual(120);
    expect(['Wake', 'Funafuti', 'Honolulu', 'Hagatna', 'Adak', 'Unalaska'].filter((name) => !isOutlined(name))).toEqual(
      [],
    );
    expect(isOutlined('Sydney')).toBe(false);
  });
});
