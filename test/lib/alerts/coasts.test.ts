import { decideAlerts } from '@lib/alerts/decide';
import { settingsFormat } from '@lib/settings/settings';
import { MINUTE } from '@lib/util/time';
import { followWatched } from '@lib/watchlist/follow';
import { withWatched } from '@lib/watchlist/watchlist';
import { catalogWith, hawaii, ORIGIN, relay, thread, threat } from '../../support/bulletins';
import { NOON, rankedIn } from '../../support/events';

const HONOLULU = { name: 'Honolulu', lat: 21.31, lon: -157.86 };
const HILO = { name: 'Hilo', lat: 19.73, lon: -155.09 };
const KUSHIRO = { name: 'Kushiro', lat: 42.98, lon: 144.37 };
const PETROPAVLOVSK = { name: 'Petropavlovsk', lat: 53.04, lon: 158.65 };
const [ENDED, UNREAD] = [{ kind: 'ended' }, { kind: 'unread' }];

/** Gives a function from what the device holds to the titles raised, marked when quiet. */
function userAt([manualLocation, ...savedPlaces], more = {}, watchlist = []) {
  const settings = settingsFormat.read({
    alertsOn: true,
    alertMinSeverity: 'extreme',
    manualLocation,
    savedPlaces,
    ...more,
  });
  let log = [];
  const ids = [];
  return async (...parts) => {
    const catalog = await catalogWith(...parts);
    const decisions = decideAlerts({
      catalog,
      settings,
      watchlist: followWatched(watchlist, catalog, {}),
      log,
      now: NOON,
    });
    log = [...log, ...decisions.flatMap(({ entries }) => entries)];
    ids.push(...decisions.map(({ alert }) => alert.id));
    // The tray would swallow news under an identifier that was used before.
    expect([...new Set(ids)]).toEqual(ids);
    return decisions.map(({ alert }) => alert.title + (alert.quiet ? ' (quiet)' : ''));
  };
}

/** Plays one thread a bulletin at a time. */
async function play(hears, product, contents) {
  const heard = [];
  for (const index of contents.keys())
    heard.push((await hears(thread(product, contents.slice(0, index + 1)))).join(' + '));
  return heard;
}

test('every rise is loud, a restatement silent, and a lowering and the end quiet', async () => {
  const levels = ['watch', 'warning', 'warning', 'advisory', 'warning'].map(hawaii);
  expect(await play(userAt([HONOLULU, HILO]), 'WEHW40', [...levels, UNREAD, ENDED, ENDED])).toEqual([
    'Tsunami Watch for Honolulu and Hilo',
    'Tsunami Warning for Honolulu and Hilo',
    '',
    'Lowered to Tsunami Advisory for Honolulu and Hilo (quiet)',
    'Tsunami Warning for Honolulu and Hilo',
    'Newer tsunami bulletin for Honolulu and Hilo (quiet)',
    'Tsunami Warning ended for Honolulu and Hilo (quiet)',
    '',
  ]);
});

test('a saved place that is also where the user is has its coast named once', async () => {
  const hears = userAt([{ ...HONOLULU, name: 'your position' }, HONOLULU]);
  expect(await play(hears, 'WEHW40', [hawaii('warning'), hawaii('warning'), ENDED])).toEqual([
    'Tsunami Warning for Honolulu',
    '',
    'Tsunami Warning ended for Honolulu (quiet)',
  ]);
});

test('a higher forecast is a rise', async () => {
  const forecasts = [undefined, '0.3-1', '1-3', '0.3-1'].map((band) => threat(band, 'Japan'));
  expect(await play(userAt([KUSHIRO]), 'WEPA40', forecasts)).toEqual([
    'Tsunami Threat for Kushiro',
    '',
    'Tsunami Threat for Kushiro',
    'Lower forecast: Tsunami Threat for Kushiro (quiet)',
  ]);
});

test('a forecast that falls under 0.3 m is a quiet lowering, for those who were told', async () => {
  const small = { ...threat('0.3-1', 'Russia'), belowThreat: ['Japan', 'Hawaii'] };
  expect(await play(userAt([KUSHIRO, HILO]), 'WEPA40', [threat(undefined, 'Japan'), small, small, ENDED])).toEqual([
    'Tsunami Threat for Kushiro',
    'Tsunami forecast under 0.3 m for Kushiro (quiet)',
    '',
    '',
  ]);
});

test('an ending is told though its thread has since fallen silent', async () => {
  const hears = userAt([HILO]);
  const forecasts = [threat('1-3', 'Hawaii', 'Japan'), threat('1-3', 'Japan')];
  await hears(thread('WEPA40', forecasts.slice(0, 1)));
  expect(await hears(thread('WEPA40', forecasts, { lapsed: true }))).toEqual(['Tsunami Threat ended for Hilo (quiet)']);
});

test('those never told of a level are not told of its end', async () => {
  const hears = userAt([HONOLULU], { typeThresholds: { tsunami: 'severe' } });
  expect(await play(hears, 'WEHW40', [hawaii('watch'), ENDED])).toEqual(['', '']);
});

test.each([[{ typeThresholds: { tsunami: 'off' } }], [{ enabledTypes: ['earthquake'] }]])(
  '%j stops coast alerts',
  async (settings) => {
    expect(await userAt([HONOLULU], settings)(thread('WEHW40', [hawaii('warning')]))).toEqual([]);
  },
);

test('the highest level goes out first', async () => {
  expect(
    await userAt([HONOLULU, KUSHIRO])(
      thread('WEHW40', [hawaii('warning')]),
      thread('WEPA40', [threat('1-3', 'Japan')]),
    ),
  ).toEqual(['Tsunami Warning for Honolulu', 'Tsunami Threat for Kushiro']);
});

test.each([
  [
    'the thread is lost and only the international forecast is left',
    [thread('WEPA40', [threat('1-3', 'Japan'), threat('0.3-1', 'Hawaii')])],
  ],
  ['the thread is lost and the international one has ended', [thread('WEPA40', [threat('1-3', 'Hawaii'), ENDED])]],
  ['nothing is held', []],
])('there is no lowering, all-clear or repeat when %s', async (_, parts) => {
  const hears = userAt([HONOLULU]);
  const warning = thread('WEHW40', [hawaii('warning')]);
  expect([await hears(warning), await hears(...parts), await hears(warning)]).toEqual([
    ['Tsunami Warning for Honolulu'],
    [],
    [],
  ]);
});

test('a doubt is told once, loudly only near the origin, and is then settled either way', async () => {
  expect(await play(userAt([PETROPAVLOVSK]), 'WEPA40', [UNREAD, UNREAD, threat('1-3', 'Russia')])).toEqual([
    'Tsunami alert may include Petropavlovsk',
    '',
    'Tsunami Threat for Petropavlovsk',
  ]);
  expect(await play(userAt([KUSHIRO]), 'WEPA40', [UNREAD, threat('1-3', 'Russia')])).toEqual([
    'Tsunami alert may include Kushiro (quiet)',
    'Tsunami bulletins do not name Kushiro (quiet)',
  ]);
});

test('a place that is only within the radius is told quietly, once, that it is not named', async () => {
  const inland = { name: 'Milkovo', lat: 54.7, lon: 158.62 };
  expect(await play(userAt([inland]), 'WEPA40', [threat('1-3', 'Russia'), threat('over-3', 'Russia'), ENDED])).toEqual([
    'Tsunami bulletins do not name Milkovo (quiet)',
    '',
    '',
  ]);
});

test('a relay stands in for the centers, and is not repeated when they are back', async () => {
  const hears = userAt([HONOLULU]);
  expect(await hears(relay('warning'))).toEqual(['Tsunami Warning for Honolulu']);
  expect(await hears(relay('warning'), thread('WEHW40', [hawaii('warning')]))).toEqual([]);
  expect(await hears(relay('warning'), thread('WEHW40', [hawaii('warning'), ENDED]))).toEqual([
    'Tsunami Warning ended for Honolulu (quiet)',
  ]);
});

test('a watched tsunami that worsens elsewhere is not hushed by a quiet lowering at home', async () => {
  const before = thread('WEHW40', [hawaii('advisory')]);
  const hears = userAt([HONOLULU], {}, withWatched([], rankedIn(await catalogWith(before))[0], NOON));
  await hears(before);
  const after = [
    thread('WEHW40', [hawaii('advisory'), hawaii('watch')]),
    thread('WEPA40', [threat('over-3', 'Japan')]),
  ];
  expect([await hears(...after), await hears(...after)]).toEqual([['Update: Tsunami from Kamchatka, Russia'], []]);
});

describe('with two tsunamis on one ocean', () => {
  const origin = { ...ORIGIN, lat: 55, lon: -160, timeMs: NOON + 30 * MINUTE, place: 'Alaska' };
  const second = thread('WEHW40', [hawaii('warning')], { eventId: 'e2', origin });

  test.each([
    ['end', ENDED],
    ['lowering', hawaii('watch')],
  ])('the %s of one leads with the other’s higher level', async (_, easing) => {
    const hears = userAt([HONOLULU]);
    await hears(thread('WEHW40', [hawaii('warning')]), second);
    const parts = [thread('WEHW40', [hawaii('warning'), easing]), second];
    expect([await hears(...parts), await hears(...parts)]).toEqual([
      ['Tsunami Warning still in force for Honolulu (quiet)'],
      [],
    ]);
  });

  test('a relay that joined the wrong one takes what it told along to the right one', async () => {
    const hears = userAt([HONOLULU]);
    const first = (count) => thread('WEHW40', Array(count).fill(hawaii('advisory')));
    const relayed = relay('warning', { at: NOON + 41 * MINUTE });
    await hears(first(1));
    expect(await hears(first(1), relayed)).toEqual(['Tsunami Warning for Honolulu']);
    const parts = [first(2), second, relayed];
    expect([await hears(...parts), await hears(...parts), await hears(...parts)]).toEqual([[], [], []]);
  });
});
