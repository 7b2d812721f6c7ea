import { expect } from '@playwright/test';
import { test } from './browserUser';

const SEARCH = 'Search region, country or title';

test('the biggest disasters are on the first screen, follow the chips and open', async ({ user, page }) => {
  await user.launch();
  await user.tap('Explore');
  await user.see('Biggest in 7 days');
  const cards = page.getByTestId('biggest-card');
  await expect(cards.first()).toHaveAccessibleName(/^Tsunami from .*Warning in force/);
  await expect(cards.nth(1)).toBeInViewport({ ratio: 1 });
  await expect(cards).toHaveCount(3);
  await page.getByTestId('biggest').evaluate((strip) => (strip.scrollLeft = strip.scrollWidth));
  await expect(cards).toHaveCount(8);

  await user.tap('Earthquake');
  await expect(cards.first()).toBeInViewport({ ratio: 1 });
  await user.tap(/^M 8\.6/, 'biggest-card');
  await user.see('Impact radius');
});

test('what is new is counted, marked and listed, also after a relaunch', async ({ user, page }) => {
  await user.launch({ world: 'quiet' });
  await user.tap('Explore');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('user.last-look'))).toContain('usgs');
  await expect(page.getByTestId('changes')).toHaveCount(0);

  await user.launch({
    world: 'quiet',
    arrange: ({ world, now }) =>
      [6.4, 4.4].forEach((mag, index) =>
        world.data.usgs.quakes.push({ id: `us${index}`, mag, lat: index * 20, lon: 100, timeMs: now() }),
      ),
  });
  await user.tap('Explore');
  await user.refresh();
  await user.tap(/^1 new, Severe or extreme, since 12:0/);
  await user.see('Since you last looked');
  await expect.poll(() => user.labelsOf('event-row')).toEqual([expect.stringMatching(/^M 6\.4.*, New, /)]);
  await user.tap('Mark all as seen');
  await expect.poll(() => user.labelsOf('event-row')).toEqual(Array(2).fill(expect.not.stringContaining('New')));
  await expect(page.getByTestId('changes')).toHaveCount(0);
});

test('the list sorts by newest, and by nearest once there is a place', async ({ user }) => {
  await user.launch({
    world: 'quiet',
    arrange: ({ world, now }) =>
      [
        [4.9, 9, 10],
        [4.5, 1, 5],
        [4.1, 5, 14],
      ].forEach(([mag, hours, lat]) =>
        world.data.usgs.quakes.push({ id: `us${lat}`, mag, lat, lon: 121, timeMs: now() - hours * 3_600_000 }),
      ),
  });
  const rowsAre = (...labels) =>
    expect.poll(() => user.labelsOf('event-row')).toEqual(labels.map((label) => expect.stringMatching(label)));
  for (const label of ['Explore', 'Sorted by severity', 'Newest']) await user.tap(label);
  await rowsAre(/^M 4\.5/, /^M 4\.1/, /^M 4\.9/);

  for (const label of ['Sorted by newest', 'Nearest']) await user.tap(label);
  await user.type(/^Search for a/, 'manila');
  await user.tap(/^Manila, /);
  await rowsAre(/^M 4\.1.* 67 km/, /^M 4\.9.* 512 km/, /^M 4\.5.* 1,068 km/);
});

test('a place’s results open with a summary, and a miss offers a way back', async ({ user }) => {
  await user.launch();
  await user.tap('Explore');
  await user.type(SEARCH, ' HAWAIʻI ');
  await user.see(/^Hawaii: 1 tsunami, /);
  await user.seeNo('Biggest in 7 days');
  await expect.poll(async () => (await user.labelsOf('event-row'))[0]).toMatch(/^Tsunami from/);

  await user.type(SEARCH, 'qqqq');
  await user.see('No region found');
  await user.tap('Start over');
  await user.see('Trending');

  await user.type(SEARCH, 'bangladesh');
  await user.tap(/Relief report/);
  await user.see('Open the original');
});
