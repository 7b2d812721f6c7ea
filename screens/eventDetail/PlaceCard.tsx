import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { BANDS, type Severity } from '@lib/model/severity';
import { bandLook } from '@theme/severity';
import { space, translucent } from '@theme/tokens';

interface Props {
  placeName: string;
  /** The band at the place, which can differ from the event's. */
  severity: Severity;
  headline: string;
  /** What to expect, and when. Each line is set apart. */
  detail?: string;
  /** Who says so, and how sure it is. */
  grounds?: string;
  children?: ReactNode;
}

/** What an event means at one of the user's places. */
export function PlaceCard({ placeName, severity, headline, detail, grounds, children }: Props) {
  const { fill, text } = bandLook[severity];
  return (
    <Card testID="your-place" style={{ borderColor: translucent(fill, 0.6), backgroundColor: translucent(fill, 0.1) }}>
      <View accessible style={styles.summary}>
        <View style={styles.overline}>
          <Text variant="overline" color={text} style={styles.place}>{`Your place · ${placeName}`}</Text>
          <Text variant="overline" color={text}>
            {BANDS[severity].label}
          </Text>
        </View>
        <Text variant="title" maxFontSizeMultiplier={1.5} style={styles.headline}>
          {headline}
        </Text>
        {detail?.match(/.+/g)?.map((line) => (
          <Text key={line} variant="label">
            {line}
          </Text>
        ))}
        {grounds ? <Text variant="meta">{grounds}</Text> : null}
      </View>
      {children ? <View style={[styles.more, { borderColor: translucent(fill, 0.3) }]}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  overline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  place: { flexShrink: 1 },
  headline: { fontSize: 20, lineHeight: 26 },
  more: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1 },
});
