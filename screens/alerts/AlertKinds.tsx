import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '@components/ui/RowGroup';
import { LinkRow, SwitchRow } from '@components/ui/Rows';
import { changeSettings, useSettings } from '@stores/settings';

export function AlertKinds() {
  const navigation = useNavigation();
  const { typeThresholds, watchlistAlerts } = useSettings();
  const changed = Object.values(typeThresholds).filter(Boolean).length;
  return (
    <RowGroup>
      <LinkRow
        icon="tune"
        title="By hazard type"
        value={changed > 0 ? `${changed} changed` : undefined}
        onPress={() => navigation.navigate('AlertTypes')}
      />
      <SwitchRow
        icon="star"
        title="Watchlist updates"
        detail="When a followed event changes"
        value={watchlistAlerts}
        onChange={(on) => changeSettings({ watchlistAlerts: on })}
      />
    </RowGroup>
  );
}
