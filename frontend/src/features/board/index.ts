export { usePinMarket, useUnpinMarket } from './board-actions';
export { listActiveEntries, type BoardEntry, type BoardView } from './board-view';
export { boardQueryOptions, storeBoard, useBoard, useSetAlerts } from './queries';
