import { StyleSheet, View } from 'react-native';
import { Chip } from '@components/ui/Chip';
import { BANDS, type Severity } from '@lib/events/severity';
import { setFilter } from '@stores/filters';

/** The map's legend filters this list too, which must be plain to see and easy to undo. */
export function SeverityFilterNotice({ minSeverity }: { minSeverity: Severity }) {
  if (minSeverity === 'minor') return null;
  const text = `${BANDS[minSeverity].label} ${minSeverity === 'extreme' ? 'only' : 'and above'}`;
  return (
    <View style={styles.row}>
      <Chip
        icon="close"
        text={text}
        label={`${text}. Show every severity`}
        onPress={() => setFilter({ minSeverity: 'minor' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
