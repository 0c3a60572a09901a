import {
  favoriteSchema,
  routeHistoryItemSchema,
  searchHistoryItemSchema,
  syncChangeSchema,
} from '@virage/contracts';
import { z } from 'zod';

import { restoreFavorites, selectFavorites } from '../../store/favorites-slice.ts';
import { restoreHistory, selectRouteHistory, selectSearches } from '../../store/history-slice.ts';
import { restoreSyncState, selectSyncState, type SyncState } from '../../store/sync-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import { persistState } from '../storage/persist-state.ts';
import { createValidItemsSchema } from '../storage/stored-value.ts';

const syncStateSchema: z.ZodType<SyncState> = z.object({
  link: z.object({ userId: z.string(), deviceId: z.uuid() }).optional(),
  cursor: z.int().optional().catch(undefined),
  lastSequence: z.int(),
  pendingChanges: createValidItemsSchema(syncChangeSchema),
  syncedAtMs: z.number().optional().catch(undefined),
});

export async function persistUserData(context: ServiceContext): Promise<void> {
  await Promise.all([
    persistState(context, {
      key: 'favorites',
      version: 1,
      schema: createValidItemsSchema(favoriteSchema),
      select: selectFavorites,
      restore: restoreFavorites,
    }),
    persistState(context, {
      key: 'search-history',
      version: 1,
      schema: createValidItemsSchema(searchHistoryItemSchema),
      select: selectSearches,
      restore: (searches) => restoreHistory({ searches }),
    }),
    persistState(context, {
      key: 'route-history',
      version: 1,
      schema: createValidItemsSchema(routeHistoryItemSchema),
      select: selectRouteHistory,
      restore: (routes) => restoreHistory({ routes }),
    }),
  ]);
  // Last, so that the cursor is written after the records that it covers.
  await persistState(context, {
    key: 'sync',
    version: 1,
    schema: syncStateSchema,
    select: selectSyncState,
    restore: restoreSyncState,
  });
}
