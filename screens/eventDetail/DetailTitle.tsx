import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { unreportedNote, whenLabel } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { useNow } from '@stores/clock';
import { useOpenEvent } from '@stores/openEvent';
import { bandLook } from '@theme/severity';
import { radius } from '@theme/tokens';
import { holdFocus } from './holdFocus';

export function DetailTitle({ event }: { event: HazardEvent }) {
  const { text } = bandLook[event.severity];
  const now = useNow();
  const title = useRef<View>(null);
  const covered = useOpenEvent((state) => state.covered);
  useEffect(() => (covered || !title.current ? undefined : holdFocus(title.current)), [covered]);
  return (
    <View style={styles.words}>
      <View ref={title} accessible role="heading">
        <Text variant="title" maxFontSizeMultiplier={1.5}>
          {event.title}
        </Text>
      </View>
      <View style={styles.when}>
        <View style={[styles.dot, { backgroundColor: text }]} />
        <Text variant="control" color={text} style={styles.grow}>
          {whenLabel(event, now)}
        </Text>
      </View>
    </View>
  );
}

export function UnreportedNotice({ event }: { event: HazardEvent }) {
  const note = unreportedNote(event);
  return note ? <Notice icon="info-outline" text={note} /> : null;
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  when: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  grow: { flex: 1 },
});
