import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import type { AlertScheduler } from '@lib/alerts/alert';
import type { SourceAdapter } from '@lib/sources/adapter';
import { createClock, type Clock } from '@lib/sources/clock';
import type { HttpClient } from '@lib/sources/http';
import { createAdapters } from '@lib/sources/registry';
import { createWeatherService, type WeatherService } from '@lib/sources/weather';
import type { KeyValueStore } from '@lib/storage/keyValueStore';

/** Everything through which the app meets the outside world. */
export interface Services {
  clock: Clock;
  /** The time by `clock`. */
  now: () => number;
  store: KeyValueStore;
  adapters: readonly SourceAdapter[];
  weather: WeatherService;
  scheduler: AlertScheduler;
  isOnWifi: () => Promise<boolean>;
  /** Shown on every screen when the events are not from the live providers. */
  dataLabel?: string;
}

export function servicesOver(http: HttpClient, deviceNow: () => number): Omit<Services, 'scheduler'> {
  const reliefWebAppName: string | undefined = Constants.expoConfig?.extra?.reliefWebAppName;
  const clock = createClock(deviceNow, AsyncStorage);
  return {
    clock,
    now: clock.now,
    store: AsyncStorage,
    adapters: createAdapters({ http, store: AsyncStorage, clock }, reliefWebAppName),
    weather: createWeatherService(http, clock.now),
    isOnWifi: () =>
      getNetworkStateAsync().then(
        // A browser does not name its connection, and the web build runs on a computer.
        ({ type }) => type === NetworkStateType.WIFI || Platform.OS === 'web',
        () => false,
      ),
  };
}
