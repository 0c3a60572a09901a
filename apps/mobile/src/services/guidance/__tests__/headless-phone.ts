import { toPoint } from '@virage/geo';

import { simulateDrive } from '../../../../../../dev/drive-simulator/simulate-drive.ts';
import { TOWN_ROUTE } from '../../../../../../packages/guidance/src/__tests__/fixtures.ts';
import { createFakeDependencies } from '../../../../test/fake-dependencies.ts';
import { createAppRuntime } from '../../../app/create-app-runtime.ts';
import { changeSettings } from '../../../store/settings-slice.ts';

export * from '../../../../../../packages/guidance/src/__tests__/fixtures.ts';

export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Starts the runtime on a simulated phone, with no React tree. Its timers run only on request. */
export async function startHeadlessPhone({ settings = {}, ...options } = {}) {
  const device = createFakeDependencies(options);
  device.socket.setHandler('incident:subscribe-route', () => ({ ok: true, incidents: [] }));
  const runtime = createAppRuntime(device.dependencies);
  await runtime.ready;
  runtime.store.dispatch(changeSettings(settings));
  await flushPromises();
  const { clock, location, isInForeground } = device;

  const phone = {
    ...device,
    runtime,
    guidance: runtime.services.guidance,
    selectState: (selector) => selector(runtime.store.getState()),
    changeSettings: (changes) => runtime.store.dispatch(changeSettings(changes)),
    getWatchedAccuracies: () => [...location.watchers].map(({ accuracy }) => accuracy),

    /** Delivers a fix as the system would: to the watcher, or else to a running background task. */
    async sendFix(fix) {
      clock.setTime(clock.getTimeMs() + 1000);
      if (isInForeground.getValue()) location.emitFix(fix);
      if (location.isUpdatingInBackground) {
        await runtime.receiveBackgroundFixes([{ ...fix, timestampMs: clock.getTimeMs() }]);
      }
      await flushPromises();
    },

    async startGuidance(route = TOWN_ROUTE, plan = {}) {
      await phone.sendFix({ ...toPoint(route.polyline[0]), speedKmh: 0 });
      phone.guidance.startGuidance({
        route,
        alternatives: [],
        destination: { ...route.destination, name: 'Home' },
        stops: [],
        avoidTolls: false,
        avoidUnpaved: false,
        ...plan,
      });
      await flushPromises();
    },

    async driveRoute(options = {}, route = TOWN_ROUTE) {
      for (const { fix } of simulateDrive(route, { speedKmh: 45, ...options }))
        await phone.sendFix(fix);
    },
  };
  return phone;
}
