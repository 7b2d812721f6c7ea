import { NavigationContainer } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { ToastHost } from '@components/ui/toast/ToastHost';
import { useAlertAccessRefresh } from '@hooks/useAlerts';
import { useLiveData } from '@hooks/useLiveData';
import { wiring } from '@platform/wiring';
import { useOpenEvent } from '@stores/openEvent';
import { useResetCount } from '@stores/screenState';
import { navigationTheme } from '@theme/libraryThemes';
import { colors } from '@theme/tokens';
import { EventDetailSheet } from '../EventDetailSheet';
import { AlertResponder } from './AlertResponder';
import { RootStack } from './RootStack';
import { useEventLinks } from './useEventLinks';

/** Marks a build whose events are not from the live providers. */
function DataLabel() {
  if (!wiring.dataLabel) return null;
  return (
    <Text variant="badge" color={colors.accentText} maxFontSizeMultiplier={1.3} style={styles.label}>
      {wiring.dataLabel}
    </Text>
  );
}

/** The sheet and its library are not loaded until an event is opened. */
function OpenSheet() {
  const event = useOpenEvent((state) => state.event);
  return event && <EventDetailSheet event={event} />;
}

function Pages() {
  const sheetIsUp = useOpenEvent(({ event, covered }) => event !== undefined && !covered);
  // A flattened view would appear only with `aria-hidden`, and Android reloads a map that changes parent.
  return (
    <View testID="pages" collapsable={false} aria-hidden={sheetIsUp} style={styles.pages}>
      <RootStack />
    </View>
  );
}

function Screens() {
  useLiveData();
  useAlertAccessRefresh();
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <View style={styles.pages}>
        <Pages />
        <OpenSheet />
      </View>
      <DataLabel />
      <AlertResponder />
    </NavigationContainer>
  );
}

export function AppShell() {
  // Outside the screens, or a reset would follow the link that launched the app once more.
  useEventLinks();
  return (
    <>
      <Screens key={useResetCount()} />
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: 2, textAlign: 'center', backgroundColor: colors.card },
  pages: { flex: 1 },
});
