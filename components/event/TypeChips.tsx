import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@components/ui/Chip';
import { useActiveFilter } from '@hooks/useFilteredEvents';
import { HAZARD_LABELS, HAZARD_TYPES, type HazardType } from '@lib/model/event';
import { setFilter, toggleType } from '@stores/filters';
import { useSetting } from '@stores/settings';
import { hazardGlyphs } from '@theme/glyphs';
import { space } from '@theme/tokens';

const TypeChip = memo(function TypeChip({ type, ...look }: { type: HazardType; glass: boolean; selected: boolean }) {
  return <Chip {...look} text={HAZARD_LABELS[type]} icon={hazardGlyphs[type]} onPress={() => toggleType(type)} />;
});

export const TypeChips = memo(function TypeChips({ glass = false }: { glass?: boolean }) {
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
        <TypeChip key={type} type={type} glass={glass} selected={types.includes(type)} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
