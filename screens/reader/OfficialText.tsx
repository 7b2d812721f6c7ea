import { useDeferredValue, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { blocksOf, type ArrivalRow, type Block } from '@lib/catalog/teletype';
import { colors, space } from '@theme/tokens';

function Arrival({ place, details, time }: ArrivalRow) {
  return (
    <View accessible style={styles.arrival}>
      <Text variant="control" style={styles.place}>
        {place}
      </Text>
      <Text variant="smallFigure" style={styles.time}>
        {time}
      </Text>
      <Text variant="caption" style={styles.details}>
        {details.join(' ')}
      </Text>
    </View>
  );
}

function Part({ block }: { block: Block }) {
  switch (block.kind) {
    case 'arrivals':
      return (
        <View>
          {block.rows.map((row, index) => (
            <Arrival key={index} {...row} />
          ))}
        </View>
      );
    case 'table':
      return (
        <ScrollView horizontal persistentScrollbar tabIndex={0}>
          <Text variant="smallFigure" color={colors.body} selectable style={styles.table}>
            {block.text}
          </Text>
        </ScrollView>
      );
    case 'heading':
      return (
        <Text variant="heading" role="heading" selectable style={styles.heading}>
          {block.text}
        </Text>
      );
    case 'prose':
      return (
        <Text variant="meta" color={colors.body} selectable>
          {block.text}
        </Text>
      );
  }
}

/** A bulletin word for word. Prose and arrivals are set to the screen's width; other tables scroll sideways. */
export function OfficialText({ text }: { text: string }) {
  // An ocean-wide bulletin has hundreds of rows, which the page does not wait for.
  const shown = useDeferredValue(text, '');
  const blocks = useMemo(() => blocksOf(shown), [shown]);
  return (
    <Card title="Official text">
      {blocks.map((block, index) => (
        <Part key={index} block={block} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  table: { fontSize: 11 },
  arrival: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  place: { flex: 1 },
  time: { maxWidth: '55%', textAlign: 'right' },
  details: { width: '100%' },
});
