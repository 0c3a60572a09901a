import type { Route } from '@virage/contracts';
import { toPoint } from '@virage/geo';
import { PIN_SIZE } from '@virage/theme';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapViewport } from '../../hooks/map/useMapViewport.ts';
import { formatDuration } from '../../lib/format-time.ts';
import { selectSeparatedLabels } from '../map/label-placement.ts';
import { PinMarker } from '../map/PinMarker.tsx';
import { findRouteLabelPoints } from './route-labels.ts';

const CHARACTER_WIDTH_DP = 6;

interface AlternativeLabelsProps {
  routes: Route[];
  selectedRoute: Route;
  onSelect: (route: Route) => void;
}

/** The duration of each route that is not selected, on its line. */
export function AlternativeLabels({ routes, selectedRoute, onSelect }: AlternativeLabelsProps) {
  const { t } = useTranslation();
  const zoom = useMapViewport()?.zoom ?? 0;
  const points = useMemo(
    () => findRouteLabelPoints(routes.map(({ polyline }) => polyline)),
    [routes],
  );
  const labels = routes
    .map((route, index) => ({
      ...points[index]!,
      route,
      duration: formatDuration(route.durationS, t),
    }))
    .filter(({ route }) => route !== selectedRoute);
  const textLength = Math.max(0, ...labels.map(({ duration }) => duration.length));
  const size = { width: PIN_SIZE.small + textLength * CHARACTER_WIDTH_DP, height: PIN_SIZE.small };
  const tripEnds = [toPoint(selectedRoute.polyline[0]!), selectedRoute.destination];

  return selectSeparatedLabels(labels, zoom, size, tripEnds).map(
    ({ route, duration, ...point }, index) => (
      <PinMarker
        key={index}
        point={point}
        text={duration}
        variant="plain"
        size="small"
        accessibilityLabel={t('routePreview.alternative', { duration })}
        onPress={() => onSelect(route)}
      />
    ),
  );
}
