import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@virage/contracts';

/** A user without a token is an expired session. */
interface AuthSessionState {
  user?: User;
  token?: string;
}

const initialState: AuthSessionState = {};

export const authSessionSlice = createSlice({
  name: 'authSession',
  initialState,
  reducers: {
    updateSession: (state, { payload }: PayloadAction<AuthSessionState>) => ({
      ...state,
      ...payload,
    }),
    endSession: () => initialState,
  },
  selectors: {
    selectAuthToken: ({ token }) => token,
    selectSessionUser: ({ user }) => user,
    selectCurrentUser: ({ user, token }) => (token ? user : undefined),
    selectCurrentUserId: ({ user, token }) => (token ? user?.id : undefined),
    selectExpiredUser: ({ user, token }) => (token ? undefined : user),
  },
});

export const { updateSession, endSession } = authSessionSlice.actions;
export const {
  selectAuthToken,
  selectSessionUser,
  selectCurrentUser,
  selectCurrentUserId,
  selectExpiredUser,
} = authSessionSlice.selectors;
