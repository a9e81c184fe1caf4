import { useQuery } from '@tanstack/react-query';

import { plansQueryOptions } from '@/api/plans-query';
import type { Plans } from '@/generated';

type LimitName = 'boardLimit' | 'weighInLimit';

/** The limits of both plans, as the server enforces them. */
export function usePlans() {
  return useQuery(plansQueryOptions);
}

/** Returns the limit for a phrase such as "Pro holds 30 markets", or "more" before `plans` loads. */
export function formatProLimit(plans: Plans | undefined, limitName: LimitName): string {
  return plans ? `${plans.pro[limitName]}` : 'more';
}

export function useProLimit(limitName: LimitName): string {
  return formatProLimit(usePlans().data, limitName);
}
