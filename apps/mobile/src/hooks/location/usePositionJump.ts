import type { Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useCoarsePosition } from './useCoarsePosition.ts';

/** Driving changes the coarse position in steps of about 100 m. */
const POSITION_JUMP_M = 300;

/** Calls `onJump` for the first fix, and for one that is far from the last, as after a time without GPS. */
export function usePositionJump(onJump: (position: Point, previousPosition?: Point) => void): void {
  const position = useCoarsePosition();
  const previousPositionRef = useRef(position);
  const handleJump = useEffectEvent(onJump);

  useEffect(() => {
    const previousPosition = previousPositionRef.current;
    previousPositionRef.current = position;
    if (!position) return;
    if (!previousPosition || getDistanceM(previousPosition, position) > POSITION_JUMP_M) {
      handleJump(position, previousPosition);
    }
  }, [position]);
}
