import type { Point } from '@virage/contracts';
import { getBearingDeg, getTurnAngleDeg, toPoint } from '@virage/geo';

import type { ImportContext, MapNode, MapRelation } from '../../map-import/map-importer.ts';
import { parseSpeedLimit, type SpeedLimit } from '../../road-graph/details/speed-limits.ts';
import { type EdgeProjection, findEdgesNear } from '../../road-graph/tiles/find-edges-near.ts';
import type { GraphReader } from '../../road-graph/tiles/graph-reader.ts';
import type { Hazard } from '../hazard.ts';

const MAX_ROAD_DISTANCE_M = 30;
/** The graph rounds coordinates to about 10 cm. */
const SAME_POSITION_M = 0.3;
const MAX_HEADING_DIFFERENCE_DEG = 70;
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

interface Camera {
  id: string;
  point: Point;
  limit?: SpeedLimit;
  /** The direction of the monitored traffic, along the way or as a heading. */
  isForward?: boolean;
  headingDeg?: number;
}

/** Collects speed cameras. They stay in memory, because a country has tens of thousands at most. */
export class CameraCollector {
  private readonly camerasByNodeId = new Map<number, Camera>();
  private readonly relationCameras: Camera[] = [];
  private readonly relationDeviceIds = new Set<number>();

  constructor(private readonly getNodeCoordinate: ImportContext['getNodeCoordinate']) {}

  addNode({ id, tags, lat, lng }: MapNode): void {
    if (tags.highway !== 'speed_camera') return;
    const direction = parseDirection(tags.direction ?? tags['camera:direction'] ?? '');
    this.camerasByNodeId.set(id, {
      id: `n${id}`,
      point: { lat, lng },
      limit: parseSpeedLimit(tags),
      ...direction,
    });
  }

  /** An enforcement relation overrides the limit and the direction of its devices. */
  addRelation({ id, tags, members }: MapRelation): void {
    if (tags.type !== 'enforcement' || !/maxspeed|average_speed/.test(tags.enforcement ?? ''))
      return;
    const findNodes = (role: string) =>
      members.flatMap((member) => {
        const coordinate =
          member.type === 'node' && member.role === role && this.getNodeCoordinate(member.id);
        return coordinate ? [{ nodeId: member.id, point: toPoint(coordinate) }] : [];
      });
    const [fromNodes, toNodes, devices] = [findNodes('from'), findNodes('to'), findNodes('device')];

    for (const device of devices.length > 0 ? devices : toNodes) {
      this.relationDeviceIds.add(device.nodeId);
      const camera = {
        ...this.camerasByNodeId.get(device.nodeId),
        id: `r${id}-n${device.nodeId}`,
        point: device.point,
      };
      camera.limit = parseSpeedLimit(tags) ?? camera.limit;
      const to = toNodes.length === 1 ? toNodes[0]! : device;
      const directedCameras = fromNodes
        .filter((from) => from.nodeId !== to.nodeId)
        .map((from) => ({
          ...camera,
          isForward: undefined,
          headingDeg: getBearingDeg(from.point, to.point),
        }));
      this.relationCameras.push(...(directedCameras.length > 0 ? directedCameras : [camera]));
    }
  }

  *generateHazards(reader: GraphReader): Generator<[wayId: number, Hazard]> {
    for (const nodeId of this.relationDeviceIds) this.camerasByNodeId.delete(nodeId);
    for (const camera of [...this.camerasByNodeId.values(), ...this.relationCameras]) {
      for (const { edge, point } of findMonitoredEdges(reader, camera)) {
        yield [
          edge.wayId,
          {
            id: camera.id,
            kind: 'camera',
            ...point,
            isForward: edge.isForward,
            limit: camera.limit,
          },
        ];
      }
    }
  }
}

/** Mappers tag a compass direction as the way that the camera looks, which is against the traffic. */
function parseDirection(value: string): Pick<Camera, 'isForward' | 'headingDeg'> {
  if (value === 'forward' || value === 'backward') return { isForward: value === 'forward' };
  if (COMPASS_POINTS.includes(value))
    return { headingDeg: COMPASS_POINTS.indexOf(value) * 22.5 + 180 };
  return /^-?\d+(\.\d+)?$/.test(value) ? { headingDeg: Number(value) + 180 } : {};
}

/** A camera is mapped on its road or beside it. A direction that fits no traffic there is ignored. */
function findMonitoredEdges(
  reader: GraphReader,
  { point, isForward, headingDeg }: Camera,
): EdgeProjection[] {
  let candidates = findEdgesNear(reader, point, MAX_ROAD_DISTANCE_M);
  function preferCandidates(predicate: (candidate: EdgeProjection) => boolean): void {
    if (candidates.some(predicate)) candidates = candidates.filter(predicate);
  }

  preferCandidates(({ distanceM }) => distanceM < SAME_POSITION_M);
  preferCandidates(({ edge }) => edge.roadClass !== 'service');
  if (headingDeg !== undefined) {
    preferCandidates(
      ({ bearingDeg }) =>
        Math.abs(getTurnAngleDeg(headingDeg, bearingDeg)) < MAX_HEADING_DIFFERENCE_DEG,
    );
  }
  preferCandidates(({ distanceM }) => distanceM < candidates[0]!.distanceM + SAME_POSITION_M);
  preferCandidates(({ edge }) => edge.isForward === isForward);
  return candidates;
}
