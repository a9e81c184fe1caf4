import { View } from 'react-native';

import type { ShiftSummary } from '@/generated';
import { LEAN_STYLES, LeanPill, ListCard, Row, Text } from '@/components/ui';
import { openMarket } from '@/lib/navigation';
import { formatSigned } from '@/lib/number-format';

type ShiftListProps = { shifts: ShiftSummary[]; isLeadHeadlineShown: boolean };

export function ShiftList({ shifts, isLeadHeadlineShown }: ShiftListProps) {
  return (
    <ListCard>
      {shifts.map((shift) => (
        <Row key={shift.symbol} onPress={() => openMarket(shift.symbol)}>
          <View className="flex-1 gap-1">
            <ShiftHeading shift={shift} />
            {isLeadHeadlineShown && shift.leadHeadline && (
              <Text variant="compact" numberOfLines={3}>
                {shift.leadHeadline.title}
              </Text>
            )}
            <Text variant="secondary">{describeShift(shift)}</Text>
          </View>
        </Row>
      ))}
    </ListCard>
  );
}

function describeShift({ reason, netChange, previousNetWeight, netWeight }: ShiftSummary): string {
  if (netChange === 0) return reason;
  return `${reason} Net ${formatSigned(previousNetWeight)}\u00A0to\u00A0${formatSigned(netWeight)}.`;
}

function ShiftHeading({ shift }: { shift: ShiftSummary }) {
  const { symbol, previousLean, previousStrength, lean, strength } = shift;
  const { label } = LEAN_STYLES[previousLean];
  const previousState = previousLean === 'quiet' ? label : `${label} ${previousStrength}`;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="symbol" className="grow">
        {symbol}
      </Text>
      {(previousLean !== lean || previousStrength !== strength) && (
        <Text variant="secondary" isTabular>{`${previousState} →`}</Text>
      )}
      <LeanPill lean={lean} strength={lean === 'quiet' ? undefined : strength} />
    </View>
  );
}
