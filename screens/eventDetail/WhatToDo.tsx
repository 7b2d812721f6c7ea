import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { openLink } from '@components/ui/openLink';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import type { Guidance } from '@lib/events/guidance';
import { BULLET } from '@lib/model/news';
import { commaJoined } from '@lib/util/text';
import { colors, space } from '@theme/tokens';
import { Section } from './AreaMessages';
import { ExpandRow } from './ExpandRow';

const TITLE = 'What to do';

/** The app's own advice, as a row of a group. It belongs below anything that the event's issuer says to do. */
export function WhatToDo({ guidance: { scope, steps, basis } }: { guidance: Guidance }) {
  const [open, setOpen] = useState(false);
  const credit = `Based on guidance from ${basis.name}`;
  return (
    <View testID="what-to-do">
      <ExpandRow label={commaJoined(TITLE, scope)} icon="checklist" open={open} onChange={setOpen}>
        <Text variant="label">{TITLE}</Text>
        <Text variant="caption">{scope}</Text>
      </ExpandRow>
      {open && (
        <>
          <View style={styles.advice}>
            <Text variant="meta">General advice from Terrawake. Official instructions always come first.</Text>
            {Object.entries(steps).map(([heading, lines]) => (
              <Section key={heading} title={heading} text={lines.map((line) => BULLET + line).join('\n')} />
            ))}
          </View>
          <Tappable role="link" label={credit} onPress={() => openLink(basis.url)} style={styles.credit}>
            <Text variant="control" color={colors.accentText} style={styles.creditWords}>
              {credit}
            </Text>
            <Icon name="open-in-new" size={16} color={colors.accentText} />
          </Tappable>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { gap: space.md, paddingVertical: space.xs },
  credit: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  creditWords: { flexShrink: 1 },
});
