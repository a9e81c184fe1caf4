import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import type { VisibleRead } from '@/generated';
import {
  Badge,
  Card,
  LEAN_STYLES,
  LeanLabel,
  ListCard,
  ListRow,
  LockCard,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
  Text,
} from '@/components/ui';
import { ImpliedMove } from '@/features/market-detail/strong-read-card';
import { openHeadline, openMarket } from '@/lib/navigation';
import { useTimeFormat } from '@/hooks/use-time-format';

import { useRead } from './queries';
import { listReadNotes } from './read-presenter';
import { SupersededLink } from './superseded-link';

export function ReadScreen() {
  const { readId } = useLocalSearchParams<{ readId: string }>();
  const query = useRead(readId);
  const { formatTime } = useTimeFormat();
  return (
    <Screen header={<StackHeader title={query.data?.symbol ?? 'Read'} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton className="mt-1 h-40" />}>
        {(read) => (
          <View className="mt-1 gap-3">
            {read.isLocked ? (
              <LockCard
                title={`Unlocks at ${formatTime(read.unlocksAt)}`}
                message="Pro shows strong reads as they post."
              />
            ) : (
              <ReadCard read={read} />
            )}
            <ListCard>
              {!read.isLocked && (
                <ListRow
                  icon="brief"
                  title={read.kind === 'strong' ? 'Open the lead headline' : 'Open the headline'}
                  onPress={() => openHeadline(read.headlineId, read.symbol)}
                />
              )}
              <ListRow
                icon="scale"
                title={`${read.symbol} now`}
                onPress={() => openMarket(read.symbol)}
              />
            </ListCard>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

function ReadCard({ read }: { read: VisibleRead }) {
  const { formatDateTime } = useTimeFormat();
  const isSuperseded = read.supersededAt !== null;
  const tone = isSuperseded ? 'muted' : LEAN_STYLES[read.direction].tone;
  return (
    <Card accentTone={tone} className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge label={read.kind === 'strong' ? 'Strong read' : 'Story'} tone={tone} />
        {isSuperseded && <Badge label="Superseded" />}
      </View>
      <LeanLabel lean={read.direction} strength={read.strength} size="title" tone={tone} />
      <Text variant="callout" style={isSuperseded && { textDecorationLine: 'line-through' }}>
        {read.title}
      </Text>
      <Text variant="secondary">
        {[formatDateTime(read.postedAt), ...listReadNotes(read)].join(' · ')}
      </Text>
      <ImpliedMove read={read} />
      <SupersededLink read={read} />
    </Card>
  );
}
