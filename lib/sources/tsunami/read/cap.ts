import * as v from 'valibot';
import { IsoTime, lenient, Text } from '@lib/util/fields';
import { SourceFailure } from '../../failure';
import { readVtec } from '../../nws/vtec';
import { parseXml } from '../../parse/xml';
import { categoryOf, isThreat, setsLevel, sumUp, territoryOf, type Block } from './blocks';
import { originOf, pointAt, readZones, timeOf } from './fields';
import { partsIn, splitPlaces, stretchInSentence, stretchName } from './names';
import { listingAt, ofSaneLength, readAddress, type Listing, type Reading } from './reading';
import { conclusionOf, instructionOf } from './statement';

const Words = lenient(Text);
const Pairs = v.fallback(v.array(v.fallback(v.object({ valueName: Words, value: Words }), {})), []);
const Info = v.object({
  event: Words,
  expires: lenient(IsoTime),
  headline: Words,
  instruction: Words,
  web: Words,
  parameter: Pairs,
  area: v.fallback(v.array(v.object({ areaDesc: Words, geocode: Pairs })), []),
});
type Info = v.InferOutput<typeof Info>;

const Cap = v.object({
  alert: v.object({
    identifier: Text,
    sent: IsoTime,
    status: v.picklist(['Actual', 'Exercise', 'System', 'Test', 'Draft']),
    info: v.optional(v.array(v.fallback(Info, { parameter: [], area: [] })), []),
  }),
});
const IDENTIFIER = /^(?:PHEB|PAAQ)-(\d+)-(\w+)$/;
const REMAINS_OF_INFO = /<(?:\w+:)?(?:info|event|headline|parameter|area)\b/i;

const parameter = (info: Info, name: string) => info.parameter.find(({ valueName }) => valueName === name)?.value;
const vtecsOf = (info: Info) =>
  info.parameter
    .flatMap(({ valueName, value = '' }) => (valueName === 'VTEC' ? value.split(/\s+/) : []))
    .flatMap((code) => readVtec(code) ?? []);

function readOrigin(info: Info, sent: number) {
  const [lat, lon] = parameter(info, 'EventLatLon')?.split(',') ?? [];
  const depth = parameter(info, 'EventDepth');
  return originOf({
    point: pointAt(lat, lon),
    timeMs: timeOf(parameter(info, 'EventOriginTime')) ?? sent,
    location: parameter(info, 'EventLocationName'),
    magnitude: parameter(info, 'EventPreliminaryMagnitude'),
    depth,
    depthUnit: depth,
  });
}

function readBlock(info: Info, product?: string): Block {
  const category = categoryOf(info.event);
  const described = info.area.flatMap(({ areaDesc }) => areaDesc ?? []).join(', ');
  // Even in a first message, the area can be a fragment of the text's list.
  if (isThreat(category)) return { category, area: { places: splitPlaces(described), partial: true } };

  const coded = readZones(parameter(info, 'NWSUGC') ?? '');
  const listed = info.area.flatMap(({ geocode }) => geocode.flatMap(({ value = '' }) => readZones(value) ?? []));
  const zones = [...new Set([...(coded ?? []), ...listed])];
  const cancels = category === 'cancellation';
  // A cancellation's area is the epicenter.
  const name = (!cancels && stretchName(described)) || stretchInSentence(info.headline) || territoryOf(product);
  const isContradicted = cancels && vtecsOf(info).some(({ hasEnded }) => !hasEnded);
  const isUnplaced = typeof category === 'object' && zones.length === 0 && (!coded || !described);
  const parts = partsIn(described) ?? partsIn(info.headline);
  return { category, area: { stretch: { name, parts, zones } }, doubtful: isContradicted || isUnplaced };
}

export function readCap(text: string): Reading {
  const cap = v.safeParse(Cap, parseXml(ofSaneLength(text), ['info', 'parameter', 'area', 'geocode']));
  if (!cap.success) throw new SourceFailure('unreadable');
  const { identifier, sent, status, info: infos } = cap.output.alert;
  const [, number, eventId] = IDENTIFIER.exec(identifier) ?? [];
  const link = infos.find(({ web }) => readAddress(web))?.web;
  const about: Partial<Listing> = readAddress(link) ?? (eventId ? { eventId, number: Number(number) } : {});
  const vtecs = infos.flatMap(vtecsOf);
  const test = status !== 'Actual' || (vtecs.length > 0 && vtecs.every(({ isTest }) => isTest));

  if (infos.length === 0) {
    if (!eventId || REMAINS_OF_INFO.test(text)) throw new SourceFailure('unreadable');
    return { about: { ...about, issuedMs: sent }, test, blank: true };
  }

  const blocks = infos.map((info) => readBlock(info, about.product));
  const { content, doubtful } = sumUp(blocks);
  const origin = infos.map((info) => readOrigin(info, sent)).find(Boolean);
  // A cancellation expires sooner than the alerts beside it.
  const { expires: expiresMs, instruction = '' } = infos[Math.max(0, blocks.findIndex(setsLevel))]!;
  const statement = content.kind === 'information' ? conclusionOf([instruction]) : undefined;
  return {
    listing: listingAt(link, sent, origin),
    about,
    test,
    doubtful,
    content: { ...content, issuedMs: sent, expiresMs, origin, statement, instruction: instructionOf([instruction]) },
  };
}
