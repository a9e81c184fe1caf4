import { useIsPro } from '@/hooks/me';
import { Banner, DeskStatusBanners, LockCard } from '@/components/ui';
import { formatCount } from '@/lib/number-format';
import { useProLimit } from '@/hooks/plans';

import { listActiveEntries, type BoardView } from './board-view';

type BoardProps = { board: BoardView };

export function StatusBanners({ board }: BoardProps) {
  const entries = listActiveEntries(board.entries);
  const delayedCount = entries.filter((entry) => entry.isNewsDelayed && !entry.isPaused).length;
  return (
    <DeskStatusBanners
      resumesAt={entries.find((entry) => entry.isPaused)?.resumesAt}
      isNewsDelayed={delayedCount > 0}
      delayedCount={delayedCount}
    />
  );
}

export function FrozenBanner({ board }: BoardProps) {
  const frozenCount = board.entries.filter((entry) => entry.isFrozen).length;
  if (frozenCount === 0) return null;
  return (
    <LockCard
      title={`${formatCount(frozenCount, 'market is', 'markets are')} frozen`}
      message={`Free keeps your first ${board.boardLimit} live. Remove others to make room.`}
      className="mt-3"
    />
  );
}

export function FullBoardBanner({ board }: BoardProps) {
  const isPro = useIsPro();
  const proLimit = useProLimit('boardLimit');
  if (board.entries.length !== board.boardLimit) return null;
  const bannerProps = { title: 'Your board is full', className: 'mt-3' };
  if (isPro) return <Banner {...bannerProps} message="Remove a market to add another." />;
  return <LockCard {...bannerProps} hasIcon={false} message={`Pro holds ${proLimit} markets.`} />;
}
