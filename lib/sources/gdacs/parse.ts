import * as v from 'valibot';
import { countryByCode, countryByName } from '@lib/geo/countries';
import { Latitude, lenient, Longitude, numberBetween, Text } from '@lib/util/fields';
import { readJsonReply, readRecords, readReply } from '../parse/records';
import { parseXml, RssTime } from '../parse/xml';
import { KINDS, LEVELS, type Alert } from './alert';

const ShortText = v.pipe(Text, v.maxLength(100));
const Serial = v.pipe(v.union([v.number(), Text]), v.toString(), v.regex(/^\d{1,12}$/));
const Level = v.pipe(Text, v.toLowerCase(), v.picklist(LEVELS));

const Properties = v.object({
  eventtype: v.pipe(Text, v.toUpperCase(), v.picklist(KINDS)),
  eventid: Serial,
  episodeid: lenient(Serial),
  eventname: lenient(ShortText),
  alertlevel: Level,
  episodealertlevel: lenient(Level),
  fromdate: RssTime,
  todate: lenient(RssTime),
  iscurrent: lenient(v.union([v.boolean(), v.pipe(Text, v.toLowerCase())])),
  country: lenient(Text),
  iso3: lenient(ShortText),
  affectedcountries: lenient(v.array(lenient(v.object({ iso2: ShortText })))),
  severitydata: lenient(v.object({ severity: lenient(numberBetween(0, 1e8)), severitytext: lenient(ShortText) })),
  source: lenient(Text),
  sourceid: lenient(ShortText),
  glide: lenient(Text),
});
type Properties = v.InferOutput<typeof Properties>;

const LARGEST_SIZE: Partial<Record<Alert['kind'], number>> = { EQ: 12, TC: 500 };

/** Each of the three fields leaves out countries that another holds. */
function countriesOf({ affectedcountries = [], country = '', iso3 }: Properties): string[] {
  const countries = [
    ...affectedcountries.map((affected) => affected && countryByCode(affected.iso2)),
    ...country.split(',', 100).map((name) => countryByName(name)),
    iso3 ? countryByCode(iso3) : undefined,
  ];
  return [...new Set(countries.flatMap((known) => known?.code ?? []))];
}

function toAlert(fields: Properties, lat: number, lon: number): Alert {
  const kind = fields.eventtype;
  const countries = countriesOf(fields);
  const size = fields.severitydata?.severity;
  return {
    id: kind + fields.eventid,
    kind,
    episode: fields.episodeid,
    level: fields.alertlevel,
    latestLevel: fields.episodealertlevel,
    lat,
    lon,
    fromMs: fields.fromdate,
    toMs: Math.max(fields.todate ?? fields.fromdate, fields.fromdate),
    current: String(fields.iscurrent) !== 'false',
    name: kind === 'TC' || kind === 'VO' ? fields.eventname : undefined,
    countries,
    area: countries.length === 0 && v.is(ShortText, fields.country) ? fields.country : undefined,
    size: size && size <= (LARGEST_SIZE[kind] ?? Infinity) ? size : undefined,
    sizeText: kind === 'TC' || kind === 'EQ' ? fields.severitydata?.severitytext : undefined,
    usgsId: kind === 'EQ' && fields.source === 'NEIC' ? fields.sourceid : undefined,
    glide: fields.glide?.match(/^[A-Z]{2}-\d{4}-\d{6}/)?.[0],
  };
}

export const Feature = v.pipe(
  v.object({ geometry: v.object({ coordinates: v.tuple([Longitude, Latitude]) }), properties: Properties }),
  v.transform(({ geometry: { coordinates }, properties }) => toAlert(properties, coordinates[1], coordinates[0])),
);

const Collection = v.object({ features: v.array(v.unknown()) });

export interface AlertPage {
  alerts: Alert[];
  /** How many records the page had, readable or not. */
  size: number;
}

export async function parsePage(body: string, poll: { skipped(count: number): void }): Promise<AlertPage> {
  const { features } = readJsonReply(Collection, body);
  return { alerts: await readRecords(Feature, features, poll), size: features.length };
}

export const parseAlert = (body: string) => readJsonReply(Feature, body);

const PREFIX = 'gdacs:';
const SIZE_IN_TEXT = /([\d.]{1,12}) ?(?:M|km\/h|ha|km2)\b/;

const Degrees = v.pipe(Text, v.transform(Number));
const Channel = v.object({ rss: v.object({ channel: v.object({ item: v.optional(v.array(v.unknown()), []) }) }) });

/** An item has the API's fields under a prefix, so it is reshaped and then read in the same way. */
const Item = v.pipe(
  v.looseObject({
    'geo:Point': v.object({ 'geo:lat': Degrees, 'geo:long': Degrees }),
    'gdacs:severity': lenient(Text),
  }),
  v.transform((item): unknown => {
    const { 'geo:Point': point, 'gdacs:severity': severitytext } = item;
    const fields = Object.entries(item).flatMap(([tag, value]) =>
      tag.startsWith(PREFIX) ? [[tag.slice(PREFIX.length), value] as const] : [],
    );
    const severitydata = { severitytext, severity: Number(severitytext?.match(SIZE_IN_TEXT)?.[1]) };
    return {
      geometry: { coordinates: [point['geo:long'], point['geo:lat']] },
      properties: { ...Object.fromEntries(fields), severitydata },
    };
  }),
  Feature,
);

export const parseRss = (body: string, poll: { skipped(count: number): void }): Promise<Alert[]> =>
  readRecords(Item, readReply(Channel, parseXml(body, ['item'])).rss.channel.item, poll);
