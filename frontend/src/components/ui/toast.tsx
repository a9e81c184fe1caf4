import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/error-messages';
import { createObservable, useObservable } from '@/lib/observable';
import { useKeyboardHeight } from '@/lib/use-keyboard-height';
import { layout } from '@/theme/tokens';

import type { Action } from './banner';
import { TextButton } from './button';
import { Text } from './text';
import { WindowOverlay } from './window-overlay';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

type Toast = {
  message: string;
  action?: Action;
  /** Called when the toast times out, is hidden or is replaced, but not after its action. */
  onDismiss?: () => void;
};

const currentToast = createObservable<Toast | null>(null);

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  hideToast();
  currentToast.set(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast({
    message: getErrorMessage(error),
    action: onRetry && { label: 'Retry', onPress: onRetry },
  });
}

export function hideToast(): void {
  currentToast.get()?.onDismiss?.();
  currentToast.set(null);
}

export function ToastHost() {
  const toast = useObservable(currentToast);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <WindowOverlay>
      <View
        className="absolute w-full max-w-content self-center px-4"
        style={{ bottom: insets.bottom + Math.max(BOTTOM_OFFSET, keyboardHeight + layout.gutter) }}
      >
        <Animated.View entering={FadeIn.duration(150)}>
          <View
            role="alert"
            className="min-h-12 flex-row items-center gap-3 rounded-card border border-axis bg-raised px-4"
          >
            <Text weight="medium" className="flex-1 py-3">
              {message}
            </Text>
            {action && (
              <TextButton
                label={action.label}
                onPress={() => {
                  currentToast.set(null);
                  action.onPress();
                }}
              />
            )}
          </View>
        </Animated.View>
      </View>
    </WindowOverlay>
  );
}
