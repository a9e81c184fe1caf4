import { View } from 'react-native';

import { Icon } from './icon';

/** The circle of a checkbox or radio row. The row carries the role and the checked state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  if (!isSelected) return <View className="size-6 rounded-full border-2 border-muted" />;
  return (
    <View className="size-6 items-center justify-center rounded-full bg-accent">
      <Icon name="check" size={16} tone="on-accent" />
    </View>
  );
}
