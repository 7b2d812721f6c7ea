import { candidatesFor } from '@lib/catalog/searchIndex';
import { readQuery } from '@lib/catalog/searchQuery';
import { report } from '../../support/events';

const quake = (id, title, lat, lon) => report(`usgs:${id}`, { title, lat, lon, magnitude: 3 });
const events = [
  quake('ridgecrest', 'M 3.0 · Ridgecrest', 35.6, -117.7),
  quake('chiba', 'M 3.0 · Chiba', 35.6, 140.2),
  quake('ridge', 'M 3.0 · Reykjanes Ridge', 58, -32),
  quake('trona', 'M 3.0 · Trona', 35.8, -117.4),
];

test.each([
  ['ridg', 'ridgecrest ridge trona'],
  ['tron', 'ridgecrest trona'],
  ['japan', 'chiba'],
  ['tokyo', 'chiba'],
  ['floods', ''],
])('%j reads only the cells of %j, in the order of the list', async (text, expected) => {
  const candidates = await candidatesFor(readQuery(text), events, true);
  expect(candidates.map(({ sourceId }) => sourceId).join(' ')).toBe(expected);
});
