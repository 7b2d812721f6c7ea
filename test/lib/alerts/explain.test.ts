import { explainScore } from '@lib/catalog/scoreChanges';
import { DAY, MINUTE } from '@lib/util/time';
import { NOON, north } from '../../support/events';
import { createPhone, heat, quake, storm, weather } from './phone';

const QUAKE = quake('usgs:a', 7);

describe('why an event did or did not alert', () => {
  it.each([
    ['620 km away, outside your 500 km', quake('usgs:a', 7, north(620)), {}],
    ['Moderate is below your threshold of Severe', quake('usgs:a', 5), {}],
    ['its last activity was more than 24 hours ago', quake('usgs:a', 7, { at: NOON - 2 * DAY }), {}],
    ['it has ended', storm('gdacs:a', { status: 'closed' }), {}],
    ['none of your places is in this country', storm('reliefweb:a', { placement: 'country' }), {}],
    ['this type is hidden in Settings', QUAKE, { enabledTypes: [] }],
    ['alerts for “Earthquake” are off', QUAKE, { typeThresholds: { earthquake: 'off' } }],
    ['alerts are off', QUAKE, { alertsOn: false }],
    ['you have not set a place', QUAKE, { manualLocation: undefined }],
    ['no source that is switched on reports it now', QUAKE, { enabledSources: ['gdacs'] }],
  ])('%s', async (why, event, settings) => {
    const phone = await createPhone(settings);
    expect(await phone.titles(event)).toEqual([]);
    expect(phone.explain(event)).toBe(`No alert: ${why}.`);
  });

  it('follows an alert from blocked to owed to told', async () => {
    const phone = await createPhone();
    phone.scheduler.granted = 'denied';
    await phone.refresh(QUAKE);
    expect(phone.explain(QUAKE)).toBe('No alert: notifications are not allowed on this device.');
    phone.scheduler.granted = 'granted';
    expect(phone.explain(QUAKE)).toBe('Will alert at the next check. 100 km N of Home');
    await phone.refresh(QUAKE);
    expect(phone.explain(QUAKE)).toMatch(/^Alerted .+, with sound: it reached your threshold of Severe near Home\./);
  });

  it('tells of the place and the override as they were', async () => {
    const phone = await createPhone({ typeThresholds: { earthquake: 'moderate' } });
    await phone.refresh(quake('usgs:a', 4));
    await phone.monitor.changeSettings({ manualLocation: { name: 'Hotel', ...north(900) }, typeThresholds: {} });
    expect(phone.explain(quake('usgs:a', 4))).toMatch(
      /: it reached the threshold of Moderate that you set for “Earthquake” near Home\. At the time: 100 km N of Home$/,
    );
  });

  it('says whether it was quiet or in a summary', async () => {
    const phone = await createPhone();
    const alerts = [50, 60, 70, 80].map((km) => weather(`nws:${km}`, km));
    await phone.refresh(...alerts);
    expect(phone.explain(alerts[0])).toMatch(/, quietly: .* near Home, but was for another area\./);
    expect(phone.explain(alerts[3])).toMatch(/, in a quiet summary: .* 80 km N of Home$/);
  });

  it('points to the hotspot of the same fire that was told', async () => {
    const phone = await createPhone();
    await phone.refresh(heat(100, NOON, 80), heat(110));
    expect(phone.explain(heat(110))).toMatch(/told of another hotspot of this fire/);
  });
});

describe('why this score', () => {
  const linesOf = (phone, id) =>
    explainScore(phone.event(id), phone.monitor.hazards.getState().scoreChanges, phone.now);

  it('gives the working, whose report counts and the changes seen, also after a relaunch', async () => {
    const phone = await createPhone();
    await phone.refresh(QUAKE);
    await phone.refresh(QUAKE, quake('gdacs:1', 7, { score: 90, agencyWord: 'GDACS Red' }));
    phone.relaunch();
    await phone.monitor.restore();
    expect(linesOf(phone, 'usgs:a')).toEqual([
      'Given by the test. Extreme starts at 85.',
      'GDACS Red.',
      'The score is from the GDACS report, as the highest counts. USGS comes to 70.',
      expect.stringMatching(/^Raised from 70 to 90, seen /),
    ]);
  });

  it('does not show a main shock as raised from its foreshock', async () => {
    const phone = await createPhone();
    const earlier = [quake('usgs:fore', 5, { at: NOON - MINUTE }), quake('gdacs:1', 7, { score: 30 })];
    await phone.refresh(...earlier);
    await phone.refresh(...earlier, QUAKE);
    expect(linesOf(phone, 'usgs:a').join(' ')).not.toMatch(/Raised/);
  });
});
