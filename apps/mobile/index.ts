import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createElement } from 'react';

import { subscribeToBackPress } from './src/adapters/back-button.ts';
import { systemClock } from './src/adapters/clock.ts';
import { createOnlineStatus, foregroundStatus } from './src/adapters/device-status.ts';
import { googleMapComponents } from './src/adapters/google-map/index.ts';
import { expoKeepAwake } from './src/adapters/keep-awake.ts';
import { defineBackgroundLocationTask, expoLocationSource } from './src/adapters/location.ts';
import { createGuidanceNotification } from './src/adapters/notification.ts';
import { registerApp } from './src/adapters/root-component.ts';
import { systemSharing } from './src/adapters/sharing.ts';
import { createSpeechOutput } from './src/adapters/speech.ts';
import { documentFileStorage, secureTokenStorage } from './src/adapters/storage.ts';
import { systemLinks } from './src/adapters/system-links.ts';
import { App } from './src/app/App.tsx';
import { createAppRuntime } from './src/app/create-app-runtime.ts';
import { createApiClients } from './src/services/api/create-api-clients.ts';
import { createSocketFactory } from './src/services/socket/create-socket-factory.ts';

const serverUrl = process.env.EXPO_PUBLIC_API_URL as string | undefined;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. See docs/phone.md.');

const notification = createGuidanceNotification();
const runtime = createAppRuntime({
  appVersion: Constants.expoConfig?.version ?? '',
  map: googleMapComponents,
  location: expoLocationSource,
  clock: systemClock,
  speech: createSpeechOutput(),
  notification,
  keepAwake: expoKeepAwake,
  sharing: systemSharing,
  systemLinks,
  isOnline: createOnlineStatus(),
  isInForeground: foregroundStatus,
  keyValueStorage: AsyncStorage,
  fileStorage: documentFileStorage,
  tokenStorage: secureTokenStorage,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  subscribeToBackPress,
  createUuid: randomUUID,
  createSocket: createSocketFactory(serverUrl),
  createApiClients: (getToken) => createApiClients(serverUrl, getToken),
});

defineBackgroundLocationTask(runtime.receiveBackgroundFixes);
// A reload makes Notifee iterate over its running tasks without a lock, so they end first.
registerApp(createElement(App, { runtime }), () => notification.hideNotification());
