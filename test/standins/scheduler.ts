import { compareWithTray, type Alert, type AlertScheduler, type Permission } from '@lib/alerts/alert';

/** Records alerts in memory. Tests set `granted` and `failing`, and empty the `tray` as a user would. */
export function createRecordingScheduler(onShown?: (alert: Alert) => void) {
  const scheduler = {
    shown: [] as Alert[],
    tray: [] as Alert[],
    granted: 'granted' as Permission,
    failing: false,
    permission: async (): Promise<Permission> => scheduler.granted,
    async schedule(alert: Alert): Promise<void> {
      const listedIds = scheduler.tray.flatMap(({ id }) => id ?? []);
      const { isListed, replacedIds } = compareWithTray(alert, listedIds);
      if (!isListed) {
        if (scheduler.failing) throw new Error('The system refused the notification');
        scheduler.shown.push(alert);
        scheduler.tray.push(alert);
        onShown?.(alert);
      }
      scheduler.tray = scheduler.tray.filter(({ id = '' }) => !replacedIds.includes(id));
    },
  };
  return scheduler satisfies AlertScheduler;
}
