import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { COLORS } from '@virage/theme';

import type { GuidanceNotification } from '../ports/device.ts';

const NOTIFICATION_ID = 'guidance';
const CHANNEL_ID = 'guidance';
const ALERT_ID = 'guidance-alert';
const ALERT_CHANNEL_ID = 'guidance-alerts';

const COMMON_ANDROID_OPTIONS = {
  // The drawable that plugins/with-notifee.ts adds.
  smallIcon: 'notification_icon',
  color: COLORS.day.actionBackground,
  pressAction: { id: 'default' },
};

/** Must be called while the entry module loads, because it registers Notifee's headless tasks. */
export function createGuidanceNotification(): GuidanceNotification {
  let endServiceTask: (() => void) | undefined;

  // Android keeps the service, and JavaScript timers in the background, running until this resolves.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        endServiceTask = resolve;
      }),
  );
  // A press only opens the app, but Notifee warns about every event that has no handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async requestPermission() {
      await notifee.requestPermission({ alert: true, badge: false, sound: false });
    },

    async showNotification({ channelName, title, body }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        vibration: false,
        badge: false,
      });
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body,
        android: {
          ...COMMON_ANDROID_OPTIONS,
          channelId: CHANNEL_ID,
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
          category: AndroidCategory.NAVIGATION,
          visibility: AndroidVisibility.PUBLIC,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
        },
        // An update replaces the entry in the notification list, with no banner and no sound.
        ios: {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: { banner: false, list: true, sound: false, badge: false },
        },
      });
    },

    async showAlert({ channelName, title, body }) {
      await notifee.createChannel({
        id: ALERT_CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id: ALERT_ID,
        title,
        body,
        android: { ...COMMON_ANDROID_OPTIONS, channelId: ALERT_CHANNEL_ID },
      });
    },

    async hideNotification() {
      await notifee.stopForegroundService();
      await notifee.cancelNotification(NOTIFICATION_ID);
      await notifee.cancelNotification(ALERT_ID);
      endServiceTask?.();
    },
  };
}
