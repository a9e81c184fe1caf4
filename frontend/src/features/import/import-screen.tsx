import { QueryView, Skeleton, SkeletonRows } from '@/components/ui';
import { useBoard } from '@/features/board';

import { ImportFrame } from './import-frame';
import { ImportGuide } from './import-guide';
import { useWatchlist } from './queries';
import { WatchlistPreview } from './watchlist-preview';

export function ImportScreen() {
  const watchlistQuery = useWatchlist();
  const boardQuery = useBoard();
  const watchlist = watchlistQuery.data?.watchlist;

  if (watchlist && boardQuery.data) {
    // The key discards the selection when another file replaces this one.
    const key = `${watchlist.uploadedAt} ${watchlist.fileName}`;
    return <WatchlistPreview key={key} watchlist={watchlist} board={boardQuery.data} />;
  }
  // With a watchlist, only the board is missing, so its query has the state to show.
  return (
    <ImportFrame>
      <QueryView<unknown>
        query={watchlist ? boardQuery : watchlistQuery}
        skeleton={<PreviewSkeleton />}
      >
        {() => <ImportGuide />}
      </QueryView>
    </ImportFrame>
  );
}

function PreviewSkeleton() {
  return (
    <>
      <Skeleton className="mb-9 mt-1 h-24" />
      <SkeletonRows rowCount={4} />
    </>
  );
}
