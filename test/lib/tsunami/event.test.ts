import { subtitleOf, tsunamiBadgeText } from '@lib/events/describe';
import { sourcesOf } from '@lib/events/identity';
import { arrivalWords } from '@lib/model/tsunamiWording';
import { staleNote } from '@lib/sync/status';
import { newsOfThread } from '@lib/tsunami/news';
import { statementsAbout } from '@lib/tsunami/quakes';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { catalogWith, hawaii, ORIGIN, relay, thread, threat } from '../../support/bulletins';
import { NOON, north, rankedIn, report } from '../../support/events';

const ENDED = { kind: 'ended' };
const STATEMENT = { kind: 'information', statement: 'There is no tsunami threat to Hawaii.' };
const alaska = { coasts: [{ level: 'advisory', stretch: { name: 'Alaska', zones: ['AKZ791'] } }] };
const eventsOf = async (...parts) => rankedIn(await catalogWith(...parts));

describe('a tsunami', () => {
  test('is one event across centers, products and relays, scored by the highest level reached', async () => {
    const events = await eventsOf(
      thread('WEAK51', [alaska], { eventId: 'n1' }),
      relay('warning'),
      thread('WEHW40', [hawaii('warning'), hawaii('watch')]),
    );
    expect(events).toMatchObject([
      {
        title: 'Tsunami from Kamchatka, Russia',
        ids: ['ptwc:e1', 'ntwc:n1', 'nws:warning'],
        severityScore: 95,
        lat: 52.2,
      },
    ]);
    expect([sourcesOf(events[0]), subtitleOf(events[0])]).toEqual([['ptwc', 'ntwc', 'nws'], 'Advisory in force']);
  });

  test('joins a second id whose origin is dated a day early, but not a second quake hours later', async () => {
    const second = (options) => thread('WEPA40', [threat(undefined, 'Japan')], { eventId: 'e2', ...options });
    const first = thread('WEHW40', [hawaii('watch')]);
    expect(
      await eventsOf(first, second({ origin: { ...ORIGIN, timeMs: NOON - DAY }, firstMs: NOON + 12 * MINUTE })),
    ).toHaveLength(1);
    expect(await eventsOf(first, second({ origin: { ...ORIGIN, timeMs: NOON + 2 * HOUR } }))).toHaveLength(2);
  });

  test.each([
    [
      'a later statement',
      [thread('WEPA40', [threat(undefined, 'Japan')]), thread('WEHW42', [STATEMENT, STATEMENT])],
      'open',
      'Threat in force',
    ],
    [
      'one of two threads ending',
      [thread('WEPA40', [threat('1-3', 'Japan')]), thread('WEHW40', [hawaii('watch'), ENDED])],
      'open',
      'Threat in force',
    ],
    [
      'a bulletin that cannot be read',
      [thread('WEHW40', [hawaii('watch'), { kind: 'unread' }])],
      'open',
      'Watch in force',
    ],
    [
      'a first bulletin that cannot be read',
      [thread('WEHW40', [{ kind: 'unread' }])],
      'open',
      'Bulletin could not be read',
    ],
    ['every thread ending', [thread('WEHW40', [hawaii('watch'), ENDED]), relay('watch')], 'closed', 'Alerts ended'],
    ['a day of silence', [thread('WEHW40', [hawaii('watch')], { lapsed: true })], 'closed', 'No longer reported'],
    ['relays alone', [relay('warning'), relay('advisory')], 'open', 'Warning in force'],
    ['a relay and a day of silence', [relay('warning', { state: 'lapsed' })], 'closed', 'No longer reported'],
    [
      'a relayed cancellation',
      [
        thread('WEHW40', [{ coasts: [{ level: 'watch', stretch: { name: 'Oahu', zones: ['HIZ033'] } }] }]),
        relay('watch', { state: 'ended', at: NOON + HOUR }),
      ],
      'closed',
      'Alerts ended',
    ],
    [
      'another coast’s cancellation that is newer than a relay',
      [thread('WEGM40', [hawaii('watch'), ENDED]), relay('warning')],
      'open',
      'Warning in force',
    ],
  ])('after %s', async (_, parts, status, words) => {
    expect((await eventsOf(...parts)).map((event) => [event.status, subtitleOf(event)])).toEqual([[status, words]]);
  });

  test.each([
    [undefined, 75],
    ['0.3-1', 75],
    ['1-3', 95],
    ['over-3', 95],
  ])('with a forecast of %s scores %d', async (band, score) => {
    expect((await eventsOf(thread('WEPA40', [threat(band, 'Japan')])))[0].severityScore).toBe(score);
  });
});

describe('quakes', () => {
  const quake = (id, magnitude, facts) =>
    report(`usgs:${id}`, { magnitude, depthKm: 90, score: magnitude * 10, lat: 52.5, lon: 160.2, ...facts });

  test('take the badge within 500 km and 3 h of a bulletin that sets a level', async () => {
    const events = await eventsOf(
      thread('WEHW40', [hawaii('watch')]),
      quake('main', 8.8),
      quake('aftershock', 4.9, { at: NOON + HOUR }),
      quake('late', 4.8, { at: NOON + 4 * HOUR }),
      quake('far', 4.7, north(510, ORIGIN)),
    );
    const badges = events
      .filter(({ type }) => type === 'earthquake')
      .map((event) => event.tsunamiRisk && [tsunamiBadgeText(event), event.tsunamiLink.id]);
    expect(badges).toEqual([['Tsunami risk', 'ptwc:e1'], ['Tsunami alert in this area', 'ptwc:e1'], false, false]);
  });

  test('get no badge and no tsunami from a statement, which is quoted on their own sheet only', async () => {
    const statement = thread('WEHW42', [STATEMENT]);
    const events = await eventsOf(statement, quake('main', 8.8), quake('aftershock', 5, { at: NOON + MINUTE }));
    expect(events.map((event) => [event.tsunamiRisk, statementsAbout(event, [statement]).length])).toEqual([
      [false, 1],
      [false, 0],
    ]);
  });
});

test('a thread is one news row with its earlier bulletins behind it, in the chosen units', () => {
  expect(newsOfThread(thread('WEHW40', [hawaii('watch'), hawaii('warning')]), 'metric')).toMatchObject({
    title: 'Hawaii raised from Watch to Warning',
    inForce: true,
    earlier: [{ label: 'Tsunami Watch' }],
  });
  expect(newsOfThread(thread('WEPA40', [threat('over-3', 'Ecuador', 'Russia')]), 'imperial').title).toBe(
    'Waves over 10 ft possible in Ecuador and Russia',
  );
  expect(newsOfThread(thread('WEZZ99', [{ kind: 'unread' }]), 'metric')).toMatchObject({
    label: 'Tsunami bulletin could not be read',
    url: 'https://www.tsunami.gov/WEZZ99/1',
  });
});

test('a countdown never reads as over', () => {
  expect([134, 5, 0, -300].map((minutes) => arrivalWords(NOON + minutes * MINUTE, NOON))).toEqual([
    'in 2h 14m',
    'in 5m',
    'waves may be arriving now',
    'waves may be arriving now',
  ]);
});

test('a bulletin reads as not updated past its expiry, or while its center is not heard', () => {
  const isStale = (state, expiresMs) =>
    /^Not updated since/.test(
      staleNote(
        { issuedMs: NOON - HOUR, expiresMs },
        'ptwc',
        [{ source: 'ptwc', intervalMs: 60_000, lastSuccessAt: new Date(NOON).toISOString(), ...state }],
        NOON,
      ) ?? '',
    );
  expect([
    isStale({}),
    isStale({}, NOON - 1),
    isStale({ lastError: 'Down' }),
    isStale({ lastSuccessAt: new Date(NOON - HOUR).toISOString() }),
  ]).toEqual([false, true, true, true]);
});
