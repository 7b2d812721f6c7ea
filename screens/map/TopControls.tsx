import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TypeChips } from '@components/event/TypeChips';
import { Chip } from '@components/ui/Chip';
import { IconButton } from '@components/ui/IconButton';
import { useRefresh, useSyncStatus } from '@hooks/useSyncStatus';
import { useTightFit } from '@hooks/useTightFit';
import { failureLabel } from '@lib/sync/status';
import { colors, space, translucent } from '@theme/tokens';
import { SyncBanner } from './SyncBanner';

/** Keeps the status bar readable over ice and desert. */
const SHADE = [translucent(colors.page, 0.7), translucent(colors.page, 0)] as const;

/** `barOnly` leaves the chips out, where the map needs their room. */
export const TopControls = memo(function TopControls({ barOnly }: { barOnly: boolean }) {
  const { narrow } = useTightFit();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { refresh, refreshing } = useRefresh();
  const { failed, loading, offline } = useSyncStatus();
  return (
    <View style={[styles.top, { paddingTop: insets.top + space.md }]}>
      <LinearGradient colors={SHADE} style={[StyleSheet.absoluteFill, styles.shade]} />
      <View style={[styles.bar, narrow && styles.narrowBar]}>
        <SyncBanner />
        <IconButton
          look="glass"
          icon="refresh"
          label="Refresh"
          busy={refreshing || (loading && !offline)}
          onPress={refresh}
        />
        <IconButton
          look="glass"
          icon="notifications"
          label="Alert history"
          onPress={() => navigation.navigate('AlertHistory')}
        />
        <IconButton look="glass" icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </View>
      {!barOnly && <TypeChips glass />}
      {!barOnly && failed.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.failures}
        >
          {failed.map((state) => (
            <Chip
              key={state.source}
              glass
              icon="cloud-off"
              text={failureLabel(state)}
              onPress={() => navigation.navigate('Sources')}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  top: { pointerEvents: 'box-none' },
  shade: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
    marginHorizontal: space.lg,
    marginBottom: space.xs,
  },
  narrowBar: { gap: space.xs, marginHorizontal: space.sm },
  strip: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  failures: { gap: space.sm, paddingHorizontal: space.lg },
});
