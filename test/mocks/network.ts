import type { NetworkState } from 'expo-network';

export const { NetworkStateType } = jest.requireActual<typeof import('expo-network')>('expo-network');

const onWifi: NetworkState = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: true };

export const getNetworkStateAsync = jest.fn(async () => onWifi);
export const addNetworkStateListener = jest.fn(() => ({ remove: jest.fn() }));
