import type { ReactNode } from 'react';

import { EmptyState, ErrorState } from './empty-state';
import { LastUpdatedBanner, type QueryStatus } from './last-updated-banner';
import { SkeletonGroup } from './skeleton';

export type QueryViewProps<Data> = {
  query: QueryStatus & { data: Data | undefined };
  /** Placeholders in the final layout. */
  skeleton: ReactNode;
  /** Replaces the default margins of the "Last updated" banner. */
  bannerClassName?: string;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading, error, offline and stale states. Cached data stays on screen. */
export function QueryView<Data>({
  query,
  skeleton,
  bannerClassName,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return (
      <>
        <LastUpdatedBanner query={query} className={bannerClassName} />
        {children(query.data)}
      </>
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title="You're offline"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
