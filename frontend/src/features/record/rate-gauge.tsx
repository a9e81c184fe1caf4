import { View } from 'react-native';

import type { RecordStats } from '@/generated';
import { colors, getTranslucentColor } from '@/theme/tokens';

const convertToPercent = (rate: number) => `${rate * 100}%` as const;

/** A decorative 0–100% scale with the hit rate, its likely range and a mark at 50%. */
export function RateGauge({ stats: { hitRate, interval, verdict } }: { stats: RecordStats }) {
  const tone = verdict === 'too_few' ? 'muted' : 'accent';
  return (
    <View aria-hidden className="h-3.5 justify-center">
      <View className="h-1.5 rounded-full bg-border" />
      {interval && (
        <View
          className="absolute h-1.5 rounded-full"
          style={{
            left: convertToPercent(interval.low),
            width: convertToPercent(interval.high - interval.low),
            backgroundColor: getTranslucentColor(tone, 0.45),
          }}
        />
      )}
      <View className="absolute left-1/2 h-3.5 w-px bg-muted" />
      {hitRate !== null && (
        <View
          className="absolute -ml-1.5 size-3 rounded-full border-2 border-surface"
          style={{ left: convertToPercent(hitRate), backgroundColor: colors[tone] }}
        />
      )}
    </View>
  );
}
