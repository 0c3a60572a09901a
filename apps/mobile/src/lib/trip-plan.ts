import type {
  GridCategory,
  NamedTarget,
  Place,
  Point,
  Route,
  RouteTarget,
  SearchResult,
} from '@virage/contracts';

export interface CategorySearch {
  category: GridCategory;
  center: Point;
}

/** What the Place card shows. A dropped pin has only its coordinates. */
export interface PlaceSelection extends RouteTarget {
  name?: string;
  address?: string;
  /** What the list or pin already knew, shown until the details arrive. */
  place?: Place;
  /** The map lacks the house number that was searched for, and this is its street. */
  isApproximate?: boolean;
}

/** Identifies the driver's choice of route also after the routes are renewed and their ids change. */
export interface RouteChoice {
  routeId: string;
  /** An edge that none of the other routes had. */
  distinctEdgeId?: number;
}

export interface TripPlan {
  /** Absent when the trip starts at the driver's position. */
  origin?: NamedTarget;
  stops: NamedTarget[];
  destination: NamedTarget;
  routeChoice?: RouteChoice;
}

type ListedPlace = Place & Partial<SearchResult>;

export function toNamedTarget(place: ListedPlace): NamedTarget {
  const { lat, lng, name, address, category, providerId, selectedEntranceId } = place;
  // Typed coordinates are no place on the map.
  const placeId = category === 'coordinates' ? undefined : providerId;
  return { lat, lng, name, address, placeId, entranceId: selectedEntranceId };
}

export function toPlaceSelection(place: ListedPlace): PlaceSelection {
  return { ...toNamedTarget(place), place, isApproximate: place.isApproximate };
}

export function createRouteChoice(route: Route, routes: Route[]): RouteChoice {
  const otherEdgeIds = new Set(routes.flatMap((other) => (other === route ? [] : other.edges.ids)));
  const distinctEdgeIds = route.edges.ids.filter((id) => !otherEdgeIds.has(id));
  return { routeId: route.id, distinctEdgeId: distinctEdgeIds[distinctEdgeIds.length >> 1] };
}

/** Falls back to the recommended route. */
export function findChosenRoute(routes: Route[], choice?: RouteChoice): Route | undefined {
  const edgeId = choice?.distinctEdgeId;
  return (
    routes.find(({ id }) => id === choice?.routeId) ??
    routes.find(({ edges }) => edgeId !== undefined && edges.ids.includes(edgeId)) ??
    routes[0]
  );
}
