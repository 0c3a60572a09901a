import type { Coordinate } from '@virage/contracts';

import type { PolygonRings, WayGeometry } from '../map-importer.ts';
import type { OsmMember } from '../osm/osm-elements.ts';
import { getSignedArea, isInsideRing } from './rings.ts';

/** Joins a relation's ways into polygons. Rings that clipping left open are dropped, with their holes. */
export function assemblePolygons(
  members: OsmMember[],
  getWayGeometry: (wayId: number) => WayGeometry | undefined,
): PolygonRings[] {
  function assembleRings(roles: string[]): Coordinate[][] {
    const wayIds = members
      .filter(({ type, role }) => type === 'way' && roles.includes(role))
      .map(({ id }) => id);
    return joinWays([...new Set(wayIds)].flatMap((wayId) => getWayGeometry(wayId) ?? []));
  }

  // Smallest first, so that a hole goes to the innermost ring that contains it.
  const polygons = assembleRings(['outer', ''])
    .map((ring) => ({ rings: [ring], area: Math.abs(getSignedArea(ring)) }))
    .sort((first, second) => first.area - second.area)
    .map(({ rings }) => rings);
  if (polygons.length === 0) return [];
  for (const hole of assembleRings(['inner'])) {
    // A vertex of the hole may touch the outer ring, but the middle of an edge may not.
    const [from, to] = hole as [Coordinate, Coordinate];
    const middle: Coordinate = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    polygons.find((rings) => isInsideRing(middle, rings[0]!))?.push(hole);
  }
  return polygons.reverse();
}

/** The ways of a ring may be listed in any order and direction. */
function joinWays(ways: WayGeometry[]): Coordinate[][] {
  const rings = ways.filter(({ isClosed }) => isClosed).map(({ coordinates }) => coordinates);
  const unusedWays = new Set(ways.filter(({ isClosed }) => !isClosed));
  const waysByEndNodeId = new Map<number, WayGeometry[]>();
  for (const way of unusedWays) {
    for (const nodeId of [way.nodeIds[0]!, way.nodeIds.at(-1)!]) {
      waysByEndNodeId.set(nodeId, [...(waysByEndNodeId.get(nodeId) ?? []), way]);
    }
  }

  for (const firstWay of unusedWays) {
    const ring = [firstWay.coordinates[0]!];
    let endNodeId = firstWay.nodeIds[0]!;
    let way: WayGeometry | undefined = firstWay;
    while (way) {
      unusedWays.delete(way);
      const isForward = way.nodeIds[0] === endNodeId;
      const coordinates = isForward ? way.coordinates : way.coordinates.toReversed();
      for (const coordinate of coordinates.slice(1)) ring.push(coordinate);
      endNodeId = way.nodeIds.at(isForward ? -1 : 0)!;
      if (endNodeId === firstWay.nodeIds[0]) break;
      way = waysByEndNodeId.get(endNodeId)!.find((candidate) => unusedWays.has(candidate));
    }
    if (way && ring.length > 3) rings.push(ring);
  }
  return rings;
}
