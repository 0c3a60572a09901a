import type { Language } from '@virage/contracts';

import type { Unsubscribe } from './subscription.ts';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  startTimeout(callback: () => void, delayMs: number): Unsubscribe;
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}

export interface SpeechOutput {
  /** Lowers other audio while it speaks. Resolves when the speech has ended, failed or been stopped. */
  speakText(text: string, options: { language: Language; volume: number }): Promise<void>;
  stopSpeech(): Promise<void>;
  hasVoice(language: Language): Promise<boolean>;
  /** Reports that nothing is spoken until the user opens the app again. */
  subscribeToShutdown(listener: () => void): Unsubscribe;
}

export interface NotificationContent {
  /** The name under which Android's settings list the notification. */
  channelName: string;
  title: string;
  body: string;
}

/** The one notification of background guidance. */
export interface GuidanceNotification {
  requestPermission(): Promise<void>;
  /** Android requires the first call of a drive to be made in the foreground. Later calls update it. */
  showNotification(content: NotificationContent): Promise<void>;
  /** Shows a second notification with a banner and a sound, which `hideNotification` also removes. */
  showAlert(content: NotificationContent): Promise<void>;
  hideNotification(): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until every lock is released. */
  acquireLock(): Unsubscribe;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface SystemLinks {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the system's switch for location services. */
  openLocationSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Reports the link that launched the app, if any, and every later one. */
  subscribeToIncomingLinks(listener: (url: string) => void): Unsubscribe;
}
