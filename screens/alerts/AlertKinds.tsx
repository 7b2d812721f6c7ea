import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TsunamiCaveat } from '@components/tsunami/TsunamiCaveat';
import { ChoiceRow } from '@components/ui/ChoiceRow';
import { LinkRow, RowGroup, SwitchRow } from '@components/ui/Rows';
import { Text } from '@components/ui/Text';
import { thresholdFor } from '@lib/alerts/thresholds';
import { severityOfDanger } from '@lib/model/tsunamiLevels';
import { ALERTS_FROM, LEVEL_WORDS } from '@lib/model/tsunamiWording';
import { changeSettings, useSettings } from '@stores/settings';
import { space } from '@theme/tokens';

const TSUNAMI_CHOICES = [
  ...(['watch', 'advisory', 'warning'] as const).map((level) => ({
    value: severityOfDanger({ level }),
    text: `From ${LEVEL_WORDS[level]}`,
    detail: ALERTS_FROM[level],
  })),
  { value: 'off' as const, text: 'Off', detail: 'No warning or international threat will alert' },
];

export function AlertKinds() {
  const navigation = useNavigation();
  const settings = useSettings();
  const { typeThresholds, watchlistAlerts } = settings;
  const threshold = thresholdFor('tsunami', settings);
  const chosen = TSUNAMI_CHOICES.find(({ value }) => value === threshold);
  const changed = Object.values({ ...typeThresholds, tsunami: undefined }).filter(Boolean).length;
  return (
    <>
      <RowGroup>
        <View>
          <ChoiceRow
            icon="tsunami"
            title="Tsunamis on my coast"
            choices={TSUNAMI_CHOICES}
            value={threshold}
            onChange={(tsunami) => changeSettings({ typeThresholds: { ...typeThresholds, tsunami } })}
          />
          <Text variant="caption" style={styles.effect}>
            {settings.enabledTypes.includes('tsunami') ? chosen?.detail : 'Hidden in Settings, so they never alert'}
          </Text>
        </View>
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
      <TsunamiCaveat />
    </>
  );
}

const styles = StyleSheet.create({ effect: { marginTop: -space.xs, paddingBottom: space.md } });
