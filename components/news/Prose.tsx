import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { BULLET } from '@lib/news/model';
import { space } from '@theme/tokens';

/** A few words without punctuation, which a list follows. */
const HEADING = /^[^.,:;!?\n]{1,40}$/;

function Line({ text, beforeList }: { text: string; beforeList: boolean }) {
  if (!text.startsWith(BULLET)) {
    const heading = beforeList && HEADING.test(text) && ({ variant: 'heading', role: 'heading' } as const);
    return (
      <Text selectable {...heading}>
        {text}
      </Text>
    );
  }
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
      {text.split(/\n{2,}/).map((paragraph, index, paragraphs) => (
        <View key={index} style={styles.lines}>
          {paragraph.split('\n').map((line, position, lines) => (
            <Line
              key={position}
              text={line}
              beforeList={(lines[position + 1] ?? paragraphs[index + 1] ?? '').startsWith(BULLET)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: space.md },
  lines: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.xs, paddingLeft: space.xs },
  itemText: { flex: 1 },
});
