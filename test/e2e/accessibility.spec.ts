import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { TOUCH_TARGET } from '../../theme/tokens';
import { ON_SCREEN, test } from './browserUser';

const ROLES = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox', 'slider'];
const CONTROLS = ['a', 'button', 'input', ...ROLES.map((role) => `[role="${role}"]`)].join();

// Contrast cannot be measured halfway through a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.slow();

async function audit(page, screen) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(grave, `axe on ${screen}`).toEqual([]);

  const controls = await page
    .locator(CONTROLS)
    .and(page.locator(ON_SCREEN))
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: (element.ariaLabel ?? element.textContent).trim(),
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  expect(controls, `controls on ${screen}`).not.toEqual([]);
  const unfit = controls.filter(({ name, size }) => !/\w/.test(name) || size < TOUCH_TARGET);
  expect.soft(unfit, `nameless or small controls on ${screen}`).toEqual([]);
}

/** Taps each label in turn and audits where it leads. */
async function tour({ user, page }, labels) {
  for (const label of labels) {
    await user.tap(label);
    if (label !== 'Back') await audit(page, label);
  }
}

test('the map, its preview and the first-run offer are accessible', async ({ user, page }) => {
  await user.launch({ arrange: ({ world }) => (world.faults.eonet = 500) });
  await expect(page.getByTestId('map-marker').first()).toBeAttached();
  await audit(page, 'the map');
  await page.getByTestId('map-marker').first().dispatchEvent('click');
  await expect(page.getByTestId('map-preview')).toBeVisible();
  await audit(page, 'the preview');
});

test('an earthquake’s sheet, place search and a tsunami’s sheet are accessible', async ({ user, page }) => {
  await user.launch();
  await tour({ user, page }, ['Turn on alerts']);
  await user.type('Search for a town or city', 'honolulu');
  await user.see('Honolulu');
  await audit(page, 'place search');
  await user.tap(/^Honolulu, Hawaii/);
  await user.launch();
  await tour({ user, page }, ['Nearby']);
  await page.getByTestId('tsunami-banner').click();
  await user.see('In force now');
  await audit(page, 'a tsunami’s sheet');
  await user.tap(/^M 8\.6/, 'event-row');
  await user.see('Impact radius');
  await audit(page, 'an earthquake’s sheet');
});

test('the lists and the reader are accessible, full and empty', async ({ user, page }) => {
  await user.launch();
  await tour({ user, page }, ['Nearby', 'Watchlist', 'Explore']);
  await user.tap(/^M 8\.6/, 'event-row');
  await user.tap('Add to watchlist');
  await user.closeSheet();
  await tour({ user, page }, ['Watchlist', 'News']);
  await user.tap(/./, 'news-row');
  await audit(page, 'a report');
  await tour({ user, page }, ['Back', 'Alerts', /^Tsunami Warning/]);
});

test('Explore’s changes, orders and place results are accessible', async ({ user, page }) => {
  await user.launch();
  await user.tap('Explore');
  await tour({ user, page }, ['Sorted by severity']);
  await user.outside(({ world, now }) =>
    world.data.usgs.quakes.push({ id: 'us1', mag: 7, lat: 0, lon: 99, timeMs: now() }),
  );
  await user.refresh();
  await tour({ user, page }, [/^1 new/]);
  await user.type(/^Search region/, 'bangladesh');
  await user.see(/^Bangladesh: \d/);
  await audit(page, 'a place’s results');
});

test('Settings, Sources and About are accessible', async ({ user, page }) => {
  await user.launch({ arrange: ({ world }) => (world.faults.eonet = 500) });
  await tour({ user, page }, ['Settings', /^Sources/, 'Back', /^About/, 'Licences', 'Back', /^Erase all data/]);
});

test('choosing on the map and renaming are accessible', async ({ user, page }) => {
  await user.launch({ world: 'quiet' });
  for (const label of ['Settings', /^Alerts/, 'Add a place']) await user.tap(label);
  await tour({ user, page }, ['Choose on the map', 'Save this place', /^Rename /]);
  await user.type('Name', ' ');
  await tour({ user, page }, ['Save name']);
});

test('the Alerts pages are accessible', async ({ user, page }) => {
  await user.launch();
  await user.tap('Settings');
  const pages = [/^By hazard type/, 'Add a place', 'Alert history', 'Self-check'];
  await tour({ user, page }, [/^Alerts/, ...pages.flatMap((label) => [label, 'Back'])]);
});
