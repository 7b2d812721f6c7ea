import type { Attribution, HazardEvent } from '@lib/model/event';
import { severityOf } from '@lib/model/severity';
import { SOURCE_IDS } from '@lib/model/sources';
import { forEachSliced, mapSliced } from '@lib/util/async';
import { memoizeLatest, memoizeWeak } from '@lib/util/memoize';
import { nearPairs, surePairs, type Pair } from './pairs';
import { gradeByMagnitude, scoreOfMagnitude } from './report';
import { copyOf } from './snapshot';

const hasOwnPosition = ({ placement }: HazardEvent) => placement === 'point' || placement === 'area';

const byRightToLead = (a: HazardEvent, b: HazardEvent) =>
  Number(hasOwnPosition(b)) - Number(hasOwnPosition(a)) || SOURCE_IDS.indexOf(a.source) - SOURCE_IDS.indexOf(b.source);

const attributionOf = ({ source, sourceId, sourceUrl }: HazardEvent): Attribution => ({ source, sourceId, sourceUrl });

const lowerScoreOf = ({ source, severityScore, scoreBasis }: HazardEvent) => ({
  source,
  score: severityScore,
  agencyWord: scoreBasis.agencyWord,
});

const scoredByMagnitude = memoizeWeak((quake: HazardEvent): HazardEvent => {
  const { score: severityScore, working } = gradeByMagnitude(quake.magnitude!);
  return {
    ...copyOf(quake),
    severityScore,
    severity: severityOf(severityScore),
    scoreBasis: { ...quake.scoreBasis, working },
  };
});

/**
 * An alert level can be low for a great quake far from people. Only the report that leads is raised, so that a
 * quake's score never comes from a magnitude other than the one shown.
 */
const atLeastByMagnitude = (report: HazardEvent) =>
  report.type === 'earthquake' && scoreOfMagnitude(report.magnitude ?? 0) > report.severityScore
    ? scoredByMagnitude(report)
    : report;

/** One event from several sources' reports: the first leads, the worst sets the score, the rest fill gaps. */
function combineReports(reports: readonly HazardEvent[]): HazardEvent {
  const ordered = reports.map((report, index) => (index === 0 ? atLeastByMagnitude(report) : report));
  const [lead, ...others] = ordered as [HazardEvent, ...HazardEvent[]];
  const worst = ordered.reduce((found, report) => (report.severityScore > found.severityScore ? report : found));
  const first = <Field extends keyof HazardEvent>(field: Field) =>
    ordered.find((report) => report[field] !== undefined)?.[field];
  const joined = <Field extends 'measures' | 'details'>(field: Field): HazardEvent[Field] =>
    first(field) && Object.assign({}, ...ordered.map((report) => report[field]).reverse());
  const isQuake = lead.type === 'earthquake';
  const seenSinceLead = others.some(
    (report) => report.status === 'open' && (report.ongoing || report.activeMs > lead.activeMs),
  );

  return {
    ...copyOf(lead),
    ids: ordered.flatMap((report) => report.ids),
    alsoReportedBy: others.map(attributionOf),
    status: seenSinceLead ? 'open' : lead.status,
    activeMs: isQuake ? lead.activeMs : Math.max(...ordered.map((report) => report.activeMs)),
    updatedAt: ordered
      .map((report) => report.updatedAt)
      .sort()
      .at(-1)!,
    ongoing: ordered.some((report) => report.ongoing),
    severity: worst.severity,
    severityScore: worst.severityScore,
    scoreBasis: { ...worst.scoreBasis, lowerScores: ordered.filter((report) => report !== worst).map(lowerScoreOf) },
    tsunamiRisk: ordered.some((report) => report.tsunamiRisk),
    description: first('description'),
    instruction: first('instruction'),
    track: first('track'),
    measures: joined('measures'),
    details: joined('details'),
    impact: first('impact'),
  };
}

/** An event stays the same object until one of its reports changes, so it is not copied or drawn again. */
const combinedUnder = memoizeWeak((_lead: HazardEvent) => memoizeLatest(combineReports));

/**
 * Merges reports of one type, given as one list for each source that has any. An event takes at most one report from each source:
 * inside a source, two close reports are two events, such as a quake and its aftershock.
 */
export async function mergeReports(lists: readonly (readonly HazardEvent[])[]): Promise<HazardEvent[]> {
  const groups = new Map<HazardEvent, HazardEvent[]>();
  const groupOf = (report: HazardEvent) => groups.get(report) ?? [report];
  const holdsSourceOf = (report: HazardEvent, other: HazardEvent) =>
    groupOf(report).some(({ source }) => source === other.source);

  function join({ a, b }: Pair) {
    if (groupOf(b).some((member) => holdsSourceOf(a, member))) return;
    const group = [...groupOf(a), ...groupOf(b)];
    for (const member of group) groups.set(member, group);
  }
  await forEachSliced(await surePairs(lists), join);
  await forEachSliced(await nearPairs(lists, holdsSourceOf), join);

  const merged = [...new Set(groups.values())].map((group) => group.sort(byRightToLead));
  const mergedSources = new Set(merged.flat().map(({ source }) => source));
  const alone = lists.map((reports) =>
    mergedSources.has(reports[0]!.source) ? reports.filter((report) => !groups.has(report)) : reports,
  );
  const events = merged.map((group) => combinedUnder(group[0]!)(group)).concat(...alone);
  return events[0]?.type === 'earthquake' ? mapSliced(events, atLeastByMagnitude) : events;
}
