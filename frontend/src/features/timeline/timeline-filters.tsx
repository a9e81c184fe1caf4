import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Icon, ListCard, ListRow, Sheet } from '@/components/ui';
import { useTimeZoneChoice } from '@/actions/use-time-zone-choice';

import type { TimelineFilter } from './live-reads';

const KIND_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'strong', label: 'Strong' },
  { value: 'story', label: 'Story' },
  { value: 'superseded', label: 'Superseded' },
] as const;

export function parseKind(text: string | undefined): TimelineFilter['kind'] {
  return KIND_OPTIONS.find(({ value }) => value === text)?.value ?? undefined;
}

const TIME_ZONE_OPTIONS = [
  { value: 'ET', label: 'ET' },
  { value: 'local', label: 'Local' },
] as const;

const ALL_MARKETS_LABEL = 'All markets';

type Market = { symbol: string; name: string };

type TimelineFiltersProps = {
  filter: TimelineFilter;
  markets: Market[];
  onChange: (filter: TimelineFilter) => void;
};

export function TimelineFilters({ filter, markets, onChange }: TimelineFiltersProps) {
  return (
    <View>
      <ChipRow
        label="Kind of read"
        options={KIND_OPTIONS}
        value={filter.kind ?? null}
        onChange={(kind) => onChange({ ...filter, kind: kind ?? undefined })}
      />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <MarketPicker
          markets={markets}
          value={filter.symbol}
          onChange={(symbol) => onChange({ ...filter, symbol })}
        />
        <TimeZoneToggle />
      </View>
    </View>
  );
}

type MarketPickerProps = {
  markets: Market[];
  value: string | undefined;
  onChange: (symbol: string | undefined) => void;
};

function MarketPicker({ markets, value, onChange }: MarketPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const options = [{ symbol: undefined, name: 'Everything on your board' }, ...markets];
  return (
    <>
      <Chip
        label={value ?? ALL_MARKETS_LABEL}
        aria-label={`Market: ${value ?? ALL_MARKETS_LABEL}`}
        trailingIcon="expand"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="Show reads for" onClose={() => setIsOpen(false)}>
        <ListCard role="radiogroup" aria-label="Market">
          {options.map(({ symbol, name }) => (
            <ListRow
              key={symbol ?? ALL_MARKETS_LABEL}
              role="radio"
              aria-checked={symbol === value}
              title={symbol ?? ALL_MARKETS_LABEL}
              subtitle={name}
              trailing={symbol === value ? <Icon name="check" tone="accent" /> : null}
              onPress={() => {
                setIsOpen(false);
                onChange(symbol);
              }}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

function TimeZoneToggle() {
  const { selectedTimeZone, saveTimeZone } = useTimeZoneChoice();
  return (
    <View role="radiogroup" aria-label="Time zone" className="flex-row gap-2">
      {TIME_ZONE_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === selectedTimeZone}
          onPress={() => saveTimeZone(value)}
        />
      ))}
    </View>
  );
}
