import { createSelector } from '@reduxjs/toolkit';
import {
  INCIDENT_WARNING_DISTANCE_M,
  isLiveViewportSupported,
  MAX_ROUTE_SUBSCRIPTION_POINT_COUNT,
  ROUTE_SUBSCRIPTION_DISTANCE_M,
} from '@virage/contracts';
import { expandBoundingBox, slicePolyline } from '@virage/geo';

import type { Unsubscribe } from '../../ports/subscription.ts';
import type { AppState } from '../../store/create-store.ts';
import {
  selectRoundedRouteOffsetM,
  selectRouteLine,
  selectSnappedViewport,
} from '../../store/driving-selectors.ts';
import { receiveIncidents, retainIncidents } from '../../store/incidents-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import type { ServiceContext } from '../service-context.ts';
import type { SocketService } from '../socket/socket-service.ts';

const ROUTE_RENEWAL_DISTANCE_M = 10_000;
const RETRY_DELAY_MS = 10_000;

/** The margin lets a driver without a destination be warned of an incident that is not yet in view. */
const selectSubscribedArea = createSelector([selectSnappedViewport], (viewport) => {
  const bbox = viewport && expandBoundingBox(viewport.bbox, INCIDENT_WARNING_DISTANCE_M);
  return bbox && isLiveViewportSupported(bbox) ? bbox : null;
});

const selectSubscribedPolyline = createSelector(
  [
    selectRouteLine,
    (state: AppState) => selectRoundedRouteOffsetM(state, ROUTE_RENEWAL_DISTANCE_M),
  ],
  (line, offsetM) => {
    if (!line) return null;
    const polyline = slicePolyline(line, offsetM, offsetM + ROUTE_SUBSCRIPTION_DISTANCE_M);
    return polyline.slice(0, MAX_ROUTE_SUBSCRIPTION_POINT_COUNT);
  },
);

/** Keeps the socket subscribed to the incidents of the viewport and of the route ahead. */
export function startIncidentSubscriptions(
  { store, dependencies }: ServiceContext,
  socket: SocketService,
): void {
  /** The acknowledgement lists the area's incidents, so a reconnection also fetches what was missed. */
  function maintainSubscription<Area>(
    selectArea: (state: AppState) => Area | null,
    subscribeToArea: (area: Area | null) => Promise<void>,
  ): void {
    let cancelRetry: Unsubscribe | undefined;
    function renewSubscription(): void {
      cancelRetry?.();
      if (!socket.isConnected.getValue()) return;
      subscribeToArea(selectArea(store.getState())).catch(() => {
        cancelRetry?.();
        cancelRetry = dependencies.clock.startTimeout(renewSubscription, RETRY_DELAY_MS);
      });
    }
    observeState(store, selectArea, renewSubscription);
    socket.subscribeToConnect(() => {
      if (selectArea(store.getState())) renewSubscription();
    });
  }

  maintainSubscription(selectSubscribedArea, async (bbox) => {
    const { incidents } = await socket.sendEvent('incident:subscribe-viewport', { bbox });
    if (bbox !== selectSubscribedArea(store.getState())) return;
    store.dispatch(receiveIncidents(incidents));
    store.dispatch(retainIncidents(incidents.map(({ id }) => id)));
  });
  maintainSubscription(selectSubscribedPolyline, async (polyline) => {
    const { incidents } = await socket.sendEvent('incident:subscribe-route', { polyline });
    store.dispatch(receiveIncidents(incidents));
  });

  for (const event of ['incident:new', 'incident:update'] as const) {
    socket.subscribe(event, (incident) => store.dispatch(receiveIncidents([incident])));
  }
}
