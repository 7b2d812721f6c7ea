import * as v from 'valibot';
import { wrapLongitude } from '@lib/geo/distance';
import { unwrapRing } from '@lib/geo/rings';
import { thinOutline, type Fineness, type Path } from '@lib/geo/thin';
import type { CycloneForecast, EventDetails, WindSpeed } from '@lib/model/details';
import { yieldToUi } from '@lib/util/async';
import { IsoTime, lenient } from '@lib/util/fields';
import { SourceFailure } from '../failure';
import { LongPath, outlineOf, polygonsOf } from '../parse/geometry';
import { readJsonReply, readReply } from '../parse/records';

const WIND_FINENESS: Fineness = { tolerance: 0.01, mostCorners: 600 };
const OUTLINE_FINENESS: Fineness = { tolerance: 0.001, mostCorners: 2000 };

const WIND_OF_CLASS = new Map<string, WindSpeed>([
  ['Poly_Green', 60],
  ['Poly_Orange', 90],
  ['Poly_Red', 120],
]);
/** A flood's `Poly_Global` takes in whole regions that it has not touched. */
const OUTLINE_CLASSES = ['Poly_Affected', 'Poly_area'];

const Feature = v.object({
  geometry: v.unknown(),
  properties: v.object({
    Class: v.optional(v.string(), ''),
    ...v.entriesFromList(['featuretype', 'key', 'polygondate'], lenient(v.string())),
  }),
});
type Feature = v.InferOutput<typeof Feature>;

const Collection = v.object({ features: v.array(Feature) });
const Polygons = polygonsOf(v.pipe(LongPath, v.nonEmpty()));

/** One bad shape fails the whole reply: what is left would read as missing a place that it may reach. */
const outlineIn = (features: readonly Feature[]) =>
  outlineOf(features.flatMap(({ geometry }) => readReply(Polygons, geometry)));

/** A ring with no area, which stands for no wind of that speed, is thinned away. */
const areaOf = (features: readonly Feature[]) => thinOutline(outlineIn(features), WIND_FINENESS).polygons;

export function parseOutline(body: string): EventDetails['outline'] {
  const { features } = readJsonReply(Collection, body);
  const areas = features.filter(({ properties }) => OUTLINE_CLASSES.includes(properties.Class));
  const outline = thinOutline(outlineIn(areas), OUTLINE_FINENESS);
  return outline.polygons.length > 0 ? outline : undefined;
}

/** A key is `MMDDhhmm`, in whichever year puts it within six months of the advisory. */
function timeOf({ properties: { key = '' } }: Feature, advisoryMs: number): number {
  const advisory = new Date(advisoryMs);
  const year = advisory.getUTCFullYear() + Math.round((advisory.getUTCMonth() + 1 - Number(key.slice(0, 2))) / 12);
  return readReply(IsoTime, key.replace(/^(\d\d)(\d\d)(\d\d)(\d\d)$/, `${year}-$1-$2T$3:$4`));
}

/** A position is drawn as a small ring, in two halves where it lies on the 180th meridian. */
function centreOf(rings: readonly Path[]) {
  const corners = unwrapRing(rings.flat());
  if (corners.length === 0) throw new SourceFailure('unreadable');
  function middle(axis: 0 | 1) {
    const degrees = corners.map((corner) => corner[axis]);
    return (Math.min(...degrees) + Math.max(...degrees)) / 2;
  }
  return { lat: Number(middle(1).toFixed(3)), lon: Number(wrapLongitude(middle(0)).toFixed(3)) };
}

const byTime = (a: { timeMs: number }, b: { timeMs: number }) => a.timeMs - b.timeMs;
const byWind = (a: { windKmh: number }, b: { windKmh: number }) => a.windKmh - b.windKmh;

/** The track comes from the positions, since the legs are unordered and flag past ones as forecast. */
export async function parseForecast(body: string): Promise<CycloneForecast | undefined> {
  const { features } = readJsonReply(Collection, body);
  const positions = features.filter(({ properties }) => properties.Class.startsWith('Point_Polygon_Point'));
  if (!positions[0]) return undefined;
  // A timed wind's `polygondate` is its own time, and `todate` is always the newest episode's.
  const advisoryMs = readReply(IsoTime, positions[0].properties.polygondate);

  const [buffers, rings]: [CycloneForecast['buffers'], CycloneForecast['rings']] = [[], []];
  for (const feature of features) {
    await yieldToUi();
    const windKmh = WIND_OF_CLASS.get(feature.properties.Class);
    const polygons = windKmh ? areaOf([feature]) : [];
    if (!windKmh || polygons.length === 0) continue;
    if (feature.properties.featuretype !== 'WindRadii') buffers.push({ windKmh, polygons });
    else rings.push({ windKmh, polygons, timeMs: timeOf(feature, advisoryMs) });
  }

  const byKey = new Map(positions.map((position) => [timeOf(position, advisoryMs), position]));
  return {
    advisoryMs,
    track: [...byKey]
      .map(([timeMs, position]) => ({ ...centreOf(outlineIn([position]).polygons), timeMs }))
      .sort(byTime),
    cone: areaOf(features.filter(({ properties }) => properties.Class === 'Poly_Cones')),
    buffers: buffers.sort(byWind),
    rings: rings.sort((a, b) => byTime(a, b) || byWind(a, b)),
  };
}
