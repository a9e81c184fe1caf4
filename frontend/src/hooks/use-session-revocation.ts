import { useEffect } from 'react';

import { revokeSession } from '@/api/revoke-session';
import { startRetrying } from '@/lib/backoff';
import { useIsForeground } from '@/lib/use-is-foreground';
import { useIsOnline } from '@/lib/use-is-online';
import { deleteUnrevokedToken, loadUnrevokedTokens } from '@/store/device-storage';
import { useIsSignedIn } from '@/store/hooks';

async function revokeSavedSessions(): Promise<void> {
  for (const token of await loadUnrevokedTokens()) {
    await revokeSession(token);
    await deleteUnrevokedToken(token);
  }
}

/** Completes offline sign-outs once the server is reachable, whoever is signed in by then. */
export function useSessionRevocation(): void {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // A sign-out may have saved a token, so `isSignedIn` restarts the effect.
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (isOnline && isForeground) return startRetrying(revokeSavedSessions);
  }, [isOnline, isForeground, isSignedIn]);
}
