import { router } from 'expo-router';

import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="search"
        title="Page not found"
        message="This link doesn't lead anywhere in Heft. It may be mistyped or out of date."
      >
        <Button label="Go to Heft" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
