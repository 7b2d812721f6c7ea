import { distanceKm } from '@lib/geo/distance';
import { alertedPoints } from '@lib/tsunami/coast/outline';
import { areasNamed } from '@lib/tsunami/coast/placeNames';
import { at, messages, thread, threat } from './messages';

it.each([
  ['Howland and Baker', ['UM-howland']],
  ['Kermadec Islands', ['NZ-kermadec']],
  ['Northern Marianas', ['MP']],
  ['Northwest Hawaii', ['US-leeward']],
  ['Dpr of Korea', ['KP']],
  ['Johnston Island', ['UM-johnston']],
  ['Chuuk and Kosrae', ['FM-chuuk', 'FM-kosrae']],
  ['Solomon Islands', ['SB']],
  ['Fiji and Atlantis', []],
])('takes %s for %j', (name, areas) => expect(areasNamed(name)).toEqual(areas));

it('outlines an ocean-wide forecast in 120 points, down to its smallest islands', () => {
  const large = ['Chile', 'Peru', 'Mexico', 'Russia', 'Japan', 'China', 'Philippines', 'Indonesia', 'New Zealand'];
  const points = alertedPoints(messages(thread('WEPA40', threat([...large, 'Wake Island', 'Tuvalu', 'Tokelau']))));
  const isOutlined = (name: string) => points.some((point) => distanceKm(point, at(name)) < 400);
  expect(points).toHaveLength(120);
  expect(['Wake', 'Funafuti', 'Fakaofo', 'Sydney', 'Murmansk'].filter(isOutlined)).toEqual([
    'Wake',
    'Funafuti',
    'Fakaofo',
  ]);
});

it('outlines a listed country by its forecast sites where it has some', () => {
  const sites = [{ name: 'Port Vila', ...at('PortVila'), coast: 0 }];
  expect(alertedPoints(messages(thread('WEPA40', { ...threat(['Vanuatu'], { band: '1-3' }), sites })))).toEqual([
    { ...at('PortVila'), level: 'threat', band: '1-3' },
  ]);
});
