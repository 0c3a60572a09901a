import { Injectable } from '@nestjs/common';
import type { BorderCrossing, Coordinate, CountryCode, Polyline } from '@virage/contracts';
import {
  COVERAGE_POLYGONS,
  expandBoundingBox,
  getBoundingBox,
  getCountryCode,
  getPositionAtOffset,
  getPositionOnSegment,
  type MeasuredPolyline,
  projectOntoSegment,
  toPoint,
} from '@virage/geo';

import { ServerConfig } from '../config/server-config.ts';
import { BoxIndex } from '../places/geometry/box-index.ts';
import { findIntersectionFraction, type Segment } from './segment-intersection.ts';

/** The coverage polygons are simplified, so neighbours' outlines lie up to this far apart. */
const MAX_BORDER_GAP_M = 400;
/** A road beside a border crosses the simplified outline for stretches up to this long. */
const MAX_SPURIOUS_CROSSING_M = 1000;
/** A route is tested in chunks of points, since nearly all are far from any border. */
const CHUNK_POINT_COUNT = 64;

interface BorderSegment {
  countryCode: CountryCode;
  segment: Segment;
}

/** Finds where routes cross the outlines of the covered countries. */
@Injectable()
export class CountryBorders {
  private readonly segments = listBorderSegments();
  private readonly index = new BoxIndex(this.segments, ({ segment }) => getBoundingBox(segment));
  private closedBorderLines?: Polyline[];

  constructor(private readonly config: ServerConfig) {}

  findCrossings(line: MeasuredPolyline): BorderCrossing[] {
    const offsetsM = this.findIntersectionOffsetsM(line);
    if (offsetsM.length === 0) return [];
    const crossings: BorderCrossing[] = [];
    let fromCountry = getCountryCode(toPoint(line.polyline[0]!));
    for (const [index, offsetM] of offsetsM.entries()) {
      const endOffsetM = offsetsM[index + 1] ?? line.lengthM;
      const toCountry = getCountryCode(getPositionAtOffset(line, (offsetM + endOffsetM) / 2).point);
      const isDestination = endOffsetM === line.lengthM && toCountry !== undefined;
      const isSpurious = !isDestination && endOffsetM - offsetM < MAX_SPURIOUS_CROSSING_M;
      if (toCountry === fromCountry || isSpurious) continue;
      // A route that starts in the gap between two outlines has crossed nothing yet.
      if (fromCountry || crossings.length > 0) {
        crossings.push({ offsetM: Math.round(offsetM), fromCountry, toCountry });
      }
      fromCountry = toCountry;
    }
    return crossings;
  }

  crossesClosedBorder(line: MeasuredPolyline): boolean {
    return this.findCrossings(line).some(
      ({ fromCountry, toCountry }) =>
        fromCountry && toCountry && this.config.isBorderClosed(fromCountry, toCountry),
    );
  }

  /** Returns the parts of each outline that run along a neighbour whose border is closed. */
  getClosedBorderLines(): Polyline[] {
    this.closedBorderLines ??= joinSegments(
      this.segments.filter((segment) => this.isOnClosedBorder(segment)),
    );
    return this.closedBorderLines;
  }

  private isOnClosedBorder({ countryCode, segment }: BorderSegment): boolean {
    return this.findSegmentsNear(segment, MAX_BORDER_GAP_M).some(
      (other) =>
        this.config.isBorderClosed(countryCode, other.countryCode) &&
        (hasEndNear(segment, other.segment) || hasEndNear(other.segment, segment)),
    );
  }

  private findIntersectionOffsetsM(line: MeasuredPolyline): number[] {
    const offsetsM: number[] = [];
    for (let startIdx = 0; startIdx < line.polyline.length - 1; startIdx += CHUNK_POINT_COUNT) {
      const chunk = line.polyline.slice(startIdx, startIdx + CHUNK_POINT_COUNT + 1);
      for (const { segment } of this.findSegmentsNear(chunk, 0)) {
        for (let index = 0; index < chunk.length - 1; index++) {
          const fraction = findIntersectionFraction([chunk[index]!, chunk[index + 1]!], segment);
          if (fraction === undefined) continue;
          offsetsM.push(getPositionOnSegment(line, startIdx + index, fraction).offsetM);
        }
      }
    }
    return offsetsM.sort((first, second) => first - second);
  }

  private findSegmentsNear(coordinates: readonly Coordinate[], marginM: number): BorderSegment[] {
    return this.index.findInBox(expandBoundingBox(getBoundingBox(coordinates), marginM));
  }
}

function listBorderSegments(): BorderSegment[] {
  return COVERAGE_POLYGONS.features.flatMap(({ geometry, properties: { countryCode } }) =>
    geometry.coordinates.flatMap((positions) => {
      const ring = positions.map(([lng, lat]): Coordinate => [lat!, lng!]);
      return ring
        .slice(1)
        .map((end, index): BorderSegment => ({ countryCode, segment: [ring[index]!, end] }));
    }),
  );
}

function hasEndNear(segment: Segment, other: Segment): boolean {
  return segment.some(
    (end) => projectOntoSegment(toPoint(end), ...other).distanceM <= MAX_BORDER_GAP_M,
  );
}

function joinSegments(segments: BorderSegment[]): Polyline[] {
  const lines: Polyline[] = [];
  for (const { segment } of segments) {
    const line = lines.at(-1);
    if (line?.at(-1) === segment[0]) line.push(segment[1]);
    else lines.push([...segment]);
  }
  return lines;
}
