import { createHttpClient } from '@lib/sources/http';
import { showInApp } from '@platform/alerts/inApp';
import { servicesOver, type Services } from '@platform/services';
import { createRecordingScheduler } from './scheduler';
import { createTransport } from './transport';
import { createWorld, type World } from './world';

/** A test's handle on the outside world. */
export interface StandIns {
  world: World;
  scheduler: ReturnType<typeof createRecordingScheduler>;
  now: () => number;
  setClock(ms: number): void;
}

declare global {
  var standIns: StandIns;
  /** Takes the place of the page's query string where there is no page. */
  var standInQuery: string | undefined;
  /** Set before the app loads, to arrange the world ahead of its first request. */
  var arrangeStandIns: ((standIns: StandIns) => void) | undefined;
}

// In a browser: ?now=ISO sets the clock, ?world=quiet empties the world, and ?origin=URL asks a server in its place.
const query = new URLSearchParams(globalThis.standInQuery ?? globalThis.location?.search);
const origin = query.get('origin') ?? undefined;

let clockShiftMs = Date.parse(query.get('now') ?? '') - Date.now() || 0;
const now = () => Date.now() + clockShiftMs;

const world = createWorld(now(), query.get('world') === 'quiet' ? 'quiet' : 'sample');
const http = createHttpClient({ now, origin, transport: origin ? undefined : createTransport(world.answer, now) });

const scheduler = createRecordingScheduler(showInApp);

globalThis.standIns = { world, scheduler, now, setClock: (ms) => (clockShiftMs = ms - Date.now()) };
globalThis.arrangeStandIns?.(globalThis.standIns);

export const wiring: Services = {
  ...servicesOver(http, now),
  scheduler,
  dataLabel: origin ? undefined : 'Sample data',
};
