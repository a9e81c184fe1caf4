import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Card } from './card';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text, type TextProps } from './text';

export function SectionLabel({ className, ...props }: TextProps) {
  return (
    <Text
      role="heading"
      variant="label"
      className={clsx('mx-1 mb-1.5 mt-3.5', className)}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card that draws a divider between its children. */
export function ListCard({ children, ...props }: ViewProps) {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

type ListCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One item of a virtualized list. Consecutive cells look like one `ListCard`. */
export function ListCell({ isFirst, isLast, children }: ListCellProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}

const ROW_CLASSES = 'min-h-12 flex-row items-center gap-3 px-3.5 py-2.5';

type RowProps = Omit<ViewProps, 'hitSlop'> & Pick<PressableProps, 'onPress' | 'disabled'>;

/** The padded, horizontal container of a list row. It is a button when `onPress` is set. */
export function Row({ onPress, disabled, className, ...props }: RowProps) {
  if (!onPress) {
    return <View className={clsx(ROW_CLASSES, className)} {...props} />;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      disabled={disabled}
      className={clsx(ROW_CLASSES, 'active:bg-raised', className)}
      {...props}
    />
  );
}

type ListRowProps = Omit<RowProps, 'children'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron when `onPress` is set; `null` hides it. */
  trailing?: ReactNode;
};

export function ListRow({ title, subtitle, icon, tone, trailing, ...props }: ListRowProps) {
  const hasChevron = trailing === undefined && props.onPress;
  return (
    <Row {...props}>
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      <View className="flex-1">
        <Text weight="semibold" tone={tone}>
          {title}
        </Text>
        {subtitle && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {hasChevron ? <Icon name="next" size={18} tone="muted" /> : trailing}
    </Row>
  );
}
