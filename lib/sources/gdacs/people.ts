import * as v from 'valibot';
import type { EventDetails } from '@lib/model/details';
import { lenient, listOf, Text } from '@lib/util/fields';
import { linkTo, type Get } from '../details';
import { SourceFailure } from '../failure';
import { readJsonReply, readReply } from '../parse/records';
import type { Alert, Kind } from './alert';
import { eventDataUrl, ORIGIN, RSS_URL } from './request';

type People = NonNullable<EventDetails['people']>;

const Count = lenient(
  v.pipe(v.union([v.number(), Text]), v.transform(Number), v.integer(), v.minValue(0), v.maxValue(1e10)),
);

/** Zero can mean unknown, so it is never shown. */
const figure = (count: number | undefined, label: string | undefined): People =>
  count && label ? [{ count, label }] : [];

const EventData = v.object({
  properties: v.object({
    earthquakedetails: lenient(
      v.object({
        ...v.entriesFromList(['shakepop', 'rapidpop'], Count),
        ...v.entriesFromList(['shakepopdescription', 'rapidpopdescription'], lenient(Text)),
      }),
    ),
    sendai: v.optional(
      listOf(v.object({ sendainame: Text, sendaivalue: Count, region: lenient(v.pipe(Text, v.maxLength(100))) })),
    ),
    impacts: v.optional(listOf(v.object({ resource: v.record(v.string(), v.unknown()) }))),
  }),
});
type EventData = v.InferOutput<typeof EventData>['properties'];

async function requestEventData({ id }: Alert, get: Get): Promise<EventData> {
  const body = await get(eventDataUrl(id));
  return body === undefined ? {} : readJsonReply(EventData, body).properties;
}

async function requestImpact<Impact>(alert: Alert, get: Get, name: string, schema: v.GenericSchema<unknown, Impact>) {
  const { impacts = [] } = await requestEventData(alert, get);
  const link = impacts.find(({ resource }) => resource[name])?.resource[name];
  const body = link ? await get(readReply(linkTo(ORIGIN), link)) : undefined;
  return body === undefined ? undefined : readJsonReply(schema, body);
}

/** From "2 million (in MMI>=VII)" or "40 thousand in 100km". Without its threshold a count means nothing. */
function thresholdLabel(description = ''): string | undefined {
  const [, orMore, numeral] = /MMI ?(>=)? ?([IVX]+)\b/.exec(description) ?? [];
  if (numeral) return `people in shaking of intensity ${numeral}${orMore ? ' or more' : ''}`;
  const km = /(\d{1,4}) ?km/.exec(description)?.[1];
  return km && `people within ${km} km`;
}

async function peopleInQuake(alert: Alert, get: Get): Promise<People> {
  const { earthquakedetails: quake = {} } = await requestEventData(alert, get);
  // The rapid estimate stands only until there is one from the ShakeMap.
  return [
    ...figure(quake.shakepop, thresholdLabel(quake.shakepopdescription)),
    ...figure(quake.rapidpop, thresholdLabel(quake.rapidpopdescription)),
  ].slice(0, 1);
}

const TOLLS = { death: 'dead', missing: 'missing', injured: 'injured', displaced: 'displaced', affected: 'affected' };

/** Reports overlap in place and time, and `latest` marks old ones, so each toll is the largest single report. */
async function peopleInFlood(alert: Alert, get: Get): Promise<People> {
  const { sendai = [] } = await requestEventData(alert, get);
  const largestFirst = sendai.sort((a, b) => (b.sendaivalue ?? 0) - (a.sendaivalue ?? 0));
  return Object.entries(TOLLS).flatMap(([name, word]) => {
    const report = largestFirst.find(({ sendainame }) => sendainame.toLowerCase() === name);
    return figure(report?.sendaivalue, `reported ${word} in ${report?.region ?? 'one area'}`);
  });
}

const Position = v.object({ pop39: Count, pop74: Count });
const Timeline = v.object({ channel: v.object({ item: v.union([v.array(Position), Position]) }) });

/** The same people are counted at one position after another. */
async function peopleInCyclone(alert: Alert, get: Get): Promise<People> {
  const positions = [(await requestImpact(alert, get, 'timeline', Timeline))?.channel.item ?? []].flat();
  const most = (wind: 'pop39' | 'pop74') => Math.max(0, ...positions.map((position) => position[wind] ?? 0));
  return [
    ...figure(most('pop74'), 'people in hurricane-force wind at one time, past or forecast'),
    ...figure(most('pop39'), 'people in tropical-storm wind at one time, past or forecast'),
  ];
}

const Scalars = v.object({ scalars: v.object({ scalar: listOf(v.object({ name: v.string(), value: Count })) }) });
const FireImpact = v.object({
  datums: v.array(v.object({ source: lenient(v.string()), datum: v.optional(v.unknown()) })),
});

async function peopleNearFire(alert: Alert, get: Get): Promise<People> {
  const table = (await requestImpact(alert, get, 'impact', FireImpact))?.datums.find(({ source }) => source === 'POP');
  const counts = v.parse(listOf(Scalars), table?.datum)[0]?.scalars.scalar;
  const countOf = (wanted: string) => counts?.find(({ name }) => name === wanted)?.value;
  return [
    ...figure(countOf('POPAFFECTED'), 'people in the burnt area'),
    ...figure(countOf('SUMPOP10.0'), 'people within 10 km'),
  ];
}

/** Only the RSS file has this figure. Its one item is picked out, since parsing the megabyte would freeze the sheet. */
async function peopleNearVolcano({ id }: Alert, get: Get): Promise<People> {
  const rss = await get(RSS_URL);
  if (!rss?.includes('</rss>')) throw new SourceFailure('unreadable');
  const item = rss.split('</item>').find((text) => text.includes(`>${id}</guid>`));
  const count = item?.match(/<gdacs:population [^>]{0,200}?\bvalue="(\d+)"/)?.[1];
  return figure(v.parse(Count, count), 'people within 30 km');
}

/** GDACS gives no figure for a drought. */
export const PEOPLE_READERS: Partial<Record<Kind, (alert: Alert, get: Get) => Promise<People>>> = {
  EQ: peopleInQuake,
  FL: peopleInFlood,
  TC: peopleInCyclone,
  WF: peopleNearFire,
  VO: peopleNearVolcano,
};
