import { isSameEvent } from '@lib/events/identity';
import type { Candidate, AlertContext, Decision } from './candidate';
import { coastCandidates } from './coasts';
import { foldCandidates } from './fold';
import { nearbyCandidates } from './nearby';
import { watchedCandidates } from './watched';

/** The host's words already say where things stand, unless it is quiet and the change is for the worse. */
const carrying = (host: Candidate, change: Candidate): Candidate => ({
  ...host,
  entries: [...host.entries, ...change.entries],
  word() {
    const [own, news] = [host.word(), change.word()];
    return own.quiet && !news.quiet ? { ...news, body: `${news.body}\n${own.title}. ${own.body}` } : own;
  },
});

/** A change to a watched event rides on any other alert that the same event raises, so that it is told once. */
function withWatchedChanges(forPlaces: Candidate[], watched: readonly Candidate[]): Candidate[] {
  const candidates = [...forPlaces];
  for (const change of watched) {
    const position = candidates.findIndex(
      ({ event }) => event.type === change.event.type && isSameEvent(event, change.event),
    );
    const host = candidates[position];
    if (host) candidates[position] = carrying(host, change);
    else candidates.push(change);
  }
  return candidates;
}

/**
 * What to tell the user now, in the foreground and the background alike.
 * While other sources are still answering, `urgentOnly` leaves what could be folded with their alerts for later.
 */
export function decideAlerts(context: AlertContext, { urgentOnly = false } = {}): Decision[] {
  if (!context.settings.alertsOn) return [];
  const forPlaces = [...coastCandidates(context), ...nearbyCandidates(context)];
  const candidates = withWatchedChanges(forPlaces, watchedCandidates(context));
  return foldCandidates(urgentOnly ? candidates.filter(({ neverFolded }) => neverFolded) : candidates);
}
