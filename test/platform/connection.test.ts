import { LAUNCH_TIME } from '../acceptance/checks';
import { phoneUser } from '../acceptance/phoneUser';
import { system } from '../mocks/system';

const user = phoneUser();
beforeEach(system.reset);

test.each([
  ['WIFI', true],
  ['CELLULAR', false],
])('a background check on %s downloads the hotspots: %s', async (connection, downloads) => {
  jest.resetModules();
  globalThis.standInQuery = `world=quiet&now=${LAUNCH_TIME}`;
  const { monitor } = require('@platform/monitor');
  await monitor.restore();
  await monitor.changeSettings({ alertsOn: true, manualLocation: { name: 'Manila', lat: 14.604, lon: 120.982 } });
  await require('@platform/backgroundTask').scheduleBackgroundChecks(true);

  require('expo-network').setConnection(connection);
  await system.runTask(Object.keys(system.tasks)[0]);
  const hosts = standIns.world.requests.map(({ url }) => url.host);
  expect(hosts).toContain('earthquake.usgs.gov');
  expect(hosts.includes('firms.modaps.eosdis.nasa.gov')).toBe(downloads);
});

test('an app that was opened offline updates by itself when the connection returns', async () => {
  try {
    await user.launch({ world: 'quiet', offline: true });
    await user.see(/^Offline/);
    await user.outside(({ world }) => (world.faults = {}));
    await user.connect('CELLULAR');
    await user.see(/^Updated/);
    await user.seeNo(/^Offline/);
  } finally {
    user.quit();
  }
});
