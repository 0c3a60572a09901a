import type { LaneDirection, ManeuverType } from '@virage/contracts';
import { RADIANS_PER_DEGREE } from '@virage/geo';

/** All shapes are drawn in a square of this size, for right-hand traffic. */
export const GRID_SIZE = 48;
export const VIEW_BOX = `0 0 ${GRID_SIZE} ${GRID_SIZE}`;
export const ROUNDABOUT = { x: 24, y: 25, radius: 9, tipRadius: 21.5 };

export interface ArrowShape {
  /** SVG path data of the shaft, which a straight line continues to the tip. */
  shaft: string;
  tip: [x: number, y: number, bearingDeg: number];
  /** SVG path data of the roads not taken. */
  branches?: string;
  isMirrored?: boolean;
}

function mirrorShape(shape: ArrowShape): ArrowShape {
  return { ...shape, isMirrored: true };
}

const STRAIGHT: ArrowShape = { shaft: 'M24 44', tip: [24, 6, 0] };
const SLIGHT_TURN: ArrowShape = { shaft: 'M16 44V30Q16 25 19.5 21.5', tip: [34, 7, 45] };
const TURN: ArrowShape = { shaft: 'M11 44V26Q11 16 21 16', tip: [41, 16, 90] };
const SHARP_TURN: ArrowShape = { shaft: 'M11 44V13Q11 3 18 10', tip: [40, 32, 135] };
const FORK: ArrowShape = {
  shaft: 'M23 44V31Q23 26 26.5 22.5',
  tip: [41, 8, 45],
  branches: 'M23 31Q23 26 19.5 22.5L7 10',
};
const RAMP: ArrowShape = { shaft: 'M11 44Q11 26 28 21', tip: [41, 17, 73], branches: 'M11 44V5' };
const EXIT: ArrowShape = {
  shaft: 'M12 44V39Q12 34 15.5 30.5',
  tip: [38, 8, 45],
  branches: 'M12 39V5',
};

export type SymbolManeuver = 'ferry' | 'waypoint' | 'arrive';
type ArrowManeuver = Exclude<ManeuverType, SymbolManeuver | 'roundabout' | 'roundabout_exit'>;

/** `turnAngleDeg` is the change of direction from the entry to the exit, positive to the right. */
export function createRoundaboutShape(turnAngleDeg: number): ArrowShape {
  const { x, y, radius, tipRadius } = ROUNDABOUT;
  // A full turn may be measured just short of +180. The limits keep the exit clear of the entry.
  const exitDeg = turnAngleDeg > 160 ? -130 : Math.max(-130, Math.min(125, turnAngleDeg));
  const directionX = Math.sin(exitDeg * RADIANS_PER_DEGREE);
  const directionY = -Math.cos(exitDeg * RADIANS_PER_DEGREE);
  const arc = `A${radius} ${radius} 0 ${exitDeg < 0 ? 1 : 0} 0`;
  return {
    shaft: `M${x} 45V${y + radius}${arc} ${x + radius * directionX} ${y + radius * directionY}`,
    tip: [x + tipRadius * directionX, y + tipRadius * directionY, exitDeg],
    branches: `M${x} ${y + radius}${arc} ${x} ${y - radius}${arc} ${x} ${y + radius}`,
  };
}

export const MANEUVER_SHAPES: Record<ArrowManeuver, ArrowShape> = {
  depart: STRAIGHT,
  continue: STRAIGHT,
  slight_left: mirrorShape(SLIGHT_TURN),
  left: mirrorShape(TURN),
  sharp_left: mirrorShape(SHARP_TURN),
  slight_right: SLIGHT_TURN,
  right: TURN,
  sharp_right: SHARP_TURN,
  uturn: { shaft: 'M38 44V17A11 11 0 0 0 16 17', tip: [16, 38, 180] },
  keep_left: mirrorShape(FORK),
  keep_straight: { ...STRAIGHT, branches: 'M24 44Q24 36 18 32L6 24M24 44Q24 36 30 32L42 24' },
  keep_right: FORK,
  ramp_left: mirrorShape(RAMP),
  ramp_right: RAMP,
  exit_left: mirrorShape(EXIT),
  exit_right: EXIT,
  merge: { ...STRAIGHT, shaft: 'M36 44C36 32 24 34 24 22', branches: 'M12 44C12 32 24 34 24 22' },
  ferry_exit: { ...STRAIGHT, shaft: 'M24 32', branches: 'M6 42q4.5 -4 9 0t9 0t9 0t9 0' },
};

/** SVG path data of the manoeuvres that are drawn as a filled symbol. */
export const MANEUVER_SYMBOLS: Record<SymbolManeuver, string> = {
  ferry:
    'M20 4h8v5h8v12l6 2l-5 13H11L6 23l6 -2V9h8ZM16 13v6.5l8 -2.5l8 2.5V13ZM5 40q4.75 2 9.5 0q4.75 2 9.5 0q4.75 2 9.5 0q4.75 2 9.5 0v4q-4.75 2 -9.5 0q-4.75 2 -9.5 0q-4.75 2 -9.5 0q-4.75 2 -9.5 0Z',
  waypoint:
    'M24 45C14 33 9 26 9 18a15 15 0 0 1 30 0c0 8 -5 15 -15 27ZM24 12a6 6 0 0 0 0 12a6 6 0 0 0 0 -12Z',
  arrive: 'M7 7q8 -3.5 17 0t17 0V28q-8 3.5 -17 0q-6.5 -2.5 -13 -1V43a2 2 0 0 1 -4 0Z',
};

const LANE_SLIGHT_TURN: ArrowShape = { shaft: 'M24 44V31Q24 27 27 24', tip: [41, 10, 45] };
const LANE_TURN: ArrowShape = { shaft: 'M24 44V32Q24 24 32 24', tip: [44, 24, 90] };
const LANE_SHARP_TURN: ArrowShape = { shaft: 'M24 44V22Q24 15 29 20', tip: [44, 35, 135] };
const LANE_MERGE: ArrowShape = { shaft: 'M24 44V38C24 29 37 31 37 22', tip: [37, 8, 0] };

/** The shapes share one stem, so that a lane with several directions draws them together. */
export const LANE_SHAPES: Record<LaneDirection, ArrowShape> = {
  uturn: { shaft: 'M24 44V18A7 7 0 0 0 10 18', tip: [10, 36, 180] },
  sharp_left: mirrorShape(LANE_SHARP_TURN),
  left: mirrorShape(LANE_TURN),
  slight_left: mirrorShape(LANE_SLIGHT_TURN),
  merge_left: mirrorShape(LANE_MERGE),
  straight: STRAIGHT,
  merge_right: LANE_MERGE,
  slight_right: LANE_SLIGHT_TURN,
  right: LANE_TURN,
  sharp_right: LANE_SHARP_TURN,
};
