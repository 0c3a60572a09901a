import { VEHICLE_ICON_SIZE } from '@virage/theme';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../hooks/theme/useTheme.ts';
import { VIEW_BOX } from './arrow-shapes.ts';

export const VehicleIcon = memo(function VehicleIcon({
  isPositionUncertain,
}: {
  isPositionUncertain: boolean;
}) {
  const { colors } = useTheme();
  const fill = isPositionUncertain ? colors.supportingText : colors.actionBackground;
  return (
    <Svg width={VEHICLE_ICON_SIZE} height={VEHICLE_ICON_SIZE} viewBox={VIEW_BOX}>
      <Circle cx={24} cy={24} r={24} fill={colors.sheetShadow} />
      <Circle cx={24} cy={24} r={21} fill={fill} stroke={colors.markerOutline} strokeWidth={3} />
      <Path d="M24 12L33 33L24 28.5L15 33Z" fill={colors.actionForeground} />
    </Svg>
  );
});
