import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import * as v from 'valibot';
import { FOLLOW_ACTION } from './channels';

const EventIds = v.fallback(v.array(v.string()), []);

/** Reports each tap on a notification once, the one that launched the app included. */
export function onAlertResponse(respond: (response: { ids: string[]; follow: boolean }) => void): () => void {
  let lastHandled: string | undefined;

  function handle(response: NotificationResponse | null) {
    if (!response) return;
    const { identifier, content } = response.notification.request;
    // An alert that went unlogged can be posted again under the same identifier.
    const posting = `${identifier} ${response.notification.date}`;
    if (posting === lastHandled) return;
    lastHandled = posting;
    clearLastNotificationResponse();
    // Android leaves a notification up after its button is pressed.
    dismissNotificationAsync(identifier).catch(() => undefined);
    respond({ ids: v.parse(EventIds, content.data?.ids), follow: response.actionIdentifier === FOLLOW_ACTION });
  }

  const subscription = addNotificationResponseReceivedListener(handle);
  handle(getLastNotificationResponse());
  return () => subscription.remove();
}
