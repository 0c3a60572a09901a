import type { Route } from '@virage/contracts';
import { RADIUS, ROUTE_LINE_WIDTH, SPACING, TRAFFIC_COLORS } from '@virage/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme.ts';
import { getTrafficBarParts } from './route-summary.ts';

export const TrafficBar = memo(function TrafficBar({ route }: { route: Route }) {
  const { colors } = useTheme();
  return (
    <View testID="traffic-bar" style={styles.bar}>
      {getTrafficBarParts(route).map(({ level, cellCount }, index) => (
        <View
          key={index}
          style={{ flex: cellCount, backgroundColor: colors[TRAFFIC_COLORS[level]] }}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: ROUTE_LINE_WIDTH.selected.fill,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
});
