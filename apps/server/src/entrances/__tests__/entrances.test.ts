import {
  buildingsResponseSchema,
  ENTRANCE_EDITS_PER_MINUTE,
  entranceEditResponseSchema,
  formatBoundingBox,
} from '@virage/contracts';
import { getBoundingBoxAround, getDistanceM, interpolatePoint, movePoint } from '@virage/geo';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { importTestMap, startTestServer } from '../../../test/test-server.ts';
import { BanService } from '../../auth/ban.service.ts';
import { DatasetService } from '../../datasets/dataset.service.ts';
import { rollBackMap } from '../../map-import/import-map.ts';
import { EntranceEditService } from '../entrance-edit.service.ts';
import { createEntranceMap } from './entrance-map.ts';

const { builder, points, nodeIds, wayIds } = createEntranceMap();
const HOUSE_ID = `w${wayIds.mnopm}`;
const BACK_WALL = interpolatePoint(points.m, points.n, 0.5);
const toEntranceIds = (letters) => [...letters].map((letter) => `n${nodeIds[letter]}`);

let server;
let userCount = 0;

const createUser = () => server.signIn(`editor${userCount++}@example.com`);

async function findPlace(query) {
  const response = await server.client.fetchBody('GET', '/places', {
    query: { ...points.A, query },
  });
  return response.places[0];
}

async function sendEdit({ token }, method, path, body) {
  return entranceEditResponseSchema.parse(
    await server.client.fetchBody(method, path, { token, body }),
  );
}

function addEntrance(user, overrides) {
  return sendEdit(user, 'POST', '/entrances', { buildingId: HOUSE_ID, ...BACK_WALL, ...overrides });
}

const getHouseEntrances = async () => (await findPlace('9 rue Haute')).entrances;

async function importMap(map) {
  await importTestMap(server.environment, [map.builder]);
  await server.application.get(DatasetService).refreshDataset();
}

async function rollBackTestMap() {
  const mapDataDirectory = server.environment.variables.MAP_DATA_DIRECTORY;
  await rollBackMap({ dataSource: server.dataSource, mapDataDirectory });
  await server.application.get(DatasetService).refreshDataset();
}

beforeAll(async () => {
  server = await startTestServer({ mapFiles: [builder] });
});
beforeEach(() => server.dataSource.query('DELETE FROM entrance_edits'));
afterAll(() => server.stop());

describe('imported entrances', () => {
  test.each([
    ['an address has the doors of its building, in label order', '1 rue Haute', '2315'],
    ['a shop in an apartment block has no staircase', 'Fournil', '5'],
    ['each address point of a terrace has its own door', '3 rue Haute', 'U'],
    ['a mall has no exit or delivery door', 'Galerie', '69'],
    ['a shop in a mall has its public doors', 'Librairie', '69'],
    ['grounds have their gate', 'Hospice', 'G'],
  ])('%s', async (_name, query, expectedLetters) => {
    const { entrances } = await findPlace(query);
    expect(entrances.map(({ id }) => id)).toEqual(toEntranceIds(expectedLetters));
  });

  test.each([
    '1 rue Haute, entrée 3',
    'rue Haute 1, подъезд 3, кв. 45',
    'Haute 1, 3-й подъезд',
    'Tilleuls entrée 3',
  ])('"%s" preselects the entrance', async (query) => {
    expect((await findPlace(query)).selectedEntranceId).toBe(`n${nodeIds[3]}`);
  });

  test.each([
    ['with an address', 'P', 'U'],
    ['without one', 'Y', 'H'],
  ])('a pin inside a building %s leads to its entrance', async (_name, pin, door) => {
    const { place } = await server.client.fetchBody('GET', '/places/reverse', {
      query: points[pin],
    });
    const entrance = { id: `n${nodeIds[door]}` };
    expect(place).toMatchObject({ containsPoint: true, entrances: [entrance] });
    const details = await server.client.fetchBody('GET', `/places/${place.providerId}`);
    expect(details.place).toMatchObject({ name: place.name, entrances: [entrance] });
    const { routes } = await server.client.fetchBody('POST', '/routes', {
      body: { origin: points.A, destination: { ...points[pin], placeId: place.providerId } },
    });
    expect(routes[0].entrance).toMatchObject(entrance);
  });

  test('a pin beside a building is not inside it', async () => {
    const { place } = await server.client.fetchBody('GET', '/places/reverse', {
      query: movePoint(BACK_WALL, 0, 3),
    });
    expect([place.name, place.containsPoint]).toEqual(['9 Rue Haute', undefined]);
  });

  test('anyone can list the buildings of a viewport, up to a size limit', async () => {
    const listBuildings = (radiusM) =>
      server.client.sendRequest('GET', '/buildings', {
        query: { bbox: formatBoundingBox(getBoundingBoxAround(points.a, radiusM)) },
      });
    const { buildings } = buildingsResponseSchema.parse((await listBuildings(10)).body);
    expect(buildings).toHaveLength(1);
    expect(buildings[0].outline[0]).toHaveLength(10);
    expect(buildings[0].entrances.map(({ label }) => label)).toEqual(['2', '3', '10', undefined]);
    expect((await listBuildings(10_000)).status).toBe(400);
  });
});

describe('edits', () => {
  test('a new entrance snaps to the outline, and the next route targets it', async () => {
    const { edit } = await addEntrance(await createUser(), {
      ...movePoint(BACK_WALL, 0, 6),
      label: ' <b>B</b> ',
    });
    expect(getDistanceM(edit.after, BACK_WALL)).toBeLessThan(0.2);
    const { lat, lng, providerId: placeId } = await findPlace('9 rue Haute');
    const { routes } = await server.client.fetchBody('POST', '/routes', {
      body: { origin: points.A, destination: { lat, lng, placeId } },
    });
    expect(routes[0].entrance).toMatchObject({ id: edit.entranceId, label: '<b>B</b>' });
  });

  test('an imported entrance with a long name can be moved with its label', async () => {
    const [{ id, label }] = (await findPlace('5 rue Haute')).entrances;
    const request = { ...points.g, label };
    const { edit } = await sendEdit(await createUser(), 'PUT', `/entrances/${id}`, request);
    expect(edit.after.label).toBe('Service consulaire de l’ambassade du…');
  });

  test('undo takes back a removal, a label, a move and an addition in turn', async () => {
    const user = await createUser();
    const responses = [await addEntrance(user)];
    const path = `/entrances/${responses[0].edit.entranceId}`;
    responses.push(await sendEdit(user, 'PUT', path, points.o));
    responses.push(await sendEdit(user, 'PUT', path, { ...responses[1].edit.after, label: 'A' }));
    responses.push(await sendEdit(user, 'DELETE', path));
    expect(responses.map(({ edit }) => edit.action)).toEqual(['add', 'move', 'label', 'remove']);
    expect(await getHouseEntrances()).toEqual([]);

    for (let response = responses.pop(); response; response = responses.pop()) {
      const { building } = await sendEdit(user, 'POST', `/entrance-edits/${response.edit.id}/undo`);
      expect(building.entrances).toEqual(responses.at(-1)?.building.entrances ?? []);
    }
  });

  test('reverting all edits of a user keeps the later edits of another', async () => {
    const [vandal, mapper] = [await createUser(), await createUser()];
    const [renamedId, removedId] = toEntranceIds('23');
    const [original] = (await findPlace('1 rue Haute')).entrances;
    await sendEdit(vandal, 'PUT', `/entrances/${renamedId}`, { ...original, label: 'spam' });
    await sendEdit(vandal, 'DELETE', `/entrances/${removedId}`);
    await addEntrance(vandal);
    await sendEdit(mapper, 'PUT', `/entrances/${renamedId}`, { ...points.c, label: 'spam' });

    const service = server.application.get(EntranceEditService);
    expect(await service.revertUserEdits(vandal.user.id)).toBe(3);
    const { entrances } = await findPlace('1 rue Haute');
    expect(entrances.map(({ label }) => label)).toEqual(['2', '3', '10', undefined]);
    expect(getDistanceM(entrances[0], points.c)).toBeLessThan(0.2);
    expect(await getHouseEntrances()).toEqual([]);

    const [lastEdit] = await service.listRecentEdits(1);
    await service.revertEdit(lastEdit.id);
    expect((await findPlace('1 rue Haute')).entrances[0]).toEqual(original);
  });

  test('refusals name their reason and change nothing', async () => {
    const [user, bannedUser] = [await createUser(), await createUser()];
    const { edit } = await addEntrance(bannedUser);
    await server.application.get(BanService).banUser(bannedUser.user.id, new Date('2100-01-01'));
    const undoPath = `/entrance-edits/${edit.id}/undo`;
    for (const [sendRequest, expectedCode] of [
      [() => addEntrance({}), 'UNAUTHORIZED'],
      [() => addEntrance(bannedUser), 'USER_BANNED'],
      [() => sendEdit(bannedUser, 'DELETE', `/entrances/${edit.entranceId}`), 'USER_BANNED'],
      [() => addEntrance(user, movePoint(BACK_WALL, 0, 12)), 'ENTRANCE_TOO_FAR'],
      [() => sendEdit(user, 'PUT', `/entrances/${edit.entranceId}`, points.a), 'ENTRANCE_TOO_FAR'],
      [() => addEntrance(user, { buildingId: 'w999' }), 'NOT_FOUND'],
      [() => addEntrance(user, { label: 'x'.repeat(41) }), 'VALIDATION_FAILED'],
      [() => sendEdit(user, 'DELETE', '/entrances/n999'), 'NOT_FOUND'],
      [() => sendEdit(user, 'POST', undoPath), 'FORBIDDEN'],
      [() => sendEdit(user, 'POST', '/entrance-edits/abc/undo'), 'NOT_FOUND'],
    ]) {
      await expect(sendRequest()).rejects.toThrow(expectedCode);
    }
    expect(await getHouseEntrances()).toEqual([{ id: edit.entranceId, ...edit.after }]);
  });

  test('the rate limit holds under parallel requests', async () => {
    const user = await createUser();
    const results = await Promise.allSettled(
      Array.from({ length: ENTRANCE_EDITS_PER_MINUTE + 3 }, () => addEntrance(user)),
    );
    const refusals = results.filter(({ status }) => status === 'rejected');
    expect(refusals.map(({ reason }) => reason.message)).toEqual(
      Array(3).fill(expect.stringContaining('RATE_LIMITED')),
    );
    expect(await getHouseEntrances()).toHaveLength(ENTRANCE_EDITS_PER_MINUTE);
  });

  test('deleting an account detaches its edits and keeps their effect', async () => {
    const user = await createUser();
    await addEntrance(user);
    await server.client.fetchBody('DELETE', '/account', { token: user.token });
    const [edit] = await server.application.get(EntranceEditService).listRecentEdits(1);
    expect(edit.authorId).toBeUndefined();
    expect(await getHouseEntrances()).toHaveLength(1);
  });

  test('edits survive a re-import, also of a building that has a new id', async () => {
    const user = await createUser();
    const { edit } = await addEntrance(user, { label: 'B' });
    await sendEdit(user, 'DELETE', `/entrances/n${nodeIds[3]}`);

    await importMap(createEntranceMap());
    expect((await findPlace('1 rue Haute')).entrances).toHaveLength(3);
    expect(await getHouseEntrances()).toMatchObject([{ label: 'B' }]);

    await importMap(createEntranceMap(1000));
    expect(await getHouseEntrances()).toMatchObject([{ label: 'B' }]);
    await sendEdit(user, 'DELETE', `/entrances/${edit.entranceId}`);
    expect(await getHouseEntrances()).toEqual([]);
  });

  test('an entrance edited under two building ids survives a rollback and a further import', async () => {
    const user = await createUser();
    await importMap(createEntranceMap());
    const { edit } = await addEntrance(user, { label: 'A' });
    const setLabel = (label) =>
      sendEdit(user, 'PUT', `/entrances/${edit.entranceId}`, { ...edit.after, label });
    await importMap(createEntranceMap(1000));
    await setLabel('B');

    await rollBackTestMap();
    expect(await getHouseEntrances()).toMatchObject([{ label: 'B' }]);
    await importMap(createEntranceMap(1000));
    expect(await getHouseEntrances()).toMatchObject([{ label: 'B' }]);
    await rollBackTestMap();
    expect((await setLabel('C')).building.entrances).toMatchObject([{ label: 'C' }]);
  });
});
