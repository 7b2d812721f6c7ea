import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GlyphKind } from '@lib/events/weatherKind';
import type { Severity } from '@lib/model/severity';
import { hazardGlyphs } from '@theme/glyphs';
import { bandLook } from '@theme/severity';
import { colors, radius } from '@theme/tokens';

interface Props {
  kind: GlyphKind;
  severity: Severity;
  /** The band's marker size unless given. */
  size?: number;
}

export const HazardDisc = memo(function HazardDisc({ kind, severity, size = bandLook[severity].markerSize }: Props) {
  const { fill, onFill } = bandLook[severity];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <MaterialIcons name={hazardGlyphs[kind]} size={Math.round(size * 0.58)} color={onFill} aria-hidden />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
