import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GuidanceView, Trip } from '@virage/guidance';

type SessionState = 'idle' | 'previewing' | 'guiding' | 'rerouting' | 'arrived' | 'ended';

interface GuidanceSession {
  state: SessionState;
  routeId?: string;
  offRouteSince?: string;
}

export type GuidanceNotice =
  'voice_missing' | 'background_paused' | 'faster_route' | 'reroute_failed' | 'closure_ahead';

interface GuidanceSliceState {
  view: GuidanceView;
  isPreviewing: boolean;
  /** A drive has ended, and no route has been previewed since. */
  hasEnded: boolean;
  /** The trip that was under way when the app was killed. */
  resumableTrip?: Trip;
  isResumeOfferDismissed: boolean;
  notices: GuidanceNotice[];
  isBackgroundOfferAnswered: boolean;
}

const initialState: GuidanceSliceState = {
  view: { isFreeDriving: false },
  isPreviewing: false,
  hasEnded: false,
  isResumeOfferDismissed: false,
  notices: [],
  isBackgroundOfferAnswered: false,
};

function getSessionState({ view, isPreviewing, hasEnded }: GuidanceSliceState): SessionState {
  if (view.phase) return view.phase;
  if (isPreviewing) return 'previewing';
  return hasEnded ? 'ended' : 'idle';
}

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    setGuidanceView: {
      // Immer does not descend into a frozen object, and a route can hold 100,000 points.
      prepare: (view: GuidanceView) => ({ payload: Object.freeze(view) }),
      reducer(state, { payload }: PayloadAction<GuidanceView>) {
        if (state.view.phase && !payload.phase) {
          state.hasEnded = true;
          state.notices = [];
        }
        state.view = payload;
      },
    },
    setPreviewing(state, { payload }: PayloadAction<boolean>) {
      state.isPreviewing = payload;
      if (payload) state.hasEnded = false;
    },
    setResumableTrip(state, { payload }: PayloadAction<Trip | undefined>) {
      state.resumableTrip = payload;
    },
    setResumeOfferDismissed(state, { payload }: PayloadAction<boolean>) {
      state.isResumeOfferDismissed = payload;
    },
    addGuidanceNotice(state, { payload }: PayloadAction<GuidanceNotice>) {
      if (!state.notices.includes(payload)) state.notices.push(payload);
    },
    removeGuidanceNotice(state, { payload }: PayloadAction<GuidanceNotice>) {
      const index = state.notices.indexOf(payload);
      if (index >= 0) state.notices.splice(index, 1);
    },
    setBackgroundOfferAnswered(state, { payload }: PayloadAction<boolean>) {
      state.isBackgroundOfferAnswered = payload;
    },
  },
  selectors: {
    selectSessionState: getSessionState,
    selectGuidanceSession: createSelector(
      [
        getSessionState,
        ({ view }: GuidanceSliceState) => view.route?.id,
        ({ view }: GuidanceSliceState) => view.offRouteSinceMs,
      ],
      (state, routeId, offRouteSinceMs): GuidanceSession => ({
        state,
        routeId,
        offRouteSince: offRouteSinceMs ? new Date(offRouteSinceMs).toISOString() : undefined,
      }),
    ),
    selectIsGuidanceOpen: ({ view }) => view.phase !== undefined,
    selectActiveRoute: ({ view }) => view.route,
    selectTrip: ({ view }) => view.trip,
    selectRouteProgress: ({ view }) => view.progress,
    selectDrivingStatus: ({ view }) => view.status,
    selectIsFreeDriving: ({ view }) => view.isFreeDriving,
    selectTripSummary: ({ view }) => view.tripSummary,
    selectResumableTrip: ({ resumableTrip }) => resumableTrip,
    selectIsResumeOfferDismissed: ({ isResumeOfferDismissed }) => isResumeOfferDismissed,
    selectGuidanceNotices: ({ notices }) => notices,
    selectIsBackgroundOfferAnswered: ({ isBackgroundOfferAnswered }) => isBackgroundOfferAnswered,
  },
});

export const {
  setGuidanceView,
  setPreviewing,
  setResumableTrip,
  setResumeOfferDismissed,
  addGuidanceNotice,
  removeGuidanceNotice,
  setBackgroundOfferAnswered,
} = guidanceSlice.actions;

export const {
  selectSessionState,
  selectGuidanceSession,
  selectIsGuidanceOpen,
  selectActiveRoute,
  selectTrip,
  selectRouteProgress,
  selectDrivingStatus,
  selectIsFreeDriving,
  selectTripSummary,
  selectResumableTrip,
  selectIsResumeOfferDismissed,
  selectGuidanceNotices,
  selectIsBackgroundOfferAnswered,
} = guidanceSlice.selectors;
