import type { MarketRow } from '@/generated';
import { IconPill, LeanPill } from '@/components/ui';

import { findNewsGap } from './row-presenter';

/** A market's lean and strength, or why it has none. */
export function MarketLeanPill({ market }: { market: MarketRow }) {
  const newsGap = findNewsGap(market);
  if (newsGap) return <IconPill icon={newsGap.icon} label={newsGap.label} tone={newsGap.tone} />;
  return (
    <LeanPill
      lean={market.lean}
      strength={market.lean === 'quiet' ? undefined : market.strength}
      tone={market.isPaused ? 'muted' : undefined}
    />
  );
}
