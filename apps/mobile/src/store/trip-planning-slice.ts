import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_WAYPOINT_COUNT, type NamedTarget } from '@virage/contracts';

import type { CategorySearch, PlaceSelection, RouteChoice, TripPlan } from '../lib/trip-plan.ts';

/** The Map shows the last of these that is set, and closing it uncovers the one before. */
interface TripPlanningState {
  categorySearch?: CategorySearch;
  selection?: PlaceSelection;
  plan?: TripPlan;
}

const initialState: TripPlanningState = {};

export const tripPlanningSlice = createSlice({
  name: 'tripPlanning',
  initialState,
  reducers: {
    openCategory: (_state, { payload }: PayloadAction<CategorySearch>) => ({
      categorySearch: payload,
    }),
    openPlace: ({ categorySearch }, { payload }: PayloadAction<PlaceSelection>) => ({
      categorySearch,
      selection: payload,
    }),
    closePlace(state) {
      delete state.selection;
    },
    chooseEntrance({ selection }, { payload }: PayloadAction<string | undefined>) {
      if (selection) selection.entranceId = payload;
    },
    openPlan(state, { payload }: PayloadAction<NamedTarget>) {
      state.plan = { stops: [], destination: payload };
    },
    closePlan(state) {
      delete state.plan;
    },
    chooseRoute({ plan }, { payload }: PayloadAction<RouteChoice>) {
      if (plan) plan.routeChoice = payload;
    },
    setPlanOrigin({ plan }, { payload }: PayloadAction<NamedTarget | undefined>) {
      if (plan) plan.origin = payload;
    },
    addPlanStop({ plan }, { payload }: PayloadAction<NamedTarget>) {
      if (plan && plan.stops.length < MAX_WAYPOINT_COUNT) plan.stops.push(payload);
    },
    removePlanStop({ plan }, { payload: index }: PayloadAction<number>) {
      plan?.stops.splice(index, 1);
    },
    /** Swaps a stop with the target after it, which for the last stop is the destination. */
    postponePlanStop({ plan }, { payload: index }: PayloadAction<number>) {
      const stop = plan?.stops[index];
      if (!plan || !stop) return;
      plan.stops[index] = plan.stops[index + 1] ?? plan.destination;
      if (index + 1 < plan.stops.length) plan.stops[index + 1] = stop;
      else plan.destination = stop;
    },
    resetTripPlanning: () => initialState,
  },
});
