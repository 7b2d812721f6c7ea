import { phoneUser } from '../acceptance/phoneUser';

const library = () => require('@testing-library/react-native/pure');

let user;
beforeEach(() => void (user = phoneUser()));
afterEach(() => user.quit());

test('a launch in the background mounts no screen and asks for nothing until the app is opened', async () => {
  await user.launch({ world: 'quiet', inBackground: true });
  await library().act(() => require('@platform/monitor').monitor.restore());
  expect(library().screen.queryAllByTestId('pages').length).toBe(0);
  expect(standIns.world.requests).toEqual([]);

  await user.moveApp('active');
  await user.see(/^Updated/);
  await user.moveApp('background');
  expect(library().screen.queryAllByTestId('pages').length).toBe(1);
});

test('the view that the sheet hides is never flattened, so the map keeps its parent', async () => {
  await user.launch({ world: 'quiet' });
  expect(library().screen.getByTestId('pages').props.collapsable).toBe(false);
});

test('closing the sheet hands a screen reader back to the row that opened it', async () => {
  await user.launch();
  await user.tap('Explore');
  const { sendAccessibilityEvent } = require('react-native').AccessibilityInfo;
  await user.eventually(async () => expect((await user.labelsOf('event-row')).length).toBeGreaterThan(1));
  for (const label of (await user.labelsOf('event-row')).slice(0, 2)) {
    await user.tap(label, 'event-row');
    await user.closeSheet();
    await user.eventually(() =>
      expect(sendAccessibilityEvent).toHaveBeenLastCalledWith(expect.objectContaining({ label }), 'focus'),
    );
  }
});
