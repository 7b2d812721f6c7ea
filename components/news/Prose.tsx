import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { BULLET } from '@lib/model/news';
import { space } from '@theme/tokens';

/** A paragraph of a few plain words is a heading, if more follows it. */
const HEADING = /^[A-Z][A-Za-z &]{2,40}$/;

function Line({ text }: { text: string }) {
  if (!text.startsWith(BULLET)) return <Text selectable>{text}</Text>;
  return (
    <View style={styles.item}>
      <Text aria-hidden>{BULLET}</Text>
      <Text selectable style={styles.itemText}>
        {text.slice(BULLET.length)}
      </Text>
    </View>
  );
}

/** Plain text from a feed, set as paragraphs and lists. */
export function Prose({ text }: { text: string }) {
  return (
    <View style={styles.paragraphs}>
      {text.split(/\n{2,}/).map((paragraph, index, { length }) =>
        HEADING.test(paragraph) && index < length - 1 ? (
          <Text key={index} variant="heading" role="heading">
            {paragraph}
          </Text>
        ) : (
          <View key={index} style={styles.lines}>
            {paragraph.split('\n').map((line, position) => (
              <Line key={position} text={line} />
            ))}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: space.md },
  lines: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.xs, paddingLeft: space.xs },
  itemText: { flex: 1 },
});
