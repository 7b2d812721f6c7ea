import { StyleSheet } from 'react-native';
import { Tappable } from '@components/ui/Tappable';
import { markerTestId, spokenMarker, type MapMarker } from '@lib/map/marker';
import { radius } from '@theme/tokens';
import { MarkerFace } from './MarkerFace';

export interface MarkerButtonProps {
  marker: MapMarker;
  selected: boolean;
  onPress: (marker: MapMarker) => void;
}

export function MarkerButton({ marker, selected, onPress }: MarkerButtonProps) {
  return (
    <Tappable
      testID={markerTestId(marker)}
      label={spokenMarker(marker)}
      onPress={() => onPress(marker)}
      style={styles.button}
    >
      <MarkerFace marker={marker} selected={selected} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radius.pill } });
