import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const RESIZE_SPRING = { duration: 450, dampingRatio: 0.85 };

type SpringHeightProps = {
  height: number;
  /** Grows from zero when it mounts. */
  isNew: boolean;
  testID: string;
  children: ReactNode;
};

/** A container that springs to each new `height`. */
export function SpringHeight({ height, isNew, testID, children }: SpringHeightProps) {
  const animatedHeight = useSharedValue(isNew ? 0 : height);
  const animatedStyle = useAnimatedStyle(() => ({ height: Math.max(0, animatedHeight.get()) }));
  useEffect(() => {
    if (animatedHeight.get() !== height) animatedHeight.set(withSpring(height, RESIZE_SPRING));
  }, [animatedHeight, height]);
  return (
    <Animated.View testID={testID} style={animatedStyle}>
      {children}
    </Animated.View>
  );
}
