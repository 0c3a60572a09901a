import type { Coordinate, Point } from '@virage/contracts';
import {
  getPositionAtOffset,
  type MeasuredPolyline,
  measurePolyline,
  projectOntoPolyline,
} from '@virage/geo';

/** A car that moves along a path. */
export class SimulatedCar {
  path?: MeasuredPolyline;
  offsetM = 0;

  constructor(
    public position: Point,
    public headingDeg: number,
  ) {}

  get remainingDistanceM(): number {
    return this.path ? this.path.lengthM - this.offsetM : 0;
  }

  /** Joins `polyline` at its nearest point within the first `maxOffsetM`. */
  followPath(polyline: readonly Coordinate[], maxOffsetM?: number): void {
    this.path = measurePolyline(polyline);
    this.offsetM = projectOntoPolyline(this.path, this.position, 0, maxOffsetM).offsetM;
  }

  /** Returns the distance covered, which is shorter at the end of the path. */
  moveForward(distanceM: number): number {
    const coveredM = Math.min(distanceM, this.remainingDistanceM);
    if (!this.path || coveredM <= 0) return 0;
    this.offsetM += coveredM;
    ({ point: this.position, bearingDeg: this.headingDeg } = getPositionAtOffset(
      this.path,
      this.offsetM,
    ));
    return coveredM;
  }
}
