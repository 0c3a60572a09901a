import type { BoundingBox } from '@virage/contracts';

import type { MapViewport } from '../ports/map.ts';

/** Cells are about 800 m wide from this zoom level on. */
const MAX_GRID_ZOOM = 15;

/**
 * Expands a viewport to the cells of a grid, each the size of a map tile. The result stays the same
 * while the camera moves a little, so it can be the key of a request.
 */
export function snapViewport({ bounds, zoom }: MapViewport): { bbox: BoundingBox; zoom: number } {
  const gridZoom = Math.max(0, Math.min(MAX_GRID_ZOOM, Math.floor(zoom)));
  const cellSizeDeg = 360 / 2 ** gridZoom;
  const roundDown = (valueDeg: number) => Math.floor(valueDeg / cellSizeDeg) * cellSizeDeg;
  return {
    zoom: gridZoom,
    bbox: {
      west: Math.max(-180, roundDown(bounds.west)),
      south: Math.max(-90, roundDown(bounds.south)),
      east: Math.min(180, roundDown(bounds.east) + cellSizeDeg),
      north: Math.min(90, roundDown(bounds.north) + cellSizeDeg),
    },
  };
}
