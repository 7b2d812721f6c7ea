import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useLabels } from '@components/map/useLabels';
import { coastDots } from '@components/tsunami/coastLook';
import { useActiveFilter, useFilteredEvents } from '@hooks/useFilteredEvents';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { filterEvents } from '@lib/events/filter';
import type { LatLon } from '@lib/geo/distance';
import { cameraOn, cameraOnOverlay, cameraToReveal, cameraToSplit, openingCamera } from '@lib/map/camera';
import { dotsInView, spaceDots } from '@lib/map/dots';
import { markersInView, OVERDRAW, zoomStep } from '@lib/map/layout';
import { liveVersions, withOwnMarker, type MapMarker } from '@lib/map/marker';
import { overlayOf } from '@lib/map/overlay';
import { drift, type Camera, type Size, type Viewport } from '@lib/map/viewport';
import type { HazardEvent } from '@lib/model/event';
import { withDetails } from '@lib/sync/withDetails';
import { useHazards } from '@stores/hazards';
import { useSetting } from '@stores/settings';

/** The alerted coasts of every open tsunami that the filters let through. */
function useCoastDots(worldWidth: number) {
  const tsunamis = useHazards(({ catalog }) => catalog.groups.tsunami?.ranked);
  const shown = useSetting('enabledTypes').includes('tsunami');
  const filter = useActiveFilter();
  return useMemo(
    () =>
      filterEvents((shown && tsunamis) || [], filter).flatMap(({ status, messages }) =>
        status === 'open' ? spaceDots(coastDots(messages), worldWidth) : [],
      ),
    [tsunamis, shown, filter, worldWidth],
  );
}

const NOTHING: readonly HazardEvent[] = [];

/** The camera follows the worst events as they first arrive, until they all have or the user takes over. */
function useCamera(events: readonly HazardEvent[], size: Size) {
  const { loading } = useSyncStatus();
  const [chosen, moveCamera] = useState<Camera>();
  const { x, y, worldWidth } = useMemo(() => chosen ?? openingCamera(events, size), [chosen, events, size]);
  const camera = useMemo(() => chosen ?? { x, y, worldWidth }, [chosen, x, y, worldWidth]);
  if (!chosen && !loading && events.length > 0) moveCamera(camera);
  const holdCamera = useCallback(() => moveCamera((current) => current ?? camera), [camera]);
  return { camera, moveCamera, holdCamera };
}

/** Renderers report every frame of a move, but markers are only worked out again before the overdraw runs out. */
function useViewport(camera: Camera, size: Size) {
  const [reported, setReported] = useState<Viewport>();
  const viewport = useMemo(() => reported ?? { ...camera, ...size }, [reported, camera, size]);
  const onViewportChange = useCallback(
    (next: Viewport) => setReported((last) => (last && drift(last, next) < OVERDRAW / 2 ? last : next)),
    [],
  );
  return { viewport, onViewportChange };
}

export function useMapState(size: Size, closest: number) {
  const events = useFilteredEvents();
  const { camera, moveCamera, holdCamera } = useCamera(events, size);
  const { viewport, onViewportChange } = useViewport(camera, size);
  const inView = useMemo(() => markersInView(events, viewport), [events, viewport]);
  const dots = useCoastDots(zoomStep(viewport.worldWidth));

  const [picked, pick] = useState(NOTHING);
  const selection = useMemo(() => liveVersions(picked, events), [picked, events]);
  if (picked.length > 0 && selection.length === 0) pick(NOTHING);
  const clearSelection = useCallback(() => pick(NOTHING), []);
  const selected = selection.length === 1 ? selection[0] : undefined;
  const markers = useMemo(() => withOwnMarker(selected, inView), [selected, inView]);
  // Listed events lack the details that are downloaded on demand.
  const detailed = useHazards(({ details }) => selected && withDetails(selected, details));
  const overlay = detailed && overlayOf(detailed);
  const labels = useLabels(overlay?.isMapped ? overlay : undefined);

  // An event's shapes may arrive after it is selected. They are framed once, unless the user has moved on.
  const [awaitsFrame, setAwaitsFrame] = useState(false);
  const framed = awaitsFrame && detailed && cameraOnOverlay(detailed, size, closest);
  if (framed) {
    setAwaitsFrame(false);
    moveCamera(framed);
  }
  const onUserMove = useCallback(() => {
    setAwaitsFrame(false);
    holdCamera();
  }, [holdCamera]);

  // Read through a ref, so that a pan does not redraw every marker for the sake of its handler.
  const latestViewport = useRef(viewport);
  useLayoutEffect(() => {
    latestViewport.current = viewport;
  }, [viewport]);

  const onMarkerPress = useCallback(
    (marker: MapMarker) => {
      const closer = cameraToSplit(marker, events, latestViewport.current, closest);
      pick(closer ? NOTHING : marker.members);
      setAwaitsFrame(true);
      const next = closer ?? cameraToReveal(marker, latestViewport.current);
      if (next) moveCamera(next);
      else holdCamera();
    },
    [events, closest, moveCamera, holdCamera],
  );

  return {
    map: {
      camera,
      markers,
      shapes: overlay?.shapes,
      dots,
      labels,
      selectedId: selected?.id,
      onViewportChange,
      onUserMove,
      onMarkerPress,
      onMapPress: clearSelection,
    },
    coastDots: dotsInView(dots, viewport),
    isEmpty: events.length === 0,
    /** One event for the preview card, or the members of a cluster that cannot split. */
    selection,
    selected,
    clearSelection,
    goTo(place: LatLon) {
      setAwaitsFrame(false);
      moveCamera(cameraOn(place, latestViewport.current));
    },
  };
}
