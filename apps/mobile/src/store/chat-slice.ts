import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChatMessage } from '@virage/contracts';

import { clearUserData } from './user-data-actions.ts';

interface PassengerConfirmation {
  /** Absent for a drive without a route. */
  tripId?: string;
  timeMs: number;
}

interface ChatState {
  lastReadIdByChannel: Record<string, number>;
  passengerConfirmation?: PassengerConfirmation;
}

/** A long drive passes through hundreds of channels, and only the latest ones are read again. */
const REMEMBERED_CHANNEL_COUNT = 100;

const initialState: ChatState = { lastReadIdByChannel: {} };

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    restoreReadMarkers(state, { payload }: PayloadAction<Record<string, number>>) {
      state.lastReadIdByChannel = payload;
    },
    markMessageRead(state, { payload: { channelId, id } }: PayloadAction<ChatMessage>) {
      const { [channelId]: lastReadId = 0, ...otherMarkers } = state.lastReadIdByChannel;
      if (Number(id) <= lastReadId) return;
      const markers = Object.entries({ ...otherMarkers, [channelId]: Number(id) });
      state.lastReadIdByChannel = Object.fromEntries(markers.slice(-REMEMBERED_CHANNEL_COUNT));
    },
    confirmPassenger(state, { payload }: PayloadAction<PassengerConfirmation>) {
      state.passengerConfirmation = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
  selectors: {
    selectReadMarkers: ({ lastReadIdByChannel }) => lastReadIdByChannel,
    selectPassengerConfirmation: ({ passengerConfirmation }) => passengerConfirmation,
  },
});

export const { restoreReadMarkers, markMessageRead, confirmPassenger } = chatSlice.actions;
export const { selectReadMarkers, selectPassengerConfirmation } = chatSlice.selectors;
