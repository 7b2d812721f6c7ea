import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { MiniMap } from '@components/map/MiniMap';
import type { HazardEvent } from '@lib/events/model';
import { space } from '@theme/tokens';
import { AboutCard } from './AboutCard';
import { ActionBar } from './ActionBar';
import { DetailHeader } from './DetailHeader';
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
  return (
    <>
      <DetailHeader event={event} unreported={unreported} onClose={close} />
      <BottomSheetScrollView testID="event-detail-scroll" contentContainerStyle={styles.cards}>
        {event.tsunami ? (
          <TsunamiCards event={event} />
        ) : (
          <>
            <InstructionCard event={event} />
            <MiniMap event={event} />
            <TsunamiBadge event={event} />
            <MeasuresCard event={event} />
            <StatementsCard event={event} />
          </>
        )}
        <WeatherCard event={event} />
        <SourceCard event={event} />
        <WhyCard event={event} />
        <AboutCard event={event} />
        <NeighboursCard event={event} />
      </BottomSheetScrollView>
      <ActionBar event={event} />
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: 10, paddingHorizontal: space.lg, paddingBottom: space.lg } });
