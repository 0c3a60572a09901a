/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, test } from '@jest/globals';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://virage.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};

function introspectConfig(environment) {
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...environment,
      },
    },
  );
}

describe('the generated native config of a release', () => {
  let config, manifest, application, infoPlist;

  beforeAll(() => {
    config = JSON.parse(introspectConfig(RELEASE_ENVIRONMENT).stdout);
    manifest = config._internal.modResults.android.manifest.manifest;
    application = manifest.application[0];
    infoPlist = config._internal.modResults.ios.infoPlist;
  });

  test('declares the Android permissions of background guidance, and no microphone or overlay', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_BACKGROUND_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
      ]),
    );
    expect(permissions).not.toContain('RECORD_AUDIO');
    expect(permissions).not.toContain('SYSTEM_ALERT_WINDOW');
  });

  test("has Notifee's service as its only foreground service, with the location type", () => {
    expect(application.service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'location',
        'tools:replace': 'android:foregroundServiceType',
      },
    ]);
  });

  test("points Gradle at Notifee's Maven repository", () => {
    const { value } = config._internal.modResults.android.gradleProperties.find(
      ({ key }) => key === 'android.extraMavenRepos',
    );
    expect(existsSync(path.join(JSON.parse(value)[0].url, 'app/notifee/core'))).toBe(true);
  });

  test('lets iOS locate and speak in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
  });

  test('explains each iOS location permission in four languages', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'));
    const texts = ['en', 'ru', 'tr', 'fr'].flatMap((language) => {
      const localePath = path.join(PROJECT_DIRECTORY, config.locales[language]);
      const { ios } = JSON.parse(readFileSync(localePath, 'utf8'));
      return usageKeys.map((key) => ios[key]);
    });
    expect(new Set(texts.filter(Boolean)).size).toBe(8);
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('takes the map keys from the environment', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
    expect(infoPlist.GMSApiKey).toBe('ios-key');
  });

  test('opens virage links on both platforms, and geo links on Android', () => {
    const androidSchemes = application.activity[0]['intent-filter']
      .flatMap(({ data = [] }) => data)
      .map(({ $ }) => $['android:scheme']);
    expect(androidSchemes).toEqual(expect.arrayContaining(['virage', 'geo']));
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('virage');
  });

  test('adopts the scene life cycle on iOS', () => {
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain(
      'EXExpoAppSceneDelegate',
    );
  });

  test('keeps the Activity when the phone is rotated, docked or given an input device', () => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'uiMode', 'navigation']),
    );
  });

  test('allows landscape', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
    expect(infoPlist.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });
});

test.each([
  ['GOOGLE_MAPS_ANDROID_API_KEY', ''],
  ['GOOGLE_MAPS_IOS_API_KEY', ' '],
  ['EXPO_PUBLIC_API_URL', 'http://virage.example'],
])('refuses a release with %s="%s"', (name, value) => {
  const { status, stderr } = introspectConfig({ ...RELEASE_ENVIRONMENT, [name]: value });
  expect(status).not.toBe(0);
  expect(stderr).toContain(`Cannot make a release build: ${name}`);
});

test('accepts a development build with an HTTP server', () => {
  expect(introspectConfig({ EXPO_PUBLIC_API_URL: 'http://localhost:3000' }).status).toBe(0);
});
