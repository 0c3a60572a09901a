import { combineReducers, configureStore, type Middleware } from '@reduxjs/toolkit';

import { accountReducers } from './account-reducers.ts';
import { guidanceReducers } from './guidance-reducers.ts';
import { mapSlice } from './map-slice.ts';
import { roadReducers } from './road-reducers.ts';
import { settingsSlice } from './settings-slice.ts';
import { toastSlice } from './toast-slice.ts';
import { tripPlanningSlice } from './trip-planning-slice.ts';

const reducer = combineReducers({
  map: mapSlice.reducer,
  settings: settingsSlice.reducer,
  toast: toastSlice.reducer,
  tripPlanning: tripPlanningSlice.reducer,
  ...accountReducers,
  ...guidanceReducers,
  ...roadReducers,
});

export function createStore(listenerMiddleware: Middleware) {
  return configureStore({
    reducer,
    // The two checks walk the whole state on every action, and a route can hold 100,000 points.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).prepend(
        listenerMiddleware,
      ),
  });
}

export type AppState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
