import { phoneUser } from '../acceptance/phoneUser';

const onAndroid = require('react-native').Platform.OS === 'android' ? test : test.skip;
const user = phoneUser();

// A launch loads every module afresh, so they are required after it.
const phone = () => require('react-native');
const act = (action: () => void) => require('@testing-library/react-native/pure').act(async () => action());

beforeEach(async () => {
  await user.launch();
  await user.tap('Explore');
  await user.type(/^Search/, 'miyako');
  await user.tap(/^M 7\.0/, 'event-row');
  await user.see('~50 km');
});
afterEach(user.quit);

onAndroid('the back button leaves a neighbour, then the sheet, and only then the tab under it', async () => {
  const pressBack = () => act(() => phone().DeviceEventEmitter.emit('hardwareBackPress'));
  await user.tap(/^M \d.*later · /);
  await user.seeNo('~50 km');
  await pressBack();
  await user.see('~50 km');
  await pressBack();
  await user.seeNo('~50 km');
  expect(await user.labelsOf('event-row')).not.toEqual([]);
  await pressBack();
  await user.eventually(async () => expect(await user.labelsOf('event-row')).toEqual([]));
});

test('a screen reader is taken into the sheet, and Share offers a readable line with the link', async () => {
  const { AccessibilityInfo, Share } = phone();
  await user.eventually(() => expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall?.[1]).toBe('focus'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await user.tap('Share');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(
      /^M 7\.0 · .+\. Earthquake\. Tsunami risk\. \w+ \d+, \d{4}, .+ UTC\. Rated severe, reported by USGS.*\.\nhttps:\S+$/,
    ),
  });
});
