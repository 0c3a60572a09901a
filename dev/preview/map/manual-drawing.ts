import type { Map as MapLibreMap } from 'maplibre-gl';

const DRAW_METHODS = [
  'clear',
  'drawArrays',
  'drawArraysInstanced',
  'drawElements',
  'drawElementsInstanced',
] as const;

let isDrawing = false;

/**
 * Drops WebGL's draw calls outside `drawMap`, since software rendering takes most of a test's time.
 * Tiles, the camera, markers and hit tests work as before.
 */
export function disableAutomaticDrawing(): void {
  const prototype: Record<(typeof DRAW_METHODS)[number], (...parameters: number[]) => void> =
    WebGL2RenderingContext.prototype;
  for (const methodName of DRAW_METHODS) {
    const method = prototype[methodName];
    prototype[methodName] = function (...parameters) {
      if (isDrawing) method.apply(this, parameters);
    };
  }
}

/** Draws one frame, unless another screen covers the map. */
export function drawMap(map: MapLibreMap): void {
  if (map.getContainer().closest('[aria-hidden="true"]')) return;
  isDrawing = true;
  map.redraw();
  isDrawing = false;
}
