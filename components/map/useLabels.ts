import { useMemo } from 'react';
import { placesOf } from '@lib/geo/place';
import { placeLabels } from '@lib/map/labels';
import type { Overlay } from '@lib/map/overlay';
import { useSettings } from '@stores/settings';

/** The user's places, and an overlay's own labels. */
export function useLabels(overlay: Overlay | undefined) {
  const places = placesOf(useSettings());
  return useMemo(() => [...placeLabels(places), ...(overlay?.labels ?? [])], [overlay, places]);
}
