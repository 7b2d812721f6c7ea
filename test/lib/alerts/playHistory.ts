import { createClock } from '@lib/sources/clock';
import { createMonitor } from '@lib/sync/monitor';
import { DAY, HOUR } from '@lib/util/time';
import { createMemoryStore } from '../../standins/memoryStore';
import { createRecordingScheduler } from '../../standins/scheduler';
import { NOON } from '../../support/events';
import { createDice, createRandomWorld, hazardOf, owed, PLACES, SOURCES } from './randomWorld';

const STEPS = 6;
const nameOfPlace = (id) => `Latitude ${id === 'here' ? 0 : parseInt(id)}`;

/** One run of the app. Once killed it runs on, but nothing that it does reaches storage or the user. */
function launch(phone, world, dice) {
  const app = { stepsToLive: Infinity, killed: false, data: { ...phone.cached } };
  const survives = () => !(app.killed ||= app.stepsToLive-- <= 0);
  const dawdle = async () => {
    for (let ticks = dice.pick([0, 3, 40]); ticks > 0; ticks--) await undefined;
  };
  app.reports = () => SOURCES.flatMap((id) => app.data[id].events);

  const adapters = SOURCES.map((id) => ({
    id,
    background: { urgent: id !== 'eonet' },
    restore: async () => undefined,
    data: () => app.data[id],
    withdrew: () => true,
    async fetch() {
      await dawdle();
      if (dice.oneIn(6)) throw new Error('The provider is down');
      app.data[id] = { ...app.data[id], events: world.listedBy(id), syncedMs: phone.now };
      owed(app.reports(), phone.now).forEach((pair) => phone.warranted.add(pair));
      if (survives()) phone.cached[id] = app.data[id];
    },
  }));
  const store = {
    ...phone.store,
    setItem: async (key, value) => survives() && phone.store.setItem(key, value),
    removeItem: async (key) => survives() && phone.store.removeItem(key),
  };
  async function schedule(alert) {
    if (!survives()) return;
    phone.scheduler.failing = phone.refusing && dice.oneIn(2);
    await phone.scheduler.schedule(alert);
    await dawdle();
    survives();
  }
  app.monitor = createMonitor({
    adapters,
    store,
    scheduler: { ...phone.scheduler, schedule },
    clock: createClock(() => phone.now, store),
  });
  return app;
}

/** Plays the history that a seed stands for, and gives what went wrong and counts of what happened. */
export async function playHistory(seed) {
  const dice = createDice(seed);
  const world = createRandomWorld(dice);
  const faults = [];
  const [told, lost] = [new Set(), new Map()];
  const stored = (name) => JSON.parse(phone.store.values.get(`user.${name}`) ?? '{"data":[]}').data;
  const loggedNow = () =>
    stored('alert-log')
      .filter(({ notifiedAt }) => Date.parse(notifiedAt) === phone.now)
      .map(({ eventId, placeIds }) => ({ eventId, places: placeIds.map(nameOfPlace) }));
  // A summary names its places all together, so which event is for which place is read from the log.
  const pairsIn = ({ eventIds, event, places }) =>
    eventIds.flatMap((id) => {
      const names = (event && places) ?? loggedNow().findLast(({ eventId }) => eventId === id)?.places ?? [];
      return names.map((name) => `${hazardOf(id)} @ ${name}`);
    });

  function hear(alert) {
    for (const pair of pairsIn(alert)) {
      if (told.has(pair)) faults.push(`repeated ${pair}`);
      if (!phone.warranted.has(pair)) faults.push(`unwarranted ${pair}`);
      told.add(pair);
    }
  }
  const phone = {
    now: NOON,
    store: createMemoryStore(),
    scheduler: createRecordingScheduler(hear),
    cached: Object.fromEntries(SOURCES.map((id) => [id, { events: [], news: [], threads: [], skipped: 0 }])),
  };
  let app = launch(phone, world, dice);
  let kills = 0;
  await app.monitor.changeSettings({ alertsOn: true, manualLocation: PLACES[0], savedPlaces: PLACES.slice(1) });

  for (let step = 0; step < STEPS; step++) {
    phone.now += dice.pick([HOUR, HOUR, HOUR, 2 * HOUR, 22 * HOUR, 9 * DAY]);
    for (let changes = dice.pick([1, 2, 4, 9]); changes > 0; changes--) world.change(phone.now);
    phone.warranted = new Set(owed(app.reports(), phone.now));
    phone.refusing = dice.oneIn(5);
    app.stepsToLive = dice.oneIn(4) ? dice.below(35) : Infinity;

    const refresh = () => (dice.oneIn(3) ? app.monitor.checkInBackground({ onWifi: true }) : app.monitor.refreshAll());
    await Promise.all(Array.from({ length: dice.pick([1, 1, 2]) }, refresh));

    if (app.killed) {
      kills++;
      const [inHand] = stored('alert-history');
      if (inHand?.firedMs === phone.now && !inHand.confirmed)
        pairsIn(inHand).forEach((pair) => told.has(pair) || lost.set(pair, phone.now));
    } else {
      const reports = app.reports();
      const missed = owed(reports, phone.now).filter((pair) => !told.has(pair) && !lost.has(pair));
      if (!phone.refusing) faults.push(...missed.map((pair) => `missed ${pair}`));
      for (const hazard of world.hazards)
        hazard.toldMerged ||=
          reports.filter(({ id }) => hazardOf(id) === hazard.number).length > 1 && hasBeenTold(hazard);
    }
    if (app.killed || dice.oneIn(5)) app = launch(phone, world, dice);
  }

  function hasBeenTold({ number }) {
    return owed(app.reports(), phone.now).some((pair) => parseInt(pair) === number && told.has(pair));
  }

  for (const [pair, lostMs] of lost) {
    const isOnRecord = ({ confirmed, firedMs, eventIds }) =>
      !confirmed && firedMs === lostMs && eventIds.map(hazardOf).includes(parseInt(pair));
    if (!stored('alert-history').some(isOnRecord)) faults.push(`lost without a trace ${pair}`);
  }
  const summaries = phone.scheduler.shown.filter(({ event }) => !event).length;
  return { faults, counts: { told: told.size, lost: lost.size, kills, summaries } };
}
