import { expect, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { LANE_DIRECTIONS, MANEUVER_TYPES } from '@virage/contracts';

import { createRoundaboutShape, ROUNDABOUT } from '../icons/arrow-shapes.ts';
import { LaneIcon } from '../icons/LaneIcon.tsx';
import { ManeuverIcon } from '../icons/ManeuverIcon.tsx';

const countDistinctDrawings = (elements) =>
  new Set(elements.map((element) => JSON.stringify(render(element).toJSON()))).size;

test('every manoeuvre has its own icon, except the two that continue another', () => {
  const maneuvers = MANEUVER_TYPES.filter((type) => !['depart', 'roundabout_exit'].includes(type));
  const icons = maneuvers.map((maneuver) => (
    <ManeuverIcon key={maneuver} step={{ maneuver, turnAngleDeg: 0 }} size={64} color="white" />
  ));
  expect(countDistinctDrawings(icons)).toBe(maneuvers.length);
});

test('every lane direction has its own icon, active and inactive', () => {
  const icons = LANE_DIRECTIONS.flatMap((direction) =>
    [direction, undefined].map((activeDirection) => (
      <LaneIcon key={direction} lane={{ directions: [direction], activeDirection }} />
    )),
  );
  expect(countDistinctDrawings(icons)).toBe(2 * LANE_DIRECTIONS.length);
});

test.each([
  [90, 'right'],
  [-90, 'left'],
  [178, 'left'],
  [-178, 'left'],
])('a roundabout with a turn of %i degrees leaves on the %s', (turnAngleDeg, side) => {
  const [tipX] = createRoundaboutShape(turnAngleDeg).tip;
  expect(tipX > ROUNDABOUT.x ? 'right' : 'left').toBe(side);
});
