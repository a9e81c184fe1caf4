export { addSocketListener, useSocketEvent } from './events';
export { useMarketSubscription } from './subscriptions';
export { useSocketConnection } from './use-socket-connection';
