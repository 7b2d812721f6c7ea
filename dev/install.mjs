// Runs before the npm scripts so that each works straight after a clone. It can use nothing but Node itself.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const packagesIn = (lockfile) =>
  existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : undefined;

const locked = packagesIn('package-lock.json');
const installed = packagesIn('node_modules/.package-lock.json');

const upToDate =
  installed &&
  Object.entries(locked ?? {}).every(
    ([folder, { version, optional }]) => !folder || optional || installed[folder]?.version === version,
  );

if (!upToDate) {
  console.error('Installing packages. This takes about a minute.');
  // `npm pack` leaves the lockfile out. Output goes to stderr, as stdout belongs to the script that follows.
  const { status } = spawnSync(`npm ${locked ? 'ci' : 'install'} --include=dev --no-audit --no-fund --loglevel=error`, {
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  process.exitCode = status ?? 1;
}
