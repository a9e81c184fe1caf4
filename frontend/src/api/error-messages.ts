import { getErrorCode } from './api-error';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Partial<Record<string, string>> = {
  account_deleted: 'Your account is deleted.',
  authorization_failed: "Sign-in didn't finish.",
  billing_unavailable: "We can't confirm purchases right now. Try again shortly.",
  board_limit_reached: 'Your board is full.',
  bot_unavailable: "The Telegram bot isn't available right now.",
  headline_not_found: "We couldn't find this headline.",
  identity_in_use: 'That account already signs in to another Heft account.',
  invalid_credential: "We couldn't confirm that sign-in.",
  invalid_receipt: "The store couldn't confirm that purchase.",
  last_identity: 'Link another account first, so that you can still sign in.',
  market_not_covered: 'Not covered yet.',
  market_frozen: 'That market is frozen on your plan.',
  network_error: "Can't reach Heft. Check your connection and try again.",
  pro_required: 'This is part of Heft Pro.',
  provider_already_linked: 'Unlink your other account with that provider first.',
  provider_not_configured: "That way to sign in isn't available right now.",
  provider_unavailable:
    "That way to sign in isn't working right now. The fault isn't on your side.",
  rate_limited: 'Too many requests. Wait a moment and try again.',
  receipt_in_use:
    'That subscription belongs to another Heft account. Sign in to that one to use it.',
  trial_already_used:
    "You've had your free trial. Restore the purchase once its paid month starts.",
  read_not_found: "This read doesn't exist. The link may be mistyped.",
  unauthorized: "You've been signed out. Sign in again to continue.",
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
