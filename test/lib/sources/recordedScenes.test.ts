import { createAdapter } from '@lib/sources/adapter';
import { eonetFeed } from '@lib/sources/eonet/feed';
import { gdacsFeed } from '@lib/sources/gdacs/feed';
import { createClock } from '@lib/sources/clock';
import { createHttpClient } from '@lib/sources/http';
import { usdmFeed } from '@lib/sources/usdm/feed';
import { usgsFeed } from '@lib/sources/usgs/feed';
import { DAY } from '@lib/util/time';
import { createMemoryStore } from '../../standins/memoryStore';
import { describeRecorded, serveScenes } from '../../support/recordings';

const ORDINARY = 'ordinary@2026-07-20T14:20Z';
const MYANMAR = 'myanmar@2025-03-28T12:05Z';

const timeOf = (scene) => Date.parse(scene.split('@')[1]);
const stormNames = (events) => events.flatMap(({ stormName }) => stormName ?? []).sort();

describeRecorded('a feed on the recorded scenes', () => {
  const originOf = serveScenes();

  async function eventsIn(feed, scene, dayRange = 7, store = createMemoryStore()) {
    const now = () => timeOf(scene);
    const adapter = createAdapter(feed, {
      http: createHttpClient({ now, origin: originOf(scene) }),
      store,
      clock: createClock(now, store),
    });
    await adapter.restore();
    const events = await adapter.fetch(dayRange, new AbortController().signal);
    expect(adapter.data().skipped).toBe(0);
    return events;
  }

  async function inRange(feed, scene, dayRange = 7, store) {
    const events = await eventsIn(feed, scene, dayRange, store);
    return events.filter(({ ongoing, activeMs }) => ongoing || activeMs >= timeOf(scene) - dayRange * DAY);
  }

  it('reads an ordinary week and season of quakes, by query and by summary', async () => {
    const store = createMemoryStore();
    expect(await inRange(usgsFeed, ORDINARY, 7, store)).toHaveLength(261);
    expect(await inRange(usgsFeed, ORDINARY, 7, store)).toHaveLength(261);
    expect(await inRange(usgsFeed, ORDINARY, 90, store)).toHaveLength(1360);
  });

  it('reads an ordinary week of alerts, volcanoes and storms', async () => {
    const [alerts, records] = [await inRange(gdacsFeed, ORDINARY), await inRange(eonetFeed, ORDINARY)];
    expect(alerts.filter(({ status }) => status === 'open')).toHaveLength(25);
    expect(stormNames(alerts)).toEqual(['Elida', 'Fausto', 'Two']);
    expect(stormNames(records)).toEqual(['Elida', 'Fausto']);
    const counts = ['volcano', 'ice', 'wildfire'].map((wanted) => records.filter(({ type }) => type === wanted).length);
    expect(counts).toEqual([33, 9, 9]);
  });

  it('reads the Myanmar quakes from both sources', async () => {
    const [quakes, alerts] = [await inRange(usgsFeed, MYANMAR), await inRange(gdacsFeed, MYANMAR)];
    expect([quakes.length, alerts.length]).toEqual([19, 18]);
    expect(quakes.map(({ title }) => title)).toContain('M 7.7 · Mandalay, Myanmar');
    expect(alerts.find(({ id }) => id === 'gdacs:EQ1474477')).toMatchObject({ severityScore: 90, status: 'open' });
  });

  it('keeps the Kamchatka M 8.8 and all its aftershocks', async () => {
    const quakes = await inRange(usgsFeed, 'kamchatka@2025-07-30T23:30Z');
    expect(quakes).toHaveLength(186);
    expect(quakes.filter(({ severity }) => severity === 'extreme')).toMatchObject([
      { title: 'M 8.8 · Kamchatka, Russia', severityScore: 88, tsunamiRisk: true },
    ]);
  });

  it('knows a renamed quake by both ids', async () => {
    const store = createMemoryStore();
    await inRange(usgsFeed, 'renamed@2025-09-18T19:20Z', 7, store);
    const quakes = await inRange(usgsFeed, 'renamed@2025-09-18T20:25Z', 7, store);
    expect(quakes.filter(({ ids }) => ids.includes('usgs:at00t2ssp5'))).toMatchObject([{ id: 'usgs:us7000qx2g' }]);
  });

  it('reads an ordinary day’s 24 states in drought', async () => {
    expect(await eventsIn(usdmFeed, ORDINARY)).toHaveLength(24);
  });
});
