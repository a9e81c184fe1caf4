import { useEffect } from 'react';

import { createObservable } from '@/lib/observable';

/** The server refuses a longer subscription. */
const MAX_SUBSCRIPTION_COUNT = 50;

/** One list of symbols per mounted `useMarketSubscription`, oldest first. */
export const subscriptions = createObservable<string[][]>([]);

export function listSubscribedSymbols(): string[] {
  return [...new Set(subscriptions.get().flat())].slice(0, MAX_SUBSCRIPTION_COUNT).sort();
}

/** Receives events for `symbols` while the component is mounted. Pinned markets need no call. */
export function useMarketSubscription(...symbols: string[]): void {
  const joinedSymbols = symbols.join();
  useEffect(() => {
    if (!joinedSymbols) return;
    const subscription = joinedSymbols.split(',');
    subscriptions.set([...subscriptions.get(), subscription]);
    return () => subscriptions.set(subscriptions.get().filter((other) => other !== subscription));
  }, [joinedSymbols]);
}
