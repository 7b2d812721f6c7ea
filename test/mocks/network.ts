import type { NetworkState } from 'expo-network';

export const { NetworkStateType } = jest.requireActual<typeof import('expo-network')>('expo-network');

const subscriptions = new Set<{ listener: (state: NetworkState) => void }>();
let type = NetworkStateType.WIFI;

function currentState(): NetworkState {
  // Android also calls a network that it cannot classify unconnected, though it may work.
  const isConnected = type !== NetworkStateType.NONE && type !== NetworkStateType.UNKNOWN;
  return { type, isConnected, isInternetReachable: isConnected };
}

/** Moves the phone to another network, or to none. It starts on Wi-Fi. */
export function setConnection(next: keyof typeof NetworkStateType): void {
  type = NetworkStateType[next];
  for (const { listener } of [...subscriptions]) listener(currentState());
}

export const getNetworkStateAsync = jest.fn(async () => currentState());

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
  const subscription = { listener };
  subscriptions.add(subscription);
  return { remove: () => void subscriptions.delete(subscription) };
}
