import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Row, Text, TextButton } from '@/components/ui';
import { openMarket } from '@/lib/navigation';
import { useIsOnline } from '@/lib/use-is-online';
import { colors } from '@/theme/tokens';

import { useUnpinMarket } from './board-actions';
import type { BoardEntry } from './board-view';
import { ChangeCell, LeanCell, RowColumns, StatusCell } from './row-cells';
import { describeRow } from './row-presenter';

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

function PendingCell() {
  const isOnline = useIsOnline();
  return isOnline ? (
    <StatusCell icon="clock" label="Updating…" />
  ) : (
    <StatusCell icon="offline" label="Queued" />
  );
}

/** Memoized on `entry`, whose identity the query keeps until that market's data changes. */
export const BoardRow = memo(function BoardRow({ entry }: { entry: BoardEntry }) {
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
        <Row aria-label={describeRow(entry)} {...buttonProps}>
          <RowColumns
            entry={entry}
            middle={<LeanCell entry={entry} />}
            trailing={<ChangeCell entry={entry} />}
          />
        </Row>
      )}
      {entry.status === 'pending' && (
        <Row {...buttonProps}>
          <RowColumns entry={entry} middle={<PendingCell />} />
        </Row>
      )}
      {entry.status === 'frozen' && (
        <Row>
          <RowColumns
            entry={entry}
            middle={<StatusCell icon="lock" label="Frozen" />}
            trailing={
              <TextButton
                label="Remove"
                aria-label={`Remove ${entry.symbol}`}
                className="-my-1"
                onPress={removeEntry}
              />
            }
          />
        </Row>
      )}
    </Swipeable>
  );
});
