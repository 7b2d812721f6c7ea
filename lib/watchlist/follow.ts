import { findEvent, type Catalog } from '@lib/catalog/catalog';
import { carryIds, sourcesOf } from '@lib/events/identity';
import { snapshotOf } from '@lib/events/snapshot';
import { asDropped, asOf, endsByClock, stateOf } from '@lib/events/status';
import type { HazardEvent } from '@lib/model/event';
import type { SourceId } from '@lib/model/sources';
import { rankOf } from '@lib/model/tsunamiLevels';
import { sameItems } from '@lib/util/memoize';
import type { WatchItem, Watchlist } from './watchlist';

/** The sources that are switched on and whose last reply was good. Only their silence means anything. */
type HealthySources = Partial<Record<SourceId, { withdrew(event: HazardEvent): boolean }>>;

/** When each source that will be polled again was last polled. */
type AwaitedSources = Partial<Record<SourceId, number>>;

const scoreOf = ({ severity, severityScore, scoreBasis }: HazardEvent) => ({ severity, severityScore, scoreBasis });

/** What a source said is kept while it is off or failing, so its absence never reads as a change in the event. */
function latestKnown(last: HazardEvent, found: HazardEvent, healthy: HealthySources): HazardEvent {
  const reporting = sourcesOf(found);
  const isUnheard = (source: SourceId) => !reporting.includes(source) && !healthy[source];
  if (!sourcesOf(last).some(isUnheard)) return snapshotOf(found);

  const keepsScore = isUnheard(last.scoreBasis.source) && last.severityScore >= found.severityScore;
  const score = scoreOf(keepsScore ? last : found);
  if (isUnheard(last.source)) return { ...last, ...score };
  const unheard = last.alsoReportedBy.filter(({ source }) => isUnheard(source));
  const seemsCalmer = found.activeMs < last.activeMs || rankOf(found.tsunami?.inForce) < rankOf(last.tsunami?.inForce);
  const { status, unreported, activeMs, tsunami } = last;
  const lastState = seemsCalmer ? { status, unreported, activeMs, tsunami } : undefined;
  return { ...snapshotOf(found), ...score, ...lastState, alsoReportedBy: [...found.alsoReportedBy, ...unheard] };
}

function latestOf({ eventId, lastSnapshot, state }: WatchItem, catalog: Catalog, healthy: HealthySources): HazardEvent {
  // In format 1 only the entry's state tells of a dropped event.
  const last = state === 'unreported' ? asDropped(lastSnapshot) : lastSnapshot;
  const found = findEvent(catalog, last);
  const ids = found && carryIds(eventId, last.ids, found);
  if (found && ids) return { ...latestKnown(last, found, healthy), ids };
  return healthy[last.source]?.withdrew(last) ? asDropped(last) : last;
}

/** A warning that ran out since its source was last polled may have been extended, so its end is not announced yet. */
function mayBeExtended(event: HazardEvent, awaited: AwaitedSources, now: number): boolean {
  const { endsMs = Infinity, source } = event;
  return endsByClock(event) && endsMs <= now && (awaited[source] ?? Infinity) < endsMs;
}

/** Brings each entry up to date. Returns the same list when nothing has changed, so nothing is saved. */
export function followWatched(
  watchlist: Watchlist,
  catalog: Catalog,
  healthy: HealthySources,
  now: number,
  awaited: AwaitedSources = {},
): Watchlist {
  const followed = watchlist.map((item) => {
    if (mayBeExtended(item.lastSnapshot, awaited, now)) return item;
    const lastSnapshot = asOf(latestOf(item, catalog, healthy), now);
    const state = stateOf(lastSnapshot, now);
    const isSame =
      lastSnapshot === item.lastSnapshot || JSON.stringify(lastSnapshot) === JSON.stringify(item.lastSnapshot);
    return isSame && state === item.state ? item : { ...item, lastSnapshot, state };
  });
  return sameItems(followed, watchlist) ? watchlist : followed;
}
