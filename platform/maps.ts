import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Whose map this phone can show. Android without a Google key has none: mounting one would crash. */
export function mapProvider(): 'google' | 'apple' | undefined {
  if (Constants.expoConfig?.extra?.googleMaps?.[Platform.OS]) return 'google';
  return Platform.OS === 'ios' ? 'apple' : undefined;
}
