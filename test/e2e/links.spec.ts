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

test('Escape closes a sheet at any moment of its slide', async ({ user, page }) => {
  await user.launch();
  await user.tap('Explore');
  for (const frames of [0, 1, 2, 3, 5, 10, 30]) {
    await page
      .getByTestId('event-row')
      .first()
      .evaluate(async (row: HTMLElement, count) => {
        row.click();
        do await new Promise((resolve) => setTimeout(resolve));
        while (!document.querySelector('[role="dialog"]'));
        for (let frame = 0; frame < count; frame++) await new Promise(requestAnimationFrame);
        document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' }));
      }, frames);
    await expect(page.getByTestId('event-detail')).toHaveCount(0);
  }
});
