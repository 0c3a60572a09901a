import { randomUUID } from 'node:crypto';

import { createListenerMiddleware } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';
import { createI18n } from '@virage/i18n';

import { ApiError } from '../src/lib/api-error.ts';
import { createApiClients } from '../src/services/api/create-api-clients.ts';
import { createAccountServices } from '../src/services/auth/create-account-services.ts';
import { startSettingsService } from '../src/services/settings/settings-service.ts';
import { selectAuthToken } from '../src/store/auth-session-slice.ts';
import { createStore } from '../src/store/create-store.ts';
import { setGuidanceView } from '../src/store/guidance-slice.ts';
import { changeSettings } from '../src/store/settings-slice.ts';
import { createFakeSocket } from './fake-socket.ts';
import { createObservableValue } from './observable-value.ts';

/** Far longer than any request takes, so that the order of edits does not depend on latency. */
const EDIT_INTERVAL_S = 60;

const createTarget = (name) => ({ lat: 47.2, lng: 1.4, name, placeId: name });

/**
 * Runs the phone's real store and account services against a test server. Its timers never fire
 * and its socket never connects, so it is offline except when a test calls `syncNow`.
 */
export async function startSyncDevice(server, { clockSkewS = 0, storage = new Map() } = {}) {
  const { middleware, startListening } = createListenerMiddleware();
  const store = createStore(middleware);
  const api = createApiClients(server.client.url, () => selectAuthToken(store.getState()));
  const socket = createFakeSocket();
  socket.dropConnection();
  const getTimeMs = () => server.clock.getTimeMs() + clockSkewS * 1000;
  const dependencies = {
    clock: { getTimeMs, startTimeout: () => () => {} },
    isOnline: createObservableValue(true),
    isInForeground: createObservableValue(true),
    keyValueStorage: {
      getItem: async (key) => storage.get(key) ?? null,
      setItem: async (key, value) => void storage.set(key, value),
    },
    tokenStorage: {
      readToken: async () => storage.get('token'),
      writeToken: async (token) => void storage.set('token', token),
      deleteToken: async () => void storage.delete('token'),
    },
    getLanguageTags: () => ['en'],
    createUuid: randomUUID,
    createSocket: socket.createSocket,
  };

  const exchanges = [];
  let interceptResponse;
  const { exchangeChanges } = api.account;
  api.account.exchangeChanges = async (request) => {
    const response = await exchangeChanges(request);
    exchanges.push({ request, response });
    const intercept = interceptResponse;
    interceptResponse = undefined;
    await intercept?.();
    return response;
  };
  api.search.reverseGeocode = () => Promise.reject(new ApiError('NO_CONNECTION'));

  const context = {
    dependencies,
    store,
    api,
    startListening,
    queryClient: new QueryClient(),
    i18n: createI18n('en'),
    showToast() {},
  };
  const { services, start } = createAccountServices(context);
  await startSettingsService(context);
  await start();

  const createEdit =
    (edit) =>
    (...parameters) => {
      server.clock.advanceSeconds(EDIT_INTERVAL_S);
      edit(...parameters);
    };
  /** `whileInFlight` runs after the server has handled the request, and before the response arrives. */
  function syncNow(whileInFlight) {
    interceptResponse = whileInFlight;
    return services.sync.syncNow();
  }

  return {
    store,
    storage,
    exchanges,
    auth: services.auth,
    syncNow,
    syncAndLoseResponse: () => syncNow(() => Promise.reject(new ApiError('NO_CONNECTION'))),
    async signIn(email) {
      await services.auth.requestCode(email);
      await services.auth.verifyCode({
        email,
        code: server.environment.mailServer.getSignInCode(email),
      });
      await syncNow();
    },
    saveFavorite: createEdit((kind, name) =>
      services.favorites.saveFavorite(kind, createTarget(name)),
    ),
    renameFavorite: createEdit(services.favorites.renameFavorite),
    deleteFavorite: createEdit(services.favorites.deleteFavorite),
    recordSearch: createEdit(services.history.recordSearch),
    deleteSearch: createEdit(services.history.deleteSearch),
    clearHistory: createEdit(services.history.clearHistory),
    changeSettings: createEdit((settings) => store.dispatch(changeSettings(settings))),
    recordDrive: createEdit((name) => {
      const target = createTarget(name);
      const tripSummary = {
        id: randomUUID(),
        origin: target,
        destination: target,
        distanceM: 900,
        durationS: 30,
        startedAtMs: getTimeMs() - 30_000,
        completed: true,
      };
      store.dispatch(setGuidanceView({ isFreeDriving: false, tripSummary }));
    }),
    getData() {
      const { favorites, history, settings } = store.getState();
      return { favorites, ...history, settings: settings.values };
    },
  };
}

/** Signs one device for each of `clockSkewsS` in to a new account. */
export async function startSignedInDevices(server, clockSkewsS) {
  const email = `${randomUUID()}@example.com`;
  const devices = [];
  for (const clockSkewS of clockSkewsS) {
    const device = await startSyncDevice(server, { clockSkewS });
    await device.signIn(email);
    devices.push({ ...device, email });
  }
  return devices;
}

/** The first round uploads every device's changes, and the second delivers them. */
export async function syncDevices(devices) {
  for (const device of [...devices, ...devices]) await device.syncNow();
}
