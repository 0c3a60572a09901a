import type {
  CountryCode,
  DangerZoneKind,
  RouteDangerZone,
  SpeedLimitSource,
} from '@virage/contracts';
import { getPositionAtOffset, projectOntoPolyline } from '@virage/geo';

import { parseSpeedLimit, type SpeedLimit } from '../road-graph/details/speed-limits.ts';
import type { PathEdge, RoadPath } from '../road-graph/road-path.ts';
import type { Hazard, WayHazards } from './hazard.ts';

/** A hazard lies on its way, so a greater distance means a part of the way that the path omits. */
const MAX_PATH_DISTANCE_M = 1;
const COMFORTABLE_DECELERATION_MPS2 = 2;
const APPROACH_DISTANCE_M = 200;
const TRAILING_DISTANCE_M = 20;
/** Zones of one kind and limit merge across this gap, so that a row of crossings is one zone. */
const MAX_MERGE_GAP_M = 100;
/** French practice for a zone in town. It must not reveal where the camera stands. */
const CONCEALED_ZONE = { minLeadingM: 250, trailingM: 50 };

/** The time to hear the warning and react, before any braking. */
const WARNING_TIMES_S: Record<DangerZoneKind, number> = {
  camera: 8,
  school: 5,
  curve: 4,
  crossing: 4,
};

export interface RoadData {
  getWayHazards(wayId: number): WayHazards;
  getSpeedLimit(edge: PathEdge): SpeedLimit | undefined;
}

interface ZoneInterval {
  hazard: Hazard;
  hazardOffsetM: number;
  fromOffsetM: number;
  toOffsetM: number;
  speedLimitKmh: number;
  source: SpeedLimitSource;
  isKindConcealed: boolean;
}

/** Returns the zones of the hazards on the path's own ways and in its direction, ordered by offset. */
export function findPathZones(path: RoadPath, roadData: RoadData): RouteDangerZone[] {
  return mergeIntervals(findIntervals(path, roadData))
    .map(({ hazard, fromOffsetM, toOffsetM, speedLimitKmh, source, isKindConcealed }) => {
      // The zone's middle is ahead of the hazard, so that its limit ends soon after the hazard.
      const offsetM = Math.round((fromOffsetM + toOffsetM) / 2);
      const { lat, lng } = isKindConcealed ? getPositionAtOffset(path.line, offsetM).point : hazard;
      const radiusM = Math.ceil((toOffsetM - fromOffsetM) / 2);
      const { id, kind } = hazard;
      return {
        id,
        kind,
        lat,
        lng,
        offsetM,
        radiusM,
        speedLimitKmh,
        speedLimitSource: source,
        isKindConcealed,
      };
    })
    .sort((first, second) => first.offsetM - second.offsetM);
}

function findIntervals(path: RoadPath, roadData: RoadData): ZoneInterval[] {
  const { line, edges } = path;
  const intervals: ZoneInterval[] = [];
  for (let index = 0; index < edges.length; index++) {
    const firstIndex = index;
    const edge = edges[index]!;
    while (edges[index + 1]?.wayId === edge.wayId && edges[index + 1]!.isForward === edge.isForward)
      index++;
    const { hazards, countryCode } = roadData.getWayHazards(edge.wayId);

    for (const hazard of hazards) {
      if (hazard.isForward === !edge.isForward) continue;
      const { distanceM, offsetM } = projectOntoPolyline(
        line,
        hazard,
        line.offsetsM[edge.fromIdx],
        line.offsetsM[edges[index]!.toIdx],
      );
      if (distanceM > MAX_PATH_DISTANCE_M) continue;
      const { speedLimitKmh, source } = hazard.limit ??
        roadData.getSpeedLimit(edge) ?? {
          speedLimitKmh: hazard.advisedSpeedKmh ?? estimateLimitKmh(hazard, edge, countryCode),
          source: 'estimated' as const,
        };
      const approachSpeedKmh = Math.max(
        speedLimitKmh,
        getApproachSpeedKmh(path, firstIndex, offsetM, roadData),
      );
      const isKindConcealed = hazard.kind === 'camera' && countryCode === 'FR';
      const leadingM = Math.max(
        getLeadingDistanceM(hazard, approachSpeedKmh, speedLimitKmh),
        isKindConcealed ? CONCEALED_ZONE.minLeadingM : 0,
      );
      const trailingM = isKindConcealed ? CONCEALED_ZONE.trailingM : TRAILING_DISTANCE_M;
      intervals.push({
        hazard,
        hazardOffsetM: offsetM,
        fromOffsetM: Math.max(0, offsetM - leadingM),
        toOffsetM: Math.min(line.lengthM, offsetM + trailingM),
        speedLimitKmh,
        source,
        isKindConcealed,
      });
    }
  }
  return intervals;
}

function getLeadingDistanceM(
  hazard: Hazard,
  approachSpeedKmh: number,
  speedLimitKmh: number,
): number {
  const approachSpeedMps = approachSpeedKmh / 3.6;
  const targetSpeedMps = Math.min(speedLimitKmh, hazard.advisedSpeedKmh ?? Infinity) / 3.6;
  const brakingM =
    (approachSpeedMps ** 2 - targetSpeedMps ** 2) / (2 * COMFORTABLE_DECELERATION_MPS2);
  return approachSpeedMps * WARNING_TIMES_S[hazard.kind] + brakingM;
}

/** Returns the highest speed on the last stretch before a hazard on the way that starts at `edgeIndex`. */
function getApproachSpeedKmh(
  { line, edges }: RoadPath,
  edgeIndex: number,
  hazardOffsetM: number,
  roadData: RoadData,
): number {
  let speedKmh = 0;
  for (let index = edgeIndex; index >= 0; index--) {
    const edge = edges[index]!;
    speedKmh = Math.max(speedKmh, roadData.getSpeedLimit(edge)?.speedLimitKmh ?? edge.speedKmh);
    if (line.offsetsM[edge.fromIdx]! <= hazardOffsetM - APPROACH_DISTANCE_M) break;
  }
  return speedKmh;
}

/**
 * Where people cross, the estimate is the country's limit in towns. At a camera, it is the lowest of
 * the legal defaults that the road's free-flow speed fits under.
 */
function estimateLimitKmh(
  { kind }: Hazard,
  edge: PathEdge,
  countryCode: CountryCode | undefined,
): number {
  for (const roadType of ['urban', 'rural', 'motorway']) {
    const limit = parseSpeedLimit({ maxspeed: `${countryCode}:${roadType}` });
    if (limit && (kind !== 'camera' || limit.speedLimitKmh >= edge.speedKmh))
      return limit.speedLimitKmh;
  }
  return Math.max(50, Math.ceil(edge.speedKmh / 10) * 10);
}

function mergeIntervals(intervals: ZoneInterval[]): ZoneInterval[] {
  const mergedIntervals: ZoneInterval[] = [];
  const lastIntervalByKind = new Map<DangerZoneKind, ZoneInterval>();
  for (const interval of intervals.sort(
    (first, second) => first.hazardOffsetM - second.hazardOffsetM,
  )) {
    const previous = lastIntervalByKind.get(interval.hazard.kind);
    if (previous && canMergeIntervals(previous, interval)) {
      previous.fromOffsetM = Math.min(previous.fromOffsetM, interval.fromOffsetM);
      previous.toOffsetM = interval.toOffsetM;
      previous.speedLimitKmh = Math.min(previous.speedLimitKmh, interval.speedLimitKmh);
    } else {
      mergedIntervals.push(interval);
      lastIntervalByKind.set(interval.hazard.kind, interval);
    }
  }
  return mergedIntervals;
}

function canMergeIntervals(previous: ZoneInterval, next: ZoneInterval): boolean {
  const gapM = next.fromOffsetM - previous.toOffsetM;
  if (next.hazard.kind === 'camera') return gapM <= 0 && previous.hazard.id === next.hazard.id;
  if (previous.source !== next.source) return false;
  // The points of one bend have different advised speeds, of which the lowest holds.
  const isSameBend = next.hazard.kind === 'curve' && next.source === 'estimated' && gapM <= 0;
  return isSameBend || (gapM <= MAX_MERGE_GAP_M && previous.speedLimitKmh === next.speedLimitKmh);
}
