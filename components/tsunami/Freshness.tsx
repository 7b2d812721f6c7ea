import { TimeAgo } from '@components/event/TimeAgo';
import type { SourceId } from '@lib/sources/profiles';
import { staleNote } from '@lib/tsunami/freshness';
import { useNow } from '@stores/clock';
import { useSituation } from '@stores/situation';

/** Goes inside a `Text`: a bulletin's age, or that it has not been updated. */
export function Freshness({ source, ...issued }: { source: SourceId; issuedMs: number; expiresMs?: number }) {
  const sources = useSituation((situation) => situation.sources);
  const now = useNow();
  return staleNote(issued, source, sources, now) ?? <TimeAgo ms={issued.issuedMs} />;
}
