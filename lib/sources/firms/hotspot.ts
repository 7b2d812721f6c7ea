import { photoKeyOf, sharing } from '@lib/events/report';
import { describePoint } from '@lib/geo/towns';
import type { HazardEvent, Measures, ScoreBasis } from '@lib/model/event';
import { dayPrefix, gridPlace } from '@lib/model/hotspotGrid';
import { severityOf, type Severity } from '@lib/model/severity';
import { mapSliced } from '@lib/util/async';
import { memoizeWeak } from '@lib/util/memoize';
import { commaJoined } from '@lib/util/text';
import { DAY, MINUTE } from '@lib/util/time';
import {
  DETECTIONS,
  fireScore,
  FIRST,
  LAST,
  LAT,
  LON,
  POWER,
  STEPS_PER_DEGREE,
  STEPS_PER_MW,
  TOP_POWER_MW,
  type CellRow,
  type FireDay,
} from './parse';

const NEAR_TOWN_KM = 50;

const SAME_FOR_EVERY_CELL = {
  source: 'firms',
  type: 'wildfire',
  status: 'open',
  placement: 'point',
  stackName: 'hotspots',
  tsunamiRisk: false,
  alsoReportedBy: [],
  description:
    'A satellite detected a hotspot here. Nobody has confirmed it on the ground: it may be a wildfire, but some hotspots are lava, gas flares or field burning.',
} as const;

const whereIs = memoizeWeak((cell: Hotspot) => describePoint(cell));

/** There are 25,000 of these on a busy day, so a cell holds what ranking needs and works out the rest when shown. */
export class Hotspot extends sharing(SAME_FOR_EVERY_CELL) implements HazardEvent {
  readonly id: string;
  readonly lat: number;
  readonly lon: number;
  readonly startedMs: number;
  readonly activeMs: number;
  readonly severityScore: number;
  readonly severity: Severity;
  private readonly row: CellRow;

  constructor(row: CellRow, idPrefix: string, dayMs: number) {
    super();
    this.lat = row[LAT] / STEPS_PER_DEGREE;
    this.lon = row[LON] / STEPS_PER_DEGREE;
    this.id = idPrefix + gridPlace(this.lat, this.lon);
    this.startedMs = dayMs + row[FIRST] * MINUTE;
    this.activeMs = dayMs + row[LAST] * MINUTE;
    this.severityScore = fireScore(row[POWER] / STEPS_PER_MW);
    this.severity = severityOf(this.severityScore);
    this.row = row;
  }

  get ids(): string[] {
    return [this.id];
  }

  get sourceId(): string {
    return this.id.slice(`${this.source}:`.length);
  }

  get sourceUrl(): string {
    return `https://firms.modaps.eosdis.nasa.gov/map/#d:${this.startedAt.slice(0, 10)};@${this.lon},${this.lat},11z`;
  }

  get title(): string {
    const { town, townKm = Infinity, region, country } = whereIs(this);
    if (town && townKm <= NEAR_TOWN_KM) return `Satellite hotspot near ${town}`;
    const land = commaJoined(region, country);
    return land ? `Satellite hotspot in ${land}` : 'Satellite hotspot at sea';
  }

  get country(): string | undefined {
    return whereIs(this).country;
  }

  get region(): string | undefined {
    return whereIs(this).region;
  }

  get startedAt(): string {
    return new Date(this.startedMs).toISOString();
  }

  get updatedAt(): string {
    return new Date(this.activeMs).toISOString();
  }

  get measures(): Measures {
    return { firePowerMw: this.row[POWER] / STEPS_PER_MW, detections: this.row[DETECTIONS] };
  }

  get scoreBasis(): ScoreBasis {
    const powerMw = Number((this.row[POWER] / STEPS_PER_MW).toFixed(1));
    const working = `Fire power of ${powerMw} MW at the hottest spot, where 0 to ${TOP_POWER_MW} MW scores 20 to 80`;
    return { source: this.source, working };
  }

  get photoKey(): string {
    return photoKeyOf(this);
  }
}

const cellsOfDay = memoizeWeak(({ day, cells }: FireDay) => {
  const idPrefix = `firms:${dayPrefix(day)}`;
  const dayMs = day * DAY;
  return mapSliced(cells, (row) => new Hotspot(row, idPrefix, dayMs));
});

/** The newest day comes first, which keeps those of one score in rank order. */
export async function hotspotsOf(days: readonly FireDay[]): Promise<Hotspot[]> {
  const cells: Hotspot[][] = [];
  for (const day of days) cells.unshift(await cellsOfDay(day));
  return ([] as Hotspot[]).concat(...cells);
}
