import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { changeSettings } from './settings-slice.ts';

interface TrafficState {
  /** Undefined until the toggle is used, and the `trafficDefault` setting applies. */
  isLayerToggledOn?: boolean;
  isSpeedSharingAnswered: boolean;
}

const initialState: TrafficState = { isSpeedSharingAnswered: false };

export const trafficSlice = createSlice({
  name: 'traffic',
  initialState,
  reducers: {
    toggleTrafficLayer(state, { payload }: PayloadAction<boolean>) {
      state.isLayerToggledOn = payload;
    },
    restoreSpeedSharingAnswered(state, { payload }: PayloadAction<boolean>) {
      state.isSpeedSharingAnswered = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(changeSettings, (state, { payload }) => {
      if (payload.trafficDefault !== undefined) state.isLayerToggledOn = undefined;
      if (payload.shareSpeeds !== undefined) state.isSpeedSharingAnswered = true;
    }),
  selectors: {
    selectIsLayerToggledOn: ({ isLayerToggledOn }) => isLayerToggledOn,
    selectIsSpeedSharingAnswered: ({ isSpeedSharingAnswered }) => isSpeedSharingAnswered,
  },
});

export const { toggleTrafficLayer, restoreSpeedSharingAnswered } = trafficSlice.actions;
export const { selectIsLayerToggledOn, selectIsSpeedSharingAnswered } = trafficSlice.selectors;
