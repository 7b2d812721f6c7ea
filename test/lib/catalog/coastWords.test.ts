import { bannerWords, calmWords, forecastWords, groundsWords, unreadableNote } from '@lib/catalog/coastWords';
import { coastsOf } from '@lib/catalog/myCoasts';
import { placesOf } from '@lib/geo/place';
import { tsunamiEvent } from '@lib/tsunami/event';
import { MINUTE } from '@lib/util/time';
import { hawaii, thread, threat } from '../../support/bulletins';
import { NOON } from '../../support/events';
import { at } from '../tsunami/coast/messages';

/** The first name is where the user stands. Each list of threads is one tsunami. */
function coastsAt(names, ...tsunamis) {
  const [manualLocation, ...savedPlaces] = names.split(' ').map((name) => ({ name, ...at(name) }));
  return coastsOf(
    tsunamis.map((threads) => tsunamiEvent(threads)),
    placesOf({ manualLocation, savedPlaces }),
  );
}

const spaced = (text) => text.replace(/\s/g, ' ');
const sites = [{ name: 'Kushiro', region: 'Japan', ...at('Kushiro'), coast: 0, arrivalMs: NOON + 16 * MINUTE }];
const japan = thread('WEPA40', [{ ...threat('1-3', 'Japan'), sites }]);
const warning = thread('WEHW40', [hawaii('watch'), hawaii('warning')]);

describe('the banner', () => {
  test('leads with where the user stands and its wave, and names the other places', () => {
    expect(bannerWords(coastsAt('Kushiro Honolulu', [japan, warning]), NOON)).toEqual({
      title: 'Tsunami Threat for Kushiro',
      advice: 'Keep away from the shore',
      more: 'First wave in 16m. Warning for Honolulu.',
    });
  });

  test('names a place under two tsunamis once, at the higher level', () => {
    const watch = thread('WEHW40', [hawaii('watch')], { eventId: 'e2' });
    expect(bannerWords(coastsAt('Honolulu', [watch], [warning]), NOON)).toMatchObject({
      title: 'Tsunami Warning for Honolulu',
      more: '',
    });
  });

  test('links a newer bulletin that could not be read', () => {
    const [{ status }] = coastsAt('Honolulu', [thread('WEHW40', [hawaii('watch'), { kind: 'unread' }])]);
    expect(unreadableNote(status)).toEqual({
      text: 'A newer bulletin could not be read. Open PTWC bulletin 2',
      url: 'https://www.tsunami.gov/WEHW40/2',
    });
  });
});

describe('the panel', () => {
  const [honolulu] = coastsAt('Honolulu', [warning]);

  test.each([
    [{ name: 'Honolulu', km: 4 }, 'Forecast for Honolulu'],
    [{ name: 'Haleiwa', km: 41 }, 'Forecast for Haleiwa, 41 km away'],
    [{ name: 'Hawaii' }, 'Earliest anywhere in Hawaii'],
  ])('gives the first wave on the place’s clock, and what it rests on (%j)', (site, expected) => {
    const status = { ...honolulu.status, nearestSite: { ...site, arrivalMs: NOON + 90 * MINUTE } };
    const { basis, lines } = forecastWords({ ...honolulu, status }, 'metric', NOON);
    expect([basis, ...lines].map(spaced)).toEqual([expected, 'First wave 3:30 AM HST', 'In 1h 30m']);
  });

  test('does not call a threat’s first height a rise', () => {
    const [kushiro] = coastsAt('Kushiro', [thread('WEPA40', [threat(undefined, 'Japan'), threat('1-3', 'Japan')])]);
    expect(groundsWords(kushiro, 'metric', NOON)).toBe('PTWC bulletin 2');
  });

  test('dates a change of level on the place’s clock', () => {
    expect(spaced(groundsWords(honolulu, 'metric', NOON))).toBe('Raised from Watch at 3:10 AM HST · PTWC bulletin 2');
  });
});

describe('a place with no level', () => {
  const unreadable = thread('WEHW42', [{ kind: 'unread' }]);
  const ended = thread('WEHW40', [hawaii('warning'), { kind: 'ended' }]);

  test.each([
    ['Denver', /^Inland\./, [], {}],
    ['Phuket', /^Tsunamis can reach this coast/, [], {}],
    ['SanDiego', /^Not named in the bulletins\. This is not an all-clear/, [], {}],
    ['SanDiego', /^NTWC, .* is switched off .* not an all-clear/, [], { enabled: false }],
    ['SanDiego', /^NTWC, .* could not be fully checked\./, [], { lastError: 'Down' }],
    ['Acapulco', /^Not named/, [], { enabled: false }],
    ['Honolulu', /^The latest bulletin for this coast could not be read\./, [unreadable], {}],
    ['Honolulu', /^The alert for this coast has ended\. .* Wait for local officials/, [ended], {}],
  ])('is told why: %s, %s', (name, words, threads, ntwc) => {
    const sources = [
      { source: 'ptwc', enabled: true },
      { source: 'ntwc', enabled: true, ...ntwc },
    ];
    expect(calmWords(coastsAt(name, [japan, ...threads])[0], sources, 'metric')).toMatch(words);
  });

  test('is told of a forecast under the level of a threat', () => {
    const sydney = { ...coastsAt('Sydney', [japan])[0], status: { level: 'none', why: 'below' } };
    expect(calmWords(sydney, [], 'metric')).toMatch(/^Waves here are forecast at under 0\.3 m.* not an all-clear/);
  });
});
