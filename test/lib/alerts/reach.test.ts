import { isUrgent } from '@lib/alerts/alert';
import { describeReachThresholds } from '@lib/alerts/thresholdWords';
import { settingsFormat } from '@lib/settings/settings';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { evenGrid, westwardForecast } from '../../support/details';
import { NOON, north } from '../../support/events';
import { createPhone, HOME, quake, storm } from './phone';

const shallow = (id, magnitude, km, minutesAgo = 0) =>
  quake(`usgs:${id}`, magnitude, { depthKm: 10, at: NOON - minutesAgo * MINUTE, ...north(km) });
const mapped = (event, intensity) => ({ ...event, details: { shakeGrid: evenGrid(intensity, HOME) } });

/** Comes closest to home after `days`, this many `degrees` north of it. */
function cyclone(days, degrees, score = 30, advisoryMs = NOON) {
  const from = { lat: HOME.lat + degrees, lon: HOME.lon + 4 * days };
  return {
    ...storm('gdacs:a', { title: 'Typhoon Ada', score, ...from }),
    details: { forecast: westwardForecast(from, { advisoryMs }) },
  };
}

describe('shaking', () => {
  it('sounds for an M 5.9 under the house, once, although the ShakeMap replaces the estimate', async () => {
    const phone = await createPhone();
    const event = shallow('a', 5.9, 0);
    expect(await phone.refresh(event)).toMatchObject([
      {
        title: 'Very strong shaking in Home (early estimate)',
        body: 'M 5.9 earthquake · At Home: very strong shaking (VII) by an early estimate, possibly stronger · now · USGS',
        severity: 'severe',
        quiet: false,
      },
    ]);
    phone.relaunch();
    expect(await phone.titles(mapped(event, 8))).toEqual([]);
    expect(phone.explain(event)).toMatch(/with sound: its shaking reached your threshold of Severe at Home\..*\(VII\)/);
  });

  it('sounds beyond the radius when the ShakeMap comes, as urgently as the band at the place', async () => {
    const phone = await createPhone({ nearbyRadiusKm: 100 });
    expect(await phone.titles(shallow('a', 7.7, 320))).toEqual([]);
    const alerts = await phone.refresh(mapped(shallow('a', 7.7, 320), 9));
    expect(alerts).toMatchObject([{ title: 'Violent shaking in Home', severity: 'extreme' }]);
    expect([isUrgent(alerts[0]), alerts[0].event.severityScore]).toEqual([true, 77]);
  });

  it('names the hardest-hit place first', async () => {
    const phone = await createPhone({ savedPlaces: [{ name: 'Cabin', ...north(400) }] });
    expect(await phone.refresh(mapped(shallow('a', 7, 280), 7))).toMatchObject([
      { title: 'Very strong shaking in Home', places: ['Home', 'Cabin'] },
    ]);
  });

  it('below the threshold does not lead the alert for a large quake within the radius', async () => {
    expect(await (await createPhone()).refresh(mapped(shallow('a', 7, 280), 4))).toMatchObject([
      { title: 'Severe: M 7.0 earthquake', body: '280 km N of Home: light shaking (IV) · now · USGS', quiet: false },
    ]);
  });

  it.each([
    [
      mapped(shallow('a', 5.5, 80), 4),
      'Moderate is below your threshold of Severe. “Light shaking in Home” counts as Moderate, below your threshold.',
    ],
    [shallow('a', 5.9, 0, 25 * 60), 'its last activity was more than 24 hours ago.'],
  ])('that raises no alert is explained (%#)', async (event, why) => {
    const phone = await createPhone();
    expect(await phone.titles(event)).toEqual([]);
    expect(phone.explain({ ...event, details: undefined })).toBe(`No alert: ${why}`);
  });

  it('is folded only for aftershocks that shake the place less than their main shock', async () => {
    const weaker = [5.9, 5.8, 5.7, 5.6].map((magnitude, index) => shallow(`w${index}`, magnitude, 45, 10 + index));
    const alerts = await (await createPhone()).refresh(shallow('main', 7, 50, 30), shallow('under', 5.8, 0), ...weaker);
    expect(alerts.map(({ eventIds, quiet }) => [eventIds.join(), quiet])).toEqual([
      ...['main', 'under', 'w0', 'w1'].map((id) => [`usgs:${id}`, false]),
      ['usgs:w2,usgs:w3', true],
    ]);
  });

  it('that was folded as an aftershock’s sounds once if it proves to be in a higher band', async () => {
    const phone = await createPhone();
    const weaker = [5.9, 5.8, 5.7].map((magnitude, index) => shallow(`w${index}`, magnitude, 45, 10 + index));
    const [others, folded] = [[shallow('main', 7, 50, 30), ...weaker], shallow('folded', 5.6, 45)];
    await phone.refresh(...others, folded);
    const titles = [];
    for (const intensity of [6, 8, 8]) titles.push(await phone.titles(...others, mapped(folded, intensity)));
    expect(titles).toEqual([[], ['Severe shaking in Home'], []]);
  });
});

describe('a cyclone', () => {
  it('is a quiet mention, then sounds once when time alone brings its wind within 48 hours', async () => {
    const phone = await createPhone();
    const event = cyclone(3, 0.2);
    const title = 'Winds over 120 km/h possible in Home';
    const body = 'Typhoon Ada · Strong wind may start on Sunday · Closest about 20 km, Sunday evening · now · GDACS';
    expect(await phone.refresh(event)).toMatchObject([{ title, body, quiet: true }]);
    expect(phone.explain(event)).toMatch(/quietly: its forecast reached .* more than 48 hours away\./);

    phone.keepsTray = true;
    phone.down = ['gdacs'];
    phone.now = NOON + DAY - HOUR;
    phone.relaunch();
    expect(await phone.titles()).toEqual([]);
    expect(await phone.refresh()).toMatchObject([{ title, quiet: false, severity: 'extreme' }]);
    expect(await phone.titles()).toEqual([]);
    expect(phone.scheduler.tray).toMatchObject([{ quiet: false }]);
  });

  it('whose forecast leaves the place out is mentioned, again when it turns, and sounds when it is due', async () => {
    const phone = await createPhone();
    expect(await phone.refresh(cyclone(0, 4, 65))).toMatchObject([
      { body: '445 km N of Home, outside the forecast winds for now · now · GDACS', quiet: true },
    ]);
    expect(await phone.refresh(cyclone(4, 1.5, 65))).toMatchObject([{ quiet: true }]);
    expect(await phone.titles(cyclone(0, 4, 65))).toEqual([]);
    expect(await phone.refresh(cyclone(1, 1.5, 65))).toMatchObject([
      { title: 'Winds over 60 km/h possible in Home', quiet: false },
    ]);
  });

  it('within the radius does not wait for a forecast, and is not told again when that comes', async () => {
    const phone = await createPhone();
    expect(await phone.refresh({ ...cyclone(1, 0, 65), details: undefined })).toMatchObject([{ quiet: false }]);
    expect(await phone.titles(cyclone(1, 0, 65))).toEqual([]);
  });

  it.each([
    ['quietly', false],
    ['aloud if it is starred', true],
  ])('that sounded by the radius and later turns on the place tells its wind once, %s', async (_, isStarred) => {
    const phone = await createPhone();
    expect(await phone.refresh({ ...cyclone(0, 4, 65), details: undefined })).toMatchObject([{ quiet: false }]);
    expect(await phone.titles(cyclone(0, 4, 65))).toEqual([]);
    if (isStarred) await phone.star('gdacs:a');
    const turned = cyclone(1, 0, 65, (phone.now += DAY));
    expect(await phone.refresh(turned)).toMatchObject([
      { title: 'Winds over 120 km/h possible in Home', quiet: !isStarred },
    ]);
    phone.relaunch();
    expect(await phone.titles(cyclone(1, 0, 65, phone.now))).toEqual([]);
    expect(phone.explain(turned)).toMatch(isStarred ? /it grew worse at Home/ : /had already sounded for being near\./);
  });

  it('is no longer kept quiet by a forecast that has run out', async () => {
    const phone = await createPhone();
    await phone.refresh(cyclone(0, 4, 65));
    phone.now += 5 * DAY;
    expect(await phone.refresh(cyclone(0, 4, 65))).toMatchObject([{ title: 'Severe: Typhoon Ada', quiet: false }]);
  });
});

describe('a watched event', () => {
  it('tells each rise of its band at a place once, whatever the threshold', async () => {
    const phone = await createPhone();
    await phone.refresh(cyclone(1, 8));
    await phone.star('gdacs:a');
    const titles = [];
    for (const degrees of [2.5, 2.5, 1.5, 0.8, 0.2, 1.5, 0.2]) {
      phone.relaunch();
      titles.push(await phone.titles(cyclone(1, degrees)));
    }
    expect(titles.map(String)).toEqual([
      ...['The storm may pass over Home', ''],
      ...['Winds over 60 km/h possible in Home', ''],
      ...['Winds over 120 km/h possible in Home', '', ''],
    ]);
    expect(phone.explain(cyclone(1, 0.2))).toMatch(/with sound: it grew worse at Home while on your watchlist\./);
  });

  it.each([
    [true, ['Severe shaking in Home']],
    [false, []],
  ])('is compared with the band when it was starred, with watchlist alerts %s', async (watchlistAlerts, titles) => {
    const phone = await createPhone({ watchlistAlerts, typeThresholds: { earthquake: 'off' } });
    const event = shallow('a', 5.9, 0);
    await phone.refresh(event);
    await phone.star('usgs:a');
    expect(await phone.titles(mapped(event, 6))).toEqual([]);
    expect(await phone.titles(mapped(event, 8))).toEqual(titles);
  });

  it('is one alert when it rises at one place and first reaches another', async () => {
    const phone = await createPhone({ savedPlaces: [{ name: 'Cabin', ...north(-190) }] });
    expect(await phone.refresh(cyclone(1, 1.5))).toMatchObject([{ places: ['Home'] }]);
    await phone.star('gdacs:a');
    expect(await phone.refresh(cyclone(1, 0))).toMatchObject([{ places: ['Home', 'Cabin'], severity: 'extreme' }]);
    expect(await phone.titles(cyclone(1, 0))).toEqual([]);
  });
});

test('the threshold card says what shaking and wind each type’s threshold lets through', () => {
  const wordsFor = (settings) => describeReachThresholds(settingsFormat.read(settings));
  expect(wordsFor({})).toMatch(/: shaking from moderate \(V\), and forecast cyclone winds from 60 km\/h\. .*48 hours/);
  expect(wordsFor({ alertMinSeverity: 'extreme', units: 'imperial' })).toMatch(/severe \(VIII\).* 75 mph\./);
  expect(wordsFor({ typeThresholds: { earthquake: 'minor', storm: 'off' } })).toMatch(/: shaking from weak \(III\)\.$/);
  expect(wordsFor({ enabledTypes: ['flood'] })).toBeUndefined();
});
