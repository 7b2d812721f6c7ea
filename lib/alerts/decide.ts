import { isSameEvent } from '@lib/events/identity';
import type { Alert } from './alert';
import type { Candidate, AlertContext } from './candidate';
import { coastCandidates } from './coasts';
import { foldCandidates } from './fold';
import type { PastAlert } from './history';
import type { LogEntry } from './log';
import { nearbyCandidates } from './nearby';
import { changesIn, isQuiet } from './notice';
import { withRises } from './rises';
import { watchedCandidates } from './watched';
import { nameOf, wordAlert } from './words';

/** An alert, and what the history and the log must say once it is shown. */
export interface Decision {
  alert: Alert;
  past: PastAlert;
  entries: readonly LogEntry[];
}

/** Two starred reports can turn out to be one event. A change for the worse in either is the one that is told. */
function carrying(host: Candidate, change: Candidate): Candidate {
  const { watched } = changesIn(host.notice).some(({ worse }) => worse) ? host.notice : change.notice;
  return {
    ...host,
    notice: { ...host.notice, watched },
    key: `${host.key} ${change.key}`,
    entries: [...host.entries, ...change.entries],
  };
}

/** A change to a watched event rides on any other alert that the same event raises, so that it is told once. */
function withWatchedChanges(forPlaces: Candidate[], watched: readonly Candidate[]): Candidate[] {
  const candidates = [...forPlaces];
  for (const change of watched) {
    const changed = change.notice.event;
    const position = candidates.findIndex(
      ({ notice: { event } }) => event.type === changed.type && isSameEvent(event, changed),
    );
    const host = candidates[position];
    if (host) candidates[position] = carrying(host, change);
    else candidates.push(change);
  }
  return candidates;
}

const cannotWait = ({ neverFolded, notice }: Candidate) => neverFolded && !isQuiet(notice);

/**
 * What to tell the user now, in the foreground and the background alike.
 * While other sources are still answering, `urgentOnly` leaves what is quiet, or could be folded with their alerts, for later.
 */
export function decideAlerts(context: AlertContext, { urgentOnly = false } = {}): Decision[] {
  const { settings, now } = context;
  if (!settings.alertsOn) return [];
  const forPlaces = [...coastCandidates(context), ...withRises(nearbyCandidates(context), context)];
  const candidates = withWatchedChanges(forPlaces, watchedCandidates(context));

  return foldCandidates(urgentOnly ? candidates.filter(cannotWait) : candidates).map(({ entries, ...draft }) => {
    const { id, notices, summary } = draft;
    const past = { ...draft, firedMs: now };
    const { title, body, severity, quiet } = wordAlert(past, settings.units, now);
    const { event, places } = notices[0]!;
    const about = summary ? { places: summary.places } : { places: places.map(nameOf), event };
    const eventIds = notices.map((notice) => notice.event.id);
    return { alert: { id, title, body, severity, quiet, eventIds, ...about }, past, entries };
  });
}
