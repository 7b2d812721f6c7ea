import * as v from 'valibot';
import { countyCentre } from '@lib/geo/usAreas';
import { forEachSliced } from '@lib/util/async';
import { IsoTime, Latitude, lenient, Longitude, parseUtc, Text } from '@lib/util/fields';
import { countSkipped, readJsonReply } from '../parse/records';
import { isLandHazard, isMarineZone } from './products';
import { readVtec, type Vtec } from './vtec';

const LONGEST_TEXT = 12_000;

const ActiveList = v.object({ features: v.array(v.unknown()) });

const Name = v.pipe(Text, v.maxLength(200));
const Prose = lenient(
  v.pipe(
    Text,
    v.transform((text) => text.slice(0, LONGEST_TEXT)),
  ),
);
const Codes = lenient(v.array(v.string()));

/** What a message is about. Enough of it survives damage to tell which alert could not be read. */
const Heading = v.object({
  properties: v.object({
    status: lenient(v.string()),
    messageType: lenient(v.string()),
    event: lenient(Name),
    geocode: lenient(v.object({ SAME: Codes, UGC: Codes })),
    parameters: lenient(v.object({ VTEC: v.optional(v.array(v.string())), expiredReferences: Codes })),
  }),
});

export const NwsSeverity = v.picklist(['Minor', 'Moderate', 'Severe', 'Extreme']);
export type NwsSeverity = v.InferOutput<typeof NwsSeverity>;

const Ring = v.pipe(v.array(v.tuple([Longitude, Latitude])), v.minLength(4), v.maxLength(2000));

const Body = v.object({
  geometry: lenient(v.object({ type: v.literal('Polygon'), coordinates: v.tuple([Ring]) })),
  properties: v.object({
    id: Name,
    sent: IsoTime,
    expires: lenient(IsoTime),
    ends: lenient(IsoTime),
    severity: lenient(NwsSeverity),
    senderName: lenient(Name),
    areaDesc: Prose,
    headline: Prose,
    description: Prose,
    instruction: Prose,
    references: lenient(v.array(v.object({ identifier: Name, sent: lenient(v.string()) }))),
  }),
});

type HeadingFields = v.InferOutput<typeof Heading>['properties'];

export interface Message {
  id: string;
  /** The messages that led up to this one, oldest first. */
  earlierIds: string[];
  product: string;
  vtec?: Vtec;
  sender?: string;
  severity?: NwsSeverity;
  firstSentMs: number;
  sentMs: number;
  endsMs?: number;
  /** UGC codes, in the order of `zoneNames`. */
  zones: string[];
  zoneNames: string[];
  counties: string[];
  polygon?: [number, number][];
  headline?: string;
  description?: string;
  instruction?: string;
}

/** As much as is known of a message that could not be read. */
export interface Unread {
  key?: string;
  product?: string;
}

/** Message ids are long URNs that end in a hash and a part number, and that ending tells them apart. */
const shortId = (urn: string) => urn.slice(-18).replace(/[^\w.]/g, '-');

function isNoEvent({ status = '', messageType, event, geocode }: HeadingFields, vtec: Vtec | undefined): boolean {
  const zones = geocode?.UGC ?? [];
  if (/^(Test|Exercise|System|Draft)$/i.test(status) || vtec?.isTest) return true;
  if (messageType === 'Cancel' || vtec?.hasEnded) return true;
  return (event !== undefined && !isLandHazard(event)) || (zones.length > 0 && zones.every(isMarineZone));
}

function readMessage(
  feature: unknown,
  { event, geocode, parameters }: HeadingFields,
  vtec?: Vtec,
): Message | undefined {
  const body = v.safeParse(Body, feature);
  // Without its VTEC code a message would pass for a new alert, and its own would look ended.
  const lostItsCode = !parameters || (parameters.VTEC && !vtec);
  if (!body.success || !event || lostItsCode) return undefined;

  const { id, sent, expires, ends, references = [], areaDesc, senderName, ...given } = body.output.properties;
  const polygon = body.output.geometry?.coordinates[0];
  const counties = (geocode?.SAME ?? []).map((same) => same.slice(1)).filter((fips) => countyCentre(fips));
  if (!polygon && counties.length === 0) return undefined;

  const lapsed = (parameters.expiredReferences ?? [])
    .flatMap((list) => list.split(' '))
    .map((entry) => entry.split(','));
  const earlier = [...references, ...lapsed.map(([, identifier = '', time]) => ({ identifier, sent: time }))]
    .filter(({ identifier }) => identifier)
    .map((reference) => ({ id: shortId(reference.identifier), sentMs: parseUtc(reference.sent ?? '') || sent }))
    .sort((a, b) => a.sentMs - b.sentMs);

  return {
    ...given,
    id: shortId(id),
    earlierIds: earlier.map((reference) => reference.id),
    product: event,
    vtec,
    sender: senderName,
    firstSentMs: Math.min(sent, earlier[0]?.sentMs ?? sent),
    sentMs: sent,
    // With a VTEC code, `expires` is only when the message is due for renewal.
    endsMs: ends ?? (vtec ? undefined : expires),
    zones: geocode?.UGC?.filter((ugc) => /^[A-Z]{2}[CZ]\d{3}$/.test(ugc)) ?? [],
    zoneNames: areaDesc?.split(';') ?? [],
    counties,
    polygon,
  };
}

/** The land alerts in force. Tests, notices, marine products and ended alerts are left out and not counted. */
export async function readMessages(body: string, poll: { skipped(count: number): void }) {
  const { features } = readJsonReply(ActiveList, body);
  const messages: Message[] = [];
  const unread: Unread[] = [];
  await forEachSliced(features, (feature) => {
    const parsed = v.safeParse(Heading, feature);
    const heading: HeadingFields = parsed.success ? parsed.output.properties : {};
    const vtec = readVtec(heading.parameters?.VTEC?.[0] ?? '');
    if (isNoEvent(heading, vtec)) return;
    const message = readMessage(feature, heading, vtec);
    if (message) messages.push(message);
    else unread.push({ key: vtec?.key, product: heading.event });
  });
  countSkipped(poll, unread.length, unread.length + messages.length);
  return { messages, unread };
}
