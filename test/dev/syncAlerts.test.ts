import { describeRecorded } from '../support/recordings';
import { installsOnScenes } from '../support/syncCommand';

const RENAMED = ['19:20', '19:50', '20:25'].map((time) => `renamed@2025-09-18T${time}Z`);
const WEATHER = ['16:10', '16:40', '17:10'].map((time) => `us-weather@2025-03-17T${time}Z`);
const PETROPAVLOVSK = 'Petropavlovsk=53.04,158.65';

async function notificationsOver(scenes, sync) {
  const raised = [];
  for (const scene of scenes) raised.push((await sync(scene)).notifications);
  return raised;
}

describeRecorded('alerts on the recorded scenes', () => {
  const install = installsOnScenes();

  describe.each([
    ['by hand', []],
    ['in the background', ['--background']],
  ])('%s', (_, mode) => {
    test.each([
      [PETROPAVLOVSK, 'severe', [1, 0, 0]],
      [PETROPAVLOVSK, 'extreme', [0, 0, 0]],
      ['Berlin=52.52,13.40', 'severe', [0, 0, 0]],
    ])('a quake whose id changes, from %s at %s, raises %j', async (place, band, counts) => {
      const sync = install('--sources', 'usgs', '--place', place, '--alerts', band, ...mode);
      expect((await notificationsOver(RENAMED, sync)).map(({ length }) => length)).toEqual(counts);
    });

    test('Memphis gets the two worst and a summary, then nothing for reissued messages', async () => {
      const sync = install('--sources', 'nws', '--place', 'Memphis=35.15,-90.05', '--alerts', 'severe', ...mode);
      const [first, ...later] = await notificationsOver(WEATHER, sync);
      expect(first.map(({ eventIds }) => eventIds.length > 1)).toEqual([false, false, true]);
      expect(first[2]).toMatchObject({ quiet: true, places: ['Memphis'] });
      expect(later).toEqual([[], []]);
    });

    test('a watched quake stays open and silent through its change of id', async () => {
      const sync = install('--sources', 'usgs', '--alerts', 'severe');
      const [{ id }] = (await sync(RENAMED[1])).events;
      await sync(RENAMED[1], '--watch', id);
      const { events, watchlist, notifications } = await sync(RENAMED[2], ...mode);
      expect(events[0].id).not.toBe(id);
      expect(watchlist).toEqual([{ eventId: id, state: 'open' }]);
      expect(notifications).toEqual([]);
    });
  });
});
