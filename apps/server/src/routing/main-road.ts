import type { RoadName } from '@virage/contracts';
import { maxBy } from 'es-toolkit';

import type { RoadDetails } from '../road-graph/details/road-details.ts';
import { getRangeLengthM, type RoadPath } from '../road-graph/road-path.ts';

/** A stretch that an alternative also uses says little about a route. */
const SHARED_EDGE_WEIGHT = 0.05;

/** Returns, for each path, the named road that best tells it from the others. */
export function selectMainRoads(roadDetails: RoadDetails, paths: RoadPath[]): RoadName[] {
  const pathCountByEdgeId = new Map<number, number>();
  for (const { edges } of paths) {
    for (const { id } of edges) pathCountByEdgeId.set(id, (pathCountByEdgeId.get(id) ?? 0) + 1);
  }
  const usedKeys = new Set<string | undefined>();
  return paths.map(({ edges, line }) => {
    const candidateByKey = new Map<string, { key: string; road: RoadName; score: number }>();
    for (const edge of edges) {
      const road = roadDetails.getRoadName(edge.wayId);
      const key = road.numbers?.[0] ?? road.name;
      if (key === undefined) continue;
      const candidate = candidateByKey.get(key) ?? { key, road, score: 0 };
      const weight = pathCountByEdgeId.get(edge.id)! > 1 ? SHARED_EDGE_WEIGHT : 1;
      candidate.score += weight * getRangeLengthM(line, edge);
      // A numbered road whose name changes along the way is known by its number alone.
      if (candidate.road.name && candidate.road.name !== road.name)
        candidate.road = { numbers: [key] };
      candidateByKey.set(key, candidate);
    }
    const best = maxBy([...candidateByKey.values()], ({ key, score }) =>
      usedKeys.has(key) ? score * SHARED_EDGE_WEIGHT ** 2 : score,
    );
    usedKeys.add(best?.key);
    return best?.road ?? {};
  });
}
