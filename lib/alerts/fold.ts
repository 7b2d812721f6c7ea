import { byRank } from '@lib/events/rank';
import { counted, nameList, wholeNumber } from '@lib/util/text';
import type { Candidate, Decision } from './candidate';
import { isHotspotId, type LogEntry } from './log';

const MOST_AT_ONCE = 3;
const KEPT_WHOLE = 2;

const decisionOf = ({ event, places, entries, word }: Candidate): Decision => ({
  alert: { severity: event.severity, eventIds: [event.id], places, event, ...word() },
  entries,
});

/** Thousands of hotspots would otherwise make the log too large to store. */
function joinHotspotEntries(entries: readonly LogEntry[]): LogEntry[] {
  const isHotspot = ({ eventId, watched }: LogEntry) => isHotspotId(eventId) && !watched;
  const joined = new Map<string, LogEntry & { ids: string[] }>();
  for (const entry of entries.filter(isHotspot)) {
    const places = entry.placeIds.join(' ');
    if (!joined.get(places)?.ids.push(entry.eventId)) joined.set(places, { ...entry, ids: [entry.eventId] });
  }
  return [...entries.filter((entry) => !isHotspot(entry)), ...joined.values()];
}

/** "12 Flood Warnings, 3 Red Flag Warnings and 2 more" */
function listKinds(folded: readonly Candidate[]): string {
  const kinds = new Map<string, Candidate[]>();
  for (const candidate of folded) {
    const kind = candidate.event.stackName ?? candidate.event.id;
    if (!kinds.get(kind)?.push(candidate)) kinds.set(kind, [candidate]);
  }
  const named = [...kinds].slice(0, MOST_AT_ONCE);
  const unnamed = folded.length - named.reduce((sum, [, alike]) => sum + alike.length, 0);
  const names = named.map(([kind, alike]) =>
    alike.length > 1 ? `${wholeNumber(alike.length)} ${kind}` : alike[0]!.event.title.replace(/ · (.+)/, ' ($1)'),
  );
  return nameList(unnamed > 0 ? [...names, counted(unnamed, 'other')] : names, Infinity);
}

function summaryOf(folded: readonly Candidate[]): Decision {
  const places = [...new Set(folded.flatMap((candidate) => candidate.places))];
  const where = [
    places.length > 0 && `near ${nameList(places)}`,
    folded.some((candidate) => candidate.places.length === 0) && 'on your watchlist',
  ];
  return {
    alert: {
      title: `${counted(folded.length, 'more alert')} ${where.filter(Boolean).join(' or ')}`,
      body: listKinds(folded),
      reason: 'More than three alerts came at once, so the rest were gathered into one.',
      severity: folded[0]!.event.severity,
      quiet: true,
      eventIds: folded.map(({ event }) => event.id),
      places,
    },
    entries: joinHotspotEntries(folded.flatMap(({ entries }) => entries)),
  };
}

/** More than three at once become the two worst and one quiet summary. */
export function foldCandidates(candidates: readonly Candidate[]): Decision[] {
  const worstFirst = [...candidates].sort(
    (a, b) =>
      (b.urgency ?? 0) - (a.urgency ?? 0) ||
      b.event.severityScore - a.event.severityScore ||
      a.km - b.km ||
      byRank(a.event, b.event),
  );
  const foldable = worstFirst.filter(({ neverFolded }) => !neverFolded);
  const folded = foldable.length > MOST_AT_ONCE ? foldable.splice(KEPT_WHOLE) : [];
  const whole = [...worstFirst.filter(({ neverFolded }) => neverFolded), ...foldable].map(decisionOf);
  return folded.length > 0 ? [...whole, summaryOf(folded)] : whole;
}
