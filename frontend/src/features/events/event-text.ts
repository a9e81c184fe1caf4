import type { MarketReaction } from '@/generated';
import { formatList } from '@/lib/list-format';
import { formatSignedPercent } from '@/lib/number-format';

const MAX_REACTION_COUNT = 2;

/** "Sample Wire and 7 more" */
export function describePublishers([first, ...others]: string[]): string | undefined {
  return others.length > 0 ? `${first} and ${others.length} more` : first;
}

/** "WTI −1.96% and BRENT −1.80%"; undefined without prices. */
export function describeReactions(markets: MarketReaction[]): string | undefined {
  const phrases = markets
    .filter(({ changePct }) => changePct !== null)
    .slice(0, MAX_REACTION_COUNT)
    .map(({ symbol, changePct }) => `${symbol}\u00A0${formatSignedPercent(changePct)}`);
  return phrases.length > 0 ? formatList(phrases) : undefined;
}
