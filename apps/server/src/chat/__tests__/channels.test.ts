import { formatCorridor } from '@virage/contracts';
import { movePoint } from '@virage/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { OsmBuilder } from '../../../../../dev/osm/osm-builder.ts';
import { connectChatDriver } from '../../../test/chat-driver.ts';
import { importTestMap, startTestServer } from '../../../test/test-server.ts';

/** Positions are kilometres east and north of a point in central France. */
const getPoint = ([eastKm, northKm]) =>
  movePoint({ lat: 47, lng: 2 + eastKm / 76 }, 0, northKm * 1000);

function createMap() {
  const map = new OsmBuilder();
  const nodeIds = {};
  const addRoad = (positions, tags) =>
    map.addWay(
      positions.map((position) => (nodeIds[position] ??= map.addNode(getPoint(position)))),
      tags,
    );
  map.addNode(getPoint([0, 1]), { place: 'town', name: 'Ouestville', 'name:ru': 'Уэствиль' });
  map.addNode(getPoint([30, 1]), { place: 'city', name: 'Estville' });
  addRoad(
    [0, 1, 5, 10, 20, 30, 40, 50, 60, 70].map((eastKm) => [eastKm, 0]),
    { highway: 'trunk', ref: 'N 7', name: 'Route Bleue' },
  );
  addRoad(
    [
      [1, -1],
      [1, 0],
    ],
    { highway: 'residential', name: 'Rue Basse' },
  );
  addRoad(
    [
      [5, 0],
      [5, 5],
    ],
    { highway: 'motorway', ref: 'A 77' },
  );
  return map;
}

let server;
let token;
beforeAll(async () => {
  server = await startTestServer({ mapFiles: [createMap()] });
  ({ token } = await server.signIn('driver@example.com'));
});
afterAll(() => server.stop());

const findChannels = async (query) =>
  (await server.client.fetchBody('GET', '/chat/channels', { token, query })).channels;
const findNames = async (query) => (await findChannels(query)).map(({ name }) => name);

async function findCorridor(...positions) {
  const points = positions.map(getPoint);
  return (await findChannels({ ...points[0], corridor: formatCorridor(points) })).find(
    ({ kind }) => kind === 'corridor',
  );
}

test('lists the towns nearest first, in the driver’s language', async () => {
  expect(await findNames({ ...getPoint([5, 0]), language: 'ru' })).toEqual([
    'Уэствиль',
    'Estville',
  ]);
  expect(await findNames(getPoint([25, 0]))).toEqual(['Estville', 'Ouestville']);
});

test('gives every covered position a channel', async () => {
  expect(await findNames(getPoint([150, 0]))).toEqual(['Estville']);
  expect(await findNames({ lat: 66, lng: 110, language: 'ru' })).toEqual(['Россия']);
  expect(await findNames({ lat: 40.4, lng: -3.7 })).toEqual([]);
});

test('two drivers on one road meet, whatever their destinations', async () => {
  const throughTraffic = await findCorridor([2, 0], [8, 0], [25, 0]);
  expect(throughTraffic.name).toBe('N 7');
  expect(await findCorridor([12, 0], [6, 0], [5, 2], [5, 4])).toEqual(throughTraffic);
  expect(await findCorridor([1, -0.5], [3, 0])).toEqual(throughTraffic);
});

test('the corridor follows the drive to the next stretch and the next road', async () => {
  const [firstStretch, secondStretch] = [await findCorridor([2, 0]), await findCorridor([65, 0])];
  expect(secondStretch.name).toBe('N 7');
  expect(secondStretch.id).not.toBe(firstStretch.id);
  expect((await findCorridor([5, 2], [5, 4])).name).toBe('A 77');
  expect((await findCorridor([1, -0.8], [1, -0.4])).name).toBe('Rue Basse');
  expect(await findCorridor([20, 3])).toBeUndefined();
});

test('a socket joins at most 20 channels', async () => {
  const channelIds = Array.from({ length: 25 }, (_, index) => `region-test${index}`);
  await server.dataSource.query('INSERT INTO chat_channels VALUES ?', [
    channelIds.map((id) => [id, 'region', null, '{}', 0, 0]),
  ]);
  const socket = await server.client.connectSocket({ token });
  const answers = await Promise.all(
    channelIds.map((channelId) => socket.emitWithAck('join', { channelId })),
  );
  expect(answers.filter(({ ok }) => ok)).toHaveLength(20);
});

test('channels and their messages survive a map import', async () => {
  const query = { ...getPoint([2, 0]), corridor: formatCorridor([getPoint([2, 0])]) };
  const channels = await findChannels(query);
  const author = await connectChatDriver(server, channels.at(-1).id);
  const message = await author.postMessage('Before the import');
  await importTestMap(server.environment, [createMap()]);
  await server.restart();
  expect(await findChannels(query)).toEqual(channels);
  expect((await author.getPage()).messages).toEqual([message]);
});
