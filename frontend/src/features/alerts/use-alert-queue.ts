import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { addSocketListener } from '@/api/socket';
import type { ReadAlert } from '@/services/push-service';
import { useServices } from '@/services/services';

/** One release can move many markets at once. The Board shows the rest. */
const MAX_QUEUED_COUNT = 3;

/** Collects the alerts that arrive while the app is open, each read once, oldest first. */
export function useAlertQueue() {
  const { push } = useServices();
  const pathname = usePathname();
  const [alerts, setAlerts] = useState<ReadAlert[]>([]);
  // The socket and push both deliver an alert, in either order.
  const seenReadIds = useRef(new Set<string>());

  const addAlert = useEffectEvent((alert: ReadAlert) => {
    if (seenReadIds.current.has(alert.readId)) return;
    seenReadIds.current.add(alert.readId);
    // The market's own screen shows the read as it arrives.
    if (pathname === `/markets/${alert.symbol}`) return;
    setAlerts((queued) =>
      [...queued.filter(({ symbol }) => symbol !== alert.symbol), alert].slice(-MAX_QUEUED_COUNT),
    );
  });

  useEffect(() => addSocketListener('alert', (alert) => addAlert(alert)), []);
  useEffect(() => push.addReceiveListener((alert) => addAlert(alert)), [push]);

  return {
    currentAlert: alerts.at(0),
    dismissAlert: () => setAlerts((queued) => queued.slice(1)),
  };
}
