import { useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';

import { openMarket } from '@/lib/navigation';
import { useAppSelector, useIsSignedIn } from '@/store/hooks';
import { selectIsSessionRestored } from '@/store/session-slice';

const MARKET_LINK_PATTERN = /\/markets\/([^/?#]+)/;

/** Opens a market link that a visitor followed, once the visitor has signed in. */
export function useLinkAfterSignIn(): void {
  const url = useLinkingURL();
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const isSignedIn = useIsSignedIn();
  const pendingSymbol = useRef<string>(undefined);

  const rememberLink = useEffectEvent((link: string) => {
    // The provider's return URI is a link too, and must not replace the market.
    const symbol = link.match(MARKET_LINK_PATTERN)?.[1];
    if (symbol && !isSignedIn) pendingSymbol.current = symbol;
  });

  useEffect(() => {
    if (url && isSessionRestored) rememberLink(url);
  }, [url, isSessionRestored]);

  useEffect(() => {
    if (!isSignedIn || !pendingSymbol.current) return;
    openMarket(pendingSymbol.current);
    pendingSymbol.current = undefined;
  }, [isSignedIn]);
}
