import { sourcesOf } from '@lib/events/identity';
import { describeRecorded } from '../support/recordings';
import { installsOnScenes } from '../support/syncCommand';

const ORDINARY = 'ordinary@2026-07-20T14:20Z';
const from = (events, source) => events.filter((event) => sourcesOf(event).includes(source));

describeRecorded('events on the recorded scenes', () => {
  const install = installsOnScenes();

  test('an ordinary day, then the same events from the cache when every provider fails', async () => {
    const sync = install();
    const { events, sources } = await sync(ORDINARY);
    expect(sources.filter(({ status }) => status !== 'ok')).toEqual([]);
    expect(['usgs', 'gdacs', 'usdm'].map((source) => from(events, source).length)).toEqual([261, 25, 24]);
    expect(events.filter(({ type }) => type === 'volcano')).toHaveLength(33);
    for (const name of ['Fausto', 'Elida']) {
      expect(events.filter(({ type, title }) => type === 'storm' && title.includes(name)).map(sourcesOf)).toEqual([
        ['gdacs', 'eonet'],
      ]);
    }

    for (const fault of ['reset', 'html']) {
      const cached = await sync(`${ORDINARY},all=${fault}`);
      expect(cached.sources.filter(({ status }) => status !== 'failed')).toEqual([]);
      expect(JSON.stringify(cached.events) === JSON.stringify(events)).toBe(true);
    }
  });

  test('an ordinary day’s news holds a report, disaster alerts and a tsunami statement', async () => {
    const { news } = await install()(ORDINARY, '--sources', 'reliefweb,gdacs,ptwc,ntwc');
    const ofKind = (kind) => news.filter((item) => item.kind === kind);
    expect(ofKind('report')).toMatchObject([{ source: 'United Nations', country: 'Nepal' }]);
    expect(new Set(ofKind('alert').map(({ source }) => source))).toEqual(new Set(['GDACS']));
    expect(ofKind('tsunami')).toMatchObject([{ source: 'NTWC', inForce: false }]);
  });

  test('ninety days of quakes', async () => {
    expect((await install()(ORDINARY, '--days', '90', '--sources', 'usgs')).events).toHaveLength(1360);
  });

  test('Myanmar pairs one to one and takes the worse score', async () => {
    const { events } = await install()('myanmar@2025-03-28T12:05Z', '--sources', 'usgs,gdacs');
    expect(events).toHaveLength(20);
    expect(events.filter(({ alsoReportedBy }) => alsoReportedBy.length === 1)).toHaveLength(17);
    expect(events.slice(0, 2).map(({ magnitude, severityScore }) => [magnitude, severityScore])).toEqual([
      [6.7, 90],
      [7.7, 90],
    ]);
  });

  test('Kamchatka keeps every aftershock, behind the main shock', async () => {
    const { events } = await install()('kamchatka@2025-07-30T23:30Z', '--sources', 'usgs');
    expect(events).toHaveLength(186);
    expect(events[0]).toMatchObject({ magnitude: 8.8, severityScore: 88, tsunamiRisk: true });
  });
});
