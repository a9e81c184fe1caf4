import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { VisibleRead } from '@/generated';
import { Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { openRead } from '@/lib/navigation';

/** Leads to the read that superseded `read`. Renders nothing for a current read. */
export function SupersededLink({ read, className }: { read: VisibleRead; className?: string }) {
  const { formatClock, formatDate } = useTimeFormat();
  const { postedAt, supersededAt, supersededById } = read;
  if (!supersededAt) return null;
  if (!supersededById) {
    return (
      <View className={clsx('pb-3', className)}>
        <Text variant="secondary">The source corrected or withdrew this report.</Text>
      </View>
    );
  }
  const day = formatDate(supersededAt);
  const daySuffix = day === formatDate(postedAt) ? '' : ` of ${day}`;
  return (
    <Pressable
      role="link"
      className={clsx('min-h-11 justify-center self-start active:opacity-60', className)}
      onPress={() => openRead(supersededById)}
    >
      <Text variant="compact" tone="accent">
        {`See the ${formatClock(supersededAt)} read${daySuffix}`}
      </Text>
    </Pressable>
  );
}
