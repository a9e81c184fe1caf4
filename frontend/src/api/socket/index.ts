export { addSocketListener, useSocketEvent } from './events';
export { useMarketSubscription } from './subscriptions';
