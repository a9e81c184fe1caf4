import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { getTranslucentColor } from '@/theme/tokens';

const ILLUSTRATION_HEIGHT = 130;
const DIMMED_OPACITY = 0.25;

export type TourSubject = 'sides' | 'heaviest' | 'net' | 'thinnest';

/** An example scale with the parts outside `subject` dimmed. */
export function TourIllustration({ subject }: { subject: TourSubject }) {
  const isAbout = (part: TourSubject) => subject === 'sides' || subject === part;
  return (
    <View aria-hidden className="gap-0.5">
      <Part isHighlighted={isAbout('thinnest')}>
        <ExampleBlock tone="bull" percent={5} />
        <ExampleBlock tone="bull" percent={15} />
      </Part>
      <Part isHighlighted={isAbout('heaviest')}>
        <ExampleBlock tone="bull" percent={55} />
      </Part>
      <View className="flex-row items-center gap-3">
        <View className="h-0.5 flex-1 bg-muted" />
        <Text variant="title" tone={subject === 'net' ? 'bull' : 'muted'}>
          +50
        </Text>
        <View className="h-0.5 flex-1 bg-muted" />
      </View>
      <Part isHighlighted={subject === 'sides'}>
        <ExampleBlock tone="bear" percent={25} />
      </Part>
    </View>
  );
}

function Part({ isHighlighted, children }: { isHighlighted: boolean; children: ReactNode }) {
  const style = useAnimatedStyle(() => ({
    opacity: withTiming(isHighlighted ? 1 : DIMMED_OPACITY),
  }));
  return <Animated.View style={[{ gap: 2 }, style]}>{children}</Animated.View>;
}

function ExampleBlock({ tone, percent }: { tone: 'bull' | 'bear'; percent: number }) {
  return (
    <View
      className="rounded-md"
      style={{
        height: (ILLUSTRATION_HEIGHT * percent) / 100,
        backgroundColor: getTranslucentColor(tone, 0.6),
      }}
    />
  );
}
