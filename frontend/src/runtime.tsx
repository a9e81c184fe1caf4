import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { endRejectedSession } from '@/actions/session-actions';
import { configureHttpClient } from '@/api/http-client';
import { createQueryClient } from '@/api/query-cache';
import { ServicesContext, type Services } from '@/services/services';
import { selectToken } from '@/store/session-slice';
import { createAppStore, type AppStore } from '@/store/store';

type Runtime = { services: Services; queryClient: QueryClient; store: AppStore };

/** Builds the store and the query client, and connects the HTTP client to the session. */
export function createRuntime(services: Services): Runtime {
  const queryClient = createQueryClient();
  const store = createAppStore(queryClient);
  configureHttpClient({
    apiUrl: services.apiUrl,
    getToken: () => selectToken(store.getState()),
    onSessionRejected: (error) => void store.dispatch(endRejectedSession(error)),
  });
  return { services, queryClient, store };
}

export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
