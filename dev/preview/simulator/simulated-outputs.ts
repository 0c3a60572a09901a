import type { Point } from '@virage/contracts';
import type {
  Clock,
  GuidanceNotification,
  KeepAwake,
  Sharing,
  SpeechOutput,
  SystemLinks,
} from '@virage/mobile/src/ports/device.ts';

import { Observable } from './observable.ts';
import type { DeviceOutput } from './simulator-api.ts';

const SPEECH_MS_PER_CHARACTER = 65;

/** Records speech, the notification, sharing and links in place of performing them. */
export class SimulatedOutputs {
  readonly output = new Observable<DeviceOutput>({
    spokenPrompts: [],
    sharedTexts: [],
    copiedTexts: [],
    openedLinks: [],
    keepAwakeLockCount: 0,
  });
  readonly linkListeners = new Set<(url: string) => void>();
  isVoiceInstalled = true;
  private finishUtterance?: () => void;

  constructor(
    private readonly clock: Clock,
    private readonly getPosition: () => Point,
  ) {}

  readonly speech: SpeechOutput = {
    speakText: (text, { language, volume }) =>
      new Promise((resolve) => {
        const prompt = {
          text,
          language,
          volume,
          timeMs: this.clock.getTimeMs(),
          position: this.getPosition(),
        };
        void this.updateOutput(({ spokenPrompts }) => ({
          caption: text,
          spokenPrompts: [...spokenPrompts, prompt],
        }));
        const finishUtterance = () => {
          cancelTimeout();
          resolve(this.updateOutput(() => ({ caption: undefined })));
        };
        const cancelTimeout = this.clock.startTimeout(
          finishUtterance,
          text.length * SPEECH_MS_PER_CHARACTER,
        );
        this.finishUtterance = finishUtterance;
      }),
    stopSpeech: () => Promise.resolve(this.finishUtterance?.()),
    hasVoice: () => Promise.resolve(this.isVoiceInstalled),
    subscribeToShutdown: () => () => {},
  };

  readonly notification: GuidanceNotification = {
    requestPermission: () => Promise.resolve(),
    showNotification: (notification) => this.updateOutput(() => ({ notification })),
    showAlert: (notification) => this.updateOutput(() => ({ notification })),
    hideNotification: () => this.updateOutput(() => ({ notification: undefined })),
  };

  readonly keepAwake: KeepAwake = {
    acquireLock: () => {
      const changeLockCount = (delta: number) =>
        void this.updateOutput(({ keepAwakeLockCount }) => ({
          keepAwakeLockCount: keepAwakeLockCount + delta,
        }));
      changeLockCount(1);
      return () => changeLockCount(-1);
    },
  };

  readonly sharing: Sharing = {
    shareText: (text) => this.appendText('sharedTexts', text),
    copyText: (text) => this.appendText('copiedTexts', text),
  };

  readonly systemLinks: SystemLinks = {
    openAppSettings: () => this.appendText('openedLinks', 'app-settings'),
    openLocationSettings: () => this.appendText('openedLinks', 'location-settings'),
    openUrl: (url) => this.appendText('openedLinks', url),
    subscribeToIncomingLinks: (listener) => {
      this.linkListeners.add(listener);
      return () => void this.linkListeners.delete(listener);
    },
  };

  private appendText(listName: 'sharedTexts' | 'copiedTexts' | 'openedLinks', text: string) {
    return this.updateOutput((output) => ({ [listName]: [...output[listName], text] }));
  }

  private updateOutput(getChange: (output: DeviceOutput) => Partial<DeviceOutput>): Promise<void> {
    const output = this.output.getValue();
    return Promise.resolve(this.output.setValue({ ...output, ...getChange(output) }));
  }
}
