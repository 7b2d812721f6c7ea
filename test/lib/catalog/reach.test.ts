import { reachOf, segmentsAt } from '@lib/catalog/reach';
import { periodWords, reachCaveat, reachHeadline, reachLabel, reachTimes } from '@lib/catalog/reachWords';
import { DAY, HOUR } from '@lib/util/time';
import { NOON, report } from '../../support/events';

const MEMPHIS = { name: 'Memphis', lat: 35.15, lon: -90.05 };
const HILO = { name: 'Hilo', lat: 19.71, lon: -155.09 };
const [SHELBY, TIPTON, HAWAII] = ['47157', '47167', '15001'];

const zonesNamed = (...names) => names.map((name, index) => ({ code: `HIZ00${index}`, name }));
const warning = (segments, facts = {}) =>
  report('nws:a', {
    type: 'flood',
    score: 75,
    placement: 'area',
    footprint: { counties: segments.flatMap(({ counties }) => counties) },
    segments,
    ...facts,
  });

describe('an area warning', () => {
  const elsewhere = { counties: [TIPTON], description: 'Rising' };
  const own = { counties: [SHELBY], description: 'Falling', severity: 'moderate', endsMs: NOON + HOUR };

  it('reaches a place with the message and band of its own area, until that runs out', () => {
    const event = warning([elsewhere, own]);
    expect(reachOf(event, MEMPHIS, NOON)).toEqual({
      kind: 'inside',
      severity: 'moderate',
      segment: own,
      timeZone: 'America/Chicago',
    });
    expect(reachOf(event, MEMPHIS, NOON + HOUR)).toBeUndefined();
    expect(reachOf(event, HILO, NOON)).toBeUndefined();
  });

  it.each([{ status: 'closed' }, { endsMs: NOON }])('reaches nowhere with %j', (facts) => {
    expect(reachOf(warning([own], facts), MEMPHIS, NOON)).toBeUndefined();
  });

  it('for zones reaches only parts of the county, unless another message is for all of it', () => {
    const zoned = { counties: [HAWAII], zones: zonesNamed('Big Island Summits') };
    const reach = reachOf(warning([zoned]), HILO, NOON);
    expect(reach).toEqual({
      kind: 'partly',
      severity: 'severe',
      segment: zoned,
      county: 'Hawaii County',
      timeZone: 'Pacific/Honolulu',
    });
    expect(reachLabel(reach)).toBe('In parts of Hawaii County');

    const both = warning([zoned, { counties: [HAWAII] }]);
    expect(reachHeadline(reachOf(both, HILO, NOON), 'Hilo')).toBe('Covers Hilo');
    expect(segmentsAt(both, HILO, NOON)).toHaveLength(2);
  });
});

describe('an event known by its countries', () => {
  const over = (type, centre, countries) =>
    report('gdacs:a', { type, score: 65, placement: 'area', ...centre, footprint: { countries } });
  const HORN = { lat: 6.5, lon: 44.6 };
  const NAIROBI = { name: 'Nairobi', lat: -1.29, lon: 36.82 };

  it('reaches them if it is a drought, and says how that is known', () => {
    const drought = over('drought', HORN, ['ET', 'KE']);
    const reach = reachOf(drought, NAIROBI, NOON);
    expect(reach).toEqual({ kind: 'inside', severity: 'severe' });
    expect(reachCaveat(reach, drought, 'Nairobi')).toBe('Reported for the country as a whole');
    expect(reachOf(over('drought', HORN, ['ET']), NAIROBI, NOON)).toBeUndefined();
    expect(reachOf(over('flood', HORN, ['KE']), NAIROBI, NOON)).toBeUndefined();
  });

  it('stops 2,000 km from its centre', () => {
    const drought = over('drought', { lat: 50, lon: 20 }, ['PL', 'RU']);
    expect(reachOf(drought, { name: 'Moscow', lat: 55.75, lon: 37.62 }, NOON)?.kind).toBe('inside');
    expect(reachOf(drought, { name: 'Perm', lat: 58.01, lon: 56.25 }, NOON)).toBeUndefined();
  });
});

test.each([
  [['Big Island Summits'], 1, ': Big Island Summits'],
  [['Kohala', 'Kohala'], 2, ': Kohala'],
  [['Kohala', 'Kona', 'Puna', 'Summits'], 1, ': Kohala, Kona and 2 more'],
  [['Niihau', 'Olomana', 'Hawaiian Beaches', 'South Hawaii'], 3, ': South Hawaii and 3 more'],
  [['Niihau', 'Olomana', 'South Hawaii', 'Hilo Bay'], 3, ': Hilo Bay, South Hawaii and 2 more'],
  [['Niihau', 'Olomana', 'Haleakala', 'Kona'], 4, ''],
  [['Maui', 'Hawaii'], 2, ''],
])('the zones %j over %d counties are named in brief', (names, count, ending) => {
  const segment = { zones: zonesNamed(...names), counties: Array(count).fill(HAWAII) };
  expect(reachHeadline({ kind: 'partly', county: 'Hawaii County', segment }, 'Hilo')).toBe(
    `In parts of Hawaii County${ending}`,
  );
});

describe('times', () => {
  const monday = new Date(2027, 0, 4, 12).getTime();

  it.each([
    [{ onsetMs: monday + 30 * HOUR, endsMs: monday + 42 * HOUR }, 'From Tue 6:00 PM until Wed 6:00 AM'],
    [{ onsetMs: monday - HOUR, endsMs: monday + 2 * HOUR }, 'Until 2:00 PM'],
    [{ onsetMs: monday + HOUR }, 'From 1:00 PM'],
    [{ endsMs: monday + 7 * DAY }, 'Until Jan 11, 12:00 PM'],
  ])('%j read "%s"', (segment, words) => {
    expect(reachTimes({ kind: 'inside', segment }, monday).replace(/\s/g, ' ')).toBe(words);
  });

  it('are left out where none lies ahead', () => {
    expect(reachTimes({ kind: 'inside' }, monday)).toBeUndefined();
    expect(periodWords({ onsetMs: monday - HOUR }, monday)).toBeUndefined();
  });
});
