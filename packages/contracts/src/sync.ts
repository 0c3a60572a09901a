import { z } from 'zod';

import { pointSchema } from './geometry.ts';
import { ROUTE_HISTORY_LIMIT, SEARCH_HISTORY_LIMIT } from './limits.ts';
import { timestampSchema } from './locale.ts';
import { stopAtFirstInvalidItem } from './long-array.ts';
import { routeTargetSchema } from './route-requests.ts';
import { settingsSchema } from './settings.ts';

export const STORED_TEXT_MAX_LENGTH = 255;
export const MAX_SYNC_CHANGE_COUNT = 400;

export const HISTORY_LIMITS = { searches: SEARCH_HISTORY_LIMIT, routes: ROUTE_HISTORY_LIMIT };
export const historyCollectionSchema = z.enum(['searches', 'routes']);
export type HistoryCollection = z.infer<typeof historyCollectionSchema>;

/** Every device saves Home, and Work, under the same id, so the later one replaces the earlier. */
export const FAVORITE_ID_BY_KIND = {
  home: '00000000-0000-4000-8000-00000000f001',
  work: '00000000-0000-4000-8000-00000000f002',
} as const;

const storedTextSchema = z.string().max(STORED_TEXT_MAX_LENGTH);
const storedTargetSchema = routeTargetSchema.extend({
  name: storedTextSchema,
  address: storedTextSchema.optional(),
});

const favoriteKindSchema = z.enum(['home', 'work', 'custom']);
export type FavoriteKind = z.infer<typeof favoriteKindSchema>;

const favoriteValueSchema = storedTargetSchema.extend({ kind: favoriteKindSchema });
export const favoriteSchema = favoriteValueSchema.extend({
  id: z.uuid(),
  /** The account that it has synced with. */
  userId: z.string().optional(),
  updatedAt: timestampSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;

const searchValueSchema = z.object({
  query: storedTextSchema,
  placeId: routeTargetSchema.shape.placeId,
  /** The result that was opened. A submitted query has none. */
  target: storedTargetSchema.optional(),
});
export const searchHistoryItemSchema = searchValueSchema.extend({
  id: z.uuid(),
  createdAt: timestampSchema,
});
export type SearchHistoryItem = z.infer<typeof searchHistoryItemSchema>;

const routeValueSchema = z.object({
  /** `name` is empty where the address was not available. */
  origin: pointSchema.extend({ name: storedTextSchema }),
  destination: storedTargetSchema,
  distanceM: z.int().nonnegative(),
  durationS: z.int().nonnegative(),
  startedAt: timestampSchema,
  completed: z.boolean(),
});
export const routeHistoryItemSchema = routeValueSchema.extend({
  id: z.uuid(),
  updatedAt: timestampSchema,
});
export type RouteHistoryItem = z.infer<typeof routeHistoryItemSchema>;

/** A null `value` records a deletion. */
function createRecordSchema<Collection extends string, Value extends z.ZodType>(
  collection: Collection,
  valueSchema: Value,
) {
  return z.object({
    collection: z.literal(collection),
    id: z.uuid(),
    updatedAt: timestampSchema,
    value: valueSchema.nullable(),
  });
}

export const syncRecordSchema = z.discriminatedUnion('collection', [
  createRecordSchema('favorites', favoriteValueSchema).refine(
    ({ id, value }) => !value || value.kind === 'custom' || id === FAVORITE_ID_BY_KIND[value.kind],
    'expected the fixed id of this favorite kind',
  ),
  createRecordSchema('searches', searchValueSchema),
  createRecordSchema('routes', routeValueSchema),
  // One record a setting, so that two devices can change different settings at the same time.
  z
    .object({
      collection: z.literal('settings'),
      id: settingsSchema.keyof(),
      updatedAt: timestampSchema,
      value: settingsSchema.partial(),
    })
    .refine(
      ({ id, value }) => Object.keys(value).join() === id,
      'expected a value with only the setting that id names',
    ),
  // Deletes every older item of a history, also one that the clearing device never received.
  z.object({
    collection: z.literal('historyClears'),
    id: historyCollectionSchema,
    updatedAt: timestampSchema,
    value: z.null(),
  }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type SyncCollection = SyncRecord['collection'];

export function getRecordKey({ collection, id }: { collection: string; id: string }): string {
  return `${collection}/${id}`;
}

/** `sequence` grows with each change of a device. The server applies each one once. */
export const syncChangeSchema = z.object({
  sequence: z.int().positive(),
  record: syncRecordSchema,
});
export type SyncChange = z.infer<typeof syncChangeSchema>;

export const syncRequestSchema = z.object({
  deviceId: z.uuid(),
  /** The device's clock as it sends the request, which tells the server how wrong that clock is. */
  sentAt: timestampSchema,
  /** From the previous response. Without it, the response is a snapshot. */
  cursor: z.int().nonnegative().optional(),
  changes: stopAtFirstInvalidItem(z.array(syncChangeSchema).max(MAX_SYNC_CHANGE_COUNT)),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncResponseSchema = z.object({
  cursor: z.int(),
  /** `records` then holds every record of the account, and replaces the device's. */
  isSnapshot: z.boolean(),
  records: z.array(syncRecordSchema),
  /** The account's favorites and history items. A device with another count asks for a snapshot. */
  itemCount: z.int(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
