import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';

export const STRUCK_STYLE = { textDecorationLine: 'line-through' } as const;

const TIME_COLUMN_WIDTH = 36;

function useTimeColumnStyle() {
  return { minWidth: TIME_COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, 2) };
}

type TimedRowProps = Omit<ComponentProps<typeof Row>, 'children'> & {
  time: string | number;
  children: ReactNode;
};

/** A list row with its clock time in a leading column. */
export function TimedRow({ time, children, ...props }: TimedRowProps) {
  const { formatClock } = useTimeFormat();
  const timeColumnStyle = useTimeColumnStyle();
  return (
    <Row {...props}>
      <View className="flex-1 flex-row gap-3 py-0.5">
        <Text variant="secondary" isTabular className="mt-0.5" style={timeColumnStyle}>
          {formatClock(time)}
        </Text>
        <View className="flex-1">{children}</View>
      </View>
    </Row>
  );
}

/** Further touch targets below a `TimedRow`, aligned with its content. */
export function TimedRowFooter({ children }: { children: ReactNode }) {
  return (
    <View className="-mt-1 flex-row gap-3 px-3.5">
      <View style={useTimeColumnStyle()} />
      <View className="flex-1">{children}</View>
    </View>
  );
}
