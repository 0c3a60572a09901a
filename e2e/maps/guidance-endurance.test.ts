import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { expect, onTestFinished, test } from 'vitest';

import { createAppRuntime } from '../../apps/mobile/src/app/create-app-runtime.ts';
import { createApiClients } from '../../apps/mobile/src/services/api/create-api-clients.ts';
import { createSocketFactory } from '../../apps/mobile/src/services/socket/create-socket-factory.ts';
import { selectSessionState } from '../../apps/mobile/src/store/guidance-slice.ts';
import { changeSettings } from '../../apps/mobile/src/store/settings-slice.ts';
import { createFakeClock } from '../../apps/mobile/test/fake-clock.ts';
import { createFakeLocation } from '../../apps/mobile/test/fake-location.ts';
import { simulateDrive } from '../../dev/drive-simulator/simulate-drive.ts';
import { readReferenceCases, startReferenceServer } from '../../dev/reference-data.ts';

const MAP_NAME = 'ru-moscow';
const TRIP_COUNT = 40;
const TRIP_DURATION_S = 900;
const WARM_UP_TRIP_COUNT = 10;

/** Keeping each trip's route, or 100 bytes of each fix, would exceed it. */
const MAX_HEAP_GROWTH_BYTES = 1_500_000;

function measureHeapBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return process.memoryUsage().heapUsed;
}

/** A phone that records nothing, so that any growth of the heap is the app's. */
function createPhone(serverUrl) {
  const clock = createFakeClock(Date.now());
  const location = createFakeLocation(clock, { isBackgroundGranted: true });
  const socket = createSocketFactory(serverUrl)(() => undefined);
  const subscriptions = new Set();
  const subscribe = (listener = {}) => {
    subscriptions.add(listener);
    return () => subscriptions.delete(listener);
  };
  const ignoreCall = async () => {};
  const runtime = createAppRuntime({
    clock,
    location,
    speech: {
      speakText: ignoreCall,
      stopSpeech: ignoreCall,
      hasVoice: async () => true,
      subscribeToShutdown: subscribe,
    },
    notification: { showNotification: ignoreCall, hideNotification: ignoreCall },
    keepAwake: { acquireLock: subscribe },
    systemLinks: { subscribeToIncomingLinks: subscribe },
    isOnline: { getValue: () => true, subscribe },
    isInForeground: { getValue: () => true, subscribe },
    keyValueStorage: { getItem: async () => null, setItem: ignoreCall, removeItem: ignoreCall },
    fileStorage: { readFile: ignoreCall, writeFile: ignoreCall, deleteFile: ignoreCall },
    tokenStorage: { readToken: ignoreCall, deleteToken: ignoreCall },
    getLanguageTags: () => ['ru'],
    createUuid: randomUUID,
    createSocket: () => socket,
    createApiClients: (getToken) => ({
      ...createApiClients(serverUrl, getToken),
      // Other tests share the map, and expect it to have no traffic.
      traffic: { sendProbes: ignoreCall },
    }),
  });
  const countSubscriptions = () => ({
    listeners: subscriptions.size,
    watchers: location.watchers.size,
    timers: clock.getTimerCount(),
    socketListeners: socket.listeners('connect').length + socket.listeners('incident:new').length,
    isUpdatingInBackground: location.isUpdatingInBackground,
  });
  return { runtime, clock, location, socket, countSubscriptions };
}

async function driveTrip({ runtime, clock, location }, { origin, destination }, seed) {
  const [route, ...alternatives] = await runtime.api.routing.findRoutes({ origin, destination });
  clock.advanceTime(1000);
  location.emitFix({ ...origin, speedKmh: 0 });
  runtime.services.guidance.startGuidance({
    route,
    alternatives,
    destination: { ...destination, name: `Trip ${seed}` },
    stops: [],
    avoidTolls: false,
    avoidUnpaved: false,
  });
  const speedKmh = (3.6 * route.distanceM) / TRIP_DURATION_S;
  for (const { fix } of simulateDrive(route, {
    speedKmh,
    seed,
    noiseSigmaM: 10,
    standstillDurationS: 20,
  })) {
    await flushPromises();
    clock.advanceTime(1000);
    location.emitFix(fix);
  }
  expect(selectSessionState(runtime.store.getState())).toBe('arrived');
  runtime.services.guidance.endGuidance();
  await flushPromises();
}

test('10 hours of driving in 40 trips keep memory and subscriptions flat', async () => {
  const server = await startReferenceServer(MAP_NAME);
  onTestFinished(() => server.stop());
  const phone = createPhone(server.url);
  onTestFinished(() => void phone.socket.close());
  await phone.runtime.ready;
  phone.runtime.store.dispatch(changeSettings({ backgroundGuidance: true, shareSpeeds: true }));
  const trips = readReferenceCases('routes').filter(({ map }) => map === MAP_NAME);

  let baseline;
  for (const [index, trip] of trips.slice(0, TRIP_COUNT).entries()) {
    if (index === WARM_UP_TRIP_COUNT) {
      baseline = { heapBytes: measureHeapBytes(), subscriptions: phone.countSubscriptions() };
    }
    await driveTrip(phone, trip, index);
  }

  const heapGrowthBytes = measureHeapBytes() - baseline.heapBytes;
  console.log(
    `Heap growth after trip ${WARM_UP_TRIP_COUNT}: ${Math.round(heapGrowthBytes / 1000)} kB`,
  );
  expect(phone.countSubscriptions()).toEqual(baseline.subscriptions);
  expect(heapGrowthBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});
