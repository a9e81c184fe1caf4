import { router } from 'expo-router';
import { useState } from 'react';

import {
  Icon,
  ListCard,
  ListRow,
  SectionQueryView,
  SectionLabel,
  SkeletonRows,
  SwitchRow,
} from '@/components/ui';
import { AlertPreferences } from '@/features/alerts/alert-preferences';
import { NotificationsBanner } from '@/features/alerts/notifications-banner';
import { useBoard, useSetAlerts, type BoardEntry } from '@/features/board';

/** Keeps the sections below within reach of a full Pro board. */
const COLLAPSED_ROW_COUNT = 5;

const STATUS_NOTES: Record<BoardEntry['status'], string | null> = {
  active: null,
  frozen: 'Frozen, no alerts',
  pending: 'Waiting to be pinned',
};

function AlertRow({ entry }: { entry: BoardEntry }) {
  const { mutate, isPending, variables } = useSetAlerts(entry.symbol);
  const savedValue = entry.alertsOn && !entry.isFrozen;
  return (
    <SwitchRow
      title={entry.symbol}
      subtitle={[entry.name, STATUS_NOTES[entry.status]].filter(Boolean).join(' · ')}
      label={`Alerts for ${entry.symbol}`}
      value={isPending ? variables : savedValue}
      isDisabled={entry.status !== 'active'}
      onValueChange={(alertsOn) => mutate(alertsOn)}
    />
  );
}

function AlertList({ entries }: { entries: BoardEntry[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <ListCard>
      {entries.length === 0 && (
        <ListRow
          icon="add"
          tone="accent"
          title="Add market"
          subtitle="Alerts are for the markets on your board."
          onPress={() => router.push('/search')}
        />
      )}
      {visibleEntries.map((entry) => (
        <AlertRow key={entry.symbol} entry={entry} />
      ))}
      {visibleEntries.length < entries.length && (
        <ListRow
          tone="accent"
          title={`Show all ${entries.length} markets`}
          trailing={<Icon name="expand" tone="accent" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

export function AlertsSection() {
  const boardQuery = useBoard();
  return (
    <>
      <SectionLabel>Alerts</SectionLabel>
      <NotificationsBanner />
      <AlertPreferences />
      <SectionLabel>Markets that alert</SectionLabel>
      <SectionQueryView query={boardQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {(board) => <AlertList entries={board.entries} />}
      </SectionQueryView>
    </>
  );
}
