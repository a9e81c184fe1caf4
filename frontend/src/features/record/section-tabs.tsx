import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';

const SECTIONS = ['Reads', 'Markets', 'Breakdown'] as const;

export type Section = (typeof SECTIONS)[number];

type SectionTabsProps = { value: Section; onChange: (section: Section) => void };

export function SectionTabs({ value, onChange }: SectionTabsProps) {
  return (
    <View role="tablist" className="flex-row border-b border-border">
      {SECTIONS.map((section) => (
        <Pressable
          key={section}
          role="tab"
          aria-selected={section === value}
          className={clsx(
            '-mb-px min-h-11 grow items-center justify-center border-b-2 active:opacity-60',
            section === value ? 'border-accent' : 'border-transparent',
          )}
          onPress={() => onChange(section)}
        >
          <Text
            weight="semibold"
            tone={section === value ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.5}
          >
            {section}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
