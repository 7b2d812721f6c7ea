import { create } from 'zustand';
import { queryClient } from '@platform/queryClient';

/** The screens are keyed by this, so a reset also drops all that they hold themselves: text, cameras, scrolling. */
export const useResetCount = create(() => 0);

/** A store of what the user is looking at, shared by several screens and never saved. */
export function createScreenStore<State extends object>(initial: State) {
  const store = create<State>(() => initial);
  useResetCount.subscribe(() => store.setState(initial, true));
  return store;
}

/** Puts every screen back as it is at launch. */
export function resetScreens(): void {
  queryClient.clear();
  useResetCount.setState((count) => count + 1);
}
