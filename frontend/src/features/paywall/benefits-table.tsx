import { View } from 'react-native';

import { Icon, ListCard, Text } from '@/components/ui';
import { MISSING_VALUE } from '@/lib/number-format';
import {
  FREE_BOARD_LIMIT,
  FREE_WEIGH_IN_LIMIT,
  PRO_BOARD_LIMIT,
  PRO_WEIGH_IN_LIMIT,
} from '@/lib/plan-limits';

/** A boolean says whether the plan includes the feature. */
type BenefitValue = string | boolean;

const BENEFITS: { name: string; free: BenefitValue; pro: BenefitValue }[] = [
  { name: 'Strong reads and alerts', free: '1h later', pro: 'Live' },
  { name: 'Markets on your board', free: `${FREE_BOARD_LIMIT}`, pro: `${PRO_BOARD_LIMIT}` },
  { name: 'Markets in Weigh-In', free: `${FREE_WEIGH_IN_LIMIT}`, pro: `${PRO_WEIGH_IN_LIMIT}` },
  { name: 'Four frames side by side', free: false, pro: true },
  { name: 'Conflict breakdown', free: false, pro: true },
  { name: 'Desk notes', free: 'Excerpt', pro: 'Full' },
  { name: 'Market Brief every 4 hours', free: false, pro: true },
];

const ROW_CLASSES = 'min-h-11 flex-row items-center py-1.5 pl-3.5 pr-1.5';

function describeValue(value: BenefitValue): string {
  if (typeof value === 'string') return value;
  return value ? 'included' : 'not included';
}

function ValueCell({ value, isPro = false }: { value: BenefitValue; isPro?: boolean }) {
  return (
    <View className="w-[18%] min-w-14 items-center">
      {value === true ? (
        <Icon name="check" size={18} tone="pro" />
      ) : (
        <Text
          tone={isPro ? 'pro' : 'muted'}
          weight={isPro ? 'bold' : 'regular'}
          maxFontSizeMultiplier={1.15}
          className="text-center"
        >
          {value || MISSING_VALUE}
        </Text>
      )}
    </View>
  );
}

export function BenefitsTable() {
  return (
    <ListCard role="list">
      <View aria-hidden className={`${ROW_CLASSES} justify-end`}>
        <ValueCell value="Free" />
        <ValueCell value="Pro" isPro />
      </View>
      {BENEFITS.map(({ name, free, pro }) => (
        <View
          key={name}
          accessible
          role="listitem"
          aria-label={`${name}. Free: ${describeValue(free)}. Pro: ${describeValue(pro)}.`}
          className={ROW_CLASSES}
        >
          <Text className="flex-1">{name}</Text>
          <ValueCell value={free} />
          <ValueCell value={pro} isPro />
        </View>
      ))}
    </ListCard>
  );
}
