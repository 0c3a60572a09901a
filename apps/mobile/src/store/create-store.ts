import { combineSlices, configureStore, type Middleware } from '@reduxjs/toolkit';

import { authSessionSlice } from './auth-session-slice.ts';
import { chatSlice } from './chat-slice.ts';
import { favoritesSlice } from './favorites-slice.ts';
import { guidanceSlice } from './guidance-slice.ts';
import { guidanceSheetSlice } from './guidance-sheet-slice.ts';
import { historySlice } from './history-slice.ts';
import { incidentsSlice } from './incidents-slice.ts';
import { locationSlice } from './location-slice.ts';
import { mapSlice } from './map-slice.ts';
import { settingsSlice } from './settings-slice.ts';
import { syncSlice } from './sync-slice.ts';
import { toastSlice } from './toast-slice.ts';
import { trafficSlice } from './traffic-slice.ts';
import { tripPlanningSlice } from './trip-planning-slice.ts';

const reducer = combineSlices(
  authSessionSlice,
  chatSlice,
  favoritesSlice,
  guidanceSlice,
  guidanceSheetSlice,
  historySlice,
  incidentsSlice,
  locationSlice,
  mapSlice,
  settingsSlice,
  syncSlice,
  toastSlice,
  trafficSlice,
  tripPlanningSlice,
);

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
