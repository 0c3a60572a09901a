import type { DangerZoneKind } from './danger-zones.ts';
import type { IncidentType } from './incidents.ts';
import type { RoadName, Step } from './route-steps.ts';

/** The fields of a step from which its text is written. */
export type InstructionStep = Pick<
  Step,
  'maneuver' | 'road' | 'roundaboutExitNumber' | 'exitNumber' | 'signDestinations' | 'arrivalSide'
> &
  Partial<Pick<Step, 'turnAngleDeg'>>;

/** What is at the end of a route. */
export type ArrivalTarget = 'destination' | 'parking' | 'parking_loop_end';

export interface ArrivalDetails {
  /** Defaults to `destination`. */
  arrivalTarget?: ArrivalTarget;
  entranceLabel?: string;
}

export interface ManeuverAnnouncement extends ArrivalDetails {
  kind: 'maneuver';
  step: InstructionStep;
  /** Absent when the manoeuvre is due now. */
  distanceM?: number;
  /** Leaves out the road and the signs, which were named before or would take too long. */
  isBrief?: boolean;
  /** The last prompt before the manoeuvre, which cannot wait for a warning to end. */
  isUrgent?: boolean;
  /** A manoeuvre that comes too soon after `step` for an advance prompt of its own. */
  followingStep?: InstructionStep;
  /** From `step` to `followingStep`, where "then" alone would point at an earlier junction. */
  followingDistanceM?: number;
}

export type AnnouncedZoneKind = DangerZoneKind | 'concealed';

export type AnnouncedStatus =
  | 'join_route'
  | 'rerouting'
  | 'off_route'
  | 'faster_route'
  | 'closure_ahead'
  | 'closure_avoided'
  | 'turn_around'
  | 'parking_loop';

/** What the guidance engine says, independent of language and units. */
export type Announcement =
  | ManeuverAnnouncement
  /** `road` is the one under the car, whose name may change within `distanceM`. */
  | { kind: 'follow_road'; road: RoadName; distanceM: number }
  | { kind: 'incident'; incidentType: IncidentType; distanceM: number }
  | { kind: 'danger_zone'; zoneKind: AnnouncedZoneKind; speedLimitKmh?: number }
  | { kind: 'speed_alert'; zoneKind?: AnnouncedZoneKind; speedLimitKmh?: number }
  | { kind: 'status'; status: AnnouncedStatus };
