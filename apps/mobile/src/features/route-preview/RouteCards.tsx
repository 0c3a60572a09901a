import type { Route } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { ScrollingRow } from '../../components/ui/ScrollingRow.tsx';
import { useCurrentTimeMs } from '../../hooks/app/useCurrentTimeMs.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { createRouteChoice } from '../../lib/trip-plan.ts';
import { RouteCard } from './RouteCard.tsx';

/** The routes side by side. They scroll where long trips or large text make them too wide. */
export function RouteCards({ routes, selectedRoute }: { routes: Route[]; selectedRoute: Route }) {
  const { t } = useTranslation();
  const { chooseRoute } = useTripActions();
  const departureTimeMs = useCurrentTimeMs(15_000);
  const [rowWidth, setRowWidth] = useState(0);
  const cardWidth = Math.max(0, (rowWidth - SPACING.xs * (routes.length - 1)) / routes.length);
  const rowRef = useRef<ScrollView>(null);
  const cardCentersRef = useRef<number[]>([]);
  const selectedIndex = routes.indexOf(selectedRoute);

  // A route that is chosen on the map may have its card out of view.
  useEffect(() => {
    const cardCenter = cardCentersRef.current[selectedIndex] ?? 0;
    rowRef.current?.scrollTo({ x: Math.max(0, cardCenter - rowWidth / 2 - SPACING.gutter) });
  }, [selectedIndex, rowWidth]);

  return (
    <View
      role="radiogroup"
      aria-label={t('routePreview.routes')}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      <ScrollingRow ref={rowRef}>
        {routes.map((route, index) => (
          <RouteCard
            key={index}
            route={route}
            departureTimeMs={departureTimeMs}
            minWidth={cardWidth}
            isSelected={route === selectedRoute}
            onPress={() => chooseRoute(createRouteChoice(route, routes))}
            onLayout={({ nativeEvent: { layout } }) => {
              cardCentersRef.current[index] = layout.x + layout.width / 2;
            }}
          />
        ))}
      </ScrollingRow>
    </View>
  );
}
