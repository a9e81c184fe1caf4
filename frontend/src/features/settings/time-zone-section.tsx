import type { TimeZoneChoice } from '@/generated';
import { Icon, ListCard, ListRow, SectionLabel } from '@/components/ui';
import { useServerNow } from '@/lib/server-clock';
import { createTimeFormat } from '@/lib/time-format';
import { useTimeZoneChoice } from '@/actions/use-time-zone-choice';

const TIME_ZONES: { value: TimeZoneChoice; title: string }[] = [
  { value: 'ET', title: 'US Eastern time' },
  { value: 'local', title: 'Local time' },
];

export function TimeZoneSection() {
  const now = useServerNow();
  const { selectedTimeZone, saveTimeZone } = useTimeZoneChoice();

  return (
    <>
      <SectionLabel>Time zone</SectionLabel>
      <ListCard role="radiogroup" aria-label="Time zone">
        {TIME_ZONES.map(({ value, title }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedTimeZone}
            title={title}
            subtitle={`Now ${createTimeFormat(value, now).formatTime(now)}`}
            trailing={value === selectedTimeZone ? <Icon name="check" tone="accent" /> : null}
            onPress={() => saveTimeZone(value)}
          />
        ))}
      </ListCard>
    </>
  );
}
