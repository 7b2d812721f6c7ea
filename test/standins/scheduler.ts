import type { Alert, AlertScheduler, Permission } from '@lib/alerts/alert';

/** Records alerts in memory. Tests set `granted` and `failing`. */
export function createRecordingScheduler(onShown?: (alert: Alert) => void) {
  const scheduler = {
    shown: [] as Alert[],
    granted: 'granted' as Permission,
    failing: false,
    permission: async (): Promise<Permission> => scheduler.granted,
    async schedule(alert: Alert): Promise<void> {
      if (scheduler.failing) throw new Error('The system refused the notification');
      scheduler.shown.push(alert);
      onShown?.(alert);
    },
  };
  return scheduler satisfies AlertScheduler;
}
