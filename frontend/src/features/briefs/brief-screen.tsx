import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { getErrorCode } from '@/api/api-error';
import type { BriefDetail, EventDigest } from '@/generated';
import {
  Button,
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
import { UpNextRow } from '@/features/calendar';
import {
  describePublishers,
  describeReactions,
  EventContent,
  EventSkeleton,
  MarketChips,
  TimedRow,
} from '@/features/events';
import { ShareButton } from '@/features/record/record-actions';
import { ReadRow } from '@/features/timeline/read-rows';
import { openHeadline } from '@/lib/navigation';
import { useTimeFormat } from '@/hooks/use-time-format';

import { formatPeriod } from './period-text';
import { ProGate } from './pro-gate';
import { useBrief } from './queries';
import { ReadOutcomeRow } from './read-outcome-row';
import { ShiftList } from './shift-rows';

/** A link with a malformed id fails validation. */
const MISSING_BRIEF_CODES = ['brief_not_found', 'invalid_request'];
/** A longer title is set smaller, so that the events stay in view. */
const LONG_TITLE_LENGTH = 90;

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
      header={
        <StackHeader
          title="Market Brief"
          subtitle={subtitle}
          action={
            query.data && <ShareButton title={query.data.title} path={`/briefs/${query.data.id}`} />
          }
        />
      }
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
  const { events, releases, sections, unchangedSymbols } = brief;
  const { postedReads, maturedReads, otherSections } = brief;
  const hasEvents = events.length > 0;
  return (
    <>
      <View className="mt-2 gap-1.5 px-1">
        <Text
          role="heading"
          variant={brief.title.length > LONG_TITLE_LENGTH ? 'heading' : 'headline'}
        >
          {brief.title}
        </Text>
        {!hasEvents && (
          <Text variant="callout" tone="muted">
            {brief.summary}
          </Text>
        )}
      </View>
      {hasEvents && (
        <>
          <SectionLabel>What happened</SectionLabel>
          <ListCard>
            {events.map((event) => (
              <EventRow key={event.id} event={event} endsAt={brief.endsAt} />
            ))}
          </ListCard>
        </>
      )}
      {releases.length > 0 && (
        <>
          <SectionLabel>Before the next brief</SectionLabel>
          <ListCard>
            {releases.map((release) => (
              <UpNextRow key={release.id} item={release} now={Date.parse(brief.endsAt)} />
            ))}
          </ListCard>
        </>
      )}
      {sections.length > 0 && (
        <>
          <SectionLabel>Your markets</SectionLabel>
          <ShiftList shifts={sections} isLeadHeadlineShown={!hasEvents} />
          {unchangedSymbols.length > 0 && (
            <Text variant="secondary" className="mx-1 mt-2">
              No change: {unchangedSymbols.join(', ')}
            </Text>
          )}
          {hasEvents && (
            <Text variant="secondary" className="mx-1 mt-2">
              {brief.summary}
            </Text>
          )}
        </>
      )}
      {postedReads.length > 0 && (
        <>
          <SectionLabel>Strong reads posted</SectionLabel>
          <ListCard>
            {postedReads.map((read) => (
              <ReadRow key={read.id} read={read} />
            ))}
          </ListCard>
        </>
      )}
      {maturedReads.length > 0 && (
        <>
          <SectionLabel>Earlier reads at 24 hours</SectionLabel>
          <ListCard>
            {maturedReads.map((outcome) => (
              <ReadOutcomeRow key={outcome.read.id} outcome={outcome} />
            ))}
          </ListCard>
        </>
      )}
      {otherSections.length > 0 && (
        <>
          <SectionLabel>Elsewhere</SectionLabel>
          <ShiftList shifts={otherSections} isLeadHeadlineShown />
        </>
      )}
      <Disclaimer />
    </>
  );
}

function EventRow({ event, endsAt }: { event: EventDigest; endsAt: string }) {
  const { formatClock } = useTimeFormat();
  const reactions = describeReactions(event.markets);
  return (
    <TimedRow
      time={event.firstPublishedAt}
      onPress={() => openHeadline(event.headlineId, event.markets[0].symbol)}
    >
      <EventContent event={event} details={[describePublishers(event.publishers)]}>
        {reactions && (
          <Text
            variant="secondary"
            tone="text"
          >{`${reactions} by\u00A0${formatClock(endsAt)}`}</Text>
        )}
        <MarketChips markets={event.markets} />
      </EventContent>
    </TimedRow>
  );
}

function BriefSkeleton() {
  return (
    <>
      <Skeleton className="mx-1 mt-3 h-7 w-4/5" />
      <EventSkeleton rowCount={4} />
    </>
  );
}
