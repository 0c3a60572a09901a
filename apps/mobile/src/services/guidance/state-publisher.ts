import { getGuidanceView, type GuidanceEffect, type GuidanceState } from '@virage/guidance';

import {
  addGuidanceNotice,
  removeGuidanceNotice,
  setGuidanceView,
} from '../../store/guidance-slice.ts';
import {
  selectIsPositionReliable,
  setPosition,
  setPositionReliable,
} from '../../store/location-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import type { GuidanceEngine } from './guidance-engine.ts';

/** Notices that show for as long as a flag of the drive is set. */
const DRIVE_FLAG_NOTICES = [
  ['reroute_failed', 'hasRerouteFailed'],
  ['closure_ahead', 'hasClosureAhead'],
] as const;

const FASTER_ROUTE_NOTICE_DURATION_MS = 15_000;

/** The subscriptions to incidents and chats follow the car in larger steps than this. */
const BACKGROUND_PUBLISH_DISTANCE_M = 1000;

/** True if a service that reads the store, and not only a screen, needs the change. */
function isSignificantChange(
  published: GuidanceState,
  { drive, freeDrive, tripSummary }: GuidanceState,
): boolean {
  const advanceM = (drive?.tracking.offsetM ?? 0) - (published.drive?.tracking.offsetM ?? 0);
  return (
    drive?.phase !== published.drive?.phase ||
    drive?.trip !== published.drive?.trip ||
    drive?.path.line !== published.drive?.path.line ||
    Boolean(freeDrive) !== Boolean(published.freeDrive) ||
    tripSummary !== published.tripSummary ||
    Math.abs(advanceM) >= BACKGROUND_PUBLISH_DISTANCE_M
  );
}

function isFasterRouteAnnouncement(effect: GuidanceEffect): boolean {
  if (effect.type !== 'speak') return false;
  return effect.announcement.kind === 'status' && effect.announcement.status === 'faster_route';
}

/**
 * Copies what the screens show from the engine to the store. In the background it skips most fixes:
 * Android queues the view updates of every render there, and applies them all on return.
 */
export function publishGuidanceState(
  { store, dependencies: { isInForeground } }: ServiceContext,
  engine: GuidanceEngine,
): void {
  let fasterRouteNoticeExpiresAtMs = Infinity;
  let publishedState = engine.getState();

  function publishView(state: GuidanceState): void {
    const { vehicle } = state.positioning;
    const hasMoved = vehicle !== publishedState.positioning.vehicle;
    publishedState = state;
    if (vehicle && hasMoved) store.dispatch(setPosition(vehicle));
    store.dispatch(setGuidanceView(getGuidanceView(state)));
  }

  function publishReliability({ positioning }: GuidanceState, previousState: GuidanceState): void {
    const wasReliable = selectIsPositionReliable(store.getState());
    const hasNewFix = positioning.vehicle !== previousState.positioning.vehicle;
    const isReliable =
      (wasReliable || hasNewFix) && !positioning.isSignalWeak && isInForeground.getValue();
    if (isReliable !== wasReliable) store.dispatch(setPositionReliable(isReliable));
  }

  // A return to the foreground changes the engine's conditions, so it is published at once.
  engine.addListener(({ state, previousState, effects }) => {
    if (isInForeground.getValue() || isSignificantChange(publishedState, state)) publishView(state);
    publishReliability(state, previousState);

    for (const [notice, flag] of DRIVE_FLAG_NOTICES) {
      const isSet = state.drive?.[flag];
      if (isSet === previousState.drive?.[flag]) continue;
      store.dispatch((isSet ? addGuidanceNotice : removeGuidanceNotice)(notice));
    }

    if (effects.some(isFasterRouteAnnouncement)) {
      fasterRouteNoticeExpiresAtMs = state.timeMs + FASTER_ROUTE_NOTICE_DURATION_MS;
      store.dispatch(addGuidanceNotice('faster_route'));
    } else if (state.timeMs >= fasterRouteNoticeExpiresAtMs) {
      fasterRouteNoticeExpiresAtMs = Infinity;
      store.dispatch(removeGuidanceNotice('faster_route'));
    }
  });
}
