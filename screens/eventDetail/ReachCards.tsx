import { StyleSheet, View } from 'react-native';
import { Prose } from '@components/news/Prose';
import { Card } from '@components/ui/Card';
import { InfoRow, RowGroup } from '@components/ui/Rows';
import { Text } from '@components/ui/Text';
import type { DetailsState } from '@hooks/useEventDetails';
import { usePlaces } from '@hooks/usePlaces';
import { findEvent } from '@lib/catalog/catalog';
import { missingMapDetail, unreachedRows } from '@lib/catalog/detailWords';
import { reachOf, segmentsAt, type Reach } from '@lib/catalog/reach';
import { reachDetails, reachGrounds, reachHeadline, reachLabel, shakingInBrief } from '@lib/catalog/reachWords';
import { guidanceFor } from '@lib/events/guidance';
import type { Place } from '@lib/geo/place';
import type { HazardEvent, Segment } from '@lib/model/event';
import { capitalised } from '@lib/util/text';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { useSettings } from '@stores/settings';
import { intensityColor } from '@theme/impact';
import { bandLook } from '@theme/severity';
import { radius, space, translucent } from '@theme/tokens';
import { AreaMessage, AreaMessages } from './AreaMessages';
import { DownloadRow } from './DownloadRow';
import { PlaceCard } from './PlaceCard';
import { WhatToDo } from './WhatToDo';

interface Props {
  event: HazardEvent;
}

interface ReachedPlace {
  place: Place;
  reach: Reach;
  /** Further messages for zones of the place's county, any of which may be the one that holds it. */
  alsoListing: Segment[];
}

/** How hard a quake or a cyclone hits a place. An area's places keep the user's order. */
const forceAt = ({ reach }: ReachedPlace) =>
  reach.kind === 'shaking' ? reach.intensity : reach.kind === 'wind' ? reach.windKmh : 0;

function useReachedPlaces({ event: shown }: Props) {
  // A starred copy keeps only some areas' words, and the feed has them all.
  const listed = useHazards(({ catalog }) => shown.segments && findEvent(catalog, shown)?.segments);
  const event = listed ? { ...shown, segments: listed } : shown;
  const now = useNow();
  const places = usePlaces();
  const inForce = event.status === 'open';
  const reached = places.flatMap((place): ReachedPlace[] => {
    const reach = inForce && reachOf(event, place, now);
    if (!reach) return [];
    const listing = reach.kind === 'partly' ? segmentsAt(event, place, now) : [];
    return [{ place, reach, alsoListing: listing.filter((segment) => segment !== reach.segment) }];
  });
  reached.sort((a, b) => forceAt(b) - forceAt(a));
  const unreached = places.filter((place) => !reached.some((each) => each.place === place));
  return { now, inForce, reached, unreached, segments: event.segments ?? [] };
}

function LessShaken({ places }: { places: readonly ReachedPlace[] }) {
  return (
    <View style={styles.lessShaken}>
      {places.map(
        ({ place, reach }) =>
          reach.kind === 'shaking' && (
            <View key={place.id} style={styles.brief}>
              <View style={[styles.dot, { backgroundColor: intensityColor(reach.intensity) }]} />
              <Text variant="control" style={styles.words}>
                {`${capitalised(place.name)}: ${shakingInBrief(reach)}`}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

/** What the event means at each of the user's places that it reaches, and what its issuer says to do. */
export function YourPlaces(props: Props) {
  const { event } = props;
  const { units } = useSettings();
  const { now, inForce, reached } = useReachedPlaces(props);
  // One line says all that there is of shaking, so only the worst-hit place takes a card.
  const withCards = reached[0]?.reach.kind === 'shaking' ? reached.slice(0, 1) : reached;

  function headlineFor({ place, reach, alsoListing }: ReachedPlace) {
    const isBrief = reach.kind === 'shaking' || reach.kind === 'wind' || alsoListing.length > 0;
    return isBrief ? reachLabel(reach, units) : reachHeadline(reach, place.name, units);
  }

  function messageFor({ place, reach: { segment }, alsoListing }: ReachedPlace) {
    if (withCards.length < reached.length) return <LessShaken places={reached.slice(1)} />;
    if (!segment) return undefined;
    if (alsoListing.length > 0)
      return <AreaMessages segments={[segment, ...alsoListing]} now={now} inForce startsOpen />;
    const first = reached.find((other) => other.reach.segment === segment && other.alsoListing.length === 0)!.place;
    if (first !== place) return <Text variant="meta">{`The message for ${first.name} applies here too.`}</Text>;
    return <AreaMessage segment={segment} now={now} inForce />;
  }
  const instruction = inForce && !reached.some(({ reach }) => reach.segment) && event.instruction;
  return (
    <>
      {withCards.map((each) => (
        <PlaceCard
          key={each.place.id}
          placeName={each.place.name}
          severity={each.reach.severity}
          headline={headlineFor(each)}
          detail={
            each.alsoListing.length > 0
              ? 'Each part has its own message'
              : reachDetails(each.reach, units, now).join('\n')
          }
          grounds={reachGrounds(each.reach, event, each.place.name, now)}
        >
          {messageFor(each)}
        </PlaceCard>
      ))}
      {instruction ? (
        <Card title="Official instructions" style={{ borderColor: translucent(bandLook[event.severity].fill, 0.6) }}>
          <Prose text={instruction} />
        </Card>
      ) : null}
    </>
  );
}

/** The messages for areas that hold none of the user's places. */
export function OtherAreasCard(props: Props) {
  const { instruction } = props.event;
  const { now, inForce, reached, segments } = useReachedPlaces(props);
  const shown = reached.flatMap(({ reach, alsoListing }) => [reach.segment, ...alsoListing]);
  // An instruction that every area shares is at the top of the sheet already.
  const others = segments
    .filter((segment) => !shown.includes(segment))
    .map((segment) => (instruction ? { ...segment, instruction: undefined } : segment));
  if (others.length === 0) return null;
  const title = segments.length === 1 ? 'Official message' : 'Messages by area';
  return (
    <Card title={reached.length > 0 ? 'Other areas' : title}>
      <AreaMessages segments={others} now={now} inForce={inForce} startsOpen={segments.length === 1} />
    </Card>
  );
}

/** What the map still lacks, the places that the event does not reach, and the app's own advice. */
export function PlacesAndAdvice({ event, download }: Props & { download: DetailsState }) {
  const { units } = useSettings();
  const { now, unreached } = useReachedPlaces({ event });
  const missing = download.status !== 'ready' && missingMapDetail(event);
  const rows = unreachedRows(event, unreached, units, now);
  const guidance = guidanceFor(event);
  if (!missing && rows.length === 0 && !guidance) return null;
  return (
    <RowGroup>
      {missing ? <DownloadRow what={missing} download={download} /> : null}
      {rows.map((row) => (
        <InfoRow key={row.detail} icon="place" {...row} />
      ))}
      {guidance && <WhatToDo guidance={guidance} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  lessShaken: { gap: 6 },
  brief: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  words: { flex: 1 },
});
