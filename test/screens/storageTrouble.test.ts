import { phoneUser } from '../acceptance/phoneUser';

let user;
beforeEach(() => void (user = phoneUser()));
afterEach(() => user.quit());

// A launch loads every module afresh, so they are required after it.
const storage = () => require('@react-native-async-storage/async-storage');
const stored = () => storage().__INTERNAL_MOCK_STORAGE__;
const banners = () =>
  require('@testing-library/react-native/pure').screen.queryAllByLabelText(/^Your watchlist could not/);
const bannerGoes = () => user.eventually(() => expect(banners().length).toBe(0));

/** Makes one method of storage fail for the watchlist, and returns its repair. */
function breakStorage(method) {
  const working = storage()[method].getMockImplementation();
  storage()[method].mockImplementation((key, ...rest) =>
    key.startsWith('user.watchlist') ? Promise.reject(new Error('Disk I/O error')) : working(key, ...rest),
  );
  return () => storage()[method].mockImplementation(working);
}

async function starAQuake() {
  await user.tap('Explore');
  await user.type(/^Search/, 'miyako');
  await user.tap(/^M 7\.0/, 'event-row');
  await user.tap('Add to watchlist');
}

test('a failed save is told over the sheet, and its banner stays until a tap saves it', async () => {
  await user.launch();
  const repair = breakStorage('setItem');
  await starAQuake();
  await user.see('Storage trouble');
  await user.closeSheet();
  await user.tap(/^Your watchlist could not be saved/);
  expect(banners().length).toBe(1);
  expect(stored()['user.watchlist']).toBeUndefined();

  repair();
  await user.tap(/^Your watchlist could not be saved/);
  await bannerGoes();
  expect(stored()['user.watchlist']).toContain('Miyako');
});

test('a watchlist that cannot be opened is left as it is, and a tap brings it back', async () => {
  await user.launch();
  await starAQuake();
  await user.eventually(() => expect(stored()['user.watchlist']).toContain('Miyako'));

  let repair;
  await user.launch({ arrange: () => (repair = breakStorage('getItem')) });
  expect(stored()['user.watchlist']).toContain('Miyako');
  repair();
  await user.tap(/^Your watchlist could not be opened/);
  await bannerGoes();
  await user.tap(/^Watchlist/);
  await user.see(/Miyako/);
});

test('a damaged watchlist is told of until the banner is tapped', async () => {
  await user.launch({ world: 'quiet', arrange: () => (stored()['user.watchlist'] = '{"version":1,"da') });
  await user.tap(/^Your watchlist could not be recovered/);
  await bannerGoes();
});
