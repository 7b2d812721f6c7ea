import { useFocusEffect } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { WhereAmI } from '@components/places/WhereAmI';
import { TabPage } from '@components/ui/TabPage';
import { locate, useLocating } from '@stores/places';
import { space } from '@theme/tokens';

/** Opening this tab is the reason to ask for the position. Someone who has refused is not asked again unbidden. */
function askIfUnasked() {
  if (useLocating.getState().problem === 'unasked') void locate({ ask: true });
}

export function ChooseWhere() {
  useFocusEffect(askIfUnasked);
  return (
    <TabPage title="Nearby" subtitle="Hazards around you, nearest first">
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WhereAmI />
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({ content: { gap: 10, padding: space.lg, paddingTop: space.sm } });
