import * as v from 'valibot';
import type { HazardType } from '@lib/events/model';
import { IsoTime, Latitude, lenient, Longitude, numberBetween, Text, WebLink } from '../parse/fields';
import { parseJson } from '../parse/json';
import { readRecords } from '../parse/records';
import { gdacsIdsAmong, pageAmong } from './links';
import { centreOf, readOutline } from './outline';
import type { Ring, Sighting } from './sighting';
import { countriesIn } from './title';

const HAZARD_OF_CATEGORY = new Map<string | undefined, HazardType>([
  ['wildfires', 'wildfire'],
  ['severeStorms', 'storm'],
  ['volcanoes', 'volcano'],
  ['seaLakeIce', 'ice'],
  ['floods', 'flood'],
  ['drought', 'drought'],
  ['earthquakes', 'earthquake'],
]);
const KM2_PER_UNIT = new Map<string | undefined, number>([
  ['acres', 0.00404686],
  ['hectare', 0.01],
  ['NM^2', 3.429904],
]);
const STRONGEST_KNOTS = 270;

/** Planned burns, and repair work on burnt land, are filed as wildfires. */
const PLANNED_WORK = /prescribed|(?:^|[^a-z])rx(?![a-z])|emergency stabilization/i;

// A flood's ring has thousands of corners, too many for a schema each.
const isCorner = (corner: unknown) => Array.isArray(corner) && Longitude.check(corner[0]) && Longitude.check(corner[1]);
const Corners = v.custom<Ring>((ring) => Array.isArray(ring) && ring.length >= 3 && ring.every(isCorner));

const Observation = v.object({
  date: IsoTime,
  coordinates: v.union([v.tuple([Longitude, Latitude]), v.tuple([Corners])]),
  magnitudeValue: lenient(numberBetween(0, 1e8)),
  magnitudeUnit: lenient(Text),
});
type Observation = v.InferOutput<typeof Observation>;

const Fields = v.object({
  id: v.pipe(Text, v.regex(/^[\w-]{1,40}$/)),
  title: v.pipe(Text, v.maxLength(300)),
  description: lenient(v.pipe(Text, v.maxLength(2000))),
  closed: lenient(IsoTime),
  categories: lenient(v.tuple([v.object({ id: Text })])),
  sources: lenient(v.array(lenient(v.object({ url: v.pipe(WebLink, v.maxLength(500)) })))),
  geometry: v.array(lenient(Observation)),
});

function trackOf(observations: Observation[]): Sighting['track'] {
  return observations.flatMap(({ date, coordinates, magnitudeUnit, magnitudeValue = Infinity }) => {
    const knots = magnitudeUnit === 'kts' && magnitudeValue <= STRONGEST_KNOTS ? magnitudeValue : null;
    return coordinates.length === 2 ? [[date, coordinates[1], coordinates[0], knots] as const] : [];
  });
}

function toSighting(fields: v.InferOutput<typeof Fields>): Sighting | undefined {
  const observations = fields.geometry.flatMap((seen) => seen ?? []).sort((a, b) => a.date - b.date);
  const last = observations[observations.length - 1];
  if (!last) return undefined;

  const type = HAZARD_OF_CATEGORY.get(fields.categories?.[0].id) ?? 'other';
  const links = fields.sources?.flatMap((source) => source?.url ?? []) ?? [];
  const gdacsIds = gdacsIdsAmong(links);
  const shape = last.coordinates;
  const isCopiedFlood = type === 'flood' && gdacsIds.length > 0;
  const outline = shape.length === 1 ? readOutline(shape[0], isCopiedFlood, countriesIn(fields.title)[0]) : undefined;
  const position = shape.length === 2 ? { lat: shape[1], lon: shape[0] } : outline && centreOf(outline);
  if (!position) return undefined;

  const areaKm2 = (last.magnitudeValue ?? 0) * (KM2_PER_UNIT.get(last.magnitudeUnit) ?? 0);
  return {
    id: fields.id,
    type,
    title: fields.title.replace(/\s+/g, ' '),
    description: fields.description,
    closed: fields.closed !== undefined,
    ...position,
    firstMs: observations[0]!.date,
    lastMs: last.date,
    page: pageAmong(links),
    gdacsIds: gdacsIds.length > 0 ? gdacsIds : undefined,
    outline,
    areaKm2: Math.round(areaKm2 * 100) / 100 || undefined,
    track: type === 'storm' ? trackOf(observations) : undefined,
  };
}

const Listed = v.pipe(
  Fields,
  v.transform((fields): unknown => toSighting(fields)),
  v.custom<Sighting>(Boolean),
);
const Collection = v.object({ events: v.array(v.unknown()) });

export interface SightingList {
  sightings: Sighting[];
  /** False when a record could not be read, so that an event's absence proves nothing. */
  complete: boolean;
}

export async function parseSightings(body: string, turn: { skipped(count: number): void }): Promise<SightingList> {
  const { events } = v.parse(Collection, parseJson(body));
  const read = await readRecords(Listed, events, turn);
  return {
    sightings: read.filter(({ type, title }) => type !== 'wildfire' || !PLANNED_WORK.test(title)),
    complete: read.length === events.length,
  };
}

export const parseSighting = (body: string) => v.parse(Listed, parseJson(body));
