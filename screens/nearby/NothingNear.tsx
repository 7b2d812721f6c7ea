import { NothingYet } from '@components/sync/NothingYet';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { HAZARD_TYPES } from '@lib/model/event';
import { SOURCE_IDS } from '@lib/model/sources';
import { RADII_KM } from '@lib/settings/settings';
import { distanceLabel } from '@lib/util/units';
import { changeSettings, useSettings } from '@stores/settings';

/** Says no more than is known, so that a gap in the data is never read as an all-clear. */
export function NothingNear() {
  const { nearbyRadiusKm, units, dayRange, enabledTypes } = useSettings();
  const { offline, failed, enabledCount } = useSyncStatus();
  const finding = offline
    ? 'The data saved on this device shows nothing'
    : failed.length > 0
      ? 'The sources that answered report nothing'
      : 'Nothing has been reported';
  const isPartial = enabledTypes.length < HAZARD_TYPES.length || enabledCount < SOURCE_IDS.length;
  const caveat = isPartial ? ' Some hazards or sources are switched off in Settings.' : '';
  const wider = RADII_KM.find((km) => km > nearbyRadiusKm);
  return (
    <NothingYet subject="events">
      <EmptyState
        icon="radar"
        title="No events match"
        advice={`${finding} within ${distanceLabel(nearbyRadiusKm, units)} in the last ${dayRange} days.${caveat}`}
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
