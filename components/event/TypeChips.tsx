import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@components/ui/Chip';
import { useActiveFilter } from '@hooks/useFilteredEvents';
import { HAZARD_LABELS, HAZARD_TYPES } from '@lib/events/model';
import { withMember } from '@lib/settings/settings';
import { setFilter } from '@stores/filters';
import { useSetting } from '@stores/settings';
import { hazardGlyphs } from '@theme/glyphs';
import { space } from '@theme/tokens';

export function TypeChips({ glass = false }: { glass?: boolean }) {
  const { types } = useActiveFilter();
  const enabledTypes = useSetting('enabledTypes');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        text="All"
        label="All types"
        glass={glass}
        selected={types.length === 0}
        onPress={() => setFilter({ types: [] })}
      />
      {HAZARD_TYPES.filter((type) => enabledTypes.includes(type)).map((type) => (
        <Chip
          key={type}
          text={HAZARD_LABELS[type]}
          icon={hazardGlyphs[type]}
          glass={glass}
          selected={types.includes(type)}
          onPress={() => setFilter({ types: withMember(types, type, !types.includes(type)) })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
