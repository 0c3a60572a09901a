import { skipToken, useQuery } from '@tanstack/react-query';
import { getRouteAhead, type GridCategory } from '@virage/contracts';
import { getPositionAtOffset } from '@virage/geo';

import { selectRoundedRouteOffsetM, selectRouteLine } from '../../store/driving-selectors.ts';
import { selectActiveRoute } from '../../store/guidance-slice.ts';
import { useRuntime } from '../app/useRuntime.ts';
import { useGuidanceSheet } from '../driving/useGuidanceSheet.ts';
import { useTrip } from '../guidance/useTrip.ts';
import { useLanguage } from '../settings/useSettings.ts';

/**
 * Loads the places of the category that Trip options shows. It searches once, from where the car is,
 * so that the rows do not move under the driver's finger.
 */
export function usePlacesAlongRoute() {
  const { api, store } = useRuntime();
  const { category } = useGuidanceSheet();
  const { avoidTolls, avoidUnpaved } = useTrip() ?? {};
  const options = { avoidTolls, avoidUnpaved, language: useLanguage() };

  function searchAhead(category: GridCategory, signal: AbortSignal) {
    const state = store.getState();
    const route = selectActiveRoute(state);
    const line = selectRouteLine(state);
    if (!route || !line) return [];
    const { point, segmentIndex } = getPositionAtOffset(line, selectRoundedRouteOffsetM(state, 1));
    return api.search.searchAlongRoute(
      { ...options, category, position: point, route: getRouteAhead(route, segmentIndex) },
      signal,
    );
  }

  return useQuery({
    queryKey: ['places-along-route', category, options],
    queryFn: category ? ({ signal }) => searchAhead(category, signal) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}
