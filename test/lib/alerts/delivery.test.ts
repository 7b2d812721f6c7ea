import { DAY } from '@lib/util/time';
import { NOON, north } from '../../support/events';
import { createPhone, heat, quake, storm, weather } from './phone';

const QUAKE = quake('usgs:a', 7);
const ELSEWHERE = weather('nws:elsewhere', 50);

/** Turns alerts on, and relaunches on what was stored and shown before the given step. False if there were fewer steps. */
async function killAt(fatalStep, phone, reports) {
  const { store, scheduler } = phone;
  let steps = 0;
  const unlessKilled =
    (act) =>
    async (...args) =>
      void (steps++ < fatalStep && (await act(...args)));
  const setItem = (key, text) =>
    (key.startsWith('user.alert-') ? unlessKilled(store.setItem) : store.setItem)(key, text);
  phone.store = { ...store, setItem };
  phone.scheduler = { ...scheduler, schedule: unlessKilled(scheduler.schedule) };
  phone.relaunch();
  await phone.refresh(...reports);
  await phone.monitor.changeSettings({ alertsOn: true });
  const shown = scheduler.shown.splice(0);
  Object.assign(phone, { store, scheduler });
  phone.relaunch();
  return steps > fatalStep && shown;
}

describe('delivery', () => {
  it.each([
    ['scheduling fails', { failing: true }],
    ['permission is denied', { granted: 'denied' }],
  ])('records nothing while %s, and tells once afterwards', async (_, trouble) => {
    const phone = await createPhone();
    Object.assign(phone.scheduler, trouble);
    expect(await phone.refresh(QUAKE)).toEqual([]);
    expect([phone.monitor.alertLog.get(), phone.monitor.alertHistory.get()]).toEqual([[], []]);
    Object.assign(phone.scheduler, { failing: false, granted: 'granted' });
    phone.relaunch();
    phone.down = ['usgs'];
    expect(await phone.refresh()).toHaveLength(1);
    expect(phone.monitor.alertHistory.get()).toMatchObject([{ notices: [{ event: { id: 'usgs:a' } }] }]);
  });

  const BATCH = [weather('nws:over', -50), ...[1, 2, 3, 4, 5].map((step) => storm(`gdacs:${step}`, north(50 * step)))];
  const TOLD = [['nws:over'], ['gdacs:1'], ['gdacs:2'], ['gdacs:3', 'gdacs:4', 'gdacs:5']];

  it('shows a folded batch whole and once, at whichever step the app is killed', async () => {
    const cutAfter = new Set();
    for (let step = 0; ; step++) {
      const phone = Object.assign(await createPhone({ alertsOn: false }), { keepsTray: true });
      const before = await killAt(step, phone, BATCH);
      if (!before) break;
      cutAfter.add(before.length);
      const shown = [...before, ...(await phone.refresh(...BATCH))];
      expect(shown.map(({ eventIds }) => eventIds)).toEqual(TOLD);
      expect(phone.monitor.alertHistory.get()).toHaveLength(TOLD.length);
      phone.keepsTray = false;
      expect(await phone.titles(...BATCH)).toEqual([]);
    }
    expect([...cutAfter]).toEqual([0, 1, 2, 3, 4]);
  });

  it('shows the rest of a batch when one alert is refused, and tries that one again', async () => {
    const phone = await createPhone();
    const { schedule } = phone.scheduler;
    phone.scheduler.schedule = (alert) =>
      alert.event?.id === 'gdacs:1' ? Promise.reject(new Error()) : schedule(alert);
    expect(await phone.refresh(...BATCH)).toHaveLength(3);
    phone.scheduler.schedule = schedule;
    expect(await phone.refresh(...BATCH)).toMatchObject([{ eventIds: ['gdacs:1'], quiet: false }]);
  });

  it('knows an unlogged alert in the tray after its quake has changed id, and repeats it only once dismissed', async () => {
    const phone = Object.assign(await createPhone(), { keepsTray: true });
    phone.store.setItem = () => Promise.reject(new Error('Storage is full'));
    await phone.refresh(QUAKE);
    const renamed = quake('usgs:b', 7, { formerSourceIds: ['a'] });
    phone.relaunch();
    expect(await phone.titles(renamed)).toEqual([]);
    Object.assign(phone, { keepsTray: false }).relaunch();
    expect(await phone.titles(renamed)).toHaveLength(1);
  });

  it('tells once when more refreshes start while an alert is being shown', async () => {
    const phone = await createPhone();
    const { schedule } = phone.scheduler;
    let overlapping;
    jest.spyOn(phone.scheduler, 'schedule').mockImplementationOnce(async (alert) => {
      overlapping = Promise.all([phone.monitor.refreshAll(), phone.monitor.checkInBackground()]);
      await new Promise(setImmediate);
      await schedule(alert);
    });
    expect(await phone.refresh(QUAKE)).toHaveLength(1);
    await overlapping;
    expect(phone.scheduler.shown).toEqual([]);
  });

  it('tells once while storage refuses every write', async () => {
    const phone = await createPhone();
    phone.store.setItem = () => Promise.reject(new Error('Storage is full'));
    expect([...(await phone.refresh(QUAKE)), ...(await phone.refresh(QUAKE))]).toHaveLength(1);
  });
});

describe('the log', () => {
  it('empties once its events are long gone', async () => {
    const phone = await createPhone();
    await phone.refresh(QUAKE, storm('gdacs:a'), heat(50));
    const sizes = [];
    for (const days of [1, 9, 90]) {
      phone.now += days * DAY;
      await phone.refresh();
      sizes.push(phone.monitor.alertLog.get().length);
    }
    expect(sizes).toEqual([3, 1, 0]);
  });

  it('stays readable under a flood of alerts, by forgetting ended ones first', async () => {
    const phone = await createPhone();
    const lasting = weather('nws:lasting', -50);
    const flood = (round) =>
      Array.from({ length: 1200 }, (_, index) => ({
        ...ELSEWHERE,
        id: `nws:${round}.${index}`,
        ids: [`nws:${round}.${index}`],
      }));
    for (const round of [1, 2, 3, 4]) await phone.refresh(lasting, ...flood(round));
    expect(await phone.titles(lasting, ...flood(4))).toEqual([]);
    expect(phone.store.values.get('user.alert-log').length).toBeLessThan(1_100_000);
  });

  it('remembers a months-old event that one reply leaves out', async () => {
    const phone = await createPhone();
    await phone.refresh(storm('gdacs:a'));
    phone.now += 100 * DAY;
    await phone.refresh();
    expect(await phone.titles(storm('gdacs:a', { activeMs: phone.now }))).toEqual([]);
  });

  it('remembers an event while one of its sources is switched off', async () => {
    const phone = await createPhone();
    await phone.refresh(storm('gdacs:a'), storm('eonet:a'));
    await phone.monitor.changeSettings({ enabledSources: ['gdacs'] });
    await phone.refresh();
    phone.now += 100 * DAY;
    await phone.refresh();
    await phone.monitor.changeSettings({ enabledSources: ['gdacs', 'eonet'] });
    expect(await phone.titles(storm('eonet:a', { activeMs: phone.now }))).toEqual([]);
  });

  it.each([
    ['on its own', 50],
    ['in a summary', 400],
  ])('remembers a named fire first told as a hotspot %s', async (_, km) => {
    const phone = await createPhone();
    const cells = [50, 100, 200, 300, 400].map((each) => heat(each));
    const fire = (activeMs) => storm('eonet:fire', { type: 'wildfire', activeMs, ...north(km) });
    await phone.refresh(...cells);
    expect(phone.monitor.alertLog.get()).toHaveLength(3);
    expect(await phone.titles(...cells, fire(NOON))).toEqual([]);
    phone.now += 10 * DAY;
    expect(await phone.titles(fire(phone.now))).toEqual([]);
  });
});
