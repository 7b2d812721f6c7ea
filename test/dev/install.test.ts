import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const LOCKED = {
  '': {},
  'node_modules/a': { version: '2.0.0' },
  'node_modules/b': { version: '1.0.0', optional: true },
};

/** Runs the installer in a scratch project whose `npm` only prints its command. */
function install({ installed, npmStatus = 0 }: { installed?: object; npmStatus?: number }) {
  const cwd = mkdtempSync(path.join(tmpdir(), 'terrawake-install-'));
  writeFileSync(path.join(cwd, 'npm'), `#!/bin/sh\necho "npm $1"\nexit ${npmStatus}`, { mode: 0o755 });
  writeFileSync(path.join(cwd, 'package-lock.json'), JSON.stringify({ packages: LOCKED }));
  if (installed) {
    mkdirSync(path.join(cwd, 'node_modules'));
    writeFileSync(path.join(cwd, 'node_modules/.package-lock.json'), JSON.stringify({ packages: installed }));
  }
  const result = spawnSync(process.execPath, [path.resolve('dev/install.mjs')], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, PATH: cwd },
  });
  rmSync(cwd, { recursive: true });
  return result;
}

test('installs after a clone and leaves stdout to the script that follows', () => {
  expect(install({})).toMatchObject({ status: 0, stdout: '', stderr: expect.stringContaining('npm ci') });
});

test('installs when the lockfile has moved on', () => {
  expect(install({ installed: { 'node_modules/a': { version: '1.0.0' } } }).stderr).toContain('npm ci');
});

test("does nothing when only another platform's packages are absent", () => {
  expect(install({ installed: { 'node_modules/a': { version: '2.0.0' } } })).toMatchObject({ status: 0, stderr: '' });
});

test('fails when the install does', () => {
  expect(install({ npmStatus: 1 }).status).toBe(1);
});
