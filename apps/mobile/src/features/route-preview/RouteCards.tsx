import type { Route } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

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

  return (
    <View
      role="radiogroup"
      aria-label={t('routePreview.routes')}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {routes.map((route, index) => (
          <RouteCard
            key={index}
            route={route}
            departureTimeMs={departureTimeMs}
            minWidth={cardWidth}
            isSelected={route === selectedRoute}
            onPress={() => chooseRoute(createRouteChoice(route, routes))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.gutter },
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
});
