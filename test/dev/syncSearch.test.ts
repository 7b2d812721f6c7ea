import { biggestOf } from '@lib/catalog/biggest';
import { DAY } from '@lib/util/time';
import { describeRecorded } from '../support/recordings';
import { installsOnScenes } from '../support/syncCommand';

const ORDINARY = 'ordinary@2026-07-20T14:20Z';
const KAMCHATKA = 'kamchatka@2025-07-30T01:15Z';
const CYCLONES = 'cyclones@2026-08-22T18:45Z';

describeRecorded('Explore on the recorded scenes', () => {
  const install = installsOnScenes();
  const sync = (...flags) => install('--sources', 'usgs,ptwc,nws,gdacs,usdm')(...flags);

  test.each([
    ['japan', KAMCHATKA, /^Tsunami from Kamchatka/],
    ['Las Vegas', ORDINARY, /^Extreme Heat Warning/],
    ['mexico', ORDINARY, /^M 7.3 · Chiapas/],
    ['naha', CYCLONES, /^Typhoon Saudel/],
  ])('--search %s', async (text, scene, title) => {
    expect((await sync(scene, '--search', text)).events[0].title).toMatch(title);
  });

  test.each([
    [ORDINARY, ['M 7.3 · Chiapas, Mexico', 'M 5.5 · Junin, Peru']],
    [KAMCHATKA, ['Tsunami from Kamchatka, Russia', 'M 8.8 · Kamchatka, Russia', 'M 5.2 · Macquarie Island region']],
    [CYCLONES, ['Typhoon Saudel', 'Drought in Ethiopia, Kenya and Somalia', 'Hurricane Lala']],
  ])('the biggest of %s', async (scene, titles) => {
    const biggest = biggestOf((await sync(scene)).events, Date.parse(scene.split('@')[1]) - 7 * DAY);
    expect(biggest.slice(0, titles.length).map(({ title }) => title)).toEqual(titles);
  });
});
