import { useEffect, useEffectEvent, useState } from 'react';

import { openMarket } from '@/lib/navigation';
import { useIsForeground } from '@/lib/use-is-foreground';
import { useIsOnline } from '@/lib/use-is-online';
import { useServices } from '@/services/services';
import { selectBoardQueue } from '@/store/board-queue-slice';
import { useAppSelector } from '@/store/hooks';

import { useQuietHoursTimeZoneSync } from './alert-settings';
import { usePushPermission } from './queries';
import { usePermissionPrompt } from './use-permission-prompt';

function usePromptAfterPin(): void {
  const promptOnce = useEffectEvent(usePermissionPrompt());
  const operations = useAppSelector(selectBoardQueue);
  // A pin restored from the last run would otherwise prompt at launch.
  const [restoredIds] = useState(() => new Set(operations.map(({ id }) => id)));
  const hasNewPin = operations.some(({ id, type }) => type === 'pin' && !restoredIds.has(id));

  useEffect(() => {
    if (hasNewPin) void promptOnce();
  }, [hasNewPin]);
}

/** Registers on each return to the foreground, since the system may replace the token. */
function useTokenRegistration(): void {
  const { push } = useServices();
  const isGranted = usePushPermission().data === 'granted';
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isGranted || !isOnline || !isForeground) return;
    push.registerToken().catch(() => {
      // Simulators, Expo Go and builds without push credentials have no token. The socket still alerts.
    });
  }, [push, isGranted, isOnline, isForeground]);
}

/** Handles permission, the device's token and time zone, and notification taps for the signed-in session. */
export function usePushSetup(): void {
  const { push } = useServices();
  usePromptAfterPin();
  useTokenRegistration();
  useQuietHoursTimeZoneSync();
  useEffect(() => push.addTapListener(({ symbol }) => openMarket(symbol)), [push]);
}
