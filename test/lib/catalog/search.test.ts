import { reportsAbout, searchEvents } from '@lib/catalog/search';
import { Hotspot } from '@lib/sources/firms/hotspot';
import { catalogWith, hawaii, thread, threat } from '../../support/bulletins';
import { westwardForecast } from '../../support/details';
import { createDevice } from '../../support/device';
import { NOON, rankedIn, report } from '../../support/events';

const at = (id, title, lat, lon, facts) => report(id, { title, lat, lon, ...facts });
const warning = (id, title, lat, lon, region, facts) =>
  at(id, title, lat, lon, { type: 'flood', placement: 'area', country: 'United States', region, ...facts });
const EAST_OF_OKINAWA = { lat: 26.2, lon: 139.7 };

let events;
beforeAll(async () => {
  const catalog = await catalogWith(
    thread('WEPA40', [threat('1-3', 'Japan', 'Yap')], { eventId: 'tsunami' }),
    thread('WEHW40', [hawaii('warning')], { eventId: 'tsunami' }),
    at('usgs:honshu', 'M 4.5 · Off Honshu', 38.3, 142),
    at('usgs:ridgecrest', 'M 3.0 · Ridgecrest', 35.6, -117.7),
    at('usgs:baja', 'M 3.1 · Baja California', 30, -115.2),
    at('usgs:chiapas', 'M 7.3 · Chiapas, Mexico', 15, -92.6, { magnitude: 7.3, score: 73 }),
    at('usgs:utah', 'M 2.9 · Hurricane, Utah', 37.2, -113.3),
    at('usgs:assam', 'M 4.6 · Assam, India', 26.5, 92.5),
    at('usgs:tbilisi', 'M 4.2 · Tbilisi, Georgia', 41.7, 44.8),
    at('usgs:scotia', 'M 4.9 · South Georgia Island region', -54.5, -36.5),
    at('usgs:kimbe', 'M 4.4 · Kimbe, Papua New Guinea', -5.6, 150.1),
    at('usgs:palawan', 'M 4.1 · Aborlan, Philippines', 9.4, 118.5),
    at('usgs:vrancea', 'M 4.0 · Vrancea, Romania', 45.7, 26.6),
    at('gdacs:narra', 'Tropical Storm Narra', 17, 114, { type: 'storm', stormName: 'Narra' }),
    at('gdacs:saudel', 'Typhoon Saudel', 20, 145, {
      type: 'storm',
      stormName: 'Saudel',
      country: 'Guam',
      details: { forecast: westwardForecast(EAST_OF_OKINAWA) },
    }),
    at('gdacs:paulo', 'Floods and landslides in São Paulo', -23.5, -46.6, { type: 'flood' }),
    at('gdacs:horn', 'Drought in Kenya and Somalia', 1, 38, {
      type: 'drought',
      footprint: { countries: ['KE', 'ET'] },
    }),
    at('eonet:moor', 'Moorland blaze', 54.4, -0.9, { type: 'wildfire' }),
    at('eonet:etna', 'Etna Volcano, Italy', 37.7, 15, { type: 'volcano' }),
    warning('nws:roswell', 'Flood Warning · Chaves, New Mexico', 33.4, -104.5, 'New Mexico'),
    warning('nws:wabash', 'Flood Warning · Knox, Indiana', 38.7, -87.4, 'Indiana'),
    warning('nws:laredo', 'Flood Watch · Webb, Texas', 27.48, -99.55, 'Texas'),
    warning('nws:dallas', 'Tornado Warning · Dallas, Texas', 32.8, -96.8, 'Texas', { type: 'storm' }),
    warning('nws:macon', 'Tornado Watch · Bibb, Georgia', 32.8, -83.6, 'Georgia', { type: 'storm' }),
    warning('nws:mojave', 'Extreme Heat Warning · Southern Nevada', 38, -116.5, 'Nevada', {
      type: 'other',
      score: 75,
      footprint: { counties: ['32003', '32023'] },
    }),
  );
  events = rankedIn(catalog);
});

const search = (text) => searchEvents(events, text, NOON);

test.each([
  ['japan', 'honshu saudel tsunami'],
  ['hawaii', 'tsunami'],
  ['Hawaiʻi', 'tsunami'],
  ['honolulu', 'tsunami'],
  ['lahaina', 'tsunami'],
  ['micronesia', 'tsunami'],
  ['guatemala', 'chiapas'],
  ['las vegas', 'mojave'],
  ['  LAS   Vegas, Nevada', 'mojave'],
  ['mexico', 'baja chiapas'],
  ['México', 'baja chiapas'],
  ['new mexico', 'roswell'],
  ['california', 'ridgecrest'],
  ['india', 'assam'],
  ['indiana', 'wabash'],
  ['indi', 'assam wabash'],
  ['guinea', ''],
  ['oman', ''],
  ['ethiopia', 'horn'],
  ['UK', 'moor'],
  ['the U.K.', 'moor'],
  ['quakes in the U.S.A.', 'ridgecrest utah'],
  ['Georgia', 'macon tbilisi'],
  ['georgia, usa', 'macon'],
  ['Narra', 'narra palawan'],
  ['tropical storm narra', 'narra'],
  ['sao   paulo', 'paulo'],
  ['paulo, brazil', 'paulo'],
  ['earthquakes', 'assam baja chiapas honshu kimbe palawan ridgecrest scotia tbilisi utah vrancea'],
  ['fire', 'moor'],
  ['wild fires', 'moor'],
  ['volcanoes', 'etna'],
  ['cyclone', 'narra saudel'],
  ['cycl', 'narra saudel'],
  ['hurricane', 'narra saudel'],
  ['landslide', 'paulo'],
  ['texas floods', 'laredo'],
  ['flooding in Texas', 'laredo'],
  ['texas fl', 'laredo'],
  ['tornado warnings', 'dallas'],
  ['quakes and tsunamis near japan', 'honshu tsunami'],
  ['india or romania', 'assam vrancea'],
  ['ridge', 'ridgecrest'],
  ['constructor', ''],
  ['(.*', ''],
])('%j finds %j', async (text, expected) => {
  expect(
    (await search(text)).events
      .map(({ sourceId }) => sourceId)
      .sort()
      .join(' '),
  ).toBe(expected);
});

test.each([
  ['japan', 'Japan: 1 tsunami, 1 storm and 1 earthquake. 1 is severe or worse.'],
  ['las vegas', 'Around Las Vegas, Nevada: 1 weather alert. 1 is severe or worse.'],
  ['georgia', 'Georgia (country and US state): 1 weather alert and 1 earthquake.'],
  ['narra', 'Around Narra, Philippines: 1 earthquake.'],
  ['oman', 'Oman: no events listed.'],
  ['NYC', 'Around New York City, New York: no events listed.'],
  ['portland maine', 'Around Portland, Maine: no events listed.'],
  ['floods', undefined],
])('%j is summed up as %j', async (text, summary) => {
  expect((await search(text)).place?.summary).toBe(summary);
});

test('a place brings its own relief reports', async () => {
  const news = [
    { id: 'filed', kind: 'report', title: 'Flash update', country: 'Chad and Sudan' },
    { id: 'named', kind: 'report', title: 'Floods in Sudan', country: 'World' },
    { id: 'neighbour', kind: 'report', title: 'South Sudan: floods', country: 'South Sudan' },
    { id: 'alert', kind: 'alert', title: 'Flood in Sudan', country: 'Sudan' },
  ];
  for (const text of ['sudan', 'khartoum'])
    expect(reportsAbout((await search(text)).place, news).map(({ id }) => id)).toEqual(['filed', 'named']);
});

test('hotspots are found by country, state, town and kind, and only those that may match a word are named', async () => {
  const device = createDevice();
  await device.monitor.refreshSource('firms', 'manual');
  const all = device.hazards.events;
  const find = async (text) => (await searchEvents(all, text, NOON)).events;
  const naming = jest.spyOn(Hotspot.prototype, 'title', 'get');

  const [inBrazil, typing, inHawaii, every] = await Promise.all(
    ['brazil', 'braz', 'hawaii', 'satellite hotspots'].map(find),
  );
  expect(naming).not.toHaveBeenCalled();
  const inAlberta = await find('albert');
  expect(naming.mock.calls.length).toBeLessThan(all.length / 4);

  expect([inBrazil, typing]).toEqual(Array(2).fill(all.filter(({ country }) => country === 'Brazil')));
  expect(inAlberta).toEqual(all.filter(({ region }) => region === 'Alberta'));
  expect([inHawaii.length, every.length]).toEqual([1, all.length]);
  expect(await find('kahului')).toEqual(inHawaii);
  naming.mockRestore();
});
