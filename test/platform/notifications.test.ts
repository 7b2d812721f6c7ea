import { Platform } from 'react-native';
import { phoneUser } from '../acceptance/phoneUser';
import { system } from '../mocks/system';
import { shakeManila } from './manila';

const HINT = 'Notifications are off for Terrawake. Allow them in system settings.';
const onAndroid = Platform.OS === 'android';
const library = () => jest.requireActual('@testing-library/react-native/pure');

async function leaveAndReturn() {
  await user.moveApp('background');
  await user.moveApp('active');
}

let user;
beforeEach(() => {
  system.reset();
  user = phoneUser();
});
afterEach(() => user.quit());

async function getNotified() {
  await user.launch({ world: 'quiet' });
  await user.tap('Turn on alerts');
  await user.type('Search for a town or city', 'manila');
  await user.tap(/^Manila, /);
  jest.requireActual('react-native').AppState.currentState = 'background';
  await user.outside(shakeManila);
  await user.refresh();
  await user.eventually(() => expect(system.posted).toHaveLength(1));
  return system.posted[0];
}

test('a tap on a notification opens its event from a cold start, offline', async () => {
  const notification = await getNotified();
  user.quit();
  system.killApp();
  system.tap(notification);
  await user.launch({
    world: 'quiet',
    arrange({ world }) {
      world.faults.all = 'reset';
      jest.requireMock('expo-network').getNetworkStateAsync.mockResolvedValue({ isConnected: false });
      // The sheet covers the status line that a launch waits for.
      library().configure({ defaultIncludeHiddenElements: true });
    },
  });
  await user.see(/^Offline/);
  library().resetToDefaults();
  await user.see(/^Alerted .* at Manila\.$/);
  expect(system.lastResponse).toBeNull();
  expect(system.posted).toHaveLength(1);
});

test('“Follow updates” stars the event from a cold start, and leaves it starred when pressed again', async () => {
  const notification = await getNotified();
  const [follow] = system.categories[notification.content.categoryIdentifier];
  const starred = () => jest.requireActual('@platform/monitor').monitor.watchlist.get();
  user.quit();
  system.killApp();
  system.tap(notification, follow.identifier);
  // The sheet covers the status line that a launch waits for.
  await user.launch({ world: 'quiet', arrange: () => library().configure({ defaultIncludeHiddenElements: true }) });
  library().resetToDefaults();
  await user.eventually(() => library().screen.getByLabelText('Remove from watchlist'));
  expect(system.tray).not.toContain(notification);

  const [{ savedAt }] = starred();
  await library().act(async () => system.tap({ ...notification, date: 99 }, follow.identifier));
  expect(system.lastResponse).toBeNull();
  expect(starred()).toMatchObject([{ eventId: 'usgs:us1', savedAt }]);
});

test('denied notifications disable the switch with a hint, until the user returns having allowed them', async () => {
  const disabledSwitches = () => library().screen.queryAllByRole('switch', { name: /^Alerts/, disabled: true }).length;
  system.answerToPrompt = 'denied';
  await user.launch({ world: 'quiet' });
  await user.tap('Turn on alerts');
  await user.see(HINT);
  await user.see('Open system settings');
  await leaveAndReturn();
  expect(disabledSwitches()).toBe(1);

  system.permission = 'granted';
  await leaveAndReturn();
  await user.seeNo(HINT);
  expect(disabledSwitches()).toBe(0);
  await user.toggle('Alerts');
  await user.eventually(() => expect(Object.values(system.tasks)).toEqual([{ minimumInterval: 30 }]));
});

test('the self-check claims nothing that the phone has not shown', async () => {
  await user.launch({ world: 'quiet' });
  await user.tap('Turn on alerts');
  await user.type('Search for a town or city', 'manila');
  await user.tap(/^Manila, /);
  if (onAndroid) system.switchOffChannel('tsunami');
  await leaveAndReturn();
  await user.tap('Settings');
  await user.tap(/^Alerts(?! are on)/);
  await user.tap(/^Self-check/);
  await user.see(onAndroid ? /^Your phone blocks “Tsunami alerts for your coast”\. / : 'Allowed');
  await user.see(/^Unconfirmed: none has run yet/);
});
