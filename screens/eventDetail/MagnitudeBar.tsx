import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { magnitudeFill } from '@lib/events/report';
import { BANDS } from '@lib/model/severity';
import { bandLook } from '@theme/severity';
import { colors, radius, space } from '@theme/tokens';

const { minor, moderate, severe, extreme } = bandLook;
const SCALE = [minor.fill, moderate.fill, severe.fill, extreme.fill] as const;
const startOf = (band: { from: number }) => magnitudeFill(band.from / 10);
const STOPS = [0, startOf(BANDS.moderate), startOf(BANDS.severe), startOf(BANDS.extreme)] as const;

export function MagnitudeBar({ magnitude }: { magnitude: number }) {
  const percent = Math.round(magnitudeFill(magnitude) * 100);
  return (
    <View
      accessible
      role="img"
      aria-label={`Magnitude ${magnitude.toFixed(1)} on a scale from 1 to 10`}
      style={styles.scale}
    >
      <View testID="magnitude-track" style={styles.track}>
        <View testID="magnitude-fill" style={[styles.track, { width: `${percent}%` }]}>
          {/* As wide as the whole track, so that the fill ends in its own band's colour. */}
          <LinearGradient
            colors={SCALE}
            locations={STOPS}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ flex: 1, width: `${10_000 / Math.max(1, percent)}%` }}
          />
        </View>
      </View>
      <View style={styles.ends}>
        <Text variant="caption">1.0</Text>
        <Text variant="caption">10.0</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: space.xs, marginTop: 2 },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
