import { TimeAgo } from '@components/event/age';
import type { SourceId } from '@lib/model/sources';
import { staleNote } from '@lib/sync/status';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';

/** Goes inside a `Text`: a bulletin's age, or that it has not been updated. */
export function Freshness({ source, ...issued }: { source: SourceId; issuedMs: number; expiresMs?: number }) {
  const sources = useHazards((hazards) => hazards.sources);
  const now = useNow();
  return staleNote(issued, source, sources, now) ?? <TimeAgo ms={issued.issuedMs} />;
}
