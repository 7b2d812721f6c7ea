import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '@components/ui/RowGroup';
import { LinkRow } from '@components/ui/Rows';
import { StackPage } from '@components/ui/StackPage';
import { AlertsLink } from './settings/AlertsLink';
import { DisplaySettings } from './settings/DisplaySettings';
import { SourcesLink } from './settings/SourcesLink';
import { TypeSwitches } from './settings/TypeSwitches';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <StackPage title="Settings">
      <RowGroup>
        <AlertsLink />
        <SourcesLink />
      </RowGroup>
      <DisplaySettings />
      <TypeSwitches />
      <RowGroup>
        <LinkRow
          icon="info-outline"
          title="About"
          detail="Privacy, credits and your data"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </StackPage>
  );
}
