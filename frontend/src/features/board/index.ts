export { usePinMarket, usePinMarkets, useUnpinMarket } from './board-actions';
export {
  describeRequiredRemovals,
  listActiveEntries,
  type BoardEntry,
  type BoardView,
} from './board-view';
export { EmptyBoardState } from './empty-board-state';
export { findNewsGap, getDayTone } from './row-presenter';
export { boardQueryOptions, storeBoard, useBoard, useSetAlerts } from './queries';
export { MarketLeanPill } from './market-lean-pill';
