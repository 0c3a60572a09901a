import type { Route } from '@virage/contracts';
import { formatRoadName } from '@virage/i18n';
import { BORDER_WIDTH, RADIUS, SPACING } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { Touchable } from '../../components/ui/Touchable.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { useLanguage } from '../../hooks/settings/useSettings.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { formatDuration } from '../../lib/format-time.ts';
import { formatArrivalTime, getRouteWarnings } from './route-summary.ts';
import { TrafficBar } from './TrafficBar.tsx';

const CARD_INSET = SPACING.xs + BORDER_WIDTH.hairline;

interface RouteCardProps {
  route: Route;
  departureTimeMs: number;
  /** The card grows past this only for its duration and arrival lines, which never wrap. */
  minWidth: number;
  isSelected: boolean;
  onPress: () => void;
  onLayout: ViewProps['onLayout'];
}

export function RouteCard({
  route,
  departureTimeMs,
  minWidth,
  isSelected,
  onPress,
  onLayout,
}: RouteCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDistance = useDistanceFormatter();
  const [headingWidth, setHeadingWidth] = useState(0);

  const duration = formatDuration(route.durationS, t);
  const arrival = `${formatArrivalTime(departureTimeMs, route.durationS, t)} · ${formatDistance(route.distanceM)}`;
  const roadName = formatRoadName(route.mainRoad, useLanguage());
  const count = route.incidentIds.length;
  const incidents =
    count > 0 ? t('routePreview.incidents', { count }) : t('routePreview.noIncidents');
  const warnings = getRouteWarnings(route, t);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[duration, arrival, roadName, incidents, ...warnings].filter(Boolean).join(', ')}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.card, { minWidth }, isSelected && styles.selected]}
    >
      <View
        style={styles.heading}
        onLayout={({ nativeEvent }) => setHeadingWidth(nativeEvent.layout.width)}
      >
        <Typography variant={route.durationS < 3600 ? 'title' : 'subtitle'}>{duration}</Typography>
        <Typography variant="footnote" color="supportingText">
          {arrival}
        </Typography>
      </View>
      <TrafficBar route={route} />
      <View style={{ width: Math.max(headingWidth, minWidth - 2 * CARD_INSET) }}>
        {!!roadName && (
          <Typography variant="footnote" numberOfLines={2}>
            {roadName}
          </Typography>
        )}
        <View style={styles.conditions}>
          <Typography variant="footnote" color={count > 0 ? 'warningForeground' : 'supportingText'}>
            {incidents}
          </Typography>
          {warnings.map((warning) => (
            <Typography key={warning} variant="footnote" weight="medium" color="warningForeground">
              {warning}
            </Typography>
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: CARD_INSET - BORDER_WIDTH.hairline,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
  },
  selected: {
    padding: CARD_INSET - BORDER_WIDTH.emphasis,
    borderWidth: BORDER_WIDTH.emphasis,
    borderColor: colors.actionBackground,
    backgroundColor: colors.selectionBackground,
  },
  conditions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  heading: { alignSelf: 'flex-start' },
}));
