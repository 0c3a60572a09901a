import polylineCodec from '@mapbox/polyline';
import type { Lane, LaneDirection, ManeuverType, Point, Polyline, Step } from '@virage/contracts';
import { getTurnAngleDeg } from '@virage/geo';

import type { PathQuery } from './route-query.ts';

type SignElements = { text: string }[];

interface ValhallaManeuver {
  type: number;
  time: number;
  begin_shape_index: number;
  bearing_before?: number;
  bearing_after?: number;
  street_names?: string[];
  begin_street_names?: string[];
  roundabout_exit_count?: number;
  sign?: { exit_number_elements?: SignElements; exit_toward_elements?: SignElements };
  lanes?: { directions: number; active?: number; valid?: number }[];
}

interface ValhallaRoute {
  trip: { legs: { shape: string; maneuvers: ValhallaManeuver[] }[] };
  alternates?: ValhallaRoute[];
}

export interface PathManeuver extends Pick<
  Step,
  | 'polylineIndex'
  | 'turnAngleDeg'
  | 'lanes'
  | 'roundaboutExitNumber'
  | 'exitNumber'
  | 'signDestinations'
> {
  /** Undefined where only the road's name changes. */
  type?: ManeuverType;
  /** Up to the next manoeuvre, with turn times and the live speeds that the search used. */
  durationS: number;
  /** The names and numbers of the road that follows the junction. */
  streetNames: string[];
}

export interface PathLeg {
  polyline: Polyline;
  /** From `depart` to `arrive`. */
  maneuvers: PathManeuver[];
}

const SHAPE_PRECISION = 6;
const VIA_TOLERANCE_DEG = 3e-6;

/** The keys are those of `Maneuver.Type` in Valhalla's directions.proto. */
const MANEUVER_TYPES_BY_CODE: Partial<Record<number, ManeuverType>> = {
  1: 'depart',
  2: 'depart',
  3: 'depart',
  4: 'arrive',
  5: 'arrive',
  6: 'arrive',
  8: 'continue',
  9: 'slight_right',
  10: 'right',
  11: 'sharp_right',
  12: 'uturn',
  13: 'uturn',
  14: 'sharp_left',
  15: 'left',
  16: 'slight_left',
  17: 'keep_straight',
  18: 'ramp_right',
  19: 'ramp_left',
  20: 'exit_right',
  21: 'exit_left',
  22: 'keep_straight',
  23: 'keep_right',
  24: 'keep_left',
  25: 'merge',
  26: 'roundabout',
  27: 'roundabout_exit',
  28: 'ferry',
  29: 'ferry_exit',
  37: 'merge',
  38: 'merge',
};

/** From left to right, with the bits of Valhalla's baldr/turnlanes.h. */
const LANE_DIRECTION_MASKS: [LaneDirection, number][] = [
  ['uturn', 256],
  ['sharp_left', 4],
  ['left', 8],
  ['slight_left', 16],
  ['merge_left', 512],
  ['straight', 2],
  ['merge_right', 1024],
  ['slight_right', 32],
  ['right', 64],
  ['sharp_right', 128],
];

/** Returns the legs of each route. */
export function parseRouteResponse(response: unknown, { locations }: PathQuery): PathLeg[][] {
  const mainRoute = response as ValhallaRoute;
  const viaPoints = locations
    .slice(1, -1)
    .filter(({ isPassThrough }) => isPassThrough)
    .map(({ position }) => position.point);
  return [mainRoute, ...(mainRoute.alternates ?? [])].map(({ trip }) =>
    trip.legs.map(({ shape, maneuvers }) => {
      const leg = {
        polyline: polylineCodec.decode(shape, SHAPE_PRECISION),
        maneuvers: maneuvers.map(parseManeuver),
      };
      return viaPoints.length > 0 ? removeViaPoints(leg, viaPoints) : leg;
    }),
  );
}

/** Valhalla inserts a point at each via location, so the shape would differ from its edges' shapes. */
function removeViaPoints(leg: PathLeg, viaPoints: Point[]): PathLeg {
  const polyline: Polyline = [];
  const newIndexes = leg.polyline.map((coordinate, index) => {
    const isEnd = index === 0 || index === leg.polyline.length - 1;
    const isVia = viaPoints.some(
      ({ lat, lng }) =>
        Math.abs(lat - coordinate[0]) <= VIA_TOLERANCE_DEG &&
        Math.abs(lng - coordinate[1]) <= VIA_TOLERANCE_DEG,
    );
    if (isEnd || !isVia) polyline.push(coordinate);
    return polyline.length - 1;
  });
  return {
    polyline,
    maneuvers: leg.maneuvers.map((maneuver) => ({
      ...maneuver,
      polylineIndex: newIndexes[maneuver.polylineIndex]!,
    })),
  };
}

function parseManeuver(maneuver: ValhallaManeuver): PathManeuver {
  const { bearing_before: beforeDeg, bearing_after: afterDeg, sign } = maneuver;
  return {
    type: MANEUVER_TYPES_BY_CODE[maneuver.type],
    polylineIndex: maneuver.begin_shape_index,
    durationS: maneuver.time,
    turnAngleDeg:
      beforeDeg === undefined || afterDeg === undefined ? 0 : getTurnAngleDeg(beforeDeg, afterDeg),
    streetNames: maneuver.begin_street_names ?? maneuver.street_names ?? [],
    lanes: parseLanes(maneuver),
    roundaboutExitNumber: maneuver.roundabout_exit_count,
    exitNumber: sign?.exit_number_elements?.[0]?.text,
    signDestinations: sign?.exit_toward_elements?.map(({ text }) => text),
  };
}

/** Lanes of which none follows the route would mislead the driver, so they are left out. */
function parseLanes(maneuver: ValhallaManeuver): Lane[] | undefined {
  const lanes = maneuver.lanes?.map(({ directions, active, valid }) => ({
    directions: parseLaneDirections(directions),
    activeDirection: parseLaneDirections(active ?? valid ?? 0)[0],
  }));
  return lanes?.some((lane) => lane.activeDirection) ? lanes : undefined;
}

function parseLaneDirections(mask: number): LaneDirection[] {
  return LANE_DIRECTION_MASKS.filter(([, bit]) => mask & bit).map(([direction]) => direction);
}
