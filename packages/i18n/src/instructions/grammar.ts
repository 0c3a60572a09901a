import type {
  AnnouncedStatus,
  AnnouncedZoneKind,
  ArrivalSide,
  ArrivalTarget,
  IncidentType,
  ManeuverType,
} from '@virage/contracts';

import type { DistanceUnit, RoundedDistance } from './units.ts';

export type DrivingManeuver = Exclude<ManeuverType, 'waypoint' | 'arrive'>;

export interface RoadLabel {
  text: string;
  /** `text` is a road number, such as `N 136`, and not a name. */
  isNumber: boolean;
}

export interface Arrival {
  target: ArrivalTarget | 'stop';
  side: ArrivalSide;
  entranceLabel?: string;
}

/**
 * The words and sentence rules of one language. A clause starts in lower case and has no final
 * punctuation, so that clauses can be joined.
 */
export interface Grammar {
  decimalSeparator: string;
  unitSymbols: Record<DistanceUnit, string>;
  maneuvers: Record<DrivingManeuver, string>;
  incidents: Record<IncidentType, string>;
  zones: Record<AnnouncedZoneKind, string>;
  statuses: Record<AnnouncedStatus, string>;
  arrivals: Record<Arrival['target'], string>;
  /** For a target straight ahead that is not yet reached. */
  upcomingArrivals: Record<Arrival['target'], string>;
  slowDown: string;
  /**
   * Rewrites a name from the map so that this language's voice reads it correctly. `note` is what
   * the map has in brackets after the name.
   */
  formatSpokenName(name: string, note?: string): string;
  formatSpokenDistance(distance: RoundedDistance): string;
  formatRoundabout(exitNumber: number): string;
  /** "At the roundabout, turn left", for one whose exits cannot be counted. */
  formatRoundaboutTurn(turn: string): string;
  formatExitLabel(exitNumber: string): string;
  formatNumberedExit(exitNumber: string, side: 'left' | 'right'): string;
  addRoad(clause: string, road: RoadLabel, maneuver: DrivingManeuver): string;
  addSignDestinations(clause: string, destinations: string[]): string;
  addDistance(clause: string, distance: string): string;
  /** "Then turn left". `isRepeated` says that the clause before it names the same manoeuvre. */
  formatFollowingClause(clause: string, isRepeated: boolean): string;
  formatStretchLength(distance: string): string;
  /** "Entrance 2 is on your right". */
  formatArrivalSide(arrival: Arrival & { target: 'destination' | 'stop' | 'parking' }): string;
  formatIncident(incident: string, distance: string): string;
  formatSpeedLimit(speedLimit: number): string;
}
