import type { LatLon } from '@lib/geo/distance';
import { timeZoneAt } from '@lib/geo/timeZone';
import type { Shaking, Wind } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';
import { SOURCES } from '@lib/model/sources';
import { arrivalWords, coastHeadline, LEVEL_WORDS } from '@lib/model/tsunamiWording';
import { dangerOf } from '@lib/tsunami/coast/status';
import { lazy } from '@lib/util/memoize';
import { capitalised, dotted, foldText, nameList } from '@lib/util/text';
import { DAY, MINUTE, moment, relativeTime, zonedDay, zonedMoment, zonedPartOfDay } from '@lib/util/time';
import { distanceLabel, KM_PER_MILE, speedLabel, type Units } from '@lib/util/units';
import type { Reach } from './reach';
import { shakingAt, wholeIntensity } from './shaking';
import { forecastEndMs, windAt } from './wind';

/** The numerals and words are USGS's. */
const INTENSITIES = [
  { numeral: 'I', word: 'Not felt', effect: 'Few people, if any, feel it.' },
  { numeral: 'II', word: 'Weak', effect: 'A few people feel it.' },
  { numeral: 'III', word: 'Weak', effect: 'People indoors may feel it.' },
  { numeral: 'IV', word: 'Light', effect: 'Windows and dishes rattle.' },
  { numeral: 'V', word: 'Moderate', effect: 'Things may fall or break.' },
  { numeral: 'VI', word: 'Strong', effect: 'Furniture may move and plaster crack.' },
  { numeral: 'VII', word: 'Very strong', effect: 'Weaker buildings may be damaged.' },
  { numeral: 'VIII', word: 'Severe', effect: 'Buildings may be damaged.' },
  { numeral: 'IX', word: 'Violent', effect: 'Buildings may collapse.' },
  { numeral: 'X', word: 'Extreme', effect: 'Many buildings may collapse.' },
];

export const intensityWords = (intensity: number) => INTENSITIES[wholeIntensity(intensity) - 1]!;

/** "moderate (V)" */
export function intensityLabel(intensity: number): string {
  const { word, numeral } = intensityWords(intensity);
  return `${word.toLowerCase()} (${numeral})`;
}

/** "moderate shaking (V)", to follow a place's name. The equation runs low in the worst-hit towns, so it never reassures. */
export function shakingInBrief({ intensity, basis }: Shaking): string {
  const { word, numeral } = intensityWords(intensity);
  const isFelt = wholeIntensity(intensity) > 1;
  const words = `${word.toLowerCase()} shaking (${numeral})`;
  if (basis === 'shakemap') return isFelt ? words : `probably ${intensityLabel(intensity)}`;
  return isFelt ? `${words} by an early estimate, possibly stronger` : 'shaking not known';
}

function shakingDetail({ intensity, basis }: Shaking): string {
  const { numeral, effect } = intensityWords(intensity);
  return basis === 'shakemap'
    ? `Intensity ${numeral}. ${effect}`
    : `Intensity about ${numeral}. It may have been much stronger.`;
}

/** A forecast track is off by tens of kilometres within a day. */
function roughDistance(km: number, units: Units): string {
  const unitKm = units === 'metric' ? 1 : KM_PER_MILE;
  const stepKm = unitKm * (km < 150 * unitKm ? 10 : km < 1000 * unitKm ? 25 : 100);
  return distanceLabel(Math.max(1, Math.round(km / stepKm)) * stepKm, units);
}

/** "Closest about 70 km, Wednesday afternoon" */
function approachWords({ closestKm, closestMs }: Wind, timeZone: string, units: Units, now: number): string {
  const [distance, when] = [roughDistance(closestKm, units), zonedPartOfDay(closestMs, now, timeZone)];
  return closestMs > now ? `Closest about ${distance}, ${when}` : `Was about ${distance} off, ${when}`;
}

const FEW_ZONES = 3;
const LONGEST_PAIR = 60;

/** The zones worth naming to someone in the county. A message does not say which of its zones lies in which county. */
function zonesInBrief({ segment, county }: Reach & { kind: 'partly' }, placeName: string): string {
  const { zones = [], counties = [] } = segment;
  const names = [...new Set(zones.map(({ name }) => name).filter(Boolean))];
  const bareCounty = foldText(county.replace(/ (County|Parish)$/, ''));
  if (names.some((name) => foldText(name) === bareCounty)) return '';

  const naming = (words: string) => names.filter((name) => ` ${foldText(name)} `.includes(` ${words} `));
  const local = new Set([...naming(foldText(placeName)), ...naming(bareCounty)]);
  // Picked from many counties, a name would most likely be somewhere else, and read as an all-clear.
  if (local.size === 0 && counties.length > 1 && names.length > FEW_ZONES) return '';
  const ordered = [...new Set([...local, ...names])];
  return nameList(ordered, local.size === 1 || ordered.slice(0, 2).join().length > LONGEST_PAIR ? 1 : 2);
}

/** "Covers Memphis", "Strong shaking in Cali", or "In parts of Hawaii County: Big Island Summits". */
export function reachHeadline(reach: Reach, placeName: string, units: Units): string {
  if (reach.kind === 'coast') return coastHeadline(dangerOf(reach.status), placeName);
  if (reach.kind === 'inside') return `Covers ${placeName}`;
  if (reach.kind !== 'partly') return effectWords(reach, units, placeName);
  return [reachLabel(reach, units), zonesInBrief(reach, placeName)].filter(Boolean).join(': ');
}

function effectWords(reach: Reach & { kind: 'shaking' | 'wind' }, units: Units, placeName?: string): string {
  const where = placeName === undefined ? '' : ` in ${placeName}`;
  if (reach.kind === 'shaking')
    return `${intensityWords(reach.intensity).word} shaking${where}${reach.basis === 'estimate' ? ' (early estimate)' : ''}`;
  if (reach.windKmh > 0) return `Winds over ${speedLabel(reach.windKmh, units)} possible${where}`;
  return `The storm may pass ${placeName === undefined ? 'here' : `over ${placeName}`}`;
}

/** Short enough for a row, or for a card that names the place itself. */
export function reachLabel(reach: Reach, units: Units): string {
  if (reach.kind === 'inside') return 'In your area';
  if (reach.kind === 'partly') return `In parts of ${reach.county}`;
  if (reach.kind !== 'coast') return effectWords(reach, units);
  const danger = dangerOf(reach.status);
  return danger ? `${LEVEL_WORDS[danger.level]} for your coast` : 'May include your coast';
}

/** What the source leaves open about the place. Nothing where its own outline holds it. */
export function reachCaveat({ kind, segment }: Reach, { footprint }: HazardEvent, placeName: string) {
  if (kind === 'partly') return `Check below whether it includes ${placeName}`;
  if (kind !== 'inside' || segment || footprint?.polygons || footprint?.counties) return undefined;
  return `Reported for the ${footprint?.state ? 'state' : 'country'} as a whole`;
}

/** Who says so, and how sure it is. */
export function reachGrounds(reach: Reach, event: HazardEvent, placeName: string, now: number): string {
  if (reach.kind === 'wind') {
    const age = relativeTime(reach.advisoryMs, now);
    return dotted(capitalised(`${placeName} time`), `GDACS forecast (${age}), which can shift`);
  }
  if (reach.kind !== 'shaking') return dotted(SOURCES[event.source].shortName, reachCaveat(reach, event, placeName));
  if (reach.basis === 'shakemap') return 'USGS ShakeMap';
  return dotted(
    'From magnitude, depth and distance alone',
    event.details?.shakeGrid && `The ShakeMap does not cover ${placeName}`,
  );
}

const withWeekday = lazy(
  () => new Intl.DateTimeFormat(undefined, { weekday: 'short', hour: 'numeric', minute: '2-digit' }),
);

/** A zone is named unless it is the device's. A weekday is used only while it can mean one day. */
function timeAhead(ms: number, now: number, timeZone: string | undefined): string {
  const there = timeZone && zonedMoment(ms, now, timeZone);
  if (there && there !== zonedMoment(ms, now)) return there;
  const isToday = new Date(ms).toDateString() === new Date(now).toDateString();
  return isToday || ms - now > 6 * DAY ? moment(ms, now) : withWeekday().format(ms);
}

/** "From Tue 6:00 PM until Wed 6:00 AM", or "Until 2:17 PM" once it has begun. */
export function periodWords(
  { onsetMs = 0, endsMs = 0 }: { onsetMs?: number; endsMs?: number },
  now: number,
  timeZone?: string,
): string | undefined {
  const from = onsetMs > now && `from ${timeAhead(onsetMs, now, timeZone)}`;
  const until = endsMs > now && `until ${timeAhead(endsMs, now, timeZone)}`;
  return capitalised([from, until].filter(Boolean).join(' ')) || undefined;
}

/** When the hazard begins and ends at the place. Nothing where the issuer gives no times. */
export function reachTimes(reach: Reach, now: number): string | undefined {
  if (reach.kind === 'wind' && reach.dueMs !== undefined)
    return reach.dueMs > now ? `From ${zonedDay(reach.dueMs, now, reach.timeZone)}` : 'May have begun';
  if (reach.kind !== 'coast') return reach.segment && periodWords(reach.segment, now, reach.timeZone);
  const arrivalMs = reach.status.nearestSite?.arrivalMs;
  if (arrivalMs === undefined) return undefined;
  return capitalised(`${arrivalMs - now < MINUTE ? '' : 'first wave '}${arrivalWords(arrivalMs, now)}`);
}

/** What to expect at the place and when, a line each. */
export function reachDetails(reach: Reach, units: Units, now: number): string[] {
  if (reach.kind === 'shaking') return [shakingDetail(reach)];
  if (reach.kind !== 'wind') return [reachTimes(reach, now) ?? []].flat();
  const { dueMs, timeZone } = reach;
  const approach = approachWords(reach, timeZone, units, now);
  if (dueMs === undefined) return [approach];
  return [`Strong wind may ${dueMs > now ? `start on ${zonedDay(dueMs, now, timeZone)}` : 'have begun'}`, approach];
}

/** What is known of a quake or cyclone at a place that it does not reach. It is never an all-clear. */
export function beyondReachWords(event: HazardEvent, place: LatLon, units: Units, now: number): string | undefined {
  const { shakeGrid, forecast } = event.details ?? {};
  const shaking = shakingAt(event, place);
  if (shaking) return capitalised(shakingInBrief(shaking));
  if (shakeGrid) return 'Not covered by the ShakeMap';
  if (!forecast) return undefined;

  const wind = event.status === 'open' && windAt(event, place, now);
  if (!wind) return 'No current forecast';
  const distance = roughDistance(wind.closestKm, units);
  if (wind.closestMs === forecastEndMs(forecast)) return `Still approaching, ${distance} off, when the forecast ends`;
  if (wind.closestMs <= Math.max(now, wind.advisoryMs)) return `Forecast to move away, from about ${distance} off`;
  return `Outside the forecast winds. ${approachWords(wind, timeZoneAt(place), units, now)}`;
}
