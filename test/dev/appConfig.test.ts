import appConfig from '../../app.config';
import eas from '../../eas.json';

const KEYS = { GOOGLE_MAPS_ANDROID_API_KEY: 'android-key', GOOGLE_MAPS_IOS_API_KEY: 'ios-key' };

function configWith(settings: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
  return appConfig();
}

afterEach(() => jest.restoreAllMocks());

test('a development build needs no settings', () => {
  expect(configWith({ EAS_BUILD_PROFILE: 'development', RELIEFWEB_APP_NAME: '' }).extra).toStrictEqual({
    googleMaps: { android: false, ios: false },
  });
});

test('the map keys go to the native build, and the app learns only that they exist', () => {
  const { plugins, extra } = configWith({ ...KEYS, APP_ENV: 'production', RELIEFWEB_APP_NAME: ' approved-name ' });
  expect(plugins).toContainEqual([
    'react-native-maps',
    { androidGoogleMapsApiKey: 'android-key', iosGoogleMapsApiKey: 'ios-key' },
  ]);
  expect(extra).toEqual({ googleMaps: { android: true, ios: true }, reliefWebAppName: 'approved-name' });
});

describe.each([
  ['the production settings', eas.build.production.env],
  ['the preview settings', eas.build.preview.env],
  ['the production profile', { EAS_BUILD_PROFILE: 'production' }],
  ['the preview profile', { EAS_BUILD_PROFILE: 'preview' }],
])('a build with %s', (_name, build) => {
  test('refuses to start without map keys', () => {
    expect(() => configWith(build)).toThrow('Set GOOGLE_MAPS_ANDROID_API_KEY and GOOGLE_MAPS_IOS_API_KEY in');
  });

  test('names the one key that is blank', () => {
    expect(() => configWith({ ...build, ...KEYS, GOOGLE_MAPS_IOS_API_KEY: ' ' })).toThrow(
      'Set GOOGLE_MAPS_IOS_API_KEY in',
    );
  });

  test('refuses sample data', () => {
    expect(() => configWith({ ...build, ...KEYS, TERRAWAKE_WIRING: 'standins' })).toThrow('sample data');
  });
});

test.each([' ops+app@example.org ', 'https://example.org/app?from=nws', 'example.org'])(
  'NWS may be given the contact %j',
  (contact) => {
    expect(configWith({ NWS_CONTACT: contact }).extra.nwsContact).toBe(contact.trim());
  },
);

test.each(['ops@example.org\r\nCookie: a', 'josé@example.org', 'ops@example.org (Ops)', 'ops'])(
  'the contact %j stops the build',
  (contact) => {
    expect(() => configWith({ NWS_CONTACT: contact })).toThrow('NWS_CONTACT must be one email or web address');
  },
);

// Built with Xcode 27, the app crashes at launch on iOS 27 for want of a scene manifest.
test.each(Object.entries(eas.build))('the %s profile builds with Xcode 26', (_name, profile) => {
  expect({ ...eas.build[profile.extends]?.ios, ...profile.ios }.image).toMatch(/-xcode-26\./);
});

// Earlier releases lose markers on Android, and 1.29.0 loses them on Google's map for iOS.
test('react-native-maps stays at 1.28.2, whatever Expo expects', () => {
  expect(require('react-native-maps/package.json').version).toBe('1.28.2');
  expect(require('../../package.json').expo.install.exclude).toContain('react-native-maps');
});
