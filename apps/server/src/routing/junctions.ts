import {
  findSegmentIndex,
  getBearingDeg,
  getDistanceM,
  getPositionAtOffset,
  getTurnAngleDeg,
  type MeasuredPolyline,
  measurePolyline,
  toPoint,
} from '@virage/geo';
import sortedIndex from 'es-toolkit/compat/sortedIndex';

import type { RoadGraph } from '../road-graph/road-graph.ts';
import type { PathEdge, RoadPath } from '../road-graph/road-path.ts';
import { type GraphEdge, isUTurn } from '../road-graph/tiles/graph-edge.ts';
import type { PathManeuver } from '../road-graph/valhalla/route-response.ts';

const BEARING_LENGTH_M = 25;
/** A rounded corner leaves a junction almost straight, and has turned within this distance. */
const CORNER_LENGTH_M = 60;
/** A branch that is this little longer or shorter than the path between the same nodes runs along it. */
const MAX_PARALLEL_LENGTH_DIFFERENCE_M = 1;
const SAME_NODE_DISTANCE_M = 0.2;

type Side = 'left' | 'right';

/** The angles are relative to the road that enters the junction, and positive to the right. */
export interface Branch {
  edge: GraphEdge;
  angleDeg: number;
  /** The direction after `CORNER_LENGTH_M`, or at the end of a shorter edge. */
  farAngleDeg: number;
}

/** The node between two edges of a path. */
export interface Junction {
  polylineIndex: number;
  offsetM: number;
  entry: GraphEdge;
  exit: Branch;
  otherBranches: Branch[];
}

export function isSlipRoad({ use }: GraphEdge): boolean {
  return use === 'ramp' || use === 'turn_channel';
}

export function isArrival({ type }: PathManeuver): boolean {
  return type === 'waypoint' || type === 'arrive';
}

/** All covered countries drive on the right, so a U-turn is to the left. */
export function getManeuverSide({ type }: PathManeuver): Side | undefined {
  if (type === 'uturn' || type?.endsWith('left')) return 'left';
  return type?.endsWith('right') ? 'right' : undefined;
}

/** Returns the branches that lie further to `side` than the path does. */
export function listSideBranches({ exit, otherBranches }: Junction, side: Side): Branch[] {
  return otherBranches.filter(({ angleDeg }) => angleDeg > exit.angleDeg === (side === 'right'));
}

/** Reads a path's junctions on demand, because each needs the shapes of all its edges. */
export class PathJunctions {
  private readonly edgeOffsetsM: number[];
  private readonly junctions: Junction[] = [];

  constructor(
    readonly graph: RoadGraph,
    readonly path: RoadPath,
  ) {
    this.edgeOffsetsM = path.edges.map(({ fromIdx }) => path.line.offsetsM[fromIdx]!);
  }

  getOffsetM({ polylineIndex }: PathManeuver): number {
    return this.path.line.offsetsM[polylineIndex]!;
  }

  /**
   * Returns the junctions from `fromOffsetM` up to and excluding `toOffsetM` that have a branch
   * which satisfies `isRelevant`.
   */
  listJunctions(
    fromOffsetM: number,
    toOffsetM: number,
    isRelevant: (branch: GraphEdge, exit: GraphEdge) => boolean = () => true,
  ): Junction[] {
    const { edges } = this.path;
    const junctions: Junction[] = [];
    let index = Math.max(1, sortedIndex(this.edgeOffsetsM, fromOffsetM));
    for (; index < edges.length && this.edgeOffsetsM[index]! < toOffsetM; index++) {
      const [entry, exit] = [edges[index - 1]!, edges[index]!];
      const branchEdges = this.graph.reader
        .getConnectedEdges(entry)
        .filter((edge) => edge.id !== exit.id && !isUTurn(entry, edge));
      if (branchEdges.some((edge) => isRelevant(edge, exit))) {
        junctions.push((this.junctions[index] ??= this.readJunction(entry, exit, branchEdges)));
      }
    }
    return junctions;
  }

  private readJunction(entry: PathEdge, exit: PathEdge, branchEdges: GraphEdge[]): Junction {
    const { reader } = this.graph;
    const { line } = this.path;
    const offsetM = line.offsetsM[exit.fromIdx]!;
    const entryBearingDeg =
      getStartBearingDeg(measurePolyline(reader.getShape(entry).reverse())) + 180;
    const readBranch = (edge: GraphEdge) => {
      const shape = measurePolyline(reader.getShape(edge));
      const farBearingDeg = getPositionAtOffset(shape, CORNER_LENGTH_M).bearingDeg;
      return {
        edge,
        shape,
        angleDeg: getTurnAngleDeg(entryBearingDeg, getStartBearingDeg(shape)),
        farAngleDeg: getTurnAngleDeg(entryBearingDeg, farBearingDeg),
      };
    };
    return {
      polylineIndex: exit.fromIdx,
      offsetM,
      entry,
      exit: readBranch(exit),
      otherBranches: branchEdges
        .map(readBranch)
        .filter(({ shape }) => !isParallelToPath(shape, line, offsetM)),
    };
  }
}

function getStartBearingDeg(shape: MeasuredPolyline): number {
  return getBearingDeg(
    toPoint(shape.polyline[0]!),
    getPositionAtOffset(shape, BEARING_LENGTH_M).point,
  );
}

/** A lane that is mapped as a way of its own, or a way that is mapped twice, offers no choice. */
function isParallelToPath(
  shape: MeasuredPolyline,
  line: MeasuredPolyline,
  startOffsetM: number,
): boolean {
  const endOffsetM = startOffsetM + shape.lengthM;
  const pointIndex = findSegmentIndex(line, endOffsetM + MAX_PARALLEL_LENGTH_DIFFERENCE_M);
  return (
    getDistanceM(toPoint(line.polyline[pointIndex]!), toPoint(shape.polyline.at(-1)!)) <
    SAME_NODE_DISTANCE_M
  );
}
