import { findEvent, type Catalog } from '@lib/catalog/catalog';
import { carryIds, sourcesOf } from '@lib/events/identity';
import { snapshotOf } from '@lib/events/snapshot';
import type { HazardEvent } from '@lib/model/event';
import type { SourceId } from '@lib/model/sources';
import { rankOf } from '@lib/model/tsunamiLevels';
import { sameItems } from '@lib/util/memoize';
import { stateOf } from './changes';
import type { WatchItem, Watchlist } from './watchlist';

/** The sources that are switched on and whose last reply was good. Only their silence means anything. */
type HealthySources = Partial<Record<SourceId, { withdrew(event: HazardEvent): boolean }>>;

const scoreOf = ({ severity, severityScore, scoreBasis }: HazardEvent) => ({ severity, severityScore, scoreBasis });

/** What a source said stands while it is off or failing, so its absence never reads as a change in the event. */
function latestKnown(last: HazardEvent, found: HazardEvent, healthy: HealthySources): HazardEvent {
  const reporting = sourcesOf(found);
  const isUnheard = (source: SourceId) => !reporting.includes(source) && !healthy[source];
  if (!sourcesOf(last).some(isUnheard)) return snapshotOf(found);

  const scoreStands = isUnheard(last.scoreBasis.source) && last.severityScore >= found.severityScore;
  const score = scoreOf(scoreStands ? last : found);
  if (isUnheard(last.source)) return { ...last, ...score };
  const unheard = last.alsoReportedBy.filter(({ source }) => isUnheard(source));
  const seemsCalmer = found.activeMs < last.activeMs || rankOf(found.tsunami?.inForce) < rankOf(last.tsunami?.inForce);
  const status = seemsCalmer ? { status: last.status, activeMs: last.activeMs, tsunami: last.tsunami } : undefined;
  return { ...snapshotOf(found), ...score, ...status, alsoReportedBy: [...found.alsoReportedBy, ...unheard] };
}

function follow(item: WatchItem, catalog: Catalog, healthy: HealthySources): WatchItem {
  const last = item.lastSnapshot;
  const found = findEvent(catalog, last);
  const ids = found && carryIds(item.eventId, last.ids, found);
  if (!found || !ids) {
    return item.state === 'open' && healthy[last.source]?.withdrew(last) ? { ...item, state: 'unreported' } : item;
  }
  const lastSnapshot = { ...latestKnown(last, found, healthy), ids };
  const next = { ...item, lastSnapshot, state: stateOf(lastSnapshot) };
  return JSON.stringify(next) === JSON.stringify(item) ? item : next;
}

/** Brings each entry up to date. Returns the same list when nothing has changed, so nothing is saved. */
export function followWatched(watchlist: Watchlist, catalog: Catalog, healthy: HealthySources): Watchlist {
  const followed = watchlist.map((item) => follow(item, catalog, healthy));
  return sameItems(followed, watchlist) ? watchlist : followed;
}
