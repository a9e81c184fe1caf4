import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { addSocketListener } from '@/api/socket';
import type { MarketAlert } from '@/services/push-service';
import { useServices } from '@/services/services';

/** Several events can come at once. The Timeline shows the rest. */
const MAX_QUEUED_COUNT = 3;

/** Collects the alerts that arrive while the app is open, each once, oldest first. */
export function useAlertQueue() {
  const { push } = useServices();
  const pathname = usePathname();
  const [alerts, setAlerts] = useState<MarketAlert[]>([]);
  // The socket and push both deliver an alert, in either order.
  const seenAlertIds = useRef(new Set<string>());

  const addAlert = useEffectEvent((alert: MarketAlert) => {
    if (seenAlertIds.current.has(alert.alertId)) return;
    seenAlertIds.current.add(alert.alertId);
    // The market's own screen shows the news as it arrives.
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
