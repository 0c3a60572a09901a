import type { ApiClients } from './api-clients.ts';
import type {
  Clock,
  GuidanceNotification,
  KeepAwake,
  Sharing,
  SpeechOutput,
  SystemLinks,
} from './device.ts';
import type { LocationSource } from './location.ts';
import type { MapComponents } from './map.ts';
import type { SocketFactory } from './socket.ts';
import type { FileStorage, KeyValueStorage, TokenStorage } from './storage.ts';
import type { ObservableValue, Unsubscribe } from './subscription.ts';

/** All that the app needs from its platform. Each entry point passes these to `createAppRuntime`. */
export interface AppDependencies {
  appVersion: string;
  map: MapComponents;
  location: LocationSource;
  clock: Clock;
  speech: SpeechOutput;
  notification: GuidanceNotification;
  keepAwake: KeepAwake;
  sharing: Sharing;
  systemLinks: SystemLinks;
  isOnline: ObservableValue<boolean>;
  isInForeground: ObservableValue<boolean>;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  tokenStorage: TokenStorage;
  /** BCP 47 tags of the phone's languages, the preferred one first. */
  getLanguageTags: () => string[];
  /** Android's back button. Handlers run from the newest, until one returns true. */
  subscribeToBackPress: (handler: () => boolean) => Unsubscribe;
  createUuid: () => string;
  createSocket: SocketFactory;
  createApiClients: (getToken: () => string | undefined) => ApiClients;
}
