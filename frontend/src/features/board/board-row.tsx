import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, IconPill, Row, Text, TextButton } from '@/components/ui';
import { openMarket } from '@/lib/navigation';
import { useIsOnline } from '@/lib/use-is-online';
import { colors } from '@/theme/tokens';

import { ActiveRow } from './active-row';
import { useUnpinMarket } from './board-actions';
import type { BoardEntry } from './board-view';

const REMOVE_THRESHOLD = 88;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from board' }];

function renderRemoveAction() {
  return (
    <View aria-hidden className="flex-1 flex-row items-center justify-end gap-1.5 bg-bear px-4">
      <Icon name="trash" size={18} tone="canvas" />
      <Text weight="bold" tone="canvas">
        Remove
      </Text>
    </View>
  );
}

function PendingPill() {
  return useIsOnline() ? (
    <IconPill icon="clock" label="Updating…" tone="muted" />
  ) : (
    <IconPill icon="offline" label="Queued" tone="muted" />
  );
}

/** The content of a row without live data. `children` is its status. */
function InactiveMarket({ entry, children }: { entry: BoardEntry; children: ReactNode }) {
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="symbol" tone={entry.isFrozen ? 'muted' : 'text'}>
          {entry.symbol}
        </Text>
        {children}
      </View>
      <Text variant="secondary" numberOfLines={1}>
        {entry.name}
      </Text>
    </View>
  );
}

type BoardRowProps = { entry: BoardEntry; isCompact: boolean };

/** Memoized on `entry`, whose identity the query keeps until that market's data changes. */
export const BoardRow = memo(function BoardRow({ entry, isCompact }: BoardRowProps) {
  const unpinMarket = useUnpinMarket();
  const isSwiping = useRef(false);

  const removeEntry = () => unpinMarket(entry);
  const openDetail = () => {
    // With a mouse, the end of a swipe is also a click.
    if (!isSwiping.current) openMarket(entry.symbol);
  };
  const buttonProps = {
    onPress: openDetail,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: removeEntry,
  };

  return (
    <Swipeable
      testID={`board-row-${entry.symbol}`}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={renderRemoveAction}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={removeEntry}
    >
      {entry.status === 'active' && (
        <ActiveRow entry={entry} isCompact={isCompact} {...buttonProps} />
      )}
      {entry.status === 'pending' && (
        <Row {...buttonProps}>
          <InactiveMarket entry={entry}>
            <PendingPill />
          </InactiveMarket>
        </Row>
      )}
      {entry.status === 'frozen' && (
        <Row>
          <InactiveMarket entry={entry}>
            <IconPill icon="lock" label="Frozen" tone="muted" />
          </InactiveMarket>
          <TextButton label="Remove" aria-label={`Remove ${entry.symbol}`} onPress={removeEntry} />
        </Row>
      )}
    </Swipeable>
  );
});
