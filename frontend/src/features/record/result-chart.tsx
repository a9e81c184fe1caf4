import { clsx } from 'clsx';
import { View } from 'react-native';

import type { ChartBucket } from '@/generated';

import { ChartScrubber } from './chart-scrubber';
import { describeResultCounts, formatBucketDays, formatRecordDay } from './record-presenter';

type ResultBarsProps = {
  buckets: ChartBucket[];
  halfHeight: number;
  selectedIndex?: number | null;
};

/** Hits above the axis and misses below it, on one scale. */
export function ResultBars({ buckets, halfHeight, selectedIndex = null }: ResultBarsProps) {
  const maxCount = Math.max(1, ...buckets.flatMap((bucket) => [bucket.hitCount, bucket.missCount]));
  const getHeight = (count: number) => (count / maxCount) * halfHeight;
  return (
    <View aria-hidden className="flex-row">
      {buckets.map(({ lastDay, hitCount, missCount }, index) => (
        <View
          key={lastDay}
          className={clsx(
            'flex-1 gap-px',
            selectedIndex !== null && index !== selectedIndex && 'opacity-40',
          )}
        >
          <View className="items-center justify-end" style={{ height: halfHeight }}>
            <View
              className="w-3/4 max-w-7 rounded-t-sm bg-bull"
              style={{ height: getHeight(hitCount) }}
            />
          </View>
          <View className="h-px bg-axis" />
          <View className="items-center" style={{ height: halfHeight }}>
            <View
              className="w-3/4 max-w-7 rounded-b-sm bg-bear"
              style={{ height: getHeight(missCount) }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

export function ResultChart({ buckets }: { buckets: ChartBucket[] }) {
  const { firstDay } = buckets[0];
  const { lastDay } = buckets[buckets.length - 1];
  return (
    <ChartScrubber
      label="Hits and misses over time"
      columns={buckets}
      describeColumn={(bucket) => `${formatBucketDays(bucket)}: ${describeResultCounts(bucket)}`}
      axisLabels={[
        formatRecordDay(firstDay, lastDay),
        'Hits up, misses down',
        formatRecordDay(lastDay),
      ]}
    >
      {({ selectedIndex }) => (
        <ResultBars buckets={buckets} halfHeight={34} selectedIndex={selectedIndex} />
      )}
    </ChartScrubber>
  );
}
