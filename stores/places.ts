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

const isSame = (a: NamedPoint, b: NamedPoint) => savedPlaceId(a) === savedPlaceId(b);

const without = (places: readonly NamedPoint[], place: NamedPoint) => places.filter((other) => !isSame(other, place));

/** The saved place at this very point, whatever it has been renamed to. */
export const savedAt = (point: NamedPoint) => monitor.settings.get().savedPlaces.find((place) => isSame(place, point));

/** False when every place is in use. A place that is saved already keeps its name. */
export function savePlace(place: NamedPoint): boolean {
  if (savedAt(place)) return true;
  if (monitor.settings.get().savedPlaces.length >= SAVED_PLACE_LIMIT) return false;
  void monitor.changeSettings(({ savedPlaces }) => ({ savedPlaces: [...without(savedPlaces, place), place] }));
  return true;
}

export const renamePlace = (place: NamedPoint, name: string) =>
  monitor.changeSettings(({ savedPlaces }) => ({
    savedPlaces: savedPlaces.map((other) => (isSame(other, place) ? { ...other, name } : other)),
  }));

export const forgetPlace = (place: NamedPoint) =>
  monitor.changeSettings(({ savedPlaces }) => ({ savedPlaces: without(savedPlaces, place) }));
