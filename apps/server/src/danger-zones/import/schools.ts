import type { Coordinate, Point } from '@virage/contracts';
import { getPositionAtOffset, measurePolyline, toPoint } from '@virage/geo';

import type { OsmTags } from '../../map-import/map-importer.ts';
import { findEdgesNear } from '../../road-graph/tiles/find-edges-near.ts';
import type { GraphEdge } from '../../road-graph/tiles/graph-edge.ts';
import type { GraphReader } from '../../road-graph/tiles/graph-reader.ts';
import type { Hazard } from '../hazard.ts';

const SAMPLE_SPACING_M = 40;
const MAX_DISTANCE_FROM_OUTLINE_M = 30;
const MAX_DISTANCE_FROM_NODE_M = 60;

export interface School {
  id: string;
  /** The outline of the grounds, or one point. */
  coordinates: Coordinate[];
}

export function isSchool({ amenity }: OsmTags): boolean {
  return amenity === 'school' || amenity === 'kindergarten';
}

/** Only the nearest street of each part of the outline counts, so a parallel one behind it does not. */
export function* generateSchoolHazards(
  reader: GraphReader,
  { id, coordinates }: School,
): Generator<[wayId: number, Hazard]> {
  const isNode = coordinates.length === 1;
  const radiusM = isNode ? MAX_DISTANCE_FROM_NODE_M : MAX_DISTANCE_FROM_OUTLINE_M;
  for (const sample of isNode ? coordinates.map(toPoint) : sampleOutline(coordinates)) {
    const street = findEdgesNear(reader, sample, radiusM).find(({ edge }) => isStreet(edge));
    if (street) yield [street.edge.wayId, { id, kind: 'school', ...street.point }];
  }
}

function sampleOutline(outline: Coordinate[]): Point[] {
  const line = measurePolyline(outline);
  return Array.from(
    { length: Math.ceil(line.lengthM / SAMPLE_SPACING_M) },
    (_, index) => getPositionAtOffset(line, index * SAMPLE_SPACING_M).point,
  );
}

/** A road that carries traffic and that children can step onto. */
function isStreet({ roadClass, use, isTunnel, isBridge }: GraphEdge): boolean {
  return (
    roadClass !== 'motorway' && roadClass !== 'service' && use !== 'ramp' && !isTunnel && !isBridge
  );
}
