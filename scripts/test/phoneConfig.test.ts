import { execFileSync } from 'node:child_process';

import { expect, test } from 'vitest';

/** The Info.plist, manifest and Gradle properties that Expo's config plugins would write. */
function nativeConfig(variant: string) {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { ios, android } = JSON.parse(String(output))._internal.modResults;
  const { manifest } = android.manifest;
  return {
    plist: ios.infoPlist,
    manifest,
    application: manifest.application[0],
    gradle: android.gradleProperties,
  };
}

const release = nativeConfig('');

test('iOS asks only for what the app uses', () => {
  expect(
    Object.keys(release.plist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
  expect(release.plist.NSCameraUsageDescription).toContain('QR code');
  expect(release.plist.UIBackgroundModes).toBeUndefined();
});

test("Android asks only for what the app uses, and strikes out the libraries' microphone and storage", () => {
  const named = (node) =>
    release.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  expect(named(undefined)).toEqual(['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  expect(named('remove')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('only a development build may use plain http', () => {
  const allowed = ({ plist, application }) => [
    plist.NSAppTransportSecurity,
    application.$['android:usesCleartextTraffic'],
  ];

  expect(allowed(release)).toEqual([
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    'false',
  ]);
  expect(allowed(nativeConfig('development'))).toEqual([
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    'true',
  ]);
});

test('the app rotates, runs on tablets and opens gamenight links', () => {
  const [activity] = release.application.activity;

  expect(release.plist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(release.plist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(release.plist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('gamenight');
  expect(activity.$['android:screenOrientation']).toBe('unspecified');
  expect(activity['intent-filter'].flatMap(({ data = [] }) => data)).toEqual([
    { $: { 'android:scheme': 'gamenight' } },
  ]);
});

test("Android's storage cap is raised", () => {
  expect(release.gradle).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});
