import { useMemo } from 'react';
import { EventRow } from '@components/event/EventRow';
import { MiniMap } from '@components/map/MiniMap';
import { BulletinTimeline } from '@components/news/BulletinTimeline';
import { CoastKey, coastDots } from '@components/tsunami/coastLook';
import { TsunamiCaveat } from '@components/tsunami/TsunamiCaveat';
import { Notice } from '@components/ui/Notice';
import { RowGroup } from '@components/ui/Rows';
import { SectionLabel } from '@components/ui/Text';
import { findEvent } from '@lib/catalog/catalog';
import { byNewest } from '@lib/catalog/news';
import { guidanceFor } from '@lib/events/guidance';
import type { TsunamiMessages } from '@lib/model/bulletin';
import type { HazardEvent } from '@lib/model/event';
import { newsOfThread } from '@lib/tsunami/news';
import { useHazards } from '@stores/hazards';
import { useSetting } from '@stores/settings';
import { Deferred } from '../Deferred';
import { MeasuresCard } from '../MeasuresCard';
import { useReadBulletin } from '../useReadBulletin';
import { WhatToDo } from '../WhatToDo';
import { InForceCard } from './InForceCard';
import { ArrivalsCard, WavesCard } from './WaveCards';
import { YourCoasts } from './YourCoasts';

function BulletinsCard({ messages }: { messages: TsunamiMessages }) {
  const units = useSetting('units');
  const items = messages.threads
    .map((thread) => newsOfThread(thread, units))
    .flatMap((newest) => [newest, ...(newest.earlier ?? [])]);
  return <BulletinTimeline title="Bulletins" items={items.sort(byNewest)} onOpen={useReadBulletin()} />;
}

const OCEAN_MAP_HEIGHT = 240;

export function TsunamiCards({ event }: { event: HazardEvent }) {
  // A snapshot holds no bulletins, so they are always read from the device's history.
  const live = useHazards(({ catalog }) => findEvent(catalog, event));
  const quake = useHazards(({ catalog }) =>
    catalog.groups.earthquake?.ranked.find(
      ({ tsunamiLink }) => tsunamiLink?.role === 'source' && tsunamiLink.id === live?.id,
    ),
  );
  const messages = live?.messages;
  const dots = useMemo(() => coastDots(messages), [messages]);
  return (
    <>
      {messages ? (
        <YourCoasts event={live} />
      ) : (
        <Notice icon="cloud-off" text="The bulletins are not on this device. Open the source page for the latest." />
      )}
      <MiniMap event={event} dots={dots} height={dots.length > 0 ? OCEAN_MAP_HEIGHT : undefined} />
      <CoastKey dots={dots} />
      {messages && <InForceCard event={live} messages={messages} />}
      <TsunamiCaveat />
      <RowGroup>
        <WhatToDo guidance={guidanceFor(event)!} />
      </RowGroup>
      <Deferred>
        {messages && (
          <>
            <ArrivalsCard messages={messages} />
            <WavesCard messages={messages} />
            <BulletinsCard messages={messages} />
          </>
        )}
        {(quake ?? event.magnitude) !== undefined && <SectionLabel>The earthquake</SectionLabel>}
        {quake ? <EventRow event={quake} /> : <MeasuresCard event={event} />}
      </Deferred>
    </>
  );
}
