import type { Place, PlaceCategory, Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import type { SearchApi } from '@virage/mobile/src/ports/search-api.ts';

import { getPlanPoint, type PlanPosition } from '../../sample-map/town-plan.ts';

const PLACE_ROWS: [string, PlaceCategory, string, PlanPosition][] = [
  ['Pharmacie de la Liberté', 'pharmacy', 'Boulevard de la Liberté', [287, 437]],
  ['Station du Berry', 'fuel', 'Avenue du Berry', [17, -540]],
  ['Parking du Marché', 'parking', 'Rue du Marché', [160, 285]],
  ['Café de la République', 'food', 'Avenue de la République', [17, 150]],
  ['Hôtel de la Gare', 'hotel', 'Avenue de la Gare', [-100, -437]],
  ['Garage des Forges', 'car_service', 'Rue des Forges', [583, -330]],
];

const PLACES = PLACE_ROWS.map(([name, category, street, position]): Place => ({
  ...getPlanPoint(position),
  providerId: `fake-${category}`,
  name,
  category,
  address: `${street}, Belrive`,
  entrances: [],
}));

function findPlaces(
  position: Point,
  { category, query = '' }: { category?: string; query?: string } = {},
) {
  return PLACES.filter(
    (place) =>
      (category ?? place.category) === place.category &&
      place.name.toLowerCase().includes(query.toLowerCase()),
  )
    .map((place) => ({ ...place, distanceM: Math.round(getDistanceM(position, place)) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Answers from six fixed places, one in each category. */
export const fakeSearchApi: SearchApi = {
  searchPlaces: (request) => Promise.resolve(findPlaces(request, request)),
  getPlace: ({ providerId }) =>
    Promise.resolve(PLACES.find((place) => place.providerId === providerId) ?? PLACES[0]!),
  reverseGeocode: (request) => Promise.resolve(findPlaces(request)[0]!),
  findLocalPlaces: () => Promise.resolve(PLACES),
  findParkingSpots: (request) =>
    Promise.resolve(
      findPlaces(request, { category: 'parking' }).map((place) => ({
        ...place,
        placeId: place.providerId,
        kind: 'surface' as const,
      })),
    ),
  searchAlongRoute: (request) =>
    Promise.resolve(
      findPlaces(request.position, request).map((place) => ({ ...place, detourS: 120 })),
    ),
};
