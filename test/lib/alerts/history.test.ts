import { eventsIn, withPastAlerts } from '@lib/alerts/history';
import { countReaching, describeThresholds } from '@lib/alerts/thresholdWords';
import { wordAlert } from '@lib/alerts/words';
import { settingsFormat } from '@lib/settings/settings';
import { DAY, MINUTE } from '@lib/util/time';
import { NOON } from '../../support/events';
import { createPhone, quake, storm, weather } from './phone';

async function historyAfter(...reports) {
  const phone = await createPhone();
  const alerts = await phone.refresh(...reports);
  phone.relaunch();
  await phone.refresh();
  return { alerts, history: phone.monitor.alertHistory.get(), settings: phone.monitor.settings.get() };
}

describe('the history', () => {
  it('words an alert as its notification did, in the units and with the age of the day', async () => {
    const { alerts, history } = await historyAfter(quake('usgs:a', 7, { at: NOON - 2 * MINUTE }));
    expect(wordAlert(history[0], 'metric', NOON)).toMatchObject({ title: alerts[0].title, body: alerts[0].body });
    expect(wordAlert(history[0], 'imperial', NOON + 3 * DAY)).toMatchObject({
      body: '62 mi N of Home · 3d ago · USGS',
      reason: 'It reached your threshold of Severe near Home.',
    });
  });

  it('keeps the events of a summary after they have left the feeds', async () => {
    const { history } = await historyAfter(...[50, 60, 70, 80].map((km) => weather(`nws:${km}`, km)));
    expect(wordAlert(history[0], 'metric', NOON).title).toBe('2 more alerts near Home');
    expect(eventsIn([history[0]])).toMatchObject([{ id: 'nws:70', footprint: {} }, { id: 'nws:80' }]);
  });

  it('keeps a hundred huge summaries within what a phone can read, the newest most fully', () => {
    const event = storm('gdacs:a', { description: 'Rain. '.repeat(2000) });
    const summaries = Array.from({ length: 120 }, (_, id) => ({ id, notices: Array(150).fill({ event, places: [] }) }));
    const history = withPastAlerts([], summaries);
    expect(JSON.stringify(history).length).toBeLessThan(1_250_000);
    expect([history.length, history[0].notices.length, history[99].notices.length]).toEqual([100, 100, 3]);
  });
});

describe('the threshold card', () => {
  it('counts an alert that has left the feeds, once, while it is in the day range and meets the threshold', async () => {
    const tornado = weather('nws:a', -50, { score: 95 });
    const { history, settings } = await historyAfter(tornado, quake('usgs:a', 7));
    const count = (events, change, now = NOON) => countReaching(events, history, { ...settings, ...change }, now);
    expect([count([]), count([tornado, storm('gdacs:a')])]).toEqual([2, 3]);
    expect(count([], { manualLocation: { name: 'Away', lat: 50, lon: 0 } })).toBe(2);
    expect([count([], { alertMinSeverity: 'extreme' }), count([], {}, NOON + 8 * DAY)]).toEqual([1, 0]);
  });

  it('promises nothing of a type that has a threshold of its own', () => {
    const describe = (typeThresholds) =>
      describeThresholds(settingsFormat.read({ alertMinSeverity: 'moderate', typeThresholds }));
    expect(describe({})).toMatch(/^Earthquakes from M 3\.0, .* weather alerts\.$/);
    expect(describe({ earthquake: 'extreme', volcano: 'off' })).toBe(
      'Green disaster alerts, named fires and moderate weather alerts. By hazard type: Earthquake alerts from Extreme and Volcano is off.',
    );
  });
});
