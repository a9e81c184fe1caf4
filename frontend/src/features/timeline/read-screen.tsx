import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import type { ReadDetail } from '@/generated';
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
  SectionLabel,
  SectionQueryView,
  Skeleton,
  StackHeader,
  Text,
} from '@/components/ui';
import { STRUCK_STYLE } from '@/features/events';
import { LEAD_EVENT_CAPTION } from '@/features/market-detail/read-presenter';
import { ImpliedMove } from '@/features/market-detail/strong-read-card';
import { Evidence } from '@/features/record/evidence-screen';
import { useGradeEvidence } from '@/features/record/queries';
import { openHeadline, openMarket } from '@/lib/navigation';
import { useTimeFormat } from '@/hooks/use-time-format';

import { useRead } from './queries';
import { KIND_LABELS, listReadNotes } from './read-presenter';
import { GradeBadge } from './read-rows';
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
            {!read.isLocked && read.result && <GradeSection readId={read.id} />}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

function ReadCard({ read }: { read: ReadDetail }) {
  const { formatDateTime } = useTimeFormat();
  const isSuperseded = read.supersededAt !== null;
  const tone = isSuperseded || read.isLeadWithdrawn ? 'muted' : LEAN_STYLES[read.direction].tone;
  return (
    <Card accentTone={tone} className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge label={KIND_LABELS[read.kind]} tone={tone} />
        {isSuperseded && <Badge label="Superseded" />}
        {read.result && <GradeBadge result={read.result} />}
      </View>
      <LeanLabel lean={read.direction} strength={read.strength} size="title" tone={tone} />
      <Text variant="secondary">
        {[formatDateTime(read.postedAt), ...listReadNotes(read)].join(' · ')}
      </Text>
      <View className="gap-0.5">
        {read.kind === 'strong' && <Text variant="secondary">{LEAD_EVENT_CAPTION}</Text>}
        <Text variant="callout" style={(isSuperseded || read.isLeadWithdrawn) && STRUCK_STYLE}>
          {read.title}
        </Text>
      </View>
      {!read.result && <ImpliedMove read={read} />}
      <SupersededLink read={read} />
    </Card>
  );
}

function GradeSection({ readId }: { readId: string }) {
  const query = useGradeEvidence(readId);
  return (
    <View className="-mt-3">
      <SectionLabel>Graded at 24 hours</SectionLabel>
      <SectionQueryView query={query} skeleton={<Skeleton className="h-80" />}>
        {(evidence) => <Evidence evidence={evidence} />}
      </SectionQueryView>
    </View>
  );
}
