import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tone } from '@virage/theme';

interface Toast {
  message: string;
  tone?: Tone;
}

const initialState: { current?: Toast } = {};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    setToast: (_state, { payload }: PayloadAction<Toast | undefined>) => ({ current: payload }),
  },
  selectors: { selectToast: ({ current }) => current },
});

export const { setToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
