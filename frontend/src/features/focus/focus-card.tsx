import { useState } from 'react';
import { View } from 'react-native';

import type { ChartPoint, FocusItem } from '@/generated';
import { Badge, Card } from '@/components/ui';
import { formatSigned } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';

import { findStepBehind } from './chart-geometry';
import { EXPIRY_STEP_TITLE } from './chart-text';
import { ScrubbableChart } from './scrubbable-chart';
import { CauseRow, LeadHeadlineRow, ShiftHeading } from './shift-parts';

export function FocusCard({ item }: { item: FocusItem }) {
  const { symbol, chart, leadHeadline } = item;
  // A refetch replaces the points, so the selection is matched by its values.
  const [selection, setSelection] = useState<ChartPoint>();
  const selectedPoint = chart.points.find(
    ({ time, netWeight }) => time === selection?.time && netWeight === selection.netWeight,
  );
  return (
    <Card isPadded={false} testID={`focus-card-${symbol}`} className="mt-3">
      <ShiftHeading shift={item} />
      {(item.isThin || item.isPaused) && (
        <View className="flex-row flex-wrap gap-1.5 px-4 pb-3">
          {item.isThin && <Badge label="Rests on little news" tone="warning" />}
          {item.isPaused && <Badge label="Paused" />}
        </View>
      )}
      <ScrubbableChart item={item} selectedPoint={selectedPoint} onSelect={setSelection} />
      <View className="mt-2.5">
        {leadHeadline && !selectedPoint ? (
          <LeadHeadlineRow symbol={symbol} headline={leadHeadline} />
        ) : (
          <StepRow item={item} point={selectedPoint ?? chart.points[chart.points.length - 1]} />
        )}
      </View>
    </Card>
  );
}

function StepRow({ item: { symbol, chart }, point }: { item: FocusItem; point: ChartPoint }) {
  const { formatRecentTime } = useTimeFormat();
  const step = findStepBehind(chart, point);
  if (!step) {
    const caption = `Since ${formatRecentTime(chart.startsAt)}`;
    return <CauseRow symbol={symbol} caption={caption} title="No news had moved the net yet." />;
  }
  return (
    <CauseRow
      symbol={symbol}
      caption={`${formatRecentTime(step.time)} · moved the net ${formatSigned(step.netChange)}`}
      title={step.headlineTitle ?? EXPIRY_STEP_TITLE}
      headlineId={step.headlineId}
    />
  );
}
