import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { memo, useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { stackOrder } from '@lib/map/marker';
import { leadersOf } from '@lib/map/overlay';
import { placeOf, type Size } from '@lib/map/viewport';
import { sameItems } from '@lib/util/memoize';
import { motion } from '@theme/tokens';
import type { MapProps } from '../contract';
import { DrawnOverlays } from '../DrawnOverlays';
import { ImageryCredit } from '../ImageryCredit';
import { MapLabels, type MapLabelsProps } from '../MapLabels';
import { MarkerButton, type MarkerButtonProps } from '../MarkerButton';
import { addAtlas, keepNamesClearOf } from './atlasLayers';
import { createEarthMap, viewOf, viewportOfMap, zoomOf } from './earthMap';
import { showOverlays } from './overlayLayers';

/** MapLibre keeps an empty element in place, and React draws the button inside it. */
const BrowserMarker = memo(function BrowserMarker({ map, ...button }: MarkerButtonProps & { map: LibreMap }) {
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

/**
 * Labels and leader lines follow every frame of a move, without the markers being drawn again. On the canvas, a line
 * would lag behind its marker.
 */
const BrowserLabels = memo(function BrowserLabels({
  map,
  size,
  ...drawn
}: MapLabelsProps & { map: LibreMap; size: Size }) {
  const [camera, setCamera] = useState(() => viewportOfMap(map, size));
  useEffect(() => map.on('move', () => setCamera(viewportOfMap(map, size))).unsubscribe, [map, size]);
  const leaders = useMemo(() => leadersOf(drawn.markers), [drawn.markers]);
  const viewport = { ...camera, ...size };
  return (
    <>
      {createPortal(<DrawnOverlays {...leaders} viewport={viewport} />, map.getCanvasContainer())}
      <MapLabels {...drawn} viewport={viewport} />
    </>
  );
});

/** Isolated, so that no marker rises above the credit. */
const FILL = { width: '100%', height: '100%', isolation: 'isolate' } as const;

export function BrowserMap({
  size,
  camera,
  markers,
  shapes,
  dots,
  labels,
  selectedId,
  onViewportChange,
  onUserMove,
  onMarkerPress,
  onMapPress,
}: MapProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap>();

  const create = useEffectEvent(() => createEarthMap(container.current!, camera));
  useEffect(() => {
    const created = create();
    void created.once('style.load', () => {
      addAtlas(created);
      setMap(created);
    });
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    const listeners = [
      map.on('move', () => onViewportChange(viewportOfMap(map, size))),
      map.on('movestart', ({ originalEvent }) => originalEvent && onUserMove()),
      map.on('wheel', onUserMove),
      map.on('click', ({ originalEvent }) => originalEvent.target === map.getCanvas() && onMapPress()),
    ];
    return () => listeners.forEach((listener) => listener.unsubscribe());
  }, [map, size, onViewportChange, onUserMove, onMapPress]);

  useEffect(() => void map?.resize().setMinZoom(zoomOf(size.width)), [map, size]);
  // MapLibre jumps instead when the system asks for reduced motion.
  useEffect(() => void map?.easeTo({ ...viewOf(camera), duration: motion.calm }), [map, camera]);
  useEffect(() => map && showOverlays(map, shapes, dots), [map, shapes, dots]);

  // A pan mostly gives the same markers in a new list, which is no reason to redraw the canvas.
  const [drawn, setDrawn] = useState(markers);
  if (!sameItems(drawn, markers)) setDrawn(markers);
  useEffect(
    () => map && keepNamesClearOf(map, [...drawn.map(placeOf), ...(labels ?? []).map(({ place }) => place)]),
    [map, drawn, labels],
  );

  return (
    <View testID="map-view" style={StyleSheet.absoluteFill}>
      <div ref={container} style={FILL} />
      {map &&
        markers.map((marker) => (
          <BrowserMarker
            key={marker.key}
            map={map}
            marker={marker}
            selected={marker.lead.id === selectedId}
            onPress={onMarkerPress}
          />
        ))}
      {map && <BrowserLabels map={map} size={size} labels={labels} markers={drawn} />}
      <ImageryCredit note="GeoNames · Natural Earth" />
    </View>
  );
}
