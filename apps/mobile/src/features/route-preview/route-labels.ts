import type { Coordinate, Point } from '@virage/contracts';
import { getDistanceM, getPositionAtOffset, measurePolyline } from '@virage/geo';

const SAMPLE_COUNT = 40;

function samplePolyline(polyline: Coordinate[]): Point[] {
  const line = measurePolyline(polyline);
  return Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => getPositionAtOffset(line, (line.lengthM * (index + 0.5)) / SAMPLE_COUNT).point,
  );
}

/** Returns, for each of several routes, its point that is farthest from the other routes. */
export function findRouteLabelPoints(polylines: Coordinate[][]): Point[] {
  if (polylines.length < 2) return [];
  const samplesByRoute = polylines.map(samplePolyline);
  return samplesByRoute.map((samples) => {
    const otherSamples = samplesByRoute.filter((other) => other !== samples).flat();
    const clearancesM = samples.map((point) =>
      Math.min(...otherSamples.map((other) => getDistanceM(point, other))),
    );
    return samples[clearancesM.indexOf(Math.max(...clearancesM))]!;
  });
}
