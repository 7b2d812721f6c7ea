import { cpSync, mkdtempSync, rmSync, watch } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFileStore } from '../../dev/sync/fileStore';
import { readFlags } from '../../dev/sync/flags';
import { runSync } from '../../dev/sync/run';
import { serveWorld, startSync } from '../lib/faults/commandProcess';
import { seededRandom } from '../standins/providers/random';

const ALERTS = ['--alerts', 'severe', '--place', 'Honolulu=21.31,-157.86', '--place', 'Memphis=35.15,-90.05'];
const served = serveWorld();
const scratch = mkdtempSync(path.join(tmpdir(), 'terrawake-kill-'));
const starred = path.join(scratch, 'starred');

const sync = async (folder, ...flags) =>
  (await runSync(readFlags([...served.flags, ...flags]), createFileStore(folder))).result;

function copyOfStarred() {
  const folder = mkdtempSync(path.join(scratch, 'state-'));
  cpSync(starred, folder, { recursive: true });
  return folder;
}

async function nextRun(folder) {
  const { events, sources, watchlist, coasts } = await sync(folder, ...ALERTS);
  const log = JSON.parse(await createFileStore(folder).getItem('user.alert-log')).data;
  return { events, sources, watchlist, coasts, told: log.map(({ ids }) => [...ids].sort().join()).sort() };
}

let undisturbed;
beforeAll(async () => {
  await sync(starred, '--sources', 'usgs', '--watch', 'usgs:us9000sand');
  undisturbed = await nextRun(copyOfStarred());
});
afterAll(() => rmSync(scratch, { recursive: true }));

test('an undisturbed run keeps the star and raises alerts', () => {
  expect(undisturbed.watchlist).toEqual([{ eventId: 'usgs:us9000sand', state: 'open' }]);
  expect(undisturbed.told.length).toBeGreaterThan(3);
});

const random = seededRandom(7);
test.each(
  [
    ['user.settings', 2],
    ['cache.', 10],
    ['cache.', 30],
    ['user.alert-', 4],
  ].map(([keys, most]) => [Math.ceil(random() * most), keys]),
)(
  'killed at write %i to %s*, the next run has every event and the star, and each alert is logged once',
  async (fatalWrite, keys) => {
    const folder = copyOfStarred();
    const { child, ended } = startSync([...served.flags, ...ALERTS, '--state', folder]);
    const touched = new Set();
    const watcher = watch(folder, (_, file) => {
      if (file?.startsWith(keys) && touched.add(file).size >= fatalWrite) child.kill('SIGKILL');
    });
    const { signal } = await ended.finally(() => watcher.close());
    expect(signal).toBe('SIGKILL');
    expect(await nextRun(folder)).toEqual(undisturbed);
  },
  60_000,
);
