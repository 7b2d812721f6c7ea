import { byRank } from '@lib/events/rank';
import type { HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { alertId } from './alert';
import type { Candidate } from './candidate';
import type { PastAlert } from './history';
import { isHotspotId, lastingId, type LogEntry } from './log';
import { bandOf, isMention, isQuiet, worstBand, type Notice, type Summary } from './notice';
import { nameOf } from './words';

const MOST_AT_ONCE = 3;
const KEPT_WHOLE = 2;

/** One notification, before it is worded. */
interface Draft extends Pick<PastAlert, 'id' | 'notices' | 'summary'> {
  entries: readonly LogEntry[];
}

function draftOf({ notice, key, entries }: Candidate): Draft {
  const id = alertId(isMention(notice) ? 'mention' : 'alert', key, notice.event.id);
  const delivery = isQuiet(notice) ? 'quiet' : 'loud';
  return { id, notices: [notice], entries: entries.map((entry) => ({ ...entry, alertId: id, delivery })) };
}

/** Thousands of hotspots would otherwise make the log too large to store. Each gives up its distance. */
function joinHotspotEntries(entries: readonly LogEntry[]): LogEntry[] {
  const isHotspot = ({ eventId, watched }: LogEntry) => isHotspotId(eventId) && !watched;
  const joined = new Map<string, LogEntry & { ids: string[] }>();
  for (const entry of entries.filter(isHotspot)) {
    const key = entry.places.map(lastingId).sort().join(' ');
    if (joined.get(key)?.ids.push(entry.eventId)) continue;
    const places = entry.places.map(({ ids, point, concern }) => ({ ids, point, concern }));
    joined.set(key, { ...entry, ids: [entry.eventId], places });
  }
  return [...entries.filter((entry) => !isHotspot(entry)), ...joined.values()];
}

function summarise(notices: readonly Notice[]): Summary {
  const kinds = new Map<string, HazardEvent[]>();
  for (const { event } of notices) {
    const kind = event.stackName ?? event.id;
    if (!kinds.get(kind)?.push(event)) kinds.set(kind, [event]);
  }
  return {
    count: notices.length,
    kinds: [...kinds]
      .slice(0, MOST_AT_ONCE)
      .map(([kind, alike]) => ({ name: alike.length > 1 ? kind : alike[0]!.title, count: alike.length })),
    places: [...new Set(notices.flatMap(({ places }) => places.map(nameOf)))],
    watchlist: notices.some(({ places }) => places.length === 0),
    severity: worstBand(notices.map(bandOf)),
  };
}

function summaryOf(folded: readonly Candidate[]): Draft {
  const notices = folded.map(({ notice }) => notice);
  const news = folded.map(({ notice, key }) => `${notice.event.id} ${key}`).join();
  const id = alertId('summary', news, notices[0]!.event.id);
  const entries = joinHotspotEntries(folded.flatMap((candidate) => candidate.entries));
  return {
    id,
    notices,
    summary: summarise(notices),
    entries: entries.map((entry) => ({ ...entry, alertId: id, delivery: 'summary' })),
  };
}

/** What would sound goes before what would be quiet, then the worst, then the nearest. */
const byImportance = (candidates: readonly Candidate[]) =>
  candidates
    .map((candidate) => {
      const { notice, urgency = 0 } = candidate;
      const [quiet, band] = [Number(isQuiet(notice)), BANDS[bandOf(notice)].from];
      return { candidate, urgency, quiet, band, event: notice.event, km: notice.places[0]?.km ?? 0 };
    })
    .sort(
      (a, b) =>
        b.urgency - a.urgency ||
        a.quiet - b.quiet ||
        b.band - a.band ||
        b.event.severityScore - a.event.severityScore ||
        a.km - b.km ||
        byRank(a.event, b.event),
    )
    .map(({ candidate }) => candidate);

/** More than three at once become the two that matter most and one quiet summary. */
export function foldCandidates(candidates: readonly Candidate[]): Draft[] {
  const ordered = byImportance(candidates);
  const foldable = ordered.filter(({ neverFolded }) => !neverFolded);
  if (foldable.length <= MOST_AT_ONCE) return ordered.map(draftOf);
  const kept = foldable.slice(0, KEPT_WHOLE);
  const whole = ordered.filter((candidate) => candidate.neverFolded || kept.includes(candidate));
  return [...whole.map(draftOf), summaryOf(foldable.slice(KEPT_WHOLE))];
}
