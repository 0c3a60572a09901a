import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { HISTORY_LIMITS, type RouteHistoryItem, type SearchHistoryItem } from '@virage/contracts';

import { applyEdits, mergeSyncResult, type SyncedList } from './synced-list.ts';
import { applySyncResult, clearUserData, editRecords } from './user-data-actions.ts';

interface HistoryState {
  searches: SearchHistoryItem[];
  routes: RouteHistoryItem[];
}

const initialState: HistoryState = { searches: [], routes: [] };

const SEARCH_LIST: SyncedList<SearchHistoryItem> = {
  collection: 'searches',
  limit: HISTORY_LIMITS.searches,
  toItem: ({ collection, id, updatedAt, value }) =>
    collection === 'searches' && value ? { ...value, id, createdAt: updatedAt } : null,
  getTimestamp: ({ createdAt }) => createdAt,
};

const ROUTE_LIST: SyncedList<RouteHistoryItem> = {
  collection: 'routes',
  limit: HISTORY_LIMITS.routes,
  toItem: ({ collection, id, updatedAt, value }) =>
    collection === 'routes' && value ? { ...value, id, updatedAt } : null,
  getTimestamp: ({ updatedAt }) => updatedAt,
};

/** Equal for two searches that opened the same place, or that submitted the same text. */
export function getSearchKey({
  query,
  target,
}: Pick<SearchHistoryItem, 'query' | 'target'>): string {
  if (!target) return `query:${query.toLowerCase()}`;
  return `place:${target.placeId ?? `${target.lat},${target.lng}`}`;
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    restoreHistory: (state, { payload }: PayloadAction<Partial<HistoryState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(editRecords, (state, { payload }) => {
        const { searches, routes } = current(state);
        return {
          searches: applyEdits(SEARCH_LIST, searches, payload),
          routes: applyEdits(ROUTE_LIST, routes, payload),
        };
      })
      .addCase(applySyncResult, (state, { payload }) => {
        const { searches, routes } = current(state);
        return {
          searches: mergeSyncResult(SEARCH_LIST, searches, payload),
          routes: mergeSyncResult(ROUTE_LIST, routes, payload),
        };
      })
      .addCase(clearUserData, () => initialState),
  selectors: {
    selectSearches: ({ searches }) => searches,
    /** Two devices that make the same search while apart create two items. This keeps the newer. */
    selectDistinctSearches: createSelector(
      ({ searches }: HistoryState) => searches,
      (searches) => {
        const keys = searches.map(getSearchKey);
        return searches.filter((_search, index) => keys.indexOf(keys[index]!) === index);
      },
    ),
    selectRouteHistory: ({ routes }) => routes,
  },
});

export const { restoreHistory } = historySlice.actions;
export const { selectSearches, selectDistinctSearches, selectRouteHistory } =
  historySlice.selectors;
