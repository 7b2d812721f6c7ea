import { relativeTime } from '@lib/format/time';
import { useNow } from '@stores/clock';

/** Goes inside a `Text`. It is a component of its own so that the minute tick redraws nothing else. */
export function TimeAgo({ ms }: { ms: number }) {
  return relativeTime(ms, useNow());
}
