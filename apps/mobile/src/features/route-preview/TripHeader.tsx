import { BORDER_WIDTH, RADIUS, SIDE_PANEL_WIDTH, SPACING, TOUCH_TARGET } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/ui/Icon.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useMapLayout } from '../../hooks/map/useMapLayout.ts';
import { useMapPadding } from '../../hooks/map/useMapPadding.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import type { TripPlan } from '../../lib/trip-plan.ts';

/** Back, and a summary of the trip that opens its editor. */
export function TripHeader({ plan, onEdit }: { plan: TripPlan; onEdit: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { left, right } = useMapLayout().padding;
  const { closePlan } = useTripActions();
  const [height, setHeight] = useState(0);
  useMapPadding({ top: height });

  const { origin, stops, destination } = plan;
  const details = [
    stops.length > 0 && t('routePreview.stops', { count: stops.length }),
    origin && t('routePreview.from', { name: origin.name }),
  ].filter(Boolean);

  return (
    <View
      style={[styles.header, { left, right, paddingTop: insets.top + SPACING.xs }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <IconButton
        icon="chevron-back"
        variant="floating"
        label={t('common.back')}
        onPress={() => closePlan()}
      />
      <Touchable
        aria-label={[t('routePreview.editTrip'), destination.name, ...details].join(', ')}
        onPress={onEdit}
        style={styles.summary}
      >
        <View style={styles.text}>
          <Typography variant="detail" weight="medium" numberOfLines={details.length > 0 ? 1 : 2}>
            {destination.name}
          </Typography>
          {details.length > 0 && (
            <Typography variant="footnote" color="supportingText" numberOfLines={2}>
              {details.join(' · ')}
            </Typography>
          )}
        </View>
        <Icon name="add-circle-outline" size="large" color="selectionForeground" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: SIDE_PANEL_WIDTH,
    minHeight: TOUCH_TARGET.standard,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
  text: { flex: 1 },
}));
