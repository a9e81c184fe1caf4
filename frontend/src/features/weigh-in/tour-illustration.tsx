import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { getTranslucentColor } from '@/theme/tokens';

const ILLUSTRATION_HEIGHT = 130;
const DIMMED_OPACITY = 0.25;

export type TourSubject = 'sides' | 'heaviest' | 'net' | 'drivers';

/** An example scale with the parts outside `subject` dimmed. */
export function TourIllustration({ subject }: { subject: TourSubject }) {
  if (subject === 'drivers') return <DriverIllustration />;
  const isAbout = (part: TourSubject) => subject === 'sides' || subject === part;
  return (
    <View aria-hidden className="gap-0.5">
      <Part isHighlighted={subject === 'sides'}>
        <ExampleBlock tone="bull" percent={5} />
        <ExampleBlock tone="bull" percent={15} />
      </Part>
      <Part isHighlighted={isAbout('heaviest')}>
        <ExampleBlock tone="bull" percent={55} />
      </Part>
      <ExampleNet isHighlighted={subject === 'net'} />
      <Part isHighlighted={subject === 'sides'}>
        <ExampleBlock tone="bear" percent={25} />
      </Part>
    </View>
  );
}

function DriverIllustration() {
  return (
    <View aria-hidden className="gap-0.5">
      <ExampleBand tone="bull" label="Growth" percents={[4, 6, 10]} />
      <ExampleBand tone="bull" label="Rate decision" percents={[4, 5, 8, 13, 25]} />
      <ExampleNet isHighlighted={false} />
      <ExampleBand tone="bear" label="Jobs" percents={[13, 8, 4]} />
    </View>
  );
}

function ExampleNet({ isHighlighted }: { isHighlighted: boolean }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-0.5 flex-1 bg-muted" />
      <Text variant="title" tone={isHighlighted ? 'bull' : 'muted'}>
        +50
      </Text>
      <View className="h-0.5 flex-1 bg-muted" />
    </View>
  );
}

type ExampleBandProps = { tone: 'bull' | 'bear'; label: string; percents: number[] };

function ExampleBand({ tone, label, percents }: ExampleBandProps) {
  const totalPercent = percents.reduce((sum, percent) => sum + percent);
  return (
    <View
      className="flex-row gap-0.5 overflow-hidden rounded-md"
      style={{ height: (ILLUSTRATION_HEIGHT * totalPercent) / 100 }}
    >
      <View
        className="flex-1 flex-row items-center justify-between px-3"
        style={{ backgroundColor: getTranslucentColor(tone, 0.18) }}
      >
        <Text variant="compact" allowFontScaling={false}>
          {label}
        </Text>
        <Text variant="compact" tone={tone} allowFontScaling={false}>
          {totalPercent}%
        </Text>
      </View>
      <View className="w-20 gap-px">
        {percents.map((percent) => (
          <View
            key={percent}
            style={{ flex: percent, backgroundColor: getTranslucentColor(tone, 0.6) }}
          />
        ))}
      </View>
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
