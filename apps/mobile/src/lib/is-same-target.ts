import type { RouteTarget } from '@virage/contracts';

/** Compares places by their id, and dropped pins by their position. */
export function isSameTarget(first: RouteTarget, second: RouteTarget): boolean {
  return first.placeId && second.placeId
    ? first.placeId === second.placeId
    : first.lat === second.lat && first.lng === second.lng;
}
