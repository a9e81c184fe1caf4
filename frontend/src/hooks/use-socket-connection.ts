import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { meQueryOptions } from '@/api/me-query';
import { useIsForeground } from '@/lib/use-is-foreground';
import { useIsOnline } from '@/lib/use-is-online';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session-slice';

import { SocketConnection } from '@/api/socket/connection';
import { emitSocketEvent, useSocketEvent } from '@/api/socket/events';
import { listSubscribedSymbols, subscriptions } from '@/api/socket/subscriptions';

export const POLL_INTERVAL_MS = 60_000;

/** Keeps the socket open while the app is online and in the foreground, and polls while it is down. */
export function useSocketConnection(): void {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const token = useAppSelector(selectToken);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isEnabled = isOnline && isForeground;
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!token || !isEnabled) return;
    const connection = new SocketConnection({
      url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
      token,
      getMarketIds: listSubscribedSymbols,
      onEvent: emitSocketEvent,
      onConnectedChange: setIsConnected,
      // If the server is down, the failed refetch shows "Last updated" before the first poll.
      onConnectionLost: () => void queryClient.invalidateQueries(),
      // A slow `auth` also closes the socket, so only a 401 from the API ends the session.
      onUnauthorized: () => void queryClient.invalidateQueries(meQueryOptions),
    });
    connection.open();
    // The microtask merges an effect's cleanup and its rerun into one `subscribe` message.
    const unsubscribe = subscriptions.subscribe(() =>
      queueMicrotask(() => connection.updateSubscription()),
    );
    return () => {
      unsubscribe();
      connection.close();
    };
  }, [apiUrl, token, isEnabled, queryClient]);

  useEffect(() => {
    if (!isEnabled || isConnected) return;
    const timer = setInterval(() => queryClient.invalidateQueries(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, isConnected, queryClient]);

  // The server replays nothing, so whatever happened before the subscription is refetched.
  useSocketEvent('subscribed', () => queryClient.invalidateQueries());
  useSocketEvent('pause', () => queryClient.invalidateQueries());
  useSocketEvent('account', () => queryClient.invalidateQueries(meQueryOptions));
}
