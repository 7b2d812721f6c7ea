import { expect } from '@playwright/test';
import { test } from './browserUser';

const SEARCH = 'Search for a town or city';
const stored = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('user.settings'))?.data);

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('an island’s town is saved and renamed, and keeps its name', async ({ user, page }) => {
  await user.launch({ world: 'quiet' });
  for (const label of ['Settings', /^Alerts/, 'Add a place']) await user.tap(label);
  await user.type(SEARCH, 'Maui');
  for (const label of [/^Lahaina, Hawaii/, 'Rename Lahaina']) await user.tap(label);

  await user.type('Name', '  ');
  await user.tap('Save name');
  await user.see('Type a name, such as Home.');
  await user.type('Name', 'a'.repeat(41));
  await user.see('Use 40 characters or fewer.');
  await user.type('Name', ' Mum ');
  for (const label of ['Back', 'Cancel', 'Save name', 'Rename Mum']) await user.tap(label);
  await user.type('Name', 'Dad');
  for (const label of ['Back', 'Discard']) await user.tap(label);
  await user.see('Mum');
  expect((await stored(page)).savedPlaces).toMatchObject([{ name: 'Mum', region: 'Hawaii' }]);
});

test('where nothing is found the map is offered, and the spot under its crosshair becomes where I am', async ({
  user,
  page,
}) => {
  await user.launch({ world: 'quiet' });
  await user.tap('Nearby');
  await user.type(SEARCH, '-157.8, 21.3');
  await user.see('No region found');
  await user.see(/^Latitude comes first/);
  await user.tap('Choose on the map');
  await expect(page.getByTestId('spot')).toContainText('Mali');

  const canvas = page.getByTestId('spot-map').locator('canvas');
  await canvas.hover();
  const { x, y, width, height } = await canvas.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 140, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await user.see('Far from any town');
  const name = await user.read(/^20\.\d\d° N, 3\d\.\d\d° W$/);
  await user.tap('I am here');
  await expect(page.getByRole('radio', { name, checked: true })).toBeVisible();
});

test('the map opens on the first answer, and saving leaves the search too', async ({ user, page }) => {
  await user.launch({ world: 'quiet' });
  for (const label of ['Settings', /^Alerts/, 'Add a place']) await user.tap(label);
  await user.type(SEARCH, '21.3 N 157.8 W');
  await user.see('Honolulu');
  for (const label of ['Choose on the map', 'Zoom out', 'Save this place', 'Rename Honolulu']) await user.tap(label);
  expect((await stored(page)).savedPlaces).toMatchObject([{ lat: 21.3, lon: -157.8 }]);
});
