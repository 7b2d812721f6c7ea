import { CoastSwitchRow } from '@components/tsunami/CoastSwitchRow';
import { RowGroup, SwitchRow } from '@components/ui/Rows';
import { SectionLabel, Text } from '@components/ui/Text';
import { HAZARD_LABELS, HAZARD_TYPES } from '@lib/model/event';
import { withMember } from '@lib/settings/settings';
import { changeSettings, useSetting } from '@stores/settings';
import { hazardGlyphs } from '@theme/glyphs';

export function TypeSwitches() {
  const enabledTypes = useSetting('enabledTypes');
  return (
    <>
      <SectionLabel>Hazards to show</SectionLabel>
      <RowGroup>
        {HAZARD_TYPES.map((type) => {
          const row = {
            icon: hazardGlyphs[type],
            title: HAZARD_LABELS[type],
            value: enabledTypes.includes(type),
            onChange: (shown: boolean) => changeSettings({ enabledTypes: withMember(enabledTypes, type, shown) }),
          };
          return type === 'tsunami' ? (
            <CoastSwitchRow
              key={type}
              {...row}
              consequence="While tsunamis are hidden, you get no notification or banner when your coast is warned."
            />
          ) : (
            <SwitchRow key={type} {...row} />
          );
        })}
      </RowGroup>
      <Text variant="caption">A hidden type raises no alerts, except for events on your watchlist.</Text>
    </>
  );
}
