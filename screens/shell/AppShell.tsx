import { NavigationContainer } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ToastHost } from '@components/ui/toast/ToastHost';
import { useLiveData } from '@hooks/useLiveData';
import { useOpenEvent } from '@stores/openEvent';
import { navigationTheme } from '@theme/libraryThemes';
import { EventDetailSheet } from '../EventDetailSheet';
import { RootStack } from './RootStack';

export function AppShell() {
  useLiveData();
  const sheetIsUp = useOpenEvent(({ event }) => event !== undefined);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <View aria-hidden={sheetIsUp} style={styles.pages}>
        <RootStack />
      </View>
      <EventDetailSheet />
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
