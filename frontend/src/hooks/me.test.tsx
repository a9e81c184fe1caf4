import { createUser, renderScreen } from '@tests/render';
import { advanceTime } from '@tests/timers';

import { meQueryOptions } from '@/api/me-query';
import { usePlanSync } from './me';

const CACHED_QUERY_KEY = ['cached'];

function PlanSync() {
  usePlanSync();
  return null;
}

async function renderWithCachedQuery(user) {
  const runtime = await renderScreen(<PlanSync />, { user });
  runtime.queryClient.setQueryData(CACHED_QUERY_KEY, 'value');
  return runtime;
}

test('an upgrade keeps cached data and marks it stale', async () => {
  const { queryClient } = await renderWithCachedQuery({ plan: 'free' });

  queryClient.setQueryData(meQueryOptions.queryKey, createUser({ plan: 'pro' }));
  await advanceTime();

  expect(queryClient.getQueryState(CACHED_QUERY_KEY)).toMatchObject({
    data: 'value',
    isInvalidated: true,
  });
});

test('an expiring plan is refetched on time, and the downgrade discards cached data', async () => {
  const { api, queryClient } = await renderWithCachedQuery({
    plan: 'pro',
    planExpiresAt: '2027-01-12T15:15:00Z',
  });
  api.routes['GET /me'] = createUser({ plan: 'free' });

  await advanceTime(59_000);
  expect(queryClient.getQueryData(CACHED_QUERY_KEY)).toBe('value');
  await advanceTime(2000);
  expect(queryClient.getQueryData(CACHED_QUERY_KEY)).toBeUndefined();
});
