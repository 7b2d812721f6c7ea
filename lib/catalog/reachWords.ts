import type { HazardEvent } from '@lib/model/event';
import { arrivalWords, coastHeadline, LEVEL_WORDS } from '@lib/model/tsunamiWording';
import { dangerOf } from '@lib/tsunami/coast/status';
import { lazy } from '@lib/util/memoize';
import { capitalised, foldText, nameList } from '@lib/util/text';
import { DAY, MINUTE, moment } from '@lib/util/time';
import type { Reach } from './reach';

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

/** "Covers Memphis", or "In parts of Hawaii County: Big Island Summits". */
export function reachHeadline(reach: Reach, placeName: string): string {
  if (reach.kind === 'coast') return coastHeadline(dangerOf(reach.status), placeName);
  if (reach.kind === 'inside') return `Covers ${placeName}`;
  return [reachLabel(reach), zonesInBrief(reach, placeName)].filter(Boolean).join(': ');
}

/** Short enough for a row. */
export function reachLabel(reach: Reach): string {
  if (reach.kind !== 'coast') return reach.kind === 'inside' ? 'In your area' : `In parts of ${reach.county}`;
  const danger = dangerOf(reach.status);
  return danger ? `${LEVEL_WORDS[danger.level]} for your coast` : 'May include your coast';
}

/** What the source leaves open about the place. Nothing where its own outline holds it. */
export function reachCaveat({ kind, segment }: Reach, { footprint }: HazardEvent, placeName: string) {
  if (kind === 'partly') return `Check below whether it includes ${placeName}`;
  if (kind === 'coast' || segment || footprint?.polygons || footprint?.counties) return undefined;
  return `Reported for the ${footprint?.state ? 'state' : 'country'} as a whole`;
}

const withWeekday = lazy(
  () => new Intl.DateTimeFormat(undefined, { weekday: 'short', hour: 'numeric', minute: '2-digit' }),
);

/** A weekday is used only while it can mean one day. */
function timeAhead(ms: number, now: number): string {
  const isToday = new Date(ms).toDateString() === new Date(now).toDateString();
  return isToday || ms - now > 6 * DAY ? moment(ms, now) : withWeekday().format(ms);
}

/** "From Tue 6:00 PM until Wed 6:00 AM", or "Until 2:17 PM" once it has begun. */
export function periodWords(
  { onsetMs = 0, endsMs = 0 }: { onsetMs?: number; endsMs?: number },
  now: number,
): string | undefined {
  const from = onsetMs > now && `from ${timeAhead(onsetMs, now)}`;
  const until = endsMs > now && `until ${timeAhead(endsMs, now)}`;
  return capitalised([from, until].filter(Boolean).join(' ')) || undefined;
}

/** When the hazard begins and ends at the place. Nothing where the issuer gives no times. */
export function reachTimes(reach: Reach, now: number): string | undefined {
  if (reach.kind !== 'coast') return reach.segment && periodWords(reach.segment, now);
  const arrivalMs = reach.status.nearestSite?.arrivalMs;
  if (arrivalMs === undefined) return undefined;
  return capitalised(`${arrivalMs - now < MINUTE ? '' : 'first wave '}${arrivalWords(arrivalMs, now)}`);
}
