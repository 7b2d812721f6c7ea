import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapRenderer } from '@components/map/renderer';
import { needsKey, ShapeKey } from '@components/map/ShapeKey';
import { useMeasuredSize } from '@components/map/useMeasuredSize';
import { CoastKey } from '@components/tsunami/coastLook';
import { Button } from '@components/ui/Button';
import { IconButton } from '@components/ui/IconButton';
import { useEventDetails } from '@hooks/useEventDetails';
import { useTightFit } from '@hooks/useTightFit';
import type { LatLon } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { counted } from '@lib/util/text';
import { locate, useHere } from '@stores/places';
import { useSetting } from '@stores/settings';
import { colors, column, radius, space } from '@theme/tokens';
import { AlertPrompt } from './map/AlertPrompt';
import { EmptyMap } from './map/EmptyMap';
import { Legend } from './map/Legend';
import { Selection } from './map/Selection';
import { glass } from './map/styles';
import { TopControls } from './map/TopControls';
import { useMapState } from './map/useMapState';

const LocateButton = memo(function LocateButton({ onLocated }: { onLocated: (place: LatLon) => void }) {
  const navigation = useNavigation();
  const here = useHere();
  const [busy, setBusy] = useState(false);

  async function goHere() {
    setBusy(true);
    const place = here ?? (await locate({ ask: true }));
    setBusy(false);
    if (place) onLocated(place);
    else navigation.navigate('PlacePicker', { purpose: 'here' });
  }
  return <IconButton look="accent" icon="my-location" label="Go to where I am" busy={busy} onPress={goHere} />;
});

/** Contours and outlines are downloaded only once an event is looked at. */
function DetailsLoader({ event }: { event: HazardEvent }) {
  useEventDetails(event);
  return null;
}

/** Left clear for the map maker's logo and the imagery credit. */
const CREDIT_HEIGHT = 32;

export function MapScreen() {
  const { Map, closest } = mapRenderer();
  const { size, onLayout } = useMeasuredSize();
  const { map, coastDots, isEmpty, inView, elsewhere, selection, selected, clearSelection, goTo, goToEvents } =
    useMapState(size, closest.map);
  const { short, cramped } = useTightFit();
  const offersAlerts = !useSetting('alertOfferAnswered');
  // A short screen has room for one thing at the bottom, if any map is to be seen.
  const showsTools = short ? !isEmpty && !offersAlerts && selection.length === 0 : selection.length <= 1;
  const showsPrompt = selection.length === 0 && !(short && isEmpty);
  // With large text as well, a preview is all that there is room for.
  const previewOnly = short && cramped && selection.length > 0;
  // It takes the legend's place, as the two give the same colours different meanings.
  const shapeKey = !previewOnly && map.shapes && needsKey(map.shapes) && (
    <ShapeKey shapes={map.shapes} style={styles.key} />
  );
  return (
    <View testID="map-screen" onLayout={onLayout} style={styles.screen}>
      {/* The controls come first, so that a keyboard reaches them without passing every marker. */}
      <View style={styles.controls}>
        <TopControls barOnly={previewOnly} />
        <View style={styles.bottom}>
          {elsewhere > 0 && selection.length === 0 && (
            <Button
              title={`Go to ${counted(elsewhere, 'event')} elsewhere`}
              icon="arrow-forward"
              onPress={goToEvents}
              style={styles.offer}
            />
          )}
          {showsTools && <CoastKey dots={coastDots} />}
          {showsTools ? (
            <View style={styles.tools}>
              {shapeKey || <Legend inView={inView} />}
              <LocateButton onLocated={goTo} />
            </View>
          ) : (
            shapeKey
          )}
          {isEmpty ? <EmptyMap /> : <Selection events={selection} onClose={clearSelection} />}
          {showsPrompt && <AlertPrompt />}
        </View>
      </View>
      <Map size={size} {...map} />
      {selected && <DetailsLoader event={selected} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  controls: { flex: 1, zIndex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  bottom: {
    ...column,
    flexShrink: 1,
    gap: 10,
    paddingHorizontal: space.lg,
    paddingBottom: CREDIT_HEIGHT,
    pointerEvents: 'box-none',
  },
  offer: { alignSelf: 'center', maxWidth: '100%' },
  key: {
    ...glass,
    alignSelf: 'flex-start',
    flexShrink: 1,
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.row,
  },
  tools: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
