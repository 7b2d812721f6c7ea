import {
  AndroidImportance,
  getNotificationChannelsAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Alert } from '@lib/alerts/alert';
import { BANDS, SEVERITIES, type Severity } from '@lib/model/severity';
import type { Channel } from '@lib/sync/selfCheck';
import { bandLook } from '@theme/severity';

export const EVENT_CATEGORY = 'event';
export const FOLLOW_ACTION = 'follow';

const { NONE, LOW, DEFAULT, HIGH, MAX } = AndroidImportance;
const IMPORTANCE: Record<Severity, AndroidImportance> = {
  minor: DEFAULT,
  moderate: DEFAULT,
  severe: HIGH,
  extreme: MAX,
};

// Android fixes a channel's sound and importance when it is created, so changing either takes a new id.
const CHANNELS = [
  ...SEVERITIES.map((id) => ({
    id,
    name: `${BANDS[id].label} events`,
    importance: IMPORTANCE[id],
    enableLights: true,
    lightColor: bandLook[id].fill,
  })),
  { id: 'tsunami', name: 'Tsunami alerts for your coast', importance: MAX },
  { id: 'tsunami-quiet', name: 'Tsunami alerts lowered or ended', importance: LOW },
  { id: 'quiet', name: 'Quiet updates and summaries', importance: LOW },
];

export function channelOf({ quiet, severity, event }: Alert): string {
  if (event?.type === 'tsunami') return quiet ? 'tsunami-quiet' : 'tsunami';
  return quiet ? 'quiet' : severity;
}

/** The app's channels as the user has left them. Posting to one that is off succeeds, and shows nothing. */
export async function readChannels(): Promise<Channel[]> {
  const registered = Platform.OS === 'android' ? await getNotificationChannelsAsync() : [];
  return CHANNELS.flatMap(({ id, name }) => {
    const channel = registered.find((each) => each.id === id);
    return channel ? { name, isOn: channel.importance !== NONE } : [];
  });
}

/** Safe to repeat. Android shows no permission prompt until a channel exists. */
export async function registerChannels(): Promise<void> {
  const channels = Platform.OS === 'android' ? CHANNELS : [];
  await Promise.all([
    ...channels.map(({ id, ...channel }) =>
      setNotificationChannelAsync(id, { ...channel, enableVibrate: channel.importance !== LOW }),
    ),
    // An alert without its button is better than none.
    setNotificationCategoryAsync(EVENT_CATEGORY, [
      { identifier: FOLLOW_ACTION, buttonTitle: 'Follow updates', options: { opensAppToForeground: true } },
    ]).catch(() => undefined),
  ]);
}
