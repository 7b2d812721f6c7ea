import { useMemo } from 'react';
import { Card } from '@components/ui/Card';
import { Segmented } from '@components/ui/Segmented';
import { Text } from '@components/ui/Text';
import { countReaching, describeReachThresholds, describeThresholds } from '@lib/alerts/thresholdWords';
import { placesOf } from '@lib/geo/place';
import { BANDS, SEVERITIES } from '@lib/model/severity';
import { counted } from '@lib/util/text';
import { useAlertHistory } from '@stores/alerts';
import { currentTime } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { changeSettings, useSettings } from '@stores/settings';
import { bandLook } from '@theme/severity';

const BAND_SEGMENTS = SEVERITIES.map((value) => ({ value, text: BANDS[value].label, look: bandLook[value] }));

export function ThresholdCard() {
  const settings = useSettings();
  const events = useHazards((hazards) => hazards.events);
  const history = useAlertHistory();
  const count = useMemo(() => countReaching(events, history, settings, currentTime()), [events, history, settings]);
  const byReach = describeReachThresholds(settings);
  return (
    <Card>
      <Segmented
        label="Minimum severity"
        segments={BAND_SEGMENTS}
        value={settings.alertMinSeverity}
        onChange={(alertMinSeverity) => changeSettings({ alertMinSeverity })}
      />
      <Text variant="meta">{describeThresholds(settings)}</Text>
      {byReach ? <Text variant="meta">{byReach}</Text> : null}
      {placesOf(settings).length > 0 && (
        <Text variant="control">{`${count > 0 ? counted(count, 'event') : 'No events'} near your places met your thresholds in the last ${settings.dayRange} days.`}</Text>
      )}
    </Card>
  );
}
