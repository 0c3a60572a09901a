import Svg, { G } from 'react-native-svg';

import { GRID_SIZE, MANEUVER_SHAPES, VIEW_BOX } from './arrow-shapes.ts';
import { ArrowPath } from './ArrowPath.tsx';

interface DirectionIconProps {
  /** Clockwise from the top of the screen. */
  angleDeg: number;
  size: number;
  color: string;
}

export function DirectionIcon({ angleDeg, size, color }: DirectionIconProps) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <G transform={`rotate(${Math.round(angleDeg)} ${GRID_SIZE / 2} ${GRID_SIZE / 2})`}>
        <ArrowPath shape={MANEUVER_SHAPES.continue} color={color} strokeWidth={5.5} headSize={12} />
      </G>
    </Svg>
  );
}
