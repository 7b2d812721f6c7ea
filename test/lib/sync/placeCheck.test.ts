import { HAZARD_TYPES } from '@lib/model/event';
import { SOURCE_IDS } from '@lib/model/sources';
import { checkPlace } from '@lib/sync/placeCheck';
import { HOUR, MINUTE } from '@lib/util/time';
import { NOON } from '../../support/events';

const HILO = { name: 'Hilo', lat: 19.72, lon: -155.08 };
const PARTLY = 'Hilo is only partly checked';
const CHECKING = 'Checking what reaches Hilo…';

const heard = (agoMs) => ({ lastSuccessAt: new Date(NOON - agoMs).toISOString() });

function check({ place = HILO, states = {}, ...facts } = {}) {
  const healthy = { enabled: true, status: 'ok', ...heard(2 * MINUTE) };
  const sources = SOURCE_IDS.map((source) => ({ source, ...healthy, ...states.all, ...states[source] }));
  const { headline, findings } = checkPlace(place, { sources, enabledTypes: HAZARD_TYPES, now: NOON, ...facts });
  return { headline, ...Object.fromEntries(findings.map(({ topic, words }) => [topic, words])) };
}

test('a full check gives each topic the age of its oldest source', () => {
  expect(check({ states: { ntwc: heard(5 * MINUTE), usgs: heard(0), usdm: heard(5 * HOUR) } })).toEqual({
    headline: 'Nothing is known to reach Hilo',
    'Tsunami alerts': '5m ago',
    'Weather warnings': '2m ago',
    Earthquakes: 'Just now',
    Cyclones: '2m ago',
    Droughts: '5h ago',
  });
});

test('warnings that no source writes for the place are not said to have been checked', () => {
  const lisbon = check({ place: { name: 'Lisbon', lat: 38.72, lon: -9.14 } });
  expect(Object.keys(lisbon)).toEqual(['headline', 'Earthquakes', 'Cyclones', 'Droughts']);
});

test.each([
  ['a failed source', { states: { ntwc: { lastError: '500' } } }, PARTLY, { 'Tsunami alerts': 'NTWC unavailable' }],
  ['a source that is off', { states: { usgs: { enabled: false } } }, PARTLY, { Earthquakes: 'USGS is off' }],
  ['an old answer', { states: { usgs: heard(3 * HOUR) } }, PARTLY, { Earthquakes: '3h ago' }],
  ['a hidden type', { enabledTypes: HAZARD_TYPES.slice(1) }, PARTLY, { Earthquakes: 'Hidden' }],
  ['a missing forecast', { lacksDetails: true }, PARTLY, {}],
  ['a first load', { states: { gdacs: { status: 'idle', lastSuccessAt: undefined } } }, CHECKING, {}],
  ['a reload', { states: { gdacs: { status: 'loading', ...heard(HOUR) } } }, CHECKING, { Cyclones: 'Checking…' }],
  ['every source failing', { states: { all: { lastError: '500' } } }, 'Could not check Hilo', {}],
  ['being offline', { offline: true }, 'Cannot check Hilo while offline', { Earthquakes: '2m ago' }],
])('%s never reads as calm', (_, facts, headline, findings) => {
  expect(check(facts)).toMatchObject({ headline, ...findings });
});
