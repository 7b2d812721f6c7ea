import type { HazardEvent } from '@lib/events/model';
import { agedFrom } from './agedFrom';
import { TimeAgo } from './TimeAgo';

/** Ends a line of text with " · 2h ago". */
export function AndAge({ event }: { event: HazardEvent }) {
  const ms = agedFrom(event);
  if (ms === undefined) return null;
  return (
    <>
      {' · '}
      <TimeAgo ms={ms} />
    </>
  );
}
