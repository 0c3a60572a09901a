import { z } from 'zod';

import type { DriveState } from '../guidance-state.ts';
import { tripSchema } from '../trip.ts';
import { declinedRouteSchema } from './declined-routes.ts';

/** With its route, all that is needed to resume a drive in a new process. */
export const driveSnapshotSchema = z.object({
  trip: tripSchema,
  routeId: z.string(),
  offsetM: z.number(),
  drivenDistanceM: z.number(),
  warnedIncidentIds: z.array(z.string()),
  declinedRoutes: z.array(declinedRouteSchema),
  savedAtMs: z.number(),
});
export type DriveSnapshot = z.infer<typeof driveSnapshotSchema>;

export function createDriveSnapshot({
  drive,
  incidentWarnings,
  timeMs,
}: DriveState): DriveSnapshot {
  return {
    trip: drive.trip,
    routeId: drive.path.route.id,
    offsetM: drive.tracking.offsetM,
    drivenDistanceM: drive.drivenDistanceM,
    warnedIncidentIds: incidentWarnings.warnedIds,
    declinedRoutes: drive.declinedRoutes,
    savedAtMs: timeMs,
  };
}
