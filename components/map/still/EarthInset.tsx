import type { ReactNode } from 'react';
import { EarthCrop } from '@components/event/picture/EarthCrop';
import type { MapMarker } from '@lib/map/marker';
import { placeOf } from '@lib/map/viewport';
import type { InsetProps } from '../contract';
import { MarkerFace } from '../MarkerFace';
import { DrawnOverlays } from './DrawnOverlays';
import { Placed } from './Placed';

/** The world width beyond which the bundled picture turns soft. */
export const SHARPEST_EARTH = 7000;

interface Props extends InsetProps {
  drawMarker?: (marker: MapMarker) => ReactNode;
}

const drawFace = (marker: MapMarker) => <MarkerFace marker={marker} />;

export function EarthInset({ size, camera, markers, overlays, drawMarker = drawFace }: Props) {
  const viewport = { ...camera, ...size };
  return (
    <EarthCrop centre={placeOf(camera)} worldWidth={camera.worldWidth} {...size}>
      {overlays && <DrawnOverlays overlays={overlays} viewport={viewport} />}
      {markers.map((marker) => (
        <Placed key={marker.key} marker={marker} viewport={viewport}>
          {drawMarker(marker)}
        </Placed>
      ))}
    </EarthCrop>
  );
}
