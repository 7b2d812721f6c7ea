import { memo } from 'react';
import { glyphKindOf } from '@lib/events/weatherKind';
import { bucketOf, isDimmed, markerTestId, spokenMarker, stackOrder, type MapMarker } from '@lib/map/marker';
import { leadersOf } from '@lib/map/overlay';
import { placeOf } from '@lib/map/viewport';
import { markerLook } from '../look';
import { ImageMarker } from './ImageMarker';
import { NativeDots, NativeShapes } from './NativeOverlays';

const imageOf = ({ kind, lead, members }: MapMarker) =>
  kind === 'hotspot'
    ? (`hotspot_${lead.severity}_${bucketOf(members.length)}` as const)
    : (`${kind}_${glyphKindOf(lead)}_${lead.severity}` as const);

interface Props {
  marker: MapMarker;
  selected: boolean;
  /** A phone's map speaks only a marker's title, which also opens a bubble, so it is for screen readers alone. */
  titled?: boolean;
  onPress?: (marker: MapMarker) => void;
}

export const NativeMarker = memo(function NativeMarker({ marker, selected, titled, onPress }: Props) {
  const title = titled ? spokenMarker(marker) : undefined;
  // A finger meets whichever image lies on top, so each answers for the marker.
  const shared = { place: placeOf(marker), title, stopPropagation: true, onPress: () => onPress?.(marker) };
  const opacity = isDimmed(marker) ? markerLook.dimmedOpacity : 1;
  const leader = marker.spot && leadersOf([marker]);
  return (
    <>
      {leader && <NativeShapes shapes={leader.shapes} />}
      {leader && <NativeDots dots={leader.dots} />}
      <ImageMarker
        {...shared}
        testID={onPress ? markerTestId(marker) : 'inset-marker'}
        image={imageOf(marker)}
        opacity={opacity}
        zIndex={stackOrder(marker)}
      />
      {/* An image of its own, or every glyph in every band would need one for each count. */}
      {marker.kind === 'cluster' && (
        <ImageMarker
          {...shared}
          testID="map-count"
          image={`count_${bucketOf(marker.members.length)}`}
          opacity={opacity}
          zIndex={stackOrder(marker) + 1}
        />
      )}
      {selected && (
        <ImageMarker
          {...shared}
          testID="map-selection"
          image={`selection_${marker.lead.severity}`}
          zIndex={stackOrder(marker) + 1}
        />
      )}
    </>
  );
});
