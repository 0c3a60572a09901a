import type { ManeuverType, Step } from '@virage/contracts';
import { FONT_FAMILIES } from '@virage/theme';
import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import {
  createRoundaboutShape,
  MANEUVER_SHAPES,
  MANEUVER_SYMBOLS,
  ROUNDABOUT,
  type SymbolManeuver,
  VIEW_BOX,
} from './arrow-shapes.ts';
import { ArrowPath } from './ArrowPath.tsx';

interface ManeuverDrawingProps {
  step: Pick<Step, 'maneuver' | 'turnAngleDeg' | 'roundaboutExitNumber'>;
  color: string;
}

function isSymbolManeuver(maneuver: ManeuverType): maneuver is SymbolManeuver {
  return maneuver in MANEUVER_SYMBOLS;
}

function ManeuverDrawing({ step, color }: ManeuverDrawingProps) {
  const { maneuver, turnAngleDeg, roundaboutExitNumber } = step;
  if (isSymbolManeuver(maneuver)) {
    return <Path d={MANEUVER_SYMBOLS[maneuver]} fill={color} fillRule="evenodd" />;
  }
  if (maneuver !== 'roundabout' && maneuver !== 'roundabout_exit') {
    return (
      <ArrowPath shape={MANEUVER_SHAPES[maneuver]} color={color} strokeWidth={5.5} headSize={9} />
    );
  }
  return (
    <>
      <ArrowPath
        shape={createRoundaboutShape(turnAngleDeg)}
        color={color}
        strokeWidth={4}
        headSize={5.5}
      />
      {roundaboutExitNumber !== undefined && (
        <Text
          x={ROUNDABOUT.x}
          y={ROUNDABOUT.y + 4}
          fill={color}
          fontFamily={FONT_FAMILIES.medium}
          fontSize={11}
          textAnchor="middle"
        >
          {roundaboutExitNumber}
        </Text>
      )}
    </>
  );
}

export const ManeuverIcon = memo(function ManeuverIcon({
  size,
  ...drawingProps
}: ManeuverDrawingProps & { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <ManeuverDrawing {...drawingProps} />
    </Svg>
  );
});
