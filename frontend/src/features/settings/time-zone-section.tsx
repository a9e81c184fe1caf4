import type { TimeZoneChoice } from '@/api/generated';
import { useMe, useUpdateMe } from '@/api/me';
import { Icon, ListCard, ListRow, SectionLabel, showErrorToast } from '@/components/ui';
import { useServerNow } from '@/lib/server-clock';
import { createTimeFormat } from '@/lib/time-format';

const TIME_ZONES: { value: TimeZoneChoice; title: string }[] = [
  { value: 'ET', title: 'US Eastern time' },
  { value: 'local', title: 'Local time' },
];

export function TimeZoneSection() {
  const now = useServerNow();
  const savedTimeZone = useMe().data?.timeZone;
  const { mutate, isPending, variables } = useUpdateMe();
  const selectedTimeZone = isPending ? variables.body.timeZone : savedTimeZone;

  function saveTimeZone(timeZone: TimeZoneChoice) {
    mutate(
      { body: { timeZone } },
      { onError: (error) => showErrorToast(error, () => saveTimeZone(timeZone)) },
    );
  }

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
