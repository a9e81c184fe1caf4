import { View } from 'react-native';

import type { WatchlistMatch } from '@/generated';
import { Badge, Row, SelectionMark, Text } from '@/components/ui';

type MatchRowProps = {
  match: WatchlistMatch;
  isPinned: boolean;
  isSelected: boolean;
  onToggle: () => void;
};

export function MatchRow({ match, isPinned, isSelected, onToggle }: MatchRowProps) {
  const { symbol, name } = match.market;
  const description = (
    <View className="flex-1">
      <Text variant="symbol">{symbol}</Text>
      <Text variant="secondary" numberOfLines={2}>
        {match.spelling === symbol ? name : `${name} · from ${match.spelling}`}
      </Text>
    </View>
  );

  if (isPinned) {
    return (
      <Row accessible>
        {description}
        <Badge label="Pinned" tone="accent" />
      </Row>
    );
  }
  return (
    <Row role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      {description}
      <SelectionMark isSelected={isSelected} />
    </Row>
  );
}
