import { distanceKm } from '@lib/geo/distance';
import type { AlertedCoast, ObservedWave, Origin, Site } from '@lib/model/bulletin';
import { inMetres, isDeepSea, pointAt } from './fields';
import { isRegionOf, oneLine, placeName } from './names';
import { lastShown, readStamp, type Teletype } from './teletype';

const MAX_ROW_LENGTH = 120;
const MAX_ROWS = 1500;
const POSITION = /\b(\d\d?\.\d+) ?([NS])[A-Z]* +(\d{1,3}\.\d+) ?([EW])[A-Z]*/;
const ARRIVAL = /^(\d{3,4}(?: [AP]M)?) (\d\d\/\d\d)/;
const MEASUREMENT = /^(?:(\d{3,4}(?: [AP]M)?) )?([\d.]+) ?(M|FT)\b/;
const LOCAL_STAMP = /\b\d{3,4}(?: [AP]M\.?)? [A-Z]{3,4}\.? [A-Za-z]{3,9} \d\d?\b/;
const EARLIEST_ARRIVAL =
  /\bEARLIEST .{0,200}?\b(\d{3,4} [AP]M [A-Z]{3,4}) (?:ON )?(?:(?:MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]* )?([A-Z]{3,9} \d\d?|\d\d? [A-Z]{3})\b/gi;
const FEET = / (\d+(?:\.\d+)?) ?ft$/i;

const rowsOf = (lines: readonly string[]) => lines.filter(({ length }) => length <= MAX_ROW_LENGTH).slice(0, MAX_ROWS);

/** Finds "56.1N 162.6E" or "29.8 SOUTH 177.2 WEST", and what stands on either side of it. */
export function findPosition(row: string) {
  const match = POSITION.exec(row);
  if (!match) return undefined;
  const [whole, lat, northSouth, lon, eastWest] = match;
  const point = pointAt(northSouth === 'S' ? `-${lat}` : lat, eastWest === 'W' ? `-${lon}` : lon);
  return (
    point && { point, before: row.slice(0, match.index).trim(), after: oneLine(row.slice(match.index + whole.length)) }
  );
}

/** A site is left out where it cannot be told which level, if any, holds there. */
export function readSites({ section, issuedMs }: Teletype, coasts: readonly AlertedCoast[], origin?: Origin): Site[] {
  const rows = rowsOf(section(/TIMES? OF ARRIVAL/));
  const table = oneLine(rows.join(' '));
  const zone = /ETA ?\((\w+)\)/.exec(table)?.[1];
  const listsOthers = table.includes('OTHER PLACES');
  const isOneTerritory = coasts.length === 1 && coasts[0]!.stretch;

  return rows.flatMap((row) => {
    const { point, before = '', after = '' } = findPosition(row) ?? {};
    const [name, region = ''] = before.split(/ {2,}/);
    const [, clock, date] = ARRIVAL.exec(after) ?? [];
    if (!point || !name || !clock) return [];

    const at = isOneTerritory
      ? 0
      : coasts.findIndex(({ places }) => places?.some((place) => isRegionOf(region, place)));
    if (at < 0 && !listsOthers) return [];
    const isOutOfReach = origin && distanceKm(origin, point) > (coasts[at]?.withinKm ?? Infinity);
    return {
      ...point,
      name: placeName(name),
      region: regionName(region, coasts[at]),
      coast: at < 0 || isOutOfReach ? undefined : at,
      arrivalMs: readStamp(`${clock} ${zone} ${date}`, issuedMs),
    };
  });
}

const regionName = (region: string, coast?: AlertedCoast) =>
  coast?.places?.find((place) => isRegionOf(region, place)) ?? (placeName(region) || undefined);

type DatedText = Pick<Teletype, 'text' | 'section' | 'issuedMs'>;

/** The mainland products' forecast rows, which have local times and no positions. */
export function readArrivals({ text, section, issuedMs }: DatedText) {
  const [, unsectioned = ''] = text.split(/start times for selected sites/i);
  return rowsOf([...section(/^FORECASTS/), ...unsectioned.split('\n')]).flatMap((row) => {
    const arrivalMs = readStamp(LOCAL_STAMP.exec(oneLine(row))?.[0] ?? '', issuedMs);
    return arrivalMs ? { name: placeName(row.trim().split(/ {2,}| (?=\d{3})/)[0]!), arrivalMs } : [];
  });
}

/** The island products state it in a sentence. For the mainland it is the first of the forecast rows. */
export function readEarliestArrival(teletype: DatedText): number | undefined {
  const stated = [...oneLine(teletype.text).matchAll(EARLIEST_ARRIVAL)].flatMap(
    ([, clock, date]) => readStamp(`${clock} ${date}`, teletype.issuedMs) ?? [],
  );
  const times = [...stated, ...readArrivals(teletype).map(({ arrivalMs }) => arrivalMs)];
  return times.length > 0 ? Math.min(...times) : undefined;
}

function waveAt(gauge: string, heightM?: number, timeMs?: number): ObservedWave | [] {
  // The closing code can be a country's or a state's, and is often cut.
  const name = placeName(gauge.replace(/ (?!IS$)[A-Z]{1,2}$/, '')).replace(/,$/, '');
  return name && heightM !== undefined ? { name, heightM, timeMs, deepSea: isDeepSea(name) } : [];
}

export function readWaves({ section, issuedMs = NaN }: Teletype): ObservedWave[] {
  const rows = rowsOf(section(/OBSERVATIONS/));
  const zone = /\bLON +\((\w+)\)/.exec(rows.join('\n'))?.[1] ?? '';
  return rows.flatMap((row) => {
    const placed = findPosition(row);
    if (placed) {
      const [, clock = '', height, unit] = MEASUREMENT.exec(placed.after) ?? [];
      return waveAt(placed.before, inMetres(height, unit), lastShown(clock, zone, issuedMs));
    }
    const line = oneLine(row);
    const [feet, stamp] = [FEET.exec(line), LOCAL_STAMP.exec(line)];
    if (!feet || !/\S {2}/.test(row)) return [];
    return waveAt(
      line.slice(0, (stamp ?? feet).index).trim(),
      inMetres(feet[1], 'ft'),
      readStamp(stamp?.[0] ?? '', issuedMs),
    );
  });
}
