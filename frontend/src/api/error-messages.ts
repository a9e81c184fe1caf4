import { getErrorCode } from './api-error';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Partial<Record<string, string>> = {
  board_limit_reached: 'Your board is full.',
  headline_not_found: "We couldn't find this headline.",
  market_frozen: 'That market is frozen on your plan.',
  network_error: "Can't reach Heft. Check your connection and try again.",
  pro_required: 'This is part of Heft Pro.',
  rate_limited: 'Too many requests. Wait a moment and try again.',
  watchlist_empty: 'There are no symbols in it. Choose a file with at least one.',
  watchlist_malformed: 'It has a stray or unclosed quotation mark. Export it again.',
  watchlist_not_text: "It isn't a text file. Save it as CSV and try again.",
  watchlist_too_large: "It's larger than 256 KB. Export a shorter list.",
  watchlist_too_many_symbols: 'It has more than 5,000 symbols. Export a shorter list.',
  weigh_in_limit_reached: 'Weigh-In is full on your plan.',
  weigh_in_not_selected: "This market isn't one of your Weigh-In markets.",
};

/** Returns the text that users see for `error`. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error) ?? ''] ?? DEFAULT_MESSAGE;
}
