import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SectionLabel } from '@components/ui/Text';
import { biggestOf } from '@lib/catalog/biggest';
import type { HazardEvent } from '@lib/model/event';
import { DAY } from '@lib/util/time';
import { currentTime } from '@stores/clock';
import { useSetting } from '@stores/settings';
import { column, ROW_GAP, space } from '@theme/tokens';
import { LARGEST_TEXT_SCALE } from '@theme/typography';
import { BiggestCard } from './BiggestCard';

const NARROWEST_STEP = 140;
/** It grows with the text, which keeps the title off the marker. */
const HEIGHT = 184;
/** How much of the next card shows, to say that there are more. */
const PEEK = 20;

/** Whole cards fill the width, so that no name is cut by the screen's edge. */
function useCardLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), LARGEST_TEXT_SCALE);
  const room = Math.min(width, column.maxWidth) - space.lg - PEEK;
  const inView = Math.max(1, Math.floor(room / (NARROWEST_STEP * scale)));
  return { inView, step: Math.floor(room / inView), minHeight: HEIGHT * scale };
}

interface Props {
  ranked: readonly HazardEvent[];
  /** The strip goes back to its start when this changes. */
  subject: string;
}

/** The day range's biggest disasters, side by side. A card is mounted as it comes into view. */
export const Biggest = memo(function Biggest({ ranked, subject }: Props) {
  const dayRange = useSetting('dayRange');
  const events = useMemo(() => biggestOf(ranked, currentTime() - dayRange * DAY), [ranked, dayRange]);
  const { inView, step, minHeight } = useCardLayout();
  const [passed, setPassed] = useState(0);
  const strip = useRef<ScrollView>(null);
  useEffect(() => void strip.current?.scrollTo({ x: 0, animated: false }), [subject]);
  if (events.length === 0) return null;
  return (
    <>
      <SectionLabel>{`Biggest in ${dayRange} days`}</SectionLabel>
      <ScrollView
        ref={strip}
        testID="biggest"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        snapToInterval={step}
        decelerationRate="fast"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setPassed(Math.max(passed, Math.ceil(nativeEvent.contentOffset.x / step) + 1))}
        style={styles.strip}
        contentContainerStyle={[styles.cards, { width: events.length * step - ROW_GAP + 2 * space.lg }]}
      >
        {/* Keyed by position, so that another filter reuses the cards. */}
        {events.slice(0, passed + inView + 1).map((event, position) => (
          <BiggestCard key={position} event={event} width={step - ROW_GAP} minHeight={minHeight} />
        ))}
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  cards: { gap: ROW_GAP, paddingHorizontal: space.lg },
});
