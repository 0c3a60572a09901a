import { useQuery } from '@tanstack/react-query';
import { getRouteAhead, type GridCategory } from '@virage/contracts';
import { getPositionAtOffset } from '@virage/geo';

import { selectRoundedRouteOffsetM, selectRouteLine } from '../../store/driving-selectors.ts';
import { selectActiveRoute } from '../../store/guidance-slice.ts';
import { useRuntime } from '../app/useRuntime.ts';
import { useTrip } from '../guidance/useTrip.ts';
import { useLanguage } from '../settings/useSettings.ts';

/** Searches once, from where the car is, so that the rows do not move under the driver's finger. */
export function usePlacesAlongRoute(category: GridCategory) {
  const { api, store } = useRuntime();
  const language = useLanguage();
  const { avoidTolls, avoidUnpaved } = useTrip() ?? {};
  const options = { category, avoidTolls, avoidUnpaved, language };

  return useQuery({
    queryKey: ['places-along-route', options],
    queryFn: ({ signal }) => {
      const state = store.getState();
      const route = selectActiveRoute(state);
      const line = selectRouteLine(state);
      if (!route || !line) return [];
      const { point, segmentIndex } = getPositionAtOffset(
        line,
        selectRoundedRouteOffsetM(state, 1),
      );
      return api.search.searchAlongRoute(
        { ...options, position: point, route: getRouteAhead(route, segmentIndex) },
        signal,
      );
    },
    gcTime: 0,
  });
}
