import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AccessibilityInfo, PixelRatio, Platform, StyleSheet } from 'react-native';
import { markerImages } from '@assets/markers/images';
import type { MapProps } from '@components/map/contract';
import { MiniMap } from '@components/map/MiniMap';
import { mapRenderer } from '@components/map/renderer';
import { markerAt } from '@lib/map/marker';
import { overlayOf } from '@lib/map/overlay';
import { pointOf } from '@lib/map/viewport';
import { monitor } from '@platform/monitor';
import { box, DATE_LINE_CYCLONE, eventAt, PHONE, viewOf } from '../../lib/map/worlds';
import MapView, { maps, Polygon, Polyline } from '../../mocks/maps';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('@lib/map/atlas', () => {
  throw new Error('A phone’s map must not bring in the browser’s borders and names.');
});

const HIDDEN = { includeHiddenElements: true };
const quake = eventAt(52, 160, 88, { title: 'M 8.8 · Kamchatka', magnitude: 8.8 });
const ended = Array.from({ length: 41 }, () => eventAt(45, 150, 65, { status: 'closed' }));
const markers = [markerAt(pointOf(quake), quake), markerAt(pointOf(ended[0]!), ended[0]!, ended)];

function setKey(present: boolean) {
  Constants.expoConfig!.extra = { googleMaps: { android: present, ios: present } };
}

const Tab = createBottomTabNavigator();
const tabs = createNavigationContainerRef();
const goTo = (tab) => act(() => tabs.navigate(tab));

const InTab = ({ children }) => (
  <NavigationContainer ref={tabs}>
    <Tab.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map">{() => children}</Tab.Screen>
      <Tab.Screen name="Other">{() => null}</Tab.Screen>
    </Tab.Navigator>
  </NavigationContainer>
);

beforeEach(() => void (maps.areSlow = false));

function showMap(wrapper = NavigationContainer) {
  const { Map } = mapRenderer();
  const on = { onViewportChange: jest.fn(), onUserMove: jest.fn(), onMarkerPress: jest.fn(), onMapPress: jest.fn() };
  const props = { size: PHONE, camera: viewOf(quake, 1500), markers, ...on };
  render(<Map {...props} />, { wrapper });
  return { ...on, change: (changes: Partial<MapProps>) => screen.rerender(<Map {...props} {...changes} />) };
}

describe('with a Google Maps key', () => {
  beforeEach(() => {
    setKey(true);
    maps.animateToRegion.mockClear();
  });

  test('markers are bundled images on the hybrid view', () => {
    showMap();
    expect(screen.getByTestId('map-view').props).toMatchObject({ provider: 'google', mapType: 'hybrid' });
    expect(screen.getByTestId('map-marker').props).toMatchObject({
      image: markerImages.event_earthquake_extreme,
      coordinate: { latitude: expect.closeTo(52), longitude: expect.closeTo(160) },
      opacity: 1,
    });
    expect(screen.getByTestId('map-cluster').props).toMatchObject({
      image: markerImages.cluster_earthquake_severe,
      opacity: 0.55,
    });
    expect(screen.getByTestId('map-count').props).toMatchObject({
      image: markerImages.count_25,
      coordinate: screen.getByTestId('map-cluster').props.coordinate,
    });
  });

  test('markers are named while a screen reader runs, and otherwise open no bubble', () => {
    showMap();
    const named = () => screen.queryAllByLabelText(/^M 8.8 · Kamchatka, .*Extreme 88, reported by USGS$|^41 events/);
    expect(named().length).toBe(0);
    const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
      ([name]) => name === 'screenReaderChanged',
    );
    act(() => listener(true));
    expect(named().map(({ props }) => props.testID)).toEqual(['map-marker', 'map-cluster', 'map-count']);
  });

  test('a marker stays on the map when its score changes', () => {
    showMap().change({ markers: [{ ...markers[0], lead: { ...quake, severityScore: 95 } }] });
    expect(screen.getByTestId('map-marker')).toBeOnTheScreen();
  });

  test.each([
    ['before it was ever ready', ['Other', 'Map']],
    ['and got ready only while hidden', ['Other', 'ready', 'Map']],
    ['again before it had come back', ['ready', 'Other', 'Map', 'Other', 'Map']],
  ])('a map that was left %s has its markers', (_, steps) => {
    maps.areSlow = true;
    showMap(InTab);
    for (const step of [...steps, 'ready']) {
      if (step === 'ready') act(() => screen.queryByTestId('map-view', HIDDEN)?.props.onMapReady());
      else goTo(step);
    }
    expect(screen.getByTestId('map-marker')).toBeOnTheScreen();
  });

  test('a map that was ready stays where the user left it through a change of tab', () => {
    showMap(InTab);
    for (const tab of ['Other', 'Map', 'Other', 'Map']) goTo(tab);
    expect(maps.animateToRegion).toHaveBeenCalledTimes(1);
  });

  test('a view of most of the world keeps its centre, and narrows to what the map can show', () => {
    const { change, onViewportChange } = showMap();
    change({ size: { width: 1024, height: 768 }, camera: viewOf({ lat: 0, lon: -150 }, 1400) });
    const [{ longitude, longitudeDelta }] = maps.animateToRegion.mock.lastCall;
    expect([longitude, longitudeDelta].map(Math.round)).toEqual([-150, Platform.OS === 'ios' ? 180 : 263]);
    expect(onViewportChange.mock.lastCall[0].worldWidth).toBeCloseTo((360 * 1024) / longitudeDelta);
  });

  test('a marker that was moved aside has a line to its spot, which follows it through a zoom', () => {
    const { change } = showMap();
    for (const lon of [170, 165]) {
      change({ markers: [{ ...markerAt(pointOf({ lat: 52, lon }), quake), spot: pointOf(quake) }] });
      const { coordinates } = screen.getByTestId('map-polyline').props;
      expect(coordinates.map(({ longitude }) => longitude)).toEqual([expect.closeTo(lon), expect.closeTo(160)]);
    }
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
    maps.areSlow = true;
    const { change } = showMap();
    const camera = viewOf({ lat: 0, lon: -70 }, 3900);
    change({ camera });
    expect(maps.animateToRegion).not.toHaveBeenCalled();
    fireEvent(screen.getByTestId('map-view'), 'mapReady');
    change({ camera, markers: [], size: { width: 780, height: 390 } });
    expect(maps.animateToRegion.mock.calls).toEqual([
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

  describe('shapes', () => {
    const drawn = () => screen.getAllByTestId(/^map-poly/, HIDDEN).map(({ props }) => props);
    const { shapes, labels } = overlayOf(DATE_LINE_CYCLONE);

    test('follow a change of outline or colour, and stay stacked in order', () => {
      const flood = (score: number, west: number) =>
        overlayOf(
          eventAt(5, 5, score, {
            type: 'flood',
            footprint: { polygons: [box(west, 0, 9, 9)], holes: [box(4, 4, 6, 6)] },
          }),
        );
      const { change } = showMap();
      for (const [score, west, color] of [
        [45, 0, '#FBBF24'],
        [45, 1, '#FBBF24'],
        [90, 1, '#DC2626'],
      ]) {
        change({ shapes: flood(score, west).shapes });
        const [area] = drawn();
        expect([area.coordinates[0].longitude, area.fillColor.slice(0, 7)]).toEqual([west, color]);
        expect(drawn().map(({ layer }) => layer - area.layer)).toEqual([0, 1, 2]);
      }
    });

    test.each([true, false])('have dashes of a few points, with a key: %s', (hasKey) => {
      setKey(hasKey || Platform.OS === 'android');
      showMap().change({ shapes });
      const [dash] = drawn().find(({ lineDashPattern }) => lineDashPattern).lineDashPattern;
      const metresPerPoint = (40_030_000 * Math.cos(Math.PI / 6)) / 1500;
      expect(dash / (Platform.OS === 'android' ? PixelRatio.get() : hasKey ? metresPerPoint : 1)).toBeCloseTo(4, 0);
    });

    test('stay put through a deep zoom, during which their labels are hidden', () => {
      showMap().change({ shapes, labels });
      const [before] = drawn();
      const { lat, lon } = labels[0].place;
      const region = { latitude: lat, longitude: lon, latitudeDelta: 0.002, longitudeDelta: 0.001 };
      fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', region);
      expect(screen.getByText('Sat', HIDDEN)).toBeOnTheScreen();
      expect(drawn()[0].layer).toBe(before.layer);
      fireEvent(screen.getByTestId('map-view'), 'regionChange', region);
      expect(screen.queryByText('Sat', HIDDEN)).toBeNull();
    });

    const along = (...lons: number[]) => lons.map((longitude, latitude) => ({ latitude, longitude }));
    test.each([
      [/reaches 180/, Polygon, { coordinates: along(170, 190, 175) }],
      [/crosses 180/, Polyline, { coordinates: along(170, -170) }],
      [/holes/, Polygon, { coordinates: along(0, 9, 0), holes: [along(1, 2, 1)] }],
      [/dashed/, Polygon, { coordinates: along(0, 9, 0), lineDashPattern: [4, 4] }],
      [/dashes/, Polyline, { coordinates: along(0, 9), lineDashPattern: [4, 4] }],
    ])('that a phone would get wrong are refused: %s', (fault, Part, props) => {
      expect(() =>
        render(
          <MapView provider="google">
            <Part {...props} />
          </MapView>,
        ),
      ).toThrow(fault);
    });
  });

  test("the inset names the user's places on what the map shows, and tells the map nothing of them", async () => {
    render(<MiniMap event={DATE_LINE_CYCLONE} />);
    const inset = () => screen.getByTestId('inset-view', HIDDEN);
    const { region } = inset().props;
    await act(() =>
      monitor.changeSettings({ units: 'imperial', savedPlaces: [{ name: 'Midway', lat: 28.2, lon: -177.4 }] }),
    );
    expect(screen.getByText('Midway', HIDDEN)).toBeOnTheScreen();
    expect(inset()).not.toHaveTextContent(/Midway/);
    expect(inset().props).toMatchObject({ region, liteMode: false });
    expect(screen.getByTestId('map-key')).toHaveTextContent('3775 mphOutline: where the centre may go');

    fireEvent(inset(), 'regionChangeComplete', {
      latitude: 28.2,
      longitude: -177.4,
      latitudeDelta: 1,
      longitudeDelta: 4,
    });
    const { top, height } = StyleSheet.flatten(screen.getByTestId('map-place', HIDDEN).props.style);
    expect(top + height / 2).toBeCloseTo(108, 0);
  });

  test("an inset of a whole ocean is not left to Google's map on iOS", () => {
    render(
      <MiniMap event={quake} dots={[100, -70].map((lon) => ({ severity: 'severe', centre: { lat: -30, lon } }))} />,
    );
    expect(screen.queryAllByTestId('inset-view', HIDDEN)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  });

  test('the inset shows the impact circle and coast dots, and cannot be moved', () => {
    render(<MiniMap event={quake} dots={[{ severity: 'severe', centre: { lat: 43, lon: 145 } }]} />);
    expect(screen.getByTestId('map-polygon', HIDDEN).props.coordinates[0].latitude).toBeCloseTo(52 + 398 / 111.2, 1);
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

test('every kind of marker, with leader lines and labels, shows on Apple’s map as on Android’s', () => {
  setKey(Platform.OS === 'android');
  showMap().change({
    markers: [
      { ...markers[0], spot: pointOf({ lat: 50, lon: 158 }) },
      markers[1],
      { ...markers[1], key: 'fires', kind: 'hotspot' },
    ],
    dots: [{ severity: 'minor', centre: { lat: 43, lon: 145 } }],
    labels: [{ kind: 'place', text: 'Home', place: { lat: 60, lon: 170 } }],
    selectedId: quake.id,
  });
  const seen = screen.getAllByTestId(/^map-(marker|cluster|count|selection|dot)$/).map(({ props }) => props.image);
  expect(seen).toEqual(
    [
      'dot_minor',
      'dot_extreme',
      'event_earthquake_extreme',
      'selection_extreme',
      'cluster_earthquake_severe',
      'count_25',
      'hotspot_severe_25',
    ].map((name) => markerImages[name]),
  );
  expect(screen.getByTestId('map-polyline')).toBeOnTheScreen();
  expect(screen.getByText('Home', HIDDEN)).toBeOnTheScreen();
});
