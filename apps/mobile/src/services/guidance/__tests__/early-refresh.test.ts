import { afterEach, describe, expect, jest, test } from '@jest/globals';

import { ApiError } from '../../../lib/api-error.ts';
import {
  createIncident,
  createSyntheticRoute,
  flushPromises,
  getPoint,
  startHeadlessPhone,
} from './headless-phone.ts';

const SPEED_MPS = 20;
const EDGE_LENGTH_M = 200;
const START_OFFSET_M = 420;
const ROUTE = createSyntheticRoute([{ distanceM: 50_000 }], { speedKmh: 72 });

/** Drives to `START_OFFSET_M`. Times count from there, and no timer runs. */
async function startDrive() {
  const refreshTimesS = [];
  const errors = [];
  let offsetM = 0;
  async function refreshRoute() {
    refreshTimesS.push((offsetM - START_OFFSET_M) / SPEED_MPS);
    if (errors.length > 0) throw errors.shift();
    return {};
  }
  const phone = await startHeadlessPhone({ api: { routing: { refreshRoute } } });

  async function driveSeconds(durationS) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      offsetM += SPEED_MPS;
      await phone.sendFix({ ...getPoint(ROUTE, offsetM), speedKmh: 72, headingDeg: 90 });
    }
  }

  async function announceClosures(...offsetsM) {
    const edgeIds = offsetsM.map(
      (closureOffsetM) => ROUTE.edges.ids[closureOffsetM / EDGE_LENGTH_M],
    );
    phone.socket.emitEvent('route:closures', { edgeIds });
    await flushPromises();
  }

  await phone.startGuidance(ROUTE);
  await driveSeconds(START_OFFSET_M / SPEED_MPS);
  return { phone, refreshTimesS, errors, driveSeconds, announceClosures };
}

afterEach(() => void jest.restoreAllMocks());

describe('an announced closure', () => {
  test.each([
    [[400], [0]],
    [[2400], [0]],
    [[10_000], [8]],
    [[48_000], [46]],
    [[48_000, 10_000, 0], [8]],
    [[200], []],
  ])('at offsets %j refreshes the route at seconds %j', async (offsetsM, expectedTimesS) => {
    const drive = await startDrive();
    await drive.announceClosures(...offsetsM);
    await drive.driveSeconds(60);
    expect(drive.refreshTimesS).toEqual(expectedTimesS);
  });

  test('that drivers confirmed also arrives as an incident, and causes one delayed refresh', async () => {
    const drive = await startDrive();
    const incident = createIncident(ROUTE, 10_100, { type: 'closed', confirmations: 1 });
    drive.phone.socket.emitEvent('incident:update', incident);
    await drive.announceClosures(10_000);
    await drive.driveSeconds(60);
    expect(drive.refreshTimesS).toEqual([8]);
  });

  test('on another road is ignored', async () => {
    const drive = await startDrive();
    drive.phone.socket.emitEvent('route:closures', { edgeIds: [ROUTE.edges.ids.at(-1) + 1] });
    await drive.driveSeconds(60);
    expect(drive.refreshTimesS).toEqual([]);
  });

  test('does not postpone the refresh of a nearer one, which serves both', async () => {
    const drive = await startDrive();
    await drive.announceClosures(10_000);
    await drive.announceClosures(48_000);
    await drive.driveSeconds(60);
    expect(drive.refreshTimesS).toEqual([8]);
  });

  test('needs no refresh of its own after the regular one', async () => {
    const drive = await startDrive();
    await drive.driveSeconds(90);
    await drive.announceClosures(48_000);
    await drive.driveSeconds(60);
    expect(drive.refreshTimesS).toEqual([99]);
  });
});

describe('a failed refresh', () => {
  test.each([
    ['SERVICE_UNAVAILABLE', 2, 0, [0, 10]],
    ['SERVICE_UNAVAILABLE', 2, 0.99, [0, 15]],
    ['RATE_LIMITED', 30, 0, [0, 30]],
    ['NO_CONNECTION', undefined, 0, [0, 10]],
    ['VALIDATION_FAILED', undefined, 0, [0]],
  ])(
    'with %s, retryAfterS %s and random value %s is sent at seconds %j',
    async (code, retryAfterS, randomValue, expectedTimesS) => {
      const drive = await startDrive();
      jest.spyOn(Math, 'random').mockReturnValue(randomValue);
      drive.errors.push(new ApiError(code, { retryAfterS }));
      await drive.announceClosures(2400);
      await drive.driveSeconds(60);
      expect(drive.refreshTimesS).toEqual(expectedTimesS);
    },
  );

  test('backs off to the regular interval, and a success resets the backoff', async () => {
    const drive = await startDrive();
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const error = new ApiError('SERVICE_UNAVAILABLE');
    drive.errors.push(...Array(5).fill(error));
    await drive.announceClosures(2400);
    await drive.driveSeconds(300);
    drive.errors.push(error);
    await drive.driveSeconds(120);
    expect(drive.refreshTimesS).toEqual([0, 10, 30, 70, 150, 270, 390, 400]);
  });
});
