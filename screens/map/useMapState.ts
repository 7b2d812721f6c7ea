import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useLabels } from '@components/map/useLabels';
import { coastDots } from '@components/tsunami/coastLook';
import { useActiveFilter, useFilteredEvents } from '@hooks/useFilteredEvents';
import { useTabEvents } from '@hooks/useWhileShown';
import { filterEvents, isFiltering } from '@lib/events/filter';
import type { LatLon } from '@lib/geo/distance';
import {
  cameraOn,
  cameraOnOverlay,
  cameraToReveal,
  cameraToSplit,
  clearOfGround,
  openingCamera,
} from '@lib/map/camera';
import { dotsInView, spaceDots } from '@lib/map/dots';
import { eventsInView } from '@lib/map/eventIndex';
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

/**
 * Until the user takes over, the camera depends on nothing but the events as they now stand, so the order in which
 * they arrived leaves no trace.
 */
function useCamera(events: readonly HazardEvent[], size: Size) {
  const [chosen, moveCamera] = useState<Camera>();
  const { x, y, worldWidth } = useMemo(() => chosen ?? openingCamera(events, size), [chosen, events, size]);
  const camera = useMemo(() => chosen ?? { x, y, worldWidth }, [chosen, x, y, worldWidth]);
  const holdCamera = useCallback(() => moveCamera((current) => current ?? camera), [camera]);
  return { camera, moveCamera, holdCamera };
}

/** A map that has reported no move for this long has come to rest. */
const REST_MS = 150;

/**
 * Renderers report every frame of a move. Markers follow `viewport`, which changes only before the overdraw runs out,
 * and counts follow `resting`.
 */
function useViewport(camera: Camera, size: Size) {
  const asked = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  const [viewport = asked, setViewport] = useState<Viewport>();
  const [resting = asked, setResting] = useState<Viewport>();
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(restTimer.current), []);
  const onViewportChange = useCallback((next: Viewport) => {
    setViewport((last) => (last && drift(last, next) < OVERDRAW / 2 ? last : next));
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => {
      setViewport(next);
      setResting(next);
    }, REST_MS);
  }, []);
  return { viewport, resting, onViewportChange };
}

export function useMapState(size: Size, closest: number) {
  const allEvents = useTabEvents();
  const events = useFilteredEvents();
  const filter = useActiveFilter();
  const { camera, moveCamera, holdCamera } = useCamera(allEvents, size);
  const { viewport, resting, onViewportChange } = useViewport(camera, size);
  const inView = useMemo(() => eventsInView(allEvents, resting), [allEvents, resting]);
  const noMatchInView = useMemo(
    () => isFiltering(filter) && filterEvents(inView, filter).length === 0,
    [inView, filter],
  );
  const laidOut = useMemo(() => markersInView(events, viewport), [events, viewport]);
  const worldWidth = zoomStep(viewport.worldWidth);
  const dots = useCoastDots(worldWidth);

  const [picked, pick] = useState(NOTHING);
  const selection = useMemo(() => liveVersions(picked, events), [picked, events]);
  if (picked.length > 0 && selection.length === 0) pick(NOTHING);
  const clearSelection = useCallback(() => pick(NOTHING), []);
  const selected = selection.length === 1 ? selection[0] : undefined;
  // Listed events lack the details that are downloaded on demand.
  const detailed = useHazards(({ details }) => selected && withDetails(selected, details));
  const overlay = detailed && overlayOf(detailed);
  const labels = useLabels(overlay);
  const markers = useMemo(
    () =>
      withOwnMarker(selected, laidOut).map((marker) =>
        overlay && marker.lead === selected ? clearOfGround(marker, overlay, worldWidth) : marker,
      ),
    [selected, laidOut, overlay, worldWidth],
  );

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

  const go = useCallback(
    (to: Camera) => {
      setAwaitsFrame(false);
      moveCamera(to);
    },
    [moveCamera],
  );
  const goTo = useCallback((place: LatLon) => go(cameraOn(place, latestViewport.current)), [go]);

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
    /** Whatever the filter. */
    inView,
    /** How many events pass the filter, where all of them are out of view. */
    elsewhere: noMatchInView ? events.length : 0,
    /** One event for the preview card, or the members of a cluster that cannot split. */
    selection,
    selected,
    clearSelection,
    goTo,
    goToEvents: () => go(openingCamera(events, size)),
  };
}
