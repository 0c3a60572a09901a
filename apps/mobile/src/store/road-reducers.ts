import { guidanceSheetSlice } from './guidance-sheet-slice.ts';
import { incidentsSlice } from './incidents-slice.ts';
import { trafficSlice } from './traffic-slice.ts';

export const roadReducers = {
  guidanceSheet: guidanceSheetSlice.reducer,
  incidents: incidentsSlice.reducer,
  traffic: trafficSlice.reducer,
};
