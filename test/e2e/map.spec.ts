import { expect, type Page } from '@playwright/test';
import { ON_SCREEN, test } from './browserUser';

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

const legendTotal = async (page: Page) =>
  (await page.getByRole('radio').evaluateAll((bands) => bands.map(({ ariaLabel }) => ariaLabel)))
    .map((label) => Number(label.replace(/\D/g, '')))
    .reduce((sum, count) => sum + count);

test('a chosen chip stays on screen, and its events out of view are one tap away', async ({ user, page }) => {
  await user.launch();
  await user.tap('Not now');
  expect(await legendTotal(page)).toBeGreaterThan(0);
  await user.tap('Drought');
  await user.tap('Explore');
  await expect(page.getByLabel('Drought', { exact: true }).and(page.locator(ON_SCREEN))).toBeInViewport({ ratio: 1 });
  await user.tap('All types');
  await user.tap('Ice');
  await user.tap('Map');
  await expect(page.getByLabel('Ice', { exact: true }).and(page.locator(ON_SCREEN))).toBeInViewport({ ratio: 1 });
  await expect.poll(() => legendTotal(page)).toBe(0);
  await user.tap(/^Go to \d+ events? elsewhere/);
  await expect.poll(() => legendTotal(page)).toBeGreaterThan(0);
  await user.seeNo(/elsewhere$/);
});

test('the opening view is the same whichever source answers last', async ({ user, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(() => localStorage.clear());
  const tsunami = page.getByTestId('map-marker').and(page.getByLabel(/^Tsunami from Alaska/));
  await user.launch();
  await tsunami.hover();
  const usual = await tsunami.boundingBox();
  await user.launch({ arrange: ({ world }) => (world.faults = { usgs: 500, gdacs: 500, tsunami: 500, nws: 500 }) });
  await expect(tsunami).toHaveCount(0);
  await user.outside(({ world }) => (world.faults = {}));
  await user.refresh();
  await expect.poll(() => tsunami.boundingBox()).toEqual(usual);
});

test('the map names countries and the user’s places, and its bell opens the alert history', async ({ user, page }) => {
  await page.addInitScript(() => {
    const data = {
      alertsOn: false,
      manualLocation: { name: 'Kodiak', lat: 57.79, lon: -152.41 },
      savedPlaces: [{ name: 'Nome', lat: 64.5, lon: -165.41 }],
    };
    localStorage.setItem('user.settings', JSON.stringify({ version: 1, data }));
    // Names are on the canvas, and can only be seen as the letters that are drawn for them.
    globalThis.letters = '';
    for (const { prototype } of [CanvasRenderingContext2D, OffscreenCanvasRenderingContext2D]) {
      const { fillText } = prototype;
      prototype.fillText = function (text, ...rest) {
        if (this.font.includes('Inter')) globalThis.letters += text;
        fillText.call(this, text, ...rest);
      };
    }
  });
  await user.launch();
  await expect.poll(() => page.evaluate('[...letters]')).toEqual(expect.arrayContaining([...'CANADA']));
  await expect(page.getByTestId('map-place')).toHaveCount(2);
  await expect(page.getByTestId('map-here')).toBeInViewport();
  await user.tap('Alert history');
  await expect(page.getByRole('heading', { name: 'Alert history' })).toBeVisible();
});

test('with the largest text on a small phone, a preview leaves its marker in sight', async ({ user, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(() => {
    const data = {
      alertsOn: false,
      alertOfferAnswered: true,
      savedPlaces: [],
      manualLocation: { name: 'Honolulu', lat: 21.31, lon: -157.86 },
    };
    localStorage.setItem('user.settings', JSON.stringify({ version: 1, data }));
  });
  await user.launch();
  // A browser has no text scale. Words here grow by at most 1.4, which is as tight as a screen that much smaller.
  await page.setViewportSize({ width: 228, height: 405 });
  await expect(page.getByTestId('tsunami-banner')).toBeVisible();
  const marker = page.getByTestId('map-marker').and(page.getByLabel(/^Tsunami from Alaska/));
  await marker.press('Enter');
  const preview = page.getByTestId('map-preview');
  await expect(preview).toBeInViewport({ ratio: 1 });
  const [card, map] = [await preview.boundingBox(), await page.getByTestId('map-screen').boundingBox()];
  expect(card.height / map.height).toBeLessThan(0.4);
  await marker.click({ trial: true });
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
