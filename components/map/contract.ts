import type { ComponentType } from 'react';
import type { Dot } from '@lib/map/dots';
import type { Box, Label } from '@lib/map/labels';
import type { MapMarker } from '@lib/map/marker';
import type { Shape } from '@lib/map/overlay';
import type { Camera, Size, Viewport } from '@lib/map/viewport';

export interface InsetProps {
  size: Size;
  /** The map goes there whenever this is a new object, and is free to be moved in between. */
  camera: Camera;
  markers: readonly MapMarker[];
  shapes?: readonly Shape[];
  dots?: readonly Dot[];
  labels?: readonly Label[];
  /** Where something lies over the map, which labels keep clear of. */
  covered?: readonly Box[];
}

export interface MapProps extends InsetProps {
  selectedId?: string;
  /** Called all through a move, whoever began it. */
  onViewportChange: (viewport: Viewport) => void;
  onUserMove: () => void;
  onMarkerPress: (marker: MapMarker) => void;
  onMapPress: () => void;
}

export interface Renderer {
  Map: ComponentType<MapProps>;
  Inset: ComponentType<InsetProps>;
  /** The greatest world width worth zooming to, given the imagery. */
  closest: { map: number; inset: number };
}
