import { expect, jest, test } from '@jest/globals';

import { createAppRuntime } from '../src/app/create-app-runtime.ts';
import { selectSessionUser } from '../src/store/auth-session-slice.ts';
import { selectReadMarkers } from '../src/store/chat-slice.ts';
import { selectFavorites } from '../src/store/favorites-slice.ts';
import {
  selectActiveRoute,
  selectIsBackgroundOfferAnswered,
  selectResumableTrip,
} from '../src/store/guidance-slice.ts';
import { selectRouteHistory, selectSearches } from '../src/store/history-slice.ts';
import { selectQueuedReports } from '../src/store/incidents-slice.ts';
import { selectSettings } from '../src/store/settings-slice.ts';
import { selectSyncState } from '../src/store/sync-slice.ts';
import { selectIsSpeedSharingAnswered } from '../src/store/traffic-slice.ts';
import { createFakeDependencies } from '../test/fake-dependencies.ts';
import storedData from '../test/stored-data-v1.json';

jest.useFakeTimers();

const SELECTORS_BY_KEY = {
  settings: selectSettings,
  user: selectSessionUser,
  favorites: selectFavorites,
  'search-history': selectSearches,
  'route-history': selectRouteHistory,
  sync: selectSyncState,
  'chat-read-markers': selectReadMarkers,
  'queued-reports': selectQueuedReports,
  'background-offer-answered': selectIsBackgroundOfferAnswered,
  'speed-sharing-answered': selectIsSpeedSharingAnswered,
};

/** The entries are what released phones hold: a failure here needs a migration, not new entries. */
async function startWithStoredData() {
  const storageEntries = new Map(
    Object.entries(storedData).map(([key, entry]) => [key, JSON.stringify(entry)]),
  );
  const device = createFakeDependencies({
    storageEntries: storageEntries.set('token', 'token'),
    locationAccess: { isBackgroundGranted: true },
  });
  const getItem = jest.spyOn(device.keyValueStorage, 'getItem');
  device.isOnline.setValue(false);
  const runtime = createAppRuntime(device.dependencies);
  await runtime.ready;
  return { ...runtime, readKeys: getItem.mock.calls.flat() };
}

test.each(Object.entries(SELECTORS_BY_KEY))(
  'version 1 of %s is restored whole',
  async (key, select) => {
    const { store } = await startWithStoredData();
    expect({ data: select(store.getState()) }).toMatchObject({ data: storedData[key].data });
  },
);

test('a drive that version 1 stored is resumed', async () => {
  const { store, services } = await startWithStoredData();
  expect(selectResumableTrip(store.getState())).toMatchObject(
    storedData['drive-snapshot'].data.trip,
  );
  services.guidance.resumeTrip();
  await jest.advanceTimersByTimeAsync(0);
  expect(selectActiveRoute(store.getState())).toMatchObject(storedData['active-route.json'].data);
});

test('every key that the app reads has a frozen entry, except the query cache', async () => {
  const { readKeys } = await startWithStoredData();
  expect(readKeys.filter((key) => !(key in storedData))).toEqual(['query-cache']);
});
