import { DEFAULT_SETTINGS } from '@virage/contracts';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startSignedInDevices, syncDevices } from '../../../../mobile/test/sync-device.ts';
import { startTestServer } from '../../../test/test-server.ts';

const CLOCK_SKEWS_S = [0, 365 * 86_400, -7200];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const pickItem = (items, number) => items[number % items.length];
const describeFavorite = ({ kind, name, placeId }) => `${kind} ${name} ${placeId}`;

/** Each edit also updates `expected`, which holds the last edit of each record in real time. */
const EDITS = {
  saveFavorite(device, number, expected) {
    device.saveFavorite(pickItem(['home', 'work', 'custom'], number), `place ${number}`);
    const [favorite] = device.getData().favorites;
    expected.favorites.set(favorite.id, describeFavorite(favorite));
  },
  renameFavorite(device, number, expected) {
    const favorite = pickItem(device.getData().favorites, number);
    if (!favorite) return;
    device.renameFavorite(favorite, `name ${number}`);
    expected.favorites.set(favorite.id, describeFavorite(device.getData().favorites[0]));
  },
  deleteFavorite(device, number, expected) {
    const favorite = pickItem(device.getData().favorites, number);
    if (!favorite) return;
    device.deleteFavorite(favorite.id);
    expected.favorites.delete(favorite.id);
  },
  changeSetting(device, number, expected) {
    const settings = pickItem([{ speedToleranceKmh: number }, { volume: number / 20 }], number);
    device.changeSettings(settings);
    Object.assign(expected.settings, settings);
  },
  recordDrive(device, number, expected) {
    device.recordDrive(`place ${number}`);
    expected.routeIds.unshift(device.getData().routes[0].id);
  },
  clearRoutes(device, _number, expected) {
    device.clearHistory('routes');
    expected.routeIds = [];
  },
  recordSearch: (device, number) => device.recordSearch(`query ${number}`),
  recordManySearches(device, number) {
    for (let index = 0; index < 110; index++) device.recordSearch(`query ${number} ${index}`);
  },
  deleteSearch: (device, number) =>
    device.deleteSearch(pickItem(device.getData().searches, number)?.id),
  clearSearches: (device) => device.clearHistory('searches'),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(CLOCK_SKEWS_S.length - 1),
  editName: fc.constantFrom(...Object.keys(EDITS)),
  number: fc.nat(20),
  network: fc.constantFrom('offline', 'offline', 'online', 'in flight', 'response lost'),
});

test('three devices converge on the latest edits, under random edits and dropped responses', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }),
    async (steps) => {
      const devices = await startSignedInDevices(server, CLOCK_SKEWS_S);
      const expected = { favorites: new Map(), settings: { ...DEFAULT_SETTINGS }, routeIds: [] };
      for (const { deviceIndex, editName, number, network } of steps) {
        const device = devices[deviceIndex];
        const applyEdit = () => EDITS[editName](device, number, expected);
        if (network === 'in flight') await device.syncNow(applyEdit);
        else applyEdit();
        if (network === 'online') await device.syncNow();
        if (network === 'response lost') await device.syncAndLoseResponse();
      }
      await syncDevices(devices);

      const [data, ...otherData] = devices.map((device) => device.getData());
      expect(otherData).toEqual([data, data]);
      expect({
        favorites: new Map(
          data.favorites.map((favorite) => [favorite.id, describeFavorite(favorite)]),
        ),
        settings: data.settings,
        routeIds: data.routes.map(({ id }) => id),
      }).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 12, endOnFailure: true });
}, 180_000);
