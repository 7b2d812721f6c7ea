import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';

/** Recorded provider replies are kept beside the checkout. Without them their tests are reported as skipped. */
export const SHARED = path.resolve('../shared');
export const HAS_RECORDINGS = existsSync(path.join(SHARED, 'feeds'));

/** Serves the recorded scenes on a free loopback port. */
export async function startScenes() {
  // Started through a symbolic link, the script takes itself for an import and serves nothing.
  const server = spawn(process.execPath, [realpathSync(path.join(SHARED, 'providers/serve.mjs')), '0']);
  const [greeting] = await once(server.stdout, 'data');
  const [address] = /http:\/\/[\d.:]+/.exec(String(greeting))!;
  server.stdout.resume();
  return { originOf: (scene: string) => `${address}/${scene}`, stop: () => void server.kill() };
}
