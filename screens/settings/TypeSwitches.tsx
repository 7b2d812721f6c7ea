import { RowGroup } from '@components/ui/RowGroup';
import { SwitchRow } from '@components/ui/Rows';
import { SectionLabel } from '@components/ui/SectionLabel';
import { HAZARD_LABELS, HAZARD_TYPES } from '@lib/events/model';
import { withMember } from '@lib/settings/settings';
import { changeSettings, useSetting } from '@stores/settings';
import { hazardGlyphs } from '@theme/glyphs';

export function TypeSwitches() {
  const enabledTypes = useSetting('enabledTypes');
  return (
    <>
      <SectionLabel>Hazards to show</SectionLabel>
      <RowGroup>
        {HAZARD_TYPES.map((type) => (
          <SwitchRow
            key={type}
            icon={hazardGlyphs[type]}
            title={HAZARD_LABELS[type]}
            value={enabledTypes.includes(type)}
            onChange={(shown) => changeSettings({ enabledTypes: withMember(enabledTypes, type, shown) })}
          />
        ))}
      </RowGroup>
    </>
  );
}
