import { lazy } from '@lib/async/remember';
import { SECOND } from '@lib/format/duration';
import type { Turn } from '../adapter';
import { endsTurn } from '../parallelRequests';
import { requestRss } from './request';
import { searchAlerts, type Receive } from './search';

/** The API can hang for a minute, and this leaves half of the turn for RSS. */
const SILENCE_MS = 7 * SECOND;

/** Searches the API, and reads RSS when that fails or stays silent. Resolves to the searches that were complete. */
export async function listAlerts(turn: Turn<unknown>, receive: Receive): ReturnType<typeof searchAlerts> {
  const rss = lazy(() => requestRss(turn));
  let answered = false;
  // The search goes on meanwhile: on a slow connection it still ends before the much larger RSS file.
  const timer = setTimeout(async () => {
    const alerts = answered ? [] : await rss().catch(() => []);
    if (!answered) receive(alerts);
  }, SILENCE_MS);

  try {
    return await searchAlerts(turn, (alerts) => {
      answered = true;
      return receive(alerts);
    });
  } catch (error) {
    if (endsTurn(error)) throw error;
    receive(await rss().catch((rssError: unknown) => Promise.reject(endsTurn(rssError) ? rssError : error)));
    return [];
  } finally {
    clearTimeout(timer);
  }
}
