import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EarthCrop } from '@components/event/picture/EarthCrop';
import { stackOrder, type MapMarker } from '@lib/map/marker';
import { leadersOf } from '@lib/map/overlay';
import { onScreen, placeOf, type Viewport } from '@lib/map/viewport';
import { TOUCH_TARGET } from '@theme/tokens';
import type { InsetProps } from '../contract';
import { DrawnOverlays } from '../DrawnOverlays';
import { MapLabels } from '../MapLabels';
import { MarkerFace } from '../MarkerFace';

/** Centres a touch target on a marker's place in a still picture. */
export function Placed({ marker, viewport, children }: { marker: MapMarker; viewport: Viewport; children: ReactNode }) {
  const { x, y } = onScreen(marker, viewport);
  const corner = { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 };
  return <View style={{ position: 'absolute', zIndex: stackOrder(marker), ...corner }}>{children}</View>;
}

/** The world width beyond which the bundled picture turns soft. */
export const SHARPEST_EARTH = 7000;

interface Props extends InsetProps {
  drawMarker?: (marker: MapMarker) => ReactNode;
}

const drawFace = (marker: MapMarker) => <MarkerFace marker={marker} />;

export function EarthInset({ size, camera, markers, shapes, dots, labels, covered, drawMarker = drawFace }: Props) {
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  return (
    <EarthCrop centre={placeOf(camera)} worldWidth={camera.worldWidth} {...size}>
      <DrawnOverlays shapes={shapes} dots={dots} viewport={viewport} />
      {markers.some(({ spot }) => spot) && <DrawnOverlays {...leadersOf(markers)} viewport={viewport} />}
      {markers.map((marker) => (
        <Placed key={marker.key} marker={marker} viewport={viewport}>
          {drawMarker(marker)}
        </Placed>
      ))}
      <MapLabels labels={labels} markers={markers} covered={covered} viewport={viewport} />
    </EarthCrop>
  );
}
