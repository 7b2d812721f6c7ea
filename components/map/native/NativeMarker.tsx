import { memo } from 'react';
import { bucketOf, isDimmed, markerTestId, spokenMarker, stackOrder, type MapMarker } from '@lib/map/marker';
import { placeOf } from '@lib/map/viewport';
import { markerLook } from '../look';
import { ImageMarker } from './ImageMarker';

const imageOf = ({ kind, lead, members }: MapMarker) =>
  kind === 'event'
    ? (`${lead.type}_${lead.severity}` as const)
    : (`${kind}_${lead.severity}_${bucketOf(members.length)}` as const);

interface Props {
  marker: MapMarker;
  selected: boolean;
  onPress?: (marker: MapMarker) => void;
}

export const NativeMarker = memo(function NativeMarker({ marker, selected, onPress }: Props) {
  const shared = { place: placeOf(marker), stopPropagation: true, onPress: () => onPress?.(marker) };
  return (
    <>
      <ImageMarker
        {...shared}
        testID={onPress ? markerTestId(marker) : 'inset-marker'}
        accessibilityRole="button"
        accessibilityLabel={spokenMarker(marker)}
        image={imageOf(marker)}
        opacity={isDimmed(marker) ? markerLook.dimmedOpacity : 1}
        zIndex={stackOrder(marker)}
      />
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
