import { getGuidanceView, type GuidanceEffect } from '@virage/guidance';

import {
  addGuidanceNotice,
  removeGuidanceNotice,
  setGuidanceView,
} from '../../store/guidance-slice.ts';
import { setPosition } from '../../store/location-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import type { GuidanceEngine } from './guidance-engine.ts';

const FASTER_ROUTE_NOTICE_DURATION_MS = 15_000;

function isFasterRouteAnnouncement(effect: GuidanceEffect): boolean {
  if (effect.type !== 'speak') return false;
  return effect.announcement.kind === 'status' && effect.announcement.status === 'faster_route';
}

/** Copies what the screens show from the engine to the store. */
export function publishGuidanceState({ store }: ServiceContext, engine: GuidanceEngine): void {
  let fasterRouteNoticeExpiresAtMs = Infinity;

  engine.addListener(({ state, previousState, effects }) => {
    const { vehicle } = state.positioning;
    if (vehicle && vehicle !== previousState.positioning.vehicle)
      store.dispatch(setPosition(vehicle));
    store.dispatch(setGuidanceView(getGuidanceView(state)));

    const hasRerouteFailed = state.drive?.hasRerouteFailed;
    if (hasRerouteFailed !== previousState.drive?.hasRerouteFailed) {
      store.dispatch(
        (hasRerouteFailed ? addGuidanceNotice : removeGuidanceNotice)('reroute_failed'),
      );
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
