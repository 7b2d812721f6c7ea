import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { monitor } from '@platform/monitor';

/** Reads a store, but lets its changes redraw the screen only while that is in front. It catches up on its return. */
export function useWhileShown<State, Part>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  select: (state: State) => Part,
): Part {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** The ranked events, for a tab. */
export const useTabEvents = () => useWhileShown(monitor.hazards, ({ events }) => events);
