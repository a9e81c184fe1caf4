import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BoardOperation } from './board-queue-slice';

export type Credentials = { token: string; userId: string };

/** The part of the store that is saved on the device for each account. */
export type AccountState = {
  boardQueue: BoardOperation[];
  tour: { isSeen: boolean };
  /** Missing from a state that an earlier release saved. */
  boardLayout?: { isCompact: boolean };
};

type SessionState = { isRestored: boolean; credentials: Credentials | null };

const initialState: SessionState = { isRestored: false, credentials: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      action: PayloadAction<{ credentials: Credentials; accountState: AccountState | null }>,
    ) => ({
      isRestored: true,
      credentials: action.payload.credentials,
    }),
    sessionEnded: () => ({ isRestored: true, credentials: null }),
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectToken: (state) => state.credentials?.token ?? null,
    selectUserId: (state) => state.credentials?.userId ?? null,
  },
});

export const { sessionEnded, sessionStarted } = sessionSlice.actions;
export const { selectIsSessionRestored, selectToken, selectUserId } = sessionSlice.selectors;
