import * as v from 'valibot';
import { lenient, Text } from '../parse/fields';
import { readRecords } from '../parse/records';
import { parseXml } from '../parse/xml';
import type { Alert } from './alert';
import { Feature } from './parse';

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

export const parseRss = (body: string, turn: { skipped(count: number): void }): Promise<Alert[]> =>
  readRecords(Item, v.parse(Channel, parseXml(body, ['item'])).rss.channel.item, turn);
