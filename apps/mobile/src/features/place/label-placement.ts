import type { Point } from '@virage/contracts';
import { PIN_CAPTION_SIZE, PIN_SIZE } from '@virage/theme';

import { projectPoint } from '../../lib/map-camera.ts';

const CAPTIONED_PIN_HEIGHT = PIN_SIZE.small + PIN_CAPTION_SIZE.height;

/** Keeps each place, in order, whose pin and label overlap neither an earlier one nor `obstacles`. */
export function selectSeparatedPlaces<Item extends Point>(
  places: Item[],
  zoom: number,
  obstacles: Point[],
): Item[] {
  const occupiedPositions = obstacles.map((point) => projectPoint(point, zoom));
  return places.filter((place) => {
    const position = projectPoint(place, zoom);
    const isFree = occupiedPositions.every(
      ({ x, y }) =>
        Math.abs(x - position.x) >= PIN_CAPTION_SIZE.width ||
        Math.abs(y - position.y) >= CAPTIONED_PIN_HEIGHT,
    );
    if (isFree) occupiedPositions.push(position);
    return isFree;
  });
}
