import { authSessionSlice } from './auth-session-slice.ts';
import { chatSlice } from './chat-slice.ts';
import { favoritesSlice } from './favorites-slice.ts';
import { historySlice } from './history-slice.ts';
import { syncSlice } from './sync-slice.ts';

export const accountReducers = {
  authSession: authSessionSlice.reducer,
  chat: chatSlice.reducer,
  favorites: favoritesSlice.reducer,
  history: historySlice.reducer,
  sync: syncSlice.reducer,
};
