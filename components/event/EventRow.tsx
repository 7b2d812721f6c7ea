import { memo } from 'react';
import { sourceNames, spokenSummary, subtitleOf } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { openEvent } from '@stores/openEvent';
import { AndAge } from './age';
import { EventCard, type EventCardProps } from './EventCard';

/** An event in a list. A tap opens its sheet; any part of the card can be replaced. */
export const EventRow = memo(function EventRow({
  event,
  as: Card = EventCard,
  ...overrides
}: Partial<EventCardProps> & { event: HazardEvent; as?: typeof EventCard }) {
  return (
    <Card
      testID="event-row"
      event={event}
      label={spokenSummary(event)}
      title={event.title}
      meta={
        <>
          {subtitleOf(event)}
          <AndAge event={event} />
        </>
      }
      aside={sourceNames(event).join(' + ')}
      onPress={() => openEvent(event)}
      {...overrides}
    />
  );
});
