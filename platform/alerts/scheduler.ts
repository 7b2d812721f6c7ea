import {
  dismissNotificationAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { AppState } from 'react-native';
import { compareWithTray, isUrgent, type Alert, type AlertScheduler } from '@lib/alerts/alert';
import { bandLook } from '@theme/severity';
import { channelOf, EVENT_CATEGORY, readChannels, registerChannels } from './channels';
import { showInApp } from './inApp';

// Whatever is posted while the app is in front is meant to be seen there too.
setNotificationHandler({
  handleNotification: async ({ request }) => {
    const loud = request.content.data?.quiet !== true;
    return { shouldShowBanner: loud, shouldShowList: true, shouldPlaySound: loud, shouldSetBadge: false };
  },
});

async function postToSystem(alert: Alert) {
  const { id, title, body, quiet, severity, event } = alert;
  await registerChannels();
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { quiet, ids: event?.ids ?? [] },
      sound: !quiet,
      color: bandLook[severity].fill,
      interruptionLevel: isUrgent(alert) ? 'timeSensitive' : quiet ? 'passive' : 'active',
      ...(event && { categoryIdentifier: EVENT_CATEGORY }),
    },
    trigger: { channelId: channelOf(alert) },
  });
}

async function show(alert: Alert) {
  const inFront = AppState.currentState === 'active';
  if (isUrgent(alert)) {
    await postToSystem(alert);
    if (inFront) showInApp(alert);
  } else if (!inFront || !showInApp(alert)) {
    // A toast that waits its turn would be lost if the app were closed first.
    await postToSystem(alert);
  }
}

export const deviceScheduler: AlertScheduler = {
  async schedule(alert) {
    // A miss is worse than a repeat, so a tray that cannot be read holds nothing up.
    const tray = await getPresentedNotificationsAsync().catch(() => []);
    const listedIds = tray.map(({ request }) => request.identifier);
    const { isListed, replacedIds } = compareWithTray(alert, listedIds);
    if (!isListed) await show(alert);
    await Promise.allSettled(replacedIds.map((id) => dismissNotificationAsync(id)));
  },

  async permission({ ask } = { ask: false }) {
    if (ask) await registerChannels();
    // Android can report `granted: true` for notifications that are switched off, so only `status` counts.
    const { status, canAskAgain } = await (ask ? requestPermissionsAsync() : getPermissionsAsync());
    // From Android 13, an app that has never asked is reported as denied. Asking is what creates the channels.
    if (status === 'denied' && canAskAgain && (await readChannels()).length === 0) return 'undetermined';
    return status;
  },
};
