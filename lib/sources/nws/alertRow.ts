import * as v from 'valibot';
import type { ReportFacts } from '@lib/events/report';
import { UNGRADED_SCORE } from '@lib/model/severity';
import { memoizeWeak } from '@lib/util/memoize';
import { compareText } from '@lib/util/text';
import { DAY, HOUR } from '@lib/util/time';
import { remainderOf } from './area';
import { AreaMessage, type Message, type NwsSeverity, type Unread } from './parse';
import { relayedLevelOf } from './products';

const SEVERITY_SCORES: Record<NwsSeverity, number> = { Minor: 25, Moderate: 50, Severe: 75, Extreme: 95 };

export function gradeOf({ severity }: { severity?: NwsSeverity }): ReportFacts['grade'] {
  if (!severity) return undefined;
  const score = SEVERITY_SCORES[severity];
  return { score, working: `A weather alert rated ${severity} scores ${score}` };
}

/** One alert, as it is stored. */
export const AlertRow = v.object({
  sourceId: v.string(),
  /** The VTEC key, or for a product without one its name, sender and zones. */
  key: v.string(),
  messageIds: v.array(v.string()),
  product: v.string(),
  startedMs: v.number(),
  sentMs: v.number(),
  endsMs: v.optional(v.number()),
  /** Set once the alert has left the active list. A tsunami alert does not close by that. */
  closedMs: v.optional(v.number()),
  /** The messages that stand: the worst first, and the newest among equals. */
  areas: v.pipe(v.array(AreaMessage), v.nonEmpty()),
});
export type AlertRow = v.InferOutput<typeof AlertRow>;

/** The listed messages of one alert, and what the device cached of it. */
export interface Thread {
  sourceId: string;
  key: string;
  messages: Message[];
  cached?: AlertRow;
}

export const scoreIn = (message: AreaMessage) => gradeOf(message)?.score ?? UNGRADED_SCORE;

const worstFirst = (a: AreaMessage, b: AreaMessage) =>
  scoreIn(b) - scoreIn(a) || b.sentMs - a.sentMs || compareText(a.id, b.id);

const storedPartOf = memoizeWeak((message: AreaMessage) => v.parse(AreaMessage, message));

/** Nothing for an alert that has ended everywhere. An unchanged alert keeps its row. */
export function rowOf({ sourceId, key, messages, cached }: Thread, unread: readonly Unread[]): AlertRow | undefined {
  const live = messages.filter(({ hasEnded }) => !hasEnded);
  // A message that could not be read may be for any of the alert's areas, so they stay as they were.
  const isInDoubt = !cached?.closedMs && unread.some((message) => message.key === key);
  // A tsunami alert's message stands, listed or not, until a later one speaks for its area.
  const held = cached && (isInDoubt || relayedLevelOf(cached.product)) ? cached.areas : [];
  const areas = [...new Map([...held, ...live].map((message) => [message.id, message])).values()]
    .flatMap((message) => remainderOf(storedPartOf(message), messages) ?? [])
    .sort(worstFirst);
  if (areas.length === 0) return undefined;

  const { product } = live.find(({ id }) => id === areas[0]!.id) ?? messages[0]!;
  const endsMs = Math.max(...areas.map((area) => area.endsMs ?? Infinity));
  const row: AlertRow = {
    sourceId,
    key,
    messageIds: [...new Set(messages.map(({ id }) => id))],
    product,
    startedMs: Math.min(cached?.startedMs ?? Infinity, ...messages.map(({ firstSentMs }) => firstSentMs)),
    sentMs: Math.max(...areas.map(({ sentMs }) => sentMs)),
    endsMs: endsMs < Infinity ? endsMs : undefined,
    areas,
  };
  return cached && JSON.stringify(cached) === JSON.stringify(row) ? cached : row;
}

/** How long after an alert was due to end a message with its key is still taken to continue it. */
const NUMBERED_GAP_MS = 3 * DAY;
const UNNUMBERED_GAP_MS = HOUR;

type Known = Pick<AlertRow, 'sourceId' | 'key' | 'product' | 'messageIds' | 'sentMs' | 'endsMs'>;

const keyOf = ({ vtec, product, sender, zones, counties }: Message) =>
  vtec?.key ?? [product, sender, ...[...(zones.length > 0 ? zones : counties)].sort()].join();

/** VTEC numbers restart each year, so an id ends in the year of issue: `KPUB.FF.W.0010.2026`. */
function newSourceId({ vtec, product, firstSentMs, id, earlierIds }: Message): string {
  if (vtec) return `${vtec.key}.${new Date(firstSentMs).getUTCFullYear()}`;
  return `${product.toLowerCase().replace(/\W+/g, '-')}.${earlierIds[0] ?? id}`;
}

/** Groups messages into alerts. An alert keeps the id that it has, over New Year or a change of area too. */
export function threadsOf(messages: readonly Message[], cachedRows: readonly AlertRow[]): Thread[] {
  const byKey = new Map<string, Known>();
  const byMessageId = new Map<string, Known>();
  function learn(alert: Known) {
    if (alert.sentMs >= (byKey.get(alert.key)?.sentMs ?? -Infinity)) byKey.set(alert.key, alert);
    for (const id of alert.messageIds) byMessageId.set(id, alert);
  }

  function continuedBy(message: Message, key: string): Known | undefined {
    // A warning refers to the watch that it replaces, and is still an alert of its own.
    const referred = [message.id, ...message.earlierIds]
      .map((id) => byMessageId.get(id))
      .find((alert) => (message.vtec ? alert?.key === key : alert?.product === message.product));
    const namesake = byKey.get(key);
    if (referred || !namesake) return referred;
    const gapMs = message.firstSentMs - (namesake.endsMs ?? namesake.sentMs);
    return gapMs <= (message.vtec ? NUMBERED_GAP_MS : UNNUMBERED_GAP_MS) ? namesake : undefined;
  }

  cachedRows.forEach(learn);
  const cached = new Map(cachedRows.map((row) => [row.sourceId, row]));
  const threads = new Map<string, Thread>();
  const oldestFirst = [...messages].sort((a, b) => a.firstSentMs - b.firstSentMs || compareText(a.id, b.id));
  for (const message of oldestFirst) {
    const { id, product, sentMs, endsMs } = message;
    const key = keyOf(message);
    const sourceId = continuedBy(message, key)?.sourceId ?? newSourceId(message);
    learn({ sourceId, key, product, messageIds: [id], sentMs, endsMs });
    const thread = threads.get(sourceId) ?? { sourceId, key, messages: [], cached: cached.get(sourceId) };
    threads.set(sourceId, thread);
    thread.messages.push(message);
  }
  return [...threads.values()];
}
