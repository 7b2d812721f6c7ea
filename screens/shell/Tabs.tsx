import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@components/ui/ErrorBoundary';
import { Icon } from '@components/ui/Icon';
import type { TabRoutes } from '@hooks/routes';
import type { IconName } from '@theme/glyphs';
import { colors } from '@theme/tokens';
import { fonts } from '@theme/typography';
import { ExploreScreen } from '../ExploreScreen';
import { MapScreen } from '../MapScreen';
import { NearbyScreen } from '../NearbyScreen';
import { NewsScreen } from '../NewsScreen';
import { WatchlistScreen } from '../WatchlistScreen';
import { StorageTrouble } from './StorageTrouble';
import { UnderCoastBanner } from './UnderCoastBanner';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Map: 'map',
  Explore: 'explore',
  Nearby: 'near-me',
  News: 'newspaper',
  Watchlist: 'star',
};
const BAR_HEIGHT = 56;

export function Tabs() {
  const insets = useSafeAreaInsets();
  return (
    <UnderCoastBanner>
      <Tab.Navigator
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        tabBar={(props) => (
          <>
            <StorageTrouble />

            <BottomTabBar {...props} />
          </>
        )}
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarAccessibilityLabel: route.name,
          tabBarIcon: ({ color }) => <Icon name={ICONS[route.name]} size={24} color={color} />,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        })}
      >
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Explore" getComponent={() => ExploreScreen} />
        <Tab.Screen name="Nearby" getComponent={() => NearbyScreen} />
        <Tab.Screen name="News" getComponent={() => NewsScreen} />
        <Tab.Screen name="Watchlist" getComponent={() => WatchlistScreen} />
      </Tab.Navigator>
    </UnderCoastBanner>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.medium, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
});
