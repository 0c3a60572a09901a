import { expect, test } from '@jest/globals';

import { createSpeechQueue } from '../speech-queue.ts';

const ADVANCE_PROMPT = { kind: 'maneuver', step: { maneuver: 'left' }, distanceM: 300 };
const FINAL_PROMPT = { kind: 'maneuver', step: { maneuver: 'left' }, isUrgent: true };
const ARRIVAL = { kind: 'maneuver', step: { maneuver: 'arrive' } };
const WARNING = { kind: 'incident', incidentType: 'accident', distanceM: 800 };
const STATUS = { kind: 'status', status: 'faster_route' };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** A voice that speaks until `finishAll` or `stop` ends it, and records any overlap. */
function createVoice() {
  const voice = { spoken: [], timeMs: 0, endUtterance: undefined };
  const queue = createSpeechQueue({
    getTimeMs: () => voice.timeMs,
    speak: (announcement) =>
      new Promise((resolve) => {
        voice.spoken.push(voice.endUtterance ? 'overlap' : announcement);
        voice.endUtterance = resolve;
      }),
    stop: async () => void (voice.endUtterance = undefined),
  });
  voice.add = (...announcements) =>
    queue.addItems(
      announcements.map((announcement) => ({ announcement, expiresAtMs: voice.timeMs + 10_000 })),
    );
  voice.finishAll = async () => {
    for (await flushPromises(); voice.endUtterance; await flushPromises()) {
      voice.endUtterance();
      voice.endUtterance = undefined;
    }
    return voice.spoken;
  };
  return voice;
}

test.each([
  [
    'a manoeuvre is spoken before a waiting warning',
    [STATUS, WARNING, ADVANCE_PROMPT],
    [STATUS, ADVANCE_PROMPT, WARNING],
  ],
  [
    'a later prompt replaces a waiting one',
    [STATUS, ADVANCE_PROMPT, FINAL_PROMPT],
    [STATUS, FINAL_PROMPT],
  ],
  [
    'an advance prompt waits for a warning to end',
    [WARNING, ADVANCE_PROMPT],
    [WARNING, ADVANCE_PROMPT],
  ],
  [
    'a final prompt interrupts a warning, which is then repeated',
    [WARNING, FINAL_PROMPT],
    [WARNING, FINAL_PROMPT, WARNING],
  ],
  [
    'arrival does not replace the last turn',
    [STATUS, FINAL_PROMPT, ARRIVAL],
    [STATUS, FINAL_PROMPT, ARRIVAL],
  ],
])('%s', async (_name, announcements, expectedOrder) => {
  const voice = createVoice();
  for (const announcement of announcements) voice.add(announcement);
  expect(await voice.finishAll()).toEqual(expectedOrder);
});

test('an announcement that expires while it waits is dropped', async () => {
  const voice = createVoice();
  voice.add(STATUS, ADVANCE_PROMPT);
  voice.timeMs += 11_000;
  expect(await voice.finishAll()).toEqual([STATUS]);
});

test('an utterance that never ends does not silence later prompts', async () => {
  const voice = createVoice();
  voice.add(STATUS);
  voice.timeMs += 21_000;
  voice.add(ADVANCE_PROMPT);
  await flushPromises();
  expect(voice.spoken).toEqual([STATUS, ADVANCE_PROMPT]);
});
