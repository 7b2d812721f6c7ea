import { relativeTime } from '@lib/format/time';
import { useNow } from '@stores/clock';

const NO_BREAK_SPACE = '\u00a0';

/** Goes inside a `Text`. It is a component of its own so that the minute tick redraws nothing else. */
export function TimeAgo({ ms }: { ms: number }) {
  return relativeTime(ms, useNow()).replace(' ', NO_BREAK_SPACE);
}
