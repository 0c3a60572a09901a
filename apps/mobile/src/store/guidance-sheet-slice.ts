import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GridCategory } from '@virage/contracts';

export interface GuidanceSheetState {
  sheet?: 'parking' | 'menu' | 'end';
  /** The `menu` sheet shows the places of this category along the route. */
  category?: GridCategory;
}

const initialState: GuidanceSheetState = {};

/** The open sheet is in the store because the map's layers depend on it too. */
export const guidanceSheetSlice = createSlice({
  name: 'guidanceSheet',
  initialState,
  reducers: {
    setGuidanceSheet: (_state, { payload }: PayloadAction<GuidanceSheetState>) => payload,
  },
  selectors: { selectGuidanceSheet: (state) => state },
});

export const { setGuidanceSheet } = guidanceSheetSlice.actions;
export const { selectGuidanceSheet } = guidanceSheetSlice.selectors;
