import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';

const DEFAULT_APPLICATION_ID = 'app.virage.navigation';
const ICON_BACKGROUND_COLOR = '#3566EE';
const SPLASH_BACKGROUND_COLOR = '#172033';

/** Notifee's core library is in a Maven repository inside its npm package. */
const NOTIFEE_MAVEN_REPOSITORY = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

type Environment = Record<string, string | undefined>;

function assertReleaseEnvironment(environment: Environment): void {
  const problems = ['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY']
    .filter((name) => !environment[name]?.trim())
    .map((name) => `${name} is not set`);
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  if (!/^https:\/\/[^\s/]+\S*$/.test(apiUrl)) {
    problems.push(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}"`);
  }
  if (problems.length > 0) {
    throw new Error(`Cannot make a release build: ${problems.join('; ')}. See docs/phone.md.`);
  }
}

export default function createAppConfig(): ExpoConfig {
  const environment = process.env as Environment;
  // Expo CLI sets NODE_ENV to production for every release bundle, also under Gradle and Xcode.
  if (environment.NODE_ENV === 'production') assertReleaseEnvironment(environment);
  const applicationId = environment.APPLICATION_ID || DEFAULT_APPLICATION_ID;

  return {
    name: 'Virage',
    slug: 'virage',
    version: '1.1.0',
    scheme: 'virage',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
      en: './assets/locales/en.json',
      ru: './assets/locales/ru.json',
      tr: './assets/locales/tr.json',
      fr: './assets/locales/fr.json',
    },
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { UIBackgroundModes: ['audio'] },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      // expo-task-manager schedules persisted jobs, which throws without RECEIVE_BOOT_COMPLETED.
      permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      intentFilters: [
        { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: 'geo' }] },
      ],
    },
    plugins: [
      'expo-dev-client',
      'expo-font',
      'expo-localization',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/adaptive-icon.png',
          imageWidth: 240,
          backgroundColor: SPLASH_BACKGROUND_COLOR,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishLocale.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission:
            englishLocale.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      // Background playback would add a media service on Android. iOS gets its mode from `infoPlist`.
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
      [
        'expo-build-properties',
        {
          android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] },
          // An app built with the iOS 27 SDK aborts at launch without the scene life cycle.
          ios: { enableSceneSupport: true },
        },
      ],
      './plugins/with-config-changes.ts',
      './plugins/with-ios-source-map.ts',
      './plugins/with-ios-task-cleanup.ts',
      './plugins/with-notifee.ts',
    ],
  };
}
