import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler, Linking, Platform, Share } from 'react-native';

import { subscribeToBackPress } from '../back-button.ts';
import { systemClock } from '../clock.ts';
import { createOnlineStatus, foregroundStatus } from '../device-status.ts';
import { expoKeepAwake } from '../keep-awake.ts';
import { systemSharing } from '../sharing.ts';
import { systemLinks } from '../system-links.ts';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('the online status reports each change once, and an unknown state as online', () => {
  const isOnline = createOnlineStatus();
  const reportedValues = [];
  isOnline.subscribe(() => reportedValues.push(isOnline.getValue()));

  for (const isConnected of [null, false, false, true]) {
    for (const [listener] of NetInfo.addEventListener.mock.calls) listener({ isConnected });
  }

  expect(reportedValues).toEqual([false, true]);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the foreground status of the app state %s is %s', (appState, expected) => {
  AppState.currentState = appState;
  expect(foregroundStatus.getValue()).toBe(expected);
});

test('releasing one keep-awake lock leaves another active', () => {
  const releaseFirstLock = expoKeepAwake.acquireLock();
  expoKeepAwake.acquireLock();
  releaseFirstLock();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

test('shares through the system sheet and copies to the clipboard', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await systemSharing.shareText('ETA 18:42');
  await systemSharing.copyText('48.11, -1.68');
  expect(share).toHaveBeenCalledWith({ message: 'ETA 18:42' });
  expect(setStringAsync).toHaveBeenCalledWith('48.11, -1.68');
});

test('subscribes to the hardware back button until unsubscribed', () => {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const handler = () => true;
  subscribeToBackPress(handler)();
  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', handler);
  expect(remove).toHaveBeenCalled();
});

test('the clock cancels its timeouts and intervals', () => {
  jest.useFakeTimers();
  const callback = jest.fn();
  systemClock.startTimeout(callback, 100)();
  const stopInterval = systemClock.startInterval(callback, 100);
  jest.advanceTimersByTime(250);
  stopInterval();
  jest.advanceTimersByTime(250);
  jest.useRealTimers();
  expect(callback).toHaveBeenCalledTimes(2);
});

describe('system links', () => {
  test("reports the launch link and later ones, but not the development client's", async () => {
    const listener = jest.fn();
    Linking.getInitialURL.mockResolvedValue('geo:48.1,-1.6');
    systemLinks.subscribeToIncomingLinks(listener);
    await Linking.getInitialURL();

    const emitLink = Linking.addEventListener.mock.lastCall[1];
    emitLink({ url: 'exp+virage://expo-development-client/?url=x' });
    emitLink({ url: 'virage://search?q=gare' });

    expect(listener.mock.calls).toEqual([['geo:48.1,-1.6'], ['virage://search?q=gare']]);
  });

  test("opens the location switch on Android, and the app's settings on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await systemLinks.openLocationSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');

    jest.replaceProperty(Platform, 'OS', 'ios');
    await systemLinks.openLocationSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
