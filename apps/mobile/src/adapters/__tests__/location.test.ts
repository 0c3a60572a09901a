import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundLocationTask, expoLocationSource } from '../location.ts';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function createLocation(coords) {
  return { timestamp: 1000, coords: { latitude: 48.1, longitude: -1.6, ...coords } };
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('reads the permission %j as isPrecise %s', async (details, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  expect(await expoLocationSource.getAccess()).toEqual({
    foregroundPermission: 'granted',
    isBackgroundGranted: false,
    isPrecise,
    areServicesEnabled: true,
  });
});

test.each([
  [
    'known values',
    { accuracy: 5, speed: 10, heading: 90 },
    { accuracyM: 5, speedKmh: 36, headingDeg: 90 },
  ],
  ['the unknown values of iOS', { accuracy: -1, speed: -1, heading: -1 }, {}],
  ['the unknown values of Android', { accuracy: 0, speed: 0, heading: 0 }, { speedKmh: 0 }],
  ['null values', { accuracy: null, speed: null, heading: null }, {}],
])('watches once a second and converts %s', async (_description, coords, expectedFields) => {
  const remove = jest.fn();
  const listener = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });

  const unsubscribe = await expoLocationSource.watchPosition('navigation', listener);
  const [options, emitLocation] = Location.watchPositionAsync.mock.lastCall;
  emitLocation(createLocation(coords));
  unsubscribe();
  await Promise.resolve();

  expect(options).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
  });
  expect(listener).toHaveBeenCalledWith({
    lat: 48.1,
    lng: -1.6,
    timestampMs: 1000,
    ...expectedFields,
  });
  expect(remove).toHaveBeenCalled();
});

test('restarts a watch after an error, unless it has been stopped', async () => {
  jest.useFakeTimers();
  const remove = jest.fn();
  const emitError = () => Location.watchPositionAsync.mock.lastCall[2]('kCLErrorNetwork');
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const unsubscribe = await expoLocationSource.watchPosition('navigation', jest.fn());

  emitError();
  await jest.runAllTimersAsync();
  emitError();
  unsubscribe();
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalledTimes(2);
});

test('starts the defined task without automatic pauses or a second notification', async () => {
  defineBackgroundLocationTask(jest.fn());
  await expoLocationSource.startBackgroundUpdates();

  const [taskName, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(taskName).toBe(defineTask.mock.lastCall[0]);
  expect(options.pausesUpdatesAutomatically).toBe(false);
  expect(options).not.toHaveProperty('foregroundService');
});

test('the background task passes on a batch of fixes and ignores an error', async () => {
  const receiveFixes = jest.fn();
  defineBackgroundLocationTask(receiveFixes);
  const runTask = defineTask.mock.lastCall[1];

  await runTask({ data: null, error: { message: 'kCLErrorLocationUnknown' } });
  await runTask({
    data: { locations: [createLocation({ speed: 5 }), createLocation({ speed: 10 })] },
  });

  expect(receiveFixes.mock.calls).toMatchObject([[[{ speedKmh: 18 }, { speedKmh: 36 }]]]);
});

test.each([
  [true, 1],
  [false, 0],
])('when the task has started is %s, stops it %i times', async (hasStarted, expectedCallCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
  await expoLocationSource.stopBackgroundUpdates();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});
