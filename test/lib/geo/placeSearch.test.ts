import { whereabouts } from '@lib/geo/place';
import { loadTownIndex, OTHER_NAMES, searchTowns } from '@lib/geo/placeSearch';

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
  ['Bombay', 'Mumbai', 'IN'],
  ['calcutta', 'Kolkata', 'IN'],
  ['Madras, India', 'Chennai', 'IN'],
  ['Saigon', 'Ho Chi Minh City', 'VN'],
  ['Kiev', 'Kyiv', 'UA'],
  ['Cologne', 'Köln', 'DE'],
  ['Koeln', 'Köln', 'DE'],
  ['München', 'Munich', 'DE'],
  ['muenchen', 'Munich', 'DE'],
  ['Duesseldorf', 'Düsseldorf', 'DE'],
  ['Aarhus', 'Århus', 'DK'],
  ['Wien', 'Vienna', 'AT'],
  ['Roma', 'Rome', 'IT'],
  ['Lisboa', 'Lisbon', 'PT'],
  ['Geneva', 'Genève', 'CH'],
  ['N.Y.C.', 'New York City', 'US'],
  ['Peking', 'Beijing', 'CN'],
])('"%s" finds %s first', async (text, name, countryCode) => {
  expect((await search(text))[0]).toMatchObject({ name, countryCode });
});

test.each(['portland, maine', 'portland me'])('"%s" narrows to the state', async (text) => {
  expect((await search(text)).map(whereabouts)).toEqual(['Maine, United States']);
});

test.each(Object.entries(OTHER_NAMES))('%s is found by each of its other names', async (name, others) => {
  for (const other of others) expect((await search(other)).map((town) => town.name)).toContain(name);
});

test('a namesake does not share a city’s other names', async () => {
  expect((await search('napoli')).map(({ countryCode }) => countryCode)).toEqual(['IT']);
});

test('a prefix lists the largest first', async () => {
  expect((await search('portlan')).slice(0, 2).map(({ region }) => region)).toEqual(['Oregon', 'Maine']);
});

test.each(['', '  ', ',.', 'qqqq', 'portland, japan'])('"%s" finds nothing', async (text) => {
  expect(await search(text)).toEqual([]);
});
