import { SOURCE_IDS } from '@lib/model/sources';
import { settingsFormat } from '@lib/settings/settings';
import { selfCheck } from '@lib/sync/selfCheck';
import { DAY, HOUR } from '@lib/util/time';
import { NOON, north } from '../../support/events';

const HOME = { name: 'Home', ...north(0) };
const seen = (seenMs) => ({ manualLocation: undefined, lastPosition: { ...HOME, seenMs } });
const without = (...off) => ({ sources: SOURCE_IDS.map((source) => ({ source, enabled: !off.includes(source) })) });

const findingsGiven = (facts, settings) =>
  selfCheck({
    settings: settingsFormat.read({ alertsOn: true, alertsOnSinceMs: NOON - DAY, manualLocation: HOME, ...settings }),
    permission: 'granted',
    channels: [],
    background: 'allowed',
    lastCheckMs: NOON - HOUR,
    now: NOON,
    ...without(),
    ...facts,
  });
const problemsGiven = (facts, settings) => findingsGiven(facts, settings).filter(({ problem }) => problem);
const channels = (severe, tsunami) => ({
  channels: [
    { name: 'Severe', isOn: severe },
    { name: 'Tsunami', isOn: tsunami },
  ],
});

test.each([
  [[], {}, {}],
  [[], channels(true, true), {}],
  [['Notifications'], { permission: 'denied' }, {}],
  [['Position'], {}, { manualLocation: undefined }],
  [[], {}, { manualLocation: undefined, savedPlaces: [HOME] }],
  [[], {}, seen(NOON - DAY)],
  [['Position'], {}, seen(NOON - 3 * DAY)],
  [['Background checks'], { background: 'blocked' }, {}],
  [['Background checks'], { lastCheckMs: NOON - 9 * HOUR }, {}],
  [[], { lastCheckMs: undefined }, { alertsOnSinceMs: NOON - HOUR }],
  [[], { background: 'unsupported', lastCheckMs: undefined }, {}],
  [['Updates'], { sources: [{ source: 'usgs', enabled: true, lastError: 'Down' }] }, {}],
  [['Storage'], { storageTrouble: 'Your settings could not be opened.' }, {}],
])('finds fault with %j given %j and %j', (subjects, facts, settings) => {
  expect(problemsGiven(facts, settings).map(({ subject }) => subject)).toEqual(subjects);
});

test.each([
  ['Your phone blocks “Tsunami”', 'system', channels(true, false), {}],
  ['No alerts from USGS: switched off', 'sources', without('usgs'), {}],
  ['No alerts for Tsunami and Ice: hidden in Settings', 'settings', {}, { disabledTypes: ['ice', 'tsunami'] }],
  ['No alerts for Flood: set to Off', 'alertTypes', {}, { typeThresholds: { flood: 'off' } }],
  ['No alerts for Tsunami: set to Off', 'alerts', {}, { typeThresholds: { tsunami: 'off' } }],
])('a partial choice is told quietly, with its remedy: %s', (problem, remedy, facts, settings) => {
  expect(problemsGiven(facts, settings)).toMatchObject([{ problem, remedy, quiet: true }]);
});

test.each([
  ['every channel off', channels(false, false), {}],
  ['every source off', without(...SOURCE_IDS), {}],
  ['every type hidden', {}, { enabledTypes: [] }],
  ['the only type shown set to off', {}, { enabledTypes: ['flood'], typeThresholds: { flood: 'off' } }],
])('%s stops every alert, and is not kept quiet', (_, facts, settings) => {
  expect(problemsGiven(facts, settings).some(({ quiet }) => !quiet)).toBe(true);
});

test.each([
  [['Background checks'], { lastCheckMs: undefined }],
  [[], {}],
  [[], { background: 'unsupported', lastCheckMs: undefined }],
])('leaves %j unconfirmed given %j', (subjects, facts) => {
  const findings = findingsGiven(facts, { alertsOnSinceMs: NOON - 2 * HOUR });
  expect(findings.filter(({ unconfirmed }) => unconfirmed).map(({ subject }) => subject)).toEqual(subjects);
});
