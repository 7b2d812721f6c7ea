import { useFocusEffect } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { WhereAmI } from '@components/places/WhereAmI';
import { TabPage, TabTitle } from '@components/ui/TabPage';
import { locate, useLocating } from '@stores/places';
import { ROW_GAP, space } from '@theme/tokens';

/** Opening this tab is the reason to ask for the position. Someone who has refused is not asked again unbidden. */
function askIfUnasked() {
  if (useLocating.getState().problem === 'unasked') void locate({ ask: true });
}

export function ChooseWhere() {
  useFocusEffect(askIfUnasked);
  return (
    <TabPage>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <TabTitle title="Nearby" subtitle="Hazards around you, nearest first" />
        <WhereAmI />
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({ content: { gap: ROW_GAP, padding: space.lg, paddingTop: 0 } });
