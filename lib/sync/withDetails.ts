import { shallow } from 'zustand/vanilla/shallow';
import { shareAnId, sourceOfId } from '@lib/events/identity';
import { copyOf } from '@lib/events/snapshot';
import type { EventDetails } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';
import { sameItems } from '@lib/util/memoize';
import type { CachedDetail } from './detailCache';

type Entries = readonly CachedDetail[];

/** The same result comes back while the entries are the same, so that nothing is merged or drawn again. */
function memoized<Subject extends object>(add: (subject: Subject, entries: Entries) => Subject) {
  const known = new WeakMap<Subject, { entries: Entries; result: Subject }>();
  return (subject: Subject, entries: Entries) => {
    if (entries.length === 0) return subject;
    let last = known.get(subject);
    if (!last || !sameItems(last.entries, entries))
      known.set(subject, (last = { entries, result: add(subject, entries) }));
    return last.result;
  };
}

const addToEvent = memoized<HazardEvent>((event, entries) => {
  const details: EventDetails = Object.assign({}, event.details, ...entries.map(({ content }) => content));
  if (shallow(details, event.details ?? {})) return event;
  // An outline that only those who opened the event have is for drawing, and says nothing of its reach.
  const outline = entries.find(({ worldwide, content }) => worldwide && content.outline)?.content.outline;
  return { ...copyOf(event), details, footprint: outline ? { ...event.footprint, ...outline } : event.footprint };
});

/** An event, or a snapshot of it, with those of the entries that are about it. */
export const withDetails = (event: HazardEvent, entries: Entries) =>
  addToEvent(
    event,
    entries.filter(({ ids }) => shareAnId(ids, event.ids)),
  );

const addToReports = memoized<readonly HazardEvent[]>((reports, entries) => {
  const detailed = new Set(entries.flatMap(({ ids }) => ids));
  const hasDetails = (id: string) => detailed.has(id);
  return reports.map((report) => (report.ids.some(hasDetails) ? withDetails(report, entries) : report));
});

/** One source's reports as lists and alerts see them, which does not depend on what the user has opened. */
export const withWorldwideDetails = (reports: readonly HazardEvent[], entries: Entries) =>
  addToReports(
    reports,
    entries.filter(({ worldwide, ids }) => worldwide && sourceOfId(ids[0]!) === reports[0]?.source),
  );
