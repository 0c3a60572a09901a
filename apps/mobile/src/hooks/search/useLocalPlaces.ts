import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import {
  type BoundingBox,
  LOCAL_PLACES_MAX_SPAN_DEG,
  LOCAL_PLACES_MIN_ZOOM,
  type Place,
} from '@virage/contracts';

import type { MapViewport } from '../../ports/map.ts';
import { useApi } from '../app/useRuntime.ts';
import { useLanguage } from '../settings/useSettings.ts';

const GRID_CELLS_PER_DEGREE = 1000;

/** Rounds the viewport outwards, so that a small pan needs no request. Undefined above street zoom. */
function getQueryBounds({ bounds, zoom }: MapViewport): BoundingBox | undefined {
  const roundDown = (degrees: number) =>
    Math.floor(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  const west = roundDown(bounds.west);
  const south = roundDown(bounds.south);
  const east = -roundDown(-bounds.east);
  const north = -roundDown(-bounds.north);
  const isSupported =
    zoom >= LOCAL_PLACES_MIN_ZOOM &&
    west < east &&
    Math.max(east - west, north - south) < LOCAL_PLACES_MAX_SPAN_DEG;
  return isSupported ? { west, south, east, north } : undefined;
}

export function useLocalPlaces(viewport: MapViewport | undefined): Place[] {
  const { search } = useApi();
  const language = useLanguage();
  const bbox = viewport && getQueryBounds(viewport);
  const { data } = useQuery({
    queryKey: ['places', 'local', bbox, language],
    queryFn: bbox ? ({ signal }) => search.findLocalPlaces({ bbox, language }, signal) : skipToken,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return (bbox && data) ?? [];
}
