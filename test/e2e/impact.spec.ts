import { expect } from '@playwright/test';
import { test } from './browserUser';

const savePlaces = (page, savedPlaces) =>
  page.addInitScript(
    (record) => localStorage.setItem('user.settings', record),
    JSON.stringify({ version: 2, data: { alertsOn: false, alertOfferAnswered: true, savedPlaces } }),
  );

async function open(user, words, label) {
  await user.tap('Explore');
  await user.type(/^Search/, words);
  await user.tap(label);
}

const LISBON = { name: 'Lisbon', lat: 38.72, lon: -9.14 };

test('a quake tells the shaking at each place, who felt it, what to do and what followed', async ({ user, page }) => {
  await savePlaces(page, [
    LISBON,
    { name: 'Unalaska', lat: 53.87, lon: -166.54 },
    { name: 'Sand Point', lat: 55.34, lon: -160.5 },
  ]);
  await user.launch();
  await open(user, 'earthquake alaska', /^M 8\.6/);

  await expect(page.getByTestId('your-place')).toContainText(/Sand Point.*USGS ShakeMap.*Unalaska: \w+ shaking/);
  await user.see(/^Shaking not known · [\d,]+ km away$/);
  await user.see(/^1h ago · .*[AP]M there$/);
  await user.see('2,400 people in very strong shaking or worse');
  await user.see('USGS estimate · 612 felt reports');
  await user.see('USGS red alert, for the shaking alone');

  await user.seeNo(/^Drop to your hands and knees/);
  await user.tap(/^What to do/);
  await user.see(/^Drop to your hands and knees/);
  await user.see('Based on guidance from Ready.gov');

  await user.tap('4 aftershocks, the largest M 6.1');
  await page
    .getByTestId('aftershocks')
    .getByLabel(/^M 6\.1/)
    .click();
  await user.tap(/^Aftershock of M 8\.6.*24m later/);
  await user.see('USGS estimate · 612 felt reports');
});

test('a cyclone whose forecast fails says so, and tells the wind at each place after a retry', async ({
  user,
  page,
}) => {
  await savePlaces(page, [LISBON, { name: 'Baguio', lat: 16.41, lon: 120.6 }]);
  await user.launch({
    arrange({ world }) {
      // The stand-in cannot draw this track, so the request for it fails while the lists stay good.
      const storm = world.data.gdacs.alerts.find(({ name }) => name?.startsWith('MARILAG'));
      const { track } = storm;
      storm.track = [null];
      globalThis.mendForecast = () => void (storm.track = track);
    },
  });
  await open(user, 'marilag', /^Typhoon Marilag/);

  await user.see('Forecast unavailable');
  await user.see(/^Wind not known/);
  await user.outside(() => globalThis.mendForecast());
  await user.tap('Retry the forecast');

  await expect(page.getByTestId('your-place')).toContainText(
    /Baguio.*Winds over 120 km\/h possible.*Strong wind may start on \w+day.*Closest about \d+ km.*Baguio time/,
  );
  await user.see('Far from the forecast track');
  await user.see(/^Advisory 3h ago · moving (north)?west$/);
  await user.see('Highest wind, past or forecast');
  await user.see('2.3 million');
  await user.seeNo(/unavailable$/);
});
