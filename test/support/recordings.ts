import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { HAS_RECORDINGS, SHARED, startScenes } from './sceneServer';

export const describeRecorded = HAS_RECORDINGS ? describe : describe.skip;

export function recordedBytes(name) {
  const bytes = readFileSync(path.join(SHARED, 'feeds', name));
  return name.endsWith('.gz') ? gunzipSync(bytes) : bytes;
}

export const recordedText = (name) => recordedBytes(name).toString();

/** Runs the recorded providers for the enclosing `describe`, and returns `scene => origin`. */
export function serveScenes() {
  let scenes;
  beforeAll(async () => void (scenes = await startScenes()));
  afterAll(() => scenes.stop());
  return (scene) => scenes.originOf(scene);
}
