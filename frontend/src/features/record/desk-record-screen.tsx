import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { Desk, DeskRecord } from '@/generated';
import {
  Chip,
  ChipRow,
  DayList,
  DISCLAIMER,
  EmptyState,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  StackHeader,
} from '@/components/ui';
import { NotFoundScreen } from '@/features/navigation/not-found-screen';
import { DESK_LABELS } from '@/lib/market-labels';
import { formatCount } from '@/lib/number-format';

import { GroupBreakdown, MarketBreakdown } from './breakdown';
import { GradedReadRow } from './graded-read-row';
import { useDeskRecord, type RecordFilter } from './queries';
import { RecordActions, ShareButton } from './record-actions';
import { countGrades } from './record-presenter';
import { SectionTabs, type Section } from './section-tabs';
import { SummaryCard } from './summary-card';

const PERIOD_OPTIONS = [
  { value: '7d', label: '7 days' },
  { value: '30d', label: '30 days' },
  { value: '90d', label: '90 days' },
  { value: 'all', label: 'All' },
] as const;

const RESULT_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'hit', label: 'Hits' },
  { value: 'miss', label: 'Misses' },
  { value: 'flat', label: 'Flat' },
] as const;

function isDesk(name: string): name is Desk {
  return Object.hasOwn(DESK_LABELS, name);
}

export function DeskRecordScreen() {
  const { desk } = useLocalSearchParams<{ desk: string }>();
  if (!isDesk(desk)) return <NotFoundScreen />;

  const title = `${DESK_LABELS[desk]} record`;
  const header = (
    <StackHeader
      title={title}
      subtitle="Public · every strong read, graded at 24h"
      action={<ShareButton title={`Heft: ${title}`} path={`/record/${desk}`} />}
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <DeskRecordList key={desk} desk={desk} />
    </Screen>
  );
}

function DeskRecordList({ desk }: { desk: Desk }) {
  const [filter, setFilter] = useState<RecordFilter>({ period: 'all' });
  const [section, setSection] = useState<Section>('Reads');
  const periodFilter = { period: filter.period };
  // Without a result or symbol filter the two share one query.
  const { query: summaryQuery } = useDeskRecord(desk, periodFilter);
  const { query: listQuery, paging } = useDeskRecord(desk, filter);

  const record = summaryQuery.data?.pages[0];
  const isListShown = section === 'Reads' && record !== undefined && countGrades(record) > 0;
  const reads = (isListShown && listQuery.data?.pages.flatMap((page) => page.items)) || [];
  const showMarketReads = (symbol: string) => {
    setFilter({ ...filter, symbol });
    setSection('Reads');
  };

  const renderSections = (loadedRecord: DeskRecord) => {
    const { breakdown } = loadedRecord;
    if (!breakdown || countGrades(loadedRecord) === 0) return <EmptyRecord record={loadedRecord} />;
    return (
      <>
        <SectionTabs value={section} onChange={setSection} />
        {section === 'Reads' && <ReadFilters filter={filter} onChange={setFilter} />}
        {section === 'Markets' && (
          <MarketBreakdown markets={breakdown.byMarket} onSelect={showMarketReads} />
        )}
        {section === 'Breakdown' && <GroupBreakdown breakdown={breakdown} />}
      </>
    );
  };

  return (
    <>
      <View className="pb-1.5">
        <ChipRow
          label="Period"
          options={PERIOD_OPTIONS}
          value={filter.period}
          onChange={(period) => setFilter({ ...filter, period })}
        />
      </View>
      <DayList
        items={reads}
        getTime={(read) => read.postedAt}
        renderRow={(read) => <GradedReadRow read={read} />}
        paging={paging}
        onRefresh={() =>
          Promise.all([summaryQuery.refetch(), listQuery.refetch({ cancelRefetch: false })])
        }
        endMessage={`Grades are never edited or removed. ${DISCLAIMER}`}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <QueryView query={summaryQuery} skeleton={<DeskRecordSkeleton />}>
            {() =>
              record && (
                <>
                  <SummaryCard summary={record} />
                  <RecordActions desk={desk} filter={section === 'Reads' ? filter : periodFilter} />
                  {renderSections(record)}
                </>
              )
            }
          </QueryView>
        }
        ListEmptyComponent={
          isListShown ? (
            <View className="mt-3">
              <QueryView query={listQuery} skeleton={<SkeletonRows rowCount={5} />}>
                {() => (
                  <EmptyState
                    icon="search"
                    title="No reads match"
                    message={`Try another result${filter.period === 'all' ? '' : ' or a longer period'}.`}
                  />
                )}
              </QueryView>
            </View>
          ) : null
        }
      />
    </>
  );
}

type ReadFiltersProps = { filter: RecordFilter; onChange: (filter: RecordFilter) => void };

function ReadFilters({ filter, onChange }: ReadFiltersProps) {
  return (
    <View className="-mb-1.5 mt-2">
      <ChipRow
        label="Result"
        options={RESULT_OPTIONS}
        value={filter.result ?? null}
        onChange={(result) => onChange({ ...filter, result: result ?? undefined })}
      />
      {filter.symbol && (
        <Chip
          isSelected
          label={`${filter.symbol} only`}
          aria-label={`${filter.symbol} only. Show all markets`}
          trailingIcon="close"
          className="self-start"
          onPress={() => onChange({ ...filter, symbol: undefined })}
        />
      )}
    </View>
  );
}

function EmptyRecord({ record: { period, pendingCount } }: { record: DeskRecord }) {
  const pendingText = pendingCount > 0 ? ` Waiting now: ${formatCount(pendingCount, 'read')}.` : '';
  return (
    <EmptyState
      icon="record"
      title={period === 'all' ? 'No graded reads yet' : 'No graded reads in this period'}
      message={`Every strong read appears here 24 hours after it posts, hit or miss.${pendingText}`}
    />
  );
}

function DeskRecordSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-80" />
      <Skeleton className="h-9" />
      <SkeletonRows rowCount={4} />
    </View>
  );
}
