import { Banner, Button, EmptyState, ErrorState, SkeletonGroup } from '@/components/ui';
import { formatCount } from '@/lib/number-format';
import { useIsSustained } from '@/lib/use-is-sustained';

import { MarketListSkeleton } from './catalog-browser';
import { filterCatalog } from './filter-catalog';
import { MarketList } from './market-list';
import { useCatalog, useMarketSearch } from './queries';

/** After this long without a response, the saved catalog replaces the previous matches. */
const SLOW_SEARCH_THRESHOLD_MS = 500;

type SearchResultsProps = { text: string; onBrowse: () => void };

/** The server's matches for `text`, or the saved catalog's until the server responds. */
export function SearchResults({ text, onBrowse }: SearchResultsProps) {
  const catalog = useCatalog().data ?? [];
  const search = useMarketSearch(text);
  const isSlow = useIsSustained(search.isPlaceholderData, SLOW_SEARCH_THRESHOLD_MS);
  const isOutdated = search.isPlaceholderData && (search.isPaused || isSlow);
  const serverMarkets = isOutdated ? undefined : search.data;
  const markets = serverMarkets ?? filterCatalog(catalog, text);

  function renderEmpty() {
    if (serverMarkets) {
      return (
        <EmptyState
          icon="search"
          title="Not covered yet."
          message={`Heft has no market for “${text}”. Try its name, or browse what's covered.`}
        >
          <Button variant="secondary" label="Browse markets" onPress={onBrowse} />
        </EmptyState>
      );
    }
    if (search.isPaused) {
      return (
        <EmptyState
          icon="offline"
          tone="warning"
          title="You're offline"
          message="Broker symbols need a connection. Try the market's name or plain symbol."
        />
      );
    }
    if (search.isError) {
      return (
        <ErrorState title="Search didn't work" error={search.error} onRetry={search.refetch} />
      );
    }
    return (
      <SkeletonGroup>
        <MarketListSkeleton />
      </SkeletonGroup>
    );
  }

  const isOfflineMatch = search.isPaused && !serverMarkets && markets.length > 0;
  return (
    <MarketList
      sections={[{ title: formatCount(markets.length, 'market'), markets }]}
      header={isOfflineMatch ? <OfflineBanner /> : undefined}
      empty={renderEmpty()}
    />
  );
}

function OfflineBanner() {
  return (
    <Banner
      icon="offline"
      tone="warning"
      title="You're offline"
      message="New pins sync when you reconnect."
      className="mt-1"
    />
  );
}
