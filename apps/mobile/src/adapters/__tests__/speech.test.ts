import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { subscribeToActivityDestroy } from '../root-component.ts';
import { createSpeechOutput } from '../speech.ts';

jest.mock('../root-component.ts', () => ({ subscribeToActivityDestroy: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: async () => [{ language: 'ru-RU' }, { language: 'fr' }],
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn() })),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

const OPTIONS = { language: 'ru', volume: 0.5 };

async function startUtterance(speech) {
  const completion = speech.speakText('Поверните направо', OPTIONS);
  await jest.advanceTimersByTimeAsync(0);
  return { completion, callbacks: Speech.speak.mock.lastCall[1] };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

afterEach(() => {
  jest.useRealTimers();
});

test.each(['onDone', 'onStopped', 'onError'])(
  'lowers other audio until %s',
  async (callbackName) => {
    const { completion, callbacks } = await startUtterance(createSpeechOutput());

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    expect(Speech.speak).toHaveBeenCalledWith(
      'Поверните направо',
      expect.objectContaining(OPTIONS),
    );
    expect(setIsAudioActiveAsync.mock.calls).toEqual([[true]]);

    callbacks[callbackName]();
    await completion;
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  },
);

test('takes the audio focus on Android with a looping silent track', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await startUtterance(createSpeechOutput());

  const player = createAudioPlayer.mock.results[0].value;
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test('keeps the audio session for a prompt that interrupts another', async () => {
  const speech = createSpeechOutput();
  const first = await startUtterance(speech);
  await speech.stopSpeech();
  await startUtterance(speech);

  first.callbacks.onStopped();
  await first.completion;

  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});

test('does not speak a prompt that is stopped while the audio session starts', async () => {
  const speech = createSpeechOutput();
  await Promise.all([speech.speakText('Поверните направо', OPTIONS), speech.stopSpeech()]);
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('leaves other audio alone once the engine has shut down', async () => {
  const speech = createSpeechOutput();
  subscribeToActivityDestroy.mock.lastCall[0]();
  await speech.speakText('Поверните направо', OPTIONS);
  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

test('restores other audio when the engine never ends an utterance', async () => {
  const { completion } = await startUtterance(createSpeechOutput());
  await jest.runAllTimersAsync();
  await completion;
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test.each([
  ['ru', true],
  ['fr', true],
  ['tr', false],
])('hasVoice(%s) is %s', async (language, expected) => {
  expect(await createSpeechOutput().hasVoice(language)).toBe(expected);
});
