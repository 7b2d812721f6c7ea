import { useMemo } from 'react';
import { Card } from '@components/ui/Card';
import { Segmented } from '@components/ui/Segmented';
import { Text } from '@components/ui/Text';
import { countReaching, THRESHOLD_MEANINGS } from '@lib/alerts/thresholds';
import { BANDS, SEVERITIES } from '@lib/events/severity';
import { counted } from '@lib/format/words';
import { placesOf } from '@lib/places/place';
import { changeSettings, useSettings } from '@stores/settings';
import { useSituation } from '@stores/situation';
import { bandLook } from '@theme/severity';

const BAND_SEGMENTS = SEVERITIES.map((value) => ({ value, text: BANDS[value].label, look: bandLook[value] }));

export function ThresholdCard() {
  const settings = useSettings();
  const events = useSituation((situation) => situation.events);
  const count = useMemo(() => countReaching(events, settings), [events, settings]);
  return (
    <Card>
      <Segmented
        label="Minimum severity"
        segments={BAND_SEGMENTS}
        value={settings.alertMinSeverity}
        onChange={(alertMinSeverity) => changeSettings({ alertMinSeverity })}
      />
      <Text variant="meta">
        {THRESHOLD_MEANINGS[settings.alertMinSeverity]}{' '}
        {placesOf(settings).length > 0 && (
          <Text variant="control">{`${count > 0 ? counted(count, 'event') : 'No events'} near your places reached this in the last ${settings.dayRange} days.`}</Text>
        )}
      </Text>
    </Card>
  );
}
