import { SECOND } from '@lib/util/time';

interface Limit {
  afterMs: number;
  /** The rate that earns more time. */
  bytesPerSecond: number;
}

export const POLL_LIMIT: Limit = { afterMs: 15 * SECOND, bytesPerSecond: 2000 };

/** Leaves half of a poll for another route. That is no faster on a slow link, so any real progress is waited for. */
export const FALLBACK_LIMIT: Limit = { afterMs: 7 * SECOND, bytesPerSecond: 20 };

const LONGEST_MS = 60 * SECOND;
/** The rate is an average over this long, since a mobile link delivers in bursts. */
const WINDOW_MS = 5 * SECOND;

/** Calls `onExpired` at the limit, or up to a minute from now for as long as bytes arrive at the limit's rate. */
export function startDeadline({ afterMs, bytesPerSecond }: Limit, onExpired: () => void) {
  let bytes = 0;
  let timer = setTimeout(() => measureUntil(afterMs), afterMs - WINDOW_MS);

  function measureUntil(elapsedMs: number) {
    bytes = 0;
    timer = setTimeout(() => {
      const isArriving = bytes >= (bytesPerSecond * WINDOW_MS) / SECOND;
      if (isArriving && elapsedMs + WINDOW_MS <= LONGEST_MS) measureUntil(elapsedMs + WINDOW_MS);
      else onExpired();
    }, WINDOW_MS);
  }

  return { onBytes: (count: number) => void (bytes += count), cancel: () => clearTimeout(timer) };
}
