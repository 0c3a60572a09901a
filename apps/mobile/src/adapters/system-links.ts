import { Linking, Platform } from 'react-native';

import type { SystemLinks } from '../ports/device.ts';

/** The development client opens the app with a link of its own, which is not meant for the app. */
const DEV_CLIENT_LINK_PATTERN = /^[^:]+:\/\/expo-development-client\b/;

export const systemLinks: SystemLinks = {
  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to the Location Services switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async openUrl(url) {
    await Linking.openURL(url);
  },

  subscribeToIncomingLinks(listener) {
    let isSubscribed = true;
    const reportLink = (url: string | null) => {
      if (isSubscribed && url && !DEV_CLIENT_LINK_PATTERN.test(url)) listener(url);
    };
    Linking.getInitialURL().then(reportLink, console.warn);
    const subscription = Linking.addEventListener('url', ({ url }) => reportLink(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
