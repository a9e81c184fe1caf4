import type { AssetClass, Desk } from '@/generated';

const ASSET_CLASS_LABELS: Record<AssetClass, string> = {
  fx: 'FX',
  metals: 'Metals',
  energy: 'Energy',
  crypto: 'Crypto',
  indices: 'Indices',
  stocks: 'US stocks',
};

export const DESK_LABELS: Record<Desk, string> = {
  macro: 'Macro',
  stocks: 'US stocks',
  indices: 'Indices',
};

/** Returns the non-empty asset classes of `markets` in display order, keeping the order within each. */
export function groupByAssetClass<Market extends { assetClass: AssetClass }>(
  markets: readonly Market[],
) {
  return Object.entries(ASSET_CLASS_LABELS)
    .map(([assetClass, title]) => ({
      title,
      markets: markets.filter((market) => market.assetClass === assetClass),
    }))
    .filter((section) => section.markets.length > 0);
}
