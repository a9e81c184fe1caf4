import { usePlanSync } from '@/hooks/me';
import { usePlans } from '@/hooks/plans';
import { useSocketConnection } from '@/hooks/use-socket-connection';
import { usePushSetup } from '@/features/alerts/use-push-setup';
import { useBoardSync } from '@/features/board/use-board-sync';
import { useQueueReplay } from '@/features/board/use-queue-replay';
import { usePurchaseSync } from '@/features/paywall/purchases';
import { useCatalog } from '@/features/search/queries';

/** Runs the hooks that stay active for the whole session, whichever screen is open. */
export function SignedInEffects() {
  usePlanSync();
  useSocketConnection();
  useBoardSync();
  useQueueReplay();
  usePurchaseSync();
  usePushSetup();
  // Saved before the first search or upgrade prompt, which may happen offline.
  useCatalog();
  usePlans();
  return null;
}
