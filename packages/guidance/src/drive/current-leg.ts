import type { Drive } from '../guidance-state.ts';
import { getStepOffsetM } from '../route/measured-route.ts';

/** Returns the part of the route from the last stop reached to the next stop or the destination. */
export function getCurrentLeg({ path, trip }: Drive) {
  const reachedStopCount = path.waypointStepIndexes.length - trip.stops.length;
  const startStepIndex = path.waypointStepIndexes[reachedStopCount - 1] ?? 0;
  const endStepIndex = path.waypointStepIndexes[reachedStopCount] ?? path.route.steps.length - 1;
  return {
    startStepIndex,
    endStepIndex,
    startOffsetM: getStepOffsetM(path, startStepIndex),
    endOffsetM: getStepOffsetM(path, endStepIndex),
  };
}
