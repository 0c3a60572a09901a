import { avoidOptionsSchema, namedTargetSchema, pointSchema } from '@virage/contracts';
import { z } from 'zod';

/** What the driver asked for. It outlives each route that serves it. */
export const tripSchema = avoidOptionsSchema.extend({
  id: z.string(),
  startedAtMs: z.number(),
  origin: pointSchema,
  destination: namedTargetSchema,
  /** The stops not yet reached, in order. */
  stops: z.array(namedTargetSchema),
  /** While it is set, routes lead here and not to `destination`. */
  parkingTarget: namedTargetSchema.optional(),
  rejectedParkingIds: z.array(z.string()),
  /** The edges of this trip's parking loops. */
  parkingLoopEdgeIds: z.array(z.number()),
});
export type Trip = z.infer<typeof tripSchema>;

export function rejectParkingTarget(trip: Trip): Trip {
  const placeId = trip.parkingTarget?.placeId;
  if (!placeId || trip.rejectedParkingIds.includes(placeId)) return trip;
  return { ...trip, rejectedParkingIds: [...trip.rejectedParkingIds, placeId] };
}

export interface TripSummary extends Pick<Trip, 'id' | 'origin' | 'destination' | 'startedAtMs'> {
  /** As driven, not as planned. */
  distanceM: number;
  durationS: number;
  completed: boolean;
}

export function summarizeTrip(
  { trip, drivenDistanceM }: { trip: Trip; drivenDistanceM: number },
  endedAtMs: number,
  hasArrived: boolean,
): TripSummary {
  const { id, origin, destination, startedAtMs } = trip;
  // A driver who looks for parking has reached the destination, and ends the drive at any spot.
  const isParking = trip.parkingTarget !== undefined || trip.parkingLoopEdgeIds.length > 0;
  return {
    id,
    origin,
    destination,
    startedAtMs,
    distanceM: Math.round(drivenDistanceM),
    durationS: Math.max(0, Math.round((endedAtMs - startedAtMs) / 1000)),
    completed: hasArrived || isParking,
  };
}
