import { hashKey, useMutation, useQuery, useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { meQueryOptions } from '@/api/me-query';
import { updateMeMutation } from '@/generated/@tanstack/react-query.gen';
import { useServerDeadline } from '@/lib/server-clock';
import { useIsSignedIn } from '@/store/hooks';

/** The signed-in user. `data` is undefined for a visitor. */
export function useMe() {
  const isSignedIn = useIsSignedIn();
  // Many rows read the user, so mounting one does not refetch. `usePlanSync` does.
  return useQuery({
    ...meQueryOptions,
    enabled: isSignedIn,
    refetchOnMount: false,
    retryOnMount: false,
  });
}

export function useIsPro(): boolean {
  return useMe().data?.plan === 'pro';
}

/** Updates the user on the server: `mutate({ body: { timeZone: 'local' } })`. */
export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateMeMutation(),
    onSuccess: (user) => queryClient.setQueryData(meQueryOptions.queryKey, user),
  });
}

function isNotMeQuery(query: Query): boolean {
  return query.queryHash !== hashKey(meQueryOptions.queryKey);
}

/** Refetches every query when the plan changes. A downgrade also discards the cached Pro data. */
export function usePlanSync(): void {
  const queryClient = useQueryClient();
  const { data: user, refetch } = useQuery(meQueryOptions);
  const plan = user?.plan;
  const previousPlan = useRef(plan);

  useServerDeadline(user?.planExpiresAt, refetch);

  useEffect(() => {
    if (previousPlan.current === 'pro' && plan === 'free') {
      void queryClient.resetQueries({ predicate: isNotMeQuery });
    } else if (previousPlan.current === 'free' && plan === 'pro') {
      void queryClient.invalidateQueries({ predicate: isNotMeQuery });
    }
    previousPlan.current = plan;
  }, [plan, queryClient]);
}
