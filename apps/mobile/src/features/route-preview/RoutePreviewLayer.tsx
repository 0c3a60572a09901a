import type { BoundingBox, Route } from '@virage/contracts';
import {
  expandBoundingBox,
  getBoundingBox,
  getPositionAtOffset,
  measurePolyline,
  toCoordinate,
} from '@virage/geo';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraFit } from '../../hooks/map/useCameraFit.ts';
import { usePreviewRoutes } from '../../hooks/trip/usePreviewRoutes.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { createRouteChoice, type TripPlan } from '../../lib/trip-plan.ts';
import { MAP_Z_INDEX } from '../map/map-z-index.ts';
import { PinMarker } from '../map/PinMarker.tsx';
import { RouteLayer } from '../map/RouteLayer.tsx';
import { AlternativeLabels } from './AlternativeLabels.tsx';
import { formatBorderCrossing } from './route-summary.ts';

const VIEW_MARGIN_M = 30;

function getRoutesBounds(routes: Route[]): BoundingBox {
  const coordinates = routes.flatMap((route) => [
    ...route.polyline,
    toCoordinate(route.destination),
  ]);
  return expandBoundingBox(getBoundingBox(coordinates), VIEW_MARGIN_M);
}

export function RoutePreviewLayer({ plan }: { plan: TripPlan }) {
  const { t } = useTranslation();
  const { chooseRoute } = useTripActions();
  const { routes, selectedRoute } = usePreviewRoutes(plan);
  const { origin, stops, destination } = plan;
  const selectRoute = (route: Route) => chooseRoute(createRouteChoice(route, routes));

  // Only a plan's first routes move the camera: a renewal must not undo the user's pan.
  const [bounds, setBounds] = useState<BoundingBox>();
  if (routes.length > 0 && !bounds) setBounds(getRoutesBounds(routes));
  if (routes.length === 0 && bounds) setBounds(undefined);
  useCameraFit(bounds);

  const borderCrossings = useMemo(() => {
    if (!selectedRoute?.borderCrossings.length) return [];
    const line = measurePolyline(selectedRoute.polyline);
    return selectedRoute.borderCrossings.map((crossing) => ({
      ...crossing,
      point: getPositionAtOffset(line, crossing.offsetM).point,
    }));
  }, [selectedRoute]);

  return (
    <>
      {routes.map((route, index) => (
        <RouteLayer
          key={index}
          route={route}
          isAlternative={route !== selectedRoute}
          onPress={() => selectRoute(route)}
        />
      ))}
      {selectedRoute && (
        <AlternativeLabels routes={routes} selectedRoute={selectedRoute} onSelect={selectRoute} />
      )}
      {borderCrossings.map((crossing) => (
        <PinMarker
          key={crossing.offsetM}
          point={crossing.point}
          icon="id-card-outline"
          variant="plain"
          accessibilityLabel={formatBorderCrossing(crossing, t)}
        />
      ))}
      {origin && (
        <PinMarker
          point={origin}
          icon="radio-button-on"
          variant="ink"
          size="small"
          accessibilityLabel={t('routePreview.origin')}
        />
      )}
      {stops.map((stop, index) => (
        <PinMarker
          key={index}
          point={stop}
          text={String(index + 1)}
          variant="ink"
          size="small"
          accessibilityLabel={t('routePreview.stop', { number: index + 1 })}
        />
      ))}
      <PinMarker
        point={selectedRoute?.destination ?? destination}
        icon="flag"
        variant="ink"
        zIndex={MAP_Z_INDEX.destination}
        accessibilityLabel={t('routePreview.destination')}
      />
    </>
  );
}
