import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { MarketRow } from '@/generated';

import { sessionEnded, sessionStarted } from './session-slice';

/** What a Board row needs before the server has confirmed the pin. */
export type PinnableMarket = Pick<MarketRow, 'symbol' | 'name' | 'assetClass'>;

export type BoardOperation = {
  id: string;
  type: 'pin' | 'unpin';
  market: PinnableMarket;
  /** A deferred operation is not sent yet, because the user can still undo it. */
  isDeferred: boolean;
};

const initialState: BoardOperation[] = [];

/** Pins and removals that the server has not confirmed, oldest first. */
export const boardQueueSlice = createSlice({
  name: 'boardQueue',
  initialState,
  reducers: {
    operationQueued: {
      prepare: (type: BoardOperation['type'], { symbol, name, assetClass }: PinnableMarket) => ({
        payload: {
          id: nanoid(),
          type,
          market: { symbol, name, assetClass },
          isDeferred: type === 'unpin',
        },
      }),
      reducer: (state, action: PayloadAction<BoardOperation>) => [...state, action.payload],
    },
    operationReleased: (state, action: PayloadAction<string>) => {
      const operation = state.find(({ id }) => id === action.payload);
      if (operation) operation.isDeferred = false;
    },
    operationRemoved: (state, action: PayloadAction<string>) =>
      state.filter(({ id }) => id !== action.payload),
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, action) =>
        (action.payload.accountState?.boardQueue ?? []).map((operation) => ({
          ...operation,
          isDeferred: false,
        })),
      )
      .addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectBoardQueue: (state) => state,
    selectNextOperation: (state) => state.at(0),
  },
});

export const { operationQueued, operationReleased, operationRemoved } = boardQueueSlice.actions;
export const { selectBoardQueue, selectNextOperation } = boardQueueSlice.selectors;
