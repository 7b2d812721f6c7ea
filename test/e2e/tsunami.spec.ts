import { expect } from '@playwright/test';
import { LAUNCH_TIME } from '../acceptance/checks';
import { caribbeanTsunami, twoTsunamis } from '../standins/providers/tsunamiStories';
import { HAS_RECORDINGS, startScenes } from '../support/sceneServer';
import { test } from './browserUser';

const HONOLULU = { name: 'Honolulu', lat: 21.31, lon: -157.86 };
const START_MS = Date.parse(LAUNCH_TIME);

const alertsOnFor = (page, manualLocation, ...savedPlaces) =>
  page.addInitScript((data) => localStorage.setItem('user.settings', JSON.stringify({ version: 1, data })), {
    alertsOn: true,
    alertOfferAnswered: true,
    enabledSources: ['ptwc', 'ntwc'],
    manualLocation,
    savedPlaces,
  });

/** Launches into a story, and gives a function that moves it on to one of its minutes. */
async function play(story, user, page) {
  await page.clock.install();
  await user.launch({ world: 'quiet' });
  await page.evaluate((bulletins) => (standIns.world.data.tsunami = { bulletins }), story(START_MS));
  return async (minute) => page.clock.fastForward(START_MS + minute * 60_000 - (await page.evaluate('standIns.now()')));
}

test('the sample tsunami leads from the banner to the coast, its bulletin and its quake, offline too', async ({
  user,
  page,
}) => {
  await user.launch();
  await user.tap('Turn on alerts');
  await user.type('Search for a town or city', 'honolulu');
  await user.tap(/^Honolulu, Hawaii/);
  await user.launch({ offline: true });
  for (const tab of ['Explore', 'Nearby', 'News', 'Watchlist', 'Map']) {
    await user.tap(tab);
    await user.see('Tsunami Warning for Honolulu');
  }
  await page.getByTestId('tsunami-banner').click();
  await user.see('Sample data');
  await user.see(/^First wave .* HST$/);
  await expect(page.getByTestId('your-coast')).toContainText(/In \d+h \d+m/);
  await user.tap(/^Raised from Watch/);
  await user.see('Bulletin 2');
  await user.see('Instructions from PTWC');
  await page.getByText('HILO', { exact: true }).scrollIntoViewIfNeeded();
  await expect(page.getByText(/^\d+ [AP]M \d\d\/\d\d$/).nth(4)).toBeInViewport({ ratio: 1 });
  await user.tap('Previous bulletin');
  await user.see('Bulletin 1');
  await user.tap('Next bulletin');
  await user.see('Bulletin 2');
  await user.tap('Back');
  await user.see('Deep-sea buoys');
  await user.tap(/^M 8\.6/, 'event-row');
  await user.tap('Tsunami risk, See bulletins');
  await user.see('In force now');
});

test('a coast that neither center serves says so as it is chosen, and hiding tsunamis asks first', async ({ user }) => {
  await user.launch({ world: 'quiet' });
  await user.tap('Settings');
  await user.toggle('Tsunami');
  await user.see('Coast alerts will stop');
  await user.tap('Switch off');
  await user.see('Off, so its coast alerts have stopped');
  await user.tap(/^Alerts/);
  await user.tap('Add a place');
  await user.type('Search for a town or city', 'phuket');
  await user.tap(/^Phuket/);
  await user.see('Terrawake cannot warn Phuket of tsunamis');
});

test('a Caribbean tsunami is followed to its end, where Puerto Rico has levels of its own', async ({ user, page }) => {
  await alertsOnFor(
    page,
    { name: 'Puerto Plata', lat: 19.79, lon: -70.69 },
    { name: 'San Juan', lat: 18.47, lon: -66.11 },
  );
  const at = await play(caribbeanTsunami, user, page);
  await at(5);
  await user.see('Tsunami Warning for San Juan');
  await at(10);
  await user.see(/^First wave in 2\dm\. Warning for San Juan\.$/);
  await expect(page.getByTestId('tsunami-banner')).toHaveAccessibleName(/^Tsunami Threat for Puerto Plata/);
  await page.getByTestId('tsunami-banner').dispatchEvent('click');
  await expect(page.getByTestId('your-coast')).toHaveText([
    /Puerto Plata.*Hazardous waves.* AST/,
    /San Juan.*Warning.* AST/,
  ]);
  await page.evaluate(() => {
    window.sent = [];
    window.open = (url) => sent.push(String(url));
    navigator.share = async ({ text }) => sent.push(text);
  });
  await user.tap('Open source page');
  await user.tap('Share');
  await expect
    .poll(() => page.evaluate('sent'))
    .toEqual(Array(2).fill(expect.stringMatching(/\/1\/WECA41\/WECA41\.txt$/)));
  await at(100);
  await expect(page.getByTestId('your-coast')).toHaveText([/Waves of 1 to 3 m/, /Advisory.*Lowered from Warning/]);
  await at(160);
  await user.see(/^The alert for this coast has ended/);
  await expect(page.getByTestId('your-coast')).toHaveText([/Puerto Plata/]);
  await expect(page.getByText('In force now').locator('..')).not.toContainText('Puerto Rico');
  await at(220);
  await user.see(/^The warning centers have ended every alert/);
  await expect(page.getByTestId('tsunami-banner')).toHaveCount(0);
});

test('two tsunamis at once are followed apart, and the end of one is not the end of the other', async ({
  user,
  page,
}) => {
  await alertsOnFor(page, HONOLULU, { name: 'Valparaíso', lat: -33.05, lon: -71.62 });
  const at = await play(twoTsunamis, user, page);
  const banner = page.getByTestId('tsunami-banner');
  await at(10);
  await expect(banner).toHaveAccessibleName(/^Tsunami Warning for Honolulu\..* in 4h \d+m\.$/);
  await at(60);
  await expect(banner).toHaveAccessibleName(/^Tsunami Warning for Honolulu\..*m\. Threat for Valparaíso\.$/);
  await at(400);
  await expect(banner).toHaveAccessibleName(/^Tsunami Watch for Honolulu\..* Threat for Valparaíso\.$/);
  await at(430);
  const unreadable = 'A newer bulletin could not be read. Open PTWC bulletin 2';
  await user.see(unreadable);
  await banner.dispatchEvent('click');
  await user.see(/^Tsunami from .*Chile/);
  await expect(page.getByTestId('your-coast').first()).toContainText(unreadable);
  await at(520);
  await user.see(/^The warning centers have ended every alert/);
  await expect(banner).toHaveCount(0);
});

test('the screens follow Honolulu through the recorded Kamchatka tsunami', async ({ user, page }) => {
  test.skip(!HAS_RECORDINGS, 'The recordings are not beside the checkout');
  const { originOf, stop } = await startScenes();
  await alertsOnFor(page, HONOLULU);
  try {
    for (const [time, banner, toast] of [
      ['29T23:40', /^Tsunami Watch/, /^Tsunami Watch for Honolulu/],
      ['30T00:50', /^Tsunami Warning/, /^Tsunami Warning for Honolulu/],
      ['30T01:30', /^Tsunami Warning/, undefined],
      ['30T08:45', /^Tsunami Advisory/, /^Lowered to Tsunami Advisory/],
      ['30T19:05', undefined, /^Tsunami Advisory ended/],
    ]) {
      await page.goto(`/?origin=${originOf(`kamchatka@2025-07-${time}Z`)}&now=2025-07-${time}Z`);
      const clock = await page.evaluate(
        (now) => new Date(now).toLocaleTimeString('en-US', { timeStyle: 'short' }),
        `2025-07-${time}Z`,
      );
      await user.see(`Updated ${clock}`);
      for (const [testId, name] of [
        ['toast', toast],
        ['tsunami-banner', banner],
      ]) {
        await (name
          ? expect(page.getByTestId(testId)).toHaveAccessibleName(name)
          : expect(page.getByTestId(testId)).toHaveCount(0));
      }
    }
  } finally {
    stop();
  }
});
