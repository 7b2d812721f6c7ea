import type { ExpoConfig } from 'expo/config';
import { description, version } from './package.json';

const IDENTIFIER = 'app.terrawake';
const BACKGROUND = '#09090B';
const ACCENT = '#9333EA';

type Environment = Record<string, string | undefined>;

/** Stops a build for real people that would lack its satellite map or show sample data. */
function checkProductionBuild(env: Environment) {
  const missing = ['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'].filter((name) => !env[name]?.trim());
  if (missing.length > 0) {
    throw new Error(
      `A production build needs its Google Maps keys. Set ${missing.join(' and ')} in .env or the build's environment (see .env.example).`,
    );
  }
  if (env.TERRAWAKE_WIRING === 'standins') {
    throw new Error('A production build cannot run on sample data. Unset TERRAWAKE_WIRING.');
  }
}

const EMAIL_OR_WEB_ADDRESS = /^([\w.+'-]+@|https?:\/\/)?[\w-]+(\.[\w-]+)+(\/[\w./~%#?=&+@-]*)?$/i;

/** It goes into a header, where a line break or an accent would make a phone refuse every request to NWS. */
function readNwsContact(env: Environment) {
  const contact = env.NWS_CONTACT?.trim();
  if (contact && !EMAIL_OR_WEB_ADDRESS.test(contact)) {
    throw new Error(`NWS_CONTACT must be one email or web address in plain ASCII, not ${JSON.stringify(contact)}.`);
  }
  return contact;
}

export default function appConfig(): ExpoConfig {
  const env: Environment = process.env;
  if (env.APP_ENV === 'production' || ['production', 'preview'].includes(env.EAS_BUILD_PROFILE ?? '')) {
    checkProductionBuild(env);
  }
  const androidGoogleMapsApiKey = env.GOOGLE_MAPS_ANDROID_API_KEY?.trim();
  const iosGoogleMapsApiKey = env.GOOGLE_MAPS_IOS_API_KEY?.trim();
  const reliefWebAppName = env.RELIEFWEB_APP_NAME?.trim();
  const nwsContact = readNwsContact(env);

  return {
    name: 'Terrawake',
    slug: 'terrawake',
    scheme: 'terrawake',
    description,
    version,
    icon: './assets/brand/icon.png',
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND,
    primaryColor: ACCENT,
    ios: {
      bundleIdentifier: IDENTIFIER,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: IDENTIFIER,
      // A cloud backup would take the user's position off the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/brand/adaptive-icon.png',
        monochromeImage: './assets/brand/adaptive-monochrome.png',
        backgroundColor: BACKGROUND,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    web: { favicon: './assets/brand/favicon.png', themeColor: BACKGROUND },
    plugins: [
      // The first plugin edits the native files last, after the libraries have added to them.
      './plugins/withoutUnusedCapabilities',
      ['./plugins/withAsyncStorageSize', { megabytes: 64 }],
      'expo-background-task',
      'expo-font',
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Terrawake uses your location to show hazards near you and to alert you about your coast. It stays on this device.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links CoreMotion whether or not it is used, and the App Store then demands this sentence.
          motionUsagePermission: 'Terrawake does not read motion or fitness data, and never asks for it.',
        },
      ],
      ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: ACCENT }],
      ['expo-splash-screen', { image: './assets/brand/splash.png', imageWidth: 180, backgroundColor: BACKGROUND }],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
      googleMaps: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
      ...(reliefWebAppName && { reliefWebAppName }),
      ...(nwsContact && { nwsContact }),
    },
  };
}
