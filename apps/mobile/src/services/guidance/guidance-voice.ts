import type { AnnouncedStatus, Announcement } from '@virage/contracts';
import type { SpeakEffect } from '@virage/guidance';
import { formatAnnouncement } from '@virage/i18n';

import type { AppState } from '../../store/create-store.ts';
import {
  addGuidanceNotice,
  removeGuidanceNotice,
  selectIsGuidanceOpen,
} from '../../store/guidance-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import { selectLanguage, selectSettings } from '../../store/settings-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import { selectCanGuideInBackground } from './background-guidance.ts';
import type { GuidanceEngine } from './guidance-engine.ts';
import { createSpeechQueue, isWarning } from './speech-queue.ts';

/** A driver who knows the way still needs to hear that the route has changed under them. */
const ALERT_STATUSES: AnnouncedStatus[] = ['faster_route', 'closure_ahead', 'closure_avoided'];

function isAlert(announcement: Announcement): boolean {
  if (announcement.kind !== 'status') return isWarning(announcement);
  return ALERT_STATUSES.includes(announcement.status);
}

function isPrompt({ kind }: Announcement): boolean {
  return kind === 'maneuver' || kind === 'follow_road';
}

function selectSpokenLanguage(state: AppState) {
  const isVoiceUsed = selectIsGuidanceOpen(state) && selectSettings(state).voiceOn;
  return isVoiceUsed ? selectLanguage(state) : undefined;
}

/** Speaks the engine's announcements, as far as the settings and the app's state allow. */
export function createGuidanceVoice(
  { dependencies, store }: ServiceContext,
  engine: GuidanceEngine,
) {
  const { speech, clock, isInForeground } = dependencies;

  const queue = createSpeechQueue({
    speak(announcement) {
      const { units, volume } = selectSettings(store.getState());
      const language = selectLanguage(store.getState());
      return speech.speakText(formatAnnouncement(announcement, units, language), {
        language,
        volume,
      });
    },
    stop: () => speech.stopSpeech(),
    getTimeMs: () => clock.getTimeMs(),
  });

  function isMuted(announcement: Announcement): boolean {
    const { voiceOn, alertsOnly } = selectSettings(store.getState());
    const isPaused = !isInForeground.getValue() && !selectCanGuideInBackground(store.getState());
    return !voiceOn || isPaused || (alertsOnly && !isAlert(announcement));
  }

  engine.addListener(({ state, previousState, effects }) => {
    if (previousState.drive && previousState.drive.trip.id !== state.drive?.trip.id) {
      queue.discardItems();
    }
    if (effects.some(({ type }) => type === 'discard_prompts')) queue.discardItems(isPrompt);
    queue.addItems(
      effects.filter(
        (effect): effect is SpeakEffect => effect.type === 'speak' && !isMuted(effect.announcement),
      ),
    );
  });

  const discardMutedItems = () => queue.discardItems(isMuted);
  observeState(store, selectSettings, discardMutedItems);
  isInForeground.subscribe(discardMutedItems);

  async function checkVoice(): Promise<void> {
    const language = selectSpokenLanguage(store.getState());
    const isMissing = language !== undefined && !(await speech.hasVoice(language));
    if (language !== selectSpokenLanguage(store.getState())) return;
    store.dispatch((isMissing ? addGuidanceNotice : removeGuidanceNotice)('voice_missing'));
  }
  observeState(store, selectSpokenLanguage, () => void checkVoice().catch(console.warn));

  return { waitUntilIdle: queue.waitUntilIdle };
}
