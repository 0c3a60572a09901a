import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { GridCategory, Point } from '@virage/contracts';

import { useApi } from '../app/useRuntime.ts';
import { useLanguage } from '../settings/useSettings.ts';

const RESULTS_STALE_TIME_MS = 60_000;

export interface PlaceSearch {
  center: Point;
  query?: string;
  category?: GridCategory;
}

/** Each search has its own cache entry, so a slow response cannot replace that of a later search. */
export function usePlaceSearch({ center, query, category }: PlaceSearch) {
  const api = useApi();
  const request = { lat: center.lat, lng: center.lng, query, category, language: useLanguage() };
  return useQuery({
    queryKey: ['places', 'search', request],
    queryFn: ({ signal }) => api.search.searchPlaces(request, signal),
    staleTime: RESULTS_STALE_TIME_MS,
    placeholderData: query === undefined ? undefined : keepPreviousData,
  });
}
