import { sourcesOf } from '@lib/events/identity';
import { describeRecorded } from '../support/recordings';
import { installsOnScenes } from '../support/syncCommand';

const POSITIONS = {
  Honolulu: '21.31,-157.86',
  Petropavlovsk: '53.04,158.65',
  Kushiro: '42.98,144.37',
  Valparaíso: '-33.05,-71.62',
  Acapulco: '16.86,-99.88',
  Hagåtña: '13.48,144.75',
  Veracruz: '19.18,-96.14',
  Quito: '-0.23,-78.52',
  Sydney: '-33.87,151.21',
  'St Petersburg': '59.94,30.31',
  Denver: '39.74,-104.98',
  'Crescent City': '41.76,-124.2',
  'San Francisco': '37.77,-122.42',
  Kodiak: '57.79,-152.41',
  Redding: '40.59,-122.39',
  'Port Vila': '-17.74,168.31',
};

describeRecorded('tsunamis on the recorded scenes', () => {
  const install = installsOnScenes();
  const installAt = (...names) =>
    install(
      '--sources',
      'ptwc,ntwc',
      '--alerts',
      'severe',
      ...names.flatMap((name) => ['--place', `${name}=${POSITIONS[name]}`]),
    );
  const outcomeOf = ({ coasts, notifications }) => [
    coasts[0].level,
    ...notifications.map(({ quiet }) => (quiet ? 'quiet' : 'loud')),
  ];

  test('Honolulu from the first watch to the cancellation', async () => {
    const sync = installAt('Honolulu');
    const outcomes = [];
    for (const time of ['29T23:40', '30T00:50', '30T01:30', '30T08:45', '30T19:05'])
      outcomes.push(outcomeOf(await sync(`kamchatka@2025-07-${time}Z`)));
    expect(outcomes).toEqual([
      ['watch', 'loud'],
      ['warning', 'loud'],
      ['warning'],
      ['advisory', 'quiet'],
      ['none', 'quiet'],
    ]);
  });

  test.each([
    [
      'kamchatka@2025-07-30T01:15Z',
      { threat: ['Petropavlovsk', 'Kushiro', 'Valparaíso', 'Acapulco'], advisory: ['Hagåtña'] },
    ],
    ['kamchatka@2025-07-30T01:15Z', { none: ['Veracruz', 'Quito', 'Sydney', 'St Petersburg', 'Denver'] }],
    [
      'kamchatka@2025-07-30T10:25Z',
      { warning: ['Crescent City'], advisory: ['San Francisco'], none: ['Kodiak', 'Redding'] },
    ],
    ['vanuatu@2026-10-24T02:45Z', { threat: ['Port Vila'], none: ['Honolulu'] }],
  ])('%s gives %j', async (scene, expected) => {
    const { coasts } = await installAt(...Object.values(expected).flat())(scene);
    expect(coasts).toMatchObject(
      Object.entries(expected).flatMap(([level, places]) => places.map((place) => ({ place, level }))),
    );
  });

  test('gives each place its first wave', async () => {
    const { coasts } = await installAt('Kushiro', 'Denver')('kamchatka@2025-07-30T01:15Z');
    expect(coasts.map(({ arrival }) => arrival)).toEqual(['2025-07-30T01:32:00.000Z', null]);
  });

  test('Kamchatka is one event from both centers', async () => {
    const { events } = await installAt()('kamchatka@2025-07-30T10:25Z');
    expect(events.map((event) => [event.type, event.severityScore, sourcesOf(event)])).toEqual([
      ['tsunami', 95, ['ptwc', 'ntwc']],
    ]);
  });

  test('Vanuatu closes on the final message, with one quiet notification', async () => {
    const sync = installAt('Port Vila', 'Honolulu');
    expect(outcomeOf(await sync('vanuatu@2026-10-24T02:45Z'))).toEqual(['threat', 'loud']);
    const ended = await sync('vanuatu@2026-10-24T03:35Z');
    expect([outcomeOf(ended), ended.events.map(({ status }) => status)]).toEqual([['none', 'quiet'], ['closed']]);
  });

  test.each(['500', 'html', 'empty', 'cut', 'reset'])(
    'a warning stands while the site answers with %s',
    async (fault) => {
      const sync = installAt('Honolulu');
      await sync('kamchatka@2025-07-30T00:50Z');
      expect(outcomeOf(await sync(`kamchatka@2025-07-31T19:05Z,tsunami=${fault}`))).toEqual(['warning']);
    },
  );

  test('an ordinary day has one statement, no event and no notification', async () => {
    const { events, news, notifications } = await installAt('Kodiak')('ordinary@2026-07-20T14:20Z');
    expect([events, news.map(({ kind }) => kind), notifications]).toEqual([[], ['tsunami'], []]);
  });
});
