import { DAY } from '@lib/util/time';
import { createMemoryStore } from '../../standins/memoryStore';
import { NOON, north } from '../../support/events';
import { createPhone, heat, quake, storm } from './phone';

const QUAKE = quake('usgs:a', 7);

/** Refreshes, then relaunches on storage as it was when the alert reached the scheduler. */
async function killWhileShowing(phone, event) {
  let values;
  jest.spyOn(phone.scheduler, 'schedule').mockImplementationOnce(async () => (values = new Map(phone.store.values)));
  await phone.refresh(event);
  phone.store = createMemoryStore(values);
  phone.relaunch();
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
    expect(phone.monitor.alertHistory.get()).toMatchObject([{ confirmed: true, event: { id: 'usgs:a' } }]);
  });

  it('does not repeat after a kill while showing', async () => {
    const phone = await createPhone();
    await killWhileShowing(phone, QUAKE);
    expect(await phone.titles(QUAKE)).toEqual([]);
    expect(phone.monitor.alertHistory.get()).toMatchObject([{ confirmed: false }]);
  });

  it('keeps an unconfirmed alert on record when its event reaches another place', async () => {
    const phone = await createPhone({ savedPlaces: [{ name: 'Cabin', ...north(800) }] });
    await killWhileShowing(phone, storm('gdacs:a'));
    await phone.refresh(storm('gdacs:a', north(700)));
    expect(phone.monitor.alertHistory.get().map(({ confirmed }) => confirmed)).toEqual([true, false]);
  });

  it('tells once when more refreshes start while an alert is being shown', async () => {
    const phone = await createPhone();
    const { schedule } = phone.scheduler;
    let overlapping;
    jest.spyOn(phone.scheduler, 'schedule').mockImplementationOnce(async (alert) => {
      overlapping = Promise.all([phone.monitor.refreshAll(), phone.monitor.checkInBackground({ onWifi: true })]);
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
  ])('remembers a named fire first told as heat %s', async (_, km) => {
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
