import { spawnSync } from 'node:child_process';
import { readFlags } from '../../dev/sync/flags';

test.each(
  [
    ['--alerts', 'loud'],
    ['--alerts'],
    ['--place', 'qqqq'],
    ['--place', ' '],
    ['--place', '91, 0'],
    ['--place', '=1,2'],
    ['--place', 'Hilo=91,0'],
    ['--place', 'Hilo=1.2.3,0'],
    ['--radius', '300'],
    ['--days', '8'],
    ['--sources', 'usgs,other'],
    ['--sources', ''],
    ['--now', 'yesterday'],
    ['--origin', 'localhost'],
    ['--state', ' '],
    ['--watch'],
    ['--connection', 'dial-up'],
    ['--unheard-of'],
  ].map((args) => [args]),
)('%j is refused by name', (args) => {
  expect(() => readFlags(args)).toThrow(args[0]);
});

test('a seventh place is refused', () => {
  expect(() => readFlags(Array(7).fill('--place=Hilo=19,-155'))).toThrow('6 times at most');
});

test('flags are read as people type them', () => {
  const { settings } = readFlags([
    '--alerts',
    ' Severe',
    '--place',
    'Hilo = 19.73, −155.09',
    '--place',
    'Port Vila=-17.7,168.3',
  ]);
  expect(settings).toMatchObject({
    alertsOn: true,
    alertMinSeverity: 'severe',
    manualLocation: { name: 'Hilo', lat: 19.73, lon: -155.09 },
    savedPlaces: [{ name: 'Port Vila', lat: -17.7, lon: 168.3 }],
  });
});

test('a place given as text is the place search’s first answer', () => {
  expect(readFlags(['--place', 'Victoria, BC', '--place', '21.3 N 157.8 W']).settings).toMatchObject({
    manualLocation: { name: 'Victoria', countryCode: 'CA' },
    savedPlaces: [{ lat: 21.3, lon: -157.8 }],
  });
});

test.each([
  [[], 'wifi'],
  [['--background'], 'mobile'],
  [['--connection', 'mobile'], 'mobile'],
  [['--background', '--connection', 'Wi-Fi'], 'wifi'],
])('with %j the connection is %s', (args, connection) => {
  expect(readFlags(args).connection).toBe(connection);
});

test('a southern latitude is not taken for a flag', () => {
  expect(readFlags(['--place', '-33.9, 151.2']).settings.manualLocation).toMatchObject({ lat: -33.9, lon: 151.2 });
});

test('the command answers a bad flag with a message and status 2', () => {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', 'sync', '--', '--alerts', 'loud'], {
    encoding: 'utf8',
  });
  expect({ status, stdout }).toEqual({ status: 2, stdout: '' });
  expect(stderr).toContain('--alerts takes one of minor, moderate, severe, extreme, not "loud".');
});
