import { iso1A2Code } from '@rapideditor/country-coder';
import countries from '@assets/geo/countries.json';
import { countryAt, countryByCode, countryByName, countryInSentence, namesOfCountry } from '@lib/geo/countries';
import { samplePoints } from './samplePoints';

test('a code of either length finds its country in any case', () => {
  expect(['JP', 'jpn', ' Jp '].map((code) => countryByCode(code)?.name)).toEqual(['Japan', 'Japan', 'Japan']);
  expect(countryByCode('ZZ')).toBeUndefined();
});

test.each([
  ['Russian Federation', 'RU'],
  ['TURKIYE', 'TR'],
  ['Turkey', 'TR'],
  ['Viet Nam', 'VN'],
  ['Iran, Islamic Republic of', 'IR'],
  ['U.S.A.', 'US'],
  ['uk', 'GB'],
  ['C. African Rep.', 'CF'],
  ['Syrian A.R.', 'SY'],
  ['Equat.Guinea', 'GQ'],
  ['D.R. Congo', 'CD'],
  ['The Democratic Republic of Congo', 'CD'],
  ['Congo', 'CG'],
  [' cote d’ivoire', 'CI'],
  ['St Kitts & Nevis', 'KN'],
  ['South Africa', 'ZA'],
  ['South Of Africa', undefined],
  ['East of Timor', undefined],
  ['Atlantis', undefined],
  ['', undefined],
])('the name %j is %s', (name, code) => expect(countryByName(name)?.code).toBe(code));

test('no two countries share a name, and each holds its own position', () => {
  for (const country of countries) {
    for (const name of namesOfCountry(country.name)) expect(countryByName(name)?.code).toBe(country.code);
    expect(countryAt(country)?.code).toBe(country.code);
  }
});

test('search gets the aliases of a country, and an unknown name alone', () => {
  expect(namesOfCountry('burma')).toEqual(['Myanmar', 'Burma']);
  expect(namesOfCountry('Atlantis')).toEqual(['Atlantis']);
});

test.each([
  ['El Paso', 31.759, -106.487, 'US'],
  ['Juárez', 31.738, -106.487, 'MX'],
  ['Tijuana', 32.53, -117.03, 'MX'],
  ['Basel', 47.558, 7.588, 'CH'],
  ['Singapore', 1.29, 103.85, 'SG'],
  ['Maseru', -29.32, 27.5, 'LS'],
  ['San Juan', 18.47, -66.11, 'PR'],
  ['Tenerife', 28.27, -16.64, 'ES'],
  ['the sea off Tohoku', 38.297, 142.373, 'JP'],
  ['Chukotka at 180° east', 67, 180, 'RU'],
  ['Chukotka at 180° west', 67, -180, 'RU'],
  ['the mid-Atlantic', 25, -45, undefined],
])('%s is in the right country', (_, lat, lon, code) => expect(countryAt({ lat, lon })?.code).toBe(code));

test('the grid agrees with the borders that it was built from', () => {
  for (const point of samplePoints(1000)) {
    const code = countryAt(point)?.code ?? null;
    if (code !== 'UA' && code !== 'CY') expect(code).toBe(iso1A2Code([point.lon, point.lat], { level: 'territory' }));
  }
});

test.each([
  'the Philippines',
  'Japan',
  'the United States',
  'the Solomon Islands',
  'the Dominican Republic',
  'Atlantis',
])('a sentence says "%s"', (phrase) => expect(countryInSentence(phrase.replace('the ', ''))).toBe(phrase));
