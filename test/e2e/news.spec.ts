import { expect } from '@playwright/test';
import { test } from './browserUser';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a report is found by a search, shared, and leads to its event', async ({ user, page }) => {
  await user.launch();
  await user.tap('News');
  await user.type('Search news', 'atlantis');
  await user.see('No reports match');
  await user.type('Search news', 'floods in ghana');
  await user.eventually(async () => expect(await user.labelsOf('news-row')).toHaveLength(1));
  await user.tap(/^Ghana/, 'news-row');
  await user.tap('Share');
  await user.see('Copied, ready to paste');
  expect(await page.evaluate('navigator.clipboard.readText()')).toMatch(/^Ghana: White Volta.+ UTC\.\nhttps:/);
  await user.tap(/in Ghana/, 'event-row');
  for (const text of ['Began', /^Wind \d+ km\/h$/]) await user.see(text);
});

test('a Green alert is drawn in green', async ({ user, page }) => {
  await user.launch();
  await user.tap('News');
  await user.type('Search news', 'gdacs green');
  await user.tap('See matching alerts');
  await expect(page.getByText('Green alert', { exact: true }).first()).toHaveCSS('color', 'rgb(74, 222, 128)');
});
