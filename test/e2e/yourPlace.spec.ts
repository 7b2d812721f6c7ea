import { expect } from '@playwright/test';
import { test } from './browserUser';

test.use({ geolocation: { latitude: 19.72, longitude: -155.08 }, permissions: ['geolocation'] });

test('a place is shown the message for its own area, starred or not, and other areas under their names', async ({
  user,
  page,
}) => {
  await user.launch({ world: 'quiet' });
  await user.tap('Nearby');
  await user.outside(({ world, now }) => {
    const warning = {
      event: 'Winter Storm Warning',
      severity: 'Severe',
      vtec: 'PHFO.WS.W.0001',
      endsMs: now() + 3_600_000,
    };
    world.data.nws.alerts.push(
      {
        ...warning,
        counties: ['15009 Maui, HI'],
        zones: ['HIZ022 Haleakala Summit'],
        sentMs: now() - 60_000,
        description: 'Ice on Haleakala. '.repeat(430),
        instruction: 'Keep off the crater road.',
      },
      {
        ...warning,
        counties: ['15001 Hawaii, HI'],
        zones: ['HIZ028 Big Island Summits'],
        sentMs: now() - 120_000,
        description: 'Snow on Mauna Kea. '.repeat(20),
        instruction: 'Put off any climb.',
      },
    );
  });
  await user.refresh();
  await user.tap(/^Winter Storm Warning.*In parts of Hawaii County, Until/, 'event-row');

  const card = page.getByTestId('your-place');
  const ownMessage = /In parts of Hawaii County: Big Island Summits.*Put off any climb.*Snow on Mauna Kea/;
  await expect(card).toContainText(ownMessage);
  await expect(page.getByText(/crater road|Ice on Haleakala/)).toHaveCount(0);

  await user.tap('Add to watchlist');
  await expect(page.getByLabel('Remove from watchlist')).toBeVisible();
  await expect(card).toContainText(ownMessage);
  await user.tap(/^Haleakala Summit, Until/);
  await user.see('Keep off the crater road.');
});
