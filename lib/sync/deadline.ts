import { SECOND } from '@lib/format/duration';

const TURN_MS = 15 * SECOND;
const LONG_DOWNLOAD_MS = 60 * SECOND;
const STALL_MS = 5 * SECOND;

/** A source's time limit. A download that reports progress may run on, until it stalls or a minute is up. */
export function startDeadline() {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let overtime = false;
  let stall: ReturnType<typeof setTimeout> | undefined;

  const limit = setTimeout(abort, LONG_DOWNLOAD_MS);
  const turn = setTimeout(() => (stall === undefined ? abort() : (overtime = true)), TURN_MS);

  return {
    signal: controller.signal,
    stillReceiving() {
      if (controller.signal.aborted) return;
      clearTimeout(stall);
      stall = setTimeout(() => (overtime ? abort() : (stall = undefined)), STALL_MS);
    },
    /** Also stops any request that the turn left running. */
    end() {
      [limit, turn, stall].forEach((timer) => clearTimeout(timer));
      abort();
    },
  };
}
