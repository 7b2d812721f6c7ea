import { useMemo } from 'react';
import { EventRow } from '@components/event/EventRow';
import { MiniMap } from '@components/map/MiniMap';
import { CoastKey } from '@components/tsunami/CoastKey';
import { coastOverlays } from '@components/tsunami/coastLook';
import { TsunamiCaveat } from '@components/tsunami/TsunamiCaveat';
import { Notice } from '@components/ui/Notice';
import { SectionLabel } from '@components/ui/SectionLabel';
import { findEvent } from '@lib/events/catalog';
import type { HazardEvent } from '@lib/events/model';
import { useSituation } from '@stores/situation';
import { MeasuresCard } from '../MeasuresCard';
import { ArrivalsCard } from './ArrivalsCard';
import { BulletinsCard } from './BulletinsCard';
import { InForceCard } from './InForceCard';
import { WavesCard } from './WavesCard';
import { YourCoasts } from './YourCoasts';

const OCEAN_MAP_HEIGHT = 240;

export function TsunamiCards({ event }: { event: HazardEvent }) {
  // A snapshot holds no bulletins, so they are always read from the device's history.
  const live = useSituation(({ catalog }) => findEvent(catalog, event));
  const quake = useSituation(({ catalog }) =>
    catalog.shelves.earthquake?.ranked.find(
      ({ tsunamiLink }) => tsunamiLink?.role === 'source' && tsunamiLink.id === live?.id,
    ),
  );
  const dossier = live?.dossier;
  const overlays = useMemo(() => coastOverlays(dossier), [dossier]);
  return (
    <>
      {dossier ? (
        <YourCoasts event={live} />
      ) : (
        <Notice icon="cloud-off" text="The bulletins are not on this device. Open the source page for the latest." />
      )}
      <MiniMap event={event} overlays={overlays} height={overlays.length > 0 ? OCEAN_MAP_HEIGHT : undefined} />
      <CoastKey dots={overlays} />
      {dossier && <InForceCard event={live} dossier={dossier} />}
      <TsunamiCaveat />
      {dossier && (
        <>
          <ArrivalsCard dossier={dossier} />
          <WavesCard dossier={dossier} />
          <BulletinsCard dossier={dossier} />
        </>
      )}
      {(quake ?? event.magnitude) !== undefined && <SectionLabel>The earthquake</SectionLabel>}
      {quake ? <EventRow event={quake} /> : <MeasuresCard event={event} />}
    </>
  );
}
