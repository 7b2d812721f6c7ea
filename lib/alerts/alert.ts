import type { HazardEvent } from '@lib/model/event';
import type { Severity } from '@lib/model/severity';

export interface Alert {
  /** Made from what it tells, so that the same news is never in the tray twice. A test alert has none. */
  id?: string;
  title: string;
  body: string;
  severity: Severity;
  /** Arrives without sound. */
  quiet: boolean;
  /** Every event that it speaks for. */
  eventIds: readonly string[];
  /** Names of the user's places that it is about. */
  places: readonly string[];
  /** What a tap opens. A summary has none. */
  event?: HazardEvent;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface AlertScheduler {
  /** Shows the alert as `compareWithTray` directs. Rejects if it is neither shown nor in the tray. */
  schedule(alert: Alert): Promise<void>;
  /** With `ask`, shows the system's prompt if it has not been answered. */
  permission(options?: { ask: boolean }): Promise<Permission>;
}

/** Too important to leave to a toast, or to hold back for a Focus mode. */
export const isUrgent = ({ quiet, severity, event }: Alert) =>
  !quiet && (severity === 'extreme' || event?.type === 'tsunami');

function fnv1a(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** `mention/1x9kq2/nws:KMEG.FL.W.0064.2027` */
export const alertId = (kind: 'alert' | 'mention' | 'summary', news: string, eventId: string) =>
  `${kind}/${fnv1a(news)}/${eventId}`;

function readAlertId(id: string) {
  const [kind, hash, ...eventId] = id.split('/');
  return { id, kind, hash, eventId: eventId.join('/') };
}

/**
 * Whether the tray lists an alert already, under any id of its event, and which quiet mentions it takes the place of.
 * Posting under a listed identifier would sound again.
 */
export function compareWithTray({ id = '', quiet, event }: Alert, listedIds: readonly string[]) {
  const own = readAlertId(id);
  const eventIds = event?.ids ?? [own.eventId];
  const related = listedIds.map(readAlertId).filter(({ eventId }) => eventId && eventIds.includes(eventId));
  return {
    isListed: related.some(({ hash }) => hash === own.hash),
    replacedIds: related.flatMap((other) => (!quiet && other.kind === 'mention' ? other.id : [])),
  };
}

export const TEST_ALERT: Alert = {
  title: 'Test alert from Terrawake',
  body: 'Alerts reach this device. No hazard is being reported.',
  severity: 'extreme',
  quiet: false,
  eventIds: [],
  places: [],
};
