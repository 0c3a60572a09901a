import { OsmBuilder, type OsmTags } from '../osm/osm-builder.ts';
import { getPlanPoint, type PlanPosition } from './town-plan.ts';

const NODE_SPACING_M = 40;

/** Draws on the town plan. Ways that list the same position share its node, and so form a junction. */
export class TownBuilder {
  readonly osm = new OsmBuilder();
  private readonly nodeIdByPosition = new Map<string, number>();

  /** `tags` apply only if the position has no node yet, so add tagged nodes before their ways. */
  addNode(position: PlanPosition, tags?: OsmTags): number {
    const key = position.map(Math.round).join();
    const nodeId = this.nodeIdByPosition.get(key) ?? this.osm.addNode(getPlanPoint(position), tags);
    this.nodeIdByPosition.set(key, nodeId);
    return nodeId;
  }

  /** Adds unshared nodes between the positions, so that the way follows the plan's curvature. */
  addWay(positions: PlanPosition[], tags: OsmTags): number {
    const nodeIds = positions.flatMap(([x, y], index) => {
      const [nextX, nextY] = positions[index + 1] ?? [x, y];
      const segmentCount = Math.max(
        1,
        Math.round(Math.hypot(nextX - x, nextY - y) / NODE_SPACING_M),
      );
      return Array.from({ length: segmentCount }, (_, segmentIndex) => {
        const fraction = segmentIndex / segmentCount;
        return fraction === 0
          ? this.addNode([x, y])
          : this.osm.addNode(
              getPlanPoint([x + (nextX - x) * fraction, y + (nextY - y) * fraction]),
            );
      });
    });
    return this.osm.addWay(nodeIds, tags);
  }

  addArea(outline: PlanPosition[], tags: OsmTags): number {
    return this.addWay([...outline, outline[0]!], tags);
  }

  addRectangle([west, south]: PlanPosition, [east, north]: PlanPosition, tags: OsmTags): number {
    return this.addArea(
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
      ],
      tags,
    );
  }
}
