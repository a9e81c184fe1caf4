import type { MarketRow } from '@/generated';
import { Banner, IconButton, LockCard, showToast } from '@/components/ui';
import { usePinMarket, useSetAlerts } from '@/features/board';
import { playHaptic } from '@/lib/haptics';

import { useBoardEntry } from './queries';

type MarketProps = { market: MarketRow };

/** Turns a pinned market's alerts on or off. */
export function AlertsButton({ market: { symbol } }: MarketProps) {
  const { entry } = useBoardEntry(symbol);
  const setAlerts = useSetAlerts(symbol);
  if (!entry || entry.isFrozen) return null;

  const toggleAlerts = () => {
    const alertsOn = !entry.alertsOn;
    playHaptic('selection');
    setAlerts.mutate(alertsOn, {
      onSuccess: () => showToast({ message: `Alerts ${alertsOn ? 'on' : 'off'} for ${symbol}` }),
    });
  };
  return (
    <IconButton
      role="switch"
      aria-checked={entry.alertsOn}
      label={`Alerts for ${symbol}`}
      icon={entry.alertsOn ? 'bell' : 'bellOff'}
      tone={entry.alertsOn ? 'accent' : 'muted'}
      isDisabled={entry.status === 'pending' || setAlerts.isPending}
      onPress={toggleAlerts}
    />
  );
}

/** Offers to pin a market that is not on the Board, and explains a frozen one. */
export function BoardStatusBanner({ market }: MarketProps) {
  const { symbol, name, assetClass } = market;
  const { board, entry } = useBoardEntry(symbol);
  const pinMarket = usePinMarket();
  if (!board) return null;
  if (entry?.isFrozen) {
    return (
      <LockCard
        title="Frozen on your Board"
        message={`Free keeps your first ${board.boardLimit} markets live. This one sends no alerts.`}
        className="mt-3"
      />
    );
  }
  if (entry) return null;

  const pinAndConfirm = () => {
    if (pinMarket({ symbol, name, assetClass })) showToast({ message: `${symbol} pinned` });
  };
  return (
    <Banner
      icon="pin"
      title="Not on your Board"
      message="Pin it to follow its lean and get alerts."
      action={{ label: 'Pin', onPress: pinAndConfirm }}
      className="mt-3"
    />
  );
}
