import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';

import { boardLayoutSlice } from './board-layout-slice';
import { boardQueueSlice } from './board-queue-slice';
import { saveAccountState } from './device-storage';
import { selectUserId, sessionSlice } from './session-slice';
import { tourSlice } from './tour-slice';

const rootReducer = combineSlices(sessionSlice, boardQueueSlice, boardLayoutSlice, tourSlice);

type ThunkContext = {
  queryClient: QueryClient;
  /** Closes and erases the persisted cache that is currently open. */
  eraseCache?: () => Promise<void>;
};

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export function createAppStore(queryClient: QueryClient) {
  const persistence = createListenerMiddleware<RootState>();
  persistence.startListening({
    predicate: (_action, state, previousState) =>
      state.boardQueue !== previousState.boardQueue ||
      state.boardLayout !== previousState.boardLayout ||
      state.tour !== previousState.tour,
    effect: async (_action, { getState }) => {
      const state = getState();
      const userId = selectUserId(state);
      const { boardQueue, boardLayout, tour } = state;
      if (userId) await saveAccountState(userId, { boardQueue, boardLayout, tour });
    },
  });

  const extraArgument: ThunkContext = { queryClient };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument } }).prepend(persistence.middleware),
  });
}
