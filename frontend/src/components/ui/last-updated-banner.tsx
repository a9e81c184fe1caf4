import type { UseQueryResult } from '@tanstack/react-query';

import { convertToServerTime } from '@/lib/server-clock';
import { useIsOnline } from '@/lib/use-is-online';
import { useIsSustained } from '@/lib/use-is-sustained';
import { useTimeFormat } from '@/hooks/use-time-format';

import { Banner } from './banner';

const SLOW_REQUEST_THRESHOLD_MS = 3000;

export type QueryStatus = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'isError' | 'isFetching' | 'isPaused'
> & {
  error: unknown;
  refetch: () => unknown;
};

type LastUpdatedBannerProps = { query: QueryStatus; className?: string };

/** Shows the age of `query`'s data while the device is offline or its refetch is slow or failed. */
export function LastUpdatedBanner({ query, className = 'mb-2 mt-1' }: LastUpdatedBannerProps) {
  const { dataUpdatedAt, isError, isFetching, refetch } = query;
  const isOnline = useIsOnline();
  const isSlow = useIsSustained(isFetching, SLOW_REQUEST_THRESHOLD_MS);
  const { formatRecentTime } = useTimeFormat();

  if (dataUpdatedAt === 0 || (isOnline && !isError && !isSlow)) return null;

  const title = `Last updated ${formatRecentTime(convertToServerTime(dataUpdatedAt))}`;
  const bannerProps = { title, tone: 'warning', className } as const;
  if (!isOnline) {
    return <Banner {...bannerProps} icon="offline" message="You're offline. Showing saved data." />;
  }
  if (isFetching) {
    return <Banner {...bannerProps} icon="clock" message="Still connecting. Showing saved data." />;
  }
  return (
    <Banner
      {...bannerProps}
      icon="warning"
      message="Couldn't refresh. Showing saved data."
      action={{ label: 'Retry', onPress: () => refetch() }}
    />
  );
}
