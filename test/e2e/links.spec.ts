import { expect } from '@playwright/test';
import { test } from './browserUser';

test('a link opens its event on a fresh install, and Escape closes the sheet', async ({ user, page }) => {
  await page.goto('/event/usgs:us9000miya');
  await user.see('~50 km');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('event-detail')).toHaveCount(0);
  await page.goto('/event/usgs:unknown');
  await user.see('That event could not be found');
});
