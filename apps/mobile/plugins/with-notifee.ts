import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

/** Notifee declares its service as `shortService`, which Android 14 stops after about 3 minutes. */
const withLocationServiceType: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      { $: attributes },
    ];
    return manifestConfig;
  });

/** Android draws only the alpha channel of a status bar icon, so the launcher icon would be a square. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      await cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return androidConfig;
    },
  ]);

const withNotifee: ConfigPlugin = (config) => withNotificationIcon(withLocationServiceType(config));

export default withNotifee;
