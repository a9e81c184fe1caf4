import { useDispatch, useSelector } from 'react-redux';

import { selectToken } from './session-slice';
import type { AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsSignedIn(): boolean {
  return useAppSelector((state) => selectToken(state) !== null);
}
