import { useMemo } from 'react';
import { placesOf } from '@lib/geo/place';
import { placeLabels } from '@lib/map/labels';
import type { Overlay } from '@lib/map/overlay';
import { useSettings } from '@stores/settings';

/** An overlay's own labels, and the user's places to compare it with. */
export function useLabels(overlay: Overlay | undefined) {
  const places = placesOf(useSettings());
  return useMemo(() => overlay && [...placeLabels(places), ...overlay.labels], [overlay, places]);
}
