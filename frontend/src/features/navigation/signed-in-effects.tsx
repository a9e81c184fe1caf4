import { usePlanSync } from '@/hooks/me';
import { useSocketConnection } from '@/hooks/use-socket-connection';
import { usePushSetup } from '@/features/alerts/use-push-setup';
import { useBoardSync } from '@/features/board/use-board-sync';
import { useQueueReplay } from '@/features/board/use-queue-replay';
import { useCatalog } from '@/features/search/queries';

/** Runs the hooks that stay active for the whole session, whichever screen is open. */
export function SignedInEffects() {
  usePlanSync();
  useSocketConnection();
  useBoardSync();
  useQueueReplay();
  usePushSetup();
  // Saves the catalog before the first search, which may happen offline.
  useCatalog();
  return null;
}
