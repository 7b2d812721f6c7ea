import type { PagerLevel } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';
import type { Severity } from '@lib/model/severity';
import { counted, dotted, wholeNumber } from '@lib/util/text';
import { intensityLabel, intensityWords } from './reachWords';
import { wholeIntensity } from './shaking';

const MILLION = 1e6;

/** "184,000" or "6.4 million" */
export const peopleCount = (count: number, millions = 'million') =>
  count < MILLION ? wholeNumber(count) : `${(count / MILLION).toFixed(1)} ${millions}`;

/** Who gives an event's `people`, and how to read them. */
export function peopleGrounds({ details }: HazardEvent): string {
  if (details?.exposure) return 'GDACS’s own estimate, which can differ from USGS’s.';
  return `From GDACS.${details?.people?.[1] ? ' The figures can overlap, so do not add them.' : ''}`;
}

/** A modelled count deserves two digits. */
const roughCount = (count: number, millions?: string) =>
  peopleCount(count < MILLION ? Number(count.toPrecision(2)) : count, millions);

/** Weaker shaking runs off the map's edge, so its counts are too low, and are shown only for want of others. */
const ALWAYS_SHOWN_FROM = 5;
const FELT_FROM = 3;
const FEWEST_ROWS = 3;

/** People at each intensity, the strongest first. */
export const exposureRows = (exposure: readonly number[]) =>
  exposure
    .map((count, index) => ({ intensity: index + 1, count }))
    .filter(({ intensity, count }) => count > 0 && intensity >= FELT_FROM)
    .reverse()
    .filter(({ intensity }, index) => intensity >= ALWAYS_SHOWN_FROM || index < FEWEST_ROWS)
    .map((row) => {
      const { numeral, word } = intensityWords(row.intensity);
      const spoken = `${word} shaking, intensity ${row.intensity}: ${roughCount(row.count)} people`;
      return { ...row, name: `${numeral} ${word}`, figure: roughCount(row.count, 'M'), spoken };
    });

const DAMAGING_FROM = 7;
/** Fewer than this, and the next intensity down says more of the quake. */
const MANY_PEOPLE = 1000;

function exposureHeadline(exposure: readonly number[]): string {
  const rows = exposureRows(exposure);
  let total = 0;
  for (const [index, { intensity, count }] of rows.entries()) {
    total += count;
    if (index < rows.length - 1 && (intensity > DAMAGING_FROM || total < MANY_PEOPLE)) continue;
    const people = total < MILLION ? `${roughCount(total)} ${total === 1 ? 'person' : 'people'}` : roughCount(total);
    return `${people} in ${intensityWords(intensity).word.toLowerCase()} shaking${index > 0 ? ' or worse' : ''}`;
  }
  return 'Few people, if any, live where it shook';
}

/** The most important thing that is known of a quake's effects, and who says so. */
export function impactSummary({ impact = {}, details }: HazardEvent) {
  const { maxIntensity = 0, feltReports = 0 } = impact;
  const felt = feltReports > 0 && counted(feltReports, 'felt report');
  const grounds = dotted('USGS estimate', felt);
  if (details?.exposure) return { headline: exposureHeadline(details.exposure), grounds };
  if (wholeIntensity(maxIntensity) > 1)
    return { headline: `Strongest shaking: ${intensityLabel(maxIntensity)}`, grounds };
  return felt ? { headline: felt, grounds: 'Sent to USGS by the public' } : undefined;
}

/** The level is the higher of those for deaths and for damage, so it never promises both. */
const PAGER_LEVELS: Record<Exclude<PagerLevel, 'pending'>, [Severity, string]> = {
  green: ['minor', 'Deaths or major damage unlikely'],
  yellow: ['moderate', 'Some deaths or damage possible'],
  orange: ['severe', 'Many deaths or heavy damage likely'],
  red: ['extreme', 'High death toll or vast damage likely'],
};

export function pagerWords(level: PagerLevel): { title: string; detail: string; severity?: Severity } {
  if (level === 'pending')
    return { title: 'Loss estimate pending', detail: 'USGS is reviewing it. Such quakes often prove damaging.' };
  const [severity, title] = PAGER_LEVELS[level];
  return { title, detail: `USGS ${level} alert, for the shaking alone`, severity };
}
