import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { markerImages } from '@assets/markers/images';
import type { MapProps } from '@components/map/contract';
import { MiniMap } from '@components/map/MiniMap';
import { mapRenderer } from '@components/map/renderer';
import { markerAt } from '@lib/map/marker';
import { pointOf } from '@lib/map/viewport';
import { eventAt, PHONE, viewOf } from '../../lib/map/worlds';
import { mapHandle } from '../../mocks/maps';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const HIDDEN = { includeHiddenElements: true };
const quake = eventAt(52, 160, 88, { title: 'M 8.8 · Kamchatka', magnitude: 8.8 });
const ended = Array.from({ length: 41 }, () => eventAt(45, 150, 65, { status: 'closed' }));
const markers = [markerAt(pointOf(quake), quake), markerAt(pointOf(ended[0]!), ended[0]!, ended)];

function setKey(present: boolean) {
  Constants.expoConfig!.extra = { googleMaps: { android: present, ios: present } };
}

function showMap() {
  const { Map } = mapRenderer();
  const on = { onViewportChange: jest.fn(), onUserMove: jest.fn(), onMarkerPress: jest.fn(), onMapPress: jest.fn() };
  const props = { size: PHONE, camera: viewOf(quake, 1500), markers, ...on };
  render(<Map {...props} />);
  return { ...on, change: (changes: Partial<MapProps>) => screen.rerender(<Map {...props} {...changes} />) };
}

describe('with a Google Maps key', () => {
  beforeEach(() => {
    setKey(true);
    mapHandle.animateToRegion.mockClear();
  });

  test('markers are labelled bundled images on the hybrid view', () => {
    showMap();
    expect(screen.getByTestId('map-view').props).toMatchObject({ provider: 'google', mapType: 'hybrid' });
    expect(screen.getByLabelText(/^M 8.8 · Kamchatka, .*Extreme 88, reported by USGS$/).props).toMatchObject({
      testID: 'map-marker',
      image: markerImages.earthquake_extreme,
      coordinate: { latitude: expect.closeTo(52), longitude: expect.closeTo(160) },
      opacity: 1,
    });
    expect(screen.getByTestId('map-cluster').props).toMatchObject({
      image: markerImages.cluster_severe_25,
      opacity: 0.55,
    });
  });

  test('a marker stops being redrawn, which iOS can only be told after it has mounted', () => {
    jest.useFakeTimers();
    showMap();
    const isRedrawn = () => screen.getByTestId('map-marker').props.tracksViewChanges;
    expect(isRedrawn()).toBe(Platform.OS === 'ios');
    act(() => jest.runOnlyPendingTimers());
    expect(isRedrawn()).toBe(false);
    jest.useRealTimers();
  });

  test('a tap on a marker is not also a tap on the map', () => {
    const { onMarkerPress, onMapPress } = showMap();
    fireEvent.press(screen.getByTestId('map-marker'));
    fireEvent.press(screen.getByTestId('map-view'), { nativeEvent: { action: 'marker-press' } });
    expect(onMarkerPress).toHaveBeenCalledWith(markers[0]);
    expect(onMapPress).not.toHaveBeenCalled();
    fireEvent.press(screen.getByTestId('map-view'), { nativeEvent: {} });
    expect(onMapPress).toHaveBeenCalledTimes(1);
  });

  test('the camera waits for the map, and moves only when it is asked to', () => {
    const { change } = showMap();
    const camera = viewOf({ lat: 0, lon: -70 }, 3900);
    change({ camera });
    expect(mapHandle.animateToRegion).not.toHaveBeenCalled();
    fireEvent(screen.getByTestId('map-view'), 'mapReady');
    change({ camera, markers: [], size: { width: 780, height: 390 } });
    expect(mapHandle.animateToRegion.mock.calls).toEqual([
      [expect.objectContaining({ longitude: expect.closeTo(-70), longitudeDelta: 36 }), 280],
    ]);
  });

  test('a view across 180° is reported at its true zoom', () => {
    const { onViewportChange } = showMap();
    fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', {
      latitude: 0,
      longitude: 180,
      latitudeDelta: 60,
      longitudeDelta: -324,
    });
    expect(onViewportChange).toHaveBeenCalledWith({ ...PHONE, x: 1, y: expect.closeTo(0.5), worldWidth: 3900 });
  });

  test('the inset shows the impact circle and further overlays, and cannot be moved', () => {
    render(<MiniMap event={quake} overlays={[{ kind: 'dot', severity: 'severe', centre: { lat: 43, lon: 145 } }]} />);
    expect(screen.getByTestId('map-circle', HIDDEN).props.radius).toBeCloseTo(398_000, -3);
    expect(screen.getByTestId('map-dot', HIDDEN).props.image).toBe(markerImages.dot_severe);
    expect(screen.getByTestId('inset-view', HIDDEN).props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });
});

test('without a key, iOS shows its own map and Android a still Earth, both with markers to tap', () => {
  setKey(false);
  const { onMarkerPress } = showMap();
  const maps = screen.queryAllByTestId('map-view').map(({ props }) => [props.provider, props.mapType]);
  expect(maps).toEqual(Platform.OS === 'ios' ? [[undefined, 'hybrid']] : []);
  expect(screen.queryAllByText(/Google Maps key/)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  fireEvent.press(screen.getByTestId('map-cluster'));
  expect(onMarkerPress).toHaveBeenCalledWith(markers[1]);
});

test('without a key, the inset mounts no map on Android', () => {
  setKey(false);
  render(<MiniMap event={quake} />);
  expect(screen.getByLabelText('Satellite map of M 8.8 · Kamchatka')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('inset-view', HIDDEN)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
