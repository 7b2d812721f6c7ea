import { areaHolds } from '@lib/events/distance';
import { parseForecast, parseOutline } from '@lib/sources/gdacs/geometry';
import { PEOPLE_READERS } from '@lib/sources/gdacs/people';
import { HOUR } from '@lib/util/time';
import { shapesOf } from '../../../standins/providers/gdacsDetails';
import { patchAround } from '../../../standins/providers/shapes';
import { north } from '../../../support/events';
import { describeRecorded, recordedText } from '../../../support/recordings';

const reply = (features) => JSON.stringify({ features });

function cycloneAt(advisory) {
  const toMs = Date.parse(advisory);
  const track = [178, 180, -178].map((lon, index) => ({
    lat: -15,
    lon,
    timeMs: toMs + (index - 1) * 12 * HOUR,
    windKm: [150, 60],
  }));
  return { type: 'TC', toMs, track };
}

describe('a forecast', () => {
  test.each(['2026-12-31T18:00Z', '2027-01-01T06:00Z'])(
    'of %s runs in order across New Year and 180°',
    async (time) => {
      const cyclone = cycloneAt(time);
      const { advisoryMs, track } = await parseForecast(reply(shapesOf(cyclone).reverse()));
      expect(advisoryMs).toBe(cyclone.toMs);
      expect(track).toEqual(cyclone.track.map(({ lat, lon, timeMs }) => ({ lat, lon, timeMs })));
    },
  );

  test('has no wind of a speed whose rings have no area', async () => {
    const { rings, buffers } = await parseForecast(reply(shapesOf(cycloneAt('2027-01-05T00:00Z'))));
    expect([rings, buffers].map((areas) => areas.map(({ windKmh }) => windKmh))).toEqual([
      [60, 90, 60, 90],
      [60, 90],
    ]);
  });

  test('is refused whole when one wind area is garbled', async () => {
    const features = shapesOf(cycloneAt('2027-01-05T00:00Z'));
    features[0].geometry.coordinates[0][3] = [null, 'x'];
    await expect(parseForecast(reply(features))).rejects.toMatchObject({ kind: 'unreadable' });
  });
});

test('a flood’s outline is its affected area, not the wider one', () => {
  const outline = parseOutline(reply(shapesOf({ type: 'FL', ...north(0), outline: patchAround(north(0), 50) })));
  expect([20, 200].map((km) => areaHolds(outline, north(km)))).toEqual([true, false]);
});

const peopleIn = (kind, body) => PEOPLE_READERS[kind]({ id: `${kind}1` }, async () => body);

test.each([
  [{ shakepop: '0', shakepopdescription: '' }, []],
  [{ shakepop: '500', shakepopdescription: 'a few' }, []],
  [
    { shakepop: '0', rapidpop: '900', rapidpopdescription: '900 in 100km' },
    [{ count: 900, label: 'people within 100 km' }],
  ],
  [
    { shakepop: '7', shakepopdescription: '7 (in MMI>=VII)', rapidpop: '9', rapidpopdescription: '9 (in MMI V)' },
    [{ count: 7, label: 'people in shaking of intensity VII or more' }],
  ],
])('a quake with %j affects %j', async (earthquakedetails, people) => {
  expect(await peopleIn('EQ', JSON.stringify({ properties: { earthquakedetails } }))).toEqual(people);
});

describeRecorded('recorded details', () => {
  const forecastOf = (name) => parseForecast(recordedText(`gdacs/geometry-cyclone-${name}-2026-08-22.json.gz`));

  test.each([
    ['saudel', 27],
    ['lala', 10],
    ['narra', 4],
  ])('the forecast of %s keeps its %i timed winds in under 30 kB', async (name, rings) => {
    const forecast = await forecastOf(name);
    expect(forecast.rings).toHaveLength(rings);
    expect(JSON.stringify(forecast).length).toBeLessThan(30_000);
  });

  test.each([
    ['saudel', 26.59, 127.98, true, [60, 90, 120]],
    ['saudel', 28.38, 129.49, false, [60]],
    ['saudel', 25.05, 121.53, false, []],
    ['lala', 19.06, -155.58, false, [60, 90, 120]],
    ['lala', 38.8, 179.5, true, [60]],
  ])('once thinned, %s at %d,%d has the cone %s and the buffers %j', async (name, lat, lon, inCone, speeds) => {
    const { cone, buffers } = await forecastOf(name);
    expect(areaHolds({ polygons: cone }, { lat, lon })).toBe(inCone);
    expect(buffers.filter((area) => areaHolds(area, { lat, lon })).map(({ windKmh }) => windKmh)).toEqual(speeds);
  });

  test('the flood leaves out Florence', () => {
    const outline = parseOutline(recordedText('gdacs/geometry-flood-2026-07-28.json.gz'));
    expect([outline.polygons.length, areaHolds(outline, { lat: 43.77, lon: 11.26 })]).toEqual([1, false]);
  });

  test('Valencia’s tolls are the largest reports, not the sum or those flagged as latest', async () => {
    expect(await peopleIn('FL', recordedText('gdacs/eventdata-flood-valencia-sendai-2026-06-19.json'))).toEqual([
      { count: 217, label: 'reported dead in Valencian Community' },
      { count: 114, label: 'reported missing in Valencian Community' },
      { count: 447, label: 'reported displaced in Valencian Community' },
    ]);
  });
});
