import { AppState, Platform } from 'react-native';
import { alertId, TEST_ALERT } from '@lib/alerts/alert';
import { system } from '../mocks/system';

const { AndroidImportance } = jest.requireActual('expo-notifications');
const { presentAlertsWith } = jest.requireActual('@platform/alerts/inApp');
const { deviceScheduler } = jest.requireActual('@platform/alerts/scheduler');

const onAndroid = Platform.OS === 'android';
const quake = { type: 'earthquake', ids: ['usgs:us1', 'gdacs:EQ1'] };
const schedule = (alert) => deviceScheduler.schedule(alert).then(system.settle);
function send(changes = {}) {
  system.permission = 'granted';
  return schedule({ ...TEST_ALERT, severity: 'severe', event: quake, ...changes });
}
const toast = jest.fn();
presentAlertsWith(toast);

beforeEach(() => {
  system.reset();
  toast.mockReset().mockReturnValue(true);
  AppState.currentState = 'background';
});

test.each([
  ['minor', { severity: 'minor' }, 'DEFAULT', 'active'],
  ['moderate', { severity: 'moderate' }, 'DEFAULT', 'active'],
  ['severe', { severity: 'severe' }, 'HIGH', 'active'],
  ['extreme', { severity: 'extreme' }, 'MAX', 'timeSensitive'],
  ['quiet', { severity: 'extreme', quiet: true }, 'LOW', 'passive'],
])('%s alerts post at once, as loudly as they deserve', async (channelId, alert, importance, interruptionLevel) => {
  await send(alert);
  const loud = channelId !== 'quiet';
  expect(system.posted).toMatchObject([
    {
      content: { title: TEST_ALERT.title, body: TEST_ALERT.body, sound: loud, interruptionLevel },
      trigger: onAndroid ? { type: 'channel', channelId } : null,
    },
  ]);
  expect(system.posted[0].content.color).toMatch(/^#[0-9a-f]{6}$/i);
  expect(system.channels[channelId]?.importance).toBe(onAndroid ? AndroidImportance[importance] : undefined);
  expect(await system.deliverInFront(system.posted[0])).toMatchObject({
    shouldShowBanner: loud,
    shouldPlaySound: loud,
    shouldShowList: true,
  });
  expect(toast).not.toHaveBeenCalled();
});

test('an alert about one event offers to follow it, and a summary does not', async () => {
  await send();
  await send({ event: undefined });
  const [single, summary] = system.posted.map(({ content }) => content);
  expect(single.data.ids).toEqual(quake.ids);
  expect(system.categories[single.categoryIdentifier]).toMatchObject([{ buttonTitle: 'Follow updates' }]);
  expect(summary).not.toHaveProperty('categoryIdentifier');
});

test('an alert that the tray lists is not posted again, under any id of its event', async () => {
  await send({ id: alertId('alert', 'news', 'usgs:us1') });
  await send({ id: alertId('alert', 'news', 'usgs:us1') });
  await send({ id: alertId('alert', 'news', 'gdacs:EQ1') });
  expect([system.tray.length, system.sounds]).toEqual([1, 1]);
  await send({ id: alertId('alert', 'other news', 'usgs:us1') });
  expect([system.tray.length, system.sounds]).toEqual([2, 2]);
});

test('a sound takes the place of its own event’s mention, and only once it is shown', async () => {
  const [own, other, loud] = [
    alertId('mention', 'near', 'usgs:us1'),
    alertId('mention', 'near', 'nws:other'),
    alertId('alert', 'over', 'usgs:us1'),
  ];
  await send({ id: own, quiet: true });
  await send({ id: other, quiet: true, event: { ids: ['nws:other'] } });
  system.refusesToPost = true;
  await expect(send({ id: loud })).rejects.toThrow();
  expect(system.tray).toHaveLength(2);
  system.refusesToPost = false;
  await send({ id: loud });
  expect([system.tray.map(({ identifier }) => identifier), system.sounds]).toEqual([[other, loud], 1]);
});

test('a tray that cannot be read holds no alert up', async () => {
  system.refusesToList = true;
  await send({ id: alertId('alert', 'news', 'usgs:us1') });
  expect(system.sounds).toBe(1);
});

test('every test alert sounds', async () => {
  system.permission = 'granted';
  await schedule(TEST_ALERT);
  await schedule(TEST_ALERT);
  expect(system.sounds).toBe(2);
});

test('a notification that the system refuses is reported as not shown', async () => {
  system.refusesToPost = true;
  await expect(send()).rejects.toThrow('Failed to schedule');
});

test.each([
  ['a severe alert is only a toast', {}, true, 0],
  ['an extreme alert also posts', { severity: 'extreme' }, true, 1],
  ['a tsunami alert also posts', { event: { ...quake, type: 'tsunami' } }, true, 1],
  ['an alert whose toast must wait also posts', {}, false, 1],
])('in front, %s', async (_, alert, showsAtOnce, posts) => {
  AppState.currentState = 'active';
  toast.mockReturnValue(showsAtOnce);
  await send(alert);
  expect(toast).toHaveBeenCalledTimes(1);
  expect(system.posted).toHaveLength(posts);
});

test('a fresh install has not been denied, and looking shows no prompt', async () => {
  expect(await deviceScheduler.permission()).toBe('undetermined');
  expect(system.permission).toBe('unasked');
});

test.each(['granted', 'denied'])('a prompt that is %s stays so', async (answer) => {
  system.answerToPrompt = answer;
  expect(await deviceScheduler.permission({ ask: true })).toBe(answer);
  expect(await deviceScheduler.permission()).toBe(answer);
});

test.each(['denied', 'switched-off'])('notifications %s in system settings count as denied', async (state) => {
  await deviceScheduler.permission({ ask: true });
  system.permission = state;
  expect(await deviceScheduler.permission()).toBe('denied');
});
