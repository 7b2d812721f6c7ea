import { uniteAreas, type AlertArea } from './area';
import { gradeOf } from './grade';
import type { Message, NwsSeverity } from './parse';
import { hazardTypeOf } from './products';
import { isNationalWatch } from './vtec';

/** One alert, as it is stored. */
export interface AlertRow {
  sourceId: string;
  /** The VTEC key, or for a product without one its name, sender and zones. */
  key: string;
  messageIds: string[];
  product: string;
  severity?: NwsSeverity;
  startedMs: number;
  sentMs: number;
  endsMs?: number;
  /** Set once the alert has left the active list. */
  closedMs?: number;
  area: AlertArea;
  description?: string;
  instruction?: string;
  /** What ties a tsunami alert to the warning centers' bulletins: its VTEC office and UGC zones. */
  tsunami?: { office?: string; zones: string[] };
}

/** The listed messages of one alert, and what the device held of it. */
export interface Thread {
  sourceId: string;
  key: string;
  messages: Message[];
  held?: AlertRow;
}

const scoreOf = (message: Message) => gradeOf(message)?.score ?? 0;

/** The worst message speaks for the alert, and the newest among equals. An unchanged alert keeps its row. */
export function rowOf({ sourceId, key, messages, held }: Thread): AlertRow {
  const lead = messages.reduce((best, next) =>
    (scoreOf(next) - scoreOf(best) || next.sentMs - best.sentMs) > 0 ? next : best,
  );
  const endsMs = Math.max(...messages.map((message) => message.endsMs ?? Infinity));
  const row: AlertRow = {
    sourceId,
    key,
    messageIds: [...new Set(messages.map(({ id }) => id))],
    product: lead.product,
    severity: lead.severity,
    startedMs: Math.min(held?.startedMs ?? Infinity, ...messages.map(({ firstSentMs }) => firstSentMs)),
    sentMs: Math.max(...messages.map(({ sentMs }) => sentMs)),
    endsMs: endsMs < Infinity ? endsMs : undefined,
    area: uniteAreas(messages),
    // The text of a national watch is only a table of its counties, in capitals.
    description: isNationalWatch(key) ? lead.headline : (lead.description ?? lead.headline),
    instruction: lead.instruction,
  };
  if (hazardTypeOf(lead.product) === 'tsunami') {
    row.tsunami = { office: lead.vtec?.office, zones: [...new Set(messages.flatMap(({ zones }) => zones))].sort() };
  }
  return held && JSON.stringify(held) === JSON.stringify(row) ? held : row;
}
