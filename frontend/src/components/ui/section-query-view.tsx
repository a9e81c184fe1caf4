import { Banner, ErrorBanner } from './banner';
import type { QueryViewProps } from './query-view';
import { SkeletonGroup } from './skeleton';

/** A `QueryView` for one of a screen's several sections: its failures take one row. */
export function SectionQueryView<Data>({
  query,
  skeleton,
  children,
}: Omit<QueryViewProps<Data>, 'bannerClassName'>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <Banner
        icon="offline"
        tone="warning"
        title="You're offline"
        message="This loads when you're back."
      />
    );
  }
  if (query.isError) return <ErrorBanner error={query.error} onRetry={() => query.refetch()} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
