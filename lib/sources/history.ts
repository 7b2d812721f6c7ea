import { DAY } from '@lib/format/duration';

/** How long the device keeps an event that nobody watches, whatever the day range. */
export const HISTORY_MS = 90 * DAY;
