import { createClock } from '@lib/sources/clock';
import { createHttpClient } from '@lib/sources/http';
import { createAdapters } from '@lib/sources/registry';
import { createMonitor } from '@lib/sync/monitor';
import { createMemoryStore } from '../standins/memoryStore';
import { createRecordingScheduler } from '../standins/scheduler';
import { createTransport } from '../standins/transport';
import { createWorld } from '../standins/world';
import { NOON } from './events';

/** The app without its screens, on the stand-in world. Move `now` to pass time, and `fastByMs` to set its clock wrong. */
export function createDevice({ content = 'sample', store = createMemoryStore(), onWifi = false } = {}) {
  const device = {
    now: NOON,
    fastByMs: 0,
    onWifi,
    store,
    scheduler: createRecordingScheduler(),
    world: createWorld(NOON, content),
    get hazards() {
      return device.monitor.hazards.getState();
    },
    stateOf: (id) => device.hazards.sources.find(({ source }) => source === id),
    relaunch() {
      const now = () => device.now + device.fastByMs;
      const http = createHttpClient({ now, transport: createTransport(device.world.answer, () => device.now) });
      const clock = (device.clock = createClock(now, store));
      device.monitor = createMonitor({
        adapters: createAdapters({ http, store, clock }),
        scheduler: device.scheduler,
        store,
        clock,
        isOnWifi: async () => device.onWifi,
      });
      return device.monitor;
    },
  };
  device.relaunch();
  return device;
}
