import { expect } from '@playwright/test';
import { test } from './browserUser';

test('a long list under another page mounts only a few rows, and is whole again on return', async ({ user, page }) => {
  await user.launch();
  for (const label of ['Explore', 'Wildfire', 'Earthquake', 'Map', 'Settings']) await user.tap(label);
  await user.tap('Miles and Fahrenheit');
  // Long enough for a list that is filling itself to have grown.
  await page.waitForTimeout(1500);
  expect(await page.getByTestId('event-row').count()).toBeLessThan(40);
  for (const label of ['Back', 'Explore']) await user.tap(label);
  await expect.poll(() => page.getByTestId('trending').evaluate((list) => list.scrollHeight)).toBeGreaterThan(4000);
});
