import { eventOfNews } from '@lib/catalog/newsEvent';
import { countryByName } from '@lib/geo/countries';
import { toNewsItem } from '@lib/sources/reliefweb/items';
import { DAY } from '@lib/util/time';
import { catalogOf, NOON, report } from '../../support/events';

function eventIn(country, id, type, facts) {
  const { lat, lon, code } = countryByName(country);
  return report(id, { type, country, lat, lon, footprint: { countries: [code] }, at: NOON - 2 * DAY, ...facts });
}

const EVENTS = [
  eventIn('Ghana', 'reliefweb:FL-2027-000001-GHA', 'flood', { placement: 'country', glide: 'FL-2027-000001' }),
  eventIn('Ghana', 'gdacs:accra', 'flood', { placement: 'area' }),
  eventIn('Nepal', 'gdacs:bagmati', 'flood', { placement: 'area', region: 'Bagmati' }),
  eventIn('India', 'gdacs:assam', 'flood', { placement: 'area', region: 'Assam', glide: 'FL-2027-000002' }),
  eventIn('India', 'gdacs:kerala', 'flood', { placement: 'area', region: 'Kerala' }),
  eventIn('Peru', 'gdacs:past', 'flood', { glide: 'FL-2026-000009', at: NOON - 60 * DAY }),
  eventIn('Chad', 'gdacs:later', 'flood', { glide: 'FL-2027-000009', at: NOON + DAY }),
  eventIn('Philippines', 'gdacs:typhoon', 'storm', { stormName: 'Fung-wong' }),
  eventIn('Myanmar', 'usgs:main', 'earthquake', { magnitude: 7.7, region: 'Mandalay', footprint: undefined }),
  eventIn('Myanmar', 'usgs:small', 'earthquake', { magnitude: 4.5, region: 'Mandalay', footprint: undefined }),
  eventIn('Indonesia', 'eonet:semeru', 'volcano', { title: 'Semeru Volcano, Indonesia', region: 'East Java' }),
  eventIn('Somalia', 'asap:SO', 'drought', { placement: 'country', ongoing: true, at: NOON - 60 * DAY }),
];

test.each([
  ['India', 'Appeal', 'gdacs:assam', 'Glide: FL-2027-000002-IND'],
  ['Togo', 'Regional appeal', 'reliefweb:FL-2027-000001-GHA', 'FL-2027-000001-GHA'],
  ['Philippines', 'Super Typhoon FUNG-WONG, update 2', 'gdacs:typhoon', ''],
  ['Philippines', 'Typhoon Uwan (Fung-wong)', 'gdacs:typhoon', ''],
  ['Ghana', 'Floods, flash update', 'reliefweb:FL-2027-000001-GHA', ''],
  ['Nepal', 'Rasuwa flood', 'gdacs:bagmati', 'Roads in Bagmati are cut.'],
  ['Myanmar', 'Earthquake response in Mandalay', 'usgs:main', ''],
  ['Indonesia', 'Semeru eruption', 'eonet:semeru', ''],
  ['Somalia', 'Drought update', 'asap:SO', ''],
  ['Ghana', 'Floods', undefined, 'FL-2023-000190-GHA'],
  ['Ghana', 'Recovering from the 2023 floods', undefined, ''],
  ['Ghana', 'Cholera update', undefined, 'Floods made it worse.'],
  ['Togo', 'Floods', undefined, ''],
  ['India', 'Floods', undefined, ''],
  ['Nepal', 'Floods in Karnali', undefined, ''],
  ['Peru', 'Floods', undefined, ''],
  ['Chad', 'Floods', undefined, ''],
  ['Philippines', 'Typhoon Kalmaegi', undefined, ''],
  ['Jamaica', 'Hurricane Fung-wong', undefined, ''],
  ['Myanmar', 'Mandalay earthquake, six months on', undefined, ''],
  ['Indonesia', 'Lewotobi eruption', undefined, ''],
])('a report from %s titled "%s" links to %s', async (country, title, id, html) => {
  const listed = { title, html, countries: [country], url: 'https://example.org/a', publishedMs: NOON };
  const item = toNewsItem({ ...listed, publishers: [], topics: ['Flood'] });
  expect(eventOfNews(await catalogOf(EVENTS), item)?.id).toBe(id);
});
