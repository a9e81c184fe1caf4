export { usePinMarket, usePinMarkets, useUnpinMarket } from './board-actions';
export {
  describeRequiredRemovals,
  listActiveEntries,
  type BoardEntry,
  type BoardView,
} from './board-view';
export { boardQueryOptions, storeBoard, useBoard, useSetAlerts } from './queries';
