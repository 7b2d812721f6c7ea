import { test } from './browserUser';

function loseCacheAndConnection({ world }) {
  for (const key of Object.keys(localStorage)) if (key.startsWith('cache.')) localStorage.removeItem(key);
  world.faults.all = 'reset';
}

test('a neighbour’s sheet has a way back, and each of two quick swipes can be undone', async ({ user }) => {
  await user.launch();
  await user.tap('Explore');
  await user.type(/^Search/, 'miyako');
  await user.tap(/^M 7\.0/, 'event-row');
  await user.tap(/^M \d.*later · /);
  await user.tap('Add to watchlist');
  await user.tap(/^Back to M 7\.0/);
  await user.see('~50 km');
  await user.tap('Add to watchlist');
  await user.closeSheet();

  await user.tap('Watchlist');
  await user.swipeAway(/^M 7\.0.*Open/);
  await user.see('1 followed');
  await user.swipeAway(/^M \d.*Open/);
  await user.see('Star an event to follow it here.');
  await user.tap(/Undo$/, 'toast');
  await user.tap(/M 7\.0.*Undo$/, 'toast');
  await user.see('2 followed');
});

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
