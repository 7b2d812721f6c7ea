import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

let opened = false;

const hasBeenOpened = () => (opened ||= AppState.currentState !== 'background');

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while only the system has started the app. For a background check, iOS mounts the root component too. */
export const useHasBeenOpened = () => useSyncExternalStore(onAppStateChange, hasBeenOpened);
