import type { NamedTarget, Place, RouteTarget } from '@virage/contracts';

/** What the Place card shows. A dropped pin has only its coordinates. */
export interface PlaceSelection extends RouteTarget {
  name?: string;
  address?: string;
  /** What the list or pin already knew, shown until the details arrive. */
  place?: Place;
  /** The map lacks the house number that was searched for, and this is its street. */
  isApproximate?: boolean;
}

export interface TripPlan {
  /** Absent when the trip starts at the driver's position. */
  origin?: NamedTarget;
  stops: NamedTarget[];
  destination: NamedTarget;
}
