import { statSync } from 'node:fs';
import { townsBeginning } from '@lib/geo/gazetteer';
import { whereabouts } from '@lib/geo/place';
import { searchPlaces } from '@lib/geo/placeSearch';
import { keyOf } from '@lib/geo/spelling';
import { REGION_ALIASES, REGION_CODES } from '../../../dev/assets/geo/areaNames';
import { ISLANDS } from '../../../dev/assets/geo/islands';
import { OTHER_NAMES } from '../../../dev/assets/geo/townNames';

const search = (text) => searchPlaces(text).places;
const addresses = (text) => search(text).map((place) => `${place.name}, ${whereabouts(place)}`);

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
])('"%s" finds %s first', (text, name, countryCode) => {
  expect(search(text)[0]).toMatchObject({ name, countryCode });
});

test.each(['portland, maine', 'portland me'])('"%s" narrows to the state', (text) => {
  expect(search(text).map(whereabouts)).toEqual(['Maine, United States']);
});

test.each(Object.entries(OTHER_NAMES))('%s is found by each of its other names', (name, others) => {
  for (const other of others) expect(search(other).map((town) => town.name)).toContain(name);
});

test('a namesake does not share a city’s other names', () => {
  expect(search('napoli').map(({ countryCode }) => countryCode)).toEqual(['IT']);
});

test('a prefix lists the largest first', () => {
  expect(
    search('portlan')
      .slice(0, 2)
      .map(({ region }) => region),
  ).toEqual(['Oregon', 'Maine']);
});

test.each(['', '  ', ',.', 'qqqq', 'portland, japan'])('"%s" finds nothing', (text) => {
  expect(search(text)).toEqual([]);
});

describe.each([
  [
    'a province or state code',
    {
      'Vancouver BC': 'Vancouver, British Columbia',
      'Vancouver WA': 'Vancouver, Washington',
      'Victoria, BC': 'Victoria, British Columbia',
      'Sydney NSW': 'Sydney, New South Wales',
      'sydney n.s.': 'Sydney, Nova Scotia',
      'Perth WA': 'Perth, Western Australia',
      'São Paulo SP': 'São Paulo, São Paulo',
      'Cancún, Q. Roo': 'Cancún, Quintana Roo',
      'La Paz BCS': 'La Paz, Baja California Sur',
      'Newport RI': 'Newport, Rhode Island',
      'Richmond CA': 'Richmond, California',
      'Ontario CA': 'Ontario, California',
      'London CA': 'London, Ontario',
    },
  ],
  [
    'a fuller or shorter form',
    {
      'Santiago de Chile': 'Santiago, Santiago Metropolitan',
      'Napoli Italia': 'Naples, Campania',
      'San Francisco, CA 94110': 'San Francisco, California',
      'Tofino BC V0R 2Z0': 'Tofino, British Columbia',
      'D-80331 München, Deutschland': 'Munich, Bavaria',
      '1012 AB Amsterdam': 'Amsterdam, North Holland',
      'Sta. Cruz': 'Santa Cruz, ',
      'Sta. Cruz CA': 'Santa Cruz, California',
      'Sto. Domingo': 'Santo Domingo, Nacional',
      'Cd. Juárez': 'Juárez, Chihuahua',
      'Pto. Vallarta': 'Puerto Vallarta, Jalisco',
      'Panama City': 'Panamá, Panamá',
      'Panama City FL': 'Panama City, Florida',
      'Carson City': 'Carson City, Nevada',
      'Ciudad de Panamá': 'Panamá, Panamá',
      'Kihei, Maui County, HI': 'Kīhei, Hawaii',
      'Legazpi, Albay': 'Bicol Region',
      'Plymouth, Devon': 'Plymouth, England',
    },
  ],
  [
    'an island, state or country',
    {
      Maui: 'Kahului, Hawaii',
      Tonga: 'Nuku‘alofa, Tongatapu',
      Guam: 'Dededo, Guam',
      Bali: 'Denpasar, Bali',
      Fiji: 'Suva, Central Division',
      Japan: 'Tokyo, Tokyo',
      日本: 'Tokyo, Tokyo',
      California: 'Los Angeles, California',
      'Washington State': 'Seattle, Washington',
      Georgia: 'Tbilisi',
      'Georgia US': 'Atlanta',
      Orkney: 'Scotland',
      NZ: 'New Zealand',
      Philippin: 'Philippines',
    },
  ],
  [
    'a small town on a coast or by a volcano',
    {
      Lahaina: 'Lahaina, Hawaii',
      Malibu: 'Malibu, California',
      Tofino: 'Tofino, British Columbia',
      'Cannon Beach': 'Cannon Beach, Oregon',
      Grindavík: 'Grindavík, ',
      grindavik: 'Grindavík, ',
      Nicolosi: 'Nicolosi, Sicily',
      Pahoa: 'Pāhoa, Hawaii',
    },
  ],
  [
    'a name that others begin with, or share',
    {
      Nago: 'Nago, Okinawa',
      Porto: 'Porto, Porto',
      Hana: 'Hana, Hawaii',
      Rio: 'Rio de Janeiro',
      Frankfurt: 'Frankfurt am Main',
      Victoria: 'Victoria, British Columbia',
      Washington: 'Washington, D.C.',
      Quebec: 'Québec, Quebec',
      Norfolk: 'Norfolk, Virginia',
    },
  ],
])('%s', (_, examples) => {
  test.each(Object.entries(examples))('"%s" gives %s first', (text, address) => {
    expect(addresses(text)[0]).toContain(address);
  });
});

test('an island offers its small towns too, and a country’s namesake follows its towns', () => {
  expect(addresses('Maui')).toContain('Lahaina, Hawaii, United States');
  expect(search('Tonga').find(({ countryCode }) => countryCode !== 'TO')).toMatchObject({
    name: 'Tonga',
    countryCode: 'CM',
  });
});

test('a small town lies where it should', () => {
  expect(search('Tofino')[0]).toMatchObject({ lat: expect.closeTo(49.153, 2), lon: expect.closeTo(-125.907, 2) });
  expect(search('Malibu')[0]).toMatchObject({ lat: expect.closeTo(34.02, 1), lon: expect.closeTo(-118.79, 1) });
});

test.each(['21.3, -157.8', '21.3 N 157.8 W'])('"%s" is that very spot, named after its town', (text) => {
  expect(search(text)).toEqual([{ name: 'Honolulu', lat: 21.3, lon: -157.8, region: 'Hawaii', countryCode: 'US' }]);
});

test('every code and other name of a region narrows to that region', () => {
  const entries = (table, separator) =>
    Object.entries(table).flatMap(([country, regions]) =>
      Object.entries(regions).flatMap(([region, forms]) =>
        forms.split(separator).map((form) => [country, region, form]),
      ),
    );
  const towns = new Map(
    townsBeginning('', Infinity)
      .reverse()
      .map((town) => [town.countryCode + town.region, town.name]),
  );
  const failing = [...entries(REGION_CODES, ' '), ...entries(REGION_ALIASES, ', ')].filter(
    ([country, region, form]) => search(`${towns.get(country + region)}, ${form}`)[0]?.region !== region,
  );
  expect(failing).toEqual([]);
});

test('every island offers a town under each of its names', () => {
  const failing = Object.entries(ISLANDS).flatMap(([names, [countries]]) =>
    names.split(', ').filter((name) => !countries.includes(search(name)[0]?.countryCode)),
  );
  expect(failing).toEqual([]);
});

test('the gazetteer was sorted by the keys that the search uses', () => {
  const sample = townsBeginning('', Infinity).filter((_, position) => position % 50 === 0);
  expect(sample.filter((town) => !townsBeginning(keyOf(town.name), Infinity).includes(town))).toEqual([]);
});

test('the gazetteer takes at most 1.5 MB, and only a search reads it', () => {
  expect(statSync('assets/geo/gazetteer.json').size).toBeLessThanOrEqual(1_500_000);
  jest.resetModules();
  jest.doMock('@assets/geo/gazetteer.json', () => {
    throw new Error('Read');
  });
  const { searchPlaces: searchAfresh } = require('@lib/geo/placeSearch');
  expect(require('@lib/geo/place').namePosition({ lat: 19.72, lon: -155.08 }).name).toBe('Hilo');
  expect(() => searchAfresh('Hilo')).toThrow('Read');
});
