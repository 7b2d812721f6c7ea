/**
 * The acceptance checks, written once. `user` is a person at the app: in Chromium (test/e2e) or under the
 * iOS and Android Jest presets (beside this file). Functions given to `arrange` and `outside` run next to the
 * stand-ins, which may be in the browser, so they use nothing from around them.
 */
export function defineAcceptanceChecks(check, expect) {
  const minutesOf = (label) => {
    const [, amount = 0, unit = 'm'] = label.match(/(\d+)([mhd]) ago$/) ?? [];
    return amount * { m: 1, h: 60, d: 1440 }[unit];
  };

  async function openFromExplore(user, search, title) {
    await user.tap('Explore');
    await user.type('Search region, country or title', search);
    await user.tap(title, 'event-row');
  }

  async function eventCount(user) {
    await user.tap('Explore');
    return parseInt((await user.read(/events from \d+ sources/)).replace(',', ''), 10);
  }

  check('1: a fresh install shows markers from several sources and the time of the sync', async (user) => {
    await user.launch();
    await user.see(/^Updated 12:0\d\sPM$/);
    await user.eventually(async () => {
      const sources = (await user.labelsOf('map-marker')).map((label) => label.match(/reported by (\w+)/)[1]);
      expect(new Set(sources).size).toBeGreaterThanOrEqual(2);
    });
  });

  check('2: turning earthquakes off removes them from Map and Explore', async (user) => {
    const quakesAmong = async (testId) => (await user.labelsOf(testId)).filter((label) => label.includes('Earthquake'));
    await user.launch();
    await user.eventually(async () => expect(await quakesAmong('map-marker')).not.toEqual([]));
    await user.tap('Settings');
    await user.toggle('Earthquake');
    await user.tap('Back');
    await user.eventually(async () => {
      expect(await user.labelsOf('map-marker')).not.toEqual([]);
      expect(await quakesAmong('map-marker')).toEqual([]);
    });
    await user.tap('Explore');
    await user.see('Trending');
    expect(await quakesAmong('event-row')).toEqual([]);
    await user.type('Search region, country or title', 'earthquake');
    await user.see('No region found');
  });

  check('3: Explore ranks by score, and ties newest first', async (user) => {
    await user.launch({
      world: 'quiet',
      arrange: ({ world, now }) =>
        [
          [5, 9],
          [6.4, 30],
          [5, 2],
          [4.1, 1],
          [5, 5],
        ].forEach(([mag, hours], index) =>
          world.data.usgs.quakes.push({
            id: `us${index}`,
            mag,
            lat: index * 5,
            lon: 100,
            timeMs: now() - (hours + 0.5) * 3_600_000,
          }),
        ),
    });
    await user.tap('Explore');
    await user.eventually(async () => {
      const rows = (await user.labelsOf('event-row')).map((label) => [
        Number(label.match(/(?:Severe|Moderate) (\d+)/)[1]),
        minutesOf(label) / 60,
      ]);
      expect(rows).toEqual([
        [64, 24],
        [50, 2],
        [50, 5],
        [50, 9],
        [41, 1],
      ]);
    });
  });

  check('4: with location denied, Nearby explains and a typed city lists events with distances', async (user) => {
    await user.launch();
    await user.tap('Nearby');
    await user.see('Location access is off');
    await user.see('Open system settings');
    await user.type('Search for a town or city', 'qqqq');
    await user.see('No region found');
    await user.type('Search for a town or city', ' HILO');
    await user.tap(/^Hilo, Hawaii/);
    await user.eventually(async () => {
      const distances = (await user.labelsOf('event-row')).map((label) =>
        label.includes('In your area') ? 0 : Number(label.match(/(\d+) km/)[1]),
      );
      expect(distances.filter((km) => km > 0).length).toBeGreaterThan(2);
      expect(distances).toEqual([...distances].sort((a, b) => a - b));
    });
  });

  check(
    '5: an offshore M 7.0 at 20 km has the tsunami badge, a 50 km radius and a bar two thirds full',
    async (user) => {
      await user.launch();
      await openFromExplore(user, 'miyako', /^M 7\.0/);
      await user.see('Tsunami risk');
      await user.see('20 km');
      await user.see('~50 km');
      expect(await user.widthOf('magnitude-fill')).toBe('67%');
    },
  );

  check('6: a starred event is on the watchlist until it is swiped away', async (user) => {
    await user.launch();
    await openFromExplore(user, 'miyako', /^M 7\.0/);
    await user.tap('Add to watchlist');
    await user.closeSheet();
    await user.tap('Watchlist');
    await user.swipeAway(/^M 7\.0.*Open/);
    await user.see('Star an event to follow it here.');
    await user.tap(/Undo$/, 'toast');
    await user.see('1 followed');
  });

  check('7: switching to 90 days reloads every source, and the count does not fall', async (user) => {
    const hostsAsked = () =>
      user.outside(({ world }) => [...new Set(world.requests.splice(0).map(({ url }) => url.host))].sort());
    await user.launch();
    const atLaunch = await hostsAsked();
    const inSevenDays = await eventCount(user);
    await user.tap('Map');
    await user.tap('Settings');
    await user.tap('90 days');
    await user.tap('Back');
    await user.eventually(async () => expect(await eventCount(user)).toBeGreaterThan(inSevenDays));
    expect(atLaunch.length).toBeGreaterThanOrEqual(8);
    expect(await hostsAsked()).toEqual(atLaunch);
  });

  check('8: a relaunch in airplane mode shows the cached events under the offline banner', async (user) => {
    await user.launch();
    const online = await eventCount(user);
    await user.launch({ offline: true });
    await user.see(/^Offline — data from 12:0\d\sPM$/);
    await user.eventually(async () => expect(await user.labelsOf('map-marker')).not.toEqual([]));
    await user.eventually(async () => expect(await eventCount(user)).toBe(online));
  });

  check('9: a failing weather service costs only the weather row', async (user) => {
    await user.launch({ arrange: ({ world }) => (world.faults.weather = 500) });
    await openFromExplore(user, 'miyako', /^M 7\.0/);
    await user.see('Weather unavailable');
    await user.seeNo('Weather data by Open-Meteo.com');
    for (const text of ['Magnitude', 'U.S. Geological Survey', 'Verified', 'Nearby in 48 h', 'Open source page'])
      await user.see(text);
  });

  check('10: a severe event 100 km away notifies once, and a second refresh does not repeat it', async (user) => {
    const notifications = () =>
      user.outside(({ scheduler }) => scheduler.shown.map(({ title, body }) => [title, body]));
    await user.launch({ world: 'quiet' });
    await user.tap('Turn on alerts');
    await user.type('Search for a town or city', 'manila');
    await user.tap(/^Manila, /);
    await user.outside(({ world, now }) =>
      world.data.usgs.quakes.push({ id: 'us1', mag: 6.4, lat: 13.705, lon: 120.982, timeMs: now() - 720_000 }),
    );
    await user.refresh();
    await user.see('Moderate shaking in Manila (early estimate)');
    await user.tap(/^Moderate shaking in Manila/, 'toast');
    await user.see(/^Alerted .* at Manila\.$/);
    await user.closeSheet();
    await user.refresh();
    expect(await notifications()).toEqual([
      [
        'Moderate shaking in Manila (early estimate)',
        'M 6.4 earthquake · 100 km S of Manila: moderate shaking (V) by an early estimate, possibly stronger · 12m ago · USGS',
      ],
    ]);
  });

  check('11: pulling News fills Reports and Alerts, and a row opens the reader', async (user) => {
    await user.launch({ offline: true });
    await user.tap('News');
    await user.see('Could not load reports');
    await user.outside(({ world }) => (world.faults = {}));
    await user.pull('news');
    for (const [segment, heading] of [
      ['Reports', 'Relief report'],
      ['Alerts', 'Official text'],
    ]) {
      await user.tap(segment);
      await user.tap(segment === 'Reports' ? /./ : /^Tsunami Warning/, 'news-row');
      await user.see(heading);
      await user.see('Open the original');
      await user.tap('Back');
    }
  });

  check('12: a quake that two sources report 5 km and 10 minutes apart is one marker naming both', async (user) => {
    await user.launch({
      arrange({ world }) {
        const { usgs, gdacs } = world.data;
        world.quieten();
        world.data.usgs.quakes = usgs.quakes.filter(({ place }) => place.includes('Calama'));
        world.data.gdacs.alerts = gdacs.alerts.filter(({ type, lat }) => type === 'EQ' && Math.abs(lat + 22) < 1);
      },
    });
    await user.eventually(async () => {
      expect(await user.labelsOf('map-marker')).toEqual([expect.stringMatching(/^M 6\.2.*reported by USGS and GDACS/)]);
    });
    expect(await user.labelsOf('map-cluster')).toEqual([]);
    await user.tap(/^M 6\.2/, 'map-marker');
    await user.see('USGS + GDACS');
    await user.tap(/^M 6\.2/, 'map-preview');
    await user.see('Also reported by');
  });
}

/** Noon in the time zone of whoever runs the tests, so that the clock reads the same everywhere. */
export const LAUNCH_TIME = new Date(2027, 0, 7, 12).toISOString();
