import { rememberPer } from '@lib/async/remember';
import { createReport } from '@lib/events/report';
import { dotted, nameList } from '@lib/format/words';
import { stateByCode } from '@lib/geo/usAreas';
import { scoreOf } from '@lib/tsunami/levels';
import type { AlertRow } from './alertRow';
import { gradeOf } from './grade';
import { hazardTypeOf, pluralOf } from './products';
import { unwrap } from './prose';
import { relayOf } from './relay';

const LONGEST_PLACE = 34;
const FEW_AREAS = 4;

/** An alert's areas in one state. The Pacific island nations that NWS serves have no `state`. */
interface Share {
  state?: string;
  names: string[];
}

/** "Shelby, Tennessee" for a small alert and "Parts of Iowa and Nebraska" for a wide one. */
function placeOf(shares: Share[], states: string[]): string | undefined {
  const [{ state, names } = { names: [] }] = shares;
  const count = shares.reduce((sum, share) => sum + share.names.length, 0);
  const inState = (place: string) => (state && !place.endsWith(` ${state}`) ? `${place}, ${state}` : place);
  const brief = names.find((name) => name.length <= LONGEST_PLACE);

  if (brief && count <= FEW_AREAS) {
    const all = nameList(names);
    return count === names.length && count <= 2 && all.length <= LONGEST_PLACE
      ? inState(all)
      : `Around ${inState(brief)}`;
  }
  if (states.length > 2) return `Parts of ${states[0]} and ${states.length - 1} other states`;
  return states.length > 0 ? `Parts of ${nameList(states)}` : brief;
}

const coverageOf = ({ state, names }: Share) =>
  names.length > 0 ? `${state ? `Areas in ${state}` : 'Areas'}: ${names.join('; ')}.` : '';

export const eventOf = rememberPer((row: AlertRow) => {
  const { lat, lon, polygons, counties } = row.area;
  const shares = Object.entries(row.area.names)
    .map(([code, names]): Share => ({ state: stateByCode(code)?.name, names }))
    .sort((a, b) => b.names.length - a.names.length);
  const states = shares.flatMap(({ state }) => state ?? []);
  const isListed = row.closedMs === undefined;
  const sourceUrl = `https://forecast.weather.gov/MapClick.php?lat=${lat}&lon=${lon}`;
  const relay = relayOf(row, states.join(', ') || 'Pacific islands', sourceUrl);

  return createReport({
    source: 'nws',
    sourceId: row.sourceId,
    sourceUrl,
    type: hazardTypeOf(row.product),
    title: dotted(row.product, placeOf(shares, states)),
    description: [unwrap(row.description ?? ''), ...shares.map(coverageOf)].filter(Boolean).join('\n\n') || undefined,
    instruction: row.instruction && unwrap(row.instruction),
    status: isListed ? 'open' : 'closed',
    ongoing: isListed,
    startedMs: row.startedMs,
    activeMs: row.sentMs,
    updatedMs: row.closedMs,
    endsMs: row.closedMs ?? row.endsMs,
    // The severity field calls a Tsunami Advisory "Moderate", so a tsunami scores by its level.
    grade: relay ? { score: scoreOf(relay), working: `A ${row.product} scores ${scoreOf(relay)}` } : gradeOf(row),
    agencyWord: row.severity && `NWS severity: ${row.severity}`,
    lat,
    lon,
    placement: 'area',
    footprint: { ...(polygons.length > 0 && { polygons }), ...(counties.length > 0 && { counties }) },
    country: states.length > 0 ? 'United States' : undefined,
    region: states.join(', ') || undefined,
    stackName: pluralOf(row.product),
    dossier: relay && { threads: [], relays: [relay] },
  });
});
