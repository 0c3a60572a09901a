import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Favorite } from '@virage/contracts';

import { applyEdits, mergeSyncResult, type SyncedList } from './synced-list.ts';
import { applySyncResult, clearUserData, editRecords } from './user-data-actions.ts';

const FAVORITE_LIST: SyncedList<Favorite> = {
  collection: 'favorites',
  toItem: ({ collection, id, updatedAt, value }, userId) =>
    collection === 'favorites' && value ? { ...value, id, userId, updatedAt } : null,
  getTimestamp: ({ updatedAt }) => updatedAt,
};

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: [] as Favorite[],
  reducers: {
    restoreFavorites: (_state, { payload }: PayloadAction<Favorite[]>) => payload,
  },
  extraReducers: (builder) =>
    builder
      .addCase(editRecords, (state, { payload }) =>
        applyEdits(FAVORITE_LIST, current(state), payload),
      )
      .addCase(applySyncResult, (state, { payload }) =>
        mergeSyncResult(FAVORITE_LIST, current(state), payload),
      )
      .addCase(clearUserData, () => []),
  selectors: { selectFavorites: (favorites) => favorites },
});

export const { restoreFavorites } = favoritesSlice.actions;
export const { selectFavorites } = favoritesSlice.selectors;
