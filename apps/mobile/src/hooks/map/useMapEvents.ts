import { useCallback } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import type { MapViewport } from '../../ports/map.ts';
import { setMapFollowing, setMapSize, setMapViewport } from '../../store/map-slice.ts';
import { useAppDispatch } from '../app/useAppStore.ts';

/** A following camera moves on every frame, and the layers that load by viewport must not. */
const VIEWPORT_THROTTLE_MS = 500;

/** Returns the handlers that publish the map view's state to the store. */
export function useMapEvents() {
  const dispatch = useAppDispatch();
  return {
    handleLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A navigator may collapse a screen that another one covers.
      if (layout.height > 0) dispatch(setMapSize(layout));
    },
    handleGestureStart: useCallback(() => void dispatch(setMapFollowing(false)), [dispatch]),
    handleViewportChange: useThrottledCallback(
      (viewport: MapViewport) => void dispatch(setMapViewport(viewport)),
      VIEWPORT_THROTTLE_MS,
    ),
  };
}
