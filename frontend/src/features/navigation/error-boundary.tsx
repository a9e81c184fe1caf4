import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';

import { Button, EmptyState, Screen } from '@/components/ui';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <View className="grow justify-center">
        <EmptyState
          icon="warning"
          tone="warning"
          title="Something went wrong"
          message="Heft couldn't show this screen. Your board and settings are safe."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </View>
    </Screen>
  );
}
