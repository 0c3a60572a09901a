import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tone } from '@virage/theme';

interface Toast {
  message: string;
  tone?: Tone;
}

interface ToastState {
  current?: Toast;
  /** The mounted views that draw toasts instead of the app's own view. The last one draws. */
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
    addToastHost(state, { payload }: PayloadAction<{ hostId: string; isModal: boolean }>) {
      if (payload.isModal) {
        // An earlier message would cover the sheet that has just opened.
        delete state.current;
        state.hostIds.push(payload.hostId);
      } else {
        state.hostIds.unshift(payload.hostId);
      }
    },
    removeToastHost(state, { payload: hostId }: PayloadAction<string>) {
      state.hostIds = state.hostIds.filter((id) => id !== hostId);
    },
  },
  selectors: {
    /** The app's own view has no `hostId`. */
    selectToast: ({ current, hostIds }, hostId?: string) =>
      hostIds.at(-1) === hostId ? current : undefined,
  },
});

export const { setToast, addToastHost, removeToastHost } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
