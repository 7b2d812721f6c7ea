import { expect } from '@playwright/test';
import { test } from './browserUser';

test.use({ geolocation: { latitude: 19.72, longitude: -155.08 }, permissions: ['geolocation'] });

const HONOLULU = { name: 'Honolulu', lat: 21.31, lon: -157.86 };
const LISBON = { name: 'Lisbon', lat: 38.72, lon: -9.14 };

const startWith = (page, settings) =>
  page.addInitScript((data) => localStorage.setItem('user.settings', JSON.stringify({ version: 1, data })), {
    alertsOn: false,
    alertOfferAnswered: true,
    ...settings,
  });

test('Nearby measures from the device’s position, within the chosen radius and in the chosen units', async ({
  user,
}) => {
  const distancesIn = async (unit) =>
    (await user.labelsOf('event-row')).flatMap((label) => label.match(`(\\d+) ${unit} `)?.[1] ?? []).map(Number);
  const count = async () => parseInt(await user.read(/^\d+ events? within$/), 10);

  await user.launch();
  await user.tap('Nearby');
  const withinDefault = await count();
  await user.outside(({ world, now }) =>
    world.data.usgs.quakes.push({ id: 'us1', mag: 4.5, lat: 17.92, lon: -155.08, timeMs: now() - 60_000 }),
  );
  await user.refresh();
  await user.eventually(async () => expect(await count()).toBe(withinDefault + 1));

  await user.tap('100 km');
  expect(await count()).toBeLessThanOrEqual(withinDefault);
  const km = await distancesIn('km');
  expect(km).not.toEqual([]);
  expect(km).toEqual([...km].sort((a, b) => a - b));
  expect(Math.max(...km)).toBeLessThanOrEqual(100);

  for (const label of ['Map', 'Settings', 'Miles and Fahrenheit', 'Back', 'Nearby']) await user.tap(label);
  await user.see('62 mi');
  const [nearestMiles] = await distancesIn('mi');
  expect(Math.abs(nearestMiles - km[0] / 1.609)).toBeLessThan(1);
});

test('an empty Nearby is not shown as calm while a source is loading or has failed', async ({ user, page }) => {
  await page.addInitScript(() => (globalThis.arrangeStandIns = ({ world }) => (world.faults.usgs = 'hang')));
  await page.goto('/?world=quiet');
  await user.tap('Nearby');
  await expect(page.getByTestId('nearby').getByLabel('Loading events')).toBeVisible();
  await user.see('Checking what reaches Hilo…');
  await user.eventually(() => user.see(/^USGS .* This list may be incomplete\.$/));
  await user.see(/^The sources that answered place no event/);
  await user.see('Hilo is only partly checked');
});

test('with nothing to show, Nearby says what was checked and what it lacks, and offline that it cannot tell', async ({
  user,
  page,
}) => {
  await user.launch({ world: 'quiet' });
  await user.tap('Nearby');
  await user.see('Nothing is known to reach Hilo');
  await expect(page.getByTestId('place-check')).toContainText(/not an all-clear.*Weather warnings NWSJust now/);
  await user.see(/^Local evacuation orders.* are not among Terrawake’s sources\.$/);

  await user.launch({ world: 'quiet', offline: true });
  await user.tap('Nearby');
  await user.see('Cannot check Hilo while offline');
  await user.seeNo(/^Nothing is known/);
});

test('many warnings fold behind the worst three, and a hidden type is said to be hidden', async ({ user }) => {
  await user.launch({ world: 'quiet' });
  await user.tap('Nearby');
  await user.outside(({ world, now }) => {
    const area = { counties: ['15001 Hawaii, HI'], sentMs: now() - 60_000, endsMs: now() + 3_600_000 };
    world.data.nws.alerts.push(
      { ...area, event: 'Flood Advisory', severity: 'Minor', vtec: 'PHFO.FA.Y.0001' },
      { ...area, event: 'Wind Advisory', severity: 'Moderate', vtec: 'PHFO.WI.Y.0001' },
      { ...area, event: 'Tornado Warning', severity: 'Extreme', vtec: 'PHFO.TO.W.0001' },
      { ...area, event: 'Winter Storm Warning', severity: 'Severe', vtec: 'PHFO.WS.W.0001' },
    );
  });
  await user.refresh();
  const titles = async () => (await user.labelsOf('reaching')).map((label) => label.split(',')[0]);
  const worst = ['Tornado Warning', 'Winter Storm Warning', 'Wind Advisory'];
  await expect.poll(titles).toEqual(worst);
  await user.tap('Show 1 more for Hilo');
  await expect.poll(titles).toEqual([...worst, 'Flood Advisory']);

  for (const label of ['Map', 'Settings']) await user.tap(label);
  await user.toggle('Flood');
  for (const label of ['Back', 'Nearby']) await user.tap(label);
  await user.see('Hidden in Settings: Flood.');
  await expect.poll(titles).toEqual(worst);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('each saved place has a chip, and a tsunami from far away leads its page', async ({ user, page }) => {
    await startWith(page, { savedPlaces: [LISBON, HONOLULU] });
    await user.launch();
    await user.tap('Nearby');
    await user.see(/^Portugal’s own weather and tsunami warnings .* neither warning center writes for it/);

    await user.tap('Honolulu');
    await user.see('Reaches Honolulu');
    await expect(page.getByTestId('place-check')).toHaveCount(0);
    await user.tap(/^Tsunami Warning, Extreme at Honolulu, Go to high ground/, 'reaching');
    await expect(page.getByTestId('your-coast').first()).toBeVisible();
  });

  test('a place that is added, or set as where I am, is the one shown', async ({ user, page }) => {
    async function pick(control, town) {
      await user.tap(control);
      await user.type('Search for a town or city', town);
      await user.tap(new RegExp(`^${town}, `));
      await user.see(`Nothing is known to reach ${town}`);
      await expect(page.getByRole('radio', { name: town, checked: true })).toBeInViewport({ ratio: 0.9 });
    }
    const others = ['Aldeia Velha', 'Aldeia Nova'].map((name, index) => ({ name, lat: 40 + index, lon: -7.5 }));
    await startWith(page, { savedPlaces: [LISBON, HONOLULU, ...others] });
    await user.launch({ world: 'quiet' });
    await user.tap('Nearby');
    await pick('Add a place', 'Naha');
    await user.seeNo('Add');
    await pick('Set where I am', 'Denver');
    await pick('Change where I am', 'Memphis');
  });
});
