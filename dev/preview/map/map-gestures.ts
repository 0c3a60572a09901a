import type { MapViewProps } from '@virage/mobile/src/ports/map.ts';
import type { MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import { getViewport, type MountedMap } from './mounted-map.ts';

const LONG_PRESS_MS = 500;

/** Turns MapLibre's events into the map port's callbacks. A right click counts as a long press. */
export function listenToGestures(
  { map, polylineLayer }: MountedMap,
  getProps: () => MapViewProps,
): void {
  let longPressTimer: number | undefined;
  let wasLongPress = false;

  const cancelLongPress = () => window.clearTimeout(longPressTimer);
  const emitLongPress = ({ lngLat: { lat, lng } }: MapMouseEvent | MapTouchEvent) => {
    cancelLongPress();
    wasLongPress = true;
    getProps().onLongPress({ lat, lng });
  };
  const startLongPress = (event: MapMouseEvent | MapTouchEvent) => {
    cancelLongPress();
    wasLongPress = false;
    longPressTimer = window.setTimeout(() => emitLongPress(event), LONG_PRESS_MS);
  };

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  map.on('contextmenu', emitLongPress);
  for (const type of ['mouseup', 'touchend', 'dragstart'] as const) map.on(type, cancelLongPress);

  map.on('click', ({ lngLat: { lat, lng }, point, originalEvent }) => {
    if (wasLongPress || originalEvent.target !== map.getCanvas()) return;
    const pressPolyline = polylineLayer.findPressHandler(point);
    if (pressPolyline) pressPolyline();
    else getProps().onPress({ lat, lng });
  });
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) getProps().onGestureStart();
  });
  for (const type of ['moveend', 'style.load'] as const)
    map.on(type, () => getProps().onViewportChange(getViewport(map)));
}
