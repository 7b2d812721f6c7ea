import { useMemo } from 'react';
import { usePlaces } from '@hooks/usePlaces';
import { placeLabels } from '@lib/map/labels';
import type { Overlay } from '@lib/map/overlay';

/** The user's places, and an overlay's own labels. */
export function useLabels(overlay: Overlay | undefined) {
  const places = usePlaces();
  return useMemo(() => [...placeLabels(places), ...(overlay?.labels ?? [])], [overlay, places]);
}
