import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/tokens';

import { IconButton } from './button';
import { Text } from './text';

type SheetProps = {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Called once the sheet has left the screen. Until then iOS presents no other modal. */
  onDismiss?: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet that fits its content. The backdrop and Android's back button close it. */
export function Sheet({
  isVisible,
  title,
  subtitle,
  onClose,
  onDismiss,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  // Android's modal reports no dismissal, and needs no wait.
  const handleHidden = useEffectEvent(() => Platform.OS === 'android' && onDismiss?.());
  useEffect(() => {
    if (!isVisible) handleHidden();
  }, [isVisible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View className="flex-1 justify-end bg-black/60">
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
        <View
          onAccessibilityEscape={onClose}
          className="max-h-[85%] w-full max-w-content self-center rounded-t-3xl border-x border-t border-border bg-canvas"
          style={{ paddingBottom: Math.max(insets.bottom, layout.gutter) }}
        >
          <View className="flex-row items-center gap-3 p-4 pb-3">
            <View className="flex-1 pl-1">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle && <Text variant="secondary">{subtitle}</Text>}
            </View>
            <IconButton icon="close" tone="muted" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="px-4"
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}
