import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  type BoundingBox,
  type Building,
  BUILDINGS_MAX_SPAN_DEG,
  BUILDINGS_MIN_ZOOM,
} from '@virage/contracts';

import { fetchBuildings } from '../../api/endpoints.ts';
import type { Viewport } from '../map/MapCanvas.tsx';

const NO_BUILDINGS: Building[] = [];
/** Bounds are rounded outward to this grid, so that a small pan sends no request. */
const GRID_CELLS_PER_DEGREE = 1000;
const MAX_HALF_SPAN_DEG = BUILDINGS_MAX_SPAN_DEG / 2 - 2 / GRID_CELLS_PER_DEGREE;

export function useBuildings(viewport: Viewport | undefined) {
  const queryClient = useQueryClient();
  const bounds =
    viewport && viewport.zoom >= BUILDINGS_MIN_ZOOM ? getRequestBounds(viewport) : undefined;
  const { data, error } = useQuery({
    queryKey: ['buildings', bounds],
    queryFn: ({ signal }) => fetchBuildings(bounds!, signal),
    enabled: bounds !== undefined,
    placeholderData: keepPreviousData,
  });

  /** Also restarts a request in flight, whose response could predate the edit. */
  function replaceBuilding(building: Building): void {
    queryClient.setQueriesData<Building[]>({ queryKey: ['buildings'] }, (buildings) =>
      buildings?.map((cached) => (cached.id === building.id ? building : cached)),
    );
    void queryClient.invalidateQueries({ queryKey: ['buildings'], fetchStatus: 'fetching' });
  }

  return {
    buildings: data ?? NO_BUILDINGS,
    error,

    replaceBuilding,
  };
}

function getRequestBounds({ center, bounds }: Viewport): BoundingBox {
  const roundDown = (degrees: number) =>
    Math.floor(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  const roundUp = (degrees: number) => -roundDown(-degrees);
  return {
    west: roundDown(Math.max(bounds.west, center.lng - MAX_HALF_SPAN_DEG)),
    south: roundDown(Math.max(bounds.south, center.lat - MAX_HALF_SPAN_DEG)),
    east: roundUp(Math.min(bounds.east, center.lng + MAX_HALF_SPAN_DEG)),
    north: roundUp(Math.min(bounds.north, center.lat + MAX_HALF_SPAN_DEG)),
  };
}
