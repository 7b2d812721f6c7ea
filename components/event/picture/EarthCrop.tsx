import { StyleSheet, View, type ViewProps } from 'react-native';
import { earthTile, POLAR_COLORS } from '@assets/earth/tiles';
import { type Crop, cropLayout } from './cropLayout';
import { PlacedImage } from './PlacedImage';

/** A still cut of the bundled Earth. `centre` is always in the middle, so children can be placed from it. */
export function EarthCrop({ centre, worldWidth, width, height, style, children, ...rest }: Crop & ViewProps) {
  const { tiles, southCap } = cropLayout({ centre, worldWidth, width, height });
  return (
    <View {...rest} style={[styles.crop, { width, height }, style]}>
      {southCap > 0 && <View style={[styles.southCap, { height: southCap }]} />}
      {tiles.map(({ z, x, y, frame }, index) => (
        <PlacedImage key={index} source={earthTile(z, x, y)} frame={frame} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Arctic sea continues the picture northwards, and stands in for tiles as they load.
  crop: { overflow: 'hidden', backgroundColor: POLAR_COLORS.north },
  southCap: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: POLAR_COLORS.south },
});
