import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LatLon } from '@lib/geo/distance';
import type { NamedPoint } from '@lib/geo/place';

export type TabRoutes = {
  Map: undefined;
  Explore: undefined;
  Nearby: undefined;
  News: undefined;
  Watchlist: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Reader: { id: string };
  Settings: undefined;
  Sources: undefined;
  About: undefined;
  Licences: undefined;
  Alerts: undefined;
  AlertTypes: undefined;
  AlertHistory: undefined;
  AlertSelfCheck: undefined;
  PlacePicker: { purpose: 'here' | 'saved' };
  PlaceMap: { purpose: 'here' | 'saved'; start?: LatLon };
  RenamePlace: { place: NamedPoint };
};

// Types `useNavigation` throughout the app.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
