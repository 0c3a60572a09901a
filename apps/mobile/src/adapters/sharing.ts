import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { Sharing } from '../ports/device.ts';

export const systemSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
