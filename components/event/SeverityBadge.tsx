import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { BANDS, severityOf } from '@lib/model/severity';
import { bandLook } from '@theme/severity';
import { radius, space, translucent } from '@theme/tokens';

/** The band's word with the score, so that colour is never the only signal. */
export const SeverityBadge = memo(function SeverityBadge({ score, solid = false }: { score: number; solid?: boolean }) {
  const severity = severityOf(score);
  const look = bandLook[severity];
  const color = solid ? look.onFill : look.text;
  return (
    <View style={[styles.badge, { backgroundColor: solid ? look.fill : translucent(look.fill, 0.16) }]}>
      <Text variant="badge" color={color}>
        {BANDS[severity].label}{' '}
        <Text variant="smallFigure" color={color}>
          {score}
        </Text>
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.pill },
});
