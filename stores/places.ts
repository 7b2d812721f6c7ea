import { create, useStore } from 'zustand';
import { hereOf, namePosition, SAVED_PLACE_LIMIT, savedPlaceId, type NamedPoint } from '@lib/geo/place';
import { readPosition, type LocationProblem } from '@platform/location';
import { monitor } from '@platform/monitor';
import { wiring } from '@platform/wiring';

export const useHere = () => useStore(monitor.settings.store, ({ value }) => hereOf(value));

/** How the last attempt to find the device went. */
export const useLocating = create<{ busy: boolean; problem?: LocationProblem }>(() => ({
  busy: false,
  problem: 'unasked',
}));

/** Finds the device and remembers where, for the background check too. */
export async function locate(options: { ask: boolean }): Promise<NamedPoint | undefined> {
  useLocating.setState({ busy: true });
  const fix = await readPosition(options);
  if (typeof fix === 'string') return void useLocating.setState({ busy: false, problem: fix });
  const lastPosition = { ...namePosition(fix), seenMs: wiring.now() };
  void monitor.changeSettings({ lastPosition });
  useLocating.setState({ busy: false, problem: undefined });
  return lastPosition;
}

/** Makes "Where I am" follow the device, unless a town is chosen while the fix is awaited. */
export async function followDevice(): Promise<NamedPoint | undefined> {
  const typedBefore = monitor.settings.get().manualLocation;
  const position = await locate({ ask: true });
  const typed = monitor.settings.get().manualLocation;
  if (!position || (typed && typed !== typedBefore)) return undefined;
  void monitor.changeSettings({ manualLocation: undefined });
  return position;
}

const without = (places: readonly NamedPoint[], place: NamedPoint) =>
  places.filter((other) => savedPlaceId(other) !== savedPlaceId(place));

/** False when every place is in use. */
export function savePlace(place: NamedPoint): boolean {
  if (without(monitor.settings.get().savedPlaces, place).length >= SAVED_PLACE_LIMIT) return false;
  void monitor.changeSettings(({ savedPlaces }) => ({ savedPlaces: [...without(savedPlaces, place), place] }));
  return true;
}

export const forgetPlace = (place: NamedPoint) =>
  monitor.changeSettings(({ savedPlaces }) => ({ savedPlaces: without(savedPlaces, place) }));
