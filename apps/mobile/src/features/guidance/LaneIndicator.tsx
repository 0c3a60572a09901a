import type { Lane } from '@virage/contracts';
import { LANE_ICON_SIZE, RADIUS, SPACING } from '@virage/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { LaneIcon } from './icons/LaneIcon.tsx';

export const LaneIndicator = memo(function LaneIndicator({ lanes }: { lanes: Lane[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const laneNumbers = lanes
    .flatMap((lane, index) => (lane.activeDirection ? index + 1 : []))
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('guidance.lanes', { laneNumbers, laneCount: lanes.length })}
      style={styles.lanes}
    >
      {lanes.map((lane, index) => (
        <View key={index} style={styles.lane}>
          <LaneIcon lane={lane} />
        </View>
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  lanes: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: SPACING.xxs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerInsetBackground,
  },
  lane: { flex: 1, maxWidth: LANE_ICON_SIZE + SPACING.gutter },
}));
