import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { WhereAmI } from '@components/places/WhereAmI';
import { readPosition } from '@platform/location';
import { phone } from '../mocks/location';

const untouched = { ...phone };
beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(phone, untouched);
});
afterEach(() => jest.useRealTimers());

test('the prompt shows only when asked for, and then gives the position', async () => {
  Object.assign(phone, { answerToPrompt: 'granted', coords: { latitude: 14.6, longitude: 121 } });
  expect(await readPosition({ ask: false })).toBe('unasked');
  expect(await readPosition({ ask: true })).toEqual({ lat: 14.6, lon: 121 });
});

test.each([
  ['denied', { answerToPrompt: 'denied' }, 'Location access is off', 1],
  ['services off', { servicesOn: false }, 'Location services are off', 1],
  ['with no fix in time', { answerToPrompt: 'granted' }, 'Your position could not be found', 0],
])('location %s says so and still offers the search', async (_, state, words, settingsButtons) => {
  Object.assign(phone, state);
  render(<WhereAmI />);
  fireEvent.press(screen.getByText('Use my location'));
  await act(() => jest.advanceTimersByTimeAsync(12_000));
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryAllByText('Open system settings').length).toBe(settingsButtons);
  expect(screen.getByLabelText('Search for a town or city')).toBeOnTheScreen();
});

test.each([
  [4, { lat: 1, lon: 2 }],
  [6, { lat: 14.6, lon: 121 }],
])('with a fix from %d minutes ago, the position is %j', async (minutes, position) => {
  const lastKnown = { coords: { latitude: 1, longitude: 2 }, timestamp: Date.now() - minutes * 60_000 };
  Object.assign(phone, { status: 'granted', lastKnown, coords: { latitude: 14.6, longitude: 121 } });
  expect(await readPosition({ ask: false })).toEqual(position);
});
