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
          channelId: CHANNEL_ID,
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
          category: AndroidCategory.NAVIGATION,
          visibility: AndroidVisibility.PUBLIC,
          // The drawable that plugins/with-notifee.ts adds.
          smallIcon: 'notification_icon',
          color: COLORS.day.actionBackground,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          pressAction: { id: 'default' },
        },
        // An update replaces the entry in the notification list, with no banner and no sound.
        ios: {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: { banner: false, list: true, sound: false, badge: false },
        },
      });
    },

    async hideNotification() {
      await notifee.stopForegroundService();
      await notifee.cancelNotification(NOTIFICATION_ID);
      endServiceTask?.();
    },
  };
}
