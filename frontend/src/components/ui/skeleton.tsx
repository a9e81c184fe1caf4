import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ListCard, Row } from './list';

const PULSE_DURATION_MS = 900;

/** Pulses its placeholders and announces them as one "Loading" element. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      {children}
    </Animated.View>
  );
}

/** A placeholder block, sized by `className`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('rounded-md bg-raised', className)} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} className="justify-between">
          <View className="gap-2 py-0.5">
            <Skeleton className="h-4 w-20" />
            <Skeleton className="h-2.5 w-28" />
          </View>
          <Skeleton className="h-4 w-16" />
        </Row>
      ))}
    </ListCard>
  );
}
