import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import type { HazardType } from '@lib/model/event';
import type { Severity } from '@lib/model/severity';
import { hazardGlyphs } from '@theme/glyphs';
import { bandLook } from '@theme/severity';
import { colors, radius } from '@theme/tokens';

interface Props {
  type: HazardType;
  severity: Severity;
  /** The band's marker size unless given. */
  size?: number;
}

export function HazardDisc({ type, severity, size = bandLook[severity].markerSize }: Props) {
  const { fill, onFill } = bandLook[severity];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={hazardGlyphs[type]} size={Math.round(size * 0.58)} color={onFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
