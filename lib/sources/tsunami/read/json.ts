import * as v from 'valibot';
import type { ObservedWave, Site, Stretch } from '@lib/model/bulletin';
import { IsoTime, lenient, Text } from '@lib/util/fields';
import { readJsonReply } from '../../parse/records';
import { categoryOf, isThreat, setsLevel, sumUp, territoryOf, type Block, type Category } from './blocks';
import { inMetres, isDeepSea, originOf, pointAt, readZones, timeOf } from './fields';
import { partsIn, placeName, splitPlaces, stretchInSentence, stretchName } from './names';
import { listingAt, ofSaneLength, readAddress, type Reading } from './reading';
import { conclusionOf, instructionOf } from './statement';
import { TEST_MARK } from './teletype';

const Words = lenient(Text);
const Figure = lenient(v.union([v.number(), Text]));
const Segment = v.object({
  ...v.entriesFromList(['id', 'bkp_start_lat', 'bkp_start_lon', 'bkp_end_lat', 'bkp_end_lon'], Figure),
  ...v.entriesFromList(['category', 'NWSZones', 'headline', 'recommendedActions'], Words),
  ...v.entriesFromList(['bkp_start_location', 'bkp_end_location'], Words),
});
const Row = v.object({
  ...v.entriesFromList(['siteSegmentID', 'lat', 'lon', 'predictedPosAmplitude', 'observedPosAmplitude'], Figure),
  ...v.entriesFromList(['locationName', 'predictedArrivalTime', 'observedMaxTime'], Words),
  ...v.entriesFromList(['predictedPosAmplitudeUnits', 'observedPosAmplitudeUnits'], Words),
});
/** In a threat message, one place and its forecast. */
const Area = v.object({ category: Words, zone: Words });
const Document = v.object({
  ...v.entriesFromList(['eventLat', 'eventLon', 'eventMagnitude', 'eventDepth'], Figure),
  ...v.entriesFromList(['eventDir', 'WMOID', 'originTime', 'quakeLocation', 'eventDepthType'], Words),
  bulletinIssueTime: IsoTime,
  segments: v.array(v.fallback(Segment, {})),
  alerts: v.fallback(v.object({ areaList: v.array(v.array(v.fallback(Area, {}))) }), { areaList: [] }),
  observations: v.fallback(v.array(v.fallback(Row, {})), []),
});
type Segment = v.InferOutput<typeof Segment>;
type Area = v.InferOutput<typeof Area>;
type Row = v.InferOutput<typeof Row>;

/** A whole number is written `28.`, which is not JSON. */
const BARE_POINT = /("\s*:\s*-?\d+)\.(?=\s*[,}])/g;
const HEADLINE_WRAPPING = /(?:&lt;|<)!\[CDATA\[|\]\](?:&gt;|>)/g;
const BELOW_THREAT = /(?:<|&lt;|less than) ?0\.3/i;

const placesOf = (areas: readonly Area[]) => areas.flatMap(({ zone = '' }) => splitPlaces(zone));

/** Nothing shows that these rows are the text's whole list, so they add places and clear none. */
const threatBlock = (category: Category | undefined, areas: readonly Area[]): Block => ({
  category,
  area: { places: placesOf(areas.filter((area) => categoryOf(area.category) === category)), partial: true },
});

function readBlock(segment: Segment, areas: readonly Area[], product?: string): Block {
  const category = categoryOf(segment.category);
  if (isThreat(category)) return threatBlock(category, areas);

  const { bkp_start_location: from, bkp_end_location: to } = segment;
  const headline = segment.headline?.replace(HEADLINE_WRAPPING, '');
  const name = from && to ? stretchName(`${from} to ${to}`) : stretchInSentence(headline);
  const zones = readZones(segment.NWSZones ?? '');
  const stretch: Stretch = { name: name || territoryOf(product), parts: partsIn(headline), zones: zones ?? [] };
  const start = pointAt(segment.bkp_start_lat, segment.bkp_start_lon);
  const end = pointAt(segment.bkp_end_lat, segment.bkp_end_lon);
  if (start && end) stretch.ends = [start, end];
  return { category, area: { stretch }, doubtful: !zones && category !== 'information' };
}

/** One for each segment, in order, and then one for each forecast that only the list of areas has. */
function readBlocks(segments: readonly Segment[], areas: readonly Area[], product?: string): Block[] {
  const blocks = segments.map((segment) => readBlock(segment, areas, product));
  const others = [...new Set(areas.map(({ category }) => categoryOf(category)))].filter(
    (category) => isThreat(category) && !blocks.some((block) => block.category === category),
  );
  return [...blocks, ...others.map((category) => threatBlock(category, areas))];
}

/** A site whose segment is missing or not understood is left out: it would read as one where no level holds. */
function readSites(rows: readonly Row[], segments: readonly Segment[], blocks: readonly Block[]): Site[] {
  const coastBySegment = new Map<number, number | undefined>([[0, undefined]]);
  let coasts = 0;
  blocks.forEach((block, at) => {
    const id = Number(segments[at]?.id);
    const coast = setsLevel(block) ? coasts++ : undefined;
    if (id > 0 && block.category) coastBySegment.set(id, coast);
  });

  return rows.flatMap((row) => {
    const point = pointAt(row.lat, row.lon);
    const segment = Number(row.siteSegmentID);
    if (!point || !row.locationName || !coastBySegment.has(segment)) return [];
    return {
      ...point,
      name: placeName(row.locationName),
      coast: coastBySegment.get(segment),
      arrivalMs: timeOf(row.predictedArrivalTime),
      // Zero stands for no value.
      forecastM: inMetres(row.predictedPosAmplitude, row.predictedPosAmplitudeUnits) || undefined,
    };
  });
}

function readWave({ locationName: name, ...row }: Row): ObservedWave | [] {
  const heightM = inMetres(row.observedPosAmplitude, row.observedPosAmplitudeUnits);
  if (!name || !heightM) return [];
  return { name: placeName(name), heightM, timeMs: timeOf(row.observedMaxTime), deepSea: isDeepSea(name) };
}

export function readJson(text: string): Reading {
  const {
    segments,
    observations,
    alerts,
    bulletinIssueTime: issuedMs,
    ...event
  } = readJsonReply(Document, ofSaneLength(text).replace(BARE_POINT, '$1'));
  const about = readAddress(event.eventDir) ?? { product: event.WMOID };
  const origin = originOf({
    point: pointAt(event.eventLat, event.eventLon),
    timeMs: timeOf(event.originTime) ?? issuedMs,
    location: event.quakeLocation,
    magnitude: event.eventMagnitude,
    depth: event.eventDepth,
    depthUnit: event.eventDepthType,
  });
  const areas = alerts.areaList.flat();
  const blocks = readBlocks(segments, areas, about.product);
  const actions = segments[Math.max(0, blocks.findIndex(setsLevel))]?.recommendedActions ?? '';
  const { content, doubtful } = sumUp(blocks);
  return {
    listing: listingAt(event.eventDir, issuedMs, origin),
    about,
    test: segments.some(({ headline = '' }) => TEST_MARK.test(headline)),
    doubtful,
    content: {
      ...content,
      issuedMs,
      origin,
      sites: readSites(observations, segments, blocks),
      waves: observations.flatMap(readWave),
      statement: content.kind === 'information' ? conclusionOf([actions]) : undefined,
      instruction: instructionOf([actions]),
      belowThreat: placesOf(areas.filter(({ category = '' }) => BELOW_THREAT.test(category))),
    },
  };
}
