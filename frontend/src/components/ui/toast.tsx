import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSessionError } from '@/api/api-error';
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
/** Keeps a toast on screen when large text makes the cleared controls taller than the window. */
const MAX_OFFSET_SHARE = 0.6;

type Toast = {
  message: string;
  action?: Action;
  /** Called when the toast times out, is hidden or is replaced, but not after its action. */
  onDismiss?: () => void;
};

const currentToast = createObservable<Toast | null>(null);
const bottomOffset = createObservable(BOTTOM_OFFSET);

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  hideToast();
  currentToast.set(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  if (isSessionError(error)) return;
  showToast({
    message: getErrorMessage(error),
    action: onRetry && { label: 'Retry', onPress: onRetry },
  });
}

export function hideToast(): void {
  currentToast.get()?.onDismiss?.();
  currentToast.set(null);
}

/** Wraps the controls at the bottom of a screen. Toasts appear above them while it is focused. */
export function ToastClearance({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      bottomOffset.set(height + 2 * layout.gutter);
      return () => bottomOffset.set(BOTTOM_OFFSET);
    }, [height]),
  );
  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
}

export function ToastHost() {
  const maxOffset = MAX_OFFSET_SHARE * useWindowDimensions().height;
  const offset = Math.min(useObservable(bottomOffset), maxOffset);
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
        style={{ bottom: insets.bottom + Math.max(offset, keyboardHeight + layout.gutter) }}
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
