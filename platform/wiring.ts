import { Platform } from 'react-native';
import { createHttpClient } from '@lib/sources/http';
import { deviceScheduler } from './alerts/scheduler';
import { readBlob } from './readBlob';
import { servicesOver, type Services } from './services';
import { USER_AGENT, withNwsContact } from './userAgent';

const inBrowser = Platform.OS === 'web';

// Development settings. A release bundle drops them and always asks the providers themselves.
const feedOrigin = __DEV__ ? process.env.EXPO_PUBLIC_FEED_ORIGIN : undefined;
const relayOrigin = __DEV__ && inBrowser ? process.env.EXPO_PUBLIC_RELAY_ORIGIN : undefined;
const clockShiftMs = __DEV__ ? Date.parse(process.env.EXPO_PUBLIC_CLOCK ?? '') - Date.now() || 0 : 0;

const deviceNow = () => Date.now() + clockShiftMs;

const client = createHttpClient({
  now: deviceNow,
  origin: feedOrigin || relayOrigin,
  ...(!inBrowser && { readBlob, userAgent: USER_AGENT }),
});
const http = inBrowser ? client : withNwsContact(client);

export const wiring: Services = { ...servicesOver(http, deviceNow), scheduler: deviceScheduler };
