import { router } from 'expo-router';

import { Button, EmptyState, type IconName } from '@/components/ui';

type EmptyBoardStateProps = { icon?: IconName; title?: string; message: string };

/** For a screen that has no content until a market is pinned. */
export function EmptyBoardState({
  icon = 'pin',
  title = 'No markets to follow yet',
  message,
}: EmptyBoardStateProps) {
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button icon="add" label="Add market" onPress={() => router.push('/search')} />
    </EmptyState>
  );
}
