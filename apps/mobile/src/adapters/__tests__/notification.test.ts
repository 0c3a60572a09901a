import { beforeEach, expect, jest, test } from '@jest/globals';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';

import { createGuidanceNotification } from '../notification.ts';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    registerForegroundService: jest.fn(),
    onBackgroundEvent: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
    cancelNotification: jest.fn(),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('updates one silent notification of a location service', async () => {
  const notification = createGuidanceNotification();
  await notification.showNotification({
    channelName: 'Guidance',
    title: '300 m',
    body: 'Turn left',
  });
  await notification.showNotification({
    channelName: 'Guidance',
    title: '200 m',
    body: 'Turn left',
  });

  const [[first], [second]] = notifee.displayNotification.mock.calls;
  expect(second).toMatchObject({
    id: first.id,
    title: '200 m',
    android: {
      channelId: notifee.createChannel.mock.lastCall[0].id,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      onlyAlertOnce: true,
    },
    ios: { interruptionLevel: 'passive' },
  });
});

test('runs the service task until the notification is hidden', async () => {
  const notification = createGuidanceNotification();
  const handleTaskEnd = jest.fn();
  const serviceTask = notifee.registerForegroundService.mock.lastCall[0]().then(handleTaskEnd);
  await notification.showNotification({
    channelName: 'Guidance',
    title: '300 m',
    body: 'Turn left',
  });
  expect(handleTaskEnd).not.toHaveBeenCalled();

  await notification.hideNotification();
  await serviceTask;

  expect(notifee.stopForegroundService).toHaveBeenCalled();
  expect(notifee.cancelNotification).toHaveBeenCalledWith(
    notifee.displayNotification.mock.lastCall[0].id,
  );
});

test('an alert sounds on a channel of its own, and is removed with the notification', async () => {
  const notification = createGuidanceNotification();
  await notification.showAlert({ channelName: 'Alerts', title: 'No voice', body: 'Open Virage' });
  await notification.hideNotification();

  const [channel] = notifee.createChannel.mock.lastCall;
  const [alert] = notifee.displayNotification.mock.lastCall;
  expect(channel).toMatchObject({ importance: AndroidImportance.HIGH, sound: 'default' });
  expect(alert.android).toMatchObject({ channelId: channel.id, pressAction: { id: 'default' } });
  expect(notifee.cancelNotification).toHaveBeenCalledWith(alert.id);
});
