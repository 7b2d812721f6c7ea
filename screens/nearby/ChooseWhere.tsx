import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { WhereAmI } from '@components/places/WhereAmI';
import { TabPage, TabTitle } from '@components/ui/TabPage';
import { ROW_GAP, space } from '@theme/tokens';

export function ChooseWhere() {
  const navigation = useNavigation();
  return (
    <TabPage>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <TabTitle title="Nearby" subtitle="Hazards around you, nearest first" />
          <WhereAmI onOpenMap={(start) => navigation.navigate('PlaceMap', { purpose: 'here', start })} />
        </ScrollView>
      </KeyboardAvoidingView>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: ROW_GAP, padding: space.lg, paddingTop: 0 },
});
