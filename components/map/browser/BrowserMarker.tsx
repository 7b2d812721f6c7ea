import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { memo, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { stackOrder } from '@lib/map/marker';
import { placeOf } from '@lib/map/viewport';
import { MarkerButton, type MarkerButtonProps } from '../MarkerButton';

/** MapLibre keeps an empty element in place, and React draws the button inside it. */
export const BrowserMarker = memo(function BrowserMarker({ map, ...button }: MarkerButtonProps & { map: LibreMap }) {
  const { marker } = button;
  const [holder] = useState(() => new Marker({ element: document.createElement('div') }));

  useLayoutEffect(() => {
    holder.setLngLat(placeOf(marker));
    holder.getElement().style.setProperty('z-index', `${stackOrder(marker)}`);
  }, [holder, marker]);

  useLayoutEffect(() => {
    // MapLibre would announce the holder as a second button around ours.
    const element = holder.addTo(map).getElement();
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void holder.remove();
  }, [holder, map]);

  return createPortal(<MarkerButton {...button} />, holder.getElement());
});
