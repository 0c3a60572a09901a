import { getRouteProgress, type GuidanceState, isGuiding } from '@virage/guidance';
import { formatAnnouncement, formatDistance, formatInstruction } from '@virage/i18n';
import { z } from 'zod';

import type { NotificationContent } from '../../ports/device.ts';
import type { AppState } from '../../store/create-store.ts';
import {
  addGuidanceNotice,
  removeGuidanceNotice,
  selectIsBackgroundOfferAnswered,
  setBackgroundOfferAnswered,
} from '../../store/guidance-slice.ts';
import { selectIsBackgroundGranted } from '../../store/location-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import { changeSettings, selectLanguage, selectSettings } from '../../store/settings-slice.ts';
import { createAsyncSetter } from '../location/async-setter.ts';
import type { LocationService } from '../location/location-service.ts';
import type { ServiceContext } from '../service-context.ts';
import { persistState } from '../storage/persist-state.ts';
import type { GuidanceEngine } from './guidance-engine.ts';

export function selectCanGuideInBackground(state: AppState): boolean {
  return selectSettings(state).backgroundGuidance && selectIsBackgroundGranted(state);
}

/** Coarser than the screen's rounding: Android drops notification updates that come too often. */
function roundNotificationDistanceM(distanceM: number): number {
  const multipleM = distanceM < 300 ? 50 : 100;
  return Math.max(1, Math.round(distanceM / multipleM)) * multipleM;
}

function getNotificationContent(
  { store, i18n }: ServiceContext,
  state: GuidanceState,
): NotificationContent | undefined {
  if (!isGuiding(state) || !selectCanGuideInBackground(store.getState())) return undefined;
  const { units } = selectSettings(store.getState());
  const language = selectLanguage(store.getState());
  const channelName = i18n.t('guidance.notificationChannel');
  if (state.drive.phase === 'rerouting') {
    const status = state.drive.hasRerouteFailed ? 'off_route' : 'rerouting';
    const title = formatAnnouncement({ kind: 'status', status }, units, language);
    return { channelName, title, body: state.drive.trip.destination.name };
  }
  const { nextStep, distanceToStepM, arrivalDetails } = getRouteProgress(state);
  return {
    channelName,
    title: formatDistance(roundNotificationDistanceM(distanceToStepM), units, language),
    body: formatInstruction(nextStep, language, arrivalDetails),
  };
}

/** Keeps a drive running with the screen off, where the driver has allowed it. */
export function createBackgroundGuidance(
  context: ServiceContext,
  engine: GuidanceEngine,
  locationService: LocationService,
  waitForSpeech: () => Promise<void>,
) {
  const { store, i18n } = context;
  const { location, notification, speech, isInForeground } = context.dependencies;
  let isRunning = false;
  let isRequestingPermission = false;
  let isSpeechShutDown = false;

  async function startUpdates(): Promise<void> {
    await location.startBackgroundUpdates();
    isRunning = true;
  }

  async function stopBackgroundWork(): Promise<void> {
    isRunning = false;
    await Promise.all([location.stopBackgroundUpdates(), notification.hideNotification()]);
  }

  // Both start with the drive, because Android refuses to start them once the app has left the screen.
  const setNotification = createAsyncSetter<NotificationContent | undefined>(
    undefined,
    async (content) => {
      // Without them the system may suspend the app in the middle of the arrival announcement.
      if (!content) return waitForSpeech().then(stopBackgroundWork);
      await Promise.all([notification.showNotification(content), isRunning || startUpdates()]);
    },
    (first, second) => first?.title === second?.title && first?.body === second?.body,
  );

  function updateNotification(): void {
    const content = getNotificationContent(context, engine.getState());
    if (content && isSpeechShutDown) {
      content.title = `${i18n.t('guidance.voiceStopped.title')} · ${content.title}`;
    }
    setNotification(content);
  }
  engine.addListener(updateNotification);
  observeState(store, selectCanGuideInBackground, updateNotification);

  speech.subscribeToShutdown(() => {
    if (!isRunning || !selectSettings(store.getState()).voiceOn) return;
    isSpeechShutDown = true;
    updateNotification();
    const title = i18n.t('guidance.voiceStopped.title');
    const body = i18n.t('guidance.voiceStopped.message');
    notification.showAlert({ channelName: title, title, body }).catch(console.warn);
  });

  isInForeground.subscribe(() => {
    // Android's permission dialog is another activity, and puts the app in the background.
    if (isInForeground.getValue() || isRequestingPermission) return;
    if (isGuiding(engine.getState()) && !isRunning) {
      store.dispatch(addGuidanceNotice('background_paused'));
      engine.sendEvent({ type: 'location_paused' });
    }
  });

  async function requestPermissions(): Promise<boolean> {
    isRequestingPermission = true;
    try {
      await location.requestForegroundPermission();
      await notification.requestPermission();
      await location.requestBackgroundPermission();
      await locationService.refreshAccess();
    } finally {
      isRequestingPermission = false;
    }
    return selectIsBackgroundGranted(store.getState());
  }

  return {
    async start(): Promise<void> {
      // The system keeps both when the app is killed in the middle of a drive.
      stopBackgroundWork().catch(console.warn);
      await persistState(context, {
        key: 'background-offer-answered',
        version: 1,
        schema: z.boolean(),
        select: selectIsBackgroundOfferAnswered,
        restore: setBackgroundOfferAnswered,
      });
    },

    /** Resolves to whether this phone now guides in the background. */
    setBackgroundGuidance: async (isEnabled: boolean): Promise<boolean> => {
      store.dispatch(setBackgroundOfferAnswered(true));
      // A refusal leaves the setting alone, because it syncs to phones that have the permission.
      if (isEnabled && !(await requestPermissions())) return false;
      if (isEnabled !== selectSettings(store.getState()).backgroundGuidance) {
        store.dispatch(changeSettings({ backgroundGuidance: isEnabled }));
      }
      if (isEnabled) store.dispatch(removeGuidanceNotice('background_paused'));
      return isEnabled;
    },
  };
}
