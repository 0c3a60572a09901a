import { expect, jest, test } from '@jest/globals';
import { movePoint } from '@virage/geo';

import {
  selectDrivingStatus,
  selectGuidanceNotices,
  selectRouteProgress,
  selectSessionState,
} from '../../../store/guidance-slice.ts';
import { selectSettings } from '../../../store/settings-slice.ts';
import {
  ARRIVAL_TEXT,
  createSyntheticRoute,
  flushPromises,
  startHeadlessPhone,
  TOWN_ROUTE,
} from './headless-phone.ts';

const BACKGROUND_ALLOWED = {
  settings: { backgroundGuidance: true },
  locationAccess: { isBackgroundGranted: true },
};

test('the background task guides a whole drive, with a reroute, while timers are frozen', async () => {
  let newRoute;
  const findRoutes = async ({ origin }) => {
    const legs = [
      { distanceM: 300 },
      { maneuver: 'right', road: { name: 'New Street' }, distanceM: 600 },
    ];
    newRoute = createSyntheticRoute(legs, { origin, firstEdgeId: 100 });
    return [newRoute];
  };
  const phone = await startHeadlessPhone({
    ...BACKGROUND_ALLOWED,
    api: { routing: { findRoutes } },
  });
  await phone.startGuidance();
  phone.isInForeground.setValue(false);

  await phone.driveRoute({}, createSyntheticRoute([{ distanceM: 1125 }]));
  expect(phone.getWatchedAccuracies()).toEqual([]);
  expect(phone.notification.showNotification).toHaveBeenLastCalledWith({
    channelName: 'Navigation',
    title: '300 m',
    body: 'Turn right onto New Street',
  });
  await phone.driveRoute({}, newRoute);

  expect(phone.spokenTexts).toEqual([
    'Follow First Street. Continue for 1 kilometer',
    'In 300 meters, turn right onto Second Street',
    'Turn right',
    'Rerouting',
    'In 300 meters, turn right onto New Street',
    'Turn right',
    'In 300 meters, your destination is on your right',
    ARRIVAL_TEXT,
  ]);
  expect(phone.selectState(selectSessionState)).toBe('arrived');
  expect(phone.selectState(selectGuidanceNotices)).toEqual([]);
});

test.each([
  [true, 1, /^Voice guidance is off · \d/],
  [false, 0, /^\d/],
])(
  'when speech shuts down and voiceOn is %s, shows %i alerts',
  async (voiceOn, expectedAlertCount, expectedTitle) => {
    const phone = await startHeadlessPhone({
      ...BACKGROUND_ALLOWED,
      settings: { backgroundGuidance: true, voiceOn },
    });
    await phone.startGuidance();
    phone.isInForeground.setValue(false);

    phone.shutDownSpeech();
    await flushPromises();

    expect(phone.notification.showAlert).toHaveBeenCalledTimes(expectedAlertCount);
    expect(phone.notification.showNotification.mock.lastCall[0].title).toMatch(expectedTitle);
  },
);

test.each([
  ['End', (phone) => phone.guidance.endGuidance()],
  ['arrival', (phone) => phone.driveRoute({ speedKmh: 110 })],
])('%s releases all that the drive held', async (_name, finishDrive) => {
  const phone = await startHeadlessPhone(BACKGROUND_ALLOWED);
  const getResources = () => ({
    accuracies: phone.getWatchedAccuracies(),
    isUpdatingInBackground: phone.location.isUpdatingInBackground,
    wakeLockCount: phone.wakeLocks.size,
    timerCount: phone.clock.getTimerCount(),
  });
  const idleResources = getResources();
  expect(idleResources).toMatchObject({ accuracies: ['balanced'], wakeLockCount: 0 });

  await phone.startGuidance();
  expect(getResources()).toMatchObject({
    accuracies: ['navigation'],
    isUpdatingInBackground: true,
    wakeLockCount: 1,
  });

  phone.notification.hideNotification.mockClear();
  await finishDrive(phone);
  await flushPromises();
  expect(getResources()).toEqual(idleResources);
  expect(phone.notification.hideNotification).toHaveBeenCalledTimes(1);
  expect([...phone.storageEntries.keys()].join()).not.toMatch(/active-route|drive-snapshot/);
});

test.each([
  ['the setting is off', { locationAccess: BACKGROUND_ALLOWED.locationAccess }],
  ['the permission is missing', { settings: BACKGROUND_ALLOWED.settings }],
])('when %s, voice stops in the background and a notice says so', async (_name, options) => {
  const phone = await startHeadlessPhone(options);
  await phone.startGuidance();
  phone.spokenTexts.length = 0;
  phone.isInForeground.setValue(false);
  await phone.driveRoute({ toOffsetM: 1500 });
  expect(phone.spokenTexts).toEqual([]);
  expect(phone.notification.showNotification).not.toHaveBeenCalled();

  phone.isInForeground.setValue(true);
  await phone.driveRoute({ fromOffsetM: 1500, toOffsetM: 1800 });
  expect(phone.selectState(selectGuidanceNotices)).toEqual(['background_paused']);
  expect(phone.spokenTexts).toEqual(['In 300 meters, turn left onto Third Street']);
});

test.each([true, false])(
  'turning it on mid-drive follows a permission answer of %s',
  async (isGranted) => {
    const phone = await startHeadlessPhone();
    phone.location.requestBackgroundPermission = async () =>
      phone.location.setAccess({ isBackgroundGranted: isGranted });
    await phone.startGuidance();
    expect(await phone.guidance.setBackgroundGuidance(true)).toBe(isGranted);
    await flushPromises();
    expect(phone.selectState(selectSettings).backgroundGuidance).toBe(isGranted);
    expect(phone.location.isUpdatingInBackground).toBe(isGranted);
  },
);

test("a refused permission keeps a setting that is on, since it syncs to the driver's other phones", async () => {
  const phone = await startHeadlessPhone({ settings: { backgroundGuidance: true } });
  phone.location.requestBackgroundPermission = async () => {};
  expect(await phone.guidance.setBackgroundGuidance(true)).toBe(false);
  expect(phone.selectState(selectSettings).backgroundGuidance).toBe(true);
  await phone.guidance.setBackgroundGuidance(false);
  expect(phone.selectState(selectSettings).backgroundGuidance).toBe(false);
});

test('when the system refuses background updates, the notice appears too', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await startHeadlessPhone(BACKGROUND_ALLOWED);
  phone.location.startBackgroundUpdates = () => Promise.reject(new Error('Not authorized'));
  await phone.startGuidance();
  phone.isInForeground.setValue(false);
  expect(phone.selectState(selectGuidanceNotices)).toEqual(['background_paused']);
  warn.mockRestore();
});

test('in the background the store changes once a kilometre, and is current on return', async () => {
  const phone = await startHeadlessPhone(BACKGROUND_ALLOWED);
  await phone.startGuidance();
  phone.isInForeground.setValue(false);
  const listener = jest.fn();
  phone.runtime.store.subscribe(listener);

  await phone.driveRoute({ toOffsetM: 900 });
  expect(listener).not.toHaveBeenCalled();
  await phone.driveRoute({ fromOffsetM: 900, toOffsetM: 1400 });
  expect(phone.selectState(selectRouteProgress).offsetM).toBeCloseTo(1000, -2);

  phone.isInForeground.setValue(true);
  expect(phone.selectState(selectRouteProgress).offsetM).toBeCloseTo(1400, -1);
});

test('after a pause in the background, a distant position is not taken for spoofing', async () => {
  const phone = await startHeadlessPhone();
  await phone.startGuidance();
  await phone.driveRoute({ toOffsetM: 100 });
  phone.isInForeground.setValue(false);
  phone.clock.setTime(phone.clock.getTimeMs() + 600_000);
  phone.isInForeground.setValue(true);
  await flushPromises();

  const point = movePoint(TOWN_ROUTE.destination, 0, 8000);
  await phone.sendFix({ ...point, speedKmh: 0, accuracyM: 5 });
  expect(phone.selectState(selectDrivingStatus)).toMatchObject({ signal: 'good', vehicle: point });
});
