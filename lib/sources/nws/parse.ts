import * as v from 'valibot';
import { countyCentre, isMarineZone } from '@lib/geo/usAreas';
import { forEachSliced } from '@lib/util/async';
import { IsoTime, lenient, parseUtc, Text } from '@lib/util/fields';
import { countSkipped, readJsonReply } from '../parse/records';
import { isLandHazard, relayedLevelOf } from './products';
import { Ring, Shape } from './shape';
import { isNationalWatch, readVtec, type Vtec } from './vtec';

const LONGEST_TEXT = 12_000;
const LONGEST_INSTRUCTION = 6000;
const LONGEST_HEADLINE = 600;
const LONGEST_NAME = 200;

const ActiveList = v.object({ features: v.array(v.unknown()), updated: lenient(IsoTime) });

const Name = v.pipe(Text, v.maxLength(LONGEST_NAME));
const textUpTo = (length: number) =>
  lenient(
    v.pipe(
      Text,
      v.transform((text) => text.slice(0, length)),
    ),
  );
const Prose = textUpTo(LONGEST_TEXT);
const Codes = lenient(v.array(v.string()));

/** What a message is about. Enough of it survives damage to tell which alert could not be read. */
const Heading = v.object({
  properties: v.object({
    status: lenient(v.string()),
    messageType: lenient(v.string()),
    event: lenient(Name),
    geocode: lenient(v.object({ SAME: Codes, UGC: Codes })),
    parameters: lenient(
      v.object({ VTEC: v.optional(v.array(v.string())), expiredReferences: Codes, NWSheadline: Codes }),
    ),
  }),
});

export const NwsSeverity = v.picklist(['Minor', 'Moderate', 'Severe', 'Extreme']);
export type NwsSeverity = v.InferOutput<typeof NwsSeverity>;

const Body = v.object({
  geometry: lenient(v.nullable(Shape)),
  properties: v.object({
    id: Name,
    sent: IsoTime,
    onset: lenient(IsoTime),
    expires: lenient(IsoTime),
    ends: lenient(IsoTime),
    severity: lenient(NwsSeverity),
    senderName: lenient(Name),
    areaDesc: Prose,
    headline: Prose,
    description: Prose,
    instruction: textUpTo(LONGEST_INSTRUCTION),
    references: lenient(v.array(v.object({ identifier: Name, sent: lenient(v.string()) }))),
  }),
});

type HeadingFields = v.InferOutput<typeof Heading>['properties'];

/** What one message says of its area, as it is stored. */
export const AreaMessage = v.object({
  id: v.string(),
  severity: v.optional(NwsSeverity),
  sentMs: v.number(),
  onsetMs: v.optional(v.number()),
  endsMs: v.optional(v.number()),
  /** Counties, forecast zones or waters, by UGC code. */
  zones: v.array(v.object({ code: v.string(), name: v.string() })),
  /** FIPS codes. */
  counties: v.array(v.string()),
  shape: v.optional(v.object({ polygons: v.array(Ring), holes: v.array(Ring) })),
  description: v.optional(v.string()),
  instruction: v.optional(v.string()),
  // The rest is kept only for a tsunami alert.
  headline: v.optional(v.string()),
  expiresMs: v.optional(v.number()),
  /** Its cancellation is kept like any message, since it outweighs the warning center's earlier bulletins. */
  cancels: v.optional(v.boolean()),
  lapsed: v.optional(v.boolean()),
});
export type AreaMessage = v.InferOutput<typeof AreaMessage>;

export interface Message extends AreaMessage {
  /** The messages that led up to this one, oldest first. */
  earlierIds: string[];
  product: string;
  vtec?: Vtec;
  sender?: string;
  firstSentMs: number;
  /** It says that the alert is cancelled, expired or upgraded in its area. */
  hasEnded: boolean;
}

/** As much as is known of a message that could not be read. */
export interface Unread {
  key?: string;
  product?: string;
}

/** Message ids are long URNs that end in a hash and a part number, and that ending tells them apart. */
const shortId = (urn: string) => urn.slice(-18).replace(/[^\w.]/g, '-');

function isNoEvent({ status = '', event, geocode }: HeadingFields, vtec: Vtec | undefined): boolean {
  const zones = geocode?.UGC ?? [];
  if (/^(Test|Exercise|System|Draft)$/i.test(status) || vtec?.isTest) return true;
  // A tsunami alert does not run out, and an upgrade is told by the higher alert's own message.
  if (vtec?.hasEnded && vtec.action !== 'CAN' && relayedLevelOf(event)) return true;
  return (event !== undefined && !isLandHazard(event)) || (zones.length > 0 && zones.every(isMarineZone));
}

const saysEnded = ({ messageType }: HeadingFields, vtec?: Vtec) => messageType === 'Cancel' || vtec?.hasEnded === true;

/** `areaDesc` names the zones in the order of their codes. */
function zonesOf(codes: string[] = [], areaDesc = ''): AreaMessage['zones'] {
  const names = areaDesc.replace(/\s+/g, ' ').split(';');
  const nameAt = (index: number) => (names[index] ?? '').trim().replace(/, [A-Z]{2}$/, '');
  return codes
    .map((code, index) => ({ code, name: nameAt(index).slice(0, LONGEST_NAME) }))
    .filter(({ code }) => /^[A-Z]{2}[CZ]\d{3}$/.test(code));
}

function readMessage(feature: unknown, heading: HeadingFields, vtec?: Vtec): Message | undefined {
  const { event, geocode, parameters } = heading;
  const body = v.safeParse(Body, feature);
  // Without its VTEC code a message would pass for a new alert, and its own would look ended.
  const lostItsCode = !parameters || (parameters.VTEC && !vtec);
  if (!body.success || !event || lostItsCode) return undefined;

  const { id, sent, expires, ends, references = [], headline, description, ...given } = body.output.properties;
  const shape = body.output.geometry ?? undefined;
  const hasEnded = saysEnded(heading, vtec);
  const counties = (geocode?.SAME ?? []).map((same) => same.slice(1)).filter((fips) => countyCentre(fips));
  const isRelay = relayedLevelOf(event) !== undefined;
  if ((isRelay || !hasEnded) && !shape && counties.length === 0) return undefined;

  const lapsed = (parameters.expiredReferences ?? [])
    .flatMap((list) => list.split(' '))
    .map((entry) => entry.split(','));
  const earlier = [...references, ...lapsed.map(([, identifier = '', time]) => ({ identifier, sent: time }))]
    .filter(({ identifier }) => identifier)
    .map((reference) => ({ id: shortId(reference.identifier), sentMs: parseUtc(reference.sent ?? '') || sent }))
    .sort((a, b) => a.sentMs - b.sentMs);

  return {
    id: shortId(id),
    earlierIds: earlier.map((reference) => reference.id),
    product: event,
    vtec,
    sender: given.senderName,
    severity: given.severity,
    hasEnded,
    firstSentMs: Math.min(sent, earlier[0]?.sentMs ?? sent),
    sentMs: sent,
    onsetMs: given.onset,
    // With a VTEC code, `expires` is only when the message is due for renewal.
    endsMs: ends ?? (vtec ? undefined : expires),
    zones: zonesOf(geocode?.UGC, given.areaDesc),
    counties,
    shape,
    // The text of a national watch is only a table of its counties, in capitals.
    description: vtec && isNationalWatch(vtec.key) ? headline : (description ?? headline),
    instruction: given.instruction,
    ...(isRelay && {
      headline: parameters.NWSheadline?.[0]?.slice(0, LONGEST_HEADLINE),
      expiresMs: expires,
      cancels: hasEnded,
      hasEnded: false,
    }),
  };
}

/** The messages about land alerts. Tests, notices and marine products are left out and not counted. */
export async function readMessages(body: string, poll: { skipped(count: number): void }) {
  const { features, updated } = readJsonReply(ActiveList, body);
  const messages: Message[] = [];
  const unread: Unread[] = [];
  await forEachSliced(features, (feature) => {
    const parsed = v.safeParse(Heading, feature);
    const heading: HeadingFields = parsed.success ? parsed.output.properties : {};
    const vtec = readVtec(heading.parameters?.VTEC?.[0] ?? '');
    if (isNoEvent(heading, vtec)) return;
    const message = readMessage(feature, heading, vtec);
    if (message) messages.push(message);
    else if (!saysEnded(heading, vtec)) unread.push({ key: vtec?.key, product: heading.event });
  });
  countSkipped(poll, unread.length, unread.length + messages.length);
  // A change of tsunami level cancels the old one, which would pass for an ending if the new one went unread.
  const mayHideLevel = unread.some(({ product }) => relayedLevelOf(product));
  return { messages: mayHideLevel ? messages.filter(({ cancels }) => !cancels) : messages, unread, updatedMs: updated };
}
