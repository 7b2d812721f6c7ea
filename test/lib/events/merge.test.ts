import fc from 'fast-check';
import { buildCatalog, findEvent, visibleEvents } from '@lib/catalog/catalog';
import { byRank } from '@lib/events/rank';
import { HAZARD_TYPES } from '@lib/model/event';
import { DAY, HOUR, MINUTE, SECOND } from '@lib/util/time';
import { catalogOf, NOON, north, rankedIn, report } from '../../support/events';

const merged = async (...reports) => rankedIn(await catalogOf(reports));
const groups = async (...reports) => (await merged(...reports)).map(({ ids }) => ids.join(' ')).sort();

describe('merging', () => {
  test.each([
    [24.9, 6 * HOUR, 1],
    [25.1, 10 * MINUTE, 2],
    [5, 6 * HOUR + SECOND, 2],
    [99, 15 * SECOND, 1],
    [101, 0, 2],
  ])('two sources %d km and %d ms apart make %d quakes', async (km, gap, count) => {
    expect(await merged(report('usgs:a'), report('gdacs:b', { ...north(km), at: NOON + gap }))).toHaveLength(count);
  });

  test('never joins reports of one source, or of different types', async () => {
    expect(await merged(report('usgs:a'), report('usgs:b'), report('gdacs:c', { type: 'volcano' }))).toHaveLength(3);
  });

  test('pairs a swarm one to one, closest in time first', async () => {
    expect(
      await groups(
        report('usgs:main'),
        report('usgs:after', { ...north(20), at: NOON + 11 * MINUTE }),
        report('gdacs:main', { ...north(20), at: NOON + MINUTE }),
        report('gdacs:after', { at: NOON + 12 * MINUTE }),
      ),
    ).toEqual(['usgs:after gdacs:after', 'usgs:main gdacs:main']);
  });

  test.each([
    ['the 180th meridian', { lat: -20, lon: 179.95 }, { lat: -20, lon: -179.95 }],
    ['the pole', { lat: 89.95, lon: 0 }, { lat: 89.95, lon: 180 }],
    ['the equator', { lat: 0.05, lon: 0.05 }, { lat: -0.05, lon: -0.05 }],
  ])('reaches across %s', async (_, a, b) => {
    expect(await merged(report('usgs:a', a), report('gdacs:b', { ...b, at: NOON - HOUR }))).toHaveLength(1);
  });

  test('a cited id wins over a closer report, under a former id too', async () => {
    const far = report('usgs:far', { ...north(400), formerSourceIds: ['old'] });
    expect(await groups(far, report('usgs:close'), report('gdacs:b', { cites: ['usgs:old'] }))).toEqual([
      'usgs:close',
      'usgs:far usgs:old gdacs:b',
    ]);
  });

  test('cyclones join by name only in one basin and season', async () => {
    const storm = (id, facts) => report(id, { type: 'storm', stormName: 'Co-may', ...facts });
    expect(await merged(storm('gdacs:a'), storm('eonet:b', { ...north(600), stormName: 'COMAY' }))).toHaveLength(1);
    expect(await merged(storm('gdacs:a'), storm('eonet:b', { lon: -60 }))).toHaveLength(2);
    expect(await merged(storm('gdacs:a'), storm('eonet:b', { at: NOON - 60 * DAY }))).toHaveLength(2);
  });

  test.each([
    [4.4, HOUR, 1],
    [4.3, HOUR, 2],
    [4.3, SECOND, 1],
    [undefined, HOUR, 1],
  ])('an M5.4 and an M%s that are %d ms apart make %d quakes', async (magnitude, gap, count) => {
    const other = report('gdacs:b', { magnitude, at: NOON + gap });
    expect(await merged(report('usgs:a', { magnitude: 5.4 }), other)).toHaveLength(count);
  });

  test('a quake scores at least by the magnitude that it shows', async () => {
    const green = report('gdacs:b', { magnitude: 7.3, score: 30 });
    expect(await merged(green)).toMatchObject([
      { severityScore: 73, severity: 'severe', scoreBasis: { source: 'gdacs', working: 'Magnitude 7.3 × 10' } },
    ]);
    expect(await merged(green, report('usgs:a', { magnitude: 7.1, score: 71 }))).toMatchObject([{ severityScore: 71 }]);
    expect(await merged(report('gdacs:b', { magnitude: 7.3, score: 90 }))).toMatchObject([{ severityScore: 90 }]);
  });

  describe('of volcanoes', () => {
    const erupting = report('eonet:a', { type: 'volcano', at: NOON - 400 * DAY, ongoing: true });
    const alert = (id, facts) => report(id, { type: 'volcano', ...north(3), ...facts });
    const ended = alert('gdacs:ended', { status: 'closed', at: NOON - 50 * DAY });

    test('goes by position and overlapping activity, whatever the start dates', async () => {
      expect(await groups(erupting, alert('gdacs:b'))).toEqual(['gdacs:b eonet:a']);
      expect(await merged(erupting, alert('gdacs:b', north(10)))).toHaveLength(2);
      expect(await merged(erupting, alert('gdacs:b', { status: 'closed', at: NOON - 410 * DAY }))).toHaveLength(2);
    });

    test('prefers the alert still open, and one that has ended does not end the eruption', async () => {
      expect(await groups(erupting, ended, alert('gdacs:b'))).toEqual(['gdacs:b eonet:a', 'gdacs:ended']);
      expect(await merged(erupting, ended)).toMatchObject([{ status: 'open' }]);
    });
  });

  test('a GLIDE number joins with a shared country, and a country centre never leads', async () => {
    const flood = (id, placement, countries) =>
      report(id, {
        type: 'flood',
        glide: 'FL-2027-000001',
        placement,
        footprint: { countries },
        country: countries[0],
      });
    expect(await groups(flood('reliefweb:a', 'country', ['TH']), flood('gdacs:b', 'area', ['LA', 'TH']))).toEqual([
      'gdacs:b reliefweb:a',
    ]);
    expect(await merged(flood('reliefweb:a', 'country', ['TH']), flood('gdacs:b', 'area', ['LA']))).toHaveLength(2);
  });

  test('the most reliable report leads and the worst sets the score', async () => {
    const [event] = await merged(report('gdacs:b', { score: 90 }), report('usgs:a', { score: 77 }));
    expect(event).toMatchObject({
      id: 'usgs:a',
      severity: 'extreme',
      severityScore: 90,
      scoreBasis: { source: 'gdacs', lowerScores: [{ source: 'usgs', score: 77 }] },
      alsoReportedBy: [{ source: 'gdacs', sourceId: 'b', sourceUrl: 'https://example.org/b' }],
    });
  });

  test('an event stays open when another source has seen it since the lead closed it', async () => {
    const lead = report('gdacs:a', { type: 'wildfire', status: 'closed' });
    const other = (activeMs) => report('eonet:b', { type: 'wildfire', activeMs });
    expect((await merged(lead, other(NOON + DAY)))[0].status).toBe('open');
    expect((await merged(lead, other(NOON)))[0].status).toBe('closed');
  });

  test('loses no report, doubles no source and ignores the order of arrival', async () => {
    const facts = fc.record({
      source: fc.constantFrom('usgs', 'gdacs', 'eonet'),
      type: fc.constantFrom('earthquake', 'wildfire'),
      km: fc.constantFrom(0, 10, 20, 40),
      hours: fc.constantFrom(0, 3, 7),
      score: fc.constantFrom(30, 65),
    });
    const twoOrders = fc.array(facts, { maxLength: 14 }).chain((all) => {
      const reports = all.map(({ source, km, hours, ...rest }, index) =>
        report(`${source}:${index}`, { ...rest, ...north(km), at: NOON + hours * HOUR }),
      );
      return fc.tuple(fc.constant(reports), fc.shuffledSubarray(reports, { minLength: reports.length }));
    });
    await fc.assert(
      fc.asyncProperty(twoOrders, async ([reports, shuffled]) => {
        const events = await merged(...reports);
        expect(await merged(...shuffled)).toEqual(events);
        expect(events.flatMap(({ ids }) => ids).sort()).toEqual(reports.map(({ id }) => id).sort());
        for (const { ids } of events) expect(new Set(ids.map((id) => id.split(':')[0])).size).toBe(ids.length);
      }),
      { seed: 11, numRuns: 200 },
    );
  });
});

describe('the catalog', () => {
  test('ranks by score, then newest, then id, across types', async () => {
    const events = await merged(
      report('usgs:b', { score: 50 }),
      report('usgs:a', { score: 50 }),
      report('eonet:new', { type: 'ice', score: 50, at: NOON + 1 }),
      report('gdacs:worst', { type: 'flood', score: 65, at: NOON - DAY }),
    );
    expect(events.map(({ sourceId }) => sourceId)).toEqual(['worst', 'new', 'a', 'b']);
  });

  test('applies the day range to last activity, and never to what is ongoing', async () => {
    const old = NOON - 30 * DAY;
    const catalog = await catalogOf([
      report('usgs:old', { at: old }),
      report('gdacs:typhoon', { type: 'storm', startedMs: old }),
      report('eonet:erupting', { type: 'volcano', at: old, ongoing: true }),
    ]);
    const shown = (enabledTypes) =>
      visibleEvents(catalog, { dayRange: 7, enabledTypes }, NOON).map(({ sourceId }) => sourceId);
    expect(shown(HAZARD_TYPES)).toEqual(['typhoon', 'erupting']);
    expect(shown(['volcano'])).toEqual(['erupting']);
    expect(findEvent(catalog, { ids: ['usgs:old'] }).title).toBe('Event old');
  });

  test('shows what a plain filter and sort would, however the clock moves', async () => {
    const facts = fc.record({
      type: fc.constantFrom('earthquake', 'wildfire', 'ice'),
      score: fc.constantFrom(20, 30, 65),
      days: fc.nat(12),
      ongoing: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(facts, { maxLength: 80, size: 'max' }),
        fc.array(fc.integer({ min: -6, max: 8 })),
        async (all, clocks) => {
          const reports = all.map(({ days, ...rest }, index) =>
            report(`eonet:${index}`, { ...rest, at: NOON - days * DAY }),
          );
          const catalog = await catalogOf(reports);
          for (const now of clocks.map((days) => NOON + days * DAY)) {
            const plain = reports.filter(({ activeMs, ongoing }) => ongoing || activeMs >= now - 7 * DAY).sort(byRank);
            expect(
              visibleEvents(catalog, { dayRange: 7, enabledTypes: HAZARD_TYPES }, now).map(({ id }) => id),
            ).toEqual(plain.map(({ id }) => id));
          }
        },
      ),
      { seed: 12, numRuns: 100 },
    );
  });

  test('gives the same list again until an event leaves it or the range changes', async () => {
    const ended = { type: 'storm', status: 'closed', endsMs: NOON };
    const catalog = await catalogOf([report('usgs:a', { at: NOON - 6 * DAY }), report('nws:b', ended)]);
    const shown = (now, dayRange = 7) => visibleEvents(catalog, { dayRange, enabledTypes: HAZARD_TYPES }, now);
    expect(shown(NOON)).toBe(shown(NOON + 6 * HOUR - 1));
    const lists = [shown(NOON + 6 * HOUR), shown(NOON + DAY), shown(NOON + DAY + 1), shown(NOON + DAY + 1, 14)];
    expect(lists.map(({ length }) => length)).toEqual([1, 1, 0, 1]);
  });

  test('keeps a merged event the same object until one of its reports changes', async () => {
    const [lead, other] = [report('usgs:a', { score: 60 }), report('gdacs:b')];
    const topOf = async (...sources) => rankedIn(await buildCatalog(sources))[0];
    expect(await topOf([lead, report('usgs:far', north(900))], [other])).toBe(await topOf([lead], [other]));
    expect((await topOf([lead], [report('gdacs:b', { score: 90 })])).severityScore).toBe(90);
  });

  test('redoes only the type whose reports changed', async () => {
    const fires = [report('eonet:f', { type: 'wildfire' })];
    const before = await buildCatalog([[report('usgs:a')], fires]);
    const after = await buildCatalog([[], [...fires]], before);
    expect(after.groups.wildfire).toBe(before.groups.wildfire);
    expect(rankedIn(after)).toEqual(fires);
  });
});
