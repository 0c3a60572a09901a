import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type GuidanceSheet = 'parking' | 'menu' | 'end';

const initialState: { openSheet?: GuidanceSheet } = {};

/** The open sheet is in the store because the map's layers depend on it too. */
export const guidanceSheetSlice = createSlice({
  name: 'guidanceSheet',
  initialState,
  reducers: {
    setGuidanceSheet(state, { payload }: PayloadAction<GuidanceSheet | undefined>) {
      state.openSheet = payload;
    },
  },
  selectors: { selectGuidanceSheet: ({ openSheet }) => openSheet },
});

export const { setGuidanceSheet } = guidanceSheetSlice.actions;
export const { selectGuidanceSheet } = guidanceSheetSlice.selectors;
