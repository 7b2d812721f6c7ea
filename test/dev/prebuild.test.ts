import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let project: string;

const written = (file: string) => readFileSync(path.join(project, file), 'utf8').replace(/>\s+</g, '><');

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'terrawake-prebuild-'));
  for (const name of ['app.config.ts', 'assets/brand', 'package.json', 'plugins']) {
    cpSync(name, path.join(project, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
    env: {
      ...process.env,
      APP_ENV: 'production',
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
      TERRAWAKE_WIRING: 'live',
    },
  });
}, 120_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('the iOS project', () => {
  const info = () => written('ios/Terrawake/Info.plist');

  test('carries the map key', () => {
    expect(info()).toContain('<key>GMSApiKey</key><string>ios-key</string>');
  });

  test('asks for location only while in use', () => {
    expect(info().match(/NSLocation\w*UsageDescription/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('explains the motion framework that the location library links, as the App Store requires', () => {
    expect(info()).toContain('<key>NSMotionUsageDescription</key><string>Terrawake does not read motion');
  });

  test('may run the background check and nothing else in the background', () => {
    expect(info()).toContain('<key>UIBackgroundModes</key><array><string>processing</string></array>');
    expect(info()).toContain('<key>BGTaskSchedulerPermittedIdentifiers</key>');
  });

  test('is entitled to time-sensitive alerts and not to push', () => {
    expect(written('ios/Terrawake/Terrawake.entitlements').match(/(?<=<key>)[^<]+/g)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });
});

describe('the Android project', () => {
  const manifest = () => written('android/app/src/main/AndroidManifest.xml');

  test('carries the map key', () => {
    expect(manifest()).toContain('android:name="com.google.android.geo.API_KEY" android:value="android-key"');
  });

  test('asks only for the permissions in use', () => {
    expect(manifest().match(/(?<=<uses-permission android:name="[\w.]+\.)\w+(?="\/>)/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('keeps its data out of cloud backups', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test("has room for a busy day's cache", () => {
    expect(written('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });
});
