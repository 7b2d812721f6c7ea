import { ScrollView, StyleSheet } from 'react-native';
import { WhereAmI } from '@components/places/WhereAmI';
import { TabPage, TabTitle } from '@components/ui/TabPage';
import { ROW_GAP, space } from '@theme/tokens';

export function ChooseWhere() {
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
