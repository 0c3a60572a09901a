import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type Route, type RouteOrigin, toRouteTarget } from '@virage/contracts';
import { isPointCovered } from '@virage/geo';
import { useMemo } from 'react';

import { ApiError } from '../../lib/api-error.ts';
import { findChosenRoute, type TripPlan } from '../../lib/trip-plan.ts';
import { useApi } from '../app/useRuntime.ts';
import { useCoarsePosition } from '../location/useCoarsePosition.ts';
import { useGetPosition } from '../location/useGetPosition.ts';
import { useIsMoving } from '../location/useIsMoving.ts';
import { useLocationAccess } from '../location/useLocationAccess.ts';
import { usePositionJump } from '../location/usePositionJump.ts';
import { useLanguage, useSettings } from '../settings/useSettings.ts';

const REFRESH_INTERVAL_MS = { moving: 20_000, standing: 60_000 };
const QUERY_NAME = 'routes';
const NO_ROUTES: Route[] = [];

/** Loads the plan's routes, and renews them as traffic changes and the car moves. */
export function usePreviewRoutes({ origin, stops, destination, routeChoice }: TripPlan) {
  const { routing } = useApi();
  const { avoidTolls, avoidUnpaved } = useSettings();
  const getPosition = useGetPosition();
  const isMoving = useIsMoving();
  const accessStatus = useLocationAccess().status;
  const hasPosition = useCoarsePosition() !== undefined;
  const areTargetsCovered = useMemo(
    () => [...stops, destination].every(isPointCovered),
    [stops, destination],
  );
  const needsOrigin = areTargetsCovered && !origin && !hasPosition;
  const request = {
    destination: toRouteTarget(destination),
    waypoints: stops.map(toRouteTarget),
    avoidTolls,
    avoidUnpaved,
    language: useLanguage(),
  };

  function getRouteOrigin(): RouteOrigin | undefined {
    if (origin) return { lat: origin.lat, lng: origin.lng };
    const position = getPosition();
    // A parked car can leave in either direction.
    return (
      position && {
        lat: position.lat,
        lng: position.lng,
        heading: isMoving ? position.headingDeg : undefined,
      }
    );
  }

  const { data, error, isFetching, refetch } = useQuery({
    // The position is not in the key, or a moving car would never see a finished preview.
    queryKey: [QUERY_NAME, origin ?? accessStatus, request],
    queryFn: async ({ signal }) => {
      const routeOrigin = getRouteOrigin();
      if (!areTargetsCovered || !routeOrigin || !isPointCovered(routeOrigin)) {
        throw new ApiError('OUTSIDE_COVERAGE');
      }
      return routing.findRoutes({ ...request, origin: routeOrigin }, signal);
    },
    enabled: !needsOrigin,
    refetchInterval: REFRESH_INTERVAL_MS[isMoving ? 'moving' : 'standing'],
    gcTime: 0,
    structuralSharing: false,
  });
  const routes = data ?? NO_ROUTES;

  return {
    routes,
    selectedRoute: findChosenRoute(routes, routeChoice),
    needsOrigin,
    error: isFetching ? null : error,
    retry: () => void refetch(),
  };
}

/** Reloads the routes when the first fix after a time without GPS is far from where they start. */
export function useRouteResetOnPositionJump({ origin }: TripPlan): void {
  const queryClient = useQueryClient();
  usePositionJump((_position, previousPosition) => {
    if (!origin && previousPosition) void queryClient.resetQueries({ queryKey: [QUERY_NAME] });
  });
}
