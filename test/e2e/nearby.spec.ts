import { expect } from '@playwright/test';
import { test } from './browserUser';

test.use({ geolocation: { latitude: 19.72, longitude: -155.08 }, permissions: ['geolocation'] });

test('Nearby measures from the device’s position, within the chosen radius and in the chosen units', async ({
  user,
}) => {
  const distancesIn = async (unit) =>
    (await user.labelsOf('event-row')).flatMap((label) => label.match(`(\\d+) ${unit} `)?.[1] ?? []).map(Number);
  const count = async (radius) => parseInt(await user.read(new RegExp(`within ${radius} of Hilo`)), 10);

  await user.launch();
  await user.tap('Nearby');
  const withinDefault = await count('500 km');
  await user.outside(({ world, now }) =>
    world.data.usgs.quakes.push({ id: 'us1', mag: 4.5, lat: 17.92, lon: -155.08, timeMs: now() - 60_000 }),
  );
  await user.refresh();
  await user.eventually(async () => expect(await count('500 km')).toBe(withinDefault + 1));

  await user.tap('100 km');
  expect(await count('100 km')).toBeLessThanOrEqual(withinDefault);
  const km = await distancesIn('km');
  expect(km).not.toEqual([]);
  expect(km).toEqual([...km].sort((a, b) => a - b));
  expect(Math.max(...km)).toBeLessThanOrEqual(100);

  for (const label of ['Map', 'Settings', 'Miles and Fahrenheit', 'Back', 'Nearby']) await user.tap(label);
  await user.see(/within 62 mi of Hilo/);
  const [nearestMiles] = await distancesIn('mi');
  expect(Math.abs(nearestMiles - km[0] / 1.609)).toBeLessThan(1);
});

test('an empty Nearby is not shown as calm while a source is loading or has failed', async ({ user, page }) => {
  await page.addInitScript(() => (globalThis.arrangeStandIns = ({ world }) => (world.faults.usgs = 'hang')));
  await page.goto('/?world=quiet');
  await user.tap('Nearby');
  await expect(page.getByTestId('nearby').getByLabel('Loading events')).toBeVisible();
  await user.eventually(() => user.see(/^USGS .* This list may be incomplete\.$/));
  await user.see(/^The sources that answered report nothing/);
});
