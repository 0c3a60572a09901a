export {
  createDriveSnapshot,
  type DriveSnapshot,
  driveSnapshotSchema,
} from './drive/drive-snapshot.ts';
export { createParkingLoopRequest, createRouteRequest } from './drive/route-requests.ts';
export type {
  GuidanceEffect,
  GuidanceEvent,
  GuidanceInput,
  SpeakEffect,
} from './guidance-events.ts';
export { type GuidanceState, INITIAL_GUIDANCE_STATE, isGuiding } from './guidance-state.ts';
export type { PositionFix } from './position-fix.ts';
export type { VehiclePosition } from './positioning/positioning.ts';
export { KMH_PER_MPS } from './positioning/velocity.ts';
export type { Trip, TripSummary } from './trip.ts';
export { updateGuidanceState } from './update-guidance-state.ts';
export type { DrivingStatus } from './views/driving-status.ts';
export { getGuidanceView, type GuidanceView } from './views/guidance-view.ts';
export { getRouteProgress, type RouteProgress } from './views/route-progress.ts';
