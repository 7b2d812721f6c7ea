import { createReport } from '@lib/events/report';
import { stateByCode } from '@lib/geo/usAreas';
import type { Segment } from '@lib/model/event';
import { severityOf } from '@lib/model/severity';
import { scoreOf } from '@lib/model/tsunamiLevels';
import { memoizeWeak, withLazyFields } from '@lib/util/memoize';
import { dotted } from '@lib/util/text';
import { excerpt } from '../parse/html';
import { gradeOf, scoreIn, type AlertRow } from './alertRow';
import { footprintOf, isByForecastZones, landZonesOf, markerOf, namesByState, pageAt } from './area';
import type { AreaMessage } from './parse';
import { placeOf, type Share } from './place';
import { hazardTypeOf, pluralOf } from './products';
import { unwrap } from './prose';
import { relaysOf } from './relays';

const coverageOf = ({ state, names }: Share) =>
  names.length > 0 ? `${state ? `Areas in ${state}` : 'Areas'}: ${names.join('; ')}.` : '';

function segmentOf(message: AreaMessage, worst: AreaMessage): Segment {
  const { shape, onsetMs, endsMs, description, instruction } = message;
  const zones = landZonesOf(message);
  const segment: Segment = {
    ...footprintOf([message]),
    zones: !shape && isByForecastZones(message) ? zones : undefined,
    areaNames: [...new Set(zones.map(({ name }) => name).filter(Boolean))],
    severity: message.severity === worst.severity ? undefined : severityOf(scoreIn(message)),
    onsetMs,
    endsMs,
  };
  return withLazyFields(segment, {
    description: () => description && unwrap(description),
    instruction: () => instruction && unwrap(instruction),
  });
}

/** The segments hold the whole text, so the event repeats only its opening. */
const OPENING_LENGTH = 1200;

/** One area's words never speak for the whole alert. */
const saidEverywhere = (segments: Segment[], field: 'description' | 'instruction') =>
  segments.every((segment) => segment[field] === segments[0]![field]) ? segments[0]![field] : undefined;

function descriptionOf(segments: Segment[], shares: Share[]): string | undefined {
  const opening = excerpt(saidEverywhere(segments, 'description') ?? '', OPENING_LENGTH);
  return [opening, ...shares.map(coverageOf)].filter(Boolean).join('\n\n') || undefined;
}

export const eventOf = memoizeWeak((row: AlertRow) => {
  const worst = row.areas[0]!;
  const segments = row.areas.map((message) => segmentOf(message, worst));
  const footprint = footprintOf(row.areas);
  const { lat, lon } = markerOf(footprint);
  const shares = namesByState(row.areas)
    .map(([code, names]): Share => ({ state: stateByCode(code)?.name, names }))
    .sort((a, b) => b.names.length - a.names.length);
  const states = shares.flatMap(({ state }) => state ?? []);
  const relays = relaysOf(row);
  const [relay] = relays ?? [];
  const isOpen = relays?.some(({ state }) => state === 'inForce') ?? row.closedMs === undefined;

  const report = createReport({
    source: 'nws',
    sourceId: row.sourceId,
    sourceUrl: pageAt({ lat, lon }),
    type: hazardTypeOf(row.product),
    title: row.product,
    status: isOpen ? 'open' : 'closed',
    ongoing: isOpen,
    startedMs: row.startedMs,
    activeMs: row.sentMs,
    updatedMs: row.closedMs,
    onsetMs: Math.min(...row.areas.map(({ onsetMs, sentMs }) => onsetMs ?? sentMs)),
    endsMs: row.closedMs ?? row.endsMs,
    // The severity field calls a Tsunami Advisory "Moderate", so a tsunami scores by its level.
    grade: relay ? { score: scoreOf(relay), working: `A ${row.product} scores ${scoreOf(relay)}` } : gradeOf(worst),
    agencyWord: worst.severity && `NWS severity: ${worst.severity}`,
    lat,
    lon,
    placement: 'area',
    footprint,
    segments,
    country: states.length > 0 ? 'United States' : undefined,
    region: states.join(', ') || undefined,
    stackName: pluralOf(row.product),
    messages: relays && { threads: [], relays },
  });
  // Naming the place and unwrapping the text are most of the work, and few alerts are ever read.
  return withLazyFields(report, {
    title: () => dotted(row.product, placeOf(row.areas, shares, { lat, lon })),
    description: () => descriptionOf(segments, shares),
    instruction: () => saidEverywhere(segments, 'instruction'),
  });
});
