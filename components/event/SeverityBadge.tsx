import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextStyle } from 'react-native';
import { Text } from '@components/ui/Text';
import { BANDS, severityOf } from '@lib/model/severity';
import { bandLook } from '@theme/severity';
import { radius, space, translucent } from '@theme/tokens';
import { textStyles } from '@theme/typography';

interface Props {
  score: number;
  solid?: boolean;
  style?: TextStyle;
}

/** The band's word with the score, so that colour is never the only signal. */
export const SeverityBadge = memo(function SeverityBadge({ score, solid = false, style }: Props) {
  const severity = severityOf(score);
  const look = bandLook[severity];
  const color = solid ? look.onFill : look.text;
  return (
    <Text
      variant="badge"
      color={color}
      style={[styles.badge, { backgroundColor: solid ? look.fill : translucent(look.fill, 0.16) }, style]}
    >
      {BANDS[severity].label} <NativeText style={[styles.score, { color }]}>{score}</NativeText>
    </Text>
  );
});

const styles = StyleSheet.create({
  badge: { overflow: 'hidden', paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.pill },
  score: textStyles.smallFigure,
});
