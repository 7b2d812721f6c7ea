import { TimeAgo } from '@components/event/age';
import type { LatLon } from '@lib/geo/distance';
import { timeZoneAt } from '@lib/geo/timeZone';
import type { SourceId } from '@lib/model/sources';
import { staleNote } from '@lib/sync/status';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';

interface Props {
  source: SourceId;
  issuedMs: number;
  expiresMs?: number;
  /** Whose clock to use, if not the device's. */
  place?: LatLon;
}

/** Goes inside a `Text`: a bulletin's age, or that it has not been updated. */
export function Freshness({ source, place, ...issued }: Props) {
  const sources = useHazards((hazards) => hazards.sources);
  const now = useNow();
  return staleNote(issued, source, sources, now, place && timeZoneAt(place)) ?? <TimeAgo ms={issued.issuedMs} />;
}
