import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import type { AlertLevel, AlertSettings, QuietHours } from '@/generated';
import {
  Chip,
  Icon,
  ListCard,
  ListRow,
  SectionQueryView,
  Sheet,
  SkeletonRows,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useIsPro } from '@/hooks/me';
import { useIsLargeText } from '@/lib/use-is-large-text';

import { getDeviceTimeZone, useAlertSettings, useSaveAlertSettings } from './alert-settings';

const LEVELS: { value: AlertLevel; title: string; subtitle: string }[] = [
  {
    value: 'important',
    title: 'Important',
    subtitle: 'Major events, and strong reads on fresh news',
  },
  {
    value: 'every_strong_read',
    title: 'Every strong read',
    subtitle: 'Also repeats, price recaps and reads on little news',
  },
];
const DEFAULT_QUIET_HOURS = { start: '22:00', end: '07:00' };
const BOUND_LABELS = { start: 'From', end: 'Until' };
const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

type Bound = keyof typeof BOUND_LABELS;

/** The alert level and quiet hours. */
export function AlertPreferences() {
  const query = useAlertSettings();
  return (
    <SectionQueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {(settings) => <PreferenceCards savedSettings={settings} />}
    </SectionQueryView>
  );
}

function PreferenceCards({ savedSettings }: { savedSettings: AlertSettings }) {
  const { saveSettings, pendingSettings } = useSaveAlertSettings();
  const isPro = useIsPro();
  const settings = pendingSettings ?? savedSettings;
  return (
    <>
      <ListCard role="radiogroup" aria-label="Which alerts">
        {LEVELS.map(({ value, ...text }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === settings.level}
            trailing={value === settings.level ? <Icon name="check" tone="accent" /> : null}
            onPress={() => saveSettings({ ...settings, level: value })}
            {...text}
          />
        ))}
      </ListCard>
      <Text variant="secondary" className="mx-1 mb-3 mt-1.5">
        One alert per event. A strong read that reverses a recent alert always comes.
        {!isPro && ' On Free, alerts arrive 60 minutes later.'}
      </Text>
      <QuietHoursCard
        quietHours={settings.quietHours}
        onChange={(quietHours) => saveSettings({ ...settings, quietHours })}
      />
    </>
  );
}

type QuietHoursCardProps = {
  quietHours: QuietHours | null;
  onChange: (quietHours: QuietHours | null) => void;
};

function QuietHoursCard({ quietHours, onChange }: QuietHoursCardProps) {
  const saveHours = (hours: Record<Bound, string>) =>
    onChange({ ...hours, timeZone: getDeviceTimeZone() });
  return (
    <ListCard>
      <SwitchRow
        title="Quiet hours"
        subtitle="On this device's clock. Only reversals arrive, silently."
        value={quietHours !== null}
        onValueChange={(isOn) => (isOn ? saveHours(DEFAULT_QUIET_HOURS) : onChange(null))}
      />
      {quietHours && <BoundRow bound="start" hours={quietHours} onChange={saveHours} />}
      {quietHours && <BoundRow bound="end" hours={quietHours} onChange={saveHours} />}
    </ListCard>
  );
}

type BoundRowProps = {
  bound: Bound;
  hours: Record<Bound, string>;
  onChange: (hours: Record<Bound, string>) => void;
};

function BoundRow({ bound, hours, onChange }: BoundRowProps) {
  const [isPicking, setIsPicking] = useState(false);
  const isLargeText = useIsLargeText();
  const title = `Quiet ${BOUND_LABELS[bound].toLowerCase()}`;
  const otherHour = bound === 'start' ? hours.end : hours.start;
  const selectHour = (hour: string) => {
    setIsPicking(false);
    onChange({ ...hours, [bound]: hour });
  };
  return (
    <>
      <ListRow
        title={BOUND_LABELS[bound]}
        aria-label={`${title} ${hours[bound]}`}
        trailing={
          <Text tone="accent" weight="semibold" isTabular>
            {hours[bound]}
          </Text>
        }
        onPress={() => setIsPicking(true)}
      />
      <Sheet isVisible={isPicking} title={title} onClose={() => setIsPicking(false)}>
        <View role="radiogroup" aria-label={title} className="flex-row flex-wrap">
          {HOURS.map((hour) => (
            <Chip
              key={hour}
              role="radio"
              label={hour}
              isSelected={hour === hours[bound]}
              disabled={hour === otherHour}
              className={clsx(
                'px-1',
                isLargeText ? 'w-1/2' : 'w-1/3',
                hour === otherHour && 'opacity-40',
              )}
              onPress={() => selectHour(hour)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
