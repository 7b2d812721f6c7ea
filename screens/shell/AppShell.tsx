import { NavigationContainer } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ToastHost } from '@components/ui/toast/ToastHost';
import { useAlertUpkeep } from '@hooks/useAlertUpkeep';
import { useLiveData } from '@hooks/useLiveData';
import { useOpenEvent } from '@stores/openEvent';
import { navigationTheme } from '@theme/libraryThemes';
import { EventDetailSheet } from '../EventDetailSheet';
import { AlertResponder } from './AlertResponder';
import { DataLabel } from './DataLabel';
import { RootStack } from './RootStack';
import { useEventLinks } from './useEventLinks';

export function AppShell() {
  useLiveData();
  useAlertUpkeep();
  useEventLinks();
  const sheetIsUp = useOpenEvent(({ event, covered }) => event !== undefined && !covered);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <View style={styles.pages}>
        <View aria-hidden={sheetIsUp} style={styles.pages}>
          <RootStack />
        </View>
        <EventDetailSheet />
      </View>
      <DataLabel />
      <ToastHost />
      <AlertResponder />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
