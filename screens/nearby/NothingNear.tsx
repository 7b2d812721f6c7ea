import { NothingYet } from '@components/sync/NothingYet';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { HAZARD_TYPES } from '@lib/model/event';
import { RADII_KM } from '@lib/settings/settings';
import { distanceLabel } from '@lib/util/units';
import { changeSettings, useSettings } from '@stores/settings';

/** Says no more than is known, so that a gap in the data is never read as an all-clear. */
export function NothingNear({ placeName }: { placeName: string }) {
  const { nearbyRadiusKm, units, dayRange, enabledTypes } = useSettings();
  const { offline, failed } = useSyncStatus();
  const finding = offline
    ? 'The data saved on this device places no event'
    : failed.length > 0
      ? 'The sources that answered place no event'
      : 'The sources place no event';
  const kind = enabledTypes.length < HAZARD_TYPES.length ? ' of the types shown' : '';
  const wider = RADII_KM.find((km) => km > nearbyRadiusKm);
  return (
    <NothingYet subject="events">
      <EmptyState
        icon="radar"
        title="No events match"
        advice={`${finding}${kind} within ${distanceLabel(nearbyRadiusKm, units)} in the last ${dayRange} days. One that is farther off can still reach ${placeName}.`}
      >
        {wider && (
          <Button
            title={`Widen to ${distanceLabel(wider, units)}`}
            kind="quiet"
            onPress={() => changeSettings({ nearbyRadiusKm: wider })}
          />
        )}
      </EmptyState>
    </NothingYet>
  );
}
