import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapNote } from '@components/map/MapNote';
import { MiniMap } from '@components/map/MiniMap';
import { Prose } from '@components/news/Prose';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useEventDetails, type DetailsState } from '@hooks/useEventDetails';
import { useTightFit } from '@hooks/useTightFit';
import { describeLocation } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { useSetting } from '@stores/settings';
import { space } from '@theme/tokens';
import { ActionBar } from './ActionBar';
import { AftershockCards } from './AftershockCards';
import { CountriesCard } from './CountriesCard';
import { Deferred } from './Deferred';
import { DetailHeader } from './DetailHeader';
import { DetailTitle, UnreportedNotice } from './DetailTitle';
import { PeopleCard, QuakeImpactCard } from './ImpactCards';
import { MeasuresCard } from './MeasuresCard';
import { NeighboursCard } from './NeighboursCard';
import { OtherAreasCard, PlacesAndAdvice, YourPlaces } from './ReachCards';
import { SourceCard } from './SourceCard';
import { StatementsCard } from './StatementsCard';
import { TsunamiCards } from './tsunami/TsunamiCards';
import { TsunamiBadge } from './TsunamiBadge';
import { useEventDetailState } from './useEventDetailState';
import { WeatherCard } from './WeatherCard';
import { WhyCard } from './WhyCard';

function AboutCard({ event }: { event: HazardEvent }) {
  const { place, position } = describeLocation(event, useSetting('units'));
  // The words of an area warning are shown with the area that they are for.
  const description = !event.segments?.some((segment) => segment.description) && event.description;
  return (
    <Card title={description ? 'Location and details' : 'Location'}>
      <View accessible>
        {place ? <Text variant="label">{place}</Text> : null}
        <Text variant="meta">{position}</Text>
      </View>
      {description ? <Prose text={description} /> : null}
    </Card>
  );
}

const Body = memo(function Body({ event, download }: { event: HazardEvent; download: DetailsState }) {
  // Where height is scarce, the title scrolls away with the cards.
  const { short } = useTightFit();
  const title = <DetailTitle event={event} />;
  return (
    <>
      {!short && <View style={styles.pinned}>{title}</View>}
      <BottomSheetScrollView testID="event-detail-scroll" contentContainerStyle={styles.cards}>
        {short && title}
        <UnreportedNotice event={event} />
        {event.tsunami ? (
          <TsunamiCards event={event} />
        ) : (
          <>
            <YourPlaces event={event} />
            <MiniMap event={event}>{event.placement !== 'point' && <MapNote text="Approximate position" />}</MiniMap>
            <CountriesCard event={event} />
            <OtherAreasCard event={event} />
            <TsunamiBadge event={event} />
            <PlacesAndAdvice event={event} download={download} />
            <QuakeImpactCard event={event} download={download} />
            <AftershockCards event={event} />
            <MeasuresCard event={event} />
            <PeopleCard event={event} download={download} />
            <StatementsCard event={event} />
          </>
        )}
        <Deferred>
          <WeatherCard event={event} />
          <SourceCard event={event} />
          <WhyCard event={event} />
          <AboutCard event={event} />
          <NeighboursCard event={event} />
        </Deferred>
      </BottomSheetScrollView>
      <ActionBar event={event} />
    </>
  );
});

export function EventDetail({ opened }: { opened: HazardEvent }) {
  const { event, previous, close } = useEventDetailState(opened);
  const download = useEventDetails(event);
  return (
    <>
      <DetailHeader event={event} previous={previous} onClose={close} />
      <Body event={event} download={download} />
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { marginTop: -space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  cards: { gap: 10, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
