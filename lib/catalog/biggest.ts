import { mainShockOf } from '@lib/events/aftershocks';
import { eruptingSince, statusWords, tsunamiBadgeText } from '@lib/events/describe';
import { isTrackedCyclone } from '@lib/events/weatherKind';
import { countryByCode, countryInSentence } from '@lib/geo/countries';
import type { LatLon } from '@lib/geo/distance';
import { describePoint } from '@lib/geo/towns';
import type { HazardEvent, HazardType } from '@lib/model/event';
import { UNGRADED_SCORE } from '@lib/model/severity';
import { dangerLabel, listCoasts } from '@lib/model/tsunamiWording';
import { levelsInForce } from '@lib/tsunami/overview';
import { capitalised, counted, dotted, nameList } from '@lib/util/text';
import { calendarDay } from '@lib/util/time';
import { areaLabel, distanceLabel, speedLabel, type Units } from '@lib/util/units';
import { impactSummary, pagerWords, peopleCount } from './impactWords';

const MOST = 8;
const LASTING_FOR_YEARS: readonly HazardType[] = ['drought', 'volcano', 'ice'];

/** Its score says nothing of its size, and it is no news either. */
const isOldAndUngraded = ({ type, severityScore, startedMs }: HazardEvent, sinceMs: number) =>
  severityScore === UNGRADED_SCORE && startedMs < sinceMs && LASTING_FOR_YEARS.includes(type);

/** The disasters that a newsroom would name, from ranked events. Look-alikes, such as hotspots and weather alerts, are not among them. */
export function biggestOf(ranked: readonly HazardEvent[], sinceMs: number): readonly HazardEvent[] {
  let biggest: readonly HazardEvent[] = [];
  for (const event of ranked) {
    if (biggest.length === MOST || event.severity === 'minor') break;
    if (event.stackName || isOldAndUngraded(event, sinceMs) || mainShockOf(event, biggest)) continue;
    biggest = [...biggest, event];
  }
  return biggest;
}

function tsunamiFact({ messages }: HazardEvent, units: Units): string | undefined {
  const coasts = messages && levelsInForce(messages)[0];
  if (!coasts?.[0]) return undefined;
  const level = `${dangerLabel(coasts[0], units)} ${coasts[0].level === 'threat' ? 'possible' : 'in force'}`;
  const where = listCoasts(coasts, 1);
  return where ? `${level} for ${where}` : level;
}

function quakeFact(event: HazardEvent): string | undefined {
  const { pager = 'green' } = event.impact ?? {};
  const expectsLosses = pager !== 'green' && pager !== 'pending';
  return expectsLosses && !event.details?.exposure ? pagerWords(pager).title : impactSummary(event)?.headline;
}

/** A country's waters reach far from its people. */
const NEAR_PEOPLE_KM = 300;

/** Names only countries that the source lists as affected, and in the US the state. */
function cycloneCourse(event: HazardEvent, now: number): string | undefined {
  const affected = event.footprint?.countries?.flatMap((code) => countryByCode(code) ?? []) ?? [];
  function landAt(point: LatLon) {
    const { country, region, townKm = Infinity } = describePoint(point);
    const near = affected.find(({ name }) => name === country && townKm <= NEAR_PEOPLE_KM);
    return near && (near.code === 'US' ? region : countryInSentence(near.name));
  }
  const here = landAt(event);
  const next = event.details?.forecast?.track
    .filter(({ timeMs }) => timeMs > now)
    .map(landAt)
    .find((land) => land && land !== here);
  if (event.status === 'open' && (next ?? here)) return next ? `Heading for ${next}` : `Near ${here}`;
  return (
    affected[0] &&
    `Alert for ${nameList(
      affected.map(({ name }) => countryInSentence(name)),
      1,
    )}`
  );
}

function cycloneFact(event: HazardEvent, units: Units, now: number): string {
  const { windKmh, peakWindKmh } = event.measures ?? {};
  const [name, kmh] = windKmh && event.status === 'open' ? ['wind', windKmh] : ['peak wind', peakWindKmh];
  return capitalised(dotted(cycloneCourse(event, now), kmh !== undefined && `${name} ${speedLabel(kmh, units)}`));
}

function extentFact({ type, details, measures, footprint }: HazardEvent, units: Units): string | undefined {
  const [people] = details?.people ?? [];
  if (people) return `${peopleCount(people.count)} ${people.label}`;
  const countryCount = footprint?.countries?.length ?? 0;
  const countries = countryCount > 1 ? counted(countryCount, 'country', 'countries') : undefined;
  if (!measures?.areaKm2) return countries && `${countries} affected`;
  const area = areaLabel(measures.areaKm2, units);
  if (type === 'wildfire') return `${area} burnt`;
  return countries ? `${area} across ${countries}` : `Covers ${area}`;
}

/** For an event of whose effects nothing is known. */
function plainFact(event: HazardEvent, units: Units, now: number): string {
  const { tsunamiRisk, scoreBasis, depthKm, startedMs, type } = event;
  const status = tsunamiRisk ? tsunamiBadgeText(event) : (eruptingSince(event) ?? scoreBasis.agencyWord);
  const depth = type === 'earthquake' && depthKm !== undefined && `${distanceLabel(Math.max(0, depthKm), units)} deep`;
  return dotted(status, depth) || `Began ${calendarDay(startedMs, now)}`;
}

/** The one fact that says why an event matters, from what is at hand. */
export function keyFact(event: HazardEvent, units: Units, now: number): string {
  const inForce = tsunamiFact(event, units);
  if (inForce) return inForce;
  const effect = isTrackedCyclone(event) ? cycloneFact(event, units, now) : quakeFact(event);
  return dotted(statusWords(event), effect || extentFact(event, units) || plainFact(event, units, now));
}
