import { G, Path } from 'react-native-svg';

import { type ArrowShape, GRID_SIZE } from './arrow-shapes.ts';

const BRANCH_OPACITY = 0.3;

interface ArrowPathProps {
  shape: ArrowShape;
  color: string;
  strokeWidth: number;
  headSize: number;
}

export function ArrowPath({ shape, color, strokeWidth, headSize }: ArrowPathProps) {
  const [tipX, tipY, bearingDeg] = shape.tip;
  return (
    <G
      transform={shape.isMirrored ? `translate(${GRID_SIZE} 0) scale(-1 1)` : 'scale(1 1)'}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {shape.branches && <Path d={shape.branches} opacity={BRANCH_OPACITY} />}
      <Path d={`${shape.shaft}L${tipX} ${tipY}`} />
      <Path
        d={`M${-headSize} ${headSize}L0 0L${headSize} ${headSize}`}
        transform={`translate(${tipX} ${tipY}) rotate(${bearingDeg})`}
      />
    </G>
  );
}
