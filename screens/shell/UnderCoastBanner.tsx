import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TsunamiBanner } from '@components/tsunami/TsunamiBanner';
import { useUnservedCoastNote } from '@components/tsunami/useUnservedCoastNote';
import { alertedCoasts } from '@lib/catalog/myCoasts';
import { placesOf } from '@lib/geo/place';
import { useHazards } from '@stores/hazards';
import { useSettings } from '@stores/settings';
import { column, space } from '@theme/tokens';

function useAlertedCoasts() {
  const catalog = useHazards((hazards) => hazards.catalog);
  const settings = useSettings();
  return useMemo(
    () => (settings.enabledTypes.includes('tsunami') ? alertedCoasts(catalog, placesOf(settings)) : []),
    [catalog, settings],
  );
}

/** Puts the tsunami banner above every tab. The banner then takes over keeping clear of the status bar. */
export function UnderCoastBanner({ children }: { children: ReactNode }) {
  useUnservedCoastNote();
  const coasts = useAlertedCoasts();
  const insets = useSafeAreaInsets();
  const shown = coasts.length > 0;
  const remaining = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);
  return (
    <>
      {shown && (
        <View style={[styles.banner, { paddingTop: insets.top + space.sm }]}>
          <TsunamiBanner coasts={coasts} />
        </View>
      )}
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { ...column, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
