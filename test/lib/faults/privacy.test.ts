import { createHttpClient } from '@lib/sources/http';
import { createWeatherService } from '@lib/sources/weather';
import { HOUR } from '@lib/util/time';
import { createTransport } from '../../standins/transport';
import { createDevice } from '../../support/device';

const HOSTS = [
  'agricultural-production-hotspots.ec.europa.eu',
  'api.open-meteo.com',
  'api.weather.gov',
  'earthquake.usgs.gov',
  'eonet.gsfc.nasa.gov',
  'firms.modaps.eosdis.nasa.gov',
  'reliefweb.int',
  'usdmdataservices.unl.edu',
  'www.gdacs.org',
  'www.tsunami.gov',
];
const HONOLULU = { name: 'Honolulu', lat: 21.3069, lon: -157.8583 };
const KODIAK = { name: 'Kodiak', lat: 57.7912, lon: -152.4072 };
const MEMPHIS = { name: 'Memphis', lat: 35.1495, lon: -90.049 };
const BANGOR = { name: 'Bangor', lat: 44.8016, lon: -68.7712 };

/** A refresh, a background check and a look at the worst event's weather, with providers that offer a cookie. */
async function fullRun(here, saved) {
  const device = createDevice();
  const { answer, requests } = device.world;
  device.world.answer = (request) => {
    const reply = answer(request);
    return { ...reply, headers: { ...reply.headers, 'set-cookie': 'visitor=1' } };
  };
  const monitor = device.relaunch();
  await monitor.changeSettings({ alertsOn: true, lastPosition: { ...here, seenMs: device.now }, savedPlaces: [saved] });
  await monitor.refreshAll();
  const inForeground = requests.length;
  device.now += 4 * HOUR;
  device.onWifi = true;
  await monitor.checkInBackground();
  const inBackground = requests.length - inForeground;

  const now = () => device.now;
  const transport = jest.fn(createTransport(device.world.answer, now));
  const weather = createWeatherService(createHttpClient({ now, transport }), now);
  await weather.current(device.hazards.events[0], new AbortController().signal);
  const lines = requests.map(({ method, url, headers }) => `${method} ${url} ${JSON.stringify(headers)}`).sort();
  return { requests, lines, inBackground, config: transport.mock.calls[0][0], alerts: device.scheduler.shown };
}

let west, east;
beforeAll(async () => {
  [west, east] = [await fullRun(HONOLULU, KODIAK), await fullRun(MEMPHIS, BANGOR)];
});

test('a full run asks only the providers, over HTTPS', () => {
  expect(west.inBackground).toBeGreaterThan(0);
  expect(new Set(west.requests.map(({ url }) => url.origin))).toEqual(new Set(HOSTS.map((host) => `https://${host}`)));
});

test('no request carries a cookie or an identifying header', () => {
  const names = west.requests.flatMap(({ headers }) => Object.keys(headers));
  expect(names.filter((name) => !['accept', 'if-none-match'].includes(name))).toEqual([]);
  expect(west.config.withCredentials).toBe(false);
});

test('two installs far apart hear of different things, and send the very same requests', () => {
  expect(west.alerts.map(({ title }) => title)).not.toEqual(east.alerts.map(({ title }) => title));
  expect(west.lines).toEqual(east.lines);
});

test('users in a quake and in a typhoon, in different countries, ask USGS and GDACS for the same details', async () => {
  const [miyako, manila] = [
    { name: 'Miyako', lat: 39.64, lon: 141.95 },
    { name: 'Manila', lat: 14.6, lon: 120.98 },
  ];
  const linesOf = async (place) => (await fullRun(place, place)).lines.filter((line) => /usgs|gdacs/.test(line));
  const lines = await linesOf(miyako);
  expect(lines.join()).toMatch(/covjson.*getgeometry/);
  expect(await linesOf(manila)).toEqual(lines);
});
