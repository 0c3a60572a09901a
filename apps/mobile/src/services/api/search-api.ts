import {
  alongRouteResponseSchema,
  formatBoundingBox,
  localPlacesResponseSchema,
  parkingSpotsResponseSchema,
  placeResponseSchema,
  placeSearchResponseSchema,
} from '@virage/contracts';
import type { z } from 'zod';

import type { SearchApi } from '../../ports/search-api.ts';
import type { Transport } from './transport.ts';

export function createSearchApi(transport: Transport): SearchApi {
  const getJson = <Body>(
    schema: z.ZodType<Body>,
    url: string,
    params: object,
    signal?: AbortSignal,
  ) => transport.fetchValidated(schema, { url, params, signal });

  return {
    searchPlaces: async (request, signal) =>
      (await getJson(placeSearchResponseSchema, '/places', request, signal)).places,
    async getPlace({ providerId, ...params }, signal) {
      const url = `/places/${encodeURIComponent(providerId)}`;
      return (await getJson(placeResponseSchema, url, params, signal)).place;
    },
    reverseGeocode: async (request, signal) =>
      (await getJson(placeResponseSchema, '/places/reverse', request, signal)).place,
    async findLocalPlaces({ bbox, language }, signal) {
      const params = { bbox: formatBoundingBox(bbox), language };
      return (await getJson(localPlacesResponseSchema, '/places/local', params, signal)).places;
    },
    findParkingSpots: async (request, signal) =>
      (await getJson(parkingSpotsResponseSchema, '/parking-spots', request, signal)).parkingSpots,
    async searchAlongRoute(data, signal) {
      const options = { method: 'POST', url: '/places/along-route', data, signal };
      return (await transport.fetchValidated(alongRouteResponseSchema, options)).places;
    },
  };
}
