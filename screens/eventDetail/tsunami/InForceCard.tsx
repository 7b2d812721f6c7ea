import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dangerFill } from '@components/tsunami/coastLook';
import { Freshness } from '@components/tsunami/Freshness';
import { TextButton } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { coastsInForce, currentOf, type AlertedCoast, type TsunamiMessages } from '@lib/model/bulletin';
import type { HazardEvent } from '@lib/model/event';
import { dangerLabel, ENDED, LAPSED, listCoasts, NO_ALL_CLEAR } from '@lib/model/tsunamiWording';
import { newsOfThread } from '@lib/tsunami/news';
import { levelsInForce } from '@lib/tsunami/overview';
import { capitalised } from '@lib/util/text';
import { useSetting } from '@stores/settings';
import { radius, space } from '@theme/tokens';

const NAMES_SHOWN = 4;

const NOTHING_IN_FORCE = {
  ended: `The warning centers have ended every alert. ${ENDED}`,
  lapsed: `${LAPSED} ${NO_ALL_CLEAR}`,
  unread: 'The latest bulletin could not be read, so an alert may be in force. Open it below.',
};

/** Stretches have commas of their own, so each takes a line. */
const whereOf = (coasts: AlertedCoast[], shown: number) =>
  coasts[0]?.stretch
    ? [...new Set(coasts.map((coast) => capitalised(listCoasts([coast]))))]
    : [listCoasts(coasts, shown)];

export function InForceCard({ event, messages }: { event: HazardEvent; messages: TsunamiMessages }) {
  const units = useSetting('units');
  const [shown, setShown] = useState(NAMES_SHOWN);
  const levels = levelsInForce(messages);
  const { otherwise } = event.tsunami ?? {};
  return (
    <Card title="In force now">
      {otherwise && <Text>{NOTHING_IN_FORCE[otherwise]}</Text>}
      {levels.map((coasts) => (
        <View key={dangerLabel(coasts[0]!, units)} accessible style={styles.level}>
          <View style={[styles.dot, { backgroundColor: dangerFill(coasts[0]!) }]} />
          <View style={styles.words}>
            <Text variant="label">{dangerLabel(coasts[0]!, units)}</Text>
            {whereOf(coasts, shown).map((line) => (
              <Text key={line} variant="meta">
                {line}
              </Text>
            ))}
          </View>
        </View>
      ))}
      {levels.some((coasts) => whereOf(coasts, shown)[0] !== whereOf(coasts, Infinity)[0]) && (
        <TextButton title="Show every place" onPress={() => setShown(Infinity)} style={styles.more} />
      )}
      <View>
        {messages.threads
          .filter((thread) => coastsInForce(thread).length > 0)
          .map((thread) => {
            const { issuedMs, expiresMs } = currentOf(thread)!;
            const { country, source } = newsOfThread(thread, units);
            return (
              <Text key={thread.id} variant="caption">
                {country ?? source} bulletin:{' '}
                <Freshness source={thread.center} issuedMs={issuedMs} expiresMs={expiresMs} />
              </Text>
            );
          })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', gap: 10 },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: radius.pill },
  words: { flex: 1, gap: space.xs },
  more: { marginVertical: -space.sm },
});
