import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { measurePolyline } from '@virage/geo';
import type { VehiclePosition } from '@virage/guidance';
import { shallowEqual } from 'react-redux';

import { snapViewport } from '../lib/viewport-grid.ts';
import type { AppState } from './create-store.ts';
import {
  selectActiveRoute,
  selectDrivingStatus,
  selectRouteProgress,
  selectSessionState,
} from './guidance-slice.ts';
import {
  selectIsPositionReliable,
  selectLocationStatus,
  selectPosition,
} from './location-slice.ts';
import { selectMapViewport } from './map-slice.ts';

type SnappedViewport = ReturnType<typeof snapViewport> | undefined;

export const selectRouteLine = createSelector(
  [(state: AppState) => selectActiveRoute(state)?.polyline],
  (polyline) => polyline && measurePolyline(polyline),
);

/** Rounds the progress down to a multiple of `stepM`, for subscribers that must not follow every fix. */
export function selectRoundedRouteOffsetM(state: AppState, stepM: number): number {
  return Math.floor((selectRouteProgress(state)?.offsetM ?? 0) / stepM) * stepM;
}

/** Returns undefined for a position that is old, weak or approximate, and may be kilometres away. */
export function selectExactPosition(state: AppState): VehiclePosition | undefined {
  const status = selectDrivingStatus(state);
  // During guidance, the signal also covers the age of the last fix and the estimate in a tunnel.
  const isGuided = ['guiding', 'rerouting'].includes(selectSessionState(state));
  const isReliable = isGuided ? status?.signal !== 'weak' : selectIsPositionReliable(state);
  if (!isReliable || selectLocationStatus(state) !== 'granted') return undefined;
  // Guidance knows the road's direction also for a standing car, whose fixes have no heading.
  return status?.vehicle ?? selectPosition(state);
}

/** Returns the same object until the viewport covers other grid cells. */
export const selectSnappedViewport = createSelector(
  [selectMapViewport],
  (viewport): SnappedViewport => viewport && snapViewport(viewport),
  {
    memoize: lruMemoize,
    memoizeOptions: {
      resultEqualityCheck: (first: SnappedViewport, second: SnappedViewport) =>
        first?.zoom === second?.zoom && shallowEqual(first?.bbox, second?.bbox),
    },
  },
);
