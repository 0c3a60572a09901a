import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { measurePolyline } from '@virage/geo';
import { shallowEqual } from 'react-redux';

import { snapViewport } from '../lib/viewport-grid.ts';
import type { AppState } from './create-store.ts';
import { selectActiveRoute, selectRouteProgress } from './guidance-slice.ts';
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
