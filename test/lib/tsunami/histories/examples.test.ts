import { alertedCoasts, bulletinUrlFor } from '@lib/catalog/myCoasts';
import { eventsReaching, reachOf } from '@lib/catalog/reach';
import { reachLabel, reachTimes } from '@lib/catalog/reachWords';
import { listCoasts } from '@lib/model/tsunamiWording';
import { issuerOf } from '@lib/tsunami/coast/status';
import { arrivalsOf, levelsInForce } from '@lib/tsunami/overview';
import { HOUR } from '@lib/util/time';
import { NOON } from '../../../support/events';
import {
  createCoastUser,
  CRESCENT_CITY,
  DENVER,
  EUREKA,
  HILO,
  HONOLULU,
  KAILUA,
  KUSHIRO,
  relayOf,
  SAN_DIEGO,
  SHELTER_COVE,
  under,
} from './centers';

const NO_FORMS = { without: ['cap', 'text', 'json'] };
const titles = async (alerts) => (await alerts).map(({ title, quiet }) => title + (quiet ? ' (quiet)' : ''));
const inForce = (user) =>
  levelsInForce(user.tsunamis()[0].messages).map((coasts) => `${coasts[0].level}: ${listCoasts(coasts)}`);

const site = (point, region, hours) => ({ ...point, region, arrivalMs: NOON + hours * HOUR });
const PACIFIC = {
  threats: [{ band: '1-3', places: ['Hawaii', 'Japan'] }],
  sites: [site(KUSHIRO, 'Japan', 3), site(HONOLULU, 'Hawaii', 6)],
};

/** An hour on, the weather service lists these `[coast, level, more]` and nothing else. */
function relay(user, ...parts) {
  const sentMs = (user.device.now += HOUR);
  user.world.data.nws.alerts = parts.map(([coast, level, more]) => relayOf(coast, level, sentMs, more));
  return titles(user.refresh());
}

describe('a warning that is known only from a relay', () => {
  async function warnedByRelay() {
    const user = await createCoastUser(CRESCENT_CITY);
    user.issue('WEAK51', under({ north: 'Advisory' }));
    await user.refresh();
    user.world.faults.tsunami = 500;
    expect(await relay(user, ['north', 'Warning'])).toEqual(['Tsunami Warning for Crescent City']);
    return user;
  }

  test('stays with its age when it expires, and lapses only after a day in which its source answered', async () => {
    const user = await warnedByRelay();
    const { sentMs } = user.world.data.nws.alerts[0];
    expect([await relay(user, ['north', 'Warning', { action: 'EXP' }]), await relay(user)]).toEqual([[], []]);
    user.device.relaunch();
    expect(await user.refresh(12 * HOUR)).toEqual([]);
    user.world.faults.nws = 500;
    expect(await user.refresh(12 * HOUR)).toEqual([]);
    const status = user.statusAt(CRESCENT_CITY);
    expect([status.level, issuerOf(status, user.tsunamis()[0])]).toEqual([
      'warning',
      { source: 'nws', issuedMs: sentMs, expiresMs: sentMs + HOUR },
    ]);

    delete user.world.faults.nws;
    expect(await titles(user.refresh())).toEqual(['Tsunami Warning no longer reported for Crescent City (quiet)']);
    expect([await user.refresh(48 * HOUR), user.statusAt(CRESCENT_CITY).why]).toEqual([[], 'lapsed']);
  });

  test('is lowered and ended by later relays, and no older bulletin comes back', async () => {
    const user = await warnedByRelay();
    expect(await relay(user, ['north', 'Warning', { action: 'CAN' }], ['north', 'Advisory'])).toEqual([
      'Lowered to Tsunami Advisory for Crescent City (quiet)',
    ]);
    expect(await relay(user, ['north', 'Advisory', { action: 'CAN' }])).toEqual([
      'Tsunami Advisory ended for Crescent City (quiet)',
    ]);
    expect([await relay(user), await user.refresh(30 * HOUR)]).toEqual([[], []]);
    expect(user.tsunamis()).toMatchObject([{ status: 'closed', tsunami: { otherwise: 'ended' } }]);
  });

  test('is not ended by a cancellation that comes with a message which cannot be read', async () => {
    const user = await warnedByRelay();
    expect(await relay(user, ['north', 'Warning', { action: 'CAN' }], ['north', 'Advisory', { counties: [] }])).toEqual(
      [],
    );
    expect(user.statusAt(CRESCENT_CITY).level).toBe('warning');
  });

  test('is ended by a later bulletin that leaves its coast out', async () => {
    const user = await createCoastUser(CRESCENT_CITY);
    await relay(user, ['north', 'Warning']);
    user.issue('WEAK51', under({ south: 'Advisory' }));
    expect(await titles(user.refresh())).toEqual(['Tsunami Warning ended for Crescent City (quiet)']);
    expect(user.statusAt(CRESCENT_CITY).why).toBe('ended');
  });

  test('is not called ended by a bulletin that keeps its zones, and only tells their shores apart', async () => {
    const user = await createCoastUser(SHELTER_COVE);
    await relay(user, ['north', 'Warning', { headline: undefined }]);
    user.issue('WEAK51', under({ north: 'Warning' }));
    expect(await titles(user.refresh())).toEqual(['Tsunami bulletins do not name Shelter Cove (quiet)']);
    expect(user.statusAt(SHELTER_COVE).why).toBe('unnamed');
  });

  test('is not ended by another product’s cancellation', async () => {
    const user = await createCoastUser(HONOLULU);
    user.issue('WEGM40', under({ guam: 'Advisory' }));
    user.world.data.nws.alerts = [relayOf('hawaii', 'Warning', user.device.now)];
    user.issue('WEGM40', under({ guam: 'Cancellation' }));
    expect(await titles(user.refresh())).toEqual(['Tsunami Warning for Honolulu']);
    expect(user.tsunamis()).toMatchObject([{ status: 'open', sourceUrl: expect.stringContaining('weather.gov') }]);
  });

  test('sounds though it follows a lower bulletin within minutes', async () => {
    const user = await createCoastUser(CRESCENT_CITY);
    user.issue('WEAK51', under({ north: 'Watch', south: 'Warning' }));
    await user.refresh();
    user.world.data.nws.alerts = [relayOf('north', 'Warning', user.device.now)];
    expect(await titles(user.refresh())).toEqual(['Tsunami Warning for Crescent City']);
  });

  test('covers the shores in its headline, is named by them, and gives its arrival times', async () => {
    // A place goes by its position, whatever the user calls it.
    const places = [{ ...CRESCENT_CITY, name: 'Home' }, { ...EUREKA, name: 'Crescent City' }, SHELTER_COVE];
    const user = await createCoastUser(places[0], { savedPlaces: places.slice(1) });
    const day = new Date(NOON).toLocaleDateString('en-US', { month: 'long', day: 'numeric', timeZone: 'UTC' });
    const description = `Estimated tsunami start times for selected sites are;

Trinidad           California          905 AM.  PST. ${day}.
Crescent City      California          920 AM.  PST. ${day}.`;
    await relay(user, ['north', 'Warning', { description }]);
    const told = ({ level, nearestSite }) => [
      level,
      nearestSite && new Date(nearestSite.arrivalMs).toISOString().slice(11, 16),
    ];
    expect(places.map(user.statusAt).map(told)).toEqual([
      ['warning', '17:20'],
      ['warning', '17:05'],
      ['none', undefined],
    ]);
    expect(inForce(user)).toEqual(['warning: Cape Mendocino, California to the Oregon/California border']);
  });

  test('is named by its counties when it has no headline', async () => {
    const user = await createCoastUser(EUREKA);
    expect(await relay(user, ['north', 'Warning', { headline: undefined }])).toEqual(['Tsunami Warning for Eureka']);
    expect(inForce(user)).toEqual(['warning: Del Norte County and Humboldt County, California']);
  });

  test('goes with the tsunami in its own ocean', async () => {
    const user = await createCoastUser(HONOLULU);
    user.issue('WEPA40', { threats: [{ places: ['Japan'] }] });
    const quake = { lat: 17.6, lon: -82.4, timeMs: user.device.now, location: 'HONDURAS', magnitude: 7.6, depthKm: 10 };
    user.issue('WECA41', { eventId: '26900010', quake, threats: [{ places: ['Jamaica'] }] });
    await relay(user, ['hawaii', 'Warning']);
    expect(user.tsunamis().map(({ title, tsunami }) => [title, tsunami.inForce.level])).toEqual([
      ['Tsunami from Kamchatka', 'warning'],
      ['Tsunami from Honduras', 'threat'],
    ]);
  });
});

describe('a newer bulletin that is listed and cannot be read', () => {
  const linked = expect.stringMatching(/could not be read[^]*\nhttps:.*\/2\/WEHW40\/WEHW40\.txt$/);

  test('is told once, with its link, and its level is told when it can be read', async () => {
    const user = await createCoastUser(HONOLULU);
    user.issue('WEHW40', under({ hawaii: 'Watch' }));
    await user.refresh();
    user.issue('WEHW40', { ...under({ hawaii: 'Warning' }), ...NO_FORMS });
    expect(await user.refresh()).toMatchObject([
      { title: 'Newer tsunami bulletin for Honolulu', body: linked, quiet: false },
    ]);
    expect(user.statusAt(HONOLULU)).toMatchObject({ level: 'watch', newerUnread: { bulletin: { number: 2 } } });
    const third = user.issue('WEHW40', { ...under({ hawaii: 'Warning' }), ...NO_FORMS });
    user.device.relaunch();
    expect(await user.refresh()).toEqual([]);
    delete third.without;
    expect(await titles(user.refresh())).toEqual(['Tsunami Warning for Honolulu']);
  });

  test.each([
    ['a fresh install', {}, { title: 'Tsunami Watch for Honolulu, with a newer bulletin', body: linked }],
    [
      'someone whose threshold the last level was under',
      { typeThresholds: { tsunami: 'extreme' } },
      { title: 'Tsunami alert may include Honolulu', body: expect.stringContaining('/2/WEHW40/') },
    ],
  ])('is told to %s', async (_, settings, alert) => {
    const user = await createCoastUser(HONOLULU, settings);
    user.issue('WEHW40', under({ hawaii: 'Watch' }));
    user.issue('WEHW40', { ...under({ hawaii: 'Warning' }), ...NO_FORMS });
    expect([await user.refresh(), await user.refresh()]).toMatchObject([[alert], []]);
  });

  test('casts no doubt where its relay has been read', async () => {
    const user = await createCoastUser(HONOLULU);
    user.issue('WEHW40', { ...under({ hawaii: 'Warning' }), ...NO_FORMS });
    user.world.data.nws.alerts = [relayOf('hawaii', 'Warning', user.device.now)];
    await user.refresh();
    expect(user.statusAt(HONOLULU)).toMatchObject({ level: 'warning', newerUnread: undefined });
  });
});

describe('with several coasts alerted', () => {
  async function alerted(here, ...savedPlaces) {
    const user = await createCoastUser(here, { savedPlaces });
    user.issue('WEHW40', under({ hawaii: 'Warning' }));
    user.issue('WEAK51', under({ north: 'Warning', south: 'Advisory' }));
    user.issue('WEPA40', PACIFIC);
    await user.refresh();
    return user;
  }

  test.each([
    ['Tsunami Threat for Kushiro', HONOLULU, KUSHIRO],
    ['Tsunami Warning for Eureka', HONOLULU, EUREKA],
    [
      'Tsunami Advisory for Petrolia',
      { name: 'Ferndale', lat: 40.58, lon: -124.26 },
      { name: 'Petrolia', lat: 40.3, lon: -124.3 },
    ],
  ])('a move to another coast sounds afresh: %s', async (title, from, to) => {
    const user = await alerted(from);
    expect([await titles(user.moveTo(to)), await user.refresh()]).toEqual([[title], []]);
  });

  test.each([
    ['along the coast keeps what was told', KAILUA, [], ['Tsunami Warning ended for Kailua (quiet)']],
    ['inland is never told as an end', DENVER, [], []],
    [
      'away from a saved place leaves it its own news',
      DENVER,
      [HONOLULU],
      ['Tsunami Warning ended for Honolulu (quiet)'],
    ],
  ])('a move %s', async (_, to, saved, ending) => {
    const user = await alerted(HONOLULU, ...saved);
    expect(await user.moveTo(to)).toEqual([]);
    user.device.relaunch();
    user.issue('WEHW40', under({ hawaii: 'Cancellation' }));
    expect(await titles(user.refresh())).toEqual(ending);
  });

  test('a day of silence is told once, quietly, and as no all-clear', async () => {
    const user = await alerted(HONOLULU, DENVER);
    const title = 'Tsunami Warning no longer reported for Honolulu';
    expect([await user.refresh(25 * HOUR), await user.refresh()]).toMatchObject([
      [{ title, quiet: true, body: expect.stringContaining('not an all-clear') }],
      [],
    ]);
  });

  test('where the user stands leads, and then the place that the wave reaches first', async () => {
    const user = await alerted(SAN_DIEGO, HONOLULU, DENVER, KUSHIRO);
    const coasts = alertedCoasts(user.device.hazards.catalog, user.places());
    expect(coasts.map(({ place }) => place.name)).toEqual(['San Diego', 'Kushiro', 'Honolulu']);
  });

  test('the tsunami reaches each coast in that coast’s own band, at any distance', async () => {
    const user = await alerted(DENVER);
    const [events, { now }] = [user.tsunamis(), user.device];
    const [sanDiego, kushiro, denver] = [SAN_DIEGO, KUSHIRO, DENVER].map((place) => reachOf(events[0], place, now));
    expect([sanDiego, kushiro, denver]).toMatchObject([
      { kind: 'coast', severity: 'severe' },
      { severity: 'extreme' },
      undefined,
    ]);
    expect([reachLabel(sanDiego), reachTimes(kushiro, now)]).toEqual([
      'Advisory for your coast',
      'First wave in 1h 28m',
    ]);
    expect(eventsReaching(events, HILO, now).map(({ event }) => event)).toEqual(events);
  });

  test('a coast that has ended is in no list, and its cancellation is only its own link', async () => {
    const user = await alerted(HONOLULU, KUSHIRO, DENVER);
    user.issue('WEHW40', under({ hawaii: 'Cancellation' }));
    await user.refresh();
    const [event] = user.tsunamis();
    expect(inForce(user).filter((line) => /threat|Hawaii/.test(line))).toEqual(['threat: Japan']);
    expect(arrivalsOf(event.messages, user.device.now).map(({ name }) => name)).toEqual(['Kushiro']);
    const links = [event.sourceUrl, ...user.places().map((place) => bulletinUrlFor(event, [place]))];
    expect(links.map((url) => /\d+\/WE\w+/.exec(url)[0])).toEqual(['1/WEAK51', '2/WEHW40', '1/WEPA40', '1/WEAK51']);
  });
});
