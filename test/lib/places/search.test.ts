import { whereabouts } from '@lib/places/place';
import { loadTownIndex, searchTowns } from '@lib/places/search';

const search = async (text) => searchTowns(await loadTownIndex(), text);

test.each([
  ['sao paulo', 'São Paulo', 'BR'],
  ['ZURICH ', 'Zürich', 'CH'],
  ['st louis', 'St. Louis', 'US'],
  ['Saint Louis', 'St. Louis', 'US'],
  ['port vila', 'Port-Vila', 'VU'],
  ['new york', 'New York City', 'US'],
  ['washington dc', 'Washington, D.C.', 'US'],
  ["st. john's", "St. John's", 'CA'],
  ['kyiv', 'Kyiv', 'UA'],
  ['mexico city', 'Mexico City', 'MX'],
  ['quebec city', 'Québec', 'CA'],
  ['hagatna', 'Hagåtña', 'GU'],
  ['köln', 'Köln', 'DE'],
  ['cape town', 'Cape Town', 'ZA'],
  ['paris, usa', 'Paris', 'US'],
])('"%s" finds %s first', async (text, name, countryCode) => {
  expect((await search(text))[0]).toMatchObject({ name, countryCode });
});

test.each(['portland, maine', 'portland me'])('"%s" narrows to the state', async (text) => {
  expect((await search(text)).map(whereabouts)).toEqual(['Maine, United States']);
});

test('a prefix lists the largest first', async () => {
  expect((await search('portlan')).slice(0, 2).map(({ region }) => region)).toEqual(['Oregon', 'Maine']);
});

test.each(['', '  ', ',.', 'qqqq', 'portland, japan'])('"%s" finds nothing', async (text) => {
  expect(await search(text)).toEqual([]);
});
