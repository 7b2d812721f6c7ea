import { create, useStore } from 'zustand';
import { TEST_ALERT, type Permission } from '@lib/alerts/alert';
import type { BackgroundAccess, Channel } from '@lib/sync/selfCheck';
import { readChannels } from '@platform/alerts/channels';
import { scheduleBackgroundChecks } from '@platform/backgroundTask';
import { monitor } from '@platform/monitor';
import { wiring } from '@platform/wiring';

/** What the system allows. Taken as all well until it has been asked, so that no warning flashes at launch. */
export const useAlertAccess = create<{ permission: Permission; channels: Channel[]; background: BackgroundAccess }>(
  () => ({
    permission: 'granted',
    channels: [],
    background: 'allowed',
  }),
);

export const useAlertLog = () => useStore(monitor.alertLog.store, ({ value }) => value);
export const useAlertHistory = () => useStore(monitor.alertHistory.store, ({ value }) => value);
export const useLastBackgroundCheck = () => useStore(monitor.lastBackgroundCheck.store, ({ value }) => value.atMs);

async function isPermitted(options: { ask: boolean }): Promise<boolean> {
  const permission = await wiring.scheduler.permission(options).catch(() => 'undetermined' as const);
  useAlertAccess.setState({ permission, channels: await readChannels().catch(() => []) });
  return permission === 'granted';
}

export async function refreshAlertAccess(): Promise<void> {
  await isPermitted({ ask: false });
  const { value, trouble } = monitor.settings.store.getState();
  // Settings that could not be read say nothing about whether checks are wanted.
  if (trouble !== 'unread') useAlertAccess.setState({ background: await scheduleBackgroundChecks(value.alertsOn) });
}

/** Asks for permission if need be, and resolves to whether alerts are now on. */
export async function turnAlertsOn(): Promise<boolean> {
  const alertsOn = await isPermitted({ ask: true });
  await monitor.changeSettings({ alertsOn, alertOfferAnswered: true, alertsOnSinceMs: wiring.now() });
  return alertsOn;
}

/** Resolves to whether the system took it. */
export const sendTestAlert = async () =>
  (await isPermitted({ ask: true })) &&
  wiring.scheduler.schedule(TEST_ALERT).then(
    () => true,
    () => false,
  );
