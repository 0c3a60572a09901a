import type { Announcement } from '@virage/contracts';
import type { SpeakEffect } from '@virage/guidance';

/** No announcement is this long, so the speech engine has died without reporting it. */
const MAX_UTTERANCE_DURATION_MS = 20_000;

interface SpeechQueueOptions {
  speak: (announcement: Announcement) => Promise<void>;
  stop: () => Promise<void>;
  getTimeMs: () => number;
}

export function isWarning({ kind }: Announcement): boolean {
  return kind === 'incident' || kind === 'danger_zone' || kind === 'speed_alert';
}

function isUrgent(announcement: Announcement): boolean {
  return announcement.kind === 'maneuver' && announcement.isUrgent === true;
}

/** A prompt about the road ahead, which any later one replaces. An arrival is not one. */
function isRoutePrompt(announcement: Announcement): boolean {
  if (announcement.kind === 'follow_road' || isUrgent(announcement)) return true;
  return announcement.kind === 'maneuver' && announcement.distanceM !== undefined;
}

/** Lower is spoken first. A status keeps its order among prompts, since it introduces the next one. */
function getPriority({ announcement }: SpeakEffect): number {
  if (announcement.kind === 'follow_road') return 2;
  return isWarning(announcement) ? 1 : 0;
}

/** Speaks one announcement at a time. It uses no timer, because Android suspends timers. */
export function createSpeechQueue({ speak, stop, getTimeMs }: SpeechQueueOptions) {
  let queue: SpeakEffect[] = [];
  let current: { item: SpeakEffect; startedAtMs: number; interrupt: () => void } | undefined;
  let isPlaying = false;
  let playback = Promise.resolve();

  async function playQueue(): Promise<void> {
    isPlaying = true;
    for (let item = queue.shift(); item; item = queue.shift()) {
      if (item.expiresAtMs >= getTimeMs()) await speakItem(item).catch(console.warn);
      current = undefined;
    }
    isPlaying = false;
  }

  function speakItem(item: SpeakEffect): Promise<void> {
    return new Promise((resolve, reject) => {
      const interrupt = () => {
        current = undefined;
        resolve(stop());
      };
      current = { item, startedAtMs: getTimeMs(), interrupt };
      speak(item.announcement).then(resolve, reject);
    });
  }

  return {
    addItems(items: readonly SpeakEffect[]): void {
      if (current && getTimeMs() - current.startedAtMs > MAX_UTTERANCE_DURATION_MS) {
        current.interrupt();
      }
      for (const item of items) {
        if (isRoutePrompt(item.announcement)) {
          queue = queue.filter(({ announcement }) => !isRoutePrompt(announcement));
        }
        if (current && isUrgent(item.announcement) && getPriority(current.item) > 0) {
          if (isWarning(current.item.announcement)) queue.unshift(current.item);
          current.interrupt();
        }
        queue.push(item);
      }
      queue.sort((first, second) => getPriority(first) - getPriority(second));
      if (!isPlaying && queue.length > 0) playback = playQueue();
    },

    /** Stops and drops the announcements that match, or else all of them. */
    discardItems(isMatch: (announcement: Announcement) => boolean = () => true): void {
      queue = queue.filter(({ announcement }) => !isMatch(announcement));
      if (current && isMatch(current.item.announcement)) current.interrupt();
    },

    waitUntilIdle: (): Promise<void> => playback,
  };
}
