import { ThemeProvider } from '@rneui/themed';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@components/ui/ErrorBoundary';
import { useStartup } from '@hooks/useStartup';
import { useHasBeenOpened } from '@platform/launch';
import { queryClient } from '@platform/queryClient';
import { AppShell } from '@screens/shell/AppShell';
import { elementsTheme } from '@theme/libraryThemes';
import { colors } from '@theme/tokens';

export function App() {
  const ready = useStartup();
  // The screens refresh every source, which a background check on mobile data must not.
  const opened = useHasBeenOpened();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider theme={elementsTheme}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <ErrorBoundary>{ready && opened && <AppShell />}</ErrorBoundary>
          </QueryClientProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
