import { Platform, Switch } from 'react-native';

import { colors } from '@/theme/tokens';

import { ListRow } from './list';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  /** The switch's accessible name. Defaults to `title`. */
  label?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({
  title,
  subtitle,
  label = title,
  value,
  onValueChange,
  isDisabled = false,
}: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      tone={isDisabled ? 'muted' : undefined}
      trailing={
        <Switch
          // A native Switch ignores `aria-label`.
          accessibilityLabel={label}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.axis, true: colors.accent }}
          thumbColor={colors.text}
          ios_backgroundColor={colors.axis}
          {...Platform.select({ web: { activeThumbColor: colors.text } })}
        />
      }
    />
  );
}
