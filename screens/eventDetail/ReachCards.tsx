import { Prose } from '@components/news/Prose';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { findEvent } from '@lib/catalog/catalog';
import { reachOf, segmentsAt, type Reach } from '@lib/catalog/reach';
import { reachGrounds, reachHeadline, reachLabel, reachTimes } from '@lib/catalog/reachWords';
import { placesOf, type Place } from '@lib/geo/place';
import type { HazardEvent, Segment } from '@lib/model/event';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { useSettings } from '@stores/settings';
import { bandLook } from '@theme/severity';
import { translucent } from '@theme/tokens';
import { AreaMessage, AreaMessages } from './AreaMessages';
import { PlaceCard } from './PlaceCard';

interface Props {
  event: HazardEvent;
}

interface ReachedPlace {
  place: Place;
  reach: Reach;
  /** Further messages for zones of the place's county, any of which may be the one that holds it. */
  alsoListing: Segment[];
}

function useReachedPlaces({ event: shown }: Props) {
  // A starred copy keeps only some areas' words, and the feed has them all.
  const listed = useHazards(({ catalog }) => shown.segments && findEvent(catalog, shown)?.segments);
  const event = listed ? { ...shown, segments: listed } : shown;
  const now = useNow();
  const places = placesOf(useSettings());
  const inForce = event.status === 'open';
  const reached = places.flatMap((place): ReachedPlace[] => {
    const reach = inForce && reachOf(event, place, now);
    if (!reach) return [];
    const listing = reach.kind === 'partly' ? segmentsAt(event, place, now) : [];
    return [{ place, reach, alsoListing: listing.filter((segment) => segment !== reach.segment) }];
  });
  return { now, inForce, reached, segments: event.segments ?? [] };
}

/** A card for each of the user's places that the event reaches, and what its issuer says to do. */
export function YourPlaces(props: Props) {
  const { event } = props;
  const { units } = useSettings();
  const { now, inForce, reached } = useReachedPlaces(props);

  function messageFor({ place, reach: { segment }, alsoListing }: ReachedPlace) {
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
      {reached.map((each) => (
        <PlaceCard
          key={each.place.id}
          placeName={each.place.name}
          severity={each.reach.severity}
          headline={
            each.alsoListing.length > 0
              ? reachLabel(each.reach, units)
              : reachHeadline(each.reach, each.place.name, units)
          }
          detail={each.alsoListing.length > 0 ? 'Each part has its own message' : reachTimes(each.reach, now)}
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
