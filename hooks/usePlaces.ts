import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { placesOf } from '@lib/geo/place';
import { monitor } from '@platform/monitor';

/** The user's places. A change to any other setting redraws nothing. */
export const usePlaces = () =>
  useStore(
    monitor.settings.store,
    useShallow(({ value }) => placesOf(value)),
  );
