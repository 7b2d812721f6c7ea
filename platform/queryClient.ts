import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

onlineManager.setEventListener((setOnline) => {
  const report = ({ isConnected }: NetworkState) => setOnline(isConnected !== false);
  getNetworkStateAsync().then(report, () => undefined);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
});

// A phone can be wrong about being offline, so requests are never held back on its word.
const always = { networkMode: 'always', retry: false } as const;

export const queryClient = new QueryClient({
  defaultOptions: { queries: always, mutations: { ...always, gcTime: 0 } },
});
