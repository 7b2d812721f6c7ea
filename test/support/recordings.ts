import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const SHARED = path.resolve('../shared');

/** Recorded provider replies are kept beside the checkout. Without them these tests are reported as skipped. */
export const describeRecorded = existsSync(path.join(SHARED, 'feeds')) ? describe : describe.skip;

export function recordedBytes(name) {
  const bytes = readFileSync(path.join(SHARED, 'feeds', name));
  return name.endsWith('.gz') ? gunzipSync(bytes) : bytes;
}

export const recordedText = (name) => recordedBytes(name).toString();

/** Runs the recorded providers for the enclosing `describe`, and returns `scene => origin`. */
export function serveScenes() {
  let server;
  let address;
  beforeAll(async () => {
    server = spawn(process.execPath, [path.join(SHARED, 'providers/serve.mjs'), '0']);
    const [greeting] = await once(server.stdout, 'data');
    address = String(greeting).match(/http:\/\/[\d.:]+/)[0];
    server.stdout.resume();
  });
  afterAll(() => void server.kill());
  return (scene) => `${address}/${scene}`;
}
