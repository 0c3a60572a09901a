import { guidanceSlice } from './guidance-slice.ts';
import { locationSlice } from './location-slice.ts';

export const guidanceReducers = {
  guidance: guidanceSlice.reducer,
  location: locationSlice.reducer,
};
