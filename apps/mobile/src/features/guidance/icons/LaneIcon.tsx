import type { Lane, LaneDirection } from '@virage/contracts';
import { LANE_ICON_SIZE, OPACITY } from '@virage/theme';
import Svg, { G } from 'react-native-svg';

import { useTheme } from '../../../hooks/theme/useTheme.ts';
import { LANE_SHAPES, VIEW_BOX } from './arrow-shapes.ts';
import { ArrowPath } from './ArrowPath.tsx';

/** Fills its parent's width, so that the lanes of a wide road shrink to fit. */
export function LaneIcon({ lane: { directions, activeDirection } }: { lane: Lane }) {
  const { colors } = useTheme();
  const markedDirections: LaneDirection[] = directions.length > 0 ? directions : ['straight'];
  const renderArrow = (direction: LaneDirection, color: string) => (
    <ArrowPath
      key={direction}
      shape={LANE_SHAPES[direction]}
      color={color}
      strokeWidth={5}
      headSize={7}
    />
  );

  return (
    <Svg width="100%" height={LANE_ICON_SIZE} viewBox={VIEW_BOX}>
      <G opacity={OPACITY.disabled}>
        {markedDirections
          .filter((direction) => direction !== activeDirection)
          .map((direction) => renderArrow(direction, colors.headerSupportingText))}
      </G>
      {activeDirection && renderArrow(activeDirection, colors.headerText)}
    </Svg>
  );
}
