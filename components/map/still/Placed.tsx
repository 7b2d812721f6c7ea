import type { ReactNode } from 'react';
import { View } from 'react-native';
import { stackOrder, type MapMarker } from '@lib/map/marker';
import { onScreen, type Viewport } from '@lib/map/viewport';
import { TOUCH_TARGET } from '@theme/tokens';

/** Centres a touch target on a marker's place in a still picture. */
export function Placed({ marker, viewport, children }: { marker: MapMarker; viewport: Viewport; children: ReactNode }) {
  const { x, y } = onScreen(marker, viewport);
  const corner = { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 };
  return <View style={{ position: 'absolute', zIndex: stackOrder(marker), ...corner }}>{children}</View>;
}
