import { useFocusEffect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { ActivityIndicator, View } from 'react-native';

import { goBack } from '@/lib/navigation';
import { colors } from '@/theme/tokens';

/**
 * On web this screen is in the popup, and hands the result to the window that opened it.
 * On Android the return URI also opens it as a deep link, and it leaves at once.
 */
function completeAuthorization(): void {
  if (maybeCompleteAuthSession().type !== 'success') goBack();
}

export function AuthReturnScreen() {
  useFocusEffect(completeAuthorization);
  return (
    <View className="flex-1 items-center justify-center bg-canvas">
      <ActivityIndicator accessibilityLabel="Signing in" color={colors.accent} />
    </View>
  );
}
