import { ChoiceRow } from '@components/ui/ChoiceRow';
import { RowGroup } from '@components/ui/Rows';
import { StackPage } from '@components/ui/StackPage';
import { Text } from '@components/ui/Text';
import { HAZARD_LABELS, HAZARD_TYPES } from '@lib/model/event';
import { BANDS, SEVERITIES } from '@lib/model/severity';
import { changeSettings, useSettings } from '@stores/settings';
import { hazardGlyphs } from '@theme/glyphs';

/** Tsunamis go by level, and have their own row on the Alerts screen. */
const TYPES = HAZARD_TYPES.filter((type) => type !== 'tsunami');

const CHOICES = [
  { value: undefined, text: 'Default' },
  ...SEVERITIES.map((value) => ({ value, text: `From ${BANDS[value].label}` })),
  { value: 'off' as const, text: 'Off' },
];

export function AlertTypesScreen() {
  const { typeThresholds, alertMinSeverity, enabledTypes } = useSettings();
  return (
    <StackPage title="By hazard type">
      <Text variant="meta">
        Each type alerts from your minimum severity, {BANDS[alertMinSeverity].label}, unless you give it a level of its
        own.
      </Text>
      <RowGroup>
        {TYPES.map((type) => (
          <ChoiceRow
            key={type}
            icon={hazardGlyphs[type]}
            title={HAZARD_LABELS[type]}
            detail={enabledTypes.includes(type) ? undefined : 'Hidden in Settings, so it never alerts'}
            choices={CHOICES}
            value={typeThresholds[type]}
            onChange={(threshold) => changeSettings({ typeThresholds: { ...typeThresholds, [type]: threshold } })}
          />
        ))}
      </RowGroup>
    </StackPage>
  );
}
