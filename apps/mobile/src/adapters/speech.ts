import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import silentTrack from '../../assets/silence.wav';
import type { SpeechOutput } from '../ports/device.ts';
import { subscribeToActivityDestroy } from './root-component.ts';

/** An utterance never ends if Android's speech engine shuts down or crashes during it. */
const UTTERANCE_TIMEOUT_MS = 30_000;

function speakUtterance(text: string, options: Speech.SpeechOptions): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, UTTERANCE_TIMEOUT_MS);
    const handleEnd = () => {
      clearTimeout(timeout);
      resolve();
    };
    Speech.speak(text, { ...options, onDone: handleEnd, onStopped: handleEnd, onError: handleEnd });
  });
}

export function createSpeechOutput(): SpeechOutput {
  // Android's speech engine requests no audio focus. A playing track does, which lowers other audio.
  const focusPlayer = Platform.OS === 'android' ? createAudioPlayer(silentTrack) : undefined;
  if (focusPlayer) focusPlayer.loop = true;
  let activeUtteranceCount = 0;
  let stopCount = 0;
  let isShutDown = false;
  subscribeToActivityDestroy(() => {
    isShutDown = true;
  });

  async function acquireAudioFocus(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
    focusPlayer?.play();
  }

  return {
    async speakText(text, { language, volume }) {
      if (isShutDown) return;
      const initialStopCount = stopCount;
      activeUtteranceCount++;
      // iOS refuses the audio session during a phone call; the prompt is still attempted.
      await acquireAudioFocus().catch(console.warn);
      // Android reads `language` as a bare language code, and falls back silently on `ru-RU`.
      if (stopCount === initialStopCount) await speakUtterance(text, { language, volume });
      activeUtteranceCount--;
      // Deactivation also pauses `focusPlayer`, and restores the volume of other audio.
      if (activeUtteranceCount === 0) await setIsAudioActiveAsync(false).catch(console.warn);
    },

    stopSpeech() {
      stopCount++;
      return Speech.stop();
    },

    async hasVoice(language) {
      const voices = await Speech.getAvailableVoicesAsync();
      return voices.some((voice) => voice.language.split('-')[0] === language);
    },

    subscribeToShutdown: subscribeToActivityDestroy,
  };
}
