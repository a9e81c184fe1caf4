import { View } from 'react-native';

import { ListCard, SectionLabel, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { selectHasCompactRows } from '@/store/board-layout-slice';
import { useAppSelector } from '@/store/hooks';

import { BoardRow } from './board-row';
import { listActiveEntries, type BoardEntry } from './board-view';
import { findSharedOpeningTime } from './row-presenter';

type BoardSectionProps = { title: string; entries: BoardEntry[] };

export function BoardSection({ title, entries }: BoardSectionProps) {
  const { formatWeekdayTime } = useTimeFormat();
  const isCompact = useAppSelector(selectHasCompactRows);
  const opensAt = findSharedOpeningTime(listActiveEntries(entries));
  return (
    <View testID={`board-section-${title}`}>
      <View className="flex-row flex-wrap items-end justify-between">
        <SectionLabel>{title}</SectionLabel>
        {opensAt && (
          <Text variant="caption" className="mx-1 mb-1.5">
            Opens {formatWeekdayTime(opensAt)}
          </Text>
        )}
      </View>
      <ListCard>
        {entries.map((entry) => (
          <BoardRow key={entry.symbol} entry={entry} isCompact={isCompact} />
        ))}
      </ListCard>
    </View>
  );
}
