import type {
  AlongRouteRequest,
  AlongRouteResult,
  LanguageQuery,
  LocalPlacesQuery,
  ParkingSpot,
  ParkingSpotsQuery,
  Place,
  PlaceSearchQuery,
  ReverseGeocodeQuery,
  SearchResult,
} from '@virage/contracts';

export interface SearchApi {
  /** Returns the matches, nearest first. */
  searchPlaces(
    request: Omit<PlaceSearchQuery, 'limit'>,
    signal?: AbortSignal,
  ): Promise<SearchResult[]>;
  getPlace(request: LanguageQuery & { providerId: string }, signal?: AbortSignal): Promise<Place>;
  reverseGeocode(request: ReverseGeocodeQuery, signal?: AbortSignal): Promise<Place>;
  findLocalPlaces(request: LocalPlacesQuery, signal?: AbortSignal): Promise<Place[]>;
  findParkingSpots(request: ParkingSpotsQuery, signal?: AbortSignal): Promise<ParkingSpot[]>;
  searchAlongRoute(request: AlongRouteRequest, signal?: AbortSignal): Promise<AlongRouteResult[]>;
}
