import type { Alert } from '@lib/alerts/alert';

type Presenter = (alert: Alert) => boolean;

let presenter: Presenter | undefined;

/** Lets the mounted screens show alerts, until the returned function is called. */
export function presentAlertsWith(present: Presenter): () => void {
  presenter = present;
  return () => (presenter = undefined);
}

/** Returns whether the alert is on screen now, and not waiting behind another. */
export const showInApp: Presenter = (alert) => presenter?.(alert) ?? false;
