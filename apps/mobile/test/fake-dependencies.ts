import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';

import { ApiError } from '../src/lib/api-error.ts';
import { createFakeClock } from './fake-clock.ts';
import { createFakeLocation } from './fake-location.ts';
import { createFakeMap } from './fake-map.tsx';
import { createFakeSocket } from './fake-socket.ts';
import { addListener, createObservableValue } from './observable-value.ts';

/** Every method that `clients` lacks rejects with `NO_CONNECTION`. */
function createFakeApi(clients) {
  const rejectRequest = () => Promise.reject(new ApiError('NO_CONNECTION'));
  const proxies = {};
  return new Proxy(proxies, {
    get: (_target, clientName) =>
      (proxies[clientName] ??= new Proxy(
        {},
        { get: (_client, methodName) => clients[clientName]?.[methodName] ?? rejectRequest },
      )),
  });
}

function createStorages(entries) {
  const writeEntry = async (key, value) => void entries.set(key, value);
  const deleteEntry = async (key) => void entries.delete(key);
  return {
    keyValueStorage: {
      getItem: async (key) => entries.get(key) ?? null,
      setItem: writeEntry,
      removeItem: deleteEntry,
    },
    fileStorage: {
      readFile: async (fileName) => entries.get(fileName),
      writeFile: writeEntry,
      deleteFile: deleteEntry,
    },
    tokenStorage: {
      readToken: async () => entries.get('token'),
      writeToken: (token) => writeEntry('token', token),
      deleteToken: () => deleteEntry('token'),
    },
  };
}

/**
 * Returns a simulated phone: its `dependencies`, and the controls and records of each.
 * Pass an earlier phone's `storageEntries` to simulate a restart.
 */
export function createFakeDependencies({
  api = {},
  clock = createFakeClock(),
  locationAccess,
  storageEntries = new Map(),
  ...overrides
} = {}) {
  const map = createFakeMap();
  const socket = createFakeSocket();
  const spokenTexts = [];
  const backHandlers = new Set();
  const linkListeners = new Set();
  const speechShutdownListeners = new Set();
  const wakeLocks = new Set();
  const createAsyncMock = () => jest.fn(async () => {});

  const dependencies = {
    appVersion: '1.0.0',
    map: map.components,
    location: createFakeLocation(clock, locationAccess),
    clock,
    speech: {
      speakText: jest.fn(async (text) => void spokenTexts.push(text)),
      stopSpeech: createAsyncMock(),
      hasVoice: async () => true,
      subscribeToShutdown: (listener) => addListener(speechShutdownListeners, listener),
    },
    notification: {
      requestPermission: createAsyncMock(),
      showNotification: createAsyncMock(),
      showAlert: createAsyncMock(),
      hideNotification: createAsyncMock(),
    },
    keepAwake: { acquireLock: () => addListener(wakeLocks, {}) },
    sharing: { shareText: createAsyncMock(), copyText: createAsyncMock() },
    systemLinks: {
      openAppSettings: createAsyncMock(),
      openLocationSettings: createAsyncMock(),
      openUrl: createAsyncMock(),
      subscribeToIncomingLinks: (listener) => addListener(linkListeners, listener),
    },
    isOnline: createObservableValue(true),
    isInForeground: createObservableValue(true),
    ...createStorages(storageEntries),
    getLanguageTags: () => ['en-GB'],
    subscribeToBackPress: (handler) => addListener(backHandlers, handler),
    createUuid: randomUUID,
    createSocket: socket.createSocket,
    createApiClients: () => createFakeApi(api),
    ...overrides,
  };

  return {
    ...dependencies,
    dependencies,
    api,
    cameras: map.cameras,
    socket,
    spokenTexts,
    storageEntries,
    wakeLocks,
    shutDownSpeech: () => speechShutdownListeners.forEach((listener) => listener()),
    /** Returns false when no handler of the app took the press. */
    pressBack: () => [...backHandlers].reverse().some((handler) => handler()),
    openLink: (url) => linkListeners.forEach((listener) => listener(url)),
  };
}
