import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { blocksOf } from '@lib/catalog/teletype';
import { colors } from '@theme/tokens';

/** A bulletin word for word. Prose is rewrapped to the screen, and tables keep their columns and scroll sideways. */
export function OfficialText({ text }: { text: string }) {
  const blocks = useMemo(() => blocksOf(text), [text]);
  return (
    <Card title="Official text">
      {blocks.map((block, index) =>
        block.kind === 'table' ? (
          <ScrollView key={index} horizontal tabIndex={0}>
            <Text variant="smallFigure" color={colors.body} selectable style={styles.table}>
              {block.text}
            </Text>
          </ScrollView>
        ) : (
          <Text
            key={index}
            variant={block.kind === 'heading' ? 'heading' : 'meta'}
            color={block.kind === 'prose' ? colors.body : undefined}
            selectable
          >
            {block.text}
          </Text>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ table: { fontSize: 11 } });
