import { expect, type Page } from '@playwright/test';
import { test } from './browserUser';

const markerLabels = (page: Page) =>
  page.getByTestId(/^map-(marker|cluster)$/).evaluateAll((markers) => markers.map(({ ariaLabel }) => ariaLabel));

test('an event is previewed until a filter hides it', async ({ user, page }) => {
  await user.launch();
  await page
    .getByTestId('map-marker')
    .and(page.getByLabel(/Extreme/))
    .first()
    .press('Enter');
  await expect(page.getByTestId('map-preview')).toHaveAccessibleName(/Extreme/);
  await user.tap('Ice');
  await expect(page.getByTestId('map-preview')).toHaveCount(0);
});

test('a marker opens its preview from the keyboard, and the preview opens the sheet', async ({ user, page }) => {
  await user.launch();
  const marker = page.getByTestId('map-marker').and(page.getByLabel(/^Tsunami from Alaska/));
  const label = await marker.getAttribute('aria-label');
  await marker.press('Enter');
  expect(await page.getByTestId('map-preview').getAttribute('aria-label')).toContain(label);
  await page.getByTestId('map-preview').click();
  await expect(page.getByTestId('mini-map')).toBeVisible();
});

test("selecting a quake downloads its contours, whose key takes the legend's place", async ({ user, page }) => {
  await user.launch();
  await page
    .getByTestId('map-marker')
    .and(page.getByLabel(/^M .*Extreme/))
    .first()
    .press('Enter');
  await expect(page.getByTestId('map-key')).toContainText(/VI.*Shaking intensity/);
  await expect(page.getByLabel(/^Extreme only/)).toHaveCount(0);
});

test('a cluster comes apart when it is pressed', async ({ user, page }) => {
  await user.launch();
  const cluster = page.getByTestId('map-cluster').first();
  const label = await cluster.getAttribute('aria-label');
  await cluster.press('Enter');
  await expect.poll(() => markerLabels(page)).not.toContain(label);
  await expect.poll(async () => (await markerLabels(page)).length).toBeGreaterThan(1);
});

test('the legend filters on a small phone, and an empty result can be cleared', async ({ user, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await user.launch();
  await user.tap('Not now');
  const tops = await page
    .getByRole('radio')
    .evaluateAll((bands) => bands.map((band) => band.getBoundingClientRect().top));
  expect([tops.length, new Set(tops).size]).toEqual([4, 1]);
  await user.tap(/^Extreme only/);
  await expect
    .poll(async () => new Set((await markerLabels(page)).map((label) => /extreme/i.test(label!))))
    .toEqual(new Set([true]));
  await user.tap('Ice');
  await user.see('No events match');
  await user.tap('Clear filters');
  await expect(page.getByTestId('map-marker').first()).toBeAttached();
});

test('a refresh leaves the map where the user put it', async ({ user, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await user.launch();
  const marker = page.getByLabel(
    (await user.labelsOf('map-marker')).find((label) => /Extreme/.test(label)),
    { exact: true },
  );
  const before = await marker.boundingBox();
  await page.getByLabel('Satellite map', { exact: true }).press('ArrowDown');
  await expect.poll(() => marker.boundingBox()).not.toEqual(before);
  const moved = await marker.boundingBox();
  await user.tap('Refresh');
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  expect(await marker.boundingBox()).toEqual(moved);
});

test('the focus moves into the sheet, stays there, and returns to the card that opened it', async ({ user, page }) => {
  await user.launch();
  await page
    .getByTestId('map-marker')
    .and(page.getByLabel(/^M .*Extreme/))
    .first()
    .press('Enter');
  await page.getByTestId('map-preview').press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: /^M \d/ })).toBeFocused();
  await sheet.getByLabel('Open source page').press('Tab');
  await expect(sheet.getByLabel('Close', { exact: true })).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(sheet.getByLabel('Open source page')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('map-preview')).toBeFocused();
});

test('an event that is opened while the sheet is closing stays up', async ({ user, page }) => {
  await user.launch();
  await user.tap('Explore');
  const rows = page.getByTestId('event-row');
  const next = await rows.nth(1).elementHandle();
  await rows.first().click();
  const close = page.getByRole('dialog').getByLabel('Close', { exact: true });
  await close.hover();
  await close.evaluate(async (button: HTMLElement, row: HTMLElement) => {
    button.click();
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    row.click();
  }, next);
  // Long enough for the closing slide to have ended.
  await page.waitForTimeout(1000);
  await expect(close).toBeInViewport();
  expect(await next.getAttribute('aria-label')).toContain(await page.getByRole('dialog').getAttribute('aria-label'));
});
