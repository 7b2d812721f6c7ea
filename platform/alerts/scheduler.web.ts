import type { AlertScheduler } from '@lib/alerts/alert';
import { showInApp } from './inApp';

/** In a browser, alerts are toasts while the page is open. */
export const deviceScheduler: AlertScheduler = {
  schedule: async (alert) => void showInApp(alert),
  permission: async () => 'granted',
};
