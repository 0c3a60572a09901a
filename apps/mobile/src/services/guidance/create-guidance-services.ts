import type { PositionFix } from '@virage/guidance';

import {
  type GuidanceNotice,
  removeGuidanceNotice,
  setPreviewing,
} from '../../store/guidance-slice.ts';
import { receiveIncidents } from '../../store/incidents-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import { selectLanguage, selectSettings } from '../../store/settings-slice.ts';
import { createLocationService } from '../location/location-service.ts';
import type { ServiceContext } from '../service-context.ts';
import type { SocketService } from '../socket/socket-service.ts';
import { createBackgroundGuidance } from './background-guidance.ts';
import { createDrivePersistence } from './drive-persistence.ts';
import { manageDrivingResources } from './driving-resources.ts';
import { runRequestEffects } from './effect-requests.ts';
import { createGuidanceEngine } from './guidance-engine.ts';
import { createGuidanceVoice } from './guidance-voice.ts';
import { publishGuidanceState } from './state-publisher.ts';
import { createTripActions } from './trip-actions.ts';

/** Connects the guidance engine to the device, the server and the store. It needs no React tree. */
export function createGuidanceServices(
  context: ServiceContext,
  { socket }: { socket: SocketService },
) {
  const { store } = context;
  const { clock, isOnline, isInForeground } = context.dependencies;
  const engine = createGuidanceEngine(clock);
  const receiveFixes = (fixes: PositionFix[]) =>
    engine.sendEvent({ type: 'fixes_received', fixes });

  const location = createLocationService(context, (fix) => receiveFixes([fix]));
  const voice = createGuidanceVoice(context, engine);
  const background = createBackgroundGuidance(context, engine, location, voice.waitUntilIdle);
  const persistence = createDrivePersistence(context, engine, location);
  runRequestEffects(context, engine);
  manageDrivingResources(context, engine, location);
  publishGuidanceState(context, engine);

  let isMapVisible = false;

  function updateConditions(): void {
    const { speedToleranceKmh, warnTypes, shareSpeeds } = selectSettings(store.getState());
    const conditions = {
      speedToleranceKmh,
      warnTypes,
      shareSpeeds,
      language: selectLanguage(store.getState()),
      isOnline: isOnline.getValue(),
      isFreeDriveAllowed: isMapVisible && isInForeground.getValue(),
    };
    engine.sendEvent({ type: 'conditions_changed', conditions });
  }

  const guidance = {
    ...createTripActions(context, engine),
    resumeTrip: () => void persistence.resumeTrip(),
    discardResumableTrip: persistence.discardResumableTrip,
    setBackgroundGuidance: background.setBackgroundGuidance,
    setPreviewing: (isPreviewing: boolean) => void store.dispatch(setPreviewing(isPreviewing)),
    dismissNotice: (notice: GuidanceNotice) => void store.dispatch(removeGuidanceNotice(notice)),
    setMapVisible: (isVisible: boolean) => {
      isMapVisible = isVisible;
      updateConditions();
    },
  };

  return {
    services: { guidance, location },
    receiveBackgroundFixes: receiveFixes,
    start: async () => {
      updateConditions();
      observeState(store, selectSettings, updateConditions);
      observeState(store, selectLanguage, updateConditions);
      isOnline.subscribe(updateConditions);
      isInForeground.subscribe(updateConditions);
      context.startListening({
        actionCreator: receiveIncidents,
        effect: ({ payload }) =>
          engine.sendEvent({ type: 'incidents_received', incidents: payload }),
      });
      // Incidents may have ended, and traffic changed, while the socket was disconnected.
      socket.subscribeToConnect(() => engine.sendEvent({ type: 'refresh_requested' }));
      socket.subscribe('route:closures', ({ edgeIds }) =>
        engine.sendEvent({ type: 'closures_received', edgeIds }),
      );
      await Promise.all([location.start(), background.start(), persistence.start()]);
    },
  };
}
