import { HOUR } from '@lib/util/time';
import { NOON, north } from '../../support/events';
import { createPhone, quake, storm, weather } from './phone';

const CABIN = { name: 'Cabin', ...north(400) };
const HILO = { name: 'Hilo', lat: 19.71, lon: -155.09 };
const [HAWAII, MAUI] = ['15001', '15009'];

describe('a weather alert for somewhere else', () => {
  it('is quiet however extreme, and gives the way to its nearest part', async () => {
    const alerts = await (await createPhone()).refresh(weather('nws:a', 50, { score: 95, lat: 10, lon: 104 }));
    expect(alerts).toMatchObject([{ quiet: true, body: '50 km N of Home · now · NWS' }]);
  });

  it('sounds once, in the place of its mention, when it grows over the place', async () => {
    const phone = await createPhone();
    phone.keepsTray = true;
    await phone.refresh(weather('nws:a', 50), weather('nws:b', 60));
    const grown = [weather('nws:a', -50), weather('nws:b', 60)];
    expect(await phone.refresh(...grown)).toMatchObject([{ quiet: false, eventIds: ['nws:a'] }]);
    expect(phone.scheduler.tray).toMatchObject([{ eventIds: ['nws:b'] }, { eventIds: ['nws:a'], quiet: false }]);
    phone.keepsTray = false;
    expect([await phone.titles(weather('nws:a', 50)), await phone.titles(...grown)]).toEqual([[], []]);
  });

  it('sounds when the user moves into it, also if it came in a summary', async () => {
    const phone = await createPhone();
    const alerts = [50, 60, 70, 80].map((km) => weather(`nws:${km}`, km));
    expect((await phone.refresh(...alerts)).map(({ quiet }) => quiet)).toEqual([true, true, true]);
    await phone.monitor.changeSettings({ manualLocation: CABIN });
    expect((await phone.refresh(...alerts)).map(({ quiet }) => quiet)).toEqual([false, false, false, false]);
  });

  it('still sounds for a place that was only mentioned in the alert of another', async () => {
    const phone = await createPhone({ savedPlaces: [CABIN] });
    phone.keepsTray = true;
    expect(await phone.refresh(weather('nws:a', 50))).toMatchObject([
      { quiet: false, body: 'Covers Cabin; 50 km N of Home · now · NWS' },
    ]);
    expect(await phone.refresh(weather('nws:a', -50))).toMatchObject([{ quiet: false, places: ['Home'] }]);
    expect(phone.scheduler.tray).toHaveLength(2);
  });

  it('never takes the turn of a quake that would sound', async () => {
    const distant = [100, 200, 300].map((km) => weather(`nws:${km}`, km));
    expect(await (await createPhone()).refresh(quake('usgs:a', 7.4, north(10)), ...distant)).toMatchObject([
      { eventIds: ['usgs:a'], quiet: false },
      { eventIds: ['nws:100'], quiet: true },
      { eventIds: ['nws:200', 'nws:300'], quiet: true },
    ]);
  });
});

const ZONES = { 1: 'Big Island Summits', 2: 'Kohala', 3: 'Haleakala' };
const zones = (counties, ...codes) => ({
  counties,
  zones: codes.map((code) => ({ code: `HIZ${code}`, name: ZONES[code] })),
});
const warning = (...segments) =>
  storm('nws:a', {
    ...{ score: 75, placement: 'area', lat: 19.6, lon: -155.5, segments },
    footprint: { counties: segments.flatMap(({ counties }) => counties) },
  });

describe('an alert by zones', () => {
  it('is told as being in parts of the county, with all its zones there', async () => {
    const phone = await createPhone({ manualLocation: HILO });
    expect(await phone.refresh(warning(zones([HAWAII], 1), zones([HAWAII], 2), zones([MAUI], 3)))).toMatchObject([
      { quiet: false, body: 'In parts of Hawaii County: Big Island Summits and Kohala · May include Hilo · NWS' },
    ]);
  });

  it('sounds again only for zones that are new and may lie in the county', async () => {
    const phone = await createPhone({ manualLocation: HILO });
    await phone.refresh(warning(zones([HAWAII], 1)));
    expect(await phone.titles(warning(zones([HAWAII], 1), zones([MAUI], 3)))).toEqual([]);
    expect(await phone.titles(warning(zones([HAWAII, MAUI], 1, 3)))).toEqual([]);
    expect(await phone.refresh(warning(zones([HAWAII, MAUI], 1, 2, 3)))).toMatchObject([
      { quiet: false, body: expect.stringContaining('In parts of Hawaii County: Kohala ·') },
    ]);
    expect(await phone.titles(warning(zones([HAWAII], 1)))).toEqual([]);
    expect(await phone.titles(warning(zones([HAWAII], 1, 2)))).toEqual([]);
  });
});

describe('an alert with a message for each area', () => {
  const other = { counties: [MAUI], endsMs: NOON + 50 * HOUR };

  it('gives the onset and end of the place’s own, on the place’s clock', async () => {
    const own = { counties: [HAWAII], onsetMs: NOON + 30 * HOUR, endsMs: NOON + 40 * HOUR };
    const [{ body }] = await (await createPhone({ manualLocation: HILO })).refresh(warning(other, own));
    expect(body.replace(/\s/g, ' ')).toBe('Covers Hilo · From Jan 8, 8:00 AM HST until Jan 8, 6:00 PM HST · NWS');
  });

  it('is only a mention of its other areas to a place where it is over', async () => {
    const phone = await createPhone({ manualLocation: HILO });
    const event = warning(other, { counties: [HAWAII], endsMs: NOON - HOUR });
    expect(await phone.refresh(event)).toMatchObject([{ quiet: true, body: expect.stringMatching(/km NW of Hilo/) }]);
  });
});

test('droughts that reach the place sound from beyond the radius, and are never folded', async () => {
  const phone = await createPhone({ manualLocation: { name: 'Nairobi', lat: -1.29, lon: 36.82 }, nearbyRadiusKm: 100 });
  const facts = { type: 'drought', placement: 'area', lat: 6.5, lon: 44.6, footprint: { countries: ['ET', 'KE'] } };
  const alerts = await phone.refresh(...[1, 2, 3, 4].map((number) => storm(`gdacs:${number}`, facts)));
  expect(alerts).toMatchObject(Array(4).fill({ quiet: false, body: 'Covers Nairobi · now · GDACS' }));
});
