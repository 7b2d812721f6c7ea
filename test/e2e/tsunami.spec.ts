import { expect } from '@playwright/test';
import { HAS_RECORDINGS, startScenes } from '../support/sceneServer';
import { test } from './browserUser';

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
  await user.see(/^First wave .* · in \d+h \d+m$/);
  await user.tap(/^Raised from Watch/);
  await user.see('Official text');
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

test('the screens follow Honolulu through the recorded Kamchatka tsunami', async ({ user, page }) => {
  test.skip(!HAS_RECORDINGS, 'The recordings are not beside the checkout');
  const { originOf, stop } = await startScenes();
  const settings = {
    alertsOn: true,
    alertOfferAnswered: true,
    enabledSources: ['ptwc', 'ntwc'],
    manualLocation: { name: 'Honolulu', lat: 21.31, lon: -157.86 },
  };
  await page.addInitScript(
    (data) => localStorage.setItem('user.settings', JSON.stringify({ version: 1, data })),
    settings,
  );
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
