import { z } from 'zod';

import { pointSchema } from './geometry.ts';
import { languageSchema } from './locale.ts';

export const MANEUVER_TYPES = [
  'depart',
  'continue',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'uturn',
  'keep_left',
  'keep_straight',
  'keep_right',
  'ramp_left',
  'ramp_right',
  'exit_left',
  'exit_right',
  'merge',
  'roundabout',
  'roundabout_exit',
  'ferry',
  'ferry_exit',
  'waypoint',
  'arrive',
] as const;
export const maneuverTypeSchema = z.enum(MANEUVER_TYPES);
export type ManeuverType = z.infer<typeof maneuverTypeSchema>;

export const LANE_DIRECTIONS = [
  'uturn',
  'sharp_left',
  'left',
  'slight_left',
  'merge_left',
  'straight',
  'merge_right',
  'slight_right',
  'right',
  'sharp_right',
] as const;
export const laneDirectionSchema = z.enum(LANE_DIRECTIONS);
export type LaneDirection = z.infer<typeof laneDirectionSchema>;

export const laneSchema = z.object({
  directions: z.array(laneDirectionSchema),
  /** The direction that follows the route. Absent on a lane that leaves the route. */
  activeDirection: laneDirectionSchema.optional(),
});
export type Lane = z.infer<typeof laneSchema>;

export const arrivalSideSchema = z.enum(['left', 'right', 'ahead']);
export type ArrivalSide = z.infer<typeof arrivalSideSchema>;

export const roadNameSchema = z.object({
  /** The local name, as on the street sign. */
  name: z.string().optional(),
  /** Names in the app's languages, where the map has one that differs from `name`. */
  localizedNames: z.partialRecord(languageSchema, z.string()).optional(),
  /** Road numbers, such as `N 136`. */
  numbers: z.array(z.string()).optional(),
});
export type RoadName = z.infer<typeof roadNameSchema>;

/** A manoeuvre at `lat` and `lng`, and the stretch that follows it up to the next manoeuvre. */
export const stepSchema = pointSchema.extend({
  /** In the language of the request. The app formats its own text from the other fields. */
  instruction: z.string(),
  maneuver: maneuverTypeSchema,
  distanceM: z.int(),
  durationS: z.int(),
  /** Index of the manoeuvre's point in the route's polyline. */
  polylineIndex: z.int(),
  /** The road after the manoeuvre. For `roundabout`, the road after the exit. */
  road: roadNameSchema,
  /** Change of direction, positive to the right. For `roundabout`, from the entry to the exit. */
  turnAngleDeg: z.number(),
  /** The stretch after the manoeuvre is a motorway or a similar grade-separated road. */
  isMotorway: z.boolean(),
  /** The lanes before the manoeuvre, from left to right. */
  lanes: z.array(laneSchema).optional(),
  /** `lanes` as text, with `*` after each active direction: `left|straight|straight;right*`. */
  lane: z.string().optional(),
  roundaboutExitNumber: z.int().optional(),
  /** The number of a motorway exit, such as `7a`. */
  exitNumber: z.string().optional(),
  /** The destinations on the sign. */
  signDestinations: z.array(z.string()).optional(),
  /** How far before a turn or an exit lies another road on the same side, if one is near. */
  sideRoadDistanceM: z.int().optional(),
  /** For `waypoint` and `arrive`. */
  arrivalSide: arrivalSideSchema.optional(),
});
export type Step = z.infer<typeof stepSchema>;
