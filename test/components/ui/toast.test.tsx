import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { showToast } from '@components/ui/toast/showToast';
import { ToastHost } from '@components/ui/toast/ToastHost';

function show(title, more = {}) {
  let atOnce;
  act(() => void (atOnce = showToast({ icon: 'star', title, important: true, ...more })));
  return atOnce;
}
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
});
afterEach(() => jest.useRealTimers());

test('alerts take turns, and the last one goes away', async () => {
  expect([show('First'), show('Second')]).toEqual([true, false]);
  expect(screen.getByText('First')).toBeOnTheScreen();
  await wait(9000);
  expect(screen.getByText('Second')).toBeOnTheScreen();
  await wait(9000);
  expect(screen.queryByText('Second')).not.toBeOnTheScreen();
});

test('an alert replaces a routine toast and outlasts it', async () => {
  expect([show('Saved', { important: false }), show('Alert')]).toEqual([true, true]);
  await wait(5000);
  expect(screen.getByText('Alert')).toBeOnTheScreen();
});

test('a tap runs the action and brings on the next toast', async () => {
  const run = jest.fn();
  show('First', { action: { title: 'View', run } });
  show('Second');
  fireEvent.press(screen.getByText('View'));
  await wait(1000);
  expect(run).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('toasts still show after the screens were rebuilt under an alert', () => {
  show('First');
  screen.unmount();
  render(<ToastHost />);
  expect(show('Second')).toBe(true);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

describe('an offer to undo', () => {
  const offer = (title, run = jest.fn()) => show(title, { important: false, action: { title: 'Undo', run } });

  test('comes back after the one that replaced it is taken, so each can be', async () => {
    const undone = [];
    for (const title of ['First', 'Second', 'Third']) offer(title, () => undone.push(title));
    for (let tap = 0; tap < 3; tap++) {
      fireEvent.press(screen.getByText('Undo'));
      await wait(1000);
    }
    expect(undone).toEqual(['Third', 'Second', 'First']);
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('lapses with a later one that is left unanswered', async () => {
    offer('First');
    offer('Second');
    await wait(7000);
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('comes back after an alert has cut it short', async () => {
    offer('Removed');
    show('Alert');
    await wait(9000);
    expect(screen.getByText('Removed')).toBeOnTheScreen();
  });
});
