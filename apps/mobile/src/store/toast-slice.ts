import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tone } from '@virage/theme';

interface Toast {
  message: string;
  tone?: Tone;
}

interface ToastState {
  current?: Toast;
  /** The mounted `Toast` views: the app's, then one for each modal above it. The last one draws. */
  hostIds: string[];
}

const initialState: ToastState = { hostIds: [] };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    setToast(state, { payload }: PayloadAction<Toast | undefined>) {
      state.current = payload;
    },
    addToastHost(state, { payload: hostId }: PayloadAction<string>) {
      // An earlier message would cover the sheet that has just opened.
      if (state.hostIds.length > 0) delete state.current;
      state.hostIds.push(hostId);
    },
    removeToastHost(state, { payload: hostId }: PayloadAction<string>) {
      state.hostIds = state.hostIds.filter((id) => id !== hostId);
    },
  },
  selectors: {
    selectToast: ({ current, hostIds }, hostId: string) =>
      hostIds.at(-1) === hostId ? current : undefined,
  },
});

export const { setToast, addToastHost, removeToastHost } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
