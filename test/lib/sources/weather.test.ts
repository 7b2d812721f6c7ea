import glyphs from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import fc from 'fast-check';
import { createHttpClient } from '@lib/sources/http';
import { conditionOf, createWeatherService } from '@lib/sources/weather';
import { weatherProvider } from '../../standins/providers/weather';
import { createTransport } from '../../standins/transport';

const now = () => Date.UTC(2026, 6, 20, 12);
const QUAKE = { id: 'usgs:one', lat: 38.20449, lon: 142.09712 };

function ask(answer, event = QUAKE, signal = new AbortController().signal) {
  const http = createHttpClient({ now, transport: createTransport(answer, now) });
  return createWeatherService(http, now).current(event, signal);
}
const weather = (everywhere) => (request) => weatherProvider.answer({ everywhere }, request);
const silence = (meanwhile) => () => new Promise(meanwhile);

describe('the weather service', () => {
  afterEach(() => jest.restoreAllMocks());

  it("sends only the event's position, to two decimals", async () => {
    const answer = jest.fn(weather());
    await ask(answer, { ...QUAKE, lon: QUAKE.lon + 360 });
    expect(Object.fromEntries(answer.mock.calls[0][0].url.searchParams)).toEqual({
      latitude: '38.20',
      longitude: '142.10',
      current: 'temperature_2m,weather_code,wind_speed_10m,is_day',
    });
  });

  it('takes zeros as real values and has an icon for the night', async () => {
    expect(await ask(weather({ tempC: 0, windKmh: 0, code: 0, isDay: false }))).toEqual({
      eventId: 'usgs:one',
      fetchedAt: '2026-07-20T12:00:00.000Z',
      tempC: 0,
      windKmh: 0,
      code: 0,
      conditionName: 'Clear',
      icon: 'bedtime',
    });
  });

  it('takes a reply that does not say whether it is day for daytime', async () => {
    const body = '{"current":{"temperature_2m":-6.5,"wind_speed_10m":21.3,"weather_code":0}}';
    expect(await ask(() => ({ body }))).toMatchObject({ tempC: -6.5, windKmh: 21.3, icon: 'sunny' });
  });

  it.each([
    ['°F', '°C'],
    ['mp/h', 'km/h'],
  ])('never takes %s for %s', (given, wanted) =>
    expect(ask((request) => ({ body: weather()(request).body.replace(wanted, given) }))).rejects.toHaveProperty(
      'cause',
      expect.stringContaining(given),
    ),
  );

  it('has a glyph in the bundled font for every code, listed or not', () => {
    const conditions = Array.from({ length: 100 }, (_, code) => [conditionOf(code, false), conditionOf(code, true)]);
    expect(conditions.flat().filter(({ icon }) => !(icon in glyphs))).toEqual([]);
  });

  it.each([{ status: 429, body: '{}' }, { body: '' }, { body: '{"current":{"temperature_2m":nan}}' }])(
    'fails on %j',
    (reply) => expect(ask(() => reply)).rejects.toThrow(),
  );

  it('gives up when its 15 seconds are over', async () => {
    const limit = new AbortController();
    const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(limit.signal);
    await expect(ask(silence(() => limit.abort()))).rejects.toMatchObject({ kind: 'timeout' });
    expect(timeout).toHaveBeenCalledWith(15_000);
  });

  it('stops when the caller does', async () => {
    const caller = new AbortController();
    await expect(
      ask(
        silence(() => caller.abort()),
        QUAKE,
        caller.signal,
      ),
    ).rejects.toThrow();
  });

  it('fails rather than show a missing, mistyped or impossible figure', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('tempC', 'windKmh', 'code'),
        fc.oneof(fc.constantFrom(undefined, null, true, [], {}, -999, 1e300), fc.string()),
        (field, value) => expect(ask(weather({ [field]: value }))).rejects.toThrow(),
      ),
      { seed: 12, numRuns: 60 },
    ));
});
