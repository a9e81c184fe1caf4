import { View } from 'react-native';

import { Icon, ListCard, SectionQueryView, SkeletonRows, Text } from '@/components/ui';
import type { Plans } from '@/generated';
import { usePlans } from '@/hooks/plans';
import { MISSING_VALUE } from '@/lib/number-format';

import { describeDelay } from './plan-text';

/** A boolean says whether the plan includes the feature. */
type BenefitValue = string | boolean;
type Benefit = { name: string; free: BenefitValue; pro: BenefitValue };

function listBenefits({ free, pro }: Plans): Benefit[] {
  return [
    { name: 'Strong reads and alerts', free: describeDelay(free), pro: describeDelay(pro) },
    { name: 'Markets on your board', free: `${free.boardLimit}`, pro: `${pro.boardLimit}` },
    { name: 'Markets in Weigh-In', free: `${free.weighInLimit}`, pro: `${pro.weighInLimit}` },
    { name: 'Four frames side by side', free: false, pro: true },
    { name: 'Conflict breakdown', free: false, pro: true },
    { name: 'Desk notes', free: 'Excerpt', pro: 'Full' },
    { name: 'Market Brief every 4 hours', free: false, pro: true },
  ];
}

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
    <SectionQueryView query={usePlans()} skeleton={<SkeletonRows rowCount={6} />}>
      {(plans) => <BenefitRows benefits={listBenefits(plans)} />}
    </SectionQueryView>
  );
}

function BenefitRows({ benefits }: { benefits: Benefit[] }) {
  return (
    <ListCard role="list">
      <View aria-hidden className={`${ROW_CLASSES} justify-end`}>
        <ValueCell value="Free" />
        <ValueCell value="Pro" isPro />
      </View>
      {benefits.map(({ name, free, pro }) => (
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
