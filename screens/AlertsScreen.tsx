import { useNavigation } from '@react-navigation/native';
import { AllAlertProblems } from '@components/alerts/AlertProblem';
import { RadiusPicker } from '@components/places/RadiusPicker';
import { LinkRow, RowGroup } from '@components/ui/Rows';
import { StackPage } from '@components/ui/StackPage';
import { SectionLabel } from '@components/ui/Text';
import { AlertKinds } from './alerts/AlertKinds';
import { MainSwitch } from './alerts/MainSwitch';
import { PlaceRows } from './alerts/PlaceRows';
import { TestAlertRow } from './alerts/TestAlertRow';
import { ThresholdCard } from './alerts/ThresholdCard';

export function AlertsScreen() {
  const navigation = useNavigation();
  return (
    <StackPage title="Alerts">
      <MainSwitch />
      <AllAlertProblems />
      <SectionLabel>Minimum severity</SectionLabel>
      <ThresholdCard />
      <AlertKinds />
      <SectionLabel>Places</SectionLabel>
      <PlaceRows />
      <SectionLabel>Distance from each place</SectionLabel>
      <RadiusPicker />
      <RowGroup>
        <LinkRow icon="history" title="Alert history" onPress={() => navigation.navigate('AlertHistory')} />
        <LinkRow icon="health-and-safety" title="Self-check" onPress={() => navigation.navigate('AlertSelfCheck')} />
        <TestAlertRow />
      </RowGroup>
    </StackPage>
  );
}
