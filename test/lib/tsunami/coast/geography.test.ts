import { serviceAt } from '@lib/tsunami/coast/shores';
import { alert, at, messages, thread, threat, told } from './messages';

it.each([
  ['served', 'Seattle Vancouver Guayaquil Anchorage Funafuti Majuro Tarawa Fakaofo Wake Bermuda Halifax Veracruz'],
  ['unserved', 'Phuket Lisbon Padang Perth Murmansk StPetersburg'],
  ['inland', 'Denver Quito Redding Sacramento Montreal'],
])('knows the %s places', (service, names) => {
  expect(names.split(' ').filter((name) => serviceAt(at(name)) !== service)).toEqual([]);
});

it.each([
  ['WEPA40', 'Mexico', 'Tijuana', 'SanDiego'],
  ['WEPA40', 'Colombia', 'Tumaco', 'Cartagena'],
  ['WEPA40', 'Costa Rica and Panama', 'Chilibre', 'Limon'],
  ['WEPA40', 'Russia', 'Petropavlovsk', 'Murmansk'],
  ['WEPA40', 'Australia', 'Sydney', 'Perth'],
  ['WEPA40', 'Chile', 'HangaRoa', 'Galapagos'],
  ['WEPA40', 'Ecuador', 'Galapagos', 'Quito'],
  ['WEPA40', 'Yap', 'Yap', 'Pohnpei'],
  ['WEPA40', 'Wake Island', 'Wake', 'Majuro'],
  ['WEPA40', 'Tokelau', 'Fakaofo', 'Funafuti'],
  ['WECA41', 'Mexico', 'Veracruz', 'Acapulco'],
  ['WECA41', 'Panama', 'Chilibre', 'Limon'],
  ['WECA41', 'Saba and Saint Eustatius', 'Saba', 'Kralendijk'],
  ['WECA41', 'Sint Maarten', 'Philipsburg', 'Saba'],
  ['WECA41', 'San Andres and Providencia', 'SanAndres', 'Cartagena'],
  ['WECA41', 'Puerto Rico and Virgin Islands', 'SanJuan', 'Bermuda'],
  ['WECA41', 'French Guiana', 'Cayenne', 'Miami'],
])('%s naming %s covers %s and not %s', (product, name, inside, outside) => {
  expect(told(messages(thread(product, threat([name]))), `${inside} ${outside}`)).toBe('threat unnamed');
});

it.each([
  ['WEAK51', 'The Cal./Mexico Border to The Oregon/Cal. Border', 'SanDiego CrescentCity', 'Tijuana Brookings'],
  [
    'WEAK51',
    'the California/Oregon border to the British Columbia/Alaska border',
    'Victoria Tofino',
    'Seattle Vancouver Sitka',
  ],
  ['WEAK51', 'Davenport, California (10 miles NW of Santa Cruz) to Douglas/Lane Line', 'SanFrancisco', 'SantaCruz'],
  ['WEAK51', 'Attu, Alaska to Samalga Pass, Alaska', 'Adak Shemya', 'Unalaska'],
  ['WEAK51', 'Cape Suckling, Alaska to Unimak Pass, Alaska', 'Kodiak', 'Anchorage Dillingham Sitka'],
  ['WEAK51', 'Bristol Bay and the Pribilof Islands', 'Dillingham SaintPaul', 'Kodiak'],
  ['WEXX30', 'Flamingo, Florida to the U.S./Canada border', 'KeyWest Miami Boston', 'Tampa Halifax Seattle'],
])('%s for %s covers %s and not %s', (product, name, inside, outside) => {
  const warned = messages(thread(product, alert('warning', name)));
  expect(told(warned, inside)).toBe(inside.replace(/\w+/g, 'warning'));
  expect(told(warned, outside)).toBe(outside.replace(/\w+/g, 'unnamed'));
});

it('goes by zones past a break point that it does not know, and is in doubt only in that state', () => {
  const warning = alert('warning', 'Gull Rock to the Wash./BC Border', ['CAZ101', 'ORZ021', 'WAZ001']);
  expect(told(messages(thread('WEAK51', warning)), 'SanFrancisco Brookings Sitka')).toBe('unknown warning unnamed');
});

it('limits a threat to its stated distance', () => {
  const near = messages(thread('WEPA40', threat(['Ecuador', 'Colombia'], { withinKm: 300 })));
  expect(told(near, 'Tumaco Galapagos')).toBe('threat unnamed');
});

it('lets a roster of sites exclude a place, but never a short table', () => {
  const withSites = (count: number) => {
    const alerted = Array.from({ length: count }, () => ({ name: 'Harbor', ...at('CrescentCity'), coast: 0 }));
    const sites = [{ name: 'Pier', ...at('Westport') }, ...alerted];
    return messages(thread('WEAK51', { ...alert('warning', 'Cape Mendocino to North Vancouver Island'), sites }));
  };
  expect([told(withSites(100), 'Westport'), told(withSites(5), 'Westport')]).toEqual(['unnamed', 'warning']);
});
