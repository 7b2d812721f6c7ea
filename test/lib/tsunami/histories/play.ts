import { HOUR, MINUTE } from '@lib/util/time';
import { seededRandom } from '../../../standins/providers/random';
import { folderOf } from '../../../standins/providers/tsunamiBulletin';
import {
  COASTS,
  createCoastUser,
  CRESCENT_CITY,
  DENVER,
  EUREKA,
  HAGATNA,
  HILO,
  HONOLULU,
  KAILUA,
  KUSHIRO,
  relayOf,
  SHELTER_COVE,
  under,
} from './centers';
import { faultsInStatus, hear, RANKS, rankIn } from './oracle';

const STOPS = [
  { point: HONOLULU, coast: 'hawaii' },
  { point: KAILUA, coast: 'hawaii' },
  { point: HAGATNA, coast: 'guam' },
  { point: EUREKA, coast: 'north' },
  { point: SHELTER_COVE, coast: 'south' },
  { point: KUSHIRO, coast: 'japan' },
  { point: DENVER },
];
const SAVED = [
  { point: HILO, coast: 'hawaii' },
  { point: CRESCENT_CITY, coast: 'north' },
];
const PRODUCTS = { WEHW40: ['hawaii'], WEGM40: ['guam'], WEAK51: ['north', 'south'], WEPA40: ['japan', 'hawaii'] };
const FILES = { cap: 'xml', text: 'txt', json: 'json' };
const STEPS = 6;

/** Plays one random history. Gives what the oracle found wrong, and the titles of all that was told. */
export async function playHistory(seed) {
  const random = seededRandom(((seed + 1) * 2_654_435_761) % 2_147_483_647);
  const chance = (odds) => random() < odds;
  const pick = (options) => options[Math.floor(random() * options.length)];

  let here = { ...pick(STOPS), believes: 0 };
  const saved = SAVED.filter(() => chance(0.7)).map((stop) => ({ ...stop, believes: 0 }));
  const user = await createCoastUser(here.point, { savedPlaces: saved.map(({ point }) => point) });
  const { device, world } = user;
  const [issued, faults, titles] = [[], [], []];
  const answeredMs = { tsunami: 0, nws: 0 };
  const lastOf = (product) => issued.findLast((message) => message.product === product);

  function threat(last) {
    if (last?.levels.japan && chance(0.2)) return { levels: {}, content: { final: true } };
    const band = pick(['0.3-1', '1-3', 'over-3']);
    const places = chance(0.5) ? ['Japan', 'Hawaii'] : ['Japan'];
    return {
      levels: Object.fromEntries(places.map((name) => [name.toLowerCase(), band])),
      content: { threats: [{ band, places }] },
    };
  }

  function regional(product, last) {
    const wasAlerted = (coast) => last && rankIn(last, coast) > 0;
    const next = (coast) =>
      wasAlerted(coast) && chance(0.25) ? 'Cancellation' : pick(['Watch', 'Advisory', 'Warning']);
    const coasts = PRODUCTS[product].filter((coast, index) => index === 0 || wasAlerted(coast) || chance(0.6));
    const levels = Object.fromEntries(coasts.map((coast) => [coast, next(coast)]));
    const sentMs = device.now + pick([0, MINUTE]);
    const relays = Object.entries(levels).flatMap(([coast, level]) => {
      const own = level === 'Cancellation' ? [] : [relayOf(coast, level, sentMs)];
      if (!wasAlerted(coast) || last.levels[coast] === level) return own;
      const action = RANKS[level.toLowerCase()] > rankIn(last, coast) ? 'UPG' : 'CAN';
      return [relayOf(coast, last.levels[coast], sentMs, { action }), ...own];
    });
    return { levels, content: under(levels), relays };
  }

  function issue(product) {
    const { content, ...message } = product === 'WEPA40' ? threat(lastOf(product)) : regional(product, lastOf(product));
    const missingOdds = pick([0, 0, 0.5, 1]);
    const without = Object.keys(FILES).filter(() => chance(missingOdds));
    const bulletin = user.issue(product, { ...content, without }, 0);
    issued.push({ ...message, product, bulletin, issuedMs: device.now, forms: new Set() });
  }

  async function refresh() {
    world.faults = { ...(chance(0.3) && { tsunami: 500 }), ...(chance(0.2) && { nws: 500 }) };
    const relayed = issued.filter(
      (message) =>
        message.relays && message === lastOf(message.product) && device.now - message.issuedMs < HOUR && chance(0.8),
    );
    world.data.nws.alerts = relayed.flatMap(({ relays }) => relays);
    const alerts = await user.refresh();

    const paths = world.requests.splice(0).map(({ url }) => url.pathname);
    for (const name of ['tsunami', 'nws']) if (!world.faults[name]) answeredMs[name] = device.now;
    for (const message of world.faults.nws ? [] : relayed) message.relayed = true;
    for (const message of world.faults.tsunami ? [] : issued) {
      const { bulletin, forms } = message;
      message.listed = true;
      for (const [form, ending] of Object.entries(FILES)) {
        const wasAsked = paths.some((path) => path.startsWith(folderOf(bulletin)) && path.endsWith(ending));
        if (wasAsked && !bulletin.without.includes(form)) forms.add(ending);
      }
    }
    return alerts;
  }

  function check(when, alerts) {
    titles.push(...alerts.map(({ title }) => title));
    for (const listener of [here, ...saved]) {
      const { point, coast } = listener;
      const status = user.statusAt(point);
      const product = coast && (COASTS[coast]?.product ?? 'WEPA40');
      const heard = alerts.filter(({ places }) => places.includes(point.name));
      const found = [...faultsInStatus(status, coast, product, issued, answeredMs), ...hear(listener, heard, status)];
      faults.push(...found.map((fault) => `${when}: ${point.name} ${fault}`));
    }
  }

  for (let step = 1; step <= STEPS; step++) {
    const fallsSilent = step === STEPS && chance(0.5);
    device.now += fallsSilent ? 25 * HOUR : pick([10, 40, 70, 200]) * MINUTE;
    for (const { bulletin } of issued) if (chance(0.3)) bulletin.without = [];
    for (const product of Object.keys(PRODUCTS)) if (!fallsSilent && chance(0.4)) issue(product);
    if (chance(0.2)) device.relaunch();
    if (chance(0.5)) device.scheduler.tray = [];
    check(`refresh ${step}`, await refresh());
    if (chance(0.3)) {
      const stop = pick(STOPS);
      here = { ...stop, believes: stop.coast === here.coast ? here.believes : 0 };
      check(`move ${step}`, await user.moveTo(stop.point));
    }
  }
  return { faults, titles };
}
