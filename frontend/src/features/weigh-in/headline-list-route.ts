import { router, useLocalSearchParams } from 'expo-router';

import type { Direction, ScaleGroup } from '@/generated';

export const DIRECTIONS: Direction[] = ['bull', 'bear', 'neutral'];
const LABEL_SEPARATOR = '|';

/** Opens all of a market's headlines, or those of `groups`, which share a direction. */
export function openHeadlineList(symbol: string, groups: ScaleGroup[] = []): void {
  const filter = groups.length > 0 && {
    direction: groups[0].direction,
    drivers: groups.map(({ driverLabel }) => driverLabel).join(LABEL_SEPARATOR),
  };
  router.push({ pathname: '/weigh-in/[symbol]/headlines', params: { symbol, ...filter } });
}

export function useHeadlineListFilter() {
  const params = useLocalSearchParams<{ direction?: string; drivers?: string }>();
  return {
    direction: DIRECTIONS.find((direction) => direction === params.direction),
    driverLabels: params.drivers ? String(params.drivers).split(LABEL_SEPARATOR) : [],
  };
}
