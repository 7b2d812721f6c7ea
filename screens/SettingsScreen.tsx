import { RowGroup } from '@components/ui/RowGroup';
import { StackPage } from '@components/ui/StackPage';
import { AlertsLink } from './settings/AlertsLink';
import { DisplaySettings } from './settings/DisplaySettings';
import { SourcesLink } from './settings/SourcesLink';
import { TypeSwitches } from './settings/TypeSwitches';

export function SettingsScreen() {
  return (
    <StackPage title="Settings">
      <RowGroup>
        <AlertsLink />
        <SourcesLink />
      </RowGroup>
      <DisplaySettings />
      <TypeSwitches />
    </StackPage>
  );
}
