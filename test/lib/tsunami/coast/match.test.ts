import type { Relay } from '@lib/model/bulletin';
import { coastStatus } from '@lib/tsunami/coast/match';
import { alertedPoints } from '@lib/tsunami/coast/outline';
import { HOUR } from '@lib/util/time';
import { alert, at, messages, thread, threat, told } from './messages';

const pacific = thread('WEPA40', threat(['Hawaii', 'Japan'], { band: '1-3' }));
const [watch, advisory, warning] = [alert('watch', 'Hawaii'), alert('advisory', 'Hawaii'), alert('warning', 'Hawaii')];
const relay = (more: Partial<Relay> = {}): Relay => ({
  level: 'advisory',
  zones: [],
  counties: ['15003'],
  name: 'Hawaii',
  region: 'hawaii',
  arrivals: [],
  issuedMs: 1500,
  state: 'inForce',
  url: 'https://example.org/',
  ...more,
});

it.each([
  ['a regional watch overrides the forecast', 'watch', [pacific, thread('WEHW40', watch)]],
  ['a regional ending overrides the forecast', 'ended', [pacific, thread('WEHW40', { kind: 'ended' })]],
  ['a statement overrides nothing', '1-3', [pacific, thread('WEHW42', { kind: 'information' })]],
  ['a known level beats doubt', '1-3', [pacific, thread('WEHW40', { kind: 'unread' })]],
  ['an unread bulletin keeps the level', 'warning', [thread('WEHW40', warning, { kind: 'unread' })]],
  ['an unread bulletin may undo an ending', 'unknown', [thread('WEHW40', { kind: 'ended' }, { kind: 'unread' })]],
  ['an unread statement is no alert', 'unnamed', [thread('WEHW42', { kind: 'unread' })]],
  ['an unknown product may be for this coast', 'unknown', [thread('WEZZ99', warning)]],
  ['silence is no ending', 'lapsed', [{ ...thread('WEHW40', warning, { kind: 'unread' }), lapsed: true }]],
  ['a whole list ends what it leaves out', 'ended', [thread('WEPA40', threat(['Hawaii']), threat(['Japan']))]],
  ['a fragment does not', 'threat', [thread('WEPA40', threat(['Hawaii']), threat(['Japan'], { partial: true }))]],
  ['a relay stands in', 'advisory', [relay()]],
  ['a relay for another county does not', 'unnamed', [relay({ counties: ['15001'] })]],
  ['a newer relay raises a level', 'advisory', [thread('WEHW40', watch), relay()]],
  ['a relay of the same minutes never lowers one', 'warning', [thread('WEHW40', warning), relay()]],
  ['a relay of the next bulletin does', 'advisory', [thread('WEHW40', warning), relay({ issuedMs: HOUR })]],
  [
    'a relayed cancellation is an ending',
    'ended',
    [thread('WEHW40', warning), relay({ issuedMs: HOUR, state: 'ended' })],
  ],
  ['a relay overrides the forecast', 'advisory', [pacific, relay()]],
  [
    'an unread bulletin may undo a relayed ending',
    'unknown',
    [thread('WEHW40', { kind: 'unread', issuedMs: HOUR }), relay({ state: 'ended' })],
  ],
  [
    'small waves lower a threat',
    'below',
    [thread('WEPA40', threat(['Hawaii']), { ...threat(['Japan']), belowThreat: ['Hawaii'] })],
  ],
  [
    'a bulletin that was never read clears no coast',
    'lapsed',
    [{ ...thread('WEHW40', { kind: 'unread' }), lapsed: true }],
  ],
  ['a relay never outlasts a newer ending', 'ended', [thread('WEHW40', warning, { kind: 'ended' }), relay()]],
  [
    'a silent relay brings no older level back',
    'lapsed',
    [thread('WEHW40', watch), relay({ issuedMs: HOUR, state: 'lapsed' })],
  ],
])('%s: Honolulu is %s', (_, expected, parts) => {
  expect(told(messages(...parts), 'Honolulu')).toBe(expected);
});

it.each([{ kind: 'unread' as const }, threat(['Japan'], { partial: true }), threat(['Atlantis'])])(
  'keeps the doubt of %j to coasts that the product can name',
  (bulletin) => {
    expect(told(messages(thread('WEPA40', bulletin)), 'Acapulco Veracruz Quito Phuket Seattle')).toBe(
      'unknown unnamed unnamed unnamed unnamed',
    );
  },
);

it('ends the alert on a cancelled stretch, though that alert was never seen', () => {
  const cancelled = [{ name: 'Cape Suckling, Alaska to Unimak Pass, Alaska', zones: [] }];
  const bulletin = { ...alert('warning', 'Attu, Alaska to Samalga Pass, Alaska'), cancelled };
  expect(told(messages(thread('WEAK51', bulletin)), 'Adak Kodiak Sitka')).toBe('warning ended unnamed');
});

it('leaves inner waters of a relay’s county in doubt, unless the relay names them', () => {
  const stretch = { name: 'Unimak Pass, Alaska to Attu, Alaska', zones: [] };
  const alaska = (parts?: string) =>
    messages(relay({ region: 'us-pacific', counties: ['02016'], stretch: { ...stretch, parts } }));
  expect(told(alaska(), 'Adak SaintPaul Anchorage')).toBe('advisory unknown unnamed');
  expect(told(alaska('the Pribilof Islands'), 'SaintPaul')).toBe('advisory');
});

it('refers a place that no bulletin names to its own region, not to a newer international message', () => {
  const threads = [thread('WECA41', threat(['Haiti']), threat(['Haiti'])), thread('WECA42', { kind: 'information' })];
  expect(coastStatus(messages(...threads), at('SanJuan'))).toMatchObject({
    why: 'unnamed',
    thread: { product: 'WECA42' },
  });
});

it('gives the current bulletin, and the one that last changed the level', () => {
  expect(coastStatus(messages(thread('WEHW40', watch, warning, advisory, advisory)), at('Honolulu'))).toMatchObject({
    bulletin: { number: 4 },
    change: { from: { level: 'warning' }, bulletin: { number: 3 } },
  });
});

it('keeps the last forecast of a site that has dropped out, and takes none from the other ocean', () => {
  const withSite = (arrivalMs: number) => ({
    ...threat(['Colombia']),
    sites: [{ name: 'Tumaco', ...at('Tumaco'), arrivalMs }],
  });
  const colombia = messages(thread('WEPA40', withSite(5), withSite(7), threat(['Colombia'])));
  expect(coastStatus(colombia, at('Tumaco')).nearestSite).toMatchObject({ arrivalMs: 7, km: 0 });
  const sites = [{ name: 'Puntarenas', lat: 9.98, lon: -84.83, arrivalMs: 5 }];
  expect(coastStatus(messages(thread('WECA41', { sites })), at('Limon')).nearestSite).toBeUndefined();
});

it('outlines what is in force, without a forecast that a regional product overrides', () => {
  const nearHawaii = (...parts: Parameters<typeof messages>) => [
    ...new Set(alertedPoints(messages(...parts)).flatMap(({ lon, level }) => (lon < -150 ? level : []))),
  ];
  expect(nearHawaii(pacific)).toEqual(['threat']);
  expect(nearHawaii(pacific, thread('WEHW40', warning))).toEqual(['warning']);
  expect(nearHawaii(pacific, thread('WEHW40', warning, { kind: 'ended' }))).toEqual([]);
  expect(nearHawaii(relay())).toEqual(['advisory']);
});
