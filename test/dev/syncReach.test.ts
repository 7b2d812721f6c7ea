import { aftershocksOf, mainShockOf } from '@lib/events/aftershocks';
import { describeResult } from '../../dev/sync/report';
import { describeRecorded } from '../support/recordings';
import { installsOnScenes } from '../support/syncCommand';

const [BEFORE_SHAKEMAP, WITH_SHAKEMAP] = ['12:45', '13:15'].map((time) => `colombia@2026-08-10T${time}Z`);
const cyclones = (time) => `cyclones@2026-08-${time}Z`;

describeRecorded('reach on the recorded scenes', () => {
  const install = installsOnScenes();

  describe.each([
    ['by hand', []],
    ['in the background', ['--background']],
  ])('%s', (_, mode) => {
    const at = (place, ...flags) =>
      install('--sources', 'usgs,gdacs', '--alerts', 'severe', '--place', place, ...mode, ...flags);
    const inBogota = () => at('Bogotá=4.71,-74.07', '--radius', '100');

    test('Bogotá, beyond its radius, is alerted by the estimate and not again by the ShakeMap', async () => {
      const sync = inBogota();
      expect(await sync(BEFORE_SHAKEMAP)).toMatchObject({
        places: [{ name: 'Bogotá', lat: 4.71, lon: -74.07 }],
        reach: [{ place: 'Bogotá', kind: 'shaking', severity: 'severe', basis: 'estimate' }],
        notifications: [{ title: 'Moderate shaking in Bogotá (early estimate)', quiet: false }],
      });
      expect(await sync(WITH_SHAKEMAP)).toMatchObject({
        reach: [{ basis: 'shakemap', intensity: expect.closeTo(5.11, 2) }],
        notifications: [],
      });
    });

    test('Bogotá is alerted once when the quake and its ShakeMap come in one check', async () => {
      const result = await inBogota()(WITH_SHAKEMAP);
      expect(result.notifications).toMatchObject([{ places: ['Bogotá'], quiet: false }]);
      expect(describeResult(result, 0)).toMatch(/Reach\n {2}Bogotá: severe · M 7\.4 .* · shaking · intensity 5\.1\n/);
    });

    test('Nago gets a quiet mention, then one loud alert within 48 hours of the wind', async () => {
      const sync = at('Nago=26.59,127.98');
      const title = 'Winds over 120 km/h possible in Nago';
      const { reach, notifications } = await sync(cyclones('22T18:45'));
      expect(reach).toMatchObject([
        { kind: 'wind', severity: 'extreme', windKmh: 120, inCone: true, closestAt: expect.stringMatching(/26T05:3/) },
      ]);
      const raised = [notifications];
      for (const time of ['23T11:30', '23T12:30', '24T12:30']) raised.push((await sync(cyclones(time))).notifications);
      expect(raised).toMatchObject([[{ title, quiet: true }], [], [{ title, quiet: false }], []]);
    });

    test('Naalehu gets nothing from a hurricane that has passed', async () => {
      const { reach, notifications } = await at('Naalehu=19.06,-155.58')(cyclones('22T18:45'));
      expect([reach, notifications]).toEqual([[], []]);
    });

    test('a stored forecast keeps a cyclone within the radius quiet for Saipan', async () => {
      const sync = at('Saipan=15.18,145.75');
      await sync(cyclones('22T18:45'), '--radius', '100');
      expect((await sync(cyclones('22T19:15'), '--radius', '1000')).notifications).toMatchObject([
        { body: expect.stringContaining('of Saipan, outside the forecast winds for now'), quiet: true },
      ]);
    });
  });

  test('Kamchatka’s aftershocks are grouped along the whole rupture', async () => {
    const { events } = await install()('kamchatka@2025-07-30T23:30Z', '--sources', 'usgs');
    expect(aftershocksOf(events[0], events)).toHaveLength(157);
    expect(events.filter((event) => mainShockOf(event, events) === events[0])).toHaveLength(157);
  });
});
