import * as v from 'valibot';
import { countryAt } from '@lib/geo/countries';
import { wrapLongitude, type LatLon } from '@lib/geo/distance';
import type { HazardType } from '@lib/model/event';
import { IsoTime, Latitude, lenient, Longitude, numberBetween, Text, WebLink } from '@lib/util/fields';
import { readJsonReply, readRecords } from '../parse/records';
import { countriesIn, type EonetRecord, type Ring } from './record';

const MOST_CORNERS = 48;

const isOnEarth = (ring: Ring) => ring.every(([lon, lat]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
const toThousandth = (degrees: number) => Math.round(degrees * 1000) / 1000;
const middleOf = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;

/** Longitudes are measured from the first corner, so that a ring across the 180th meridian stays in one piece. */
function centreOf(ring: Ring): LatLon {
  const origin = ring[0]![0];
  return {
    lat: middleOf(ring.map(([, lat]) => lat)),
    lon: wrapLongitude(origin + middleOf(ring.map(([lon]) => wrapLongitude(lon - origin)))),
  };
}

/**
 * A light copy of a polygon's ring, or undefined if it is not on Earth. Floods copied from GDACS arrive as `[lat, lon]`;
 * the event's country overrules that, should NASA mend it.
 */
function readOutline(corners: Ring, likelySwapped: boolean, country?: string): Ring | undefined {
  const step = Math.ceil(corners.length / MOST_CORNERS);
  const given: Ring = corners
    .filter((_, index) => index % step === 0)
    .map(([x, y]) => [toThousandth(x), toThousandth(y)]);
  const swapped: Ring = given.map(([lat, lon]) => [lon, lat]);
  const readings = (likelySwapped ? [swapped, given] : [given]).filter(isOnEarth);
  return readings.find((ring) => country && countryAt(centreOf(ring))?.name === country) ?? readings[0];
}

const DOWNLOAD = /\.(?:tcw|csv|ascat|txt|zip|km[lz]|json|xml)$/i;
const PORTAL_FRONT = /irwin\.doi\.gov\/observer\/?$/;
const VOLCANO_PAGE = /volcano\.si\.edu/;

/** The first link that a person can read. A volcano's standing page goes before articles on its past eruptions. */
const pageAmong = (links: readonly string[]) =>
  links.find((link) => VOLCANO_PAGE.test(link)) ??
  links.find((link) => !DOWNLOAD.test(link) && !PORTAL_FRONT.test(link));

function gdacsIdsAmong(links: readonly string[]): string[] {
  return links.flatMap((link) => {
    const kind = /[?&]eventtype=([A-Z]{2})\b/i.exec(link)?.[1];
    const number = /[?&]eventid=(\d+)/i.exec(link)?.[1];
    return link.includes('gdacs.org/') && kind && number ? kind.toUpperCase() + number : [];
  });
}

/** NASA's own viewer, opened on the event. */
export const worldviewPage = (id: string, timeMs: number) =>
  `https://worldview.earthdata.nasa.gov/?e=${id},${new Date(timeMs).toISOString().slice(0, 10)}`;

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

function trackOf(observations: Observation[]): EonetRecord['track'] {
  return observations.flatMap(({ date, coordinates, magnitudeUnit, magnitudeValue = Infinity }) => {
    const knots = magnitudeUnit === 'kts' && magnitudeValue <= STRONGEST_KNOTS ? magnitudeValue : null;
    return coordinates.length === 2 ? [[date, coordinates[1], coordinates[0], knots] as const] : [];
  });
}

function toRecord(fields: v.InferOutput<typeof Fields>): EonetRecord | undefined {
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
  v.transform((fields): unknown => toRecord(fields)),
  v.custom<EonetRecord>(Boolean),
);
const Collection = v.object({ events: v.array(v.unknown()) });

export interface RecordList {
  records: EonetRecord[];
  /** False when a record could not be read, so that an event's absence proves nothing. */
  complete: boolean;
}

export async function parseRecords(body: string, poll: { skipped(count: number): void }): Promise<RecordList> {
  const { events } = readJsonReply(Collection, body);
  const read = await readRecords(Listed, events, poll);
  return {
    records: read.filter(({ type, title }) => type !== 'wildfire' || !PLANNED_WORK.test(title)),
    complete: read.length === events.length,
  };
}

export const parseRecord = (body: string) => readJsonReply(Listed, body);
