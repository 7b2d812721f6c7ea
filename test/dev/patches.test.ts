import { execFileSync, execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { scripts } from '../../package.json';

const LIBRARY = 'node_modules/expo-background-task';
const SCHEDULER = `${LIBRARY}/android/src/main/java/expo/modules/backgroundtask/BackgroundTaskScheduler.kt`;

test('an install stops Android from taking a finished background check for the current one', () => {
  const cwd = mkdtempSync(path.join(tmpdir(), 'terrawake-patches-'));
  for (const name of ['package.json', 'patches', `${LIBRARY}/package.json`, SCHEDULER]) {
    cpSync(name, path.join(cwd, name), { recursive: true });
  }
  const PATH = [path.resolve('node_modules/.bin'), process.env.PATH].join(path.delimiter);
  execSync(scripts.postinstall, { cwd, stdio: 'pipe', env: { ...process.env, PATH } });
  const source = readFileSync(path.join(cwd, SCHEDULER), 'utf8');
  rmSync(cwd, { recursive: true });
  expect(source.match(/return workInfos\..*/g)).toEqual([
    'return workInfos.firstOrNull { it.state == WorkInfo.State.RUNNING || it.state == WorkInfo.State.ENQUEUED }',
  ]);
});

test('Android compiles the patched source, in place of the binary that the library ships', () => {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'];
  const { configuration, modules } = JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));
  const { projects } = modules.find(({ packageName }) => packageName === 'expo-background-task');
  expect(configuration?.buildFromSource).toEqual(projects.map(({ name }) => name));
});
