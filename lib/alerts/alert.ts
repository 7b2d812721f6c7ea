import type { HazardEvent } from '@lib/model/event';
import type { Severity } from '@lib/model/severity';

export interface Alert {
  title: string;
  body: string;
  /** Why it fired, for the history. */
  reason: string;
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
  /** Rejects if the alert was not shown. */
  schedule(alert: Alert): Promise<void>;
  /** With `ask`, shows the system's prompt if it has not been answered. */
  permission(options?: { ask: boolean }): Promise<Permission>;
}

/** Too important to leave to a toast, or to hold back for a Focus mode. */
export const isUrgent = ({ quiet, severity, event }: Alert) =>
  !quiet && (severity === 'extreme' || event?.type === 'tsunami');

export const TEST_ALERT: Alert = {
  title: 'Test alert from Terrawake',
  body: 'Alerts reach this device. No hazard is being reported.',
  reason: 'You asked for a test.',
  severity: 'extreme',
  quiet: false,
  eventIds: [],
  places: [],
};
