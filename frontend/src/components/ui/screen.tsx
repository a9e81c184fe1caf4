import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefresh } from '@/lib/use-refresh';
import { colors, layout } from '@/theme/tokens';

const COLUMN_CLASSES = 'w-full max-w-content self-center px-4';

type ScreenProps = {
  /** Stays above the content while it scrolls. */
  header?: ReactNode;
  /** Stays below the content while it scrolls. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself, such as a FlashList. */
  isScrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

/** The frame of every screen: safe areas, gutters, the width cap and keyboard avoidance. */
export function Screen(props: ScreenProps) {
  // A provider per screen measures insets against its own frame, which differs in a modal or a tab.
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.canvas }}>
      <ScreenFrame {...props} />
    </SafeAreaProvider>
  );
}

function ScreenFrame({ header, footer, isScrollable = true, onRefresh, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const contentBottomInset = footer ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header && <View className={`${COLUMN_CLASSES} pb-2 pt-3`}>{header}</View>}
      {isScrollable ? (
        <ScrollingContent bottomInset={contentBottomInset} onRefresh={onRefresh}>
          {children}
        </ScrollingContent>
      ) : (
        <View className={`${COLUMN_CLASSES} flex-1`} style={{ paddingBottom: contentBottomInset }}>
          {children}
        </View>
      )}
      {footer && (
        <View
          className={`${COLUMN_CLASSES} pt-3`}
          style={{ paddingBottom: Math.max(insets.bottom, layout.gutter) }}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

type ScrollingContentProps = Pick<ScreenProps, 'onRefresh' | 'children'> & { bottomInset: number };

function ScrollingContent({ bottomInset, onRefresh, children }: ScrollingContentProps) {
  const refreshProps = useRefresh(onRefresh);
  return (
    <ScrollView
      testID="screen-content"
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset + layout.gutter }}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      <View className={`${COLUMN_CLASSES} grow`}>{children}</View>
    </ScrollView>
  );
}
