import { expect } from '@playwright/test';
import { ON_SCREEN, test } from './browserUser';

test('erasing all data leaves nothing on the screens either', async ({ user, page }) => {
  await user.launch();
  await user.tap('News');
  await user.type(/^Search/, 'ghana');
  await user.tap('Explore');
  await user.tap('Earthquake');
  await user.type(/^Search/, 'miyako');
  await user.tap(/^M 7\.0/, 'event-row');
  await user.tap('Add to watchlist');
  await user.closeSheet();

  for (const label of ['Map', 'Settings', /^About/, /^Erase all data/, 'Erase everything']) await user.tap(label);
  await user.see('All data erased');
  for (const tab of ['News', 'Explore']) {
    await user.tap(tab);
    await expect(page.getByLabel(/^Search/).and(page.locator(ON_SCREEN))).toHaveValue('');
  }
  await user.see(/^Tsunami from/);
  await user.tap('Watchlist');
  await user.see('Star an event to follow it here.');
});
