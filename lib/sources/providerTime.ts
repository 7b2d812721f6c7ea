import { DAY } from '@lib/util/time';
import { SourceFailure } from './failure';
import type { HttpClient, Reply } from './http';

/** Far more than a reply waits in any cache. */
const WRONG_CLOCK_MS = 14 * DAY;

/**
 * A device clock that is far ahead would age out history and end events that are still current. When a reply's date
 * shows that, the work is stopped and done again at the provider's time.
 */
export async function atProviderTime(
  http: HttpClient,
  deviceMs: number,
  work: (http: HttpClient, now: number) => Promise<void>,
): Promise<void> {
  let providerMs: number | undefined;
  async function checked<Body>(ask: () => Promise<Reply<Body>>) {
    if (providerMs === undefined) {
      const reply = await ask();
      const servedMs = Date.parse(reply.header('date') ?? '') || deviceMs;
      if (deviceMs - servedMs <= WRONG_CLOCK_MS) return reply;
      providerMs = servedMs;
    }
    throw new SourceFailure('stale');
  }
  const checking: HttpClient = {
    text: (...request) => checked(() => http.text(...request)),
    bytes: (...request) => checked(() => http.bytes(...request)),
    head: (...request) => checked(() => http.head(...request)),
  };

  try {
    await work(checking, deviceMs);
  } catch (error) {
    if (providerMs === undefined) throw error;
    await work(http, providerMs);
  }
}
