import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { getErrorCode } from '@/api/api-error';
import type { BriefDetail, ShiftSummary } from '@/generated';
import {
  Button,
  Card,
  Disclaimer,
  EmptyState,
  ListCard,
  QueryView,
  Screen,
  SectionLabel,
  Skeleton,
  StackHeader,
  Text,
} from '@/components/ui';
import { LeadHeadlineRow, ShiftHeading } from '@/features/focus/shift-parts';
import { useTimeFormat } from '@/hooks/use-time-format';

import { formatPeriod } from './period-text';
import { ProGate } from './pro-gate';
import { useBrief } from './queries';
import { MaturedReadRow, PostedReadRow } from './read-rows';

/** A link with a malformed id fails validation. */
const MISSING_BRIEF_CODES = ['brief_not_found', 'invalid_request'];

export function BriefScreen() {
  return (
    <ProGate>
      <BriefReader />
    </ProGate>
  );
}

function BriefReader() {
  const query = useBrief(useLocalSearchParams<{ briefId: string }>().briefId);
  const timeFormat = useTimeFormat();
  const subtitle =
    query.data &&
    `${timeFormat.formatDate(query.data.startsAt)} · ${formatPeriod(query.data, timeFormat)}`;
  return (
    <Screen
      header={<StackHeader title="Market Brief" subtitle={subtitle} />}
      onRefresh={query.refetch}
    >
      {MISSING_BRIEF_CODES.includes(getErrorCode(query.error) ?? '') ? (
        <EmptyState
          icon="brief"
          tone="pro"
          title="This brief isn't available"
          message="Briefs are kept for 30 days."
        >
          <Button label="See recent briefs" onPress={() => router.dismissTo('/briefs')} />
        </EmptyState>
      ) : (
        <QueryView query={query} skeleton={<BriefSkeleton />}>
          {(brief) => <BriefContent brief={brief} />}
        </QueryView>
      )}
    </Screen>
  );
}

function BriefContent({ brief }: { brief: BriefDetail }) {
  const { sections, unchangedSymbols, postedReads, maturedReads, otherSections } = brief;
  return (
    <>
      <View className="mt-2 gap-1.5 px-1">
        <Text role="heading" variant="headline">
          {brief.title}
        </Text>
        <Text variant="callout" tone="muted">
          {brief.summary}
        </Text>
      </View>
      <ShiftSection title="Your markets" shifts={sections} />
      {sections.length > 0 && unchangedSymbols.length > 0 && (
        <Text variant="secondary" className="mx-1 mt-2">
          No change: {unchangedSymbols.join(', ')}
        </Text>
      )}
      {postedReads.length > 0 && (
        <>
          <SectionLabel>Strong reads posted</SectionLabel>
          <ListCard>
            {postedReads.map((read) => (
              <PostedReadRow key={read.id} read={read} />
            ))}
          </ListCard>
        </>
      )}
      {maturedReads.length > 0 && (
        <>
          <SectionLabel>Earlier reads at 24 hours</SectionLabel>
          <ListCard>
            {maturedReads.map((matured) => (
              <MaturedReadRow key={matured.read.id} matured={matured} />
            ))}
          </ListCard>
        </>
      )}
      <ShiftSection title="Elsewhere" shifts={otherSections} />
      <Disclaimer />
    </>
  );
}

function ShiftSection({ title, shifts }: { title: string; shifts: ShiftSummary[] }) {
  if (shifts.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <View className="gap-2">
        {shifts.map((shift) => (
          <Card key={shift.symbol} isPadded={false}>
            <ShiftHeading shift={shift} />
            {shift.leadHeadline && (
              <LeadHeadlineRow symbol={shift.symbol} headline={shift.leadHeadline} />
            )}
          </Card>
        ))}
      </View>
    </>
  );
}

function BriefSkeleton() {
  return (
    <View className="mt-3 gap-3">
      <Skeleton className="h-7 w-4/5" />
      <Skeleton className="h-10" />
      <Skeleton className="mt-5 h-40" />
      <Skeleton className="h-40" />
    </View>
  );
}
