import { randomUUID } from 'node:crypto';
import { setImmediate as waitForStorageWrites } from 'node:timers/promises';

import { DEFAULT_SETTINGS } from '@virage/contracts';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  startSignedInDevices,
  startSyncDevice,
  syncDevices,
} from '../../../../mobile/test/sync-device.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { RetentionService } from '../../retention/retention.service.ts';

const YEAR_S = 365 * 86_400;
const EMPTY_DATA = { favorites: [], searches: [], routes: [], settings: DEFAULT_SETTINGS };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const startPair = () => startSignedInDevices(server, [0, 0]);
const getNames = (device) => device.getData().favorites.map(({ name, address }) => name || address);
const getQueries = (device) => device.getData().searches.map(({ query }) => query);

/** Returns a function that restores the account's sync rows as they are now. */
async function backUpAccount(userId) {
  const database = server.application.get(DataSource);
  const rowsByTable = new Map();
  for (const table of ['sync_accounts', 'sync_devices', 'sync_records'])
    rowsByTable.set(
      table,
      await database.query('SELECT * FROM ?? WHERE user_id = ?', [table, userId]),
    );
  return async () => {
    for (const [table, rows] of rowsByTable) {
      await database.query('DELETE FROM ?? WHERE user_id = ?', [table, userId]);
      await database.query('INSERT INTO ?? VALUES ?', [table, rows.map(Object.values)]);
    }
  };
}

test('sign-in merges the device’s data into the account', async () => {
  const [first] = await startSignedInDevices(server, [0]);
  const second = await startSyncDevice(server);
  second.saveFavorite('home', 'Discarded');
  second.recordSearch('bakery');
  second.changeSettings({ theme: 'night', units: 'km' });
  first.clearHistory('searches');
  first.saveFavorite('home', 'Flat');
  first.recordDrive('Station');
  first.changeSettings({ units: 'mi' });
  await first.syncNow();
  second.deleteFavorite(second.getData().favorites[0].id);
  second.clearHistory('routes');
  second.saveFavorite('custom', 'Pool');

  await second.signIn(first.email);
  await first.syncNow();
  expect(getNames(first)).toEqual(['Pool', 'Flat']);
  expect(first.getData()).toMatchObject({
    searches: [{ query: 'bakery' }],
    routes: [{ destination: { name: 'Station' } }],
    settings: { theme: 'night', units: 'mi' },
  });
  expect(second.getData()).toEqual(first.getData());
});

test('only changes travel', async () => {
  const [first, second] = await startPair();
  first.saveFavorite('home', 'Flat');
  await syncDevices([first, second]);
  first.recordSearch('fuel');
  await first.syncNow();
  await second.syncNow();
  expect(first.exchanges.at(-1).request.changes).toHaveLength(1);
  expect(second.exchanges.at(-1)).toMatchObject({
    request: { changes: [] },
    response: { isSnapshot: false, records: [{ value: { query: 'fuel' } }] },
  });
});

test('an item deleted, or history cleared, while another device is offline does not come back', async () => {
  const [online, offline] = await startPair();
  online.saveFavorite('custom', 'Pool');
  online.recordSearch('shared');
  await syncDevices([online, offline]);
  offline.renameFavorite(offline.getData().favorites[0], 'Renamed earlier');
  offline.recordSearch('before the clear');
  online.deleteFavorite(online.getData().favorites[0].id);
  online.clearHistory('searches');
  await online.syncNow();
  offline.recordSearch('after the clear');

  await syncDevices([offline, online]);
  expect(getNames(offline)).toEqual([]);
  expect(getQueries(offline)).toEqual(['after the clear']);
  expect(online.getData()).toEqual(offline.getData());
});

test.each(['earlier', 'later'])(
  'two offline Homes end as the later one when the %s syncs first',
  async (order) => {
    const devices = await startPair();
    devices[0].saveFavorite('home', 'Earlier');
    devices[1].saveFavorite('home', 'Later');
    await syncDevices(order === 'earlier' ? devices : devices.toReversed());
    expect(devices.map(getNames)).toEqual([['Later'], ['Later']]);
  },
);

test.each([YEAR_S, -YEAR_S])(
  'the later edit wins when one clock is off by %i s',
  async (clockSkewS) => {
    const [skewed, correct] = await startSignedInDevices(server, [clockSkewS, 0]);
    skewed.saveFavorite('home', 'Earlier home');
    correct.saveFavorite('home', 'Later home');
    correct.saveFavorite('work', 'Earlier work');
    skewed.saveFavorite('work', 'Later work');
    skewed.recordDrive('Station');
    await syncDevices([correct, skewed]);
    expect(getNames(skewed)).toEqual(['Later work', 'Later home']);
    expect(correct.getData()).toEqual(skewed.getData());
    const startedAtMs = Date.parse(correct.getData().routes[0].startedAt);
    expect(Math.abs(server.clock.getTimeMs() - startedAtMs)).toBeLessThan(3_600_000);
  },
);

test('an edit made while a sync is in flight is kept', async () => {
  const [first, second] = await startPair();
  first.saveFavorite('home', 'Sent');
  first.changeSettings({ volume: 0.2 });
  await first.syncNow(() => {
    first.saveFavorite('home', 'Edited in flight');
    first.changeSettings({ volume: 0.7 });
  });
  await second.syncNow();
  expect(second.getData()).toMatchObject({
    favorites: [{ address: 'Edited in flight' }],
    settings: { volume: 0.7 },
  });
  expect(first.getData()).toEqual(second.getData());
});

test('a retry after a lost response neither doubles a change nor undoes a later one', async () => {
  const [first, second] = await startPair();
  first.recordDrive('Station');
  first.saveFavorite('custom', 'Pool');
  await first.syncAndLoseResponse();
  await second.syncNow();
  second.deleteFavorite(second.getData().favorites[0].id);
  await syncDevices([second, first]);
  expect(first.getData()).toMatchObject({
    favorites: [],
    routes: [{ destination: { name: 'Station' } }],
  });
  expect(second.getData()).toEqual(first.getData());
});

test('merged history keeps the same newest 200 searches and 100 routes everywhere', async () => {
  const devices = await startPair();
  const names = Array.from({ length: 300 }, (_, index) => `item ${index}`);
  for (const [index, name] of names.entries()) {
    devices[index % 2].recordSearch(name);
    if (index >= 150) devices[index % 2].recordDrive(name);
  }
  await syncDevices(devices);
  expect(getQueries(devices[0])).toEqual(names.slice(-200).reverse());
  expect(devices[0].getData().routes.map(({ destination }) => destination.name)).toEqual(
    names.slice(-100).reverse(),
  );
  expect(devices[1].getData()).toEqual(devices[0].getData());
});

test.each(['a sign-out', 'an expired token'])(
  'after %s, another account sees and uploads nothing of the first',
  async (ending) => {
    const [device] = await startSignedInDevices(server, [0]);
    device.saveFavorite('home', 'Private');
    device.changeSettings({ units: 'mi' });
    if (ending === 'a sign-out') {
      await device.syncNow(device.auth.signOut);
      expect(device.getData()).toEqual(EMPTY_DATA);
    } else {
      server.clock.advanceSeconds(31 * 86_400);
      await device.syncNow();
    }
    device.exchanges.length = 0;
    await device.signIn(`${randomUUID()}@example.com`);
    await waitForStorageWrites();
    expect(device.getData()).toEqual(EMPTY_DATA);
    expect(device.exchanges.flatMap(({ request }) => request.changes)).toEqual([]);
    expect([...device.storage.values()].join()).not.toContain('Private');
  },
);

test.each(['sync', 'user'])(
  'another account gets nothing of the first when the %s entry is damaged',
  async (key) => {
    const [device] = await startSignedInDevices(server, [0]);
    device.saveFavorite('home', 'Private');
    await waitForStorageWrites();
    device.storage.set(key, '{').delete('token');
    const restarted = await startSyncDevice(server, { storage: device.storage });
    await restarted.signIn(`${randomUUID()}@example.com`);
    expect(restarted.getData()).toEqual(EMPTY_DATA);
  },
);

test('with an expired token, changes survive a restart and sync after the next sign-in', async () => {
  const [first, second] = await startPair();
  first.saveFavorite('custom', 'Deleted later');
  await first.syncNow();
  server.clock.advanceSeconds(31 * 86_400);
  await first.syncNow();
  expect(first.store.getState().authSession.token).toBeUndefined();
  first.deleteFavorite(first.getData().favorites[0].id);
  first.saveFavorite('work', 'Office');
  await waitForStorageWrites();

  const restarted = await startSyncDevice(server, { storage: first.storage });
  await restarted.signIn(first.email);
  await second.signIn(first.email);
  expect(getNames(second)).toEqual(['Office']);
});

test('a record that is damaged on the device returns from the server', async () => {
  const [device] = await startSignedInDevices(server, [0]);
  device.saveFavorite('home', 'Flat');
  device.saveFavorite('work', 'Office');
  await device.syncNow();
  await waitForStorageWrites();
  const { storage } = device;
  storage.set('favorites', storage.get('favorites').replace('"kind":"work"', '"kind":7'));
  const restarted = await startSyncDevice(server, { storage });
  expect(getNames(restarted)).toEqual(['Flat']);
  await restarted.syncNow();
  expect(getNames(restarted)).toEqual(['Office', 'Flat']);
});

test('an edit is kept after earlier ones were uploaded but could not be stored on the device', async () => {
  const [device] = await startSignedInDevices(server, [0]);
  await waitForStorageWrites();
  const storage = new Map(device.storage);
  device.recordSearch('fuel');
  await device.syncNow();

  const restarted = await startSyncDevice(server, { storage });
  restarted.saveFavorite('home', 'Flat');
  await restarted.syncNow();
  expect([getNames(restarted), getQueries(restarted)]).toEqual([['Flat'], ['fuel']]);
});

test('a device uploads again what a database restored from a backup has lost', async () => {
  const [device] = await startSignedInDevices(server, [0]);
  device.saveFavorite('home', 'Flat');
  await device.syncNow();
  const restoreBackup = await backUpAccount(device.store.getState().authSession.user.id);
  device.saveFavorite('home', 'House');
  device.saveFavorite('work', 'Office');
  await device.syncNow();

  await restoreBackup();
  await device.syncNow();
  const second = await startSyncDevice(server);
  await second.signIn(device.email);
  expect(getNames(device)).toEqual(['Office', 'House']);
  expect(second.getData()).toEqual(device.getData());
});

test('a deletion reaches a device that returns after its tombstone was purged', async () => {
  const [first, second] = await startPair();
  first.saveFavorite('custom', 'Pool');
  await syncDevices([first, second]);
  first.deleteFavorite(first.getData().favorites[0].id);
  await first.syncNow();
  server.clock.advanceSeconds(2 * YEAR_S);
  await server.application.get(RetentionService).deleteExpiredRows();
  await second.signIn(first.email);
  expect(getNames(second)).toEqual([]);
});

test('one user can neither read nor overwrite another’s records, even with their ids', async () => {
  const [owner] = await startSignedInDevices(server, [0]);
  owner.saveFavorite('custom', 'Private');
  owner.recordSearch('private');
  await owner.syncNow();
  const ownerData = owner.getData();
  const { deviceId, sentAt, changes } = owner.exchanges.at(-1).request;
  const { userId } = ownerData.favorites[0];
  const { token } = await server.signIn('other@example.com');
  const exchangeChanges = (body) =>
    server.client.fetchBody('POST', '/sync', {
      token,
      body: { userId, deviceId, sentAt, changes: [], ...body },
    });

  expect((await exchangeChanges()).records).toEqual([]);
  expect((await exchangeChanges({ cursor: 0 })).records).toEqual([]);
  const [favorite, search] = changes.map(({ record }) => ({
    ...record,
    userId,
    updatedAt: sentAt,
  }));
  await exchangeChanges({
    changes: [
      {
        sequence: 100,
        record: { ...favorite, value: { ...favorite.value, userId, name: 'Overwritten' } },
      },
      { sequence: 101, record: { ...search, value: null } },
    ],
  });
  const newDevice = await startSyncDevice(server);
  await newDevice.signIn(owner.email);
  expect(newDevice.getData()).toEqual(ownerData);
});

test('deleting the account removes its records from the server and the device', async () => {
  const [device] = await startSignedInDevices(server, [0]);
  device.saveFavorite('home', 'Flat');
  device.changeSettings({ units: 'mi' });
  await device.syncNow();
  const { userId } = device.getData().favorites[0];
  await device.auth.deleteAccount();
  expect(device.getData()).toEqual(EMPTY_DATA);
  expect(
    await server.dataSource.query('SELECT id FROM sync_records WHERE user_id = ?', [userId]),
  ).toEqual([]);
});
