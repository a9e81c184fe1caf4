import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './session-slice';

const initialState = { isSeen: false };

export const tourSlice = createSlice({
  name: 'tour',
  initialState,
  reducers: {
    tourSeen: () => ({ isSeen: true }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(
        sessionStarted,
        (_state, action) => action.payload.accountState?.tour ?? initialState,
      )
      .addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectIsTourSeen: (state) => state.isSeen,
  },
});

export const { tourSeen } = tourSlice.actions;
export const { selectIsTourSeen } = tourSlice.selectors;
