import { DAY, HOUR } from '@lib/format/duration';
import type { AlertRow, Thread } from './alertRow';
import type { Message } from './parse';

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
export function threadsOf(messages: readonly Message[], heldRows: readonly AlertRow[]): Thread[] {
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

  heldRows.forEach(learn);
  const held = new Map(heldRows.map((row) => [row.sourceId, row]));
  const threads = new Map<string, Thread>();
  const oldestFirst = [...messages].sort((a, b) => a.firstSentMs - b.firstSentMs || (a.id < b.id ? -1 : 1));
  for (const message of oldestFirst) {
    const { id, product, sentMs, endsMs } = message;
    const key = keyOf(message);
    const sourceId = continuedBy(message, key)?.sourceId ?? newSourceId(message);
    learn({ sourceId, key, product, messageIds: [id], sentMs, endsMs });
    const thread = threads.get(sourceId) ?? { sourceId, key, messages: [], held: held.get(sourceId) };
    threads.set(sourceId, thread);
    thread.messages.push(message);
  }
  return [...threads.values()];
}
