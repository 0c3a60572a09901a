import type { Point } from '@virage/contracts';

import { projectPoint } from '../../lib/map-camera.ts';

/** Keeps each label, in order, that overlaps neither an earlier one nor one at a point of `obstacles`. */
export function selectSeparatedLabels<Label extends Point>(
  labels: Label[],
  zoom: number,
  { width, height }: { width: number; height: number },
  obstacles: Point[] = [],
): Label[] {
  const occupiedPositions = obstacles.map((point) => projectPoint(point, zoom));
  return labels.filter((label) => {
    const position = projectPoint(label, zoom);
    const isFree = occupiedPositions.every(
      ({ x, y }) => Math.abs(x - position.x) >= width || Math.abs(y - position.y) >= height,
    );
    if (isFree) occupiedPositions.push(position);
    return isFree;
  });
}
