import { reachOf } from '@lib/catalog/reach';
import { beyondReachWords, reachDetails, reachHeadline, reachTimes } from '@lib/catalog/reachWords';
import { windAt } from '@lib/catalog/wind';
import { DAY, HOUR, zonedPartOfDay } from '@lib/util/time';
import { westwardForecast } from '../../support/details';
import { NOON, report } from '../../support/events';

const cyclone = (from) => ({
  ...report('gdacs:a', { type: 'storm', ...from }),
  details: { forecast: westwardForecast(from) },
});
const STORM = cyclone({ lat: 26.2, lon: 140.7 });
const NAHA = { name: 'Naha', lat: 26.2, lon: 127.7 };
const northOfTrack = (degrees) => ({ ...NAHA, lat: NAHA.lat + degrees });

describe('forecast wind', () => {
  it('is the highest buffer while the storm is coming, though no position comes as near', () => {
    expect(windAt(STORM, NAHA, NOON)).toEqual({
      ...{ windKmh: 120, inCone: true, advisoryMs: NOON, dueMs: NOON + 3 * DAY },
      ...{ closestKm: expect.closeTo(0), closestMs: NOON + 78 * HOUR },
    });
  });

  it('is due at the closest approach where that comes before the first ring', () => {
    expect(windAt(STORM, { ...NAHA, lon: 129.7 }, NOON).dueMs).toBe(NOON + 66 * HOUR);
  });

  it('is the ring of the time once the storm has passed, then none, until the forecast runs out', () => {
    const after = (hours) => windAt(STORM, { ...NAHA, lon: 127.2 }, NOON + hours * HOUR)?.windKmh;
    expect([80, 82, 96, 120, 121].map(after)).toEqual([120, 60, 0, 0, undefined]);
    expect(reachOf(STORM, NAHA, NOON + 96 * HOUR)).toBeUndefined();
    expect(beyondReachWords(STORM, NAHA, 'metric', NOON + 121 * HOUR)).toBe('No current forecast');
  });

  it.each([
    [0.4, 'extreme', 'Winds over 120 km/h possible in Naha'],
    [0.9, 'severe', 'Winds over 90 km/h possible in Naha'],
    [1.9, 'severe', 'Winds over 60 km/h possible in Naha'],
    [2.9, 'moderate', 'The storm may pass over Naha'],
  ])('%d° from the track is %s', (degrees, severity, headline) => {
    const reach = reachOf(STORM, northOfTrack(degrees), NOON);
    expect([reach.severity, reachHeadline(reach, 'Naha', 'metric')]).toEqual([severity, headline]);
  });

  it('reaches a place on the other side of the 180th meridian, and none on the far side of the world', () => {
    const storm = cyclone({ lat: -17, lon: -175 });
    expect(windAt(storm, { lat: -17, lon: 179 }, NOON)).toMatchObject({
      ...{ windKmh: 120, inCone: true },
      ...{ closestKm: expect.closeTo(0), closestMs: NOON + 36 * HOUR },
    });
    expect(windAt(storm, { lat: -17, lon: 0 }, NOON)).toMatchObject({ windKmh: 0, inCone: false });
  });
});

describe('its words', () => {
  it('are in the place’s own time and the user’s units, and rounded', () => {
    const reach = reachOf(cyclone({ lat: 26.85, lon: 139.5 }), NAHA, NOON);
    expect(reachDetails(reach, 'metric', NOON)).toEqual([
      'Strong wind may start on Sunday',
      'Closest about 70 km, Sunday evening',
    ]);
    expect(reachDetails(reach, 'imperial', NOON + 3 * DAY)).toEqual([
      'Strong wind may have begun',
      'Was about 40 mi off, Sunday evening',
    ]);
    expect(reachHeadline(reach, 'Naha', 'imperial')).toBe('Winds over 56 mph possible in Naha');
    expect(reachTimes(reach, NOON)).toBe('From Sunday');
  });

  it.each([
    [{ lat: 26.2, lon: 116.95 }, 'Still approaching, 375 km off, when the forecast ends'],
    [{ lat: 26.2, lon: 146 }, 'Forecast to move away, from about 525 km off'],
    [{ lat: 31.6, lon: 130.55 }, 'Outside the forecast winds. Closest about 600 km, Sunday morning'],
  ])('for %j, which it does not reach, are "%s"', (place, words) => {
    expect(reachOf(STORM, place, NOON)).toBeUndefined();
    expect(beyondReachWords(STORM, place, 'metric', NOON)).toBe(words);
  });

  it('call midnight early in the new day', () => {
    expect([2, 3, 9, 15].map((hours) => zonedPartOfDay(NOON + hours * HOUR, NOON, 'Asia/Tokyo'))).toEqual([
      'Thursday evening',
      'early Friday',
      'Friday morning',
      'Friday afternoon',
    ]);
  });
});
