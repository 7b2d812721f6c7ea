import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { earthTile, POLAR_COLORS } from '@assets/earth/tiles';
import { type Crop, cropLayout } from './cropLayout';

/** A still cut of the bundled Earth. `centre` is always in the middle, so children can be placed from it. */
export function EarthCrop({ children, ...crop }: PropsWithChildren<Crop>) {
  const { tiles, southCap } = cropLayout(crop);
  return (
    <View style={[styles.crop, { width: crop.width, height: crop.height }]}>
      <View style={styles.ground} aria-hidden>
        {southCap > 0 && <View style={[styles.southCap, { height: southCap }]} />}
        {/* Keyed by tile, so that a recycled row never shows the last event's place while its own loads. */}
        {tiles.map(({ key, z, x, y, frame }) => (
          <Image
            key={key}
            source={earthTile(z, x, y)}
            style={[styles.tile, frame]}
            contentFit="fill"
            cachePolicy="memory"
            accessibilityLabel=""
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Arctic sea continues the picture northwards, and stands in for tiles as they load.
  crop: { overflow: 'hidden', backgroundColor: POLAR_COLORS.north },
  ground: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  southCap: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: POLAR_COLORS.south },
  tile: { position: 'absolute' },
});
