import type { Coordinate, Point } from '@virage/contracts';
import { getDistanceM, getPositionAtOffset, measurePolyline } from '@virage/geo';

const SAMPLE_COUNT = 40;
/** Two labels need this many times the distance that a label needs from another route. */
const LABEL_SPACING_FACTOR = 4;

function samplePolyline(polyline: Coordinate[]): Point[] {
  const line = measurePolyline(polyline);
  return Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => getPositionAtOffset(line, (line.lengthM * (index + 0.5)) / SAMPLE_COUNT).point,
  );
}

/** Returns a point on each route, as far as possible from the other routes and from earlier labels. */
export function findRouteLabelPoints(polylines: Coordinate[][]): Point[] {
  const samplesByRoute = polylines.map(samplePolyline);
  const labelPoints: Point[] = [];
  for (const samples of samplesByRoute) {
    const otherSamples = samplesByRoute.filter((other) => other !== samples).flat();
    const clearancesM = samples.map((point) =>
      Math.min(
        ...otherSamples.map((other) => getDistanceM(point, other)),
        ...labelPoints.map((other) => getDistanceM(point, other) / LABEL_SPACING_FACTOR),
      ),
    );
    labelPoints.push(samples[clearancesM.indexOf(Math.max(...clearancesM))]!);
  }
  return labelPoints;
}
