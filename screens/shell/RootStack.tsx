import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { ErrorBoundary } from '@components/ui/ErrorBoundary';
import type { StackRoutes } from '@hooks/routes';
import { SettingsScreen } from '../SettingsScreen';
import { SourcesScreen } from '../SourcesScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export const RootStack = memo(function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
    </Stack.Navigator>
  );
});
