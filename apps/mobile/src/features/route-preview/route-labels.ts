import type { Coordinate, Point } from '@virage/contracts';
import { getDistanceM, getPositionAtOffset, measurePolyline } from '@virage/geo';

const SAMPLE_COUNT = 40;
/** A label needs this many times more distance from a marker than from another route. */
const LABEL_SPACING_FACTOR = 4;

function samplePolyline(polyline: Coordinate[]): Point[] {
  const line = measurePolyline(polyline);
  return Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => getPositionAtOffset(line, (line.lengthM * (index + 0.5)) / SAMPLE_COUNT).point,
  );
}

/** Returns a point on each route, as far as possible from its ends, other routes and earlier labels. */
export function findRouteLabelPoints(polylines: Coordinate[][]): Point[] {
  const samplesByRoute = polylines.map(samplePolyline);
  const labelPoints: Point[] = [];
  for (const samples of samplesByRoute) {
    const otherSamples = samplesByRoute.filter((other) => other !== samples).flat();
    const markerPoints = [samples[0]!, samples.at(-1)!, ...labelPoints];
    const clearancesM = samples.map((point) =>
      Math.min(
        ...otherSamples.map((other) => getDistanceM(point, other)),
        ...markerPoints.map((other) => getDistanceM(point, other) / LABEL_SPACING_FACTOR),
      ),
    );
    labelPoints.push(samples[clearancesM.indexOf(Math.max(...clearancesM))]!);
  }
  return labelPoints;
}
