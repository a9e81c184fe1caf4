import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform, Pressable, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DismissButton, Icon, Text, WindowOverlay } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { openMarket } from '@/lib/navigation';
import type { MarketAlert } from '@/services/push-service';

import { useAlertQueue } from './use-alert-queue';

export const BANNER_DURATION_MS = 8000;
const TOP_OFFSET = 8;

type AlertBannerProps = { alert: MarketAlert; onDismiss: () => void };

function AlertBanner({ alert, onDismiss }: AlertBannerProps) {
  const handleTimeout = useEffectEvent(onDismiss);
  const description = `${alert.title}. ${alert.body}`;

  useEffect(() => {
    // Browsers refuse a vibration that no tap preceded.
    if (Platform.OS !== 'web' && !alert.isSilent) playHaptic('impact');
    AccessibilityInfo.announceForAccessibility(description);
    const timer = setTimeout(() => handleTimeout(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [description, alert.isSilent]);

  return (
    <Animated.View entering={FadeIn.duration(150)}>
      <View className="flex-row items-start overflow-hidden rounded-card border border-accent/50 bg-raised">
        <Pressable
          role="button"
          aria-label={description}
          accessibilityHint="Opens the market"
          className="flex-1 flex-row gap-3 py-3 pl-3.5 active:opacity-70"
          onPress={() => {
            onDismiss();
            openMarket(alert.symbol);
          }}
        >
          <Icon name="bell" tone="accent" />
          <View className="flex-1 gap-0.5">
            <Text weight="semibold" numberOfLines={2}>
              {alert.title}
            </Text>
            <Text variant="secondary" numberOfLines={4}>
              {alert.body}
            </Text>
          </View>
        </Pressable>
        <DismissButton label="Dismiss alert" onPress={onDismiss} />
      </View>
    </Animated.View>
  );
}

/** On iOS the overlay spans the window, whose inset applies even where the app starts lower. */
function useOverlayTopInset(): number {
  const { top } = useSafeAreaInsets();
  return Platform.OS === 'ios' ? Math.max(top, initialWindowMetrics?.insets.top ?? 0) : top;
}

/** Shows the alerts that arrive while the app is open, one at a time, above every screen. */
export function AlertBannerHost() {
  const topInset = useOverlayTopInset();
  const { currentAlert, dismissAlert } = useAlertQueue();
  if (!currentAlert) return null;
  return (
    <WindowOverlay>
      <View
        testID="alert-banner"
        className="absolute w-full max-w-content self-center px-3"
        style={{ top: topInset + TOP_OFFSET }}
      >
        <AlertBanner key={currentAlert.alertId} alert={currentAlert} onDismiss={dismissAlert} />
      </View>
    </WindowOverlay>
  );
}
