import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { NOON, north } from '../../support/events';
import { createPhone, quake, storm } from './phone';

async function watching(...reports) {
  const phone = await createPhone({ manualLocation: undefined, alertMinSeverity: 'extreme' });
  await phone.refresh(...reports);
  await phone.star(reports[0].id);
  return phone;
}

describe('a watched event', () => {
  it.each([
    ['Revised from M 7.0 · USGS', false, [quake('usgs:a', 7.3)]],
    ['Revised from M 7.0 · Lowered from Severe to Moderate · USGS', true, [quake('usgs:a', 5.9)]],
    ['Raised from Severe to Extreme · USGS + GDACS', false, [quake('usgs:a', 7), quake('gdacs:1', 7, { score: 90 })]],
    ['Closed · USGS', true, [quake('usgs:a', 7, { status: 'closed' })]],
    ['No longer reported · USGS', true, []],
  ])('says "%s" once, however long it stays starred', async (body, quiet, reports) => {
    const phone = await watching(quake('usgs:a', 7));
    expect(await phone.refresh(...reports)).toMatchObject([{ body, quiet }]);
    for (const days of [0, 9, 9, 100, 100]) {
      phone.now += days * DAY;
      phone.relaunch();
      expect(await phone.titles(...reports)).toEqual([]);
    }
  });

  it('is silent on a new time or id, and adds small revisions up', async () => {
    const phone = await watching(quake('usgs:a', 7));
    expect(await phone.refresh(quake('usgs:b', 7.2, { formerSourceIds: ['a'], updatedMs: NOON + HOUR }))).toEqual([]);
    expect(await phone.refresh(quake('usgs:b', 7.3))).toHaveLength(1);
  });

  it('is silent when a source fails or is switched off', async () => {
    const phone = await watching(quake('usgs:a', 7), quake('gdacs:1', 7, { score: 90 }));
    phone.down = ['usgs'];
    await phone.monitor.changeSettings({ enabledSources: ['usgs'] });
    expect(await phone.titles()).toEqual([]);
  });

  it('is one alert when the change also brings it over the threshold', async () => {
    const phone = await createPhone();
    await phone.refresh(quake('usgs:a', 5.5));
    await phone.star('usgs:a');
    expect(await phone.titles(quake('usgs:a', 6.2))).toEqual(['Severe: M 6.2 earthquake']);
    expect(await phone.titles(quake('usgs:a', 6.2))).toEqual([]);
  });

  it('is one alert when two starred reports turn out to be one event', async () => {
    const phone = await watching(storm('gdacs:a'), storm('eonet:a', north(900)));
    await phone.star('eonet:a');
    expect(await phone.titles(storm('gdacs:a', { score: 90 }), storm('eonet:a'))).toEqual(['Update: Event a']);
  });

  it('does not turn into the main shock when it is a foreshock that USGS withdraws', async () => {
    const relayed = quake('gdacs:1', 7.7, { score: 30 });
    const phone = await watching(quake('usgs:fore', 5, { at: NOON - MINUTE }), relayed);
    await phone.refresh(quake('usgs:main', 7.7), relayed);
    expect(phone.monitor.watchlist.get()).toMatchObject([{ state: 'unreported', lastSnapshot: { id: 'usgs:fore' } }]);
  });

  it('tells every swing, and keeps only the last in the log', async () => {
    const phone = await watching(storm('gdacs:a'));
    phone.keepsTray = true;
    for (const score of [90, 65, 90, 65]) expect(await phone.refresh(storm('gdacs:a', { score }))).toHaveLength(1);
    expect(phone.monitor.alertLog.get()).toHaveLength(1);
  });
});
