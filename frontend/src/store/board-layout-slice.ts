import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './session-slice';

const initialState = { isCompact: false };

export const boardLayoutSlice = createSlice({
  name: 'boardLayout',
  initialState,
  reducers: {
    compactRowsToggled: (state) => ({ isCompact: !state.isCompact }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(
        sessionStarted,
        (_state, action) => action.payload.accountState?.boardLayout ?? initialState,
      )
      .addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectHasCompactRows: (state) => state.isCompact,
  },
});

export const { compactRowsToggled } = boardLayoutSlice.actions;
export const { selectHasCompactRows } = boardLayoutSlice.selectors;
