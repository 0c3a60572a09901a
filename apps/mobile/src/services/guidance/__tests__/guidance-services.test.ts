import { describe, expect, jest, test } from '@jest/globals';

import { createZigzagRoute } from '../../../../../../dev/drive-simulator/synthetic-route.ts';
import {
  selectActiveRoute,
  selectDrivingStatus,
  selectGuidanceNotices,
  selectIsFreeDriving,
  selectIsResumeOfferDismissed,
  selectResumableTrip,
  selectRouteProgress,
  selectSessionState,
  selectTrip,
  selectTripSummary,
} from '../../../store/guidance-slice.ts';
import { receiveIncidents } from '../../../store/incidents-slice.ts';
import {
  createIncident,
  createRange,
  createSyntheticRoute,
  createZone,
  flushPromises,
  getPoint,
  startHeadlessPhone,
  TOWN_LEGS,
  TOWN_ROUTE,
} from './headless-phone.ts';

describe('voice', () => {
  const route = { ...TOWN_ROUTE, dangerZones: [createZone(300, { speedLimitKmh: 30 })] };

  test.each([
    [{ voiceOn: false }, []],
    [{ alertsOnly: true }, ['Slow down. School zone. Speed limit 30', 'Roadworks in 800 meters']],
  ])('with the settings %j', async (settings, expectedTexts) => {
    const phone = await startHeadlessPhone({ settings });
    await phone.startGuidance(route);
    phone.runtime.store.dispatch(receiveIncidents([createIncident(route, 1500)]));
    await phone.driveRoute({ toOffsetM: 1100 });
    expect(phone.spokenTexts).toEqual(expectedTexts);
  });

  test('follows a change of language, units and volume mid-drive', async () => {
    const phone = await startHeadlessPhone();
    await phone.startGuidance();
    phone.changeSettings({ language: 'fr', units: 'mi', volume: 0.4 });
    await phone.driveRoute({ toOffsetM: 800 });
    expect(phone.speech.speakText).toHaveBeenLastCalledWith(
      'Dans 1000 pieds, tournez à droite sur Second Street',
      { language: 'fr', volume: 0.4 },
    );
  });

  test('tells the driver while the phone has no voice for the language', async () => {
    const phone = await startHeadlessPhone({ settings: { language: 'tr' } });
    phone.speech.hasVoice = async (language) => language !== 'tr';
    await phone.startGuidance();
    expect(phone.selectState(selectGuidanceNotices)).toEqual(['voice_missing']);
    phone.changeSettings({ language: 'en' });
    await flushPromises();
    expect(phone.selectState(selectGuidanceNotices)).toEqual([]);
  });

  test('continues in a tunnel, on the timer alone', async () => {
    const phone = await startHeadlessPhone();
    await phone.startGuidance({ ...TOWN_ROUTE, tunnels: [createRange(300, 900)] });
    await phone.driveRoute({ toOffsetM: 300 });
    phone.clock.advanceTime(32_000);
    expect(phone.selectState(selectDrivingStatus).signal).toBe('estimated');
    expect(phone.spokenTexts.at(-1)).toBe('In 300 meters, turn right onto Second Street');
  });
});

describe('changes to the trip', () => {
  const stop = { ...getPoint(TOWN_ROUTE, 500), name: 'Fuel', placeId: 'n1' };
  const newRoute = createSyntheticRoute(TOWN_LEGS, { firstEdgeId: 100 });
  const routeWithStop = createSyntheticRoute(
    [{ distanceM: 500 }, { maneuver: 'waypoint', distanceM: 500 }, ...TOWN_LEGS.slice(1)],
    { firstEdgeId: 200 },
  );

  async function startTrip(plan = {}) {
    const routing = {
      findRoutes: jest.fn(async ({ waypoints }) => [
        waypoints.length > 0 ? routeWithStop : newRoute,
      ]),
      findParkingLoop: jest.fn(async () => ({ ...newRoute, kind: 'parking_loop' })),
    };
    const phone = await startHeadlessPhone({ api: { routing } });
    await phone.startGuidance(plan.stops ? routeWithStop : TOWN_ROUTE, plan);
    return { phone, ...routing };
  }

  test('a stop is added and skipped', async () => {
    const { phone } = await startTrip();
    await phone.guidance.addStop(stop);
    expect(phone.selectState(selectTrip).stops).toEqual([stop]);
    expect(phone.selectState(selectActiveRoute)).toBe(routeWithStop);
    await phone.guidance.removeStop(0);
    expect(phone.selectState(selectTrip).stops).toEqual([]);
    expect(phone.selectState(selectActiveRoute)).toBe(newRoute);
  });

  test('the destination is replaced within the same trip', async () => {
    const { phone } = await startTrip({ avoidTolls: true });
    const trip = phone.selectState(selectTrip);
    await phone.guidance.replaceDestination(stop);
    expect(phone.selectState(selectTrip)).toEqual({ ...trip, destination: stop });
  });

  test('a destination outside the six countries is refused without a request', async () => {
    const { phone, findRoutes } = await startTrip();
    const berlin = { lat: 52.52, lng: 13.4, name: 'Berlin' };
    await expect(phone.guidance.replaceDestination(berlin)).rejects.toMatchObject({
      code: 'OUTSIDE_COVERAGE',
    });
    expect(findRoutes).not.toHaveBeenCalled();
    expect(phone.selectState(selectActiveRoute)).toBe(TOWN_ROUTE);
  });

  test('a route that arrives after End, or after a later change, is ignored', async () => {
    const { phone, findRoutes } = await startTrip();
    findRoutes.mockImplementationOnce(() => flushPromises().then(() => [routeWithStop]));
    await Promise.all([phone.guidance.addStop(stop), phone.guidance.replaceDestination(stop)]);
    expect(phone.selectState(selectActiveRoute)).toBe(newRoute);

    await Promise.all([phone.guidance.addStop(stop), phone.guidance.endGuidance()]);
    expect(phone.selectState(selectSessionState)).toBe('ended');
  });

  test('a stop that is reached while a route is computed does not come back', async () => {
    const { phone, findRoutes } = await startTrip({ stops: [stop] });
    findRoutes.mockImplementationOnce(() =>
      phone.driveRoute({ toOffsetM: 500 }).then(() => [routeWithStop]),
    );
    await phone.guidance.replaceDestination({ ...TOWN_ROUTE.destination, name: 'Work' });
    expect(phone.selectState(selectTrip)).toMatchObject({
      stops: [],
      destination: { name: 'Work' },
    });
  });

  test('"Spot too tight" excludes the spot, and a second tap the streets of the first loop', async () => {
    const { phone, findParkingLoop } = await startTrip();
    await phone.guidance.driveToParking(stop);
    await phone.guidance.startParkingLoop();
    await phone.guidance.startParkingLoop();
    expect(findParkingLoop.mock.calls.map(([request]) => request)).toMatchObject([
      { destination: TOWN_ROUTE.destination, excludedPlaceIds: ['n1'], visitedEdgeIds: [] },
      { excludedPlaceIds: ['n1'], visitedEdgeIds: newRoute.edges.ids },
    ]);
  });
});

describe('after the app is killed', () => {
  async function restartMidDrive({ route = TOWN_ROUTE, downtimeMs = 60_000, locationAccess } = {}) {
    const phone = await startHeadlessPhone();
    await phone.startGuidance(route);
    await phone.driveRoute({ toOffsetM: 500 }, route);
    phone.clock.setTime(phone.clock.getTimeMs() + downtimeMs);
    return startHeadlessPhone({
      storageEntries: new Map(phone.storageEntries),
      clock: phone.clock,
      locationAccess,
    });
  }

  test('a 9,000 km drive resumes offline, from where the car is now', async () => {
    const route = createZigzagRoute(9000, 100);
    const phone = await restartMidDrive({ route, downtimeMs: 10 * 3_600_000 });
    expect(phone.selectState(selectSessionState)).toBe('idle');
    expect(phone.selectState(selectResumableTrip).destination.name).toBe('Home');
    expect(phone.storageEntries.get('drive-snapshot').length).toBeLessThan(2000);

    phone.isOnline.setValue(false);
    phone.guidance.resumeTrip();
    await flushPromises();
    await phone.driveRoute({ fromOffsetM: 801_500, toOffsetM: 801_950 }, route);
    expect(phone.selectState(selectRouteProgress).remainingDistanceM).toBeCloseTo(8_198_050, -1);
    expect(phone.spokenTexts).toEqual(['In 500 meters, turn right onto Road 401', 'Turn right']);
    expect(phone.selectState(selectResumableTrip)).toBeUndefined();
  });

  test('declining to resume records the drive as abandoned', async () => {
    const phone = await restartMidDrive();
    phone.guidance.discardResumableTrip();
    await flushPromises();
    expect(phone.selectState(selectTripSummary)).toMatchObject({
      completed: false,
      distanceM: 375,
    });
    expect(phone.storageEntries.has('drive-snapshot')).toBe(false);
  });

  test.each([
    { foregroundPermission: 'denied' },
    { isPrecise: false },
    { areServicesEnabled: false },
  ])('with location access %j, the drive is kept and not resumed', async (locationAccess) => {
    const phone = await restartMidDrive({ locationAccess });
    phone.guidance.resumeTrip();
    await flushPromises();
    expect(phone.selectState(selectSessionState)).toBe('idle');
    expect(phone.selectState(selectIsResumeOfferDismissed)).toBe(true);
    expect(phone.selectState(selectResumableTrip)).toBeDefined();
  });

  test('resuming asks for a one-time permission again', async () => {
    const phone = await restartMidDrive({
      locationAccess: { foregroundPermission: 'undetermined' },
    });
    phone.guidance.resumeTrip();
    await flushPromises();
    expect(phone.selectState(selectSessionState)).toBe('guiding');
    expect(phone.getWatchedAccuracies()).toEqual(['navigation']);
  });

  test('progress is still stored after the clock is set back', async () => {
    const phone = await startHeadlessPhone();
    await phone.startGuidance();
    phone.clock.setTime(phone.clock.getTimeMs() - 3_600_000);
    await phone.driveRoute({ toOffsetM: 800 });
    expect(JSON.parse(phone.storageEntries.get('drive-snapshot')).data.offsetM).toBeGreaterThan(
      600,
    );
  });

  test('a drive from days ago is not offered', async () => {
    const phone = await restartMidDrive({ downtimeMs: 48 * 3_600_000 });
    expect(phone.selectState(selectResumableTrip)).toBeUndefined();
  });

  test('a damaged route file ends the offer', async () => {
    const phone = await restartMidDrive();
    phone.storageEntries.set('active-route.json', '{"version":1,"data":{"id"');
    phone.guidance.resumeTrip();
    await flushPromises();
    expect(phone.selectState(selectSessionState)).toBe('idle');
    expect(phone.selectState(selectResumableTrip)).toBeUndefined();
  });
});

test('driving without a destination keeps the screen awake, and never runs in the background', async () => {
  const roadAhead = { ...TOWN_ROUTE, dangerZones: [createZone(300, { speedLimitKmh: 30 })] };
  const phone = await startHeadlessPhone({
    api: { routing: { getRoadAhead: async () => roadAhead } },
    settings: { backgroundGuidance: true },
    locationAccess: { isBackgroundGranted: true },
  });
  phone.guidance.setMapVisible(true);
  await phone.driveRoute({ toOffsetM: 200 });
  expect(phone.spokenTexts).toEqual(['Slow down. School zone. Speed limit 30']);
  expect([phone.wakeLocks.size, phone.location.isUpdatingInBackground]).toEqual([1, false]);

  phone.isInForeground.setValue(false);
  await flushPromises();
  expect(phone.selectState(selectIsFreeDriving)).toBe(false);
  expect([phone.wakeLocks.size, phone.getWatchedAccuracies()]).toEqual([0, []]);
});

test('a closure with no way around is shown while it lasts, and spoken with alerts only', async () => {
  const current = { durationsS: [], trafficSegments: [], incidents: [], hasClosureAhead: true };
  const phone = await startHeadlessPhone({
    settings: { alertsOnly: true },
    api: { routing: { refreshRoute: async () => ({ current }) } },
  });
  await phone.startGuidance();
  await phone.driveRoute({ toOffsetM: 650, speedKmh: 18 });
  expect(phone.spokenTexts).toEqual(['The road ahead is closed. No way around was found']);
  expect(phone.selectState(selectGuidanceNotices)).toEqual(['closure_ahead']);

  current.hasClosureAhead = false;
  await phone.driveRoute({ fromOffsetM: 650, toOffsetM: 1300, speedKmh: 18 });
  expect(phone.selectState(selectGuidanceNotices)).toEqual([]);
});
