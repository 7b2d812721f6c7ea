import { Platform } from 'react-native';

export const Accuracy = { Balanced: 3 };

/** What the phone would answer. A prompt turns `status` into `answerToPrompt`. */
export const phone = {
  servicesOn: true,
  status: 'undetermined',
  answerToPrompt: 'denied',
  /** Where a new fix would put it. */
  coords: undefined,
  /** An earlier fix: `{ coords, timestamp }`. */
  lastKnown: undefined,
};

export const hasServicesEnabledAsync = async () => phone.servicesOn;
export const getForegroundPermissionsAsync = async () => ({ status: phone.status });

export async function requestForegroundPermissionsAsync() {
  if (phone.status === 'undetermined') phone.status = phone.answerToPrompt;
  return getForegroundPermissionsAsync();
}

function requireAccess() {
  if (!phone.servicesOn || phone.status !== 'granted') throw new Error('Not authorized to use location services');
}

export async function getLastKnownPositionAsync({ maxAge = Infinity } = {}) {
  requireAccess();
  return phone.lastKnown && Date.now() - phone.lastKnown.timestamp <= maxAge ? phone.lastKnown : null;
}

/** With no fix, Android gives up and iOS keeps waiting. */
export async function getCurrentPositionAsync() {
  requireAccess();
  if (phone.coords) return { coords: phone.coords, timestamp: Date.now() };
  if (Platform.OS === 'android') throw new Error('Current location is unavailable');
  return new Promise(() => {});
}
