import { test } from './browserUser';

function loseCacheAndConnection({ world }) {
  for (const key of Object.keys(localStorage)) if (key.startsWith('cache.')) localStorage.removeItem(key);
  world.faults.all = 'reset';
}

test('a watchlist entry opens from its snapshot offline, after the cache is gone', async ({ user }) => {
  await user.launch();
  await user.tap('Explore');
  await user.type('Search region, country or title', 'miyako');
  await user.tap(/^M 7\.0/, 'event-row');
  await user.tap('Add to watchlist');
  await user.closeSheet();

  await user.launch({ arrange: loseCacheAndConnection });
  await user.tap('Explore');
  await user.see('Could not load events');
  await user.tap('Watchlist');
  await user.tap(/^M 7\.0.*Open/, 'event-row');
  for (const text of ['Tsunami risk', '~50 km', 'Weather unavailable']) await user.see(text);
});
