import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Point } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import type { VehiclePosition } from '@virage/guidance';

import type { LocationAccess } from '../ports/location.ts';

const COARSE_POSITION_STEP_M = 100;
const MOVING_SPEED_KMH = 10;

type LocationStatus =
  'unknown' | 'undetermined' | 'denied' | 'approximate' | 'services_off' | 'granted';

interface LocationState {
  status: LocationStatus;
  isBackgroundGranted: boolean;
  position?: VehiclePosition;
  coarsePosition?: Point;
  /** `position` is from an accurate fix, and the app has been in the foreground since. */
  isPositionReliable?: boolean;
}

const initialState: LocationState = { status: 'unknown', isBackgroundGranted: false };

function getLocationStatus(access: LocationAccess): LocationStatus {
  // iOS reports the permission as denied while location services are off.
  if (!access.areServicesEnabled) return 'services_off';
  if (access.foregroundPermission !== 'granted') return access.foregroundPermission;
  return access.isPrecise ? 'granted' : 'approximate';
}

function isPositionAvailable({ status }: LocationState): boolean {
  return status === 'granted' || status === 'approximate';
}

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setLocationAccess(state, { payload }: PayloadAction<LocationAccess>) {
      state.status = getLocationStatus(payload);
      state.isBackgroundGranted = payload.isBackgroundGranted;
      if (isPositionAvailable(state)) return;
      state.position = undefined;
      state.coarsePosition = undefined;
    },
    setPosition(state, { payload }: PayloadAction<VehiclePosition>) {
      const { coarsePosition } = state;
      state.position = payload;
      if (!coarsePosition || getDistanceM(coarsePosition, payload) >= COARSE_POSITION_STEP_M) {
        state.coarsePosition = { lat: payload.lat, lng: payload.lng };
      }
    },
    setPositionReliable(state, { payload }: PayloadAction<boolean>) {
      state.isPositionReliable = payload;
    },
  },
  selectors: {
    selectLocationStatus: ({ status }) => status,
    selectIsPositionAvailable: isPositionAvailable,
    selectIsBackgroundGranted: ({ isBackgroundGranted }) => isBackgroundGranted,
    selectPosition: ({ position }) => position,
    selectIsPositionReliable: ({ isPositionReliable = false }) => isPositionReliable,
    selectCoarsePosition: ({ coarsePosition }) => coarsePosition,
    selectIsMoving: ({ position }) => (position?.speedKmh ?? 0) >= MOVING_SPEED_KMH,
  },
});

export const { setLocationAccess, setPosition, setPositionReliable } = locationSlice.actions;
export const {
  selectLocationStatus,
  selectIsPositionAvailable,
  selectIsBackgroundGranted,
  selectPosition,
  selectIsPositionReliable,
  selectCoarsePosition,
  selectIsMoving,
} = locationSlice.selectors;
