import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapNote } from '@components/map/MapNote';
import { MiniMap } from '@components/map/MiniMap';
import { useTightFit } from '@hooks/useTightFit';
import type { HazardEvent } from '@lib/events/model';
import { space } from '@theme/tokens';
import { AboutCard } from './AboutCard';
import { ActionBar } from './ActionBar';
import { DetailHeader } from './DetailHeader';
import { DetailTitle } from './DetailTitle';
import { InstructionCard } from './InstructionCard';
import { MeasuresCard } from './MeasuresCard';
import { NeighboursCard } from './NeighboursCard';
import { SourceCard } from './SourceCard';
import { StatementsCard } from './StatementsCard';
import { TsunamiCards } from './tsunami/TsunamiCards';
import { TsunamiBadge } from './TsunamiBadge';
import { useEventDetailState } from './useEventDetailState';
import { WeatherCard } from './WeatherCard';
import { WhyCard } from './WhyCard';

export function EventDetail({ opened }: { opened: HazardEvent }) {
  const { event, unreported, close } = useEventDetailState(opened);
  // Where height is scarce, the title scrolls away with the cards.
  const { short } = useTightFit();
  // The slide starts without waiting for the lower cards.
  const showsLowerCards = useDeferredValue(true, false);
  const title = <DetailTitle event={event} />;
  return (
    <>
      <DetailHeader event={event} unreported={unreported} onClose={close} />
      {!short && <View style={styles.pinned}>{title}</View>}
      <BottomSheetScrollView testID="event-detail-scroll" contentContainerStyle={styles.cards}>
        {short && title}
        {event.tsunami ? (
          <TsunamiCards event={event} />
        ) : (
          <>
            <InstructionCard event={event} />
            <MiniMap event={event}>{event.placement !== 'point' && <MapNote text="Approximate position" />}</MiniMap>
            <TsunamiBadge event={event} />
            <MeasuresCard event={event} />
            <StatementsCard event={event} />
          </>
        )}
        {showsLowerCards && (
          <>
            <WeatherCard event={event} />
            <SourceCard event={event} />
            <WhyCard event={event} />
            <AboutCard event={event} />
            <NeighboursCard event={event} />
          </>
        )}
      </BottomSheetScrollView>
      <ActionBar event={event} />
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { marginTop: -space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  cards: { gap: 10, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
