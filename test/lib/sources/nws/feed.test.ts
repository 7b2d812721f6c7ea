import fc from 'fast-check';
import { snapshotOf } from '@lib/events/snapshot';
import { nwsFeed } from '@lib/sources/nws/feed';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { nwsProvider } from '../../../standins/providers/nws';
import { feedBench } from '../../../support/feedBench';

const NOW = Date.parse('2026-07-20T14:20Z');
const SHELBY = '47157 Shelby, TN';
const TIPTON = '47167 Tipton, TN';
const RING = [
  [-90.1, 35],
  [-89.9, 35],
  [-90, 35.3],
  [-90.1, 35],
];
const FLOOD_ID = 'nws:KMEG.FL.W.0010.2026';

const flood = (changes = {}) => ({
  event: 'Flood Warning',
  severity: 'Severe',
  vtec: 'KMEG.FL.W.0010',
  counties: [SHELBY],
  sentMs: NOW - HOUR,
  ...changes,
});
const wind = () => flood({ event: 'Wind Advisory', severity: 'Moderate', vtec: 'KMEG.WI.Y.0003' });
const fire = (changes = {}) => flood({ event: 'Fire Warning', severity: 'Unknown', vtec: undefined, ...changes });
const statuses = (events) => events.map(({ status }) => status);

/** `list` runs a poll in which the provider lists these alerts, after `damage` has been done to their features. */
function setUp(now = NOW) {
  const bench = feedBench(nwsFeed, undefined, now);
  function list(alerts, { damage = () => undefined, watched = [], updatedMs } = {}) {
    bench.answer = (request) => {
      const collection = JSON.parse(nwsProvider.answer({ alerts, updatedMs }, request).body);
      damage(collection.features);
      return { body: JSON.stringify(collection) };
    };
    return bench.fetch(7, { watchedIds: new Set(watched) });
  }
  return { bench, list };
}

describe('an NWS alert', () => {
  it('becomes an event, from a request that names no place', async () => {
    const { bench, list } = setUp();
    const alert = flood({
      endsMs: NOW + DAY,
      description: '* WHAT...Minor\nflooding.',
      instruction: 'Move to\nhigh ground.',
    });
    expect(await list([alert])).toMatchObject([
      {
        id: FLOOD_ID,
        type: 'flood',
        title: 'Flood Warning · Shelby, Tennessee',
        description: 'What: Minor flooding.\n\nAreas in Tennessee: Shelby.',
        instruction: 'Move to high ground.',
        status: 'open',
        ongoing: true,
        activeMs: NOW - HOUR,
        endsMs: NOW + DAY,
        severityScore: 75,
        scoreBasis: { agencyWord: 'NWS severity: Severe' },
        placement: 'area',
        footprint: { counties: ['47157'] },
        lat: expect.closeTo(35.2, 0),
        lon: expect.closeTo(-89.9, 0),
        region: 'Tennessee',
        country: 'United States',
      },
    ]);
    expect(bench.requests.map(({ url }) => url.href)).toEqual(['https://api.weather.gov/alerts/active?status=actual']);
  });

  it.each([
    ['Tornado Watch', 'Extreme', 'storm', 95, 'Tornado Watches'],
    ['Wind Advisory', 'Moderate', 'storm', 50, 'Wind Advisories'],
    ['Storm Surge Warning', 'Extreme', 'flood', 95, 'Storm Surge Warnings'],
    ['Ice Storm Warning', 'Severe', 'ice', 75, 'Ice Storm Warnings'],
    ['Red Flag Warning', 'Severe', 'other', 75, 'Red Flag Warnings'],
    ['Fire Warning', 'Unknown', 'wildfire', 40, 'Fire Warnings'],
    ['Ashfall Advisory', 'Minor', 'volcano', 25, 'Ashfall Advisories'],
    ['Tsunami Warning', 'Unknown', 'tsunami', 95, 'Tsunami Warnings'],
    ['Tsunami Advisory', 'Moderate', 'tsunami', 75, 'Tsunami Advisories'],
    ['Tsunami Watch', 'Extreme', 'tsunami', 50, 'Tsunami Watches'],
  ])('called %s and rated %s is of type %s and scores %d', async (event, severity, type, severityScore, stackName) => {
    expect(await setUp().list([flood({ event, severity })])).toMatchObject([{ type, severityScore, stackName }]);
  });

  it.each([
    { status: 'Test' },
    { event: 'Storm Warning' },
    { event: 'Air Quality Alert' },
    { action: 'CAN' },
    { action: 'UPG' },
  ])('is no event with %j', async (changes) => {
    const { bench, list } = setUp();
    expect(await list([flood(changes)])).toEqual([]);
    expect(bench.adapter.data().skipped).toBe(0);
  });

  it('is titled by its main town when it is wide', async () => {
    const elsewhere = ['05035 Crittenden, AR', '05093 Mississippi, AR', '28033 DeSoto, MS', '28143 Tunica, MS'];
    const [{ title }] = await setUp().list([flood({ counties: [...elsewhere, SHELBY, TIPTON, '47047 Fayette, TN'] })]);
    expect(title).toBe('Flood Warning · Memphis, Tennessee and 6 more areas');
  });

  it.each([
    [['Tipton', 'Shelby', 'Fayette'], 'Around Memphis, Tennessee'],
    [['Bluffs', 'Hills', 'Ridges'], 'Around Bluffs, Tennessee'],
    [['Bluffs', 'Hills', 'Memphis Bottoms', 'Ridges', 'Flats'], 'Memphis Bottoms, Tennessee and 4 more areas'],
  ])('names a town only if its zones surely hold it: %j', async (names, place) => {
    const zones = names.map((name, index) => `TNZ08${index} ${name}`);
    expect(await setUp().list([flood({ zones })])).toMatchObject([{ title: `Flood Warning · ${place}` }]);
  });

  it('names an area that lies in no state', async () => {
    const polygon = RING.map(([lon, lat]) => [lon + 248.2, lat - 28.2]);
    expect(await setUp().list([flood({ counties: ['64040 Pohnpei, FM'], polygon })])).toMatchObject([
      { title: 'Flood Warning · Pohnpei', description: expect.stringMatching(/Areas: Pohnpei\.$/) },
    ]);
  });

  it('unites the areas of its messages still in force, in any order', async () => {
    const messages = [
      flood({ polygon: RING }),
      flood({ counties: ['05035 Crittenden, AR'] }),
      flood({ counties: [TIPTON], action: 'CAN' }),
    ];
    const events = await setUp().list(messages);
    expect(events.map(({ footprint }) => footprint)).toEqual([{ polygons: [RING], counties: ['05035'] }]);
    expect(await setUp().list(messages.reverse())).toEqual(events);
  });

  it('stays the same object while it is unchanged, and comes back after a relaunch', async () => {
    const { bench, list } = setUp();
    const first = await list([flood()]);
    await bench.restart();
    const restored = bench.adapter.data().events;
    expect(restored).toEqual(first);
    bench.now += MINUTE;
    expect(await list([flood()])).toBe(restored);
    expect((await list([flood(), wind()]))[0]).toBe(restored[0]);
  });
});

describe('the areas of an NWS alert', () => {
  const shifted = (east) => RING.map(([lon, lat]) => [lon + east, lat]);
  const later = (changes) => flood({ sentMs: NOW - MINUTE, ...changes });
  const eventOf = async (...messages) => (await setUp().list(messages))[0];

  it('each keep their own words, times and band, and none speaks for the whole', async () => {
    const rising = { description: 'Rising.', instruction: 'Leave.', onsetMs: NOW + HOUR, endsMs: NOW + DAY };
    const falling = { description: 'Falling.', instruction: 'Wait.', onsetMs: NOW + 2 * HOUR, endsMs: NOW + 3 * HOUR };
    expect(await eventOf(later({ ...falling, counties: [TIPTON], severity: 'Minor' }), flood(rising))).toMatchObject({
      severity: 'severe',
      onsetMs: NOW + HOUR,
      endsMs: NOW + DAY,
      description: 'Areas in Tennessee: Shelby; Tipton.',
      instruction: undefined,
      segments: [
        { ...rising, counties: ['47157'], areaNames: ['Shelby'], zones: undefined, severity: undefined },
        { ...falling, counties: ['47167'], areaNames: ['Tipton'], severity: 'minor' },
      ],
    });
  });

  it('are zones only where a message names forecast zones and has no shape', async () => {
    const zones = ['TNZ088 River Bluffs', 'GMZ530 Open Water'];
    expect((await eventOf(flood({ zones }))).segments[0].zones).toEqual([{ code: 'TNZ088', name: 'River Bluffs' }]);
    expect((await eventOf(flood({ zones, polygon: RING }))).segments[0].zones).toBeUndefined();
  });

  const several = { type: 'MultiPolygon', coordinates: [[RING, shifted(0.01)], [shifted(1)]] };
  const point = { type: 'Point', coordinates: RING[0] };
  const enclosed = { polygons: [RING, shifted(1)], holes: [shifted(0.01)] };
  it.each([
    ['several polygons with a hole', several, enclosed],
    ['a collection', { type: 'GeometryCollection', geometries: [point, several] }, enclosed],
    ['a point, which leaves the counties', point, { counties: ['47157'] }],
  ])('can be %s', async (_, geometry, footprint) => {
    const event = await eventOf(flood({ geometry }));
    expect(event.footprint).toEqual(footprint);
    expect(event.segments).toMatchObject([footprint]);
  });

  it.each(['CAN', 'EXP', 'UPG'])(
    'end at a newer %s, though the message that it ends is still listed',
    async (action) => {
      const { list } = setUp();
      await list([flood()]);
      expect(statuses(await list([flood(), later({ action })]))).toEqual(['closed']);
      expect(await eventOf(later({ action }), flood())).toBeUndefined();
      expect(await eventOf(flood({ action }), later())).toMatchObject({ status: 'open' });
    },
  );

  it('go to the newest message about each', async () => {
    const both = flood({ counties: [SHELBY, TIPTON], description: 'Old.' });
    expect((await eventOf(both, later({ action: 'CON', description: 'New.' }))).segments).toMatchObject([
      { counties: ['47157'], description: 'New.' },
      { counties: ['47167'], description: 'Old.' },
    ]);
    expect(await eventOf(both, later({ action: 'CAN' }))).toMatchObject({
      title: 'Flood Warning · Tipton, Tennessee',
      footprint: { counties: ['47167'] },
    });
  });

  it('keep a county while any of its zones remains', async () => {
    const zones = ['TNZ088 Bluffs', 'TNZ089 Bottoms'];
    expect((await eventOf(flood({ zones }), later({ action: 'CAN', zones: [zones[0]] }))).segments).toMatchObject([
      { counties: ['47157'], zones: [{ name: 'Bottoms' }] },
    ]);
  });

  it('shrink to the redrawn shape when a warning is cancelled in part and continued in the rest', async () => {
    const issued = flood({ counties: [SHELBY, TIPTON], polygon: RING });
    const continued = later({ action: 'CON', counties: [TIPTON], polygon: shifted(0.1) });
    const cancelled = { ...continued, action: 'CAN', counties: [SHELBY, TIPTON] };
    expect((await eventOf(issued, cancelled, continued)).footprint).toEqual({ polygons: [shifted(0.1)] });
    expect((await eventOf(issued, continued)).footprint).toEqual({ polygons: [shifted(0.1)] });
  });

  it('both stand when two fires without a VTEC code burn in one county', async () => {
    const second = fire({ polygon: shifted(0.3), sentMs: NOW - 30 * MINUTE });
    expect((await eventOf(fire({ polygon: RING }), second)).footprint.polygons).toHaveLength(2);
  });

  it('stay as they were while the message for one cannot be read', async () => {
    const { list } = setUp();
    const messages = [flood(), flood({ counties: [TIPTON] })];
    await list(messages);
    const [event] = await list(messages, { damage: ([feature]) => (feature.properties.sent = 'soon') });
    expect(event.footprint).toEqual({ counties: ['47157', '47167'] });
  });

  it('all fit a small snapshot, however long their messages', async () => {
    const description = 'Winds will rise. '.repeat(250);
    const event = await eventOf(
      ...Array.from({ length: 50 }, (_, n) => flood({ zones: [`TNZ${100 + n} Zone`], description })),
    );
    const snapshot = snapshotOf(event);
    expect(snapshot.segments.map(({ zones }) => zones)).toEqual(event.segments.map(({ zones }) => zones));
    expect(snapshot.segments[0].description).toBe(description.trim());
    expect(JSON.stringify(snapshot).length).toBeLessThan(16_000);
  });
});

describe('an NWS list older than one already seen', () => {
  it('closes nothing and opens nothing, after a relaunch too', async () => {
    const { bench, list } = setUp();
    const events = await list([flood()]);
    await bench.restart();
    expect(await list([wind()], { updatedMs: NOW - MINUTE })).toEqual(events);
  });

  it('shows as out of date once it is far behind', async () => {
    const { list } = setUp();
    await list([flood()]);
    await expect(list([], { updatedMs: NOW - HOUR })).rejects.toMatchObject({ kind: 'stale' });
  });

  it('is taken when the one seen was dated in the future, with or without the clock', async () => {
    for (const clockAheadMs of [0, DAY]) {
      const { bench, list } = setUp(NOW + clockAheadMs);
      await list([], { updatedMs: NOW + DAY });
      bench.now = NOW + MINUTE;
      expect(statuses(await list([flood()]))).toEqual(['open']);
    }
  });
});

describe('the id of an NWS alert', () => {
  it('is shared by the offices under one tornado watch', async () => {
    const watches = ['KMEG', 'KLZK'].map((office) => flood({ event: 'Tornado Watch', vtec: `${office}.TO.A.0277` }));
    expect(await setUp().list(watches)).toMatchObject([{ id: 'nws:TO.A.0277.2026' }]);
  });

  it('lasts over New Year', async () => {
    const eve = Date.parse('2026-12-31T20:00Z');
    const { bench, list } = setUp(eve);
    const issued = flood({ sentMs: eve });
    const renewed = flood({ action: 'CON', sentMs: eve + DAY });
    await list([issued]);
    bench.now += DAY;
    expect(await list([renewed])).toMatchObject([{ id: FLOOD_ID, status: 'open', startedMs: eve }]);
    expect(await setUp(bench.now).list([{ ...renewed, references: [issued] }])).toMatchObject([{ id: FLOOD_ID }]);
  });

  it('takes its year from the oldest message that has expired', async () => {
    const expired = ['2027-01-01T03:00:00-06:00', '2026-12-30T09:00:00-06:00']
      .map((sent, part) => `office@example.org,urn:oid:1.${part},${sent}`)
      .join(' ');
    const { bench, list } = setUp(Date.parse('2027-01-02T12:00Z'));
    const damage = ([{ properties }]) => (properties.parameters.expiredReferences = [expired]);
    expect(await list([flood({ action: 'CON', sentMs: bench.now })], { damage })).toMatchObject([
      { id: FLOOD_ID, startedAt: '2026-12-30T15:00:00.000Z' },
    ]);
  });

  it('differs when the number comes round next year', async () => {
    const { bench, list } = setUp();
    await list([flood()]);
    bench.now += 300 * DAY;
    expect(await list([flood({ sentMs: bench.now })], { watched: [FLOOD_ID] })).toMatchObject([
      { id: FLOOD_ID, status: 'closed' },
      { id: 'nws:KMEG.FL.W.0010.2027', status: 'open' },
    ]);
  });

  it('follows a product with no VTEC code through a reissue and a wider area, but not to a later fire', async () => {
    const { bench, list } = setUp();
    const [{ id }] = await list([fire()]);
    const reissued = fire({ sentMs: NOW - 10 * MINUTE });
    expect(await list([reissued])).toMatchObject([{ id }]);
    const wider = { counties: [SHELBY, TIPTON] };
    expect(await list([fire({ ...wider, sentMs: NOW, references: [reissued] })])).toMatchObject([{ id }]);
    bench.now += 3 * DAY;
    const [later] = await list([fire({ ...wider, sentMs: bench.now })]);
    expect(later.id).not.toBe(id);
  });
});

describe('an NWS alert that leaves the list', () => {
  it('is closed and goes after six hours, unless it is watched', async () => {
    const { bench, list } = setUp();
    const [, advisory] = await list([flood(), wind()]);
    expect(await list([])).toMatchObject(Array(2).fill({ status: 'closed', ongoing: false }));
    bench.now += 6 * HOUR - MINUTE;
    expect(await list([])).toHaveLength(2);
    bench.now += MINUTE;
    expect(await list([], { watched: [FLOOD_ID] })).toMatchObject([{ id: FLOOD_ID, status: 'closed' }]);
    expect(bench.adapter.withdrew(advisory)).toBe(true);
  });

  it('goes at once if it ran out days ago', async () => {
    const { bench, list } = setUp();
    await list([flood({ endsMs: NOW + HOUR })]);
    bench.now += 2 * DAY;
    expect(await list([])).toEqual([]);
  });

  it('opens again when it is listed again', async () => {
    const { list } = setUp();
    await list([flood()]);
    await list([]);
    expect(await list([flood()])).toMatchObject([{ id: FLOOD_ID, status: 'open' }]);
  });
});

describe('a damaged NWS reply', () => {
  it.each(['', '<html></html>', '{"title":"Not Found"}', '{"features":[null,{}]}'])(
    'fails and closes nothing: %j',
    async (body) => {
      const { bench, list } = setUp();
      await list([flood()]);
      bench.answer = () => ({ body });
      await expect(bench.fetch()).rejects.toMatchObject({ kind: 'unreadable' });
      expect(statuses(bench.adapter.data().events)).toEqual(['open']);
    },
  );

  it('holds open only the alert whose message was skipped', async () => {
    const { bench, list } = setUp();
    await list([flood(), flood({ vtec: 'KMEG.FL.W.0011' }), wind()]);
    const events = await list([flood(), wind()], { damage: ([feature]) => (feature.properties.sent = 'soon') });
    expect(statuses(events)).toEqual(['open', 'closed', 'open']);
    expect(bench.adapter.data().skipped).toBe(1);
  });

  it('neither closes the alert nor costs its neighbour, whichever field is spoilt', async () => {
    const properties =
      'id event sent onset ends expires status messageType severity areaDesc description instruction references geocode geocode.SAME geocode.UGC geocode.UGC.0 parameters parameters.VTEC parameters.VTEC.0 parameters.expiredReferences';
    const paths = [
      'properties',
      'geometry',
      'geometry.coordinates',
      'geometry.coordinates.0.1.1',
      ...properties.split(' ').map((name) => `properties.${name}`),
    ];
    const junk = fc.oneof(
      fc.constantFrom(undefined, null, '', [], {}, 91, -1e300, '9999-99-99', 'constructor', 'X. '.repeat(100_000)),
      fc.jsonValue(),
    );
    const alerts = [flood({ polygon: RING }), wind()];
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), junk, async (path, value) => {
        const steps = path.split('.');
        const damage = ([feature]) =>
          (steps.slice(0, -1).reduce((part, step) => part[step], feature)[steps.at(-1)] = value);
        const { list } = setUp();
        const [, neighbour] = await list(alerts);
        const events = await list(alerts, { damage });
        expect(events).toMatchObject([{ id: FLOOD_ID, status: 'open', lon: expect.closeTo(-90, 0) }, neighbour]);
        expect(Math.abs(events[0].lat)).toBeLessThan(90);
        expect(JSON.stringify(events[0]).length).toBeLessThan(15_000);
      }),
      { seed: 11, numRuns: 200 },
    );
  });
});
