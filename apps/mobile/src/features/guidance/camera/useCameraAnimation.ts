import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useDependencies } from '../../../hooks/app/useRuntime.ts';
import { useMapCamera } from '../../../hooks/map/useMapCamera.ts';
import { useMapLayout } from '../../../hooks/map/useMapLayout.ts';
import type { MapCamera } from '../../../ports/map.ts';
import { FIX_INTERVAL_MS, interpolateCamera } from './following-camera.ts';

/** About 30 frames a second. Drawing the map at the display's full rate for hours heats the phone. */
const MIN_FRAME_INTERVAL_MS = 30;

/**
 * Moves the camera to each new target at a constant speed. The maps' own animations ease in and out,
 * so the car would surge with every fix, and Google's on iOS ignores its duration.
 */
export function useCameraAnimation({
  center: { lat, lng },
  zoom,
  headingDeg,
  pitchDeg,
}: MapCamera): void {
  const { moveCamera } = useMapCamera();
  const { isInForeground } = useDependencies();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  // A change of padding moves the map under the car, so it restarts the movement too.
  const layout = useMapLayout();
  const currentCameraRef = useRef<MapCamera>(undefined);

  useEffect(() => {
    if (!isFocused || !isInForeground.getValue()) {
      currentCameraRef.current = undefined;
      return;
    }
    const setCamera = (camera: MapCamera) => {
      currentCameraRef.current = camera;
      moveCamera(camera, 0);
    };
    const start = currentCameraRef.current;
    const target = { center: { lat, lng }, zoom, headingDeg, pitchDeg };
    if (!start || isMotionReduced) return setCamera(target);

    const startTimeMs = performance.now();
    let lastFrameTimeMs = -Infinity;
    let frameId = requestAnimationFrame(function drawFrame() {
      const timeMs = performance.now();
      const fraction = Math.min(1, (timeMs - startTimeMs) / FIX_INTERVAL_MS);
      if (fraction === 1 || timeMs - lastFrameTimeMs >= MIN_FRAME_INTERVAL_MS) {
        lastFrameTimeMs = timeMs;
        setCamera(interpolateCamera(start, target, fraction));
      }
      if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [
    lat,
    lng,
    zoom,
    headingDeg,
    pitchDeg,
    layout,
    isFocused,
    isMotionReduced,
    isInForeground,
    moveCamera,
  ]);
}
