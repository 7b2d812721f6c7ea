import { readFlags } from '../../dev/sync/flags';
import { runSync } from '../../dev/sync/run';
import { createMemoryStore } from '../standins/memoryStore';
import { serveScenes } from './recordings';

/** Serves the recorded scenes, and gives a function that makes a fresh install on which the sync command can be run. */
export function installsOnScenes() {
  const originOf = serveScenes();
  return (...commonFlags) => {
    const store = createMemoryStore();
    return async (scene, ...flags) => {
      const now = scene.match(/@([^,]+)/)[1];
      const { result } = await runSync(
        readFlags(['--origin', originOf(scene), '--now', now, ...commonFlags, ...flags]),
        store,
      );
      return result;
    };
  };
}
