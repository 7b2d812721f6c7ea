import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { LatLon } from '@lib/geo/distance';
import { atMost } from '@lib/util/async';
import { MINUTE, SECOND } from '@lib/util/time';

const FIX_WITHIN_MS = 12 * SECOND;
const RECENT_FIX_MS = 5 * MINUTE;

export type LocationProblem = 'unasked' | 'denied' | 'services-off' | 'no-fix';

/** With `ask`, shows the system's prompt if it has not been answered. Only ever while the app is in use. */
export async function readPosition({ ask }: { ask: boolean }): Promise<LatLon | LocationProblem> {
  try {
    if (!(await hasServicesEnabledAsync())) return 'services-off';
    const { status } = await (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
    if (status !== 'granted') return status === 'denied' ? 'denied' : 'unasked';
    const fix =
      (await getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
      (await atMost(
        FIX_WITHIN_MS,
        getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: ask }),
      ));
    return fix ? { lat: fix.coords.latitude, lon: fix.coords.longitude } : 'no-fix';
  } catch {
    return 'no-fix';
  }
}
