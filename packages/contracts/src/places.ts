import { z } from 'zod';

import {
  boundingBoxParameterSchema,
  numberParameterSchema,
  pointQuerySchema,
  pointSchema,
} from './geometry.ts';
import { SEARCH_QUERY_MAX_LENGTH } from './limits.ts';
import { languageSchema, timestampSchema } from './locale.ts';

export const SEARCH_DEFAULT_RESULT_COUNT = 20;
const SEARCH_MAX_RESULT_COUNT = 100;

/** The app draws local places from this zoom level on. */
export const LOCAL_PLACES_MIN_ZOOM = 16;
export const LOCAL_PLACES_MAX_SPAN_DEG = 0.1;

export const GRID_CATEGORIES = [
  'fuel',
  'parking',
  'food',
  'hotel',
  'car_service',
  'pharmacy',
] as const;
export const gridCategorySchema = z.enum(GRID_CATEGORIES);
export type GridCategory = z.infer<typeof gridCategorySchema>;

/** The categories of businesses and other points of interest. Each can be searched for. */
const POI_CATEGORIES = [
  ...GRID_CATEGORIES,
  'charging_station',
  'supermarket',
  'shop',
  'bank',
  'health',
  'education',
  'police',
  'post_office',
  'toilets',
  'worship',
  'attraction',
  'leisure',
  'park',
  'office',
  'airport',
  'station',
  'other',
] as const;
export const poiCategorySchema = z.enum(POI_CATEGORIES);
export type PoiCategory = z.infer<typeof poiCategorySchema>;

export const PLACE_CATEGORIES = [
  ...POI_CATEGORIES,
  'address',
  'street',
  'district',
  'settlement',
  'coordinates',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const entranceSchema = pointSchema.extend({
  /** Stable across map imports. */
  id: z.string(),
  /** The entrance's number or name, such as `3`. */
  label: z.string().optional(),
});
export type Entrance = z.infer<typeof entranceSchema>;

/** 0 is Monday. */
const weekdayIndexSchema = z.int().min(0).max(6);

/** All days and times are in the place's time zone. A minute counts from midnight. */
export const openingHoursSchema = z.object({
  isOpen: z.boolean(),
  todayIndex: weekdayIndexSchema,
  /** When `isOpen` changes. Absent if it does not within a week. */
  nextChange: z
    .object({ at: timestampSchema, weekdayIndex: weekdayIndexSchema, minute: z.int() })
    .optional(),
  /**
   * The open intervals of the seven days that start today, ordered from Monday. A whole day is
   * 0 to 1440, and `toMinute` exceeds 1440 where the place closes after midnight.
   */
  week: z.array(z.array(z.object({ fromMinute: z.int(), toMinute: z.int() }))).length(7),
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export const placeSchema = pointSchema.extend({
  /** Derived from the OpenStreetMap id, and therefore stable across map imports. */
  providerId: z.string(),
  /** Never empty: an unnamed place has the name of its category. */
  name: z.string(),
  address: z.string(),
  /** A category that only a newer server knows is read as `other`. */
  category: z.enum(PLACE_CATEGORIES).catch('other'),
  /** The opening hours as written on the map. */
  hours: z.string().optional(),
  /** Sent with one place only, not in lists, and only if `hours` is well-formed. */
  openingHours: openingHoursSchema.optional(),
  entrances: z.array(entranceSchema),
  /** From reverse geocoding: the point is inside this place's building, so a route should target the place. */
  containsPoint: z.boolean().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const searchResultSchema = placeSchema.extend({
  distanceM: z.int(),
  /** The map lacks the house number in the query, and this is its street. */
  isApproximate: z.boolean().optional(),
  /**
   * The query names it exactly, and it is a settlement, an airport, a station or the only such
   * place nearby. The app offers it above the list.
   */
  isFeatured: z.boolean().optional(),
  /** The entrance that the query names. */
  selectedEntranceId: z.string().optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

/** Without `language`, names are the local ones. */
export const languageQuerySchema = z.object({ language: languageSchema.optional() });
export type LanguageQuery = z.output<typeof languageQuerySchema>;

/** `GET /places`. With both `query` and `category`, the results match both. */
export const placeSearchQuerySchema = pointQuerySchema
  .extend({
    ...languageQuerySchema.shape,
    query: z
      .string()
      .refine(
        (text) => [...text].length <= SEARCH_QUERY_MAX_LENGTH,
        `expected at most ${SEARCH_QUERY_MAX_LENGTH} characters`,
      )
      .optional(),
    category: poiCategorySchema.optional(),
    limit: numberParameterSchema
      .pipe(z.int().min(1).max(SEARCH_MAX_RESULT_COUNT))
      .default(SEARCH_DEFAULT_RESULT_COUNT),
  })
  .refine(({ query, category }) => query !== undefined || category !== undefined, {
    message: 'expected query or category',
  });
export type PlaceSearchQuery = z.output<typeof placeSearchQuerySchema>;

/** Nearest first. */
export const placeSearchResponseSchema = z.object({ places: z.array(searchResultSchema) });
export type PlaceSearchResponse = z.infer<typeof placeSearchResponseSchema>;

/** `GET /places/reverse`. With nothing nearby, the place has the category `coordinates`. */
export const reverseGeocodeQuerySchema = pointQuerySchema.extend(languageQuerySchema.shape);
export type ReverseGeocodeQuery = z.output<typeof reverseGeocodeQuerySchema>;

/** The response of `GET /places/reverse` and `GET /places/:providerId`. */
export const placeResponseSchema = z.object({ place: placeSchema });
export type PlaceResponse = z.infer<typeof placeResponseSchema>;

/** A `bbox` parameter that spans at most `maxSpanDeg` in each direction. */
export function createViewportParameterSchema(maxSpanDeg: number) {
  return boundingBoxParameterSchema.refine(
    ({ west, south, east, north }) => east - west <= maxSpanDeg && north - south <= maxSpanDeg,
    `expected a span of at most ${maxSpanDeg} degrees`,
  );
}

/** `GET /places/local`. */
export const localPlacesQuerySchema = languageQuerySchema.extend({
  bbox: createViewportParameterSchema(LOCAL_PLACES_MAX_SPAN_DEG),
});
export type LocalPlacesQuery = z.output<typeof localPlacesQuerySchema>;

/** Thinned to a few dozen places that are spread over the viewport. */
export const localPlacesResponseSchema = z.object({ places: z.array(placeSchema) });
export type LocalPlacesResponse = z.infer<typeof localPlacesResponseSchema>;
