import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../ports/device.ts';

/** Both calls reject on Android while there is no Activity, and so no screen to keep on. */
export const expoKeepAwake: KeepAwake = {
  acquireLock() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};
