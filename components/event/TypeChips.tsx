import { memo, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '@components/ui/Chip';
import { useActiveFilter } from '@hooks/useFilteredEvents';
import { HAZARD_LABELS, HAZARD_TYPES, type HazardType } from '@lib/model/event';
import { setFilter, toggleType } from '@stores/filters';
import { useSetting } from '@stores/settings';
import { hazardGlyphs } from '@theme/glyphs';
import { space } from '@theme/tokens';

type Part = HazardType | 'all' | 'strip';

interface TypeChipProps {
  type: HazardType;
  glass: boolean;
  selected: boolean;
  onLayout: (part: Part, event: LayoutChangeEvent) => void;
}

const TypeChip = memo(function TypeChip({ type, onLayout, ...look }: TypeChipProps) {
  return (
    <Chip
      {...look}
      text={HAZARD_LABELS[type]}
      icon={hazardGlyphs[type]}
      onPress={() => toggleType(type)}
      onLayout={(event) => onLayout(type, event)}
    />
  );
});

/** Keeps a chip in the middle of its strip, also when it was chosen on another tab. */
function useCentred(chosen: Part) {
  const strip = useRef<ScrollView>(null);
  const boxes = useRef(new Map<Part, LayoutRectangle>());
  const centred = useRef(chosen);

  const centre = useCallback((animated: boolean) => {
    const [chip, frame] = [boxes.current.get(centred.current), boxes.current.get('strip')];
    if (chip && frame) strip.current?.scrollTo({ x: Math.max(0, chip.x - (frame.width - chip.width) / 2), animated });
  }, []);

  const still = useReducedMotion();
  useEffect(() => {
    centred.current = chosen;
    centre(!still);
  }, [chosen, centre, still]);

  const onLayout = useCallback(
    (part: Part, { nativeEvent }: LayoutChangeEvent) => {
      boxes.current.set(part, nativeEvent.layout);
      if (part === centred.current || part === 'strip') centre(false);
    },
    [centre],
  );
  return { strip, onLayout };
}

export const TypeChips = memo(function TypeChips({ glass = false }: { glass?: boolean }) {
  const { types } = useActiveFilter();
  const enabledTypes = useSetting('enabledTypes');
  const { strip, onLayout } = useCentred(types[types.length - 1] ?? 'all');
  return (
    <ScrollView
      ref={strip}
      onLayout={(event) => onLayout('strip', event)}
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
        onLayout={(event) => onLayout('all', event)}
      />
      {HAZARD_TYPES.filter((type) => enabledTypes.includes(type)).map((type) => (
        <TypeChip key={type} type={type} glass={glass} selected={types.includes(type)} onLayout={onLayout} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
