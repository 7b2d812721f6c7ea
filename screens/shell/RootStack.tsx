import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { ErrorBoundary } from '@components/ui/ErrorBoundary';
import type { StackRoutes } from '@hooks/routes';
import { coverSheet } from '@stores/openEvent';
import { AboutScreen } from '../AboutScreen';
import { AlertHistoryScreen } from '../AlertHistoryScreen';
import { AlertSelfCheckScreen } from '../AlertSelfCheckScreen';
import { AlertsScreen } from '../AlertsScreen';
import { AlertTypesScreen } from '../AlertTypesScreen';
import { LicencesScreen } from '../LicencesScreen';
import { PlaceMapScreen } from '../PlaceMapScreen';
import { PlacePickerScreen } from '../PlacePickerScreen';
import { ReaderScreen } from '../ReaderScreen';
import { RenamePlaceScreen } from '../RenamePlaceScreen';
import { SettingsScreen } from '../SettingsScreen';
import { SourcesScreen } from '../SourcesScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export const RootStack = memo(function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ beforeRemove: () => coverSheet(false) }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Reader" getComponent={() => ReaderScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
      <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
      <Stack.Screen name="AlertTypes" getComponent={() => AlertTypesScreen} />
      <Stack.Screen name="AlertHistory" getComponent={() => AlertHistoryScreen} />
      <Stack.Screen name="AlertSelfCheck" getComponent={() => AlertSelfCheckScreen} />
      <Stack.Screen name="PlacePicker" getComponent={() => PlacePickerScreen} />
      {/* On iOS, a drag of the map would otherwise go back. */}
      <Stack.Screen name="PlaceMap" getComponent={() => PlaceMapScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="RenamePlace" getComponent={() => RenamePlaceScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
    </Stack.Navigator>
  );
});
