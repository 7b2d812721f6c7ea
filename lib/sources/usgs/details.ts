import * as v from 'valibot';
import { DAY } from '@lib/util/time';
import { linkTo, type Detail, type DetailOffer, type Get } from '../details';
import { SourceFailure } from '../failure';
import { readJsonReply, readReply } from '../parse/records';
import { quakeEvent } from './event';
import {
  HAS_SHAKEMAP,
  hasAnyId,
  ID,
  INTENSITY,
  MAGNITUDE,
  PAGER,
  readQuake,
  TIME,
  UPDATED,
  type QuakeRow,
} from './parse';
import { parseContours, parseExposure, parseGrid } from './products';

const ORIGIN = 'https://earthquake.usgs.gov';

const GRIDS_A_DAY = 10;
const GRID_FROM_MAGNITUDE = 5.5;
/** The least that rounds to V. */
const GRID_FROM_INTENSITY = 4.5;

const Quake = v.looseObject({ properties: v.looseObject({ products: v.record(v.string(), v.unknown()) }) });
/** The preferred version comes first. Empty contents are sent as a list. */
const Versions = v.optional(
  v.array(v.object({ contents: v.optional(v.custom<Record<string, unknown>>((files) => typeof files === 'object')) })),
  [],
);
const ProductFile = v.optional(v.object({ url: linkTo(ORIGIN) }));

const REVISION_OF = {
  shakemap: (row: QuakeRow) => `${row[MAGNITUDE]} ${row[INTENSITY]}`,
  losspager: (row: QuakeRow) => `${row[MAGNITUDE]} ${row[INTENSITY]} ${row[PAGER]}`,
};

function productFile<Content>(
  row: QuakeRow,
  product: keyof typeof REVISION_OF,
  name: string,
  parse: (body: string) => Content,
) {
  const revision = REVISION_OF[product](row);
  async function download(get: Get) {
    const quake = readJsonReply(Quake, (await get(`${ORIGIN}/earthquakes/feed/v1.0/detail/${row[ID]}.geojson`)) ?? '');
    const file = readReply(ProductFile, readReply(Versions, quake.properties.products[product])[0]?.contents?.[name]);
    // USGS caches the list and this document apart, so it can still describe the revision before.
    const described = readQuake(quake, -Infinity);
    const isBehind = typeof described !== 'string' && described[UPDATED] < row[UPDATED];
    if (isBehind && (!file || REVISION_OF[product](described) !== revision)) throw new SourceFailure('stale');
    return file && parse((await get(file.url)) ?? '');
  }
  return { report: quakeEvent(row), revision, download };
}

const gridOf = (row: QuakeRow): Detail => ({
  part: 'shakeGrid',
  ...productFile(row, 'shakemap', 'download/coverage_mmi_low_res.covjson', parseGrid),
});

const contoursOf = (row: QuakeRow): Detail => ({
  part: 'contours',
  ...productFile(row, 'shakemap', 'download/cont_mmi.json', parseContours),
});

const exposureOf = (row: QuakeRow): Detail => ({
  part: 'exposure',
  ...productFile(row, 'losspager', 'json/exposures.json', parseExposure),
});

const magnitudeOf = (row: QuakeRow) => row[MAGNITUDE] ?? 0;

export const quakeDetails: DetailOffer<{ rows: readonly QuakeRow[] }> = {
  worldwide: ({ rows }, now) =>
    rows
      .filter((row) => row[HAS_SHAKEMAP] && row[TIME] >= now - DAY)
      .filter((row) => magnitudeOf(row) >= GRID_FROM_MAGNITUDE || row[INTENSITY] >= GRID_FROM_INTENSITY)
      .sort((a, b) => magnitudeOf(b) - magnitudeOf(a) || b[INTENSITY] - a[INTENSITY] || b[TIME] - a[TIME])
      .slice(0, GRIDS_A_DAY)
      .map(gridOf),

  about({ rows }, sourceIds) {
    const row = rows.find(hasAnyId(sourceIds));
    if (!row) return [];
    return [...(row[HAS_SHAKEMAP] ? [gridOf(row), contoursOf(row)] : []), ...(row[PAGER] ? [exposureOf(row)] : [])];
  },
};
