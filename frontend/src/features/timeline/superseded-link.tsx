import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import type { VisibleRead } from '@/generated';
import { Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';

/** Leads to the read that superseded `read`. Renders nothing for a current read. */
export function SupersededLink({ read }: { read: VisibleRead }) {
  const { formatClock, formatDate } = useTimeFormat();
  const { postedAt, supersededAt, supersededById } = read;
  if (!supersededAt) return null;
  if (!supersededById) {
    return (
      <View className="min-h-11 justify-center">
        <Text variant="secondary">The source corrected this headline.</Text>
      </View>
    );
  }
  const day = formatDate(supersededAt);
  const daySuffix = day === formatDate(postedAt) ? '' : ` of ${day}`;
  return (
    <Pressable
      role="link"
      className="min-h-11 justify-center self-start active:opacity-60"
      onPress={() => router.push(`/reads/${supersededById}`)}
    >
      <Text variant="compact" tone="accent">
        {`See the ${formatClock(supersededAt)} read${daySuffix}`}
      </Text>
    </Pressable>
  );
}
